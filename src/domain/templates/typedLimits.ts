import { OPEN_BAND } from '../basics/bands';
import { parseNumber, roundTo } from '../basics/text/numbers';
import { MAX_DECIMALS, type TemplateItem } from './template';
import type { Checked } from './typedFields';

const BANDS = ['pass', 'failOutside', 'plausible'] as const;
const ENDS = ['min', 'max'] as const;
type BandName = (typeof BANDS)[number];

export type LimitField = `${BandName}.${(typeof ENDS)[number]}`;
type Limits = Pick<TemplateItem, BandName | 'decimals'>;
/** A measure's limits are right or wrong together, so they are typed as one form. */
export type TypedLimits = Record<LimitField, string> & { decimals: number };

export function showLimits(limits: Limits): TypedLimits {
  const texts = BANDS.flatMap((band) =>
    ENDS.map((end) => [`${band}.${end}`, String(limits[band][end] ?? '')]),
  );
  return { ...Object.fromEntries(texts), decimals: limits.decimals };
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
export function readLimits(typed: TypedLimits): Checked<Limits> {
  const { decimals } = typed;
  const limits = { decimals, pass: OPEN_BAND, failOutside: OPEN_BAND, plausible: OPEN_BAND };
  for (const band of BANDS) {
    for (const end of ENDS) {
      const field = `${band}.${end}` as const;
      if (typed[field].trim() === '') continue;
      const value = parseNumber(typed[field], decimals);
      const exact = parseNumber(typed[field], MAX_DECIMALS + 2);
      if (value === null || exact === null) return { problem: { cause: 'notANumber', field } };
      // Rounding 12.4 to 12 would quietly grade against a limit that nobody typed.
      if (exact !== value && roundTo(exact, decimals) === value) {
        return { problem: { cause: 'tooPrecise', most: decimals, field } };
      }
      limits[band] = { ...limits[band], [end]: value };
    }
  }
  return checkOrder(limits);
}
