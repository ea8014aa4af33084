import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/ui/Icon';
import { IconDisc } from '../../components/ui/ListRow';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { formatBytes } from '../../domain/basics/text/bytes';
import { dotted } from '../../domain/basics/text/phrases';
import type { Exported } from '../../exports/exporter';
import type { ExportKind } from '../../exports/exportKinds';
import { useExported } from '../../hooks/useExports';
import { useReport } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, SPACE } from '../../theme/layout';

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

interface Props {
  kind: ExportKind;
  /** Null unless this file is being made. */
  percent: number | null;
  disabled: boolean;
  onPress: () => void;
}

export function FileRow({ kind, percent, disabled, onPress }: Props): ReactNode {
  const colors = useColors();
  const exported = useExported(kind);
  const count = useReport(({ photos }) => photos.length);
  const damagedCount = exported?.damaged.length ?? 0;
  const making = percent !== null;
  return (
    <Touch
      onPress={onPress}
      disabled={disabled}
      aria-busy={making}
      style={[layout.row, styles.row]}
    >
      <IconDisc icon={ICONS[kind]} tone={disabled && !making ? 'neutral' : 'primary'} />
      <View style={layout.fill}>
        <Text variant="bodyStrong">{t(`files.kinds.${kind}.title`)}</Text>
        {making ? (
          <View style={layout.row}>
            <ProgressBar done={percent} total={100} style={layout.fill} />
            <Text variant="meta" color="muted" tabular>
              {percent}%
            </Text>
          </View>
        ) : (
          <Text variant="meta" color="muted">
            {dotted(
              t(`files.kinds.${kind}.format`),
              exported ? facts(kind, exported, count) : t(`files.holds.${kind}`, { count }),
            )}
          </Text>
        )}
        {damagedCount > 0 && (
          <Text variant="metaStrong" color="fail">
            {t('files.damagedTitle', { count: damagedCount })}
          </Text>
        )}
      </View>
      <View style={[layout.centered, styles.end]}>
        {making ? (
          <ActivityIndicator color={colors.primary} aria-hidden />
        ) : (
          <Icon name="export-variant" color={disabled ? 'outline' : 'primary'} />
        )}
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.gutter, paddingVertical: 14 },
  end: { width: 32 },
});
