import { type ReactNode, useState } from 'react';
import { Button } from '../../components/ui/Button';
import type { Edit } from '../../domain/inspection/edits';
import { addTypedCodes, recordNoScan } from '../../domain/inspection/scanEdits';
import type { ReportScan } from '../../domain/report/report';
import { useUndoableEdit } from '../../hooks/useEdit';
import { t } from '../../i18n';
import { NoScanDialog } from './NoScanDialog';
import { TypeCodesDialog } from './TypeCodesDialog';

interface Props {
  scan: ReportScan;
  compact: boolean;
  onRecorded: () => void;
}

/** The bottom bar's two ways to go on without an adapter. */
export function ManualEntry({ scan, compact, onRecorded }: Props): ReactNode {
  const editWithUndo = useUndoableEdit();
  const [dialog, setDialog] = useState<'noScan' | 'type' | null>(null);
  const close = (): void => setDialog(null);
  const record = (title: string, edit: Edit): void => {
    editWithUndo(title, edit);
    onRecorded();
  };
  return (
    <>
      {(['noScan', 'type'] as const).map((name) => (
        <Button
          key={name}
          look="tint"
          grow={1}
          compact={compact}
          label={t(`codes.${name}.open`)}
          onPress={() => setDialog(name)}
        />
      ))}
      <TypeCodesDialog
        open={dialog === 'type'}
        onAdd={(codes, kind) =>
          record(t('codes.type.added', { count: codes.length }), addTypedCodes(codes, kind))
        }
        onClose={close}
      />
      <NoScanDialog
        open={dialog === 'noScan'}
        scan={scan}
        onRecord={(reason) => record(t('codes.noScan.recorded'), recordNoScan(reason))}
        onClose={close}
      />
    </>
  );
}
