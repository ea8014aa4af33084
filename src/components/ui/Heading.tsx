import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, SPACE } from '../../theme/layout';
import { Text } from './Text';

interface Props {
  title: string;
  aside?: string;
  /** Inside a card or sheet it lines up with the controls; above a card it is inset. */
  flush?: boolean;
}

export function Heading({ title, aside, flush }: Props): ReactNode {
  return (
    <View style={[layout.spread, !flush && styles.inset]}>
      <Text role="heading" variant="metaStrong" color="muted">
        {title}
      </Text>
      {!!aside && (
        <Text variant="meta" color="muted" style={layout.shrink}>
          {aside}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACE.tight, paddingTop: SPACE.gap },
});
