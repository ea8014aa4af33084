import type { DrawingId } from './drawings';
import { fractionOf, type Point } from './paths';
import { type Place, placeAt, placesOf } from './places';

/** What different drawings call one place, less its side. */
const SAME_PLACES = [
  ['trunk or hatch', 'liftgate', 'tailgate', 'rear doors or liftgate'],
  ['roof', 'cab roof'],
  ['front door', 'door'],
  ['rear door', 'side door', 'rear door or cab corner'],
  ['cab corner', 'rear door or cab corner'],
  ['rear quarter', 'quarter, rear', 'bedside', 'rear side'],
  ['front side window', 'door window'],
  ['rear side window', 'side door window'],
  ['rail', 'frame rail'],
  ['subframe', 'front subframe'],
  ['driveshaft', 'rear driveshaft'],
  ['differential', 'rear differential'],
  ['drive unit', 'front drive unit'],
];

function namesOf(place: string): string[] {
  const [, side = '', name = ''] = /^(left |right )?(.*)$/.exec(place.toLowerCase()) ?? [];
  const others = SAME_PLACES.filter((names) => names.includes(name)).flat();
  return [name, ...others].map((other) => side + other);
}

const STEPS = [0, -0.025, 0.025, -0.06, 0.06];
/** In fractions of a drawing, the smallest first. */
const NUDGES = STEPS.flatMap((x) => STEPS.map((y) => ({ x, y }))).sort(
  (a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y),
);

/** A pin's place on another drawing, if that has it. A bumper's corner stays that corner. */
export function samePlaceOn(
  id: DrawingId,
  pin: Point & { place: string },
): Point | Place | undefined {
  const names = namesOf(pin.place);
  const place = placesOf(id).find(({ name }) => names.includes(name.toLowerCase()));
  if (!place) return undefined;
  const nearby = NUDGES.map(({ x, y }) =>
    fractionOf({ x: pin.x + x, y: pin.y + y }, { width: 1, height: 1 }),
  );
  return nearby.find((point) => placeAt(id, point) === place.name) ?? place;
}
