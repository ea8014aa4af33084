import {
  backUp,
  everythingIn,
  phoneInUse,
  restore,
  unwatched,
  withSql,
} from '../../../test/backups';
import { gasket, settings } from '../../../test/drafts';
import { DISK_FAULTS, failAfter } from '../../../test/faults';
import { readCsv, readZip } from '../../../test/readExports';
import { exported, printedHtml, RELEASED_IDS, upgradedPhone } from '../../../test/releases';
import { damageRows, relaunch, zeroLeaf } from '../../../test/rowDamage';
import { startWith, testStorage } from '../../../test/testStorage';
import { tread } from '../../domain/basics/tread';
import { patchEntry, patchPhoto } from '../../domain/inspection/edits';
import { entryOrBlank } from '../../domain/inspection/entries';
import { chooseResult } from '../../domain/inspection/itemEdits';
import { acceptLosses, uncheckedLosses } from '../../domain/inspection/losses';
import { mayBeAnotherVehicle } from '../../domain/inspection/otherVin';
import { reportOf } from '../../domain/record/inspection';
import { Exporter } from '../../exports/exporter';
import { CancelledError } from '../progress';
import { deleteInspection } from './deleteInspection';
import { listInspections, PAGE_SIZE } from './listing';
import { readInspection } from './readInspection';
import { DamagedPhotosError, signInspection } from './signInspection';
import { startCorrection } from './startCorrection';

const client = (clientName) => patchEntry('details', { clientName });
const begin = async (storage, id) => (await startCorrection(storage, id, 'A typo', unwatched)).id;

async function sign(storage, id, edits = [], under = settings) {
  await storage.inspections.open(id);
  for (const edit of [...edits, patchEntry('signoff', { signature: 'M0 0L90 90L200 0' })])
    storage.inspections.edit(id, edit);
  await signInspection(storage, id, under);
  return id;
}

const correct = async (storage, id, edits) => sign(storage, await begin(storage, id), edits);
const report = async (storage, id) => reportOf(await storage.inspections.open(id), settings);

async function listed(storage, search = '', page = 0) {
  const rows = await listInspections(storage.database.query, search, page);
  return rows.map(({ id, earlier }) => [id, ...earlier.map((one) => one.id)]);
}

async function chainOfThree() {
  const { storage, signed: first, draft } = await phoneInUse('Whitfeild');
  await deleteInspection(storage, draft);
  const second = await correct(storage, first, [client('Witfield')]);
  const third = await correct(storage, second, [client('Whitfield')]);
  return { storage, first, second, third };
}

it('changes nothing in a format-1 report, whatever the settings have become', async () => {
  const storage = await upgradedPhone('format-1');
  const today = {
    ...settings,
    inspectorName: 'Someone else',
    businessName: 'A new business',
    units: 'metric',
    treadThreshold: tread(8, 'mm'),
    motorcycleTreadThreshold: tread(5, 'mm'),
  };
  storage.preferences.setState({ settings: today });
  const kept = (one) => ({
    ...Object.fromEntries(
      'score coverage estimate createdAt limits drawings inspector business'
        .split(' ')
        .map((key) => [key, one[key]]),
    ),
    figures: one.sections.flatMap(({ items }) =>
      items.map(({ outcome, readings }) => [outcome, readings.map(({ figure }) => figure)]),
    ),
    tread: one.tires.map(({ points }) => points),
    pads: one.brakes.map(({ padPct }) => padPct),
    paint: one.paint?.panels.map(({ microns }) => microns),
    pins: one.pins.map(({ drawing, x, y }) => [drawing, x, y]),
    // The copy numbers them in today's order.
    photos: new Set(one.photos.map(({ subject, sha256, marks }) => [subject, sha256, marks])),
  });
  for (const id of RELEASED_IDS.filter((name) => name.endsWith('signed'))) {
    const original = await storage.inspections.open(id);
    const hadAddendum = printedHtml(original).includes('Addendum of');
    const copy = await begin(storage, id);
    await expect(signInspection(storage, copy, today)).rejects.toThrow('no signature');
    const corrected = await report(storage, await sign(storage, copy, [], today));
    expect(kept(corrected)).toEqual(kept(original.record.report));
    expect(corrected.correction).toEqual({
      replacesId: id,
      replacesFingerprint: original.fingerprint,
      replacesSignedAt: original.record.signedAt,
      reason: 'A typo',
      changes: [],
      takesInAddendum: hadAddendum,
    });
    const printed = printedHtml(await storage.inspections.open(copy));
    expect(printed.includes('now part of the report')).toBe(hadAddendum);
    const replaced = { ...original, replacedAt: expect.any(String) };
    expect(await readInspection(storage, id)).toEqual(replaced);
  }
});

