import fc from 'fast-check';
import { tread } from '../../basics/tread';
import { treadProfile } from './profile';

const SIZE = { width: 300, height: 70 };

function profileOf(depths: (number | null)[], threshold = 4) {
  const points = depths.map((depth) => ({
    depth: depth === null ? null : tread(depth, '32nds'),
    low: depth !== null && depth < threshold,
  }));
  return treadProfile(points, tread(threshold, '32nds'), SIZE);
}

function extent(path: string) {
  const numbers = path.match(/-?[\d.]+/g)!.map(Number);
  const xs = numbers.filter((_, index) => index % 2 === 0);
  const ys = numbers.filter((_, index) => index % 2 === 1);
  return { left: Math.min(...xs), right: Math.max(...xs), top: Math.min(...ys) };
}

describe('treadProfile', () => {
  it('tells bald tread from a missing reading', () => {
    const { blocks, casing } = profileOf([0, null, 6]);
    expect(blocks.map(({ state }) => state)).toEqual(['low', 'blank', 'ok']);
    expect(extent(blocks[0]!.path).top).toBeLessThan(casing.y);
  });

  it('stays in its box, and a block is under the line only when it is under the threshold', () => {
    const depths = fc.array(fc.integer({ min: 0, max: 32 }), { minLength: 3, maxLength: 3 });
    fc.assert(
      fc.property(depths, fc.integer({ min: 2, max: 10 }), (readings, threshold) => {
        const { blocks, limitY } = profileOf(readings, threshold);
        for (const { path, state } of blocks) {
          const { left, right, top } = extent(path);
          expect(Math.min(left, top, SIZE.width - right)).toBeGreaterThanOrEqual(0);
          expect(top > limitY).toBe(state === 'low');
        }
      }),
    );
  });
});
