import fc from 'fast-check';
import {
  draftWith,
  gasket,
  mounts,
  oil,
  onceSigned,
  readyToSign,
  reportWith,
  settings,
  voltage,
} from '../../../test/drafts';
import { RELEASED_IDS, upgradedPhone } from '../../../test/releases';
import { readDraft } from '../../storage/inspections/readDraft';
import { readSigned } from '../../storage/inspections/readInspection';
import { DEFECT_SEVERITIES } from '../basics/defects';
import { SEVERITIES } from '../basics/severity';
import type { Subject } from '../basics/subject';
import { tread } from '../basics/tread';
import { settle } from '../inspection/consequences';
import {
  applyChanges,
  type Edit,
  patchEntry,
  patchPhoto,
  removeSubject,
} from '../inspection/edits';
import { addOneOffItem, patchAnswer, recordFigure } from '../inspection/itemEdits';
import { addPin } from '../inspection/pinEdits';
import { writeRecord } from '../record/signedRecord';
import { newItem } from '../templates/template';
import { baselineSchema } from '../inspection/baseline';
import type { Mark } from '../topics/photos/marks';
import { buildReport } from './buildReport';
import { baselineOf, changesSince } from './changes';
import type { Report } from './report';

const ARROW: Mark = { shape: 'arrow', color: 'red', from: { x: 0, y: 0 }, to: { x: 1, y: 1 } };
const LATER = '2025-06-15T14:00:00-04:00';

function photo(id: string, subject: Subject): Edit {
  const file = { takenAt: LATER, sha256: id, bytes: 1, width: 4, height: 3, imported: false };
  const blank = { marks: [], caption: '', deleted: false, sequence: id.charCodeAt(0) };
  return () => [{ kind: 'photo', photo: { id, subject, ...file, ...blank } }];
}

function stored(report: Report) {
  return baselineSchema.parse(JSON.parse(JSON.stringify(baselineOf(report))));
}

const ORIGINAL = [
  readyToSign,
  patchEntry('details', { clientName: 'Whitfeild' }),
  patchAnswer(gasket, { result: 'fail', note: 'Seeps.', estimate: 300 }),
  recordFigure(voltage, 0, 12.6),
  addPin('dent', 'sedan', { x: 0.5, y: 0.2 }),
  photo('a', 'item:gasket'),
  photo('b', 'item:gasket'),
];

function changesBy(edits: Edit[], earlier: Edit[] = []) {
  const original = [...ORIGINAL, ...earlier];
  return changesSince(
    stored(onceSigned(reportWith(original))),
    reportWith([...original, ...edits]),
  );
}

it('lists a corrected name, and nothing else', () => {
  expect(
    changesBy([
      patchEntry('details', { clientName: 'Whitfield' }),
      patchEntry('signoff', { signature: '' }),
    ]),
  ).toEqual(['Client: Whitfeild → Whitfield']);
});

it('puts the worst first, gives a subject one line and ignores the renumbering', () => {
  expect(
    changesBy([
      recordFigure(voltage, 0, 12.7),
      removeSubject('pin:dent'),
      patchEntry('signoff', { recommendation: 'walk_away' }),
      patchAnswer(gasket, { estimate: 450, note: 'Drips.' }),
      patchAnswer(mounts, { result: 'fail', severity: 'safety' }),
    ]),
  ).toEqual([
    'Finding added: Mounts: failed (safety); Not inspected → Fail',
    'Finding removed: Hood: damage (minor)',
    'Recommendation: Negotiate → Walk away',
    'Score: 88.5 → 62.5',
    'Gasket: estimate $300 → $450; note “Seeps.” → “Drips.”',
    'Voltage: figure 12.6 V → 12.7 V',
  ]);
});

it('says what became of photos', () => {
  expect(
    changesBy([
      patchPhoto('a', { subject: 'item:mounts', marks: [ARROW], caption: 'Torn' }),
      patchPhoto('b', { deleted: true }),
      photo('c', 'item:oil'),
      photo('d', 'item:oil'),
    ]),
  ).toEqual([
    'Photo moved: Gasket → Mounts',
    'Photo marks added: Mounts',
    'Photo caption, Mounts: none → “Torn”',
    'Photo added: Engine oil (×2)',
    'Photo removed: Gasket',
  ]);
});

it('shows a long note where it differs', () => {
  const note = (side: string) =>
    patchAnswer(gasket, { note: `${'Wet. '.repeat(900)}On the ${side}. ${'Wet. '.repeat(900)}` });
  const [line] = changesBy([note('right')], [note('left')]);
  expect(line).toMatch(/^Gasket: note “….*On the left.*…” → “….*On the right.*…”$/);
  expect(line.length).toBeLessThan(200);
});

it('lists lookups that were taken in, and another inspector', () => {
  const fetched = { state: 'done', source: 'Sample', fetchedAt: LATER } as const;
  const draft = draftWith([
    ...ORIGINAL,
    patchEntry('decode', { ...fetched, fields: { year: '2019', make: 'Honda', model: 'Civic' } }),
    patchEntry('recalls', { ...fetched, searched: ['2019 Honda Civic'] }),
  ]);
  const report = buildReport(draft, { ...settings, inspectorName: 'Ana' });
  expect(changesSince(stored(reportWith(ORIGINAL)), report)).toEqual([
    'Model: none → Civic',
    expect.stringMatching(/^VIN lookup: .* → fetched Jun 15, 2025, 2:00 PM$/),
    expect.stringMatching(/^Recalls: .* → None found/),
    'Inspector: Sample inspector → Ana',
  ]);
});

