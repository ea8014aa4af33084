import type { HeatBand, Material } from '../domain/drawings/drawing';
import type { Mark } from '../domain/topics/photos/marks';
import { darkColors, lightColors } from './colors';

export type DrawingPalette = Record<Material, string>;

/** Light in both appearances, so that the figures on them are always dark. */
export const HEAT_FILLS: Record<HeatBand, string> = {
  measured: lightColors.line,
  near: lightColors.primaryTint,
  apart: '#91caff',
  outlier: lightColors.amber,
};

/** The length of each dash, and of each gap, in a partial score's broken ring. */
export function ringDash(circumference: number): number {
  return circumference / 40;
}

/** The PDF's palette too. */
export const lightDrawing: DrawingPalette = {
  ...HEAT_FILLS,
  panel: lightColors.surface,
  trim: lightColors.bg,
  frame: lightColors.line,
  rubber: '#434343',
  fabric: '#8c8c8c',
  glass: '#d6e8fa',
  headlamp: '#fff1b8',
  tailLamp: '#ffccc7',
  outline: '#434343',
  crease: lightColors.outline,
  label: lightColors.muted,
  figure: lightColors.text,
  tag: lightColors.text,
  onTag: lightColors.on,
  active: lightColors.primary,
};

export const darkDrawing: DrawingPalette = {
  ...lightDrawing,
  panel: darkColors.surface,
  trim: darkColors.fill,
  frame: darkColors.line,
  rubber: '#595959',
  fabric: '#595959',
  glass: darkColors.primaryTint,
  headlamp: '#7c5914',
  tailLamp: '#791a1f',
  outline: darkColors.muted,
  label: darkColors.muted,
  active: '#3c89e8',
};

export const MARK_COLORS: Record<Mark['color'], string> = {
  amber: lightColors.amber,
  red: '#f5222d',
  white: '#ffffff',
};

/** Drawn under each mark, so that it shows on a photo of any colour. */
export const MARK_EDGE = '#000000';

/** Around the selected pin. The drawing shows through it. */
export const PIN_HALO = 'rgba(22, 119, 255, 0.22)';
