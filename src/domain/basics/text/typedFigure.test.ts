import fc from 'fast-check';
import { formatFigure, withUnit } from './numbers';
import { readFigure } from './typedFigure';

it.each([
  ['$1,250.00', '$', 1250],
  ['$ 1,250', '$', 1250],
  ['1.250,50 USD', '$', 1250.5],
  ['45,210 mi', 'mi', 45210],
  [' 45 210MILES\n', 'mi', 45210],
  ['68.420 km', 'km', 68420],
  ['12,6 v', 'V', 12.6],
  ['−34 ° f', '°F', -34],
  ['40°F', 'Δ°F', 40],
  ['112 um', 'µm', 112],
  ['112 µm', 'µm', 112],
  ['5/32"', '/32', 5],
  ['7,5 l/100 km', 'L/100km', 7.5],
  ['0.004 in', 'in', 0.004],
  ['0,004', 'in', 0.004],
  ['1.250', 'in', 1.25],
  ['104,500', '', 104500],
])('reads %j in %j as %d', (text, unit, value) => {
  expect(readFigure(text, { unit })).toEqual({ value });
});

it.each([
  ['45,210 km', 'mi', 'km'],
  ['€1.250', '$', '€'],
  ['1250 €', '$', '€'],
  ['$40', 'psi', '$'],
  ['10 °C', '°F', '°C'],
  ['500 mV', 'V', 'mV'],
  ['4.5 mils', 'µm', 'mils'],
  ['5/32', 'mm', '/32'],
  ['5 mm', '', 'mm'],
])('refuses %j in %j and names %j', (text, unit, other) => {
  expect(readFigure(text, { unit })).toEqual({ cause: 'otherUnit', other });
});

it.each(['V', '1.2.3 V', '1e5', 'low', '-'])('finds no number in %j', (text) => {
  expect(readFigure(text, { unit: 'V' })).toEqual({ cause: 'notANumber' });
});

it('refuses what it would have to round', () => {
  expect(readFigure('0.004', { mostDecimals: 2 })).toEqual({ cause: 'tooPrecise', count: 2 });
  expect(readFigure('0.0000004', {})).toEqual({ cause: 'tooPrecise', count: 6 });
});

it('reads back any figure as it prints', () => {
  const value = fc
    .tuple(fc.integer({ min: -1e9, max: 1e9 }), fc.nat(6))
    .map(([whole, places]) => whole / 10 ** places);
  const format = fc.record({ decimals: fc.nat(4), unit: fc.constantFrom('', 'in', '%', 'Δ°C') });
  fc.assert(
    fc.property(value, format, (figure, { decimals, unit }) => {
      const printed = withUnit(formatFigure(figure, decimals), unit);
      expect(readFigure(printed, { decimals, unit })).toEqual({ value: figure });
    }),
  );
});
