import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePaints } from '../../providers/theme';
import { SPACE } from '../../theme/layout';

/** What the list tells a row, and how it finds that row again. */
export interface RowPlace {
  first: boolean;
  viewRef: Ref<View>;
  onLayout?: () => void;
}

interface Props extends RowPlace {
  title: string;
  slim?: boolean;
  children: ReactNode;
}

export function RowFrame({ title, first, slim, viewRef, onLayout, children }: Props): ReactNode {
  return (
    <View
      ref={viewRef}
      role="group"
      aria-label={title}
      onLayout={onLayout}
      style={[styles.row, slim && styles.slim, !first && styles.ruled, usePaints().edge.fill]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.gutter, gap: SPACE.gap },
  slim: { paddingVertical: 6, gap: SPACE.tight },
  ruled: { borderTopWidth: 1 },
});
