import fc from 'fast-check';
import { gasket, mounts, readyToSign, settings } from '../../../test/drafts';
import { exporting } from '../../../test/exporting';
import { readCsv, readZip, sha256 } from '../../../test/readExports';
import { damageRows, relaunch, zeroLeaf } from '../../../test/rowDamage';
import { startWith, takePhoto, testStorage } from '../../../test/testStorage';
import { patchEntry } from '../../domain/inspection/edits';
import { chooseResult } from '../../domain/inspection/itemEdits';
import { acceptLosses, uncheckedLosses } from '../../domain/inspection/losses';
import { reportOf } from '../../domain/record/inspection';
import { DamagedRecordError, NewerRecordError } from '../../domain/record/signedRecord';
import { convertTemplate } from '../../domain/templates/convertTemplate';
import { rebuildTemplate } from '../../domain/templates/rebuildTemplate';
import { startingTemplates } from '../../domain/templates/starting';
import { Exporter } from '../../exports/exporter';
import { describeLoss } from '../../i18n/describeLoss';
import { deleteInspection } from './deleteInspection';
import { listInspections } from './listing';
import { signInspection } from './signInspection';

const list = (storage, page = 0) => listInspections(storage.database.query, '', page);

async function named(storage, id) {
  const draft = await storage.inspections.open(id);
  return uncheckedLosses(draft).map((loss) => describeLoss(loss, reportOf(draft, settings)).title);
}

async function signedThen(sql: string, params: string[] = []) {
  const { storage, id, sign } = await exporting();
  await sign();
  return { id, storage: await damageRows(storage, sql, params) };
}

describe('a signed inspection', () => {
  it('with one letter changed says so on every row of the CSV and the manifest', async () => {
    const { storage, id } = await signedThen(
      "UPDATE signed_records SET record = replace(record, 'Gasket', 'Basket')",
    );
    expect(await storage.inspections.open(id)).toMatchObject({ altered: true });
    const bytesOf = async (kind) =>
      storage.services.files.read((await new Exporter(storage, null).make(id, kind)).files[0].path);
    const csv = readCsv(await bytesOf('data'));
    const { manifest } = await readZip(await bytesOf('photos'));
    const statuses = new Set([...csv, ...manifest].map(({ status }) => status));
    expect([...statuses]).toEqual(['Altered after signing']);
    expect(JSON.stringify(csv)).toContain('which the record no longer matches');
    expect(manifest).toMatchObject([{ file: 'record.json', condition: 'altered' }]);
  });

  const newer = '{"format":99}';
  it.each([
    ['{"format":2,', 'f', DamagedRecordError],
    [newer, 'f', DamagedRecordError],
    [newer, sha256(Buffer.from(newer)), NewerRecordError],
  ])('stored as %s says why it is shut, and is listed and deleted', async (text, hash, error) => {
    const { storage, id } = await signedThen(
      'UPDATE signed_records SET record = ?, fingerprint = ?',
      [text, hash],
    );
    await expect(storage.inspections.open(id)).rejects.toThrow(error);
    expect(await list(storage)).toMatchObject([{ id, signed: true }]);
    await deleteInspection(storage, id);
    expect(await list(storage)).toEqual([]);
  });

  it('never reopens as a draft when its record is gone', async () => {
    const { storage, id } = await signedThen('DELETE FROM signed_records');
    await expect(storage.inspections.open(id)).rejects.toThrow(DamagedRecordError);
  });

  it('outlives its summary', async () => {
    const { storage, id } = await signedThen("UPDATE inspections SET summary = '{'");
    expect(await list(storage)).toMatchObject([{ id, signed: true, summary: null }]);
    expect(await storage.inspections.open(id)).toMatchObject({ altered: false });
  });

  it('outlives its addendum', async () => {
    const { storage, id } = await signedThen(
      "INSERT INTO addenda SELECT id, '', '{' FROM inspections",
    );
    expect(await storage.inspections.open(id)).toMatchObject({
      altered: false,
      addendumLost: true,
    });
  });
});