it('takes in the addendum, and goes on with a lookup that never finished', async () => {
  const { storage, signed } = await phoneInUse();
  const fields = { year: '2019', make: 'Honda', model: 'Civic' };
  const fetchedAt = '2025-06-15T12:00:00-04:00';
  const addendum = {
    decode: {
      ...entryOrBlank({}, 'decode'),
      state: 'done',
      fetchedAt,
      fields,
      facts: { body: 'sedan', power: 'diesel' },
    },
    recalls: { ...entryOrBlank({}, 'recalls'), state: 'queued' },
  };
  await storage.inspections.update(signed, () => [{ kind: 'addendum', addendum }]);
  const told = jest.fn();
  storage.inspections.onJobChange(told);
  const id = await begin(storage, signed);
  expect((await report(storage, id)).vehicle.title).toBe('2019 Honda Civic');
  expect((await report(storage, id)).correction.changes).toContainEqual(
    expect.stringContaining('Diesel'),
  );
  expect(told.mock.calls).toMatchObject([[id, { type: 'recalls' }]]);
  const draft = await readInspection(storage, id);
  expect(draft).toEqual(await storage.inspections.open(id));
  expect(mayBeAnotherVehicle(draft, '5YJ3E1EB4MF912345')).toBe(true);
});

it('opens the correction under way, and abandoning it leaves the original as it was', async () => {
  const { storage, signed, draft } = await phoneInUse();
  const before = [
    await readInspection(storage, signed),
    await listInspections(storage.database.query, '', 0),
  ];
  const [id, again] = await Promise.all([begin(storage, signed), begin(storage, signed)]);
  expect(again).toBe(id);
  expect((await listed(storage)).flat().sort()).toEqual([id, signed, draft].sort());
  await deleteInspection(storage, id);
  expect([
    await readInspection(storage, signed),
    await listInspections(storage.database.query, '', 0),
  ]).toEqual(before);
  expect((await everythingIn(storage)).damage).toEqual([null, null]);
});

it('lists a chain once, under its newest, and finds it by any of its names', async () => {
  const { storage, first, second, third } = await chainOfThree();
  expect((await report(storage, third)).correction.changes).toEqual([
    'Client: Witfield → Whitfield',
  ]);
  for (const search of ['', 'whitfield', 'honda whitfeild'])
    expect(await listed(storage, search)).toEqual([[third, second, first]]);
  expect(await listed(storage, 'nobody')).toEqual([]);
  expect(await begin(storage, first)).toBe(third);
  for (let count = 0; count < PAGE_SIZE; count++) await startWith(storage);
  expect(await listed(storage, '', 1)).toEqual([[third, second, first]]);
});

it.each([0, 1, 2])('keeps the rest whole and replaced when report %i is deleted', async (gone) => {
  const { storage, first, second, third } = await chainOfThree();
  const chain = [third, second, first];
  await deleteInspection(storage, chain.splice(gone, 1)[0]);
  expect(await listed(storage)).toEqual([chain]);
  expect((await everythingIn(storage)).damage).toEqual([null, null]);
  for (const id of chain)
    expect(!!(await readInspection(storage, id)).replacedAt).toBe(id !== third);
  const fourth = await correct(storage, chain[0]);
  expect(await listed(storage)).toEqual([[fourth, ...chain]]);
});

it('marks the exports of a replaced report, even one that was made before', async () => {
  const { storage, signed } = await phoneInUse();
  const exporter = new Exporter(storage, null);
  await exporter.make(signed, 'data');
  await correct(storage, signed);
  const [file] = (await exporter.make(signed, 'data')).files;
  expect(file.name).toMatch(/^REPLACED_/);
  const rows = readCsv(await storage.services.files.read(file.path));
  const { manifest } = await readZip(await exported(storage, signed, 'photos'));
  expect(new Set([...rows, ...manifest].map(({ status }) => status))).toEqual(
    new Set(['Replaced']),
  );
  expect(manifest.map(({ condition }) => condition)).toEqual(['intact', 'intact']);
  expect(printedHtml(await storage.inspections.open(signed))).toContain('Replaced by a correction');
});

