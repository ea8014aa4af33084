import fc from 'fast-check';
import { drawingOf } from '../diagrams/drawings';
import { fractionOf } from '../diagrams/paths';
import { placeAt, placesOf } from './places';

test.each([
  ['body', 'sedan', 300, 120, 'Hood'],
  ['body', 'sedan', 300, 230, 'Windshield'],
  ['body', 'sedan', 206, 150, 'Left front fender'],
  ['body', 'sedan', 392, 480, 'Right rear quarter'],
  ['body', 'sedan', 590, 300, 'Right rocker'],
  ['body', 'sedan', 50, 452, 'Left rear wheel'],
  ['body', 'sedan', 70, 540, 'Rear bumper'],
  ['body', 'pickup', 300, 520, 'Tailgate'],
  ['under', 'sedan', 370, 300, 'Right rail'],
  ['under', 'sedan', 344, 420, 'Exhaust'],
  ['under', 'sedan', 280, 400, 'Fuel tank'],
  ['under', 'ev', 280, 400, 'Battery pack'],
  ['motorcycle', 'motorcycle', 70, 310, 'Front wheel'],
  ['motorcycle', 'motorcycle', 260, 110, 'Fuel tank'],
] as const)('on the %s of a %s, %d,%d is the %s', (diagram, vehicleClass, x, y, name) => {
  const fraction = fractionOf({ x, y }, drawingOf(diagram, vehicleClass));
  expect(placeAt(diagram, vehicleClass, fraction)).toBe(name);
});

test.each([
  ['body', 'sedan'],
  ['body', 'pickup'],
  ['under', 'sedan'],
  ['under', 'ev'],
  ['motorcycle', 'motorcycle'],
] as const)(
  'the list for the %s of a %s has every place that a tap can reach',
  (diagram, vehicleClass) => {
    const listed = placesOf(diagram, vehicleClass).map(({ name }) => name);
    const parts = drawingOf(diagram, vehicleClass).shapes.flatMap(({ part }) => part ?? []);
    expect(parts.filter((part) => !listed.includes(part))).toEqual([]);
    expect(listed).toEqual([...new Set(listed)]);

    const fraction = fc.nat(600).map((units) => units / 600);
    fc.assert(
      fc.property(fraction, fraction, (x, y) => {
        expect(listed).toContain(placeAt(diagram, vehicleClass, { x, y }));
      }),
    );
  },
);
