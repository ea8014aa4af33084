import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { everythingIn, restore } from '../../test/backups';
import { readCsv, readZip, sha256 } from '../../test/readExports';
import { exported, printedHtml, RELEASED_IDS, unzipped, upgradedPhone } from '../../test/releases';
import { testStorage } from '../../test/testStorage';
import { reportOf } from '../domain/record/inspection';
import { templateSchema } from '../domain/templates/template';
import { anchor } from '../exports/pdf/navigation';
import { listInspections } from '../storage/inspections/listing';
import { readTemplates } from '../storage/templates';

it('opens the sample inspection of format 1, signed and as a draft', async () => {
  const storage = await restore(await testStorage(), unzipped('format-1'));
  const { settings, damage } = await everythingIn(storage);
  expect([settings.inspectorName, damage]).toEqual(['Sample inspector', [null, null]]);

  const listed = await listInspections(storage.database.query, 'civic', 0);
  const [signed, draft] = await Promise.all(listed.map(({ id }) => storage.inspections.open(id)));
  expect(createHash('sha256').update(signed.recordJson).digest('hex')).toBe(signed.fingerprint);
  for (const report of [signed, draft].map((inspection) => reportOf(inspection, settings))) {
    expect(report).toMatchObject({
      score: 47.5,
      photos: [{ marks: [{ shape: 'arrow' }] }],
      scan: { codes: [{ code: 'P0456' }] },
      recalls: { state: 'done' },
    });
  }

  const [{ template }] = await storage.database.query('SELECT template FROM templates');
  expect(templateSchema.parse(JSON.parse(template)).name).toBe('Small');
});

/** Wording may improve from one release to the next. These may not change. */
const KEPT_COLUMNS = [
  'status',
  'type',
  'name',
  'reading',
  'result',
  'figure',
  'unit',
  'finding',
  'severity',
  'points_off',
  'estimate_usd',
  'note',
  'photos',
];

/** Only signing freezes the numbers of findings and photos. A draft's go by today's order. */
function keptCells(rows) {
  const cell = (row, column) =>
    ['finding', 'photos'].includes(column) && row.status === 'DRAFT'
      ? row[column].replace(/\d+/g, '#')
      : row[column];
  return rows.map((row) => KEPT_COLUMNS.map((column) => cell(row, column)).join(' | '));
}

/** Release 1 counted a typed code into the adapter's result. A signed record keeps that count. */
function withCodesApart(row) {
  const mixed = row.status === 'DRAFT' && row.result === '3 stored, 1 pending';
  return mixed ? { ...row, result: '1 code typed · Adapter: 2 stored, 1 pending' } : row;
}

const OPENINGS = [
  ['in place', upgradedPhone],
  ['restored', async (format) => restore(await testStorage(), unzipped(`${format}/backup`))],
];

describe.each(OPENINGS)('format 1, %s', (_how, open) => {
  it('gives the score, figures and finding numbers that release 1 gave', async () => {
    const storage = await open('format-1');
    for (const id of RELEASED_IDS) {
      const then = readCsv(readFileSync(`test/releases/format-1/${id}.csv`));
      const now = readCsv(await exported(storage, id, 'data'));
      expect([id, ...keptCells(now)]).toEqual([id, ...keptCells(then.map(withCodesApart))]);
    }
  });

  it('exports each signed record under its fingerprint, with its photos and numbers', async () => {
    const storage = await open('format-1');
    for (const id of RELEASED_IDS.filter((name) => name.endsWith('signed'))) {
      const then = readCsv(readFileSync(`test/releases/format-1/${id}.csv`));
      const fingerprint = then.find(({ name }) => name.startsWith('Fingerprint')).text;
      const score = Number(then.find(({ name }) => name === 'Score').figure);

      const { files, manifest } = await readZip(await exported(storage, id, 'photos'));
      expect(sha256(files['record.json'])).toBe(fingerprint);
      expect(manifest.map(({ condition }) => condition)).toEqual(Array(6).fill('intact'));

      const html = printedHtml(await storage.inspections.open(id));
      expect(html).toContain(fingerprint);
      expect(html).toContain(`>${score.toFixed(1)}<`);
      for (const { finding, name } of then.filter((row) => row.points_off)) {
        const headline = html
          .split(anchor(`finding-${finding}`).text)[1]
          .split('</h3>')[0]
          .split('>')
          .pop();
        expect(headline).not.toBe(name);
        for (const part of name.toLowerCase().split(', '))
          expect(headline.toLowerCase()).toContain(part);
      }
    }
  });
});

describe.each(OPENINGS)('format 2, %s', (_how, open) => {
  it('gives the figures that release 2 gave, and each record under its fingerprint', async () => {
    const storage = await open('format-2');
    for (const id of [...RELEASED_IDS, 'correction-signed', 'correction-draft']) {
      const then = readCsv(readFileSync(`test/releases/format-2/${id}.csv`));
      const now = readCsv(await exported(storage, id, 'data'));
      expect([id, ...keptCells(now)]).toEqual([id, ...keptCells(then)]);
      const { files, manifest } = await readZip(await exported(storage, id, 'photos'));
      const captioned = manifest.filter(({ caption }) => caption);
      expect(captioned.map(({ condition }) => condition)).toEqual(Array(6).fill('intact'));
      if (id.endsWith('draft')) continue;
      const fingerprint = then.find(({ name }) => name.startsWith('Fingerprint')).text;
      expect(sha256(files['record.json'])).toBe(fingerprint);
      expect(printedHtml(await storage.inspections.open(id))).toContain(fingerprint);
    }
    expect((await everythingIn(storage)).settings.businessLogo).toMatchObject({ width: 16 });
    expect(await readTemplates(storage)).toMatchObject({ templates: [{ name: 'Own list' }] });
  });
});
