import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '../../components/ui/Badge';
import { t } from '../../i18n';
import { DiscLine } from './DiscLine';
import { ResultCard } from './ResultCard';

export function AdapterCard({ name, badge }: { name: string; badge: BadgeProps }): ReactNode {
  return (
    <ResultCard>
      <DiscLine
        icon="bluetooth-connect"
        title={name}
        detail={t('codes.neverClears')}
        trailing={<Badge {...badge} />}
      />
    </ResultCard>
  );
}
