import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/ui/Icon';
import { IconDisc } from '../../components/ui/ListRow';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { useColors } from '../../providers/theme';
import { layout, SPACE } from '../../theme/layout';

export interface ShareRowState {
  /** Null unless this file is being made. */
  percent: number | null;
  disabled: boolean;
  onPress: () => void;
}

interface Props extends ShareRowState {
  icon: IconName;
  title: string;
  detail: string;
  problem?: string | false;
}

/** A file that one tap makes and shares. */
export function ShareRow({
  icon,
  title,
  detail,
  problem,
  percent,
  disabled,
  onPress,
}: Props): ReactNode {
  const colors = useColors();
  const making = percent !== null;
  return (
    <Touch
      onPress={onPress}
      disabled={disabled}
      aria-busy={making}
      style={[layout.row, styles.row]}
    >
      <IconDisc icon={icon} tone={disabled && !making ? 'neutral' : 'primary'} />
      <View style={layout.fill}>
        <Text variant="bodyStrong">{title}</Text>
        {making ? (
          <View style={layout.row}>
            <ProgressBar done={percent} total={100} style={layout.fill} />
            <Text variant="meta" color="muted" tabular>
              {percent}%
            </Text>
          </View>
        ) : (
          <Text variant="meta" color="muted">
            {detail}
          </Text>
        )}
        {!!problem && (
          <Text variant="metaStrong" color="fail">
            {problem}
          </Text>
        )}
      </View>
      <View style={[layout.centered, styles.end]}>
        {making ? (
          <ActivityIndicator color={colors.primary} aria-hidden />
        ) : (
          <Icon name="export-variant" color={disabled ? 'outline' : 'primary'} />
        )}
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.gutter, paddingVertical: 14 },
  end: { width: 32 },
});
