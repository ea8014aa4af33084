import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLiveRegion } from '../../components/frame/useLiveRegion';
import { Notice } from '../../components/ui/Notice';
import { t } from '../../i18n';
import { layout } from '../../theme/layout';

const LOOKS = {
  offline: { icon: 'cloud-off-outline', tone: 'primary' },
  unreachable: { icon: 'store-alert-outline', tone: 'advisory' },
  unavailable: { icon: 'store-off-outline', tone: 'primary' },
  cancelled: { icon: 'information', tone: 'primary' },
  refused: { icon: 'credit-card-off-outline', tone: 'fail' },
  nothingToRestore: { icon: 'information', tone: 'primary' },
} as const;
type Setback = keyof typeof LOOKS;

/** Why nothing can be bought, or why nothing was. */
export function StoreNotice({ about }: { about: Setback }): ReactNode {
  return (
    <Notice
      {...LOOKS[about]}
      title={t(`paywall.outcome.${about}.title`)}
      detail={t(`paywall.outcome.${about}.detail`)}
    />
  );
}

/** Stays mounted while empty, so that a notice is read out when it comes. */
export function LiveStoreNotice({ about }: { about?: Setback | null }): ReactNode {
  // A notice of failure reads itself out.
  const unspoken = about && LOOKS[about].tone !== 'fail';
  const live = useLiveRegion(unspoken ? t(`paywall.outcome.${about}.title`) : '');
  return (
    <View {...live} style={about && layout.page}>
      {about && <StoreNotice about={about} />}
    </View>
  );
}
