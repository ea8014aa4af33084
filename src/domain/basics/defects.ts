import type { Severity } from './severity';

/** The quick notes of tires, brake corners and panels that name a defect. */
export const DEFECT_SEVERITIES: Partial<Record<string, Severity>> = {
  'Cords showing': 'safety',
  'Sidewall bulge': 'safety',
  'Sidewall cracks': 'moderate',
  'Cupped tread': 'minor',
  'Plugged puncture': 'minor',
  'Mismatched tire': 'minor',
  'Leaking fluid': 'safety',
  'Uneven pad wear': 'minor',
  'Uneven shoe wear': 'minor',
  'Heat spots': 'minor',
  'Rusty rotor face': 'minor',
  'Rusty drum': 'minor',
  'Color mismatch': 'minor',
  'Overspray on trim': 'minor',
  'Tape line at the edge': 'minor',
  'Orange peel': 'minor',
};
