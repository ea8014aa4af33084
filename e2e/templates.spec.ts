import { extractText } from 'unpdf';
import { countItems } from '../src/domain/templates/template';
import type { Inspector } from './support/inspector';
import {
  openRows,
  openTab,
  storedTemplates,
  storeLongList,
  storeTemplateRow,
} from './support/templateSteps';
import { expect, test } from './support/test';
import { pickDepths } from './support/wheels';

async function storedSection(app: Inspector, title: string) {
  const [template] = await storedTemplates(app);
  return template!.sections.find((section) => section.title === title)!;
}

async function fillFields(app: Inspector, fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) await app.field(label).fill(text);
}

test.beforeEach(({ app }) => openTab(app, 'Templates'));

test('a template built from nothing survives a restart and grades an inspection', async ({
  app,
}) => {
  await app.tap('New template');
  await app.tap('Create');
  await expect(app.text('This can’t be empty.')).toBeVisible();
  await app.field('Template name').fill(' Fleet van ');
  await app.option('Pickup').click();
  await app.tap('Create');
  await app.tap('Add section');
  await fillFields(app, { 'Section title': 'Wheels', 'Section weight': '1,75' });
  await app.tap(/^Increase Section weight/);
  await app.option('Tires').click();
  await app.tap('Add item');
  await app.option('Measure').click();
  await openRows(app, 'Fail limits', 'Severity, hint');
  await app.option('Major').click();
  await fillFields(app, {
    'Item label': 'Pressure',
    Unit: 'kPa',
    Min: '400',
    Max: '450,5',
    'Fails under': '300',
    'Plausible to': '1,000',
    'Separate readings': 'Left, Right',
    Major: '12',
    Hint: 'Cold. ',
    'Quick notes, one a line': 'Low\n\n Valve leaks ',
  });

  await app.relaunch();
  await app.start('Fleet van');
  expect(await storedTemplates(app)).toMatchObject([{ name: 'Fleet van', vehicleClass: 'pickup' }]);
  expect(await storedSection(app, 'Wheels')).toMatchObject({
    weight: 2,
    role: 'tires',
    items: [
      {
        pass: { min: 400, max: 450.5 },
        plausible: { max: 1000 },
        hint: 'Cold.',
        quickNotes: ['Low', 'Valve leaks'],
      },
    ],
  });
  await app.openSection('Wheels');
  await expect(app.text('400 to 450.5 kPa')).toBeVisible();
  await app.enterFigure('Pressure, Left', '250');
  await app.back();
  await expect(app.score).toHaveAccessibleName(/^Score 76\.0/);
});

test('a compared measure outlasts a retyped unit and an undone deletion, and grades', async ({
  app,
}) => {
  await app.tap('New template');
  await app.field('Template name').fill('Battery lane');
  await openRows(app, 'Create', 'Add section', 'Add item');
  await app.option('Measure').click();
  await fillFields(app, { 'Item label': 'Rating', Unit: 'A' });
  await openRows(app, 'More rules');
  await app.page.getByRole('checkbox', { name: 'For reference only' }).click();
  await expect(app.field('Min')).toBeHidden();

  await app.tap('Add item');
  await app.option('Measure').click();
  await fillFields(app, { 'Item label': 'Cranking amps', Unit: 'A' });
  await openRows(app, 'More rules', 'Compare with');
  await expect(app.button(/^Odometer/, app.dialog)).toBeHidden();
  await app.tap(/^Rating/, app.dialog);
  await app.field('Min (%)').fill('75%');
  await expect(app.text('This figure can never fail')).toBeVisible();
  await app.field('Fails under (%)').fill('60');
  await openRows(app, 'Valid only when', 'Model year');
  await app.field('From').fill('1990');
  const rule = app.text('percent of “Rating” passes at 75% or higher, fails under 60%');
  const loss = app.text('“Cranking amps” lost a comparison or condition');
  await expect(app.text('Valid only when the model year is 1990 or higher.')).toBeVisible();
  await app.field('Unit').clear();
  await expect(loss).toBeVisible();
  await app.field('Unit').fill('A');
  await expect(loss).toBeHidden();
  await expect(rule).toBeVisible();

  await app.tap(/^Rating/, app.group('Rating'));
  await app.tap('Delete');
  await expect(loss).toBeVisible();
  expect((await storedSection(app, 'New section')).items).toMatchObject([{ comparison: null }]);
  await app.tap('Undo');
  await expect(app.group('Cranking amps')).toContainText('Against Rating');

  await app.relaunch();
  await app.start('Battery lane');
  await app.openSection('New section');
  await app.enterFigure('Rating', '750');
  await app.enterFigure('Cranking amps', '430');
  await app.back();
  await expect(app.score).toHaveAccessibleName(/^Score 95\.0/);
});

