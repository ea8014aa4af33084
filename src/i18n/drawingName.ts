import { type DrawingId, drawingOf } from '../domain/drawings/drawings';
import { t } from '.';

/** "Body", or "Body B" for a second one that still has a pin. */
export function drawingName(id: DrawingId, drawings: DrawingId[]): string {
  const { diagram } = drawingOf(id);
  const name = t(`diagram.name.${diagram}`);
  const index = drawings.filter((other) => drawingOf(other).diagram === diagram).indexOf(id);
  const letter = String.fromCharCode('A'.charCodeAt(0) + index);
  return index > 0 ? t('diagram.lettered', { name, letter }) : name;
}
