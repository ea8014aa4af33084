import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '../../components/ui/Card';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { Heading } from '../../components/ui/Heading';
import { Stepper } from '../../components/ui/Stepper';
import { Text } from '../../components/ui/Text';
import { thresholdText, treadUnitSchema } from '../../domain/basics/tread';
import { unitSystemSchema } from '../../domain/basics/units';
import {
  inTreadUnit,
  steppedThreshold,
  type ThresholdName,
} from '../../domain/settings/thresholds';
import { useChangeSettings, useSettings } from '../../hooks/useSettings';
import { t } from '../../i18n';
import { layout } from '../../theme/layout';
import { Footnote } from './Footnote';

interface RowProps {
  label: string;
  detail?: string;
  children: ReactNode;
}

/** With large text, the control wraps under its label. */
function ControlRow({ label, detail, children }: RowProps): ReactNode {
  return (
    <View style={[layout.wrap, styles.row]}>
      <View style={styles.label}>
        <Text variant="bodyStrong">{label}</Text>
        {!!detail && (
          <Text variant="meta" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

function ThresholdRow({ name }: { name: ThresholdName }): ReactNode {
  const settings = useSettings();
  const change = useChangeSettings();
  const label = t(`settings.${name}`);
  const lower = steppedThreshold(settings, name, -1);
  const higher = steppedThreshold(settings, name, 1);
  const value = thresholdText(settings[name]);
  return (
    <ControlRow label={label}>
      <Stepper
        label={label}
        value={value}
        canDecrease={lower !== null}
        canIncrease={higher !== null}
        onStep={(by) => change({ [name]: (by > 0 ? higher : lower) ?? settings[name] })}
      >
        <Text variant="item" tabular>
          {value}
        </Text>
      </Stepper>
    </ControlRow>
  );
}

export function Measuring(): ReactNode {
  const settings = useSettings();
  const change = useChangeSettings();
  return (
    <>
      <Heading title={t('settings.measuring')} />
      <RowCard>
        <ControlRow
          label={t('settings.units')}
          detail={t(`settings.unitExamples.${settings.units}`)}
        >
          <ChoiceRow
            label={t('settings.units')}
            choices={unitSystemSchema.options.map((value) => ({
              value,
              label: t(`settings.unitSystem.${value}`),
            }))}
            chosen={settings.units}
            onChoose={(units) => change({ units })}
            style={styles.choices}
          />
        </ControlRow>
        <ControlRow label={t('settings.treadUnit')}>
          <ChoiceRow
            label={t('settings.treadUnit')}
            choices={treadUnitSchema.options.map((value) => ({
              value,
              label: t(`settings.treadUnits.${value}`),
            }))}
            chosen={settings.treadUnit}
            onChoose={(unit) => change(inTreadUnit(settings, unit))}
            style={styles.choices}
          />
        </ControlRow>
        <ThresholdRow name="treadThreshold" />
        <ThresholdRow name="motorcycleTreadThreshold" />
      </RowCard>
      <Footnote text={t('settings.measuringNote')} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  label: { flexGrow: 1, flexBasis: 88 },
  /** As wide as a stepper, so that the controls line up. */
  choices: { minWidth: 172 },
});
