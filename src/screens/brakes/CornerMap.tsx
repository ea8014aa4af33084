import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DrawingView } from '../../components/diagrams/DrawingView';
import { useVehicleDrawing } from '../../components/diagrams/useVehicleDrawing';
import { Card } from '../../components/ui/Card';
import type { WheelWalk } from '../../components/wheels/useWheelWalk';
import type { Wheel } from '../../domain/basics/wheels';
import type { Drawing } from '../../domain/drawings/drawing';
import { TOP_VIEW, topViewOf } from '../../domain/drawings/topView';
import type { ReportBrake } from '../../domain/report/report';
import type { ClassTraits } from '../../domain/templates/vehicleClasses';
import { useReport } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { layout, SPACE } from '../../theme/layout';
import { CornerCard } from './CornerCard';

interface Props {
  walk: WheelWalk<ReportBrake>;
  wheelLayout: ClassTraits['wheelLayout'];
}

function FromAbove({ body }: { body: Drawing }): ReactNode {
  const drawing = useMemo(() => topViewOf(body), [body]);
  return <DrawingView drawing={drawing} crop={TOP_VIEW} style={styles.car} />;
}

/** Each brake's card, beside its wheel on the vehicle. */
export function CornerMap({ walk: { wheels, open, goTo }, wheelLayout }: Props): ReactNode {
  const { drawing } = useVehicleDrawing(useReport((report) => report.drawings[0]));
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
      {wheelLayout === 'inLine' ? (
        <>
          <DrawingView drawing={drawing} style={styles.motorcycle} />
          <View style={styles.sides}>
            {column('front')}
            {column('rear')}
          </View>
        </>
      ) : (
        <View style={styles.sides}>
          {column('lf', 'lr')}
          <FromAbove body={drawing} />
          {column('rf', 'rr')}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: 6 },
  column: { gap: SPACE.gap },
  car: { width: '27%', maxWidth: 120, alignSelf: 'center' },
  motorcycle: { width: '75%', maxWidth: 320, alignSelf: 'center' },
});
