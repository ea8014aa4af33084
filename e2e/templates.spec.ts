import { extractText } from 'unpdf';
import { countItems } from '../src/domain/templates/template';
import {
  fillFields,
  openRows,
  openTab,
  storedSection,
  storedTemplates,
  storeLongList,
  storeTemplateRow,
} from './support/templateSteps';
import { expect, test } from './support/test';

test.beforeEach(({ app }) => openTab(app, 'Templates'));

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
  const { items } = await storedSection(app, 'Engine bay');
  expect(items.find(({ id }) => id === 'engine.mounts')!.label).toBe('Motor mounts');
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
