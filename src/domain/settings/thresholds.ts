import { roundTo } from '../basics/text/numbers';
import { thresholdValue, type Tread, tread, type TreadUnit, treadValue } from '../basics/tread';
import type { Settings } from './settings';

export type ThresholdName = 'treadThreshold' | 'motorcycleTreadThreshold';

/** Each starts at the depth that is a safety finding whatever the setting. */
const RANGES: Record<ThresholdName, [least: Tread, most: Tread]> = {
  treadThreshold: [tread(2, '32nds'), tread(8, 'mm')],
  motorcycleTreadThreshold: [tread(1, 'mm'), tread(5, 'mm')],
};

/** A threshold that prints as a whole 32nd does is that 32nd: 3.2 mm passes a tire of 4/32. */
function onWhole32nd(threshold: Tread): Tread {
  const whole = tread(Math.round(treadValue({ ...threshold, unit: '32nds' })), '32nds');
  const inMm = ({ mm }: Tread): number => thresholdValue({ mm, unit: 'mm' });
  return inMm(whole) === inMm(threshold) ? { ...threshold, mm: whole.mm } : threshold;
}

/** The next whole 32nd or tenth of a millimetre. Null at the end of the range. */
export function steppedThreshold(
  settings: Settings,
  name: ThresholdName,
  by: 1 | -1,
): Tread | null {
  const { unit } = settings[name];
  const value = thresholdValue(settings[name]);
  const whole = by > 0 ? Math.floor(value) : Math.ceil(value);
  const next = onWhole32nd(tread(unit === 'mm' ? roundTo(value + by / 10, 1) : whole + by, unit));
  const [least, most] = RANGES[name];
  return next.mm >= least.mm && next.mm <= most.mm ? next : null;
}

/** The threshold is shown in the new unit, and keeps its depth. */
export function inTreadUnit({ treadThreshold }: Settings, unit: TreadUnit): Partial<Settings> {
  return { treadUnit: unit, treadThreshold: onWhole32nd({ ...treadThreshold, unit }) };
}
