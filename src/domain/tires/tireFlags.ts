import type { Flag } from '../findings/flags';
import type { DotReading } from './dot';
import { type TireEntry, TREAD_POINTS, type TreadPoint } from './tireEntry';
import { exactMm, type Tread, tread, treadText } from './tread';

interface TreadLimits {
  threshold: Tread;
  /** At or under this depth the tire is a safety finding. */
  wornOutMm: number;
}

export interface TireRules extends TreadLimits {
  pointNames: Record<TreadPoint, string>;
}

const SHOULDER_GAP_MM = tread(2, '32nds').mm;
const TOO_OLD_MONTHS = 120;
const AGEING_MONTHS = 72;

export function isLow(depth: Tread, { threshold, wornOutMm }: TreadLimits): boolean {
  return depth.mm < threshold.mm || depth.mm <= wornOutMm;
}

function depthFlag(tire: TireEntry, rules: TireRules): Flag | null {
  const [lowest] = TREAD_POINTS.flatMap((point) => {
    const depth = tire[point];
    return depth ? [{ point, depth }] : [];
  }).sort((a, b) => a.depth.mm - b.depth.mm);
  if (!lowest || !isLow(lowest.depth, rules)) return null;

  const detail = `${rules.pointNames[lowest.point]} is ${treadText(lowest.depth)}`;
  return lowest.depth.mm <= rules.wornOutMm
    ? { code: 'worn-out', title: 'Low tread, worn out', detail, severity: 'safety' }
    : { code: 'low-tread', title: 'Low tread', detail, severity: 'moderate' };
}

function shoulderFlag({ outer, inner }: TireEntry, { pointNames }: TireRules): Flag | null {
  if (!outer || !inner) return null;
  const mm = exactMm(Math.abs(outer.mm - inner.mm));
  if (mm < SHOULDER_GAP_MM) return null;

  const gap = treadText({ mm, unit: outer.unit === inner.unit ? outer.unit : 'mm' });
  const worn = outer.mm < inner.mm ? pointNames.outer : pointNames.inner;
  const other = outer.mm < inner.mm ? pointNames.inner : pointNames.outer;
  const detail = `${worn} is ${gap} below ${other.toLowerCase()}`;
  return { code: 'shoulder', title: 'Shoulder wear', detail, severity: 'minor' };
}

function ageFlag(date: DotReading): Flag | null {
  const flag = { code: 'old', title: 'Over age', severity: 'moderate' } as const;
  if (date.status === 'pre-2000') return { ...flag, detail: 'Made before 2000' };
  if (date.status !== 'ok' || date.ageMonths < TOO_OLD_MONTHS) return null;
  return { ...flag, detail: `${Math.floor(date.ageMonths / 12)} years old` };
}

/** The most serious first, which still names the finding on a spare, where all are minor. */
export function tireFlags(tire: TireEntry, date: DotReading, rules: TireRules): Flag[] {
  return [depthFlag(tire, rules), ageFlag(date), shoulderFlag(tire, rules)].filter(
    (flag) => flag !== null,
  );
}

/** Worth telling the buyer, but not yet worth points. */
export function ageNotice(date: DotReading): string {
  const ageing =
    date.status === 'ok' && date.ageMonths >= AGEING_MONTHS && date.ageMonths < TOO_OLD_MONTHS;
  return ageing ? 'Six years or older: many makers advise replacing it' : '';
}
