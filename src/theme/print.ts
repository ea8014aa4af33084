import { lightColors } from './colors';

/** US Letter, in points. The running header and footer stand in the top and bottom margins. */
export const PAGE = {
  width: 612,
  height: 792,
  margins: { top: 54, right: 36, bottom: 48, left: 36 },
};

const POINTS_PER_PIXEL = 0.75;

/** What the margins leave, in CSS pixels. */
export const PRINT_AREA = {
  width: (PAGE.width - PAGE.margins.left - PAGE.margins.right) / POINTS_PER_PIXEL,
  height: (PAGE.height - PAGE.margins.top - PAGE.margins.bottom) / POINTS_PER_PIXEL,
};

/** Paper is always light. */
export const printColors = { ...lightColors, navy: '#0b2744' };

export const LIMIT_TINTS = { fail: '#f2a3a3', advisory: '#fbd57a', pass: '#a3d48a' };

export const PRINT_FONT = 'Inter';
export const PRINT_FACES = [
  { weight: 400, name: '400Regular' },
  { weight: 600, name: '600SemiBold' },
  { weight: 700, name: '700Bold' },
] as const;
export type PrintWeight = (typeof PRINT_FACES)[number]['weight'];