it.each(DISK_FAULTS)('leaves nothing behind when any write fails with "%s"', async (fault) => {
  let { storage, signed, draft } = await phoneInUse();
  storage = await relaunch(storage);
  const before = await everythingIn(storage);
  for (let writes = 0; ; writes++) {
    const repair = failAfter(storage.services, writes, fault);
    const id = await begin(storage, signed).catch(() => null);
    repair();
    if (id) return expect(writes).toBeGreaterThan(5);
    storage = await relaunch(storage);
    expect(await everythingIn(storage)).toEqual(before);
    const folders = await storage.services.files.list(`${storage.folder}/photos`);
    expect(folders.sort()).toEqual([signed, draft].sort());
  }
});

it('removes the copied photos when it is cancelled', async () => {
  const { storage, signed } = await phoneInUse();
  const before = await everythingIn(storage);
  const cancelAtEnd = (done) =>
    done < 1 ? Promise.resolve() : Promise.reject(new CancelledError());
  await expect(startCorrection(storage, signed, 'Why', cancelAtEnd)).rejects.toThrow(
    CancelledError,
  );
  expect(await everythingIn(storage)).toEqual(before);
  expect(await storage.services.files.list(`${storage.folder}/photos`)).toHaveLength(2);
});

describe('damage', () => {
  it('refuses an altered record', async () => {
    const { storage: sound, signed } = await phoneInUse();
    const storage = await damageRows(
      sound,
      "UPDATE signed_records SET record = replace(record, 'Sample client', 'Other')",
    );
    await expect(begin(storage, signed)).rejects.toThrow('altered');
  });

  it('names an answer that cannot be read, and lists what takes its place', async () => {
    const { storage: sound, signed: first } = await phoneInUse();
    const signed = await correct(sound, first, [chooseResult(gasket, 'fail')]);
    const storage = await damageRows(
      sound,
      "UPDATE entries SET entry = '{' WHERE key = 'item:gasket'",
    );
    const id = await begin(storage, signed);
    expect(uncheckedLosses(await readInspection(storage, id))).toMatchObject([
      { row: 'item:gasket' },
    ]);
    await expect(sign(storage, id)).rejects.toThrow('Check it first');
    expect((await report(storage, id)).correction.changes[0]).toMatch(/^Finding removed: Gasket/);
  });

  it('is not signed with a missing photo, and lists its removal', async () => {
    const { storage, signed } = await phoneInUse();
    const [photo] = (await report(storage, signed)).photos;
    await storage.services.files.remove(storage.photoFiles.original(signed, photo.id));
    const { id, damagedPhotos } = await startCorrection(storage, signed, 'Why', unwatched);
    expect(damagedPhotos).toBe(1);
    await expect(sign(storage, id)).rejects.toThrow(DamagedPhotosError);
    await sign(storage, id, [patchPhoto(photo.id, { deleted: true })]);
    expect((await report(storage, id)).correction.changes).toEqual(['Photo removed: Gasket']);
  });

  it.each([
    ['baseline', [expect.stringContaining('could not be listed')], 1],
    ['correction', undefined, 2],
  ])('claims no more than it knows without its %s row', async (key, changes, cards) => {
    const { storage: sound, signed } = await phoneInUse();
    const id = await begin(sound, signed);
    const storage = await damageRows(sound, `UPDATE entries SET entry = '{' WHERE key = '${key}'`);
    await sign(storage, id, [acceptLosses]);
    expect((await report(storage, id)).correction?.changes).toEqual(changes);
    expect(await listed(storage, 'sample client')).toHaveLength(cards);
  });

  it.each([null, 'chains', 'chains_in_order'])(
    'backs up and restores the chain, having lost: %s',
    async (page) => {
      const { storage, first, second, third } = await chainOfThree();
      const open = await begin(storage, third);
      const backup = await backUp(page ? await zeroLeaf(storage, page) : storage);
      const restored = await restore(await testStorage(), backup);
      expect(await listed(restored)).toEqual([[open], [third, second, first]]);
      expect(await begin(restored, third)).toBe(open);
    },
  );

  it('refuses a backup that passes a replaced report off as current', async () => {
    const { storage } = await chainOfThree();
    const backup = await withSql(await backUp(storage), 'UPDATE chains SET replaced_at = NULL');
    await expect(restore(await testStorage(), backup)).rejects.toThrow(/signed/i);
  });
});
