import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../providers/theme';
import { RADIUS, SPACE } from '../../theme/layout';
import { type Tone, TONES } from '../../theme/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';
import { useAnnounce } from './useAnnounce';

interface Props {
  icon: IconName;
  title: string;
  /** What to do about it. */
  detail?: string;
  tone?: Tone;
  /** A button beside the words. */
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Notice({
  icon,
  title,
  detail,
  tone = 'primary',
  action,
  children,
}: Props): ReactNode {
  useAnnounce(tone === 'fail' && title);
  const { tint, ink } = TONES[tone];
  return (
    <View
      role={tone === 'fail' ? 'alert' : undefined}
      style={[styles.notice, action && styles.withAction, { backgroundColor: useColors()[tint] }]}
    >
      <Icon name={icon} size={20} color={ink} />
      <View style={styles.words}>
        <Text variant="bodyStrong" color={ink}>
          {title}
        </Text>
        {!!detail && <Text variant="meta">{detail}</Text>}
        {children}
      </View>
      {action && (
        <Touch ground="surface" style={styles.action} onPress={() => action.onPress()}>
          <Text variant="bodyStrong" color={ink}>
            {action.label}
          </Text>
        </Touch>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: SPACE.gutter, borderRadius: RADIUS.card },
  withAction: { alignItems: 'center', paddingVertical: SPACE.gap, paddingRight: SPACE.gap },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.gutter, borderRadius: RADIUS.card },
  words: { flex: 1, gap: 2 },
});
