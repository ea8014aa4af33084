import type { ColorName } from './colors';

/** A meaning's colours: `ink` goes on `tint` or a card, and `onSolid` on `solid`. */
export const TONES = {
  primary: { solid: 'primary', onSolid: 'on', tint: 'primaryTint', ink: 'primary' },
  neutral: { solid: 'muted', onSolid: 'on', tint: 'fill', ink: 'muted' },
  pass: { solid: 'pass', onSolid: 'on', tint: 'passTint', ink: 'pass' },
  advisory: { solid: 'amber', onSolid: 'onAmber', tint: 'advisoryTint', ink: 'advisory' },
  fail: { solid: 'fail', onSolid: 'on', tint: 'failTint', ink: 'fail' },
  safety: { solid: 'safety', onSolid: 'on', tint: 'failTint', ink: 'safety' },
} as const satisfies Record<string, Record<string, ColorName>>;

export type Tone = keyof typeof TONES;

export function toneColors(tone: Tone, solid: boolean): { ground: ColorName; ink: ColorName } {
  const names = TONES[tone];
  return solid
    ? { ground: names.solid, ink: names.onSolid }
    : { ground: names.tint, ink: names.ink };
}
