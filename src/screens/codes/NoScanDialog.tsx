import { type ReactNode, useState } from 'react';
import { Chips } from '../../components/ui/Chips';
import { Dialog } from '../../components/ui/Dialog';
import { TextField } from '../../components/ui/TextField';
import { givesReason, toggleReason } from '../../domain/basics/reasons';
import { SIZE_LIMITS } from '../../domain/basics/sizeLimits';
import { countWords } from '../../domain/basics/text/phrases';
import type { ReportScan } from '../../domain/report/report';
import { t } from '../../i18n';

interface Props {
  /** It stays mounted while shut, so that a stray tap outside it loses no text. */
  open: boolean;
  scan: ReportScan;
  onRecord: (reason: string) => void;
  onClose: () => void;
}

export function NoScanDialog({ open, scan, onRecord, onClose }: Props): ReactNode {
  const [reason, setReason] = useState(scan.noScanReason);
  const [tried, setTried] = useState(false);
  const missing = countWords(reason) === 0;
  const replaces = scan.state !== 'notRecorded' && scan.state !== 'noScan';
  const record = (): void => {
    setTried(missing);
    if (missing) return;
    onClose();
    onRecord(reason);
  };
  if (!open) return null;
  return (
    <Dialog
      title={t('codes.noScan.title')}
      detail={t(replaces ? 'codes.noScan.replaces' : 'codes.noScan.detail')}
      onDismiss={onClose}
      action={{
        label: t(replaces ? 'codes.noScan.replace' : 'codes.noScan.record'),
        tone: replaces ? 'fail' : 'primary',
        onPress: record,
      }}
    >
      <TextField
        label={t('codes.noScan.label')}
        multiline
        limit={SIZE_LIMITS.labelCharacters}
        value={reason}
        onChangeText={setReason}
        error={tried && missing ? t('codes.noScan.needed') : undefined}
      />
      <Chips
        label={t('codes.noScan.commonReasons')}
        phrases={Object.values(t('codes.noScan.reasons', { returnObjects: true }))}
        isOn={(phrase) => givesReason(reason, phrase)}
        onToggle={(phrase) => setReason(toggleReason(reason, phrase))}
      />
    </Dialog>
  );
}
