import { roundTo } from '../basics/text/numbers';
import { type Tread, tread, type TreadUnit, treadValue } from '../basics/tread';
import type { Settings } from './settings';

export type ThresholdName = 'treadThreshold' | 'motorcycleTreadThreshold';

/** Each starts at the depth that is a safety finding whatever the setting. */
const RANGES: Record<ThresholdName, [least: Tread, most: Tread]> = {
  treadThreshold: [tread(2, '32nds'), tread(8, 'mm')],
  motorcycleTreadThreshold: [tread(1, 'mm'), tread(5, 'mm')],
};

/** The next whole 32nd or tenth of a millimetre. Null at the end of the range. */
export function steppedThreshold(
  settings: Settings,
  name: ThresholdName,
  by: 1 | -1,
): Tread | null {
  const { unit } = settings[name];
  const value = treadValue(settings[name]);
  const whole = by > 0 ? Math.floor(value) : Math.ceil(value);
  const next = tread(unit === 'mm' ? roundTo(value + by / 10, 1) : whole + by, unit);
  const [least, most] = RANGES[name];
  return next.mm >= least.mm && next.mm <= most.mm ? next : null;
}

/**
 * The threshold follows the unit. Rounding never raises it, so 4/32 shown as 3.2 mm still passes a
 * tire of exactly 4/32, and a reading equal to the printed threshold is never flagged.
 */
export function inTreadUnit({ treadThreshold }: Settings, unit: TreadUnit): Partial<Settings> {
  const printed = tread(treadValue({ mm: treadThreshold.mm, unit }), unit);
  return { treadUnit: unit, treadThreshold: { mm: Math.min(treadThreshold.mm, printed.mm), unit } };
}
