import { shorten, shortList } from './shorten';

it('keeps text that fits, as one paragraph', () => {
  expect(shorten(' oil\n\n leak ', 8)).toEqual({ text: 'oil leak', cut: false });
});

it('never leaves half a figure', () => {
  expect(shorten('offer $12,500 less', 11)).toEqual({ text: 'offer…', cut: true });
});

it('gives wide characters twice the room and keeps each one whole', () => {
  expect(shorten('点検🚗点検', 7).text).toBe('点検🚗…');
});

it('counts the names that do not fit', () => {
  expect(shortList(['horn', 'jack', 'seats', 'belts'], 12)).toBe('horn; jack; and 2 more');
  expect(shortList(['horn', 'jack'], 12)).toBe('horn; jack');
  expect(shortList([], 12)).toBe('');
});
