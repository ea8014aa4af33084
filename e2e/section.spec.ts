import { expect, test } from './support/test';

const BATTERY = 'Battery voltage at rest';
const GASKET = 'Valve cover gasket';
const MOUNTS = 'Engine mounts';

const chosen = (app, item) => app.group(item).getByRole('radio', { checked: true });

test.beforeEach(async ({ app }) => {
  await app.start();
  await app.openSection('Engine bay');
});

test('a pass is 1 tap, a figure its keys plus 1, and a noted, photographed fail 5', async ({
  app,
}) => {
  expect(await app.countTaps(() => app.answer(MOUNTS, 'Pass'))).toBe(1);
  await expect(chosen(app, MOUNTS)).toContainText('Pass');

  await app.figure('Engine temperature before starting').click();
  await app.tap('Next');
  const figureTaps = await app.countTaps(async () => {
    await app.press('12.6');
    await app.tap('Next');
  });
  expect(figureTaps).toBe('12.6'.length + 1);
  await expect(chosen(app, BATTERY)).toContainText('Pass');

  const findingTaps = await app.countTaps(async () => {
    await app.answer(GASKET, 'Fail');
    await app.group(GASKET).getByRole('checkbox', { name: 'Seeping' }).click();
    await app.photograph(GASKET);
  });
  expect(findingTaps).toBe(5);
  await expect(app.group(GASKET)).toContainText(/Moderate.*−7\.5.*Seeping\./);
  await expect(app.button(`Photo 1 of ${GASKET}`)).toBeVisible();
});

test('digits count only on leaving the field, survive a restart, and a slip is questioned', async ({
  app,
}) => {
  await app.answer(BATTERY, 'Pass');
  await app.press('12');
  await expect(chosen(app, BATTERY)).toHaveCount(0);
  await app.relaunch();
  await app.press('.2');
  await app.answer(MOUNTS, 'Pass');
  await expect(app.group(BATTERY)).toContainText('0.20 V below the limit.');

  await app.enterFigure(BATTERY, '126');
  await expect(app.dialog).toContainText('126.00 V is outside');
  await app.tap('Fix it');
  await expect(app.figure(BATTERY)).toContainText('12.20');
  await app.page.keyboard.type('12,6');
  await app.back();
  await app.openSection('Engine bay');
  await expect(app.figure(BATTERY)).toContainText('12.60');
});

test('the sheet sets severity, note and estimate', async ({ app }) => {
  await app.answer(GASKET, 'Advisory');
  await app.openItem(GASKET);
  await app.option(/^Safety −30/).click();
  await app.field('Note').fill('Onto the manifold');
  await app.dialog.getByRole('checkbox', { name: 'Oil dripping' }).click();
  await expect(app.field('Note')).toHaveValue('Onto the manifold. Oil dripping.');
  await app.enterFigure('Repair estimate', '1280');
  await app.tap('Done');
  await expect(chosen(app, GASKET)).toContainText('Fail');
  await expect(app.group(GASKET)).toContainText('−30 · $1,280');
  await expect(app.score).toHaveAccessibleName(/Score 70\.0, 1 of \d+ inspected, 1 safety/);
});

test('remaining checks pass with Undo, and the rest can be skipped with a reason', async ({
  app,
}) => {
  await app.tap('Pass remaining checks');
  await expect(chosen(app, MOUNTS)).toContainText('Pass');
  await expect(chosen(app, BATTERY)).toHaveCount(0);
  await app.tap('Undo');
  await expect(chosen(app, MOUNTS)).toHaveCount(0);

  await app.tap('Skip the rest');
  await app.dialog.getByRole('checkbox', { name: 'Seller refused' }).click();
  await app.tap('Save reason');
  await expect(app.group(MOUNTS)).toContainText('Not inspected: Seller refused');
  await expect(app.score).toHaveAccessibleName(/Score –, 0 of/);
});

test('a one-off item takes a figure and is found by name from another section', async ({ app }) => {
  await app.tap('Add an item');
  await app.tap('Add');
  await expect(app.dialog).toContainText('Give the item a name.');
  await app.field('What to inspect').fill('Winch current');
  await app.option('Measure').click();
  await app.field('Unit').fill('A');
  await app.tap('Add');
  await app.enterFigure('Winch current', '310');
  await expect(app.group('Winch current')).toContainText('Recorded');

  await app.tap('Next section');
  await app.tap('Find an item');
  await app.page.getByRole('searchbox').fill('WINCH');
  await app.tap(/^Winch current/);
  await expect(app.heading('Engine bay')).toBeVisible();
  await expect(app.group('Winch current')).toBeInViewport();
});
