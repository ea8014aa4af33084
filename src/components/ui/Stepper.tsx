import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { layout, SPACE } from '../../theme/layout';
import { buzz } from '../haptics';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  label: string;
  onStep: (by: 1 | -1) => void;
  canDecrease: boolean;
  canIncrease: boolean;
  /** The value: plain text, or an element such as a text field. */
  children: ReactNode;
}

export function Stepper({ label, onStep, canDecrease, canIncrease, children }: Props): ReactNode {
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
        onStep(by);
      }}
    />
  );
  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      {button(-1)}
      <View aria-live="polite" style={[layout.centered, styles.value]}>
        {typeof children === 'object' ? (
          children
        ) : (
          <Text variant="title" tabular>
            {children}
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