test('an invalid value gets a message, and the value from before stays stored', async ({ app }) => {
  await openRows(app, 'Sedan', 'Engine bay');
  await app.field('Section weight').fill('4');
  await expect(app.text('A weight is a number from 0 to 3.')).toBeVisible();
  expect(await storedTemplates(app)).toEqual([]);
  await app.field('Section weight').clear();
  await app.field('Section weight').pressSequentially('25');

  await openRows(app, 'Battery voltage at rest');
  await app.tap('Discard', app.dialog);
  for (const text of ['B', ' ']) await app.field('Item label').fill(text);
  await expect(app.text('This can’t be empty.')).toBeVisible();
  await app.field('Item label').fill('x'.repeat(201));
  await expect(app.text('limit of 200 characters')).toBeVisible();
  await fillFields(app, { Minor: '-1', Major: '12', Max: '12.2' });
  await expect(app.text('Points are a number from 0 to 100.')).toBeVisible();
  await expect(app.text('The minimum is above the maximum.')).toBeVisible();
  const { weight, items } = await storedSection(app, 'Engine bay');
  expect(weight).toBe(1.5);
  expect(items[1]).toMatchObject({
    label: 'Battery voltage at rest',
    penalty: { minor: 2, major: 12 },
    pass: { min: 12.4, max: null },
  });

  await app.field('Min').fill('12.1');
  expect((await storedSection(app, 'Engine bay')).items[1]!.pass).toEqual({ min: 12.1, max: 12.2 });
});

test('a unit and its limits are saved or refused together, and leaving asks', async ({ app }) => {
  const stored = async () =>
    (await storedSection(app, 'Cabin')).items.find(({ label }) => label === 'Steering free play');
  await openRows(app, 'Sedan', 'Cabin', 'Steering free play');
  await fillFields(app, { Max: '1.5', Unit: 'mm' });
  await expect(app.text('The limits were not converted')).toBeVisible();
  await fillFields(app, { Max: '25', Major: '12' });
  for (const wayOut of ['Close this item', 'Add item', 'Done', 'Back']) {
    await app.tap(wayOut);
    await expect(app.dialog).toContainText('Min and Max must stay within the fail limits.');
    await app.tap('Fix it', app.dialog);
  }
  expect(await stored()).toMatchObject({
    unit: 'in',
    fixedUnit: false,
    pass: { max: 1.5 },
    penalty: { major: 12 },
  });

  await openRows(app, 'Fail limits');
  await app.field('Fails over').clear();
  await expect(app.text('This figure can never fail')).toBeVisible();
  await fillFields(app, { 'Fails over': '50', 'Separate readings': 'Left, left' });
  await expect(app.text('can never fail')).toBeHidden();
  await openRows(app, 'Fail limits');
  await app.back();
  await expect(app.dialog).toContainText('Separate readings');
  await app.tap('Discard', app.dialog);
  await expect(app.button('Add section')).toBeVisible();
  expect(await stored()).toMatchObject({
    unit: 'mm',
    pass: { max: 25 },
    failOutside: { max: 50 },
    readings: [],
  });
});

