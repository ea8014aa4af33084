import { type Drawing, line, type Shape } from './drawing';
import { boundsOf, outlineOf } from './outlines';
import { at } from './paths';

/** How one vehicle differs from its drawing. It moves nothing, so each pin keeps its spot. */
export interface Equipment {
  /** The parts, by name, that nothing says it has. */
  unseen: string[];
  foldingTop: boolean;
}

/** As shares of the roof's length. */
const BOWS = [0.22, 0.5, 0.78];
const BOW_BEND = 5;
const FABRIC_AROUND_GLASS = 14;

function bowsAcross(roof: Shape): Shape {
  const [least, most] = boundsOf(outlineOf(roof.d));
  const [left, right] = [least.x + BOW_BEND, most.x - BOW_BEND];
  const third = (right - left) / 3;
  const bows = BOWS.map((share) => {
    const y = least.y + share * (most.y - least.y);
    const crown = y - BOW_BEND;
    return `M${at(left, y)} C${at(left + third, crown)} ${at(right - third, crown)} ${at(right, y)}`;
  });
  return line('outline', 1.4, bows.join(' '), '5 5');
}

function underFoldingTop(shape: Shape): Shape[] {
  if (!shape.fill) return [shape];
  const cloth: Shape = { ...shape, fill: 'fabric' };
  if (shape.panel === 'roof') return [cloth, bowsAcross(shape)];
  if (shape.part === 'Rear window') return [line('fabric', FABRIC_AROUND_GLASS, shape.d), shape];
  return [shape.part?.endsWith('roof rail') ? cloth : shape];
}

/** A drawing as it shows one vehicle. */
export function equipped<Whole extends Drawing>(
  drawing: Whole,
  { unseen, foldingTop }: Equipment,
): Whole {
  const shows = (part = ''): boolean => !unseen.includes(part);
  const shapes = drawing.shapes.filter(({ part, callsOut }) => shows(part ?? callsOut));
  return {
    ...drawing,
    shapes: foldingTop ? shapes.flatMap(underFoldingTop) : shapes,
    labels: drawing.labels.filter(({ callsOut }) => shows(callsOut)),
  };
}
