import type { ReactNode } from 'react';
import { splitWaiver } from '../../domain/basics/waiver';
import type { Finding } from '../../domain/report/finding';
import { Text } from '../ui/Text';

/** Why a finding costs less than its severity would. Most have no such reason, and draw nothing. */
export function Waiver({ finding }: { finding: Finding | null }): ReactNode {
  const { waiver } = splitWaiver(finding?.detail ?? '');
  if (waiver === '') return null;
  return (
    <Text variant="meta" color="muted">
      {waiver}
    </Text>
  );
}
