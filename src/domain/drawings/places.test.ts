import fc from 'fast-check';
import { DRAWING_IDS, drawingOf } from './drawings';
import { distance } from './outlines';
import { fractionOf, scaled } from './paths';
import { placeAt, placesOf, spotFor } from './places';
import { LADDER_FRAME } from './tracings/ladderFrame';
import { PICKUP } from './tracings/pickup';
import { REAR_DRIVE } from './tracings/rearDrive';
import { SUV } from './tracings/suv';
import { TWO_DOOR } from './tracings/twoDoor';
import { TWO_DOOR_PICKUP } from './tracings/twoDoorPickup';
import { VAN } from './tracings/van';

test.each([
  ['sedan', 300, 120, 'Hood'],
  ['sedan', 300, 230, 'Windshield'],
  ['sedan', 206, 150, 'Left front fender'],
  ['sedan', 392, 480, 'Right rear quarter'],
  ['sedan', 590, 300, 'Right rocker'],
  ['sedan', 50, 452, 'Left rear wheel'],
  ['sedan', 70, 540, 'Rear bumper'],
  ['sedanAsPickup', 300, 520, 'Tailgate'],
  ['pickup', 300, 454, 'Bed floor'],
  ['underside', 370, 300, 'Right rail'],
  ['underside', 344, 420, 'Exhaust'],
  ['underside', 280, 400, 'Fuel tank'],
  ['underside', 85, 388, 'Fuel tank'],
  ['underside', 145, 425, 'Left rear wheel'],
  ['electricUnderside', 280, 400, 'Battery pack'],
  ['motorcycle', 70, 310, 'Front wheel'],
  ['motorcycle', 260, 110, 'Fuel tank'],
] as const)('on the %s, %d,%d is the %s', (id, x, y, name) => {
  const fraction = fractionOf({ x, y }, drawingOf(id));
  expect(placeAt(id, fraction)).toBe(name);
});

test.each([
  ['suv', SUV],
  ['twoDoor', TWO_DOOR],
  ['pickup', PICKUP],
  ['twoDoorPickup', TWO_DOOR_PICKUP],
  ['van', VAN],
  ['fourWheelFrame', LADDER_FRAME],
  ['rearDriveUnderside', REAR_DRIVE],
])(
  'every place of the %s, tapped at its anchor, gives its own name',
  (id, { anchors, panels = {} }) => {
    const named = [
      ...Object.entries(anchors).map((anchor) => anchor.flat()),
      ...Object.values(panels),
    ];
    expect(named.map(([, x, y]) => placeAt(id, fractionOf({ x, y }, drawingOf(id))))).toEqual(
      named.map(([name]) => (name === 'Rockers' ? 'Left rocker' : name)),
    );
  },
);

test.each(DRAWING_IDS)('the list for the %s has every place that a tap can reach', (id) => {
  const listed = placesOf(id).map(({ name }) => name);
  const parts = drawingOf(id).shapes.flatMap(({ part }) => part ?? []);
  expect(parts.filter((part) => !listed.includes(part))).toEqual([]);
  expect(listed).toEqual([...new Set(listed)]);

  const fraction = fc.nat(600).map((units) => units / 600);
  fc.assert(
    fc.property(fraction, fraction, (x, y) => {
      expect(listed).toContain(placeAt(id, { x, y }));
    }),
  );
});

test('every name on a drawing, from its first letter to its last, pins the part that it names', () => {
  const names = DRAWING_IDS.flatMap((id) =>
    drawingOf(id)
      .labels.filter(({ text }) => !/^(Left|Right)$/.test(text))
      .map((label) => ({ id, ...label })),
  );
  expect(names.length).toBeGreaterThan(10);
  for (const { id, text, x, y, size, anchor } of names) {
    const drawing = drawingOf(id);
    const width = (text.length * size) / 2;
    const left = x - width * { start: 0, middle: 0.5, end: 1 }[anchor];
    for (const along of [0, 0.5, 1]) {
      const touch = fractionOf({ x: left + along * width, y }, drawing);
      const spot = spotFor(touch, id, []);
      expect(spot).not.toEqual(touch);
      expect(placeAt(id, spot)).toBe(placeAt(id, touch));
      expect(placeAt(id, spot).toLowerCase()).toContain(text.toLowerCase());
    }
  }
});

test.each(['Front bumper', 'Rear bumper', 'Hood'])('three pins on the %s hide none', (name) => {
  const place = placesOf('sedan').find((listed) => listed.name === name);
  const pins = [];
  while (pins.length < 3) pins.push(spotFor(place, 'sedan', pins));
  expect(pins.map((pin) => placeAt('sedan', pin))).toEqual([name, name, name]);
  const [a, b, c] = pins.map((pin) => scaled(pin, drawingOf('sedan')));
  expect(Math.min(distance(a, b), distance(b, c), distance(a, c))).toBeGreaterThan(49);
});

test.each(DRAWING_IDS)('every place listed for the %s pins itself', (id) => {
  const places = placesOf(id);
  expect(places.map((place) => placeAt(id, spotFor(place, id, [])))).toEqual(
    places.map(({ name }) => name),
  );
});
