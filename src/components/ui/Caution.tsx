import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, SPACE } from '../../theme/layout';
import { Icon } from './Icon';
import { Text } from './Text';

/** Never cut short. Draws nothing with no text. */
export function Caution({ text }: { text?: string }): ReactNode {
  if (!text) return null;
  return (
    <View style={styles.line}>
      <Icon name="hand-back-left-outline" size={16} color="advisory" />
      <Text variant="metaStrong" color="advisory" style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: SPACE.tight } });
