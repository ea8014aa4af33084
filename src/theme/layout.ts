import { StyleSheet } from 'react-native';

export const SPACE = { tight: 4, gap: 8, gutter: 12, sheet: 16, wide: 24 };
export const RADIUS = { photo: 8, field: 10, card: 12, fab: 16, sheet: 20, chip: 24 };
export const TARGET = { least: 48, result: 52, main: 56 };

export const SHORT_SCREEN = 640;

/** The arrangements that every screen uses. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  spread: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.gap,
  },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: SPACE.gap },
  badges: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: SPACE.tight },
  stack: { gap: SPACE.gap },
  centered: { alignItems: 'center', justifyContent: 'center' },
  /** Keeps lines readable and controls within reach on a tablet. */
  column: { width: '100%', maxWidth: 680, alignSelf: 'center' },
  page: {
    width: '100%',
    maxWidth: 680,
    alignSelf: 'center',
    padding: SPACE.gutter,
    gap: SPACE.gap,
  },
  raised: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.1)' },
});
