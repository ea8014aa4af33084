import { reportWith } from '../../../test/drafts';
import { setPad, setRotorFigures } from './brakeEdits';
import { patchEntry } from './edits';
import { chooseFlagSeverity } from './findingEdits';
import { motorcycle } from '../templates/starting/motorcycle';
import { sedan } from '../templates/starting/sedan';

function lining(figures, edits, [template, id] = [sedan, 'wheels.padLining']) {
  const { findings } = reportWith([patchEntry(`item:${id}`, { figures }), ...edits], template);
  return findings.find(({ subject }) => subject === `item:${id}`);
}

it('costs nothing beside an equal or worse pad flag on its axle, and says why', () => {
  expect(lining([1.5, 8], [setPad('rf', 10)])).toMatchObject({
    severity: 'safety',
    points: 0,
    detail: expect.stringContaining('No points: the front pads already count in a brake finding.'),
  });
  expect(lining([8, 2.5], [setPad('lr', 20)]).points).toBe(0);
  expect(lining([4, 0.5], [setPad('rear', 5)], [motorcycle, 'bikeChassis.padLining']).points).toBe(
    0,
  );
});

it('costs in full beside a milder flag, the other axle’s, a rotor’s or a lowered one', () => {
  const wornOut = setPad('lf', 10);
  const lower = chooseFlagSeverity(reportWith([wornOut], sedan).brakes[0], 'minor');
  const others = [
    [setPad('lf', 20)],
    [setPad('lr', 10)],
    [setRotorFigures('lf', { rotorMm: 20, rotorMinMm: 22 })],
    [wornOut, lower],
  ];
  expect(others.map((edits) => lining([1.5, 8], edits).penalty)).toEqual([20, 20, 20, 20]);
});

it('still costs what the unflagged axle would', () => {
  expect(lining([1.5, 1.5], [setPad('lf', 10)]).penalty).toBe(20);
  expect(lining([1.5, 2.5], [setPad('lf', 10)]).penalty).toBe(2);
});

it('offers each severity at what it would really cost', () => {
  const offered = (padPct) =>
    reportWith(
      [patchEntry('item:wheels.padLining', { figures: [1.5, 8] }), setPad('lf', padPct)],
      sedan,
    )
      .sections.flatMap(({ items }) => items)
      .find(({ subject }) => subject === 'item:wheels.padLining').penalties;
  expect(offered(10)).toEqual({ minor: 0, moderate: 0, major: 0, safety: 0 });
  expect(offered(20)).toMatchObject({ minor: 0, safety: 20 });
});
