import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/ui/Text';
import { SPACE } from '../../theme/layout';

/** Says what the card above it affects. */
export function Footnote({ text }: { text: string }): ReactNode {
  return (
    <Text variant="meta" color="muted" style={styles.footnote}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: SPACE.tight } });
