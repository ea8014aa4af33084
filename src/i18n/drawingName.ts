import { type DrawingId, drawingOf } from '../domain/drawings/drawings';
import { t } from '.';

/** "Body", or "Body 2" for a second one that still has a pin. */
export function drawingName(id: DrawingId, drawings: DrawingId[]): string {
  const { diagram } = drawingOf(id);
  const name = t(`diagram.name.${diagram}`);
  const number = drawings.filter((other) => drawingOf(other).diagram === diagram).indexOf(id) + 1;
  return number > 1 ? t('diagram.numbered', { name, number }) : name;
}
