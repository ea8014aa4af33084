import { type ReactNode, useState } from 'react';
import { BottomBar } from '../../components/frame/BottomBar';
import { Screen } from '../../components/frame/Screen';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { DamageNotices } from '../../components/inspections/DamageNotices';
import { Button } from '../../components/ui/Button';
import { RowCard } from '../../components/ui/Card';
import { Heading } from '../../components/ui/Heading';
import type { Exported } from '../../exports/exporter';
import { EXPORT_KINDS, type ExportKind } from '../../exports/exportKinds';
import { type Destination, useExportMaker, useHandOver } from '../../hooks/useExports';
import { useOpenInspection, useReport } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { CoverCard } from './CoverCard';
import { FileRow } from './FileRow';
import { HandOverDialog } from './HandOverDialog';
import { ResendNotice } from './ResendNotice';

export function ExportsScreen(): ReactNode {
  const { locked } = useOpenInspection();
  const title = useReport(({ vehicle }) => vehicle.title);
  const { making, make, cancel } = useExportMaker();
  const { open, handOver } = useHandOver();
  const [held, setHeld] = useState<{ exported: Exported; to: Destination } | null>(null);
  const busy = making !== null || open;

  const send = (kind: ExportKind, to: Destination): void =>
    make(kind, (exported) => {
      const [file, ...otherParts] = exported.files;
      if (file && otherParts.length === 0 && exported.damaged.length === 0) handOver(file, to);
      else setHeld({ exported, to });
    });

  return (
    <Screen
      title={t('overview.exports')}
      subtitle={title}
      footer={
        <BottomBar
          reason={
            making ? t(`files.kinds.${making.what}.making`, { percent: making.percent }) : undefined
          }
        >
          <Button
            look="tint"
            grow={1}
            label={t(making ? 'common.cancel' : 'files.preview')}
            disabled={open}
            onPress={making ? cancel : () => send('full', 'preview')}
          />
          <Button
            grow={4}
            icon="export-variant"
            label={t('files.shareFull')}
            disabled={busy}
            onPress={() => send('full', 'share')}
          />
        </BottomBar>
      }
    >
      <ScrollBody>
        <DamageNotices />
        <ResendNotice />
        <CoverCard />
        <Heading title={t('files.heading')} aside={locked ? undefined : t('files.allDraft')} />
        <RowCard role="group" aria-label={t('files.heading')}>
          {EXPORT_KINDS.map((kind) => (
            <FileRow
              key={kind}
              kind={kind}
              percent={making?.what === kind ? making.percent : null}
              disabled={busy}
              onPress={() => send(kind, 'share')}
            />
          ))}
        </RowCard>
      </ScrollBody>
      {held && (
        <HandOverDialog
          {...held}
          onChoose={(file) => open || handOver(file, held.to)}
          onDismiss={() => setHeld(null)}
        />
      )}
    </Screen>
  );
}
