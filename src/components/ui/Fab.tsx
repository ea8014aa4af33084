import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { SPACE, TARGET } from '../../theme/layout';
import { Icon } from './Icon';
import { takePress } from './secondTouch';

/** The padding that keeps a list's last row out from under the button. */
export const FAB_CLEARANCE = TARGET.main + 2 * SPACE.sheet;

const plus = (): ReactNode => <Icon name="plus" color="on" />;

export function Fab({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <FAB
      icon={plus}
      label={label}
      onPress={(event) =>
        takePress(event, { control: event?.currentTarget.getBoundingClientRect() }) && onPress()
      }
      style={styles.fab}
    />
  );
}

const styles = StyleSheet.create({
  fab: { position: 'absolute', right: SPACE.sheet, bottom: SPACE.sheet },
});
