import type { ReactNode } from 'react';
import { Notice } from '../../components/ui/Notice';
import { t } from '../../i18n';

const LOOKS = {
  offline: { icon: 'cloud-off-outline', tone: 'primary' },
  unreachable: { icon: 'store-alert-outline', tone: 'advisory' },
  unavailable: { icon: 'store-off-outline', tone: 'primary' },
  cancelled: { icon: 'information', tone: 'primary' },
  refused: { icon: 'credit-card-off-outline', tone: 'fail' },
  nothingToRestore: { icon: 'information', tone: 'primary' },
} as const;

/** Why nothing can be bought, or why nothing was. */
export function StoreNotice({ about }: { about: keyof typeof LOOKS }): ReactNode {
  return (
    <Notice
      {...LOOKS[about]}
      title={t(`paywall.outcome.${about}.title`)}
      detail={t(`paywall.outcome.${about}.detail`)}
    />
  );
}
