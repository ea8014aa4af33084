import fc from 'fast-check';
import { coveragePercent, isPartialScore } from './coverage';

test.each([
  [0, 124, 0],
  [1, 124, 0.8],
  [1, 2010, 0.04],
  [2, 124, 1],
  [2009, 2010, 99],
  [124, 124, 100],
])('%d of %d is %d percent', (inspected, total, percent) => {
  expect(coveragePercent({ inspected, total })).toBe(percent);
});

test('coverage is 0 only with nothing inspected, and 100 only with everything', () => {
  const count = fc.integer({ min: 1, max: 2500 });
  fc.assert(
    fc.property(count, count, (inspected, unseen) => {
      const percent = coveragePercent({ inspected, total: inspected + unseen });
      expect(percent).toBeGreaterThan(0);
      expect(percent).toBeLessThan(100);
    }),
  );
});

test.each([
  [null, 0, false],
  [100, 1, true],
  [100, 89, true],
  [100, 90, false],
])('a score of %s from %d of 120 is partial: %s', (score, inspected, partial) => {
  expect(isPartialScore({ score, coverage: { inspected, total: 120 } })).toBe(partial);
});