test('a section titled Tires is the one Tires line of the score', async ({ app }) => {
  await app.tap('New template');
  await app.field('Template name').fill('Quick look');
  await app.tap('Create');
  for (const title of ['Tires in the trunk', 'Tires']) {
    await app.tap('Add section');
    await app.field('Section title').clear();
    await app.field('Section title').pressSequentially(title);
    await app.field('Section weight').fill('2');
    await app.tap('Done');
  }
  await app.relaunch();
  await app.start('Quick look');
  await app.openTool('Tires');
  await app.figure('Left front, outer').click();
  await pickDepths(app, 3, 3, 3);
  await app.back();
  await app.tap('Finish');
  await expect(app.group('Score breakdown').getByRole('button')).toHaveText([/^Tires5 × 2−10/]);
  expect(await storedSection(app, 'Tires')).toMatchObject({ role: 'tires' });
});

test('items, sections and templates are moved, duplicated and deleted with Undo', async ({
  app,
}) => {
  const labels = async () =>
    (await storedSection(app, 'Brakes')).items.map(({ label }) => label).slice(4);
  await openRows(app, 'Sedan', 'Brakes');
  await app.tap('Move Parking brake up');
  await app.tap('Dismiss');
  await openRows(app, 'Parking brake');
  await app.tap('Duplicate');
  await app.tap('Delete');
  expect(await labels()).toEqual(['Parking brake', 'Brake pedal']);
  await app.tap('Undo');
  expect(await labels()).toEqual(['Parking brake', 'Parking brake (copy)', 'Brake pedal']);

  await app.openFromMenu('Duplicate section');
  await app.tap('Move Brakes (copy) up');
  await openRows(app, 'Tires');
  await app.openFromMenu('Delete section');
  await expect(app.group('Tires')).toBeHidden();
  await app.tap('Undo');
  const [copy] = await storedTemplates(app);
  expect(copy!.sections.slice(7, 10)).toMatchObject([
    { title: 'Tires', role: 'tires' },
    { title: 'Brakes (copy)', role: null },
    { title: 'Brakes', role: 'brakes' },
  ]);

  await app.tap('Done');
  for (const option of ['Duplicate', 'Delete']) {
    await app.tap('Options for Sedan, hatch, SUV (copy)');
    await app.tap(option, app.dialog);
  }
  await expect(app.heading('Delete this template?')).toBeVisible();
  expect(await storedTemplates(app)).toHaveLength(2);
  await app.tap('Delete', app.dialog);
  expect(await storedTemplates(app)).toMatchObject([{ name: 'Sedan, hatch, SUV (copy 2)' }]);
  await app.tap('Undo');
  expect(await storedTemplates(app)).toHaveLength(2);
});

test('a starting template is cut to 32 items in a few taps', async ({ app }) => {
  const taps = await app.countTaps(async () => {
    await openRows(app, 'Sedan', 'Shorten the list');
    for (const name of ['All of History', 'All of Engine bay', 'Engine oil', 'Coolant']) {
      await app.page.getByRole('checkbox', { name, exact: true }).click();
      // The list draws its later rows as it scrolls.
      await app.page.mouse.wheel(0, 300);
    }
    await app.tap('Keep only 32');
  });
  expect(taps).toBe(7);
  await expect(app.text('Sedan · 4 sections · 29 items · +3 as needed')).toBeVisible();
  expect((await storedTemplates(app)).map(countItems)).toEqual([32]);
  expect(await storedTemplates(app)).toMatchObject([{ surveys: [] }]);
});

test('Back asks before it drops a selection', async ({ app }) => {
  await openRows(app, 'Sedan', 'Shorten the list');
  await app.page.getByRole('checkbox', { name: 'Working keys' }).click();
  await app.back();
  await app.tap('Cancel', app.dialog);
  await expect(app.button('Keep only 1')).toBeVisible();
  await app.back();
  await app.tap('Leave', app.dialog);
  await expect(app.button('Add section')).toBeVisible();
  expect(await storedTemplates(app)).toEqual([]);
});

