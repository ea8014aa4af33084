import type { ReactNode } from 'react';
import type { IconName } from '../../components/ui/Icon';
import { formatBytes } from '../../domain/basics/text/bytes';
import { dotted } from '../../domain/basics/text/phrases';
import type { Exported } from '../../exports/exporter';
import type { ExportKind } from '../../exports/exportKinds';
import { useExported } from '../../hooks/useExports';
import { useReport } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { ShareRow, type ShareRowState } from './ShareRow';

const ICONS: Record<ExportKind, IconName> = {
  full: 'file-document-outline',
  summary: 'file-chart-outline',
  photos: 'folder-zip-outline',
  data: 'table',
};

function facts(kind: ExportKind, { files, pages, damaged }: Exported, photoCount: number): string {
  const missing = damaged.filter(({ damage }) => damage === 'missing').length;
  return dotted(
    pages !== undefined && t('files.pages', { count: pages }),
    kind === 'photos' && t('files.photos', { count: photoCount - missing }),
    files.length > 1 && t('files.parts', { count: files.length }),
    formatBytes(files.reduce((total, { bytes }) => total + bytes, 0)),
  );
}

export function FileRow({ kind, ...state }: ShareRowState & { kind: ExportKind }): ReactNode {
  const exported = useExported(kind);
  const count = useReport(({ photos }) => photos.length);
  const damagedCount = exported?.damaged.length ?? 0;
  return (
    <ShareRow
      {...state}
      icon={ICONS[kind]}
      title={t(`files.kinds.${kind}.title`)}
      detail={dotted(
        t(`files.kinds.${kind}.format`),
        exported ? facts(kind, exported, count) : t(`files.holds.${kind}`, { count }),
      )}
      problem={damagedCount > 0 && t('files.damagedTitle', { count: damagedCount })}
    />
  );
}
