import { convertTemplate } from './convertTemplate';
import { section, startingTemplate } from './starting/assemble';
import { newItem } from './template';

function converted(unit, max, system, more = {}) {
  const item = newItem({
    id: 'a',
    label: 'A',
    kind: 'measure',
    unit,
    decimals: 0,
    pass: { min: null, max },
    ...more,
  });
  const template = convertTemplate(
    startingTemplate('sedan', 'T', [section('S', 'list', 1, [item])]),
    system,
  );
  const result = template.sections[0].items[0];
  return [result.pass.max, result.unit];
}

it.each([
  ['°F', 50, 'metric', [10, '°C']],
  ['°F', -25, 'metric', [-32, '°C']],
  ['Δ°F', 50, 'metric', [28, 'Δ°C']],
  ['psi', 32, 'metric', [221, 'kPa']],
  ['mi', 100, 'metric', [161, 'km']],
  ['°C', 10, 'us', [50, '°F']],
  ['°F', 50, 'us', [50, '°F']],
  ['in', 2, 'metric', [51, 'mm']],
  ['inHg', 17, 'metric', [58, 'kPa']],
  ['mm', 3, 'us', [3, 'mm']],
  ['clicks', 7, 'metric', [7, 'clicks']],
])('turns a limit in %s of %d into %s units', (unit, max, system, expected) => {
  expect(converted(unit, max, system)).toEqual(expected);
});

it('leaves a fixed unit alone', () => {
  expect(converted('km', 100, 'us', { fixedUnit: true })).toEqual([100, 'km']);
  expect(converted('in', 2, 'metric', { fixedUnit: true })).toEqual([2, 'in']);
});

it('never turns a vacuum into psi on the way back', () => {
  const vacuum = newItem({ id: 'a', label: 'A', kind: 'measure', unit: 'inHg' });
  const template = startingTemplate('sedan', 'T', [section('S', 'list', 1, [vacuum])]);
  const metric = convertTemplate(template, 'metric');
  expect(convertTemplate(metric, 'us')).toEqual(metric);
});
