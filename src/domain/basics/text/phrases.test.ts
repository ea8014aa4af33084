import fc from 'fast-check';
import { countWords } from './phrases';

it('counts only tokens that hold a letter or a digit', () => {
  expect(countWords('  Needs - 2 tires …\n$400 / café 良い !! ')).toBe(6);
});

it('is not changed by extra spaces or loose punctuation', () => {
  fc.assert(
    fc.property(
      fc.array(fc.stringMatching(/^[a-z0-9]{1,8}$/)),
      fc.constantFrom(' ', '\n', '\t ', ' - ', ' ... '),
      (words, gap) => {
        expect(countWords(words.join(gap))).toBe(words.length);
      },
    ),
  );
});
