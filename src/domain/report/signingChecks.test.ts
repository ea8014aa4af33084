import fc from 'fast-check';
import { draftWith, readyToSign, reportWith, settings } from '../../../test/drafts';
import { patchEntry } from '../inspection/edits';
import { chooseResult, recordFigure } from '../inspection/itemEdits';
import { engine } from '../templates/catalogue/engine';
import { papers } from '../templates/catalogue/papers';
import { running } from '../templates/catalogue/running';
import { copyItems } from '../templates/mendRules';
import { section, startingTemplate } from '../templates/starting/assemble';
import { sedan } from '../templates/starting/sedan';
import { readingSchema } from '../topics/codes/reading';
import { buildReport } from './buildReport';
import { skipAsAlreadyWarm } from './contradictions';
import { signingWarnings } from './readiness';
import { signingChecks } from './signingChecks';
import { findSubject } from './subjects';

function checksAfter(edits, template = sedan) {
  const draft = draftWith(edits, template);
  return signingChecks(buildReport(draft, settings), draft);
}
const kindsAfter = (...edits) => checksAfter(edits).map(({ kind }) => kind);
const contradictionsAfter = (edits, template = sedan) =>
  checksAfter(edits, template).filter((check) => 'passed' in check);

const pass = (item) => chooseResult(item, 'pass');
const scanned = (fields) =>
  patchEntry('scan', {
    reading: readingSchema.parse({ adapterName: 'A', readAt: '2025-06-15T11:00:00Z', ...fields }),
  });
const lamp = (mil, count) => ({ readiness: { mil, count, monitors: {} } });
const texts = { component: '', summary: '', consequence: '', remedy: '', model: '' };
const recalled = (list, doNotDrive = true) =>
  patchEntry('recalls', {
    fetchedAt: '2025-06-15T11:00:00Z',
    [list]: [{ campaign: '1', reportDate: '', doNotDrive, parkOutside: false, ...texts }],
  });

it('lists what a blank draft lacks, and drops each as it is supplied', () => {
  expect(kindsAfter()).toEqual([
    'unnamed',
    'assumedFacts',
    'notInspected',
    'noScan',
    'noOdometer',
    'noCover',
  ]);
  expect(
    kindsAfter(
      readyToSign,
      patchEntry('facts', { chosen: { body: 'suv', power: 'electric', drive: 'awd' } }),
      patchEntry('details', { odometer: 0 }),
      patchEntry('scan', { noScanReason: 'No port' }),
    ),
  ).toEqual(['notInspected', 'noCover']);
});

it.each([
  ['doNotDrive', recalled('campaigns')],
  ['similarDoNotDrive', recalled('similar')],
  ['decodePending', patchEntry('decode', { state: 'queued' })],
  ['recallsPending', patchEntry('recalls', { state: 'queued' })],
  ['recallsFailed', patchEntry('recalls', { state: 'failed' })],
  ['neededFigures', recordFigure(engine.coldTemperature, 0, 140)],
  ['noPhoto', chooseResult(running.noise, 'fail')],
])('raises %s', (kind, edit) => {
  expect(kindsAfter(edit).filter((one) => !kindsAfter().includes(one))).toEqual([kind]);
});

it.each([
  [lamp(true, 1), ['lampOn']],
  [{ ...lamp(true, 1), warmUpsSinceReset: 1 }, ['lampOn']],
  [lamp(true, 0), []],
  [lamp(false, 2), []],
  [{ warmUpsSinceReset: 4 }, ['recentReset']],
  [{ kmSinceReset: 79 }, ['recentReset']],
  [{ warmUpsSinceReset: 5, kmSinceReset: 80 }, []],
])('holds passed lights against a scan of %j', (reading, kinds) => {
  const lights = [running.engineLamp, running.newLamps];
  const found = contradictionsAfter([...lights.map(pass), pass(running.noise), scanned(reading)]);
  expect(found.map(({ kind, passed }) => [kind, passed.map(({ title }) => title)])).toEqual(
    kinds.map((kind) => [kind, lights.map(({ label }) => label)]),
  );
  const failed = chooseResult(running.engineLamp, 'fail');
  expect(contradictionsAfter([failed, scanned(reading)])).toEqual([]);
});

const START = [papers.airTemperature, engine.coldTemperature, running.coldStart];
const startedAt = (air, block, items = START) => [
  recordFigure(items[0]!, 0, air),
  recordFigure(items[1]!, 0, block),
  pass(items[2]),
];

it('doubts a cold start exactly when the engine was over 30 °F above the air', () => {
  const degrees = fc.option(fc.integer({ min: 20, max: 110 }));
  fc.assert(
    fc.property(degrees, degrees, (air, block) => {
      const warm = air !== null && block !== null && block - air > 30;
      expect(contradictionsAfter(startedAt(air, block))).toHaveLength(Number(warm));
    }),
    {
      numRuns: 30,
      examples: [
        [60, 90],
        [60, 91],
      ],
    },
  );
});

it('settles a warm start as not inspected, with the reason', () => {
  const edits = startedAt(60, 140);
  edits.push(skipAsAlreadyWarm(contradictionsAfter(edits)[0]!));
  expect(contradictionsAfter(edits)).toEqual([]);
  expect(findSubject(reportWith(edits, sedan), 'item:running.coldStart')).toMatchObject({
    outcome: 'notInspected',
    skipReason: 'Already warm',
  });
});

it('holds a copied cold start against the copied temperature', () => {
  let id = 0;
  const copies = copyItems(START, () => `copy${id++}`);
  const template = startingTemplate('sedan', 'Copied', [section('All', 'list', 1, copies)]);
  expect(contradictionsAfter(startedAt(60, 140, copies), template)).toMatchObject([
    { against: { subject: 'item:copy1' } },
  ]);
});

it('warns of a safety finding or a do-not-drive recall only under Proceed', () => {
  const warningsAfter = (...edits) => signingWarnings(reportWith(edits, sedan));
  const proceed = patchEntry('signoff', { recommendation: 'proceed' });
  const dangers = [chooseResult(running.airbagLamp, 'fail'), recalled('campaigns')];
  expect(warningsAfter(...dangers, proceed)).toEqual(['safety', 'doNotDrive', 'unnamed']);
  expect(warningsAfter(readyToSign, ...dangers)).toEqual([]);
  expect(warningsAfter(readyToSign, recalled('campaigns', false), proceed)).toEqual([]);
});
