import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, RADIUS, SPACE } from '../../theme/layout';
import { buzz } from '../haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  label: string;
  phrases: string[];
  isOn: (phrase: string) => boolean;
  onToggle: (phrase: string) => void;
}

/** They wrap, so that no phrase is a swipe away. */
export function Chips({ label, phrases, isOn, onToggle }: Props): ReactNode {
  if (phrases.length === 0) return null;
  return (
    <View role="group" aria-label={label} style={layout.badges}>
      {[...new Set(phrases)].map((phrase) => {
        const on = isOn(phrase);
        return (
          <Touch
            key={phrase}
            role="checkbox"
            aria-checked={on}
            ground={on ? 'primaryTint' : 'surface'}
            edge={on ? 'primary' : 'outline'}
            style={styles.chip}
            onPress={() => {
              buzz();
              onToggle(phrase);
            }}
          >
            {on && <Icon name="check-bold" size={16} color="primary" />}
            <Text variant="bodyStrong" color={on ? 'primary' : 'text'} style={layout.shrink}>
              {phrase}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: RADIUS.chip,
  },
});
