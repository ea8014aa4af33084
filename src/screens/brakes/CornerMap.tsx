import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DrawingView } from '../../components/diagrams/DrawingView';
import { Card } from '../../components/ui/Card';
import type { WheelWalk } from '../../components/wheels/useWheelWalk';
import type { ReportBrake } from '../../domain/brakes/reportBrakes';
import { BODY, TOP_VIEW } from '../../domain/diagrams/body';
import { MOTORCYCLE } from '../../domain/diagrams/motorcycle';
import type { VehicleClass } from '../../domain/templates/template';
import type { Wheel } from '../../domain/vehicle/wheels';
import { t } from '../../i18n';
import { layout, SPACE } from '../../theme/layout';
import { CornerCard } from './CornerCard';

interface Props {
  walk: WheelWalk<ReportBrake>;
  vehicleClass: VehicleClass;
}

/** The roofs of the two side views reach this far into the crop. */
const OVERLAP = 3;
const CAR_ALONE = { ...TOP_VIEW, x: TOP_VIEW.x + OVERLAP, width: TOP_VIEW.width - 2 * OVERLAP };

/** Each brake's card, beside its wheel on the vehicle. */
export function CornerMap({ walk: { wheels, open, goTo }, vehicleClass }: Props): ReactNode {
  const column = (...corners: Wheel[]): ReactNode => (
    <View style={[layout.fill, styles.column]}>
      {wheels
        .filter(({ corner }) => corners.includes(corner))
        .map((brake) => (
          <CornerCard key={brake.corner} brake={brake} open={brake === open} onOpen={goTo} />
        ))}
    </View>
  );
  return (
    <Card role="group" aria-label={t('brakes.all')}>
      {vehicleClass === 'motorcycle' ? (
        <>
          <DrawingView drawing={MOTORCYCLE} style={styles.motorcycle} />
          <View style={styles.sides}>
            {column('front')}
            {column('rear')}
          </View>
        </>
      ) : (
        <View style={styles.sides}>
          {column('lf', 'lr')}
          <DrawingView drawing={BODY} crop={CAR_ALONE} style={styles.car} />
          {column('rf', 'rr')}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: 6 },
  column: { justifyContent: 'space-between', gap: SPACE.gap },
  car: { width: '27%', maxWidth: 120, alignSelf: 'center' },
  motorcycle: { width: '75%', maxWidth: 320, alignSelf: 'center' },
});
