import { sampleEdits } from '../../../dev/sample/sampleEdits';
import { reportWith, smallTemplate } from '../../../test/drafts';
import { exporting, HOSTILE_TEXTS } from '../../../test/exporting';
import { readCsv } from '../../../test/readExports';
import { type Edit, patchEntry } from '../../domain/inspection/edits';
import { addOneOffItem } from '../../domain/inspection/itemEdits';
import { allSubjects } from '../../domain/report/subjects';
import { sedan } from '../../domain/templates/starting/sedan';
import { newItem } from '../../domain/templates/template';
import { recallsSchema } from '../../domain/topics/recalls/recallsEntry';

async function rowsWith(edits: Edit[], template = smallTemplate) {
  const { bytesOf } = await exporting(edits, template);
  const rows = readCsv(await bytesOf('data'));
  return { rows, named: (name: string) => rows.filter((row) => row.name === name) };
}

test('a whole inspection has every subject, and its columns add up to the report', async () => {
  const edits = sampleEdits(new Date(2025, 5, 15));
  const report = reportWith(edits, sedan);
  const { rows, named } = await rowsWith(edits, sedan);
  const sum = (column: string) => rows.reduce((total, row) => total + Number(row[column]), 0);

  const subjects = allSubjects(report).filter(({ subject }) => !subject.startsWith('view:'));
  expect(subjects.filter(({ title, code }) => named(code ?? title).length === 0)).toEqual([]);
  expect(sum('points_off')).toBe(report.pointsOff);
  expect(sum('estimate_usd')).toBe(report.estimate.total);
  expect(named('Left front tire')).toMatchObject([
    { reading: 'Outer tread', figure: '3', unit: '32nds', result: 'Flagged', estimate_usd: '170' },
    { reading: 'Center tread', figure: '5', points_off: '' },
    { reading: 'Inner tread', figure: '6', points_off: '' },
    { reading: 'Age', figure: '60', unit: 'months', text: 'DOT 2220 · week 22 of 2020' },
  ]);
  expect(named('P0456')).toMatchObject([{ type: 'code', result: 'Pending' }]);
  expect(rows.filter(({ type }) => type === 'recall')).toHaveLength(2);
  expect(new Set(rows.map(({ status }) => status))).toEqual(new Set(['DRAFT']));
});

test('each labelled reading has a row, −34 is a number, and the points count once', async () => {
  const probe = newItem({
    id: 'probe',
    label: 'Freeze point',
    kind: 'measure',
    unit: '°F',
    pass: { min: null, max: -25 },
    readings: ['Tank', 'Radiator', 'Inverter'],
  });
  const { bytesOf } = await exporting([
    addOneOffItem('engine-bay', probe),
    patchEntry('item:probe', { figures: [-34, 0] }),
  ]);
  const bytes = await bytesOf('data');
  expect(bytes.toString()).toMatch(/^\uFEFFstatus,vin,.*\r\n/);
  expect(bytes.toString()).toContain(',-34,°F,');
  expect(readCsv(bytes).filter(({ name }) => name === 'Freeze point')).toMatchObject([
    { reading: 'Tank', figure: '-34', finding: '1', points_off: '3' },
    { reading: 'Radiator', figure: '0', finding: '1', points_off: '' },
    { reading: 'Inverter', figure: '', text: 'Not measured', points_off: '' },
  ]);
});

test.each([...HOSTILE_TEXTS, '0012', '4/32', '1E5'])('%j stays text', async (text) => {
  const { rows, named } = await rowsWith([
    addOneOffItem('engine-bay', newItem({ id: 'odd', label: text, kind: 'text' })),
    patchEntry('item:odd', { text, note: text, figures: [1], figureUnit: text }),
    patchEntry('details', { clientName: text }),
  ]);
  const cell = text.replace(/^[=+@\d-]/, "'$&");
  expect(named(cell)).toMatchObject([{ text: cell, note: cell, figure: '1', unit: cell }]);
  expect(named('Client')).toMatchObject([{ text: cell }]);
  expect(rows.flatMap(Object.values).filter((value) => /^[=+@-]/.test(value))).toEqual([]);
});

