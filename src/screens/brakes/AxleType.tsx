import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePad } from '../../components/figures/padController';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { Text } from '../../components/ui/Text';
import { axleOf } from '../../domain/basics/wheels';
import { holdsRotorFigures, setBrakeType } from '../../domain/inspection/drumAxles';
import type { ReportBrake } from '../../domain/report/report';
import { BRAKE_TYPES, type BrakeType } from '../../domain/topics/brakes/brakeTypes';
import { useUndoableEdit } from '../../hooks/useEdit';
import { useInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { layout } from '../../theme/layout';

/** Discs or drums, for the whole axle of this brake. */
export function AxleType({ brake }: { brake: ReportBrake }): ReactNode {
  const numberPad = usePad();
  const editWithUndo = useUndoableEdit();
  const axle = axleOf(brake.corner);
  const name = t(`brakes.axles.${axle}`);
  const hasThickness = useInspection(
    (inspection) => inspection.status === 'draft' && holdsRotorFigures(inspection, axle),
  );
  const choose = (type: BrakeType): void => {
    if (type === brake.type) return;
    editWithUndo(t(`brakes.${type}.chosen`, { axle: name }), setBrakeType(axle, type));
  };
  return (
    <>
      <View style={layout.row}>
        <Text variant="bodyStrong" style={layout.fill}>
          {name}
        </Text>
        <ChoiceRow
          label={name}
          choices={BRAKE_TYPES.map((value) => ({ value, label: t(`brakes.${value}.name`) }))}
          chosen={brake.type}
          onChoose={(type) => numberPad.leave(() => choose(type))}
          style={styles.choices}
        />
      </View>
      {brake.type === 'drum' && hasThickness && (
        <Text variant="meta" color="muted">
          {t('brakes.thicknessKept')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ choices: { flex: 1.4 } });
