import { memo, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { usePaints } from '../../providers/theme';
import type { ColorName } from '../../theme/colors';
import { TYPE } from '../../theme/typography';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  centered?: boolean;
  /** For figures and VINs, whose digits should line up. */
  tabular?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  centered,
  tabular,
  style,
  ...rest
}: Props): ReactNode {
  const { ink } = usePaints();
  return (
    <NativeText
      style={[
        TYPE[variant],
        ink[color],
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
      {...rest}
    />
  );
});

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
