import fc from 'fast-check';
import { newItem } from '../../templates/template';
import { failLimitText, limitText, readingsText } from './figureWords';
import { gradeFigure } from './grade';
import { gradeMeasure } from './gradeMeasure';
import { NO_OTHER_FIGURES } from './otherFigures';

const charging = newItem({
  id: 'charging',
  label: 'Charging',
  kind: 'measure',
  unit: 'V',
  decimals: 1,
  pass: { min: 13.5, max: 14.9 },
  failOutside: { min: 12.6, max: 15.5 },
});

it.each([
  [12.5, 'fail'],
  [12.6, 'advisory'],
  [13.5, 'pass'],
  [14.9, 'pass'],
  [15.5, 'advisory'],
  [15.6, 'fail'],
])('grades %d V as %s', (value, grade) => {
  expect(gradeFigure(charging, value)).toBe(grade);
});

it('only records a figure that has no limit', () => {
  expect(gradeFigure(newItem({ id: 'idle', label: 'Idle', kind: 'measure' }), 720)).toBe(
    'recorded',
  );
});

it('grades labelled readings by the worst, and never takes a blank for zero', () => {
  const order = ['pass', 'advisory', 'fail'];
  const reading = fc.option(fc.integer({ min: 110, max: 170 }).map((tenths) => tenths / 10));
  fc.assert(
    fc.property(fc.array(reading), (figures) => {
      const ranks = figures
        .filter((figure) => figure !== null)
        .map((figure) => order.indexOf(gradeFigure(charging, figure)));
      expect(
        gradeMeasure(
          { ...charging, readings: figures.map(String) },
          { figures, makersLimits: [] },
          NO_OTHER_FIGURES,
        ).worst?.grade,
      ).toBe(order[Math.max(...ranks)]);
    }),
  );
});

it('prints limits, readings and their spread', () => {
  expect(limitText(charging, charging.pass)).toBe('13.5 to 14.9 V');
  expect(failLimitText(charging, charging)).toBe('Fails under 12.6 or over 15.5 V');
  expect(readingsText({ ...charging, readings: ['A', 'B', 'C'] }, [14.2, null, 13.9])).toBe(
    'A: 14.2 V, B: not measured, C: 13.9 V',
  );
  expect(readingsText({ ...charging, readings: ['A', 'B', 'C'] }, [14.2, 14, 13.9])).toMatch(
    /; spread 0.3 V$/,
  );
  const resting = { ...charging, decimals: 2, failOutside: { min: 12.01, max: null } };
  expect(failLimitText(resting, resting)).toBe('Fails at 12 V or less');
});
