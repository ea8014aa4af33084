import fc from 'fast-check';
import { DRAWING_IDS, drawingOf } from './drawings';
import { fractionOf } from './paths';
import { placeAt, placesOf } from './places';

test.each([
  ['sedan', 300, 120, 'Hood'],
  ['sedan', 300, 230, 'Windshield'],
  ['sedan', 206, 150, 'Left front fender'],
  ['sedan', 392, 480, 'Right rear quarter'],
  ['sedan', 590, 300, 'Right rocker'],
  ['sedan', 50, 452, 'Left rear wheel'],
  ['sedan', 70, 540, 'Rear bumper'],
  ['sedanAsPickup', 300, 520, 'Tailgate'],
  ['underside', 370, 300, 'Right rail'],
  ['underside', 344, 420, 'Exhaust'],
  ['underside', 280, 400, 'Fuel tank'],
  ['electricUnderside', 280, 400, 'Battery pack'],
  ['motorcycle', 70, 310, 'Front wheel'],
  ['motorcycle', 260, 110, 'Fuel tank'],
] as const)('on the %s, %d,%d is the %s', (id, x, y, name) => {
  const fraction = fractionOf({ x, y }, drawingOf(id));
  expect(placeAt(id, fraction)).toBe(name);
});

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
