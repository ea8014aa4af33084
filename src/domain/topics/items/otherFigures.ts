import type { Subject } from '../../basics/subject';
import type { Axle } from '../../basics/wheels';
import type { FigureSource } from '../../templates/measureRules';
import type { TemplateItem } from '../../templates/template';
import type { ItemEntry } from './itemEntry';

/** A figure from elsewhere in the inspection. */
export interface OtherFigure extends Pick<TemplateItem, 'label' | 'unit' | 'readings'> {
  /** Where it is typed. */
  place: Subject<'item'> | 'details';
  figures: (number | null)[];
}

/** All that a measure may be judged by, beyond its own answer. */
export interface OtherFigures {
  drumAxles?: Axle[];
  /** By id. */
  items: Partial<Record<string, OtherFigure>>;
  odometer?: OtherFigure;
  modelYear?: number;
}

/** Why a figure has no grade, or only that of its fixed limits. */
export interface Obstacle {
  reason: string;
  /** Where the figure that it waits for is typed. */
  needs?: OtherFigure['place'];
}

export const NO_OTHER_FIGURES: OtherFigures = { items: {} };

export function otherFigureOf(
  { id, label, unit, readings }: TemplateItem,
  { figures, result }: Pick<ItemEntry, 'figures' | 'result'>,
): OtherFigure {
  return { place: `item:${id}`, label, unit, readings, figures: result === 'na' ? [] : figures };
}

/** The other item's or the odometer's figure that goes with one reading. */
export function lookUp(
  source: FigureSource,
  index: number,
  others: OtherFigures,
): (Omit<OtherFigure, 'readings' | 'figures'> & { figure: number | null }) | null {
  const other = source.kind === 'item' ? others.items[source.itemId] : others.odometer;
  if (!other) return null;
  const paired =
    source.kind === 'item' && other.readings.length > 0 ? (source.readings[index] ?? index) : 0;
  const { place, label, unit } = other;
  return { place, label, unit, figure: other.figures[paired] ?? null };
}
