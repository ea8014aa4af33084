import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePaints } from '../../providers/theme';
import { RADIUS, SPACE } from '../../theme/layout';

export interface RowPlace {
  first: boolean;
  last: boolean;
}

interface Props extends RowPlace {
  title: string;
  slim?: boolean;
  children: ReactNode;
}

/** One slice of a section's card. The list is virtualised, so no view can hold all the rows. */
export function RowFrame({ title, first, last, slim, children }: Props): ReactNode {
  return (
    <View
      role="group"
      aria-label={title}
      style={[
        styles.row,
        slim && styles.slim,
        first && styles.first,
        last && styles.last,
        usePaints().ground.surface,
      ]}
    >
      {children}
    </View>
  );
}

/** Its side borders inset it, which saves a view for each row. */
export const Hairline = memo(function Hairline(): ReactNode {
  const { ground, edge } = usePaints();
  return <View style={[styles.hairline, ground.fill, edge.surface]} />;
});

const styles = StyleSheet.create({
  row: { padding: SPACE.gutter, gap: SPACE.gap },
  slim: { paddingVertical: 6, gap: SPACE.tight },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  hairline: { height: 1, borderLeftWidth: SPACE.gutter, borderRightWidth: SPACE.gutter },
});