test('nothing passes that was not established', async () => {
  const { named } = await rowsWith([
    patchEntry('item:mounts', { skipReason: 'No lift' }),
    patchEntry('item:voltage', { figures: [12.1], result: 'pass' }),
    patchEntry('tire:lf', { outer: { mm: 6, unit: 'mm' } }),
    patchEntry('tire:rf', { dot: '2223' }),
    patchEntry('tire:spare', { notFitted: true }),
    patchEntry('brake:lr', { padNotVisible: true }),
  ]);
  const first = (name: string) => named(name)[0];
  expect(first('Mounts')).toMatchObject({
    result: 'Not inspected',
    detail: 'Not inspected: No lift',
  });
  expect(first('Voltage').detail).toContain('inspector’s call');
  expect(first('Left front tire')).toMatchObject({
    result: 'Partly measured',
    unit: 'mm',
    typical_limit: 'Min 4/32 (about 3.2 mm)',
  });
  expect(named('Right front tire').at(-1)).toMatchObject({
    reading: 'Age',
    result: 'Not inspected',
  });
  expect(named('Spare tire')).toMatchObject([{ result: 'Not fitted' }]);
  expect(first('Left rear brake')).toMatchObject({ result: 'Not inspected', text: 'Not visible' });
  expect(named('Right rear brake')).toMatchObject([
    { figure: '80', result: 'No flags' },
    { reading: 'Rotor', result: 'Not inspected' },
  ]);
  expect(first('Hood paint')).toMatchObject({ result: 'Not inspected', figure: '' });
  expect(first('Code scan').result).toBe('No scan recorded');
  expect(first('Recall search').detail).toContain('nothing is known about recalls');
});

test('recalls that came after signing are verbatim, and marked as an addendum', async () => {
  const { storage, id, sign, bytesOf } = await exporting();
  await sign();
  const campaign = {
    campaign: '20E012000',
    component: 'FUEL SYSTEM, GASOLINE',
    summary: 'The "low-pressure" pump,  in the tank,\nmay fail.',
    consequence: 'The engine can stall.',
    remedy: 'Dealers will replace it. ',
    reportDate: '2020-05-28',
    doNotDrive: true,
    parkOutside: false,
  };
  const recalls = recallsSchema.parse({
    state: 'done',
    source: 'Stand-in',
    fetchedAt: '2025-06-16T09:00:00-04:00',
    campaigns: [campaign],
    similar: [{ ...campaign, campaign: '21V000001' }],
  });
  await storage.inspections.update(id, () => [{ kind: 'addendum', addendum: { recalls } }]);

  const rows = readCsv(await bytesOf('data'));
  expect(rows.find(({ type }) => type === 'search')).toMatchObject({ status: 'Signed' });
  expect(rows.filter(({ type }) => type === 'recall')).toMatchObject([
    {
      status: 'Addendum',
      name: 'Campaign 20E012000',
      result: 'Do not drive',
      reading: campaign.component,
      text: campaign.summary,
      consequence: campaign.consequence,
      remedy: campaign.remedy,
      source: 'Stand-in',
      fetched_at: recalls.fetchedAt,
    },
    { status: 'Addendum', detail: expect.stringContaining('may be other models') },
  ]);
});

test('a severity that the inspector changed is marked, as in the PDF', async () => {
  const severityChoice = { flag: 'pad-worn-out', severity: 'minor' } as const;
  const { named } = await rowsWith([
    patchEntry('brake:lf', { padPct: 5, severityChoice }),
    patchEntry('brake:rf', { padPct: 5 }),
  ]);
  expect(named('Left front brake')[0]).toMatchObject({
    severity: 'Minor',
    detail: 'Pad at 5%; typical minimum 25%. The severity is the inspector’s call.',
  });
  expect(named('Right front brake')[0].detail).toBe('Pad at 5%; typical minimum 25%.');
});

it('names the shoe and the drum of an axle with drums', async () => {
  const { named } = await rowsWith([
    patchEntry('facts', { drumAxles: ['rear'] }),
    patchEntry('brake:lr', { padNotVisible: true }),
  ]);
  expect(named('Left rear brake')).toMatchObject([
    { reading: 'Shoe life', text: 'Drum not removed' },
    { reading: 'Drum' },
  ]);
});
