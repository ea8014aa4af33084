import { z } from 'zod';
import { evidenceSchema } from '../findings/finding';
import { faultFromFlags, type Flag, flagSchema } from '../findings/flags';
import type { Draft } from '../inspection/draft';
import { entryOrBlank } from '../inspection/entries';
import type { Ledger } from '../report/ledger';
import type { Settings } from '../settings/settings';
import { wallClock } from '../text/dates';
import { tireName, tirePositions, wheelSchema } from '../vehicle/wheels';
import { dotDateDigits, readDotCode } from './dot';
import { hasDualRear } from './dualRear';
import { TREAD_POINTS } from './tireEntry';
import { ageNotice, isLow, tireFlags, type TireRules } from './tireFlags';
import { treadSchema, treadUnitSchema } from './tread';

const reportTireSchema = evidenceSchema.extend({
  position: wheelSchema,
  name: z.string(),
  notFitted: z.boolean(),
  /** All three points are measured. */
  inspected: z.boolean(),
  points: z.array(
    z.object({
      point: z.enum(TREAD_POINTS),
      name: z.string(),
      depth: treadSchema.nullable(),
      low: z.boolean(),
    }),
  ),
  /** The date or the whole number, whichever was typed. */
  dot: z.string(),
  /** Its last three or four digits. */
  dotDate: z.string(),
  made: z.object({ week: z.number(), year: z.number(), ageMonths: z.number() }).nullable(),
  madeBefore2000: z.boolean(),
  flags: z.array(flagSchema),
  notice: z.string(),
});
export type ReportTire = z.infer<typeof reportTireSchema>;

export const reportTiresSchema = z.object({
  threshold: treadSchema,
  wornOutMm: z.number(),
  /** The unit that the next reading is typed in. */
  unit: treadUnitSchema,
  dualRear: z.boolean(),
  tires: z.array(reportTireSchema),
});
export type ReportTires = z.infer<typeof reportTiresSchema>;

function rulesFor({ template }: Draft, settings: Settings): TireRules {
  return template.vehicleClass === 'motorcycle'
    ? {
        threshold: settings.motorcycleTreadThreshold,
        wornOutMm: 1,
        pointNames: { outer: 'Left', center: 'Center', inner: 'Right' },
      }
    : {
        threshold: settings.treadThreshold,
        wornOutMm: 1.6,
        pointNames: { outer: 'Outer', center: 'Center', inner: 'Inner' },
      };
}

export function reportTires(draft: Draft, settings: Settings, ledger: Ledger): ReportTires {
  const rules = rulesFor(draft, settings);
  const line = ledger.lineFor('tires');
  const inspectedOn = wallClock(draft.createdAt).toDate();
  const { treadUnit } = entryOrBlank(draft.entries, 'details');
  const dualRear = hasDualRear(draft);

  const tires = tirePositions(draft.template.vehicleClass, dualRear).map((position): ReportTire => {
    const subject = `tire:${position}` as const;
    const entry = entryOrBlank(draft.entries, subject);
    const measured = entry.notFitted ? entryOrBlank({}, subject) : entry;
    const date = readDotCode(measured.dot, inspectedOn);
    const flags = tireFlags(measured, date, rules).map((flag): Flag =>
      position === 'spare' ? { ...flag, severity: 'minor' } : flag,
    );
    const inspected = TREAD_POINTS.every((point) => measured[point] !== null);
    if (!entry.notFitted) ledger.cover(line, inspected);

    const name = tireName(position, dualRear);
    return {
      ...ledger.file(subject, `${name} tire`, line, entry, faultFromFlags(flags, entry)),
      position,
      name,
      notFitted: entry.notFitted,
      inspected,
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
      flags,
      notice: ageNotice(date),
    };
  });
  const { threshold, wornOutMm } = rules;
  return { threshold, wornOutMm, unit: treadUnit, dualRear, tires };
}
