import { type Band, OPEN_BAND } from '../basics/bands';
import type { Grading } from './ruleChoices';
import type { TemplateItem } from './template';
import type { Checked } from './typedFields';
import { ENDS, keepUntouched, readLimits, showLimits } from './typedLimits';

const BANDS = ['pass', 'failOutside', 'plausible'] as const;
type BandName = (typeof BANDS)[number];

export type LimitField = `${BandName}.${keyof Band}`;
/** The fields of a measure that only mean something together, and so are typed as one form. */
export type Measure = Pick<TemplateItem, BandName | 'unit' | 'fixedUnit' | 'decimals'>;
export type TypedMeasure = Record<LimitField | 'unit', string> & { decimals: number };

export function measureOf(item: TemplateItem): Measure {
  const { unit, fixedUnit, decimals, pass, failOutside, plausible } = item;
  return { unit, fixedUnit, decimals, pass, failOutside, plausible };
}

export function showMeasure(measure: Measure): TypedMeasure {
  return {
    ...showLimits(BANDS, measure, measure.decimals),
    unit: measure.unit,
    decimals: measure.decimals,
  };
}

export function readMeasure<Saved extends Measure>(
  typed: TypedMeasure,
  before: Saved,
): Checked<Saved> {
  const { decimals } = typed;
  const unit = typed.unit.trim();
  const limits = readLimits(BANDS, typed, { unit, decimals, mostDecimals: decimals });
  if (limits.problem) return limits;
  // A unit that the user typed is theirs, and never converts.
  const fixedUnit = before.fixedUnit || unit !== before.unit;
  const bands = keepUntouched(limits.value, before, before.decimals);
  return { value: { ...before, ...bands, unit, fixedUnit, decimals } };
}

type Ruled = Measure & Partial<Grading>;

/** Every limit that grades and is written in the measure's own unit, each in a place of its own. */
function limitsInOwnUnit({
  pass,
  failOutside,
  comparison,
  makersRule,
  validWhen = [],
}: Ruled): (number | null)[] {
  const difference = comparison?.as === 'difference' ? comparison : null;
  const margins = makersRule?.as === 'difference' && {
    min: makersRule.advisoryPast,
    max: makersRule.failPast,
  };
  const ranges = validWhen
    .flatMap(({ anyOf }) => anyOf)
    .filter(({ figure }) => figure.kind === 'own' || (difference && figure.kind === 'compared'))
    .map(({ range }) => range);
  return [pass, failOutside, difference?.pass, difference?.failOutside, margins, ...ranges].flatMap(
    (band) => ENDS.map((end) => (band || OPEN_BAND)[end]),
  );
}

/** Whether the unit is new while a limit that grades is still the one from the old unit. */
export function mixesUnits(now: Ruled, before: Ruled): boolean {
  if (before.unit === '' || now.unit === before.unit) return false;
  const old = limitsInOwnUnit(before);
  return limitsInOwnUnit(now).some((limit, index) => !!limit && limit === old[index]);
}

/** Where a figure is only an advisory however far out it is: past one limit, or anywhere. */
export function whereNeverFails(measure: Ruled): keyof Band | 'anywhere' | null {
  const { comparison, makersRule } = measure;
  const limited = (band: 'pass' | 'failOutside', end: keyof Band): boolean => {
    const makers = makersRule?.gives === (end === 'min' ? 'max' : 'min') ? null : makersRule;
    const margin = band === 'pass' ? makers?.advisoryPast : makers?.failPast;
    return (measure[band][end] ?? comparison?.[band][end] ?? margin ?? null) !== null;
  };
  const end = ENDS.find((one) => limited('pass', one) && !limited('failOutside', one));
  if (!end) return null;
  return ENDS.some((one) => limited('failOutside', one)) ? end : 'anywhere';
}
