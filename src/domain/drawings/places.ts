import { type DrawingId, drawingOf } from './drawings';
import { type Equipment, equipped } from './equipment';
import { isPlace, nearestShape, spotNamedAt } from './nearestShape';
import { distance } from './outlines';
import { fractionOf, type Point, scaled } from './paths';
import type { VehicleDrawing } from './vehicleDrawing';

/** A panel or part, and a fraction of the drawing that lies on it. */
export interface Place extends Point {
  name: string;
}

/** A fraction of a drawing. With the equipment that was shown, it cannot land on an undrawn part. */
export interface Touched extends Point {
  equipment?: Equipment;
}

function asTouched(id: DrawingId, { equipment }: Touched): VehicleDrawing {
  return equipment ? equipped(drawingOf(id), equipment) : drawingOf(id);
}

/** Names the panel or part nearest to a fraction of the drawing. */
export function placeAt(id: DrawingId, fraction: Touched): string {
  const drawing = asTouched(id, fraction);
  const shape = nearestShape(drawing, fraction, isPlace);
  // Both rockers share one paint reading, but damage is on one side.
  if (shape?.panel === 'rockers') return fraction.x < 0.5 ? 'Left rocker' : 'Right rocker';
  return (shape?.panel ? drawing.panelNames?.[shape.panel] : shape?.part) ?? '';
}

function findPlaces(id: DrawingId): Place[] {
  const drawing = drawingOf(id);
  const places = drawing.places.map(([x, y]) => {
    const fraction = fractionOf({ x, y }, drawing);
    return { ...fraction, name: placeAt(id, fraction) };
  });
  // On an electric car, several spots fall on the drive unit and the battery.
  return places.filter((place) => place === places.find(({ name }) => name === place.name));
}

const found: Partial<Record<DrawingId, Place[]>> = {};

/** Every place on a diagram, for pinning from a list. */
export function placesOf(id: DrawingId): Place[] {
  return (found[id] ??= findPlaces(id));
}

/** In a drawing's units: about the width of a pin. */
const PIN_CLEARANCE = 50;
const SIDESTEPS = [0, 1, -1, 0.5, -0.5].map((share) => share * PIN_CLEARANCE);

/** A spot on the place that keeps as clear of other pins as its size allows. */
function freeSpotOn(place: Place, id: DrawingId, pins: Point[]): Point {
  const drawing = drawingOf(id);
  const middle = scaled(place, drawing);
  const room = (point: Point): number =>
    Math.round(
      Math.min(PIN_CLEARANCE, ...pins.map((pin) => distance(point, scaled(pin, drawing)))),
    );
  const candidates = SIDESTEPS.flatMap((dy) =>
    SIDESTEPS.map((dx) => ({ x: middle.x + dx, y: middle.y + dy })),
  )
    .filter(({ x, y }) => x > 0 && y > 0 && x < drawing.width && y < drawing.height)
    .sort((a, b) => room(b) - room(a) || distance(a, middle) - distance(b, middle))
    .map((point) => fractionOf(point, drawing));
  return candidates.find((spot) => placeAt(id, spot) === place.name) ?? place;
}

/** Where a pin goes: under the finger, or on the place that was picked or whose name was touched. */
export function spotFor(target: Touched | Place, id: DrawingId, pins: Point[]): Touched {
  const named = 'name' in target ? target : spotNamedAt(asTouched(id, target), target);
  return named ? freeSpotOn({ ...named, name: placeAt(id, named) }, id, pins) : target;
}
