import { type Band, isOpen, OPEN_BAND } from '../basics/bands';
import { readFigure } from '../basics/text/typedFigure';
import type { TemplateItem } from './template';
import type { Checked } from './typedFields';

const BANDS = ['pass', 'failOutside', 'plausible'] as const;
const ENDS = ['min', 'max'] as const;
type BandName = (typeof BANDS)[number];
type Limits = Record<BandName, Band>;

export type LimitField = `${BandName}.${keyof Band}`;
/** The fields of a measure that only mean something together, and so are typed as one form. */
export type Measure = Pick<TemplateItem, BandName | 'unit' | 'fixedUnit' | 'decimals'>;
export type TypedMeasure = Record<LimitField | 'unit', string> & { decimals: number };

export function measureOf(item: TemplateItem): Measure {
  const { unit, fixedUnit, decimals, pass, failOutside, plausible } = item;
  return { unit, fixedUnit, decimals, pass, failOutside, plausible };
}

export function showMeasure(measure: Measure): TypedMeasure {
  const limits = BANDS.flatMap((band) =>
    ENDS.map((end) => [`${band}.${end}`, String(measure[band][end] ?? '')]),
  );
  return { ...Object.fromEntries(limits), unit: measure.unit, decimals: measure.decimals };
}

function ascends(...ends: (number | null)[]): boolean {
  const given = ends.filter((end) => end !== null);
  return given.every((end, index) => end >= (given[index - 1] ?? end));
}

function checkOrder(limits: Limits): Checked<Limits> {
  const reversed = BANDS.find((band) => !ascends(limits[band].min, limits[band].max));
  if (reversed) return { problem: { cause: 'minAboveMax', field: `${reversed}.min` } };

  const { pass, failOutside } = limits;
  if (!ascends(failOutside.min, pass.min, pass.max)) {
    return { problem: { cause: 'failInsidePass', field: 'failOutside.min' } };
  }
  if (!ascends(pass.min, pass.max, failOutside.max)) {
    return { problem: { cause: 'failInsidePass', field: 'failOutside.max' } };
  }
  return { value: limits };
}

/** An empty field leaves that end open. */
function readLimits(typed: TypedMeasure): Checked<Limits> {
  const { unit, decimals } = typed;
  const limits = { pass: OPEN_BAND, failOutside: OPEN_BAND, plausible: OPEN_BAND };
  for (const band of BANDS) {
    for (const end of ENDS) {
      const field = `${band}.${end}` as const;
      if (typed[field].trim() === '') continue;
      const limit = readFigure(typed[field], { unit, decimals, mostDecimals: decimals });
      if ('cause' in limit) {
        const cause = limit.cause === 'tooPrecise' ? limit.cause : 'notANumber';
        return { problem: { cause, most: decimals, field } };
      }
      limits[band] = { ...limits[band], [end]: limit.value };
    }
  }
  return checkOrder(limits);
}

export function readMeasure(typed: TypedMeasure, before: Measure): Checked<Measure> {
  const limits = readLimits(typed);
  if (limits.problem) return limits;
  const unit = typed.unit.trim();
  // A unit that the user typed is theirs, and never converts.
  const fixedUnit = before.fixedUnit || unit !== before.unit;
  return { value: { ...limits.value, unit, fixedUnit, decimals: typed.decimals } };
}

/** Whether the unit is new while a limit that grades is still the one from the old unit. */
export function mixesUnits(now: Measure, before: Measure): boolean {
  if (before.unit === '' || now.unit === before.unit) return false;
  return (['pass', 'failOutside'] as const).some((band) =>
    ENDS.some((end) => !!now[band][end] && now[band][end] === before[band][end]),
  );
}

/** Where a figure is only an advisory however far out it is: past one limit, or anywhere. */
export function whereNeverFails({ pass, failOutside }: Measure): keyof Band | 'anywhere' | null {
  const end = ENDS.find((one) => pass[one] !== null && failOutside[one] === null);
  if (!end) return null;
  return isOpen(failOutside) ? 'anywhere' : end;
}
