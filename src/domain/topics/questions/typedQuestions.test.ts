import fc from 'fast-check';
import { refuseQuestions, splitQuestions } from './typedQuestions';

test.each([
  'Any rust?\nHas it towed?',
  '\r\n- Any rust?\r\n\r\n----\r\n-Has it towed?\r\n',
  '•\tAny rust? • Has it towed?',
  '1. Any rust? 2. Has it towed?',
  '(1) Any rust?\u2028(2) Has it towed?',
  '1.Any rust?\n2 - Has it towed?',
  '> a) Any rust?\n> b) Has it towed?',
  'Q1: Any\u00a0rust? Q2: Has it towed?',
  'Any rust?Has it towed?',
  '1. Any\n   rust?\n2. Has it\ntowed?',
])('%j is two questions', (text) => {
  expect(splitQuestions(text)).toEqual(['Any rust?', 'Has it towed?']);
});

test.each([
  '2.0 L or 1.5 turbo?',
  '-20 °F starts?',
  '3 - 4 owners?',
  '>100k miles on the clutch?',
  '2019. Is that the right year?',
  'A/C cold?',
  'Any rust? The ad says none.',
  'Is it the one at example.com/ad?Id=4?',
  'The seller said "why not?" to a test drive. Is that odd?',
  'It has had 2. Is a third recall open?',
])('%j stays whole', (text) => {
  expect(splitQuestions(text)).toEqual([text]);
});

test('a list needs no question marks, nor Latin ones', () => {
  expect(splitQuestions('Check: 1) rust 2) towing')).toEqual(['Check:', 'rust', 'towing']);
  expect(splitQuestions('rust\ntowing')).toEqual(['rust', 'towing']);
  expect(splitQuestions('錆は？事故は？')).toEqual(['錆は？', '事故は？']);
  expect(splitQuestions('هل يوجد صدأ؟ هل يعمل ABS؟')).toEqual(['هل يوجد صدأ؟', 'هل يعمل ABS؟']);
});

test('no word is lost or moved, however the list is laid out', () => {
  const word = fc.stringMatching(/^[A-Z]?[a-z]{3,8}$/);
  const gap = fc.constantFrom(' ', '? ', '?', '. ', '\n', '\n- ', ' • ', ' 1. ', ' 2) ', '\n  ');
  fc.assert(
    fc.property(fc.array(fc.tuple(gap, word), { minLength: 1 }), (parts) => {
      const kept = splitQuestions(parts.flat().join('')).join(' ');
      expect(kept.match(/[a-z]+/gi)).toEqual(parts.map(([, typed]) => typed));
    }),
  );
});

test('what does not fit is refused by its cause', () => {
  expect(refuseQuestions(splitQuestions(' - \n?'), 0)).toEqual({ cause: 'none' });
  expect(refuseQuestions(['x'.repeat(500)], 49)).toBeNull();
  expect(refuseQuestions(['Rust?', 'Leaks?'], 49)).toEqual({
    cause: 'tooMany',
    most: 50,
    total: 51,
  });
  expect(refuseQuestions(['Rust?', 'Is it very '.repeat(50)], 0)).toEqual({
    cause: 'tooLong',
    most: 500,
    start: 'Is it very Is it',
  });
});
