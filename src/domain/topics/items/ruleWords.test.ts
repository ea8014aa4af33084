import { itemIn, ruledTemplate } from '../../../../test/ruledTemplate';
import { itemsOf } from '../../templates/template';
import { NO_BANDS } from './grade';
import { gradeMeasure } from './gradeMeasure';
import { measureSummary, ruleLines } from './ruleWords';

test.each([
  ['Air', 'For reference only', ['It prints with no result. Other measures can be judged by it.']],
  [
    'Pressure',
    'Against Placard',
    [
      'Each reading as a percent of “Placard” (LF, RF: Front; LR, RR: Rear) passes at 85% or higher, fails under 75%, and is otherwise an advisory.',
    ],
  ],
  [
    'Vent',
    'Max 70 °F · Against Air · Conditional',
    [
      'A figure passes at 70 °F or lower, and is otherwise an advisory.',
      'This figure minus “Air” passes at −15 °F or lower, fails over −8 °F, and is otherwise an advisory.',
      'The worse result counts.',
      'Valid only when “Air” is 68 °F or higher, or when the comparison is −15 °F or lower.',
      'Valid only when the model year is 1994 or higher.',
    ],
  ],
  [
    'Cylinders',
    'Against its highest reading',
    [
      'Each reading as a percent of its highest reading passes at 70% or higher, and fails under 70%.',
    ],
  ],
  [
    'Idle',
    'Maker’s limit',
    [
      'The inspector can type the maker’s range for each vehicle. A figure is an advisory anywhere past it, and fails more than 200 rpm past it.',
    ],
  ],
])('%s is summed up as "%s", and its rules are spelled out', (id, summary, lines) => {
  const [item, all] = [itemIn(ruledTemplate, id), itemsOf(ruledTemplate)];
  expect(measureSummary(item, all)).toBe(summary);
  expect(ruleLines(item, all)).toEqual(lines);
});

test('a comparison that has no limits yet passes nothing, and says so', () => {
  const cylinders = itemIn(ruledTemplate, 'Cylinders');
  const item = { ...cylinders, comparison: { ...cylinders.comparison, ...NO_BANDS } };
  const { worst } = gradeMeasure(item, { figures: [60, 155], makersLimits: [] }, { items: {} });
  expect(worst.grade).toBe('recorded');
  expect(ruleLines(item, [])[0]).toMatch(/gives no result/);
});
