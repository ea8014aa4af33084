import fc from 'fast-check';
import { formatDollars, formatNumber, parseNumber, roundTo } from './numbers';

describe('parseNumber', () => {
  it.each([
    ['12.6', 1, 12.6],
    ['12,6', 1, 12.6],
    [' 12,60 ', 2, 12.6],
    ['.5', 1, 0.5],
    ['5.', 1, 5],
    ['0', 0, 0],
    ['−34', 0, -34],
    ['-0', 0, 0],
    ['１２．６', 1, 12.6],
    ['68,420', 0, 68420],
    ['68.420', 0, 68420],
    ['68 420', 0, 68420],
    ['1,250.50', 2, 1250.5],
    ['1.250,50', 2, 1250.5],
    ['0,125', 2, 0.13],
    ['1,125', 3, 1.125],
    ['12.395', 2, 12.4],
  ])('reads %j with %d decimals as %d', (text, decimals, value) => {
    expect(parseNumber(text, decimals)).toBe(value);
  });

  it.each(['', '-', '.', '1.2.3', '12a', '1e5', '0x10', '--1', '1234567890123'])(
    'refuses %j',
    (text) => {
      expect(parseNumber(text, 2)).toBeNull();
    },
  );

  it('reads back whatever formatNumber prints', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -1e9, max: 1e9 }),
        fc.integer({ min: 0, max: 4 }),
        (whole, decimals) => {
          const value = whole / 10 ** decimals;
          expect(parseNumber(formatNumber(value, decimals), decimals)).toBe(value);
        },
      ),
    );
  });

  it('gives a finite number or null for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,- e') }), (text) => {
        expect(Number.isFinite(parseNumber(text, 2) ?? 0)).toBe(true);
      }),
    );
  });
});

it('rounds halves as they are written', () => {
  expect([roundTo(1.005, 2), roundTo(-2.5, 0), roundTo(96.25, 1)]).toEqual([1.01, -3, 96.3]);
});

it('prints cents only where there are some', () => {
  expect([formatDollars(1320), formatDollars(19.5)]).toEqual(['$1,320', '$19.50']);
});
