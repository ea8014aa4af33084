import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, TARGET } from '../../theme/layout';
import { Button } from './Button';

/** The padding that keeps a list's last row out from under the button. */
export const FAB_CLEARANCE = TARGET.main + 2 * SPACE.sheet;

export function Fab({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return <Button icon="plus" label={label} onPress={onPress} style={styles.fab} />;
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: SPACE.sheet,
    bottom: SPACE.sheet,
    paddingHorizontal: 20,
    borderRadius: RADIUS.fab,
    boxShadow: '0 3px 8px rgba(0, 0, 0, 0.25)',
  },
});
