import type { ReactNode } from 'react';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { RowCard } from '../../components/ui/Card';
import { useWheelWalk } from '../../components/wheels/useWheelWalk';
import { WheelScreen } from '../../components/wheels/WheelScreen';
import { thresholdText } from '../../domain/basics/tread';
import { entryOrBlank } from '../../domain/inspection/entries';
import { traitsOf } from '../../domain/templates/vehicleClasses';
import { TIRE_NOTES } from '../../domain/topics/tires/assessTire';
import { useInspection, useOpenInspection, useReport } from '../../hooks/useInspection';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';
import { RearAxle } from './RearAxle';
import { TireCard } from './TireCard';
import { tireFigures } from './tireFigures';
import { TireRow } from './TireRow';
import { UnitToggle } from './UnitToggle';

export function TiresScreen({ route }: ScreenProps<'Tires'>): ReactNode {
  const { locked } = useOpenInspection();
  const report = useReport(({ tires, limits, vehicleClass, createdAt }) => ({
    tires,
    limits,
    vehicleClass,
    createdAt,
  }));
  const { tires } = report;
  const threshold = report.limits.treadThreshold;
  const unit = useInspection((inspection) =>
    inspection.status === 'draft'
      ? entryOrBlank(inspection.entries, 'details').treadUnit
      : threshold.unit,
  );
  const walk = useWheelWalk(tires, route.params);
  return (
    <WheelScreen
      title={t('tires.title')}
      subtitle={t('tires.flaggedBelow', { threshold: thresholdText({ ...threshold, unit }) })}
      action={locked ? undefined : <UnitToggle unit={unit} />}
      walk={walk}
      figures={tireFigures({ ...report, unit })}
      quickNotes={TIRE_NOTES}
    >
      {/* Keyed, so that each tire opens scrolled to its card. */}
      <ScrollBody key={walk.open.subject}>
        <TireCard walk={walk} threshold={threshold} unit={unit} />
        <RowCard role="group" aria-label={t('tires.all')}>
          {traitsOf(report).dualTires && !locked && <RearAxle />}
          {tires.map((tire) => (
            <TireRow
              key={tire.subject}
              tire={tire}
              threshold={threshold}
              unit={unit}
              open={tire === walk.open}
              onOpen={walk.goTo}
            />
          ))}
        </RowCard>
      </ScrollBody>
    </WheelScreen>
  );
}
