import type { ReactNode } from 'react';
import { Badge } from '../../components/ui/Badge';
import { t } from '../../i18n';

/** "3 of 8", with a tick once all are done. */
export function CountBadge({ done, total }: { done: number; total: number }): ReactNode {
  const look = done === total && ({ tone: 'pass', icon: 'check' } as const);
  return <Badge label={t('common.countOf', { done, total })} {...look} />;
}
