import { memo, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHandler } from '../../hooks/useHandler';
import { layout, RADIUS, SPACE } from '../../theme/layout';
import { buzz } from '../haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { ChoicesStay, Touch } from './Touch';

interface Props {
  label: string;
  phrases: string[];
  isOn: (phrase: string) => boolean;
  onToggle: (phrase: string) => void;
}

type ChipProps = Pick<Props, 'onToggle'> & { phrase: string; on: boolean };

const Chip = memo(function Chip({ phrase, on, onToggle }: ChipProps): ReactNode {
  return (
    <Touch
      role="checkbox"
      aria-checked={on}
      stays={use(ChoicesStay)}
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
});

/** They wrap, so that no phrase is a swipe away. */
export function Chips({ label, phrases, isOn, onToggle }: Props): ReactNode {
  const toggle = useHandler(onToggle);
  if (phrases.length === 0) return null;
  return (
    <View role="group" aria-label={label} style={layout.badges}>
      {[...new Set(phrases)].map((phrase) => (
        <Chip key={phrase} phrase={phrase} on={isOn(phrase)} onToggle={toggle} />
      ))}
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
