import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { layout, SPACE } from '../../theme/layout';
import { useLiveRegion } from '../frame/useLiveRegion';
import { buzz } from '../haptics';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  label: string;
  onStep: (by: 1 | -1) => void;
  canDecrease: boolean;
  canIncrease: boolean;
  value: string;
  /** Shows the value in another way, such as in a text field. */
  children?: ReactNode;
}

export function Stepper({
  label,
  onStep,
  canDecrease,
  canIncrease,
  value,
  children,
}: Props): ReactNode {
  // Opening a screen must not read out its steppers.
  const [stepped, setStepped] = useState(false);
  const live = useLiveRegion(stepped ? value : '');
  const button = (by: 1 | -1): ReactNode => (
    <IconButton
      icon={by > 0 ? 'plus' : 'minus'}
      label={t(by > 0 ? 'figures.increase' : 'figures.decrease', { label })}
      color="primary"
      ground="primaryTint"
      repeats="atOnce"
      disabled={by > 0 ? !canIncrease : !canDecrease}
      onPress={() => {
        buzz();
        setStepped(true);
        onStep(by);
      }}
    />
  );
  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      {button(-1)}
      <View {...live} style={[layout.centered, styles.value]}>
        {children ?? (
          <Text variant="title" tabular>
            {value}
          </Text>
        )}
      </View>
      {button(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  value: { minWidth: 68 },
});
