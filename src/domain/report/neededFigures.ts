import { type DraftItem, isDraftItem, type Report } from './report';
import { sectionHolding } from './subjects';

/** Where a figure that a measure waits for is typed. */
export type FigurePlace =
  | { kind: 'odometer' }
  | { kind: 'reading' | 'makersLimit'; sectionId: string; item: DraftItem; index: number };

function awaitsMakersLimit({ needs, subject, definition }: DraftItem): boolean {
  return needs === subject && definition.comparison?.with.kind !== 'highest';
}

export function figureNeededBy(report: Report, waiting: DraftItem): FigurePlace | null {
  const { needs } = waiting;
  if (needs === 'details') return { kind: 'odometer' };
  const section = needs && sectionHolding(report, needs);
  const item = section?.items.filter(isDraftItem).find(({ subject }) => subject === needs);
  if (!section || !item) return null;
  const kind = awaitsMakersLimit(waiting) ? 'makersLimit' : 'reading';
  const index = item.readings.findIndex(({ figure, grade }) =>
    kind === 'reading' ? figure === null : grade === 'ungraded',
  );
  return { kind, sectionId: section.id, item, index: Math.max(0, index) };
}

export interface NeededFigure {
  place: FigurePlace;
  /** The titles of the measures that it would grade. */
  neededBy: string[];
}

/** Each missing figure once, however many measures wait for it. */
export function neededFigures(report: Report): NeededFigure[] {
  const needed = new Map<DraftItem['needs'], NeededFigure>();
  for (const item of report.sections.flatMap(({ items }) => items).filter(isDraftItem)) {
    const place = figureNeededBy(report, item);
    const earlier = needed.get(item.needs)?.neededBy ?? [];
    if (place) needed.set(item.needs, { place, neededBy: [...earlier, item.title] });
  }
  return [...needed.values()];
}
