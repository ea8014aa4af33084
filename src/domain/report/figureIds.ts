import type { FigurePlace } from './neededFigures';
import type { DraftItem } from './report';

// Pending digits are saved under these, and a link opens the pad by them.
export const ODOMETER_ID = 'odometer';

export function figureId({ subject }: DraftItem, index: number): string {
  return `${subject}/${index}`;
}

/** A range has a second part, its upper end. */
export function makersFigureId(
  { subject, definition }: DraftItem,
  index: number,
  part = 0,
): string {
  return `${subject}/maker/${definition.makersRule?.perReading ? index : 0}/${part}`;
}

export function figureIdAt(place: FigurePlace): string {
  if (place.kind === 'odometer') return ODOMETER_ID;
  return (place.kind === 'reading' ? figureId : makersFigureId)(place.item, place.index);
}