describe('a draft', () => {
  it('names an unreadable answer, keeps its text, and is not signed until that is known', async () => {
    let storage = await testStorage();
    const id = await startWith(storage, [
      readyToSign,
      chooseResult(gasket, 'fail'),
      chooseResult(mounts, 'pass'),
    ]);
    storage = await damageRows(
      storage,
      `UPDATE entries SET entry = '{"res' WHERE key = 'item:gasket'`,
    );
    expect((await storage.inspections.open(id)).entries['item:mounts'].result).toBe('pass');
    storage.inspections.edit(id, chooseResult(gasket, 'pass'));
    storage = await relaunch(storage);

    expect(await named(storage, id)).toEqual(['The answer to Gasket could not be read']);
    expect((await storage.inspections.open(id)).entries).toMatchObject({
      'item:gasket': { result: 'pass' },
      'lost:item:gasket': { text: '{"res' },
    });
    await expect(signInspection(storage, id, settings)).rejects.toThrow('Check it first');
    storage.inspections.edit(id, acceptLosses);
    await signInspection(storage, id, settings);
  });

  it('rebuilds a photo’s row', async () => {
    let storage = await testStorage();
    const id = await startWith(storage);
    await takePhoto(storage, id, 'item:gasket');
    const { photos } = await storage.inspections.open(id);
    storage = await damageRows(
      storage,
      `UPDATE photos SET details = replace(details, '"width"', '"wid')`,
    );
    expect((await storage.inspections.open(id)).photos).toEqual(photos);
    expect(await named(storage, id)).toEqual(['A photo of Gasket had to be rebuilt']);
  });

  it('rebuilds its template from its answers when no text is left', async () => {
    let storage = await testStorage();
    const source = startingTemplates.find(({ id }) => id.includes('motorcycle'));
    const id = await startWith(storage, [patchEntry('tire:front', { note: 'Cupped' })], source);
    const { template } = await storage.inspections.open(id);
    storage = await damageRows(storage, "UPDATE frozen_templates SET template = '{'");
    expect((await storage.inspections.open(id)).template).toEqual(template);
    expect(await named(await relaunch(storage), id)).toEqual(['The checklist had to be rebuilt']);
  });

  it('gets back its template in its own units, whichever letter is lost', () => {
    fc.assert(
      fc.property(fc.constantFrom(...startingTemplates), fc.nat(), (source, place) => {
        const frozen = convertTemplate(source, 'metric');
        const text = JSON.stringify(frozen);
        const at = place % text.length;
        const damaged = `${text.slice(0, at)}\0${text.slice(at + 1)}`;
        expect(rebuildTemplate(damaged, [], startingTemplates, 'us')).toEqual(frozen);
      }),
      { numRuns: 20 },
    );
  });

  it.each([
    ['entries', true],
    ['sqlite_autoindex_entries_1', false],
  ])('opens around a zeroed page of %s', async (name, loses) => {
    let storage = await testStorage();
    const keys = Array.from({ length: 30 }, (_, index) => `item:i${index}` as const);
    const id = await startWith(
      storage,
      keys.map((key) => patchEntry(key, { note: 'x'.repeat(300) })),
    );
    storage = await zeroLeaf(storage, name, Number(loses));
    const draft = await storage.inspections.open(id);
    const lost = uncheckedLosses(draft).map(({ row }) => row);
    expect(lost.length > 0).toBe(loses);
    expect(lost.length).toBeLessThan(12);
    expect(keys.filter((key) => !draft.entries[key]).sort()).toEqual(lost.sort());
    await storage.queue.flush();
  });
});

it.each(['inspections', 'inspections_by_date'])(
  'lists around a zeroed page of %s',
  async (name) => {
    let storage = await testStorage();
    for (let count = 0; count < 12; count++) {
      await startWith(storage, [patchEntry('details', { location: 'x'.repeat(900) })]);
    }
    const before = await list(storage);
    storage = await zeroLeaf(storage, name);
    expect(await list(storage)).toEqual(before);
    for (const { id } of before) expect(await storage.inspections.open(id)).toMatchObject({ id });
  },
);
