import { type Band, closedBand, isOpen, OPEN_BAND } from '../basics/bands';
import { type FigureFormat, readFigure } from '../basics/text/typedFigure';
import type { RuleFormat } from './ruleChoices';
import { MAX_DECIMALS } from './template';
import type { Checked, Problem } from './typedFields';

export const ENDS = ['min', 'max'] as const;
/** `range` is a condition's. `margins` runs from the maker's advisory margin to the fail margin. */
export type BandName = 'pass' | 'failOutside' | 'plausible' | 'range' | 'margins';
export type TypedLimits<Name extends BandName> = Record<`${Name}.${keyof Band}`, string>;

export function showLimits<Name extends BandName>(
  names: readonly Name[],
  bands: Record<Name, Band>,
  decimals: number,
): TypedLimits<Name> {
  const fields = names.flatMap((name) =>
    ENDS.map((end) => [`${name}.${end}`, String(closedBand(bands[name], decimals)[end] ?? '')]),
  );
  return Object.fromEntries(fields);
}

/** The form cannot say that a band is strict, so one that is left as it was shown stays as it was. */
export function keepUntouched<Name extends BandName>(
  read: Record<Name, Band>,
  before: Record<NoInfer<Name>, Band>,
  decimals: number,
): Record<Name, Band> {
  const kept = (Object.keys(read) as Name[]).map((name) => {
    const shown = closedBand(before[name], decimals);
    return [name, ENDS.every((end) => read[name][end] === shown[end]) ? before[name] : read[name]];
  });
  return Object.fromEntries(kept);
}

function ascends(...ends: (number | null)[]): boolean {
  const given = ends.filter((end) => end !== null);
  return given.every((end, index) => end >= (given[index - 1] ?? end));
}

function orderProblem(bands: Partial<Record<BandName, Band>>): Problem | null {
  const [reversed] = Object.entries(bands).find(([, { min, max }]) => !ascends(min, max)) ?? [];
  if (reversed) {
    return {
      cause: reversed === 'margins' ? 'failBeforeAdvisory' : 'minAboveMax',
      field: `${reversed}.min`,
    };
  }
  const { pass = OPEN_BAND, failOutside = OPEN_BAND, margins } = bands;
  if (!ascends(failOutside.min, pass.min, pass.max))
    return { cause: 'failInsidePass', field: 'failOutside.min' };
  if (!ascends(pass.min, pass.max, failOutside.max))
    return { cause: 'failInsidePass', field: 'failOutside.max' };
  return margins && isOpen(margins) ? { cause: 'noMargin', field: 'margins.min' } : null;
}

/** An empty field leaves that end open. */
export function readLimits<Name extends BandName>(
  names: readonly Name[],
  typed: TypedLimits<NoInfer<Name>>,
  format: FigureFormat,
): Checked<Record<Name, Band>> {
  const bands = Object.fromEntries(names.map((name) => [name, OPEN_BAND])) as Record<Name, Band>;
  for (const name of names) {
    for (const end of ENDS) {
      const field = `${name}.${end}` as const;
      if (typed[field].trim() === '') continue;
      const limit = readFigure(typed[field], format);
      if ('cause' in limit) {
        const cause = limit.cause === 'tooPrecise' ? limit.cause : 'notANumber';
        return { problem: { cause, most: format.mostDecimals, field } };
      }
      bands[name] = { ...bands[name], [end]: limit.value };
    }
  }
  const problem = orderProblem(bands);
  return problem ? { problem } : { value: bands };
}

/** A rule's limits need not be in the item's unit, and may be finer than its decimals. */
export function readRuleLimits<Name extends BandName>(
  names: readonly Name[],
  typed: TypedLimits<NoInfer<Name>>,
  { unit, decimals }: RuleFormat,
  before: Record<NoInfer<Name>, Band>,
): Checked<Record<Name, Band>> {
  const limits = readLimits(names, typed, { unit, decimals, mostDecimals: MAX_DECIMALS });
  if (!limits.problem) return { value: keepUntouched(limits.value, before, decimals) };
  const { problem } = limits;
  const unreadable = problem.cause === 'notANumber' || problem.cause === 'tooPrecise';
  return unreadable ? { problem: { ...problem, cause: 'ruleNumber' } } : limits;
}
