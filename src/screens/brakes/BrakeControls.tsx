import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FigureBox } from '../../components/figures/FigureBox';
import { usePad } from '../../components/figures/padController';
import { type Choice, ChoiceRow } from '../../components/ui/ChoiceRow';
import { Heading } from '../../components/ui/Heading';
import { Text } from '../../components/ui/Text';
import { setPad, setPadNotVisible, setRotor } from '../../domain/inspection/brakeEdits';
import type { ReportBrake } from '../../domain/report/report';
import { ROTOR_NAMES, ROTOR_STATES, type RotorState } from '../../domain/topics/brakes/brakeEntry';
import type { BrakeType } from '../../domain/topics/brakes/brakeTypes';
import { useEdit, useUndoableEdit } from '../../hooks/useEdit';
import { useLimits } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { layout, SPACE } from '../../theme/layout';
import { rotorLabel } from './brakeWords';
import { padField } from './padField';
import { RotorDrawing } from './RotorDrawing';

type PadChoice = number | 'notVisible';

const PAD_PRESETS = [10, 25, 50, 75, 100];

/** From this width up, "Light wear" fits on one line and the five drawings line up. */
const WIDTH_FOR_ONE_LINE = 360;

function rotorChoices(type: BrakeType, oneLine: boolean): Choice<RotorState>[] {
  return ROTOR_STATES.map((value) => ({
    value,
    label: oneLine ? ROTOR_NAMES[value].replace(' ', '\u00a0') : ROTOR_NAMES[value],
    icon: (ink) => (
      <RotorDrawing type={type} state={value} ink={ink} size={36} style={styles.rotor} />
    ),
  }));
}

export function BrakeControls({ brake }: { brake: ReportBrake }): ReactNode {
  const numberPad = usePad();
  const edit = useEdit();
  const editWithUndo = useUndoableEdit();
  const { width, fontScale } = useWindowDimensions();
  const { corner, type, padPct, padNotVisible, rotor } = brake;
  const { id, label, text } = padField(brake, useLimits());
  const preset = PAD_PRESETS.find((value) => value === padPct) ?? null;

  // Tapping Not visible or a rotor's state again takes it back.
  const choosePad = (choice: PadChoice): void => {
    edit(
      choice === 'notVisible' ? setPadNotVisible(corner, !padNotVisible) : setPad(corner, choice),
    );
  };
  const chooseRotor = (state: RotorState): void => {
    if (state === rotor) editWithUndo(t(`brakes.${type}.rotorCleared`), setRotor(corner, null));
    else edit(setRotor(corner, state));
  };
  return (
    <>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="bodyStrong">{t(`brakes.${type}.pad`)}</Text>
          <Text variant="meta" color="muted">
            {t(padNotVisible ? `brakes.${type}.notVisibleHint` : 'brakes.padHint')}
          </Text>
        </View>
        <FigureBox
          fieldId={id}
          label={label}
          figure={text}
          unit="%"
          tone={brake.padLow ? 'fail' : undefined}
          style={styles.figure}
        />
      </View>
      <ChoiceRow<PadChoice>
        label={t(`brakes.${type}.pad`)}
        choices={[
          ...PAD_PRESETS.map((value) => ({ value, label: `${value}%` })),
          { value: 'notVisible', label: t(`brakes.${type}.notVisible`), tone: 'neutral' },
        ]}
        chosen={padNotVisible ? 'notVisible' : preset}
        onChoose={(choice) => numberPad.leave(() => choosePad(choice))}
      />
      <Heading flush title={rotorLabel(brake)} />
      <ChoiceRow
        label={rotorLabel(brake)}
        choices={rotorChoices(type, width / fontScale >= WIDTH_FOR_ONE_LINE)}
        chosen={rotor}
        onChoose={(state) => numberPad.leave(() => chooseRotor(state))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: '55%' },
  rotor: { marginVertical: SPACE.tight },
});
