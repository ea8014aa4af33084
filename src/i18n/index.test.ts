import { t } from '.';

test.each(['{{number}}', '$& $1 $$', '$t(common.done)', '<b>'])('%s stays as typed', (title) => {
  expect(t('photos.photoOf', { number: 2, title })).toBe(`Photo 2 of ${title}`);
});

test('a count chooses between one and many each time', () => {
  const passed = [1, 2, 1].map((count) => t('section.passed', { count }).replace(/\d/, ''));
  expect(passed[1]).not.toBe(passed[0]);
  expect(passed[2]).toBe(passed[0]);
});
