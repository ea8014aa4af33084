import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { t } from '../../i18n';
import { DiscLine } from './DiscLine';

export function AdapterCard({ name, badge }: { name: string; badge: BadgeProps }): ReactNode {
  return (
    <Card>
      <DiscLine
        icon="bluetooth-connect"
        title={name}
        detail={t('codes.neverClears')}
        trailing={<Badge {...badge} />}
      />
    </Card>
  );
}
