import type { Band } from '../../basics/bands';
import type { Severity } from '../../basics/severity';
import { newItem, type TemplateItem } from '../template';

type Definition = Pick<TemplateItem, 'label' | 'kind'> & Partial<TemplateItem>;
type Ends = [min: number | null, max: number | null];

interface Guidance {
  hint?: string;
  /** Where Fail starts. Moderate unless given. */
  severity?: Severity;
}

interface MeasureOptions extends Guidance {
  hint: string;
  decimals?: number;
  plausible: Ends;
  pass?: Ends;
  failOutside?: Ends;
  readings?: string[];
  notes?: string[];
  fixedUnit?: boolean;
}

function band([min, max]: Ends = [null, null]): Band {
  return { min, max };
}

export function check(label: string, quickNotes: string[], guidance: Guidance = {}): Definition {
  const { hint = '', severity = 'moderate' } = guidance;
  return { kind: 'check', label, quickNotes, hint, failSeverity: severity };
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
  };
}

/** Gives each item its id, which the CSV export shows: rename a key only with good cause. */
export function catalogue<Key extends string>(
  group: string,
  definitions: Record<Key, Definition>,
): Record<Key, TemplateItem> {
  const items = Object.entries<Definition>(definitions).map(([key, definition]) => [
    key,
    newItem({ ...definition, id: `${group}.${key}` }),
  ]);
  return Object.fromEntries(items) as Record<Key, TemplateItem>;
}
