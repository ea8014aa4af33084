import type { Assessment } from '../../basics/assessment';
import {
  faultFromFlags,
  type Flagged,
  flaggedAt,
  type FoundFlag,
  withDefects,
} from '../../basics/flags';
import { type Tread, TREAD_POINTS, type TreadPoint } from '../../basics/tread';
import { type Wheel, WHEEL_NAMES } from '../../basics/wheels';
import { dotDateDigits, readDotCode } from './dot';
import { type TireEntry, tireEntrySchema } from './tireEntry';
import { ageNotice, isLow, tireFlags, type TireRules } from './tireFlags';

export interface TireResult extends Flagged {
  position: Wheel;
  name: string;
  notFitted: boolean;
  /** All three points are measured. */
  inspected: boolean;
  points: { point: TreadPoint; name: string; depth: Tread | null; low: boolean }[];
  /** The date or the whole number, whichever was typed. */
  dot: string;
  /** Its last three or four digits. */
  dotDate: string;
  made: { week: number; year: number; ageMonths: number } | null;
  madeBefore2000: boolean;
  notice: string;
}

export const TIRE_NOTES = [
  'Cords showing',
  'Sidewall bulge',
  'Sidewall cracks',
  'Cupped tread',
  'Plugged puncture',
  'Mismatched tire',
];

function tireName(position: Wheel, dualRear: boolean): string {
  const paired = dualRear && (position === 'lr' || position === 'rr');
  return paired ? `${WHEEL_NAMES[position]} outer` : WHEEL_NAMES[position];
}

export function assessTire(
  position: Wheel,
  entry: TireEntry,
  rules: TireRules & { dualRear: boolean; inspectedOn: Date },
): Assessment<TireResult> {
  const measured = entry.notFitted ? tireEntrySchema.parse({}) : entry;
  const date = readDotCode(measured.dot, rules.inspectedOn);
  const flags = withDefects(tireFlags(measured, date, rules), measured).map((flag): FoundFlag =>
    position === 'spare' ? { ...flag, severity: 'minor' } : flag,
  );
  const fault = faultFromFlags(flags, measured);
  const name = tireName(position, rules.dualRear);
  return {
    subject: `tire:${position}`,
    title: `${name} tire`,
    remarks: entry,
    quickNotes: TIRE_NOTES,
    fault,
    result: {
      position,
      name,
      notFitted: entry.notFitted,
      inspected: TREAD_POINTS.every((point) => measured[point] !== null),
      points: TREAD_POINTS.map((point) => {
        const depth = measured[point];
        return { point, name: rules.pointNames[point], depth, low: !!depth && isLow(depth, rules) };
      }),
      dot: measured.dot,
      dotDate: dotDateDigits(measured.dot) ?? '',
      made:
        date.status === 'ok'
          ? { week: date.week, year: date.year, ageMonths: date.ageMonths }
          : null,
      madeBefore2000: date.status === 'pre-2000',
      notice: ageNotice(date, rules),
      ...flaggedAt(flags, fault?.severity),
    },
  };
}
