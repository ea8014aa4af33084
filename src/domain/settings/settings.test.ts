import fc from 'fast-check';
import { readyToSign, settings } from '../../../test/drafts';
import { startWith, testStorage } from '../../../test/testStorage';
import { signInspection } from '../../storage/inspections/signInspection';
import { thresholdText, thresholdValue, tread } from '../basics/tread';
import { patchEntry } from '../inspection/edits';
import { reportOf } from '../record/inspection';
import { initialsOf } from './initials';
import type { Settings } from './settings';
import { inTreadUnit, steppedThreshold, type ThresholdName } from './thresholds';

function allSteps(from: Settings, name: ThresholdName, by: 1 | -1): string[] {
  const next = steppedThreshold(from, name, by);
  return next ? [thresholdText(next), ...allSteps({ ...from, [name]: next }, name, by)] : [];
}

test('a threshold steps down to the safety limit and no further', () => {
  const metric = { ...settings, ...inTreadUnit(settings, 'mm') };
  expect(allSteps(settings, 'treadThreshold', -1)).toEqual(['3/32', '2/32']);
  expect(allSteps(settings, 'treadThreshold', 1).at(-1)).toBe('10/32');
  expect(allSteps(metric, 'treadThreshold', -1).at(-1)).toBe('1.6 mm');
  expect(allSteps(metric, 'treadThreshold', 1)[0]).toBe('3.3 mm');
  expect(allSteps(settings, 'motorcycleTreadThreshold', -1).at(-1)).toBe('1.0 mm');
});

test('4/32 shows as 3.2 mm and stays exactly 4/32', () => {
  const metric = { ...settings, ...inTreadUnit(settings, 'mm') };
  expect(metric.treadThreshold).toEqual({ mm: 3.175, unit: 'mm' });
  expect({ ...metric, ...inTreadUnit(metric, '32nds') }).toEqual(settings);
});

test.each([3, 4, 5, 6, 7, 8, 9])('%d/32 survives a round trip of units, and + then −', (depth) => {
  const start = { ...settings, treadThreshold: tread(depth, '32nds') };
  const step = (from: Settings, by: 1 | -1) => ({
    ...from,
    treadThreshold: steppedThreshold(from, 'treadThreshold', by)!,
  });
  const shownIn = (from: Settings, unit) => ({ ...from, ...inTreadUnit(from, unit) });
  const metric = shownIn(start, 'mm');
  expect(shownIn(metric, '32nds')).toEqual(start);
  expect(shownIn(shownIn(step(metric, 1), '32nds'), 'mm')).toEqual(step(metric, 1));
  for (const from of [start, metric, step(metric, 1)]) {
    expect(step(step(from, 1), -1)).toEqual(from);
    expect(step(step(from, -1), 1)).toEqual(from);
  }
});

test('after any steps and unit changes, a reading at the printed threshold is not below it', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(1, -1, 'mm', '32nds'), { size: 'medium' }), (moves) => {
      const { treadThreshold } = moves.reduce(
        (current: Settings, move) => ({
          ...current,
          ...(typeof move === 'string'
            ? inTreadUnit(current, move)
            : {
                treadThreshold:
                  steppedThreshold(current, 'treadThreshold', move) ?? current.treadThreshold,
              }),
        }),
        settings,
      );
      const printed = thresholdValue(treadThreshold);
      expect(tread(printed, treadThreshold.unit).mm).toBeGreaterThanOrEqual(treadThreshold.mm);
      expect(tread(printed - 0.1, treadThreshold.unit).mm).toBeLessThan(treadThreshold.mm);
    }),
  );
});

test.each([
  ['Sample inspector', 'SI'],
  ['élan van sample, ASE', 'ÉS'],
  ['Sample', 'S'],
  ['🔧 24/7', ''],
])('the initials of %s are %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});

test('changing every setting changes a draft and no signed report', async () => {
  const changed: Settings = {
    inspectorName: 'Another inspector',
    inspectorCredentials: 'Another garage',
    businessName: 'Another business',
    businessPhone: '(614) 555-0100',
    businessEmail: 'another@example.com',
    businessTerms: 'Other terms',
    businessLogo: { base64: btoa('logo'), width: 4, height: 3 },
    units: 'metric',
    treadUnit: 'mm',
    treadThreshold: tread(6, 'mm'),
    motorcycleTreadThreshold: tread(5, 'mm'),
    appearance: 'dark',
  };
  for (const [name, value] of Object.entries(settings)) {
    expect(changed).toHaveProperty(name);
    expect(changed).not.toHaveProperty(name, value);
  }

  const storage = await testStorage();
  const edits = [readyToSign, patchEntry('tire:lf', { outer: tread(5, '32nds') })];
  const [signed, draft] = [await startWith(storage, edits), await startWith(storage, edits)];
  await signInspection(storage, signed, settings);
  const asSigned = (await storage.inspections.open(signed))!;
  storage.preferences.setState({ settings: changed });
  await storage.queue.flush();

  const { inspections, preferences } = await testStorage(storage.services);
  const reportNow = async (id: string) =>
    reportOf((await inspections.open(id))!, preferences.getState().settings);
  expect(await inspections.open(signed)).toEqual(asSigned);
  expect(await reportNow(signed)).toEqual(reportOf(asSigned, settings));
  expect((await reportNow(signed)).score).toBe(100);
  expect((await reportNow(draft)).score).toBe(95);
});
