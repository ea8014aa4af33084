import {
  fillFields,
  openRows,
  openTab,
  storedSection,
  storedTemplates,
} from './support/templateSteps';
import { expect, test } from './support/test';
import { pickDepths } from './support/wheels';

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