test('a double tap adds one thing and leaves one screen', async ({ app }) => {
  await openRows(app, 'Sedan');
  for (const name of ['Add section', 'Add item', 'Done']) {
    await app.button(name).dblclick({ delay: 20 });
  }
  await expect(app.button('Add section')).toBeVisible();
  expect((await storedSection(app, 'New section')).items).toHaveLength(1);
});

test('a list of 2,000 items draws only what is near, and takes no more', async ({ app }) => {
  await storeLongList(app, 1999);
  await openTab(app, 'Templates');
  await openRows(app, 'Long list', 'Everything');
  await app.tap('Add item');
  await expect(app.field('Item label')).toBeInViewport();
  expect(await app.button(/^Move .* up$/).count()).toBeLessThan(80);
  await expect(app.button('Add item')).toBeDisabled();
  await expect(app.text('A template holds at most 2,000 items.')).toBeVisible();
  await app.tap('Duplicate');
  await expect(app.text('There is no room for that')).toBeVisible();
  expect((await storedTemplates(app)).map(countItems)).toEqual([2000]);
});

test('a damaged template hides no other, and can be deleted', async ({ app }) => {
  await storeLongList(app, 3);
  await storeTemplateRow(app, 'damaged', '{');
  await app.tap('New inspection');
  await expect(app.button(/^Long list/)).toBeVisible();
  await expect(app.text('1 template could not be read')).toBeVisible();
  await app.back();
  await openTab(app, 'Templates');
  await app.tap('Delete');
  await app.tap('Delete', app.dialog);
  await expect(app.text('could not be read')).toBeHidden();
  await expect(app.button(/^Long list/)).toBeVisible();
  expect(await storedTemplates(app)).toMatchObject([{ name: 'Long list' }]);
});

test('acceptance 10: a signed inspection is locked, and its template no longer reaches it', async ({
  app,
}) => {
  const printedReport = async () => {
    const { bytes } = await app.receive('Share full report');
    return (await extractText(new Uint8Array(bytes), { mergePages: true })).text;
  };
  await openRows(app, 'Sedan', 'Shorten the list');
  await app.page.getByRole('checkbox', { name: 'All of Engine bay' }).click();
  await app.tap(/^Keep only/);
  await app.field('Template name').fill('Trade-in');
  await app.tap('Done');
  await app.relaunch();
  await app.start('Trade-in');
  await app.openSection('Engine bay');
  await app.answer('Engine mounts', 'Fail');
  await app.back();
  await app.sign();
  const signed = await printedReport();
  expect(signed).toMatch(/Engine mounts/);
  expect(signed).toContain('92.5');

  await app.back();
  await app.openSection('Engine bay');
  await expect(app.option('Pass')).toHaveCount(0);
  await app.text('Engine mounts').click();
  await expect(app.text('Signed – locked')).toBeVisible();
  await app.tap('Dismiss');
  await app.back();
  await app.back();

  await openTab(app, 'Templates');
  await openRows(app, 'Trade-in', 'Engine bay');
  await app.field('Section weight').fill('3');
  await openRows(app, 'Engine mounts');
  await fillFields(app, { 'Item label': 'Motor mounts', Moderate: '9' });
  expect((await storedSection(app, 'Engine bay')).items[5]!.label).toBe('Motor mounts');
  await app.tap('Done');
  await app.tap('Done');

  const reopenAndPrint = async () => {
    await app.relaunch();
    await app.text('Signed').click();
    await app.tap('Exports');
    return printedReport();
  };
  expect(await reopenAndPrint()).toBe(signed);

  await app.back();
  await app.back();
  await openTab(app, 'Templates');
  await app.tap('Options for Trade-in');
  await app.tap('Delete', app.dialog);
  await app.tap('Delete', app.dialog);
  expect(await storedTemplates(app)).toEqual([]);
  expect(await reopenAndPrint()).toBe(signed);
});
