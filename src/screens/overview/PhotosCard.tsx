import type { ReactNode } from 'react';
import { RowCard } from '../../components/ui/Card';
import { IconDisc, ListRow } from '../../components/ui/ListRow';
import { hasPhoto, viewStops } from '../../domain/report/photoWalk';
import { useOpenInspection, useReport } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { CountBadge } from './CountBadge';

export function PhotosCard({ onPress }: { onPress: () => void }): ReactNode {
  const { locked } = useOpenInspection();
  const progress = useReport((report) => {
    const stops = viewStops(report);
    return { done: stops.filter(hasPhoto).length, total: stops.length };
  });
  return (
    <RowCard>
      <ListRow
        title={t('photos.walk.views')}
        detail={locked ? undefined : t('photos.walk.purpose')}
        leading={<IconDisc icon="camera-outline" />}
        badge={<CountBadge {...progress} />}
        onPress={onPress}
      />
    </RowCard>
  );
}
