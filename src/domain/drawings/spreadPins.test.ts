import fc from 'fast-check';
import { spreadPins } from './spreadPins';

const RADIUS = 21;
const BOX = { width: 600, height: 600 };
const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

it.each([600, 60, 0])('hides no disc or spot, with pins within %i of a corner', (max) => {
  const along = fc.integer({ min: 0, max });
  const pins = fc.array(fc.record({ x: along, y: along }), { maxLength: 30, size: 'max' });
  fc.assert(
    fc.property(pins, (spots) => {
      const discs = spreadPins(spots, RADIUS, BOX);
      return discs.every((disc, index) => {
        const others = (all) => all.filter((_, at) => at !== index);
        const hasRoom = others(spots).every((spot) => apart(spot, spots[index]) >= 2 * RADIUS);
        return (
          (disc === spots[index]) === hasRoom &&
          [disc.x, disc.y].every((at) => at >= 0 && at <= 600) &&
          others(discs).every((other) => apart(disc, other) >= 2 * RADIUS) &&
          others(spots).every((spot) => apart(disc, spot) > RADIUS)
        );
      });
    }),
    { seed: 1, numRuns: 40 },
  );
});

it('moves two neighbours away from each other, so that their lines do not cross', () => {
  const spots = [300, 310].map((x) => ({ x, y: 300 }));
  expect(spreadPins(spots, RADIUS, BOX).map(({ x }) => x)).toEqual([258, 352]);
});
