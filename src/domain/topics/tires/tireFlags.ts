import type { FoundFlag } from '../../basics/flags';
import type { Limits } from '../../basics/limits';
import { exactMm, type Tread, TREAD_POINTS, type TreadPoint, treadText } from '../../basics/tread';
import type { DotReading } from './dot';
import type { TireEntry } from './tireEntry';

export interface TireRules extends Limits {
  pointNames: Record<TreadPoint, string>;
}

export function isLow(depth: Tread, { treadThreshold, wornOutTreadMm }: Limits): boolean {
  return depth.mm < treadThreshold.mm || depth.mm <= wornOutTreadMm;
}

function depthFlag(tire: TireEntry, rules: TireRules): FoundFlag | null {
  const [lowest] = TREAD_POINTS.flatMap((point) => {
    const depth = tire[point];
    return depth ? [{ point, depth }] : [];
  }).sort((a, b) => a.depth.mm - b.depth.mm);
  if (!lowest || !isLow(lowest.depth, rules)) return null;

  const detail = `${rules.pointNames[lowest.point]} is ${treadText(lowest.depth)}`;
  const problem = `tread worn to ${treadText(lowest.depth)}`;
  return lowest.depth.mm <= rules.wornOutTreadMm
    ? { code: 'worn-out', title: 'Low tread, worn out', problem, detail, severity: 'safety' }
    : { code: 'low-tread', title: 'Low tread', problem, detail, severity: 'moderate' };
}

function shoulderFlag(
  { outer, inner }: TireEntry,
  { pointNames, shoulderGapMm }: TireRules,
): FoundFlag | null {
  if (!outer || !inner) return null;
  const mm = exactMm(Math.abs(outer.mm - inner.mm));
  if (mm < shoulderGapMm) return null;

  const gap = treadText({ mm, unit: outer.unit === inner.unit ? outer.unit : 'mm' });
  const worn = outer.mm < inner.mm ? pointNames.outer : pointNames.inner;
  const other = outer.mm < inner.mm ? pointNames.inner : pointNames.outer;
  const detail = `${worn} is ${gap} below ${other.toLowerCase()}`;
  const problem = `${worn.toLowerCase()} shoulder worn`;
  return { code: 'shoulder', title: 'Shoulder wear', problem, detail, severity: 'minor' };
}

function ageFlag(date: DotReading, { oldTireMonths }: Limits): FoundFlag | null {
  const flag = { code: 'old', title: 'Over age', severity: 'moderate' } as const;
  const limit = `the typical limit is ${oldTireMonths / 12} years`;
  if (date.status === 'pre-2000')
    return { ...flag, problem: 'made before 2000', detail: `Made before 2000; ${limit}` };
  if (date.status !== 'ok' || date.ageMonths < oldTireMonths) return null;
  const age = `${Math.floor(date.ageMonths / 12)} years old`;
  return { ...flag, problem: age, detail: `${age}; ${limit}` };
}

/** The most serious first, which still names the finding on a spare, where all are minor. */
export function tireFlags(tire: TireEntry, date: DotReading, rules: TireRules): FoundFlag[] {
  return [depthFlag(tire, rules), ageFlag(date, rules), shoulderFlag(tire, rules)].filter(
    (flag) => flag !== null,
  );
}

/** Worth telling the buyer, but not yet worth points. */
export function ageNotice(date: DotReading, { agingTireMonths, oldTireMonths }: Limits): string {
  const aging =
    date.status === 'ok' && date.ageMonths >= agingTireMonths && date.ageMonths < oldTireMonths;
  return aging ? 'Six years or older: many makers advise replacing it' : '';
}
