import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../providers/theme';
import type { ColorName } from '../../theme/colors';
import { layout, SPACE, TARGET } from '../../theme/layout';
import { type Tone, TONES } from '../../theme/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  title: string;
  /** Between the title and the detail, and never cut short. */
  summary?: string;
  detail?: string;
  /** What a tap does, where the title only states a fact. */
  prompt?: string;
  /** Beside the title. */
  badge?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A chevron unless given; null for none. */
  endIcon?: IconName | null;
  expanded?: boolean;
  onPress: () => void;
}

export function ListRow({
  title,
  summary,
  detail,
  prompt,
  badge,
  leading,
  trailing,
  endIcon = 'chevron-right',
  expanded,
  onPress,
}: Props): ReactNode {
  return (
    <Touch onPress={() => onPress()} aria-expanded={expanded} style={styles.row}>
      {leading}
      <View style={layout.fill}>
        <View style={styles.title}>
          <Text variant="bodyStrong" style={layout.shrink}>
            {title}
          </Text>
          {badge}
        </View>
        {!!summary && <Text>{summary}</Text>}
        {!!detail && (
          <Text variant="meta" color="muted" numberOfLines={2}>
            {detail}
          </Text>
        )}
        {!!prompt && (
          <Text variant="metaStrong" color="primary">
            {prompt}
          </Text>
        )}
      </View>
      {trailing}
      {endIcon && <Icon name={endIcon} color="muted" />}
    </Touch>
  );
}

interface DiscProps {
  /** An icon, or a drawing in the given ink. */
  icon: IconName | ((ink: ColorName) => ReactNode);
  tone?: Tone;
}

/** An icon on a tinted disc, to lead a row. */
export function IconDisc({ icon, tone = 'primary' }: DiscProps): ReactNode {
  const { tint, ink } = TONES[tone];
  return (
    <View style={[layout.centered, styles.disc, { backgroundColor: useColors()[tint] }]}>
      {typeof icon === 'function' ? icon(ink) : <Icon name={icon} size={22} color={ink} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gutter,
    minHeight: TARGET.result,
    paddingVertical: 10,
  },
  title: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', columnGap: SPACE.gap },
  disc: { width: 44, height: 44, borderRadius: 22 },
});
