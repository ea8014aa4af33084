import type { ReactNode } from 'react';
import type { LookupState } from '../../domain/topics/vehicle/decodeEntry';
import { useOpenInspection } from '../../hooks/useInspection';
import { useFetchAgain } from '../../hooks/useLookups';
import { useOnline } from '../../hooks/useOnline';
import { t } from '../../i18n';
import { useToast } from '../../providers/toasts';
import { Button, type ButtonProps } from '../ui/Button';

interface Props extends Pick<ButtonProps, 'grow' | 'compact'> {
  state: LookupState;
}

const LABELS = { done: 'again', queued: 'now', failed: 'retry' } as const;

/** Left out wherever asking could change nothing. */
export function FetchAgainButton({ state, ...size }: Props): ReactNode {
  const { locked } = useOpenInspection();
  const toast = useToast();
  const online = useOnline();
  const fetchAgain = useFetchAgain();
  if (state === 'none' || (state === 'done' && locked) || (state === 'queued' && !online)) {
    return null;
  }
  return (
    <Button
      look="tint"
      icon="refresh"
      label={t(`vehicle.lookup.${LABELS[state]}`)}
      onPress={() => {
        fetchAgain();
        // It was pending before the tap and is pending after it, so nothing else would show.
        if (state === 'queued') toast({ title: t('vehicle.lookup.asked') });
      }}
      {...size}
    />
  );
}
