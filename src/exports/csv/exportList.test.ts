import { gasket, mounts, readyToSign, settings, VIN } from '../../../test/drafts';
import { readCsv } from '../../../test/readExports';
import { exported, RELEASED_IDS, upgradedPhone } from '../../../test/releases';
import { damageRows } from '../../../test/rowDamage';
import { startWith, testStorage } from '../../../test/testStorage';
import { type Edit, patchEntry } from '../../domain/inspection/edits';
import { entryOrBlank } from '../../domain/inspection/entries';
import { patchAnswer } from '../../domain/inspection/itemEdits';
import { LIST_FOLDER } from '../../storage/exportFolders';
import { deleteInspection } from '../../storage/inspections/deleteInspection';
import { signInspection } from '../../storage/inspections/signInspection';
import { startCorrection } from '../../storage/inspections/startCorrection';
import { CancelledError, progressOf } from '../../storage/progress';
import type { Storage } from '../../storage/storage';
import { exportList, inspectionsIn, type ListScope } from './exportList';

const EVERYTHING: ListScope = { kind: 'search', search: '' };

async function rowsOf(storage: Storage, scope: ListScope = EVERYTHING) {
  const { path } = await exportList(storage, scope, progressOf({}));
  return readCsv(await storage.services.files.read(path));
}

async function signedWith(storage: Storage, edits: Edit[] = []) {
  const id = await startWith(storage, [readyToSign, ...edits]);
  await signInspection(storage, id, settings);
  return id;
}

it('gives a vehicle one row, marks a draft and keeps typed text as text', async () => {
  const storage = await testStorage();
  await signedWith(storage, [
    patchEntry('details', {
      clientName: '=HYPERLINK("x"), Inc.',
      stockNumber: '0077',
      odometer: 88_200,
      askingPrice: 19_900,
      overrides: { model: 'Civic' },
    }),
    patchAnswer(gasket, { result: 'fail', estimate: 300 }),
    patchAnswer(mounts, { result: 'fail', severity: 'safety' }),
  ]);
  await startWith(storage);
  const [draft, signed] = await rowsOf(storage);
  expect(draft).toMatchObject({ status: 'DRAFT', score: '', odometer: '', estimate_usd: '' });
  expect(signed).toEqual({
    date: '2025-06-15 10:30',
    status: 'Signed',
    stock_number: "'0077",
    vin: VIN,
    year: '2019',
    make: 'Honda',
    model: 'Civic',
    odometer: '88200',
    odometer_unit: 'mi',
    client: `'=HYPERLINK("x"), Inc.`,
    asking_price_usd: '19900',
    score: '62.5',
    coverage_percent: '20',
    safety_findings: '1',
    major_findings: '0',
    moderate_findings: '1',
    minor_findings: '0',
    estimate_usd: '300',
    priced_findings: '1',
    recommendation: 'Negotiate',
    worst_findings: 'Mounts: failed; Gasket: failed',
    note: '',
  });
  expect(await rowsOf(storage, { kind: 'search', search: '#0077' })).toEqual([signed]);
});

it('counts whole days, today among them', async () => {
  const storage = await testStorage();
  for (const daysAgo of [30, 29, 7, 6, 1, 0]) {
    storage.services.clock.now = () => new Date(2025, 5, 15 - daysAgo, daysAgo % 2 ? 23 : 0, 30);
    await startWith(storage);
  }
  const counts = (['today', 'week', 'month'] as const).map(
    async (kind) => (await inspectionsIn(storage, { kind })).length,
  );
  expect(await Promise.all(counts)).toEqual([1, 3, 5]);
  const { name } = await exportList(storage, { kind: 'week' }, progressOf({}));
  expect(name).toBe('Inspections_2025-06-09_2025-06-15.csv');
});

it('gives a corrected vehicle one row, the original’s until the correction is signed', async () => {
  const storage = await testStorage();
  const original = await signedWith(storage, [patchEntry('details', { clientName: 'Whitfeild' })]);
  const { id } = await startCorrection(storage, original, 'A typo.', progressOf({}));
  storage.inspections.edit(id, patchEntry('details', { clientName: 'Whitfield' }));
  expect(await rowsOf(storage)).toMatchObject([{ status: 'Signed', client: 'Whitfeild' }]);
  expect(await rowsOf(storage, { kind: 'search', search: 'Whitfield' })).toMatchObject([
    {
      status: 'DRAFT',
      client: 'Whitfield',
      note: expect.stringMatching(/^An unsigned correction/),
    },
  ]);
  storage.inspections.edit(id, readyToSign);
  await signInspection(storage, id, settings);
  for (const search of ['', 'Whitfeild']) {
    expect(await rowsOf(storage, { kind: 'search', search })).toMatchObject([
      {
        status: 'Signed',
        client: 'Whitfield',
        note: expect.stringMatching(/^Replaces the report/),
      },
    ]);
  }
  await deleteInspection(storage, id);
  expect(await rowsOf(storage)).toEqual([]);
});

it('takes a blank model from the addendum, and says so', async () => {
  const storage = await testStorage();
  const decode = { ...entryOrBlank({}, 'decode'), fields: { model: 'Civic' } };
  await storage.inspections.update(await signedWith(storage), () => [
    { kind: 'addendum', addendum: { decode } },
  ]);
  expect(await rowsOf(storage)).toMatchObject([
    { model: 'Civic', note: 'The year, make or model was looked up after signing.' },
  ]);
});

it.each([
  ["UPDATE signed_records SET record = '{'", 'Unreadable', /2019 Honda could not be read/],
  ["UPDATE signed_records SET record = record || ' '", 'Altered after signing', /^$/],
  ["UPDATE inspections SET summary = '{'", 'Signed', /^$/],
])('keeps the row after %s', async (damage, status, note) => {
  const storage = await testStorage();
  await signedWith(storage);
  expect(await rowsOf(await damageRows(storage, damage))).toMatchObject([
    { status, vin: VIN, note: expect.stringMatching(note) },
  ]);
});

it('agrees with each inspection’s own CSV on release 1’s phone', async () => {
  const storage = await upgradedPhone('format-1');
  const rows = await rowsOf(storage);
  expect(rows).toHaveLength(RELEASED_IDS.length);
  for (const [index, { id }] of (await inspectionsIn(storage, EVERYTHING)).entries()) {
    const own = readCsv(await exported(storage, id, 'data'));
    const figure = (name: string) => own.find((row) => row.name === name)!.figure;
    expect(rows[index]).toMatchObject({
      status: own[0].status,
      vin: own[0].vin,
      score: figure('Score'),
      odometer: figure('Odometer'),
      estimate_usd: figure('Repair estimates'),
    });
  }
});

it('leaves no file after a cancel, or once an inspection in it is deleted', async () => {
  const storage = await testStorage();
  const id = await signedWith(storage);
  await startWith(storage);
  const cancelling = async (fraction: number) => {
    if (fraction > 0) throw new CancelledError();
  };
  await expect(exportList(storage, EVERYTHING, cancelling)).rejects.toThrow(CancelledError);
  expect(await storage.services.files.list(LIST_FOLDER)).toEqual([]);
  await rowsOf(storage);
  await deleteInspection(storage, id);
  expect(await storage.services.files.list(LIST_FOLDER)).toEqual([]);
});
