import fc from 'fast-check';
import { MOST_HTML_BYTES } from '../../services/printer';
import { planParts } from './planParts';
import type { Place } from './proof';
import type { Slot } from './slots';

const photo = (bytes: number): Slot => ({ kind: 'photo', path: '', bytes, fit: 'contain' });

function proofOf(pages: Slot[][]) {
  const places = pages.flatMap((slots, index) =>
    slots.map((slot): [Slot, Place] => [slot, { page: index + 1, box: [0, 0, 1, 1] }]),
  );
  return { pages: pages.length, places: new Map(places) };
}

it('gives each part the photos of its own pages, within the limit', () => {
  const page = fc.array(fc.integer({ min: 1, max: 200_000 }).map(photo), { maxLength: 16 });
  fc.assert(
    fc.property(fc.array(page, { minLength: 1, maxLength: 60, size: 'max' }), (pages) => {
      const parts = planParts(['é'.repeat(50_000), ...pages.flat()], proofOf(pages));
      expect(parts[0].firstPage).toBe(1);
      parts.forEach(({ firstPage, photos }, index) => {
        const end = parts[index + 1]?.firstPage ?? Infinity;
        expect(photos).toEqual(pages.slice(firstPage - 1, end - 1).flat());
        const base64 = photos.reduce((sum, { bytes }) => sum + (bytes * 4) / 3, 0);
        expect(100_000 + base64).toBeLessThanOrEqual(MOST_HTML_BYTES);
      });
    }),
    { seed: 1, numRuns: 40 },
  );
});

it('loses no photo whose marker was not found', () => {
  const [first, second, lost] = [4e6, 4.1e6, 1000].map(photo);
  const planned = (pages: Slot[][]) =>
    planParts([first, second, lost], proofOf(pages)).map(({ photos }) => photos);
  expect(planned([[first], [second]])).toEqual([
    [lost, first],
    [lost, second],
  ]);
  expect(planned([[], []])).toEqual([[first, second, lost]]);
});

it('says so when the text leaves no room for a page’s photos', () => {
  const only = photo(100_000);
  const text = 'x'.repeat(MOST_HTML_BYTES - 1000);
  expect(() => planParts([text, only], proofOf([[only]]))).toThrow('too much text');
});
