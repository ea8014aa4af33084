import { mapBand } from '../basics/bands';
import { roundTo } from '../basics/text/numbers';
import { convertFigure } from '../basics/units';
import type { Comparison, Requirement } from './measureRules';
import {
  comparable,
  convertible,
  fixedBasesFor,
  type ItemSource,
  readingsOf,
  relationsFor,
  sameWord,
} from './ruleChoices';
import { itemsOf, type Template, type TemplateItem } from './template';

/** The items on either side of an edit. */
interface Change {
  measure(id: string): TemplateItem | undefined;
  /** A new item is its own past. */
  was(item: TemplateItem): TemplateItem;
}

function byId(template: Template): Map<string, TemplateItem> {
  return new Map(itemsOf(template).map((item) => [item.id, item]));
}

function changeBetween(before: Template, after: Template): Change {
  const [had, has] = [byId(before), byId(after)];
  return {
    measure: (id) => (has.get(id)?.kind === 'measure' ? has.get(id) : undefined),
    was: (item) => had.get(item.id) ?? item,
  };
}

function same(one: unknown, other: unknown): boolean {
  return JSON.stringify(one) === JSON.stringify(other);
}

/** Where a reading is in another version of its list: moved, renamed in place, or at -1. */
function follow(index: number, from: string[], to: string[]): number {
  const label = from[index];
  if (label === undefined) return -1;
  if (to.includes(label)) return to.indexOf(label);
  return from.length === to.length && !from.includes(to[index] ?? '') ? index : -1;
}

/** Null once some reading has lost its partner, since a guess could fault a sound vehicle. */
function mendPairs(
  source: ItemSource,
  item: TemplateItem,
  other: TemplateItem,
  { was }: Change,
): ItemSource | null {
  const [own, theirs] = [was(item), was(other)];
  if (other.readings.length === 0) return theirs.readings.length > 1 ? null : source;
  const readings = readingsOf(item).map((label, index) => {
    const old = follow(index, readingsOf(item), readingsOf(own));
    return old < 0 || theirs.readings.length === 0
      ? other.readings.findIndex((one) => sameWord(one, label))
      : follow(source.readings[old] ?? old, theirs.readings, other.readings);
  });
  if (readings.includes(-1)) return null;
  const unmoved = readings.every((paired, index) => paired === (source.readings[index] ?? index));
  return unmoved ? source : { ...source, readings };
}

function mendComparison(item: TemplateItem, change: Change): Comparison | null {
  const { comparison } = item;
  if (!comparison || !relationsFor(item).includes(comparison.as)) return null;
  const base = comparison.with;
  if (base.kind !== 'item') {
    return fixedBasesFor(item).some(({ kind }) => kind === base.kind) ? comparison : null;
  }
  const other = change.measure(base.itemId);
  const paired = other && comparable(item, other) && mendPairs(base, item, other, change);
  return paired ? { ...comparison, with: paired } : null;
}

function mendRequirement(
  requirement: Requirement,
  item: TemplateItem,
  change: Change,
): Requirement | null {
  const { figure: source, range } = requirement;
  if (source.kind === 'compared') {
    const typedFor = change.was(item).comparison ?? item.comparison;
    return item.comparison && item.comparison.as === typedFor?.as ? requirement : null;
  }
  if (source.kind !== 'item') return requirement;
  const other = change.measure(source.itemId);
  const figure = other && mendPairs(source, item, other, change);
  if (!figure) return null;
  const { unit } = change.was(other);
  if (unit === other.unit) return { figure, range };
  const convert = (end: number): number =>
    roundTo(convertFigure(end, unit, other.unit), other.decimals);
  return convertible(unit, other.unit) ? { figure, range: mapBand(range, convert) } : null;
}

function mendItem(item: TemplateItem, change: Change): TemplateItem {
  if (countRules(item) === 0) return item;
  const compared = { ...item, comparison: mendComparison(item, change) };
  // An alternative that can never be known always holds, so its whole condition goes with it.
  const validWhen = item.validWhen.flatMap((condition) => {
    const anyOf = condition.anyOf.flatMap((one) => mendRequirement(one, compared, change) ?? []);
    return anyOf.length === condition.anyOf.length ? { ...condition, anyOf } : [];
  });
  const mended = { ...compared, validWhen };
  return same(mended, item) ? item : mended;
}

function countRules({ comparison, validWhen }: TemplateItem): number {
  return validWhen.length + (comparison ? 1 : 0);
}

function mapItems(template: Template, change: (item: TemplateItem) => TemplateItem): Template {
  const sections = template.sections.map((section) => ({
    ...section,
    items: section.items.map(change),
  }));
  return { ...template, sections };
}

/** Every edit ends here. A rule follows the figures that it names, or goes if it cannot. */
export function mendRules(before: Template, after: Template): Template {
  const change = changeBetween(before, after);
  return mapItems(after, (item) => mendItem(item, change));
}

/** The measures that stayed, and have a comparison or condition fewer. */
export function withLostRules(before: Template, after: Template): TemplateItem[] {
  const { was } = changeBetween(before, after);
  return itemsOf(after).filter(
    (item) => item.kind === 'measure' && countRules(item) < countRules(was(item)),
  );
}

/** Gives back the rules that went between `before` and `after`, as far as they fit `now`. */
export function restoreRules(before: Template, after: Template, now: Template): Template {
  const change = changeBetween(before, now);
  const [had, stayed] = [byId(before), byId(after)];
  return mapItems(now, (item) => {
    const [old, left] = [had.get(item.id), stayed.get(item.id)];
    if (!old) return item;
    const back = mendItem(
      { ...item, comparison: old.comparison, validWhen: old.validWhen },
      change,
    );
    if (!left) return back;
    // What the user has changed by hand since then stays theirs.
    if (!same(item.comparison, left.comparison)) return item;
    const takesConditions =
      same(item.validWhen, left.validWhen) && back.validWhen.length > item.validWhen.length;
    return {
      ...item,
      comparison: item.comparison ?? back.comparison,
      validWhen: takesConditions ? back.validWhen : item.validWhen,
    };
  });
}

/** For items copied together: where one was judged by another, the copy is judged by the copy. */
export function copyItems(items: TemplateItem[], newId: () => string): TemplateItem[] {
  const ids = new Map(items.map(({ id }) => [id, newId()]));
  const idOf = (id: string): string => ids.get(id) ?? id;
  const repoint = <Source extends { kind: string; itemId?: string }>(source: Source): Source =>
    source.itemId ? { ...source, itemId: idOf(source.itemId) } : source;
  return items.map(({ comparison, validWhen, contradictedBy, ...item }) => ({
    ...item,
    id: idOf(item.id),
    // A copy made without its check is likely to be reworded for another part.
    sameFaultAs: ids.get(item.sameFaultAs ?? '') ?? null,
    contradictedBy: contradictedBy && repoint(contradictedBy),
    comparison: comparison && { ...comparison, with: repoint(comparison.with) },
    validWhen: validWhen.map((condition) => ({
      ...condition,
      anyOf: condition.anyOf.map((one) => ({ ...one, figure: repoint(one.figure) })),
    })),
  }));
}
