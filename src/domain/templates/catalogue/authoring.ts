import type { LimitBand } from '../../basics/bands';
import type { AppliesTo } from '../../basics/facts';
import type { Severity } from '../../basics/severity';
import type { Comparison, Condition, MakersRule, Relation, Requirement } from '../measureRules';
import { newItem, type TemplateItem } from '../template';

type Definition = Pick<TemplateItem, 'label' | 'kind'> & Partial<TemplateItem>;
type Ends = [min: number | null, max: number | null];

interface Common extends Partial<
  Pick<TemplateItem, 'caution' | 'searchTerms' | 'oftenAbsent' | 'variantOf'>
> {
  /** What a vehicle must have to be asked this, from `has`. No two may name the same fact. */
  only?: AppliesTo[];
}

interface Guidance extends Common {
  hint?: string;
  /** Where Fail starts. Moderate unless given. */
  severity?: Severity;
  contradictedBy?: TemplateItem['contradictedBy'];
}

interface Limits {
  pass?: Ends | LimitBand;
  failOutside?: Ends | LimitBand;
}

interface FigureOptions extends Common {
  /** How to measure. It names no limit, since words do not convert to metric. */
  hint: string;
  decimals?: number;
  plausible: Ends;
  readings?: string[];
  fixedUnit?: boolean;
}

interface MeasureOptions extends FigureOptions, Limits, Pick<Guidance, 'severity'> {
  notes?: string[];
  comparison?: Comparison;
  validWhen?: Condition[];
  zeroIsNone?: boolean;
  sameFaultAs?: string;
  padAxles?: TemplateItem['padAxles'];
  rotorAxles?: TemplateItem['rotorAxles'];
  /** Margins are in the item's unit unless `as` says otherwise. A result with none never comes. */
  maker?: Pick<MakersRule, 'gives'> & Partial<MakersRule>;
}

export function band(ends: Ends | LimitBand = [null, null]): LimitBand {
  return Array.isArray(ends) ? { min: ends[0], max: ends[1] } : ends;
}

/** A figure exactly at an end is already outside. */
export function strictly(ends: Ends): LimitBand {
  return { ...band(ends), strict: true };
}

export function check(label: string, quickNotes: string[], guidance: Guidance = {}): Definition {
  const {
    hint = '',
    caution = '',
    searchTerms = [],
    severity = 'moderate',
    contradictedBy = null,
    oftenAbsent = false,
    variantOf = null,
  } = guidance;
  const appliesTo = (guidance.only ?? []).reduce((all, one) => ({ ...all, ...one }), {});
  return {
    kind: 'check',
    label,
    quickNotes,
    hint,
    caution,
    searchTerms,
    appliesTo,
    oftenAbsent,
    variantOf,
    failSeverity: severity,
    contradictedBy,
  };
}

export function fluid(label: string, quickNotes: string[], guidance: Guidance = {}): Definition {
  return { ...check(label, quickNotes, guidance), kind: 'fluid' };
}

export function text(label: string, quickNotes: string[], guidance: Guidance = {}): Definition {
  return { ...check(label, quickNotes, guidance), kind: 'text' };
}

export function measure(label: string, unit: string, options: MeasureOptions): Definition {
  const { decimals = 0, readings = [], notes = [], fixedUnit = false } = options;
  return {
    ...check(label, notes, options),
    kind: 'measure',
    unit,
    fixedUnit,
    decimals,
    readings,
    plausible: band(options.plausible),
    pass: band(options.pass),
    failOutside: band(options.failOutside),
    comparison: options.comparison ?? null,
    validWhen: options.validWhen ?? [],
    zeroIsNone: options.zeroIsNone ?? false,
    sameFaultAs: options.sameFaultAs ?? null,
    padAxles: options.padAxles ?? [],
    rotorAxles: options.rotorAxles ?? [],
    makersRule: options.maker
      ? {
          perReading: false,
          as: 'difference',
          advisoryPast: null,
          failPast: null,
          ...options.maker,
        }
      : null,
  };
}

/** A figure that others are judged by, or that only informs. */
export function reference(label: string, unit: string, options: FigureOptions): Definition {
  return { ...measure(label, unit, options), reference: true };
}

/** Another item's figure. `readings` says which of its readings goes with each of this item's. */
export function figureOf(
  itemId: string,
  readings: number[] = [],
): Extract<Comparison['with'], { kind: 'item' }> {
  return { kind: 'item', itemId, readings };
}

/** The readings of a pad lining, each tied to the brake corners of its axle. */
export const PADS_BY_AXLE: Pick<TemplateItem, 'readings' | 'padAxles'> = {
  readings: ['Front', 'Rear'],
  padAxles: [
    { reading: 'Front', axle: 'front' },
    { reading: 'Rear', axle: 'rear' },
  ],
};

export const AIR = figureOf('papers.airTemperature');
export const ODOMETER = { kind: 'odometer' } as const;
export const MODEL_YEAR = { kind: 'modelYear' } as const;
export const OWN_FIGURE = { kind: 'own' } as const;
export const OWN_HIGHEST = { kind: 'highest' } as const;
/** The percentage or difference that the item's comparison gives. */
export const COMPARED = { kind: 'compared' } as const;

function comparedAs(as: Relation) {
  return (other: Comparison['with'], name: string, limits: Limits = {}): Comparison => ({
    with: other,
    as,
    name,
    pass: band(limits.pass),
    failOutside: band(limits.failOutside),
  });
}

export const percentOf = comparedAs('percent');
export const differenceFrom = comparedAs('difference');

export function outside(figure: Requirement['figure'], range: Ends): Requirement {
  return { figure, range: band(range) };
}

/** The reason prints in place of a grade once every one of these figures is known to be outside. */
export function ungraded(reason: string, ...when: Requirement[]): Condition {
  return { anyOf: when, otherwise: reason };
}

/** Gives each item its id, which the CSV export shows: rename a key only with good cause. */
export function catalogue<Key extends string>(
  group: string,
  definitions: Record<Key, Definition>,
): Record<Key, TemplateItem> {
  const items = Object.entries<Definition>(definitions).map(([key, definition]) => [
    key,
    newItem({ ...definition, id: `${group}.${key}`, namesThing: true }),
  ]);
  return Object.fromEntries(items) as Record<Key, TemplateItem>;
}
