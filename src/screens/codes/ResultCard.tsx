import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Touch } from '../../components/ui/Touch';
import { useLockedNotice } from '../../hooks/useEdit';
import { useOpenInspection } from '../../hooks/useInspection';
import { SPACE } from '../../theme/layout';

/** A card that, once the inspection is signed, answers a tap with the locked notice. */
export function ResultCard({ children, ...rest }: Omit<ViewProps, 'style'>): ReactNode {
  const { locked } = useOpenInspection();
  const showLocked = useLockedNotice();
  return (
    <Card style={styles.lines} {...rest}>
      {locked ? (
        <Touch style={[styles.lines, styles.wholeCard]} onPress={showLocked}>
          {children}
        </Touch>
      ) : (
        children
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACE.tight },
  wholeCard: { margin: -SPACE.gutter, padding: SPACE.gutter },
});
