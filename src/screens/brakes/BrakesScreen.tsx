import type { ReactNode } from 'react';
import { FlagNotices } from '../../components/findings/FlaggedSheet';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { useWheelWalk } from '../../components/wheels/useWheelWalk';
import { WheelCard } from '../../components/wheels/WheelCard';
import { WheelScreen } from '../../components/wheels/WheelScreen';
import { traitsOf } from '../../domain/templates/vehicleClasses';
import { BRAKE_NOTES } from '../../domain/topics/brakes/brakeTypes';
import { takesThickness } from '../../domain/topics/brakes/rotorThickness';
import { useLimits, useOpenInspection, useReport } from '../../hooks/useInspection';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';
import { AxleType } from './AxleType';
import { BrakeControls } from './BrakeControls';
import { CornerMap } from './CornerMap';
import { padField } from './padField';
import { rotorFields } from './rotorFields';
import { RotorThickness } from './RotorThickness';
import { SignedBrake } from './SignedBrake';

export function BrakesScreen({ route }: ScreenProps<'Brakes'>): ReactNode {
  const { locked } = useOpenInspection();
  const brakes = useReport((report) => report.brakes);
  const limits = useLimits();
  const wheelLayout = useReport((report) => traitsOf(report).wheelLayout);
  const walk = useWheelWalk(brakes, route.params);
  const { open } = walk;
  const done = brakes.filter(({ inspected }) => inspected).length;
  const total = brakes.length;
  return (
    <WheelScreen
      title={t('brakes.title')}
      subtitle={t(`brakes.${wheelLayout}.recorded`, { done, total })}
      walk={walk}
      figures={brakes.flatMap((brake) => [
        padField(brake, limits),
        ...(takesThickness(brake.type, wheelLayout) ? rotorFields(brake, limits) : []),
      ])}
      quickNotes={BRAKE_NOTES[open.type]}
    >
      <ScrollBody>
        <CornerMap walk={walk} wheelLayout={wheelLayout} />
        <WheelCard
          walk={walk}
          caption={t(`brakes.${wheelLayout}.place`, { number: brakes.indexOf(open) + 1, total })}
        >
          {!locked && <AxleType brake={open} />}
          {locked ? <SignedBrake brake={open} /> : <BrakeControls brake={open} />}
          {takesThickness(open.type, wheelLayout) && <RotorThickness brake={open} />}
          <FlagNotices flags={open.flags} />
        </WheelCard>
      </ScrollBody>
    </WheelScreen>
  );
}
