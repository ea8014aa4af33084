import type { ReactNode } from 'react';
import type { LatestField } from '../../domain/report/latestLookups';
import { t } from '../../i18n';
import { Badge } from '../ui/Badge';

const ICONS = {
  edited: 'pencil',
  fetched: 'cloud-check-outline',
  pending: 'clock-outline',
  vin: 'barcode',
  addendum: undefined,
} as const;

/** Where a vehicle field's value came from. */
export function OriginBadge({ origin }: Pick<LatestField, 'origin'>): ReactNode {
  if (origin === 'none') return null;
  return (
    <Badge
      icon={ICONS[origin]}
      tone={origin === 'edited' ? 'primary' : 'neutral'}
      label={t(`vehicle.origins.${origin}`)}
    />
  );
}
