import { type ReactNode, useState } from 'react';
import { Notice } from '../../components/ui/Notice';
import { formatDateTime } from '../../domain/basics/text/dates';
import { useSuccessor } from '../../hooks/useCorrections';
import { useOpenInspection } from '../../hooks/useInspection';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { CorrectDialog } from './CorrectDialog';

/** The lock, with the way to correct the report or to the correction that it already has. */
export function SignedNotice({ signedAt }: { signedAt: string }): ReactNode {
  const navigation = useStack();
  const { replaced } = useOpenInspection();
  const next = useSuccessor();
  const [asking, setAsking] = useState(false);
  // Held here, so that a stray tap beside the dialog loses no typing.
  const [reason, setReason] = useState('');
  const date = formatDateTime(signedAt);
  const wayOn = next
    ? {
        detail: t(next.signedAt ? 'corrections.hasNewer' : 'corrections.underWay'),
        action: {
          label: t('corrections.open'),
          onPress: () => navigation.replace('Overview', { inspectionId: next.id }),
        },
      }
    : {
        detail: t(replaced ? 'corrections.newerGone' : 'corrections.locked'),
        action: { label: t('corrections.correct'), onPress: () => setAsking(true) },
      };
  return (
    <>
      <Notice icon="lock-outline" title={t('common.signedOn', { date })} {...wayOn} />
      {asking && (
        <CorrectDialog
          date={date}
          reason={reason}
          onReason={setReason}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
