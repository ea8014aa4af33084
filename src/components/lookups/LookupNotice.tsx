import type { ReactNode } from 'react';
import { MOST_ATTEMPTS } from '../../domain/inspection/lookupJobs';
import type { LookupState } from '../../domain/topics/vehicle/decodeEntry';
import { useOnline } from '../../hooks/useOnline';
import { t } from '../../i18n';
import { Notice } from '../ui/Notice';

/** Why a lookup has no answer yet. Nothing once it has. */
export function LookupNotice({ state }: { state: LookupState }): ReactNode {
  const online = useOnline();
  if (state === 'failed') {
    return (
      <Notice
        tone="advisory"
        icon="cloud-alert"
        title={t('vehicle.lookup.failed', { count: MOST_ATTEMPTS })}
        detail={t('vehicle.lookup.failedDetail')}
      />
    );
  }
  if (state !== 'queued') return null;
  const cause = online ? 'waiting' : 'offline';
  return (
    <Notice
      icon={online ? 'clock-outline' : 'cloud-off-outline'}
      title={t(`vehicle.lookup.${cause}`)}
      detail={t(`vehicle.lookup.${cause}Detail`)}
    />
  );
}
