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

  await app.group('Battery age').scrollIntoViewIfNeeded();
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
  await expect(app.group(BATTERY)).toContainText('12.20 V, under the 12.4 V limit.');

  await app.enterFigure(BATTERY, '126');
  await expect(app.dialog).toContainText('126.00 V is outside');
  await app.tap('Fix it');
  await expect(app.figure(BATTERY)).toContainText('126');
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

test('the second half of a double tap passes nothing and skips no section', async ({ app }) => {
  const doubleTap = async (name, x) => {
    await app.button(name).dblclick({ position: { x, y: 30 }, delay: 20 });
    await expect(app.score).toHaveAccessibleName(/, 0 of/);
  };
  await app.openItem(MOUNTS);
  await doubleTap('Done', 15);
  await doubleTap('Next section', 60);
  await expect(app.heading('Fluids')).toBeVisible();
  await app.back();
  await app.tap('Continue: Photos');
  await app.tap('Close');
  await doubleTap(/^Continue/, 30);
});

test('Next item starts at the top of the sheet, and the list follows it', async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.openItem(BATTERY);
  await app.dialog.getByRole('checkbox', { name: 'No tool for it' }).click();
  for (let step = 0; step < 6; step++) await app.tap('Next item');
  await expect(app.option('Pass', app.dialog)).toBeInViewport();
  await app.tap('Done');
  await expect(app.group(GASKET)).toBeInViewport();
});

test('an item is found again, and +/− turns the sign of its saved figure', async ({ app }) => {
  const trim = 'Long-term fuel trim';
  await app.page.setViewportSize({ width: 320, height: 640 });
  for (let search = 0; search < 2; search++) {
    await app.button('Add an item').scrollIntoViewIfNeeded();
    await app.tap('Find an item');
    await app.page.getByRole('searchbox').fill('brake temp');
    await app.tap(/^Brake temperature/);
    await expect(app.group('Brake temperature, left against right')).toBeInViewport();
    await expect(app.page.getByRole('tab', { name: /^Hot recheck/ })).toBeInViewport({
      ratio: 0.99,
    });
  }
  await app.enterFigure(trim, '12');
  await app.enterFigure(trim, '-');
  await expect(app.figure(trim)).toContainText('−12.0');
  await app.enterFigure(trim, '-7');
  await expect(app.figure(trim)).toContainText('−7.0');
});

test('a control dims while it is pressed, also when the finger slides off', async ({ app }) => {
  const pass = app.option('Pass', app.group(MOUNTS));
  await pass.hover();
  await app.page.mouse.down();
  await expect(pass).toHaveCSS('opacity', '0.65');
  await app.heading('Engine bay').hover();
  await app.page.mouse.up();
  await expect(pass).toHaveCSS('opacity', '1');
  await expect(pass).not.toBeChecked();
});

test('a long section is drawn as it scrolls, and Find reaches any item', async ({ app }) => {
  await app.tap('Add an item');
  await app.dialog.getByRole('textbox').fill('Extra');
  await app.tap('Add', app.dialog);
  await app.sql(
    `WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < 40)
     INSERT INTO entries SELECT inspection_id, key || n, json_set(entry,
       '$.item.id', (entry ->> '$.item.id') || n, '$.item.label', 'Extra ' || n, '$.item.order', 100 + n)
     FROM entries, numbers WHERE key LIKE 'added:%'`,
  );
  await app.relaunch();
  await expect(app.group(MOUNTS)).toBeVisible();
  await expect(app.group('Extra 40')).toHaveCount(0);
  await app.group(MOUNTS).hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 3000);
    await expect(app.button('Add an item')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await expect(app.page.getByRole('group', { name: /^Extra/ })).toHaveCount(41);

  await app.findItem('Extra 33');
  await expect(app.group('Extra 33')).toBeInViewport({ ratio: 1 });
});

test('a box that was scrolled away comes back when typed in, and not before', async ({ app }) => {
  await app.figure(BATTERY).click();
  await app.press('1');
  const leftOut = app.button(/items? do(es)?n’t apply/);
  await leftOut.click();
  await expect(leftOut).toHaveAttribute('aria-expanded', 'true');
  await app.page.waitForTimeout(300);
  await expect(leftOut).toBeInViewport();
  await app.press('2');
  await expect(app.figure(BATTERY)).toBeInViewport({ ratio: 1 });
});

test('a keyboard answers too', async ({ app }) => {
  await app.option('Fail', app.group(MOUNTS)).press('Enter');
  await expect(chosen(app, MOUNTS)).toContainText('Fail');
});

test('the chosen tab stays whole when an earlier one grows', async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.tap('Skip the rest');
  await app.tap(/N\/A|not applicable/i, app.dialog);
  const last = app.page.getByRole('tab', { name: /^Hot recheck/ });
  await last.click();
  await app.tap('Undo');
  await expect(app.page.getByRole('tab', { name: /^Engine bay 0\// })).toBeAttached();
  await expect(last).toBeInViewport({ ratio: 0.99 });
});
