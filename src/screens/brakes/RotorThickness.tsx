import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FigureBox } from '../../components/figures/FigureBox';
import { Heading } from '../../components/ui/Heading';
import { Text } from '../../components/ui/Text';
import type { ReportBrake } from '../../domain/report/report';
import {
  rotorThicknessFlag,
  rotorWorking,
  whyRotorUngraded,
} from '../../domain/topics/brakes/rotorThickness';
import { useLimits, useOpenInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { layout, SPACE } from '../../theme/layout';
import { flagBadge } from './brakeWords';
import { rotorFields } from './rotorFields';

export function RotorThickness({ brake }: { brake: ReportBrake }): ReactNode {
  const { locked } = useOpenInspection();
  const limits = useLimits();
  if (locked && brake.rotorMm === null && brake.rotorMinMm === null) return null;
  const flag = rotorThicknessFlag(brake, limits);
  // A flag's own notice gives the working.
  const remark = flag ? '' : rotorWorking(brake) || whyRotorUngraded(brake);
  return (
    <View style={layout.stack}>
      <Heading
        flush
        title={t('brakes.thickness.title')}
        aside={locked ? undefined : t('brakes.thickness.optional')}
      />
      <View style={[layout.row, styles.pair]}>
        {rotorFields(brake, limits).map(({ id, label, shortLabel, text }, index) => (
          <View key={id} style={[layout.fill, styles.figure]}>
            <Text variant="meta" color="muted">
              {shortLabel}
            </Text>
            <FigureBox
              fieldId={id}
              label={label}
              figure={text}
              unit="mm"
              tone={index === 0 ? flagBadge(flag)?.tone : undefined}
            />
          </View>
        ))}
      </View>
      {remark !== '' && (
        <Text variant="meta" color="muted">
          {remark}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-end' },
  figure: { gap: SPACE.tight },
});
