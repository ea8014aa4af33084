import type { Bands } from './grade';

/** How far along a limit bar a value lies, as a percentage. */
export type LimitScale = (value: number) => number;

/** Every limit and figure falls in the bar's middle three fifths. Null where there is no limit. */
export function limitScale(bands: Bands[], figures: number[]): LimitScale | null {
  const limits = bands
    .flatMap(({ pass, failOutside }) => [pass.min, pass.max, failOutside.min, failOutside.max])
    .filter((limit) => limit !== null);
  if (limits.length === 0) return null;
  const lowest = Math.min(...limits, ...figures);
  const span = Math.max(...limits, ...figures) - lowest;
  return (value) => (span === 0 ? 50 : 20 + ((value - lowest) * 60) / span);
}