it('finds no change between each of release 1’s records and its own entries', async () => {
  const storage = await upgradedPhone('format-1');
  const asSigned = { ...storage.preferences.getState().settings, businessTerms: '' };
  for (const id of RELEASED_IDS.filter((one) => one.endsWith('signed'))) {
    const { report } = (await readSigned(storage, id))!.record;
    const draft = await readDraft(storage, id, report.createdAt);
    const copy = buildReport(draft, asSigned);
    expect([id, changesSince(stored(report), copy)]).toEqual([id, []]);
  }
});

const one = fc.constantFrom;
const words = one('', 'Worn.', 'Bent.');
const figures = one(null, 8, 12.2, 90);
const remarks = { note: words, estimate: one(null, 0, 90) };
const flagged = {
  defects: fc.subarray(Object.keys(DEFECT_SEVERITIES).slice(0, 3)),
  ...remarks,
  severityChoice: one(
    null,
    ...SEVERITIES.map((severity) => ({ flag: '', severity, raised: true })),
  ),
};
const answer = {
  ...remarks,
  result: one(null, 'advisory', 'fail', 'na'),
  severity: one(...SEVERITIES),
  figures: fc.tuple(figures),
  figureUnit: one('', 'mm'),
  skipReason: words,
};
const depths = one(null, tread(2, '32nds'), tread(7, '32nds'), tread(5, 'mm'));
const FIELDS: Record<string, Record<string, fc.Arbitrary<unknown>>> = {
  identity: { vin: one('2HGFC2F61KH541938', '1FT7W2B65GEA12345'), vinSource: one('scan', 'typed') },
  details: {
    clientName: words,
    location: words,
    stockNumber: words,
    askingPrice: figures,
    odometer: figures,
    overrides: one({}, { make: 'Honda' }, { model: 'Fit', engine: '1.5 L' }),
  },
  facts: { chosen: one({}, { body: 'suv' }, { power: 'diesel' }), drumAxles: one([], ['rear']) },
  signoff: { recommendation: one('proceed', 'walk_away'), reason: words },
  'item:gasket': answer,
  'item:voltage': answer,
  [`item:${oil.id}`]: { ...answer, level: one('low', 'ok'), condition: one('clean', 'notChecked') },
  'tire:lf': { ...flagged, outer: depths, inner: depths, dot: one('', '0112', '2224') },
  'tire:spare': { center: depths, notFitted: fc.boolean() },
  'brake:rr': {
    ...flagged,
    padPct: one(null, 8, 60),
    padNotVisible: fc.boolean(),
    rotor: one(null, 'good', 'replace'),
    rotorMm: figures,
    rotorMinMm: figures,
  },
  'panel:hood': { ...flagged, microns: figures },
  'pin:dent': {
    ...remarks,
    x: one(0.4, 0.6),
    type: one('dent', 'rust'),
    severity: one(...SEVERITIES),
    size: one(null, { value: 2, unit: 'in' }),
  },
  scan: {
    typed: fc.subarray([
      { code: 'P0301', kind: 'stored' },
      { code: 'P0301', kind: 'pending' },
    ]),
    cleanElsewhere: fc.boolean(),
    noScanReason: words,
  },
  'code:P0301': flagged,
  'question:rust': { text: words, answer: words },
};
const photoIds = one('a', 'c');
const subjects = one<Subject[]>('item:gasket', 'tire:lf', 'scan');
const anyEdit = fc.oneof(
  ...Object.entries(FIELDS).flatMap(([key, fields]) =>
    Object.entries(fields).map(([field, values]) =>
      values.map((value) => patchEntry(key as 'details', { [field]: value })),
    ),
  ),
  fc.tuple(photoIds, subjects).map((taken) => photo(...taken)),
  ...Object.entries({
    subject: subjects,
    caption: words,
    marks: one([], [ARROW]),
    deleted: fc.boolean(),
  }).map(([field, values]) =>
    fc
      .tuple(photoIds, values as fc.Arbitrary<unknown>)
      .map(([id, value]) => patchPhoto(id, { [field]: value })),
  ),
  one<Edit[]>(removeSubject('pin:dent'), (draft) =>
    addOneOffItem(
      draft.template.sections[0].id,
      newItem({ id: 'winch', label: 'Winch', kind: 'check' }),
    )(draft),
  ),
);

function issued(draft: ReturnType<typeof draftWith>) {
  const report = buildReport(draft, settings);
  return { report, record: writeRecord(report, LATER) };
}

it('lists a change exactly when an edit alters the record', () => {
  fc.assert(
    fc.property(fc.array(anyEdit, { minLength: 10, maxLength: 25 }), (edits) => {
      let draft = draftWith(ORIGINAL);
      let before = issued(draft);
      for (const edit of edits) {
        draft = applyChanges(draft, settle(draft, edit, settings).changes);
        const after = issued(draft);
        const changes = changesSince(baselineOf(before.report), after.report);
        if (after.record === before.record) expect(changes).toEqual([]);
        else if (changes.length === 0)
          expect(JSON.parse(after.record)).toEqual(JSON.parse(before.record));
        before = after;
      }
    }),
    { numRuns: 40 },
  );
});
