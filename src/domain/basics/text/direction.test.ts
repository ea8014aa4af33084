import fc from 'fast-check';
import { inOwnDirection } from './direction';

it.each([
  '«ضوء ABS مضاء.»',
  '«ABS لا يعمل»',
  'Warning lamps: failed, «ضوء ABS»',
  'For «محمد» · Inspected by «דוד»',
  'Spare («رفض البائع»); Jack',
  '«ضوء (ABS) مضاء»\nSecond line',
  'The sticker says مرحبا and nothing else',
])('isolates what is marked in %s', (marked) => {
  expect(inOwnDirection(marked.replace(/[«»]/g, ''))).toBe(
    marked.replaceAll('«', '\u2067').replaceAll('»', '\u2069'),
  );
});

it('changes no character of the text', () => {
  const unit = fc.constantFrom('ضوء', 'ABS', 'on', '12', ...' \n·;():');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(inOwnDirection(text).replace(/[\u2067\u2069]/g, '')).toBe(text);
    }),
    { seed: 1 },
  );
});
