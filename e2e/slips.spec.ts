import type { Inspector } from './support/inspector';
import { expect, test } from './support/test';
import { pickDepths, wheel } from './support/wheels';

const BATTERY = 'Battery voltage at rest';
const GASKET = 'Valve cover gasket';
const OIL = 'Engine oil';

const chosen = (app: Inspector, item: string) =>
  app.group(item).getByRole('radio', { checked: true });

async function paste(app: Inspector, text: string) {
  await app.page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await app.tap('Paste');
  await expect(app.text(text)).toBeVisible();
  await app.tap('Next');
}

test('second thoughts about an item leave nothing behind', async ({ app }) => {
  await app.start();
  await app.openSection('Engine bay');
  await app.enterFigure(BATTERY, '12.6');
  await app.answer(BATTERY, 'Pass');
  await app.enterFigure(BATTERY, '11.6');
  await expect(chosen(app, BATTERY)).toContainText('Fail');
  await app.answer(BATTERY, 'N/A');
  await app.enterFigure(BATTERY, '12');
  await expect(chosen(app, BATTERY)).toContainText('Fail');
  await app.figure(BATTERY).click();
  await app.tap('Backspace');
  await app.enterFigure(BATTERY, '5');
  await expect(app.figure(BATTERY)).toContainText('12.05');
  await expect(chosen(app, BATTERY)).toContainText('Advisory');
  await app.answer(BATTERY, 'Pass');
  await app.enterFigure(BATTERY, '11.6');
  await expect(app.text('Your result gave way to the worse reading')).toBeVisible();

  await app.answer(GASKET, 'Fail');
  await app.group(GASKET).getByRole('checkbox', { name: 'Oil dripping' }).click();
  await app.answer(GASKET, 'Pass');
  await expect(app.group(GASKET)).not.toContainText('Oil dripping');
  await app.tap('Undo');
  await expect(app.group(GASKET)).toContainText(/Moderate.*Oil dripping\./);

  await app.tap('Next section');
  await app.answer(OIL, 'Low');
  await app.answer(OIL, 'Clean');
  await app.openItem(OIL);
  await app.option(/^Moderate/).click();
  await app.option(/^Minor/).click();
  await app.option('OK', app.dialog).click();
  await expect(app.option('Pass', app.dialog)).toBeChecked();
  await app.tap('Done');
  for (const row of [0, 1]) await app.option('Not checked', app.group(OIL)).nth(row).click();
  await expect(app.group(OIL)).toContainText('Not inspected: Not checked');
  await app.group(OIL).getByRole('checkbox', { name: 'Seller refused' }).click();
  await expect(app.group(OIL)).toContainText('Not inspected: Seller refused');
});

test('a raised severity stays, an estimate goes with its finding, and mm shows', async ({
  app,
}) => {
  await app.start();
  await app.openTool('Tires');
  await app.figure('Left front, outer').click();
  await pickDepths(app, 8, 7, 5);
  await app.tap('Note on Right front tire');
  await app.option(/^Major/).click();
  await app.tap('Done');
  await expect(wheel(app, 'Right front')).toHaveAccessibleName(/Major$/);
  await wheel(app, 'Left front').click();
  await app.tap('Note on Left front tire');
  await app.option(/^Safety/).click();
  await app.tap('Done');
  await app.enterFigure('Left front DOT date', '1014');
  await expect(wheel(app, 'Left front')).toHaveAccessibleName(/Over age.*Safety$/);

  await app.page.getByRole('tab', { name: 'mm' }).click();
  await expect(app.text('Flagged below 3.2 mm')).toBeVisible();
  await expect(wheel(app, 'Left front')).toHaveAccessibleName(/5 32nds · ≈ 6.4 · 5.6 · 4.0 mm/);

  await app.back();
  await app.openTool('Brakes');
  await app.option('Replace').click();
  await app.tap('Note on Left front brake');
  await app.option(/^Safety/).click();
  await app.figure('Repair estimate').click();
  await paste(app, '$1,250.00');
  await app.tap('Done');
  await app.option('Replace').click();
  await app.tap('Undo');
  await expect(app.group('Left front brake')).toContainText(/Safety.*\$1,250/);
  await app.option('Good').click();

  await wheel(app, 'Right front').click();
  await app.option('Replace').click();
  await app.tap('Note on Right front brake');
  await app.enterFigure('Repair estimate', '600');
  await app.tap('Done');
  await app.option('Good').click();
  await app.option('10%').click();
  await expect(app.group('Right front brake')).toContainText('Safety');
  await expect(app.group('Right front brake')).not.toContainText('$');
});

test('a figure is saved as it was typed or pasted', async ({ app }) => {
  await app.start();
  await app.openFromMenu('Vehicle details');
  await app.figure('Odometer').click();
  await paste(app, '45,210 km');
  await expect(app.page.getByRole('alert')).toContainText('This figure is in mi, not “km”.');
  await paste(app, '45,210 MI');
  await expect(app.button('Odometer: 45,210 mi')).toBeVisible();
  await app.tap('Done');

  await app.openSection('Engine bay');
  await app.tap('Add an item');
  await app.field('What to inspect').fill('Runout');
  await app.option('Measure').click();
  await app.field('Unit').fill('in');
  await app.tap('Add');
  await app.enterFigure('Runout', '0.004');
  await expect(app.button('Runout: 0.004 in')).toBeVisible();
  await app.enterFigure('Runout', '104500');
  await expect(app.button('Runout: 104,500 in')).toBeVisible();
});

test('the digits being typed in a sheet are in sight on a small phone', async ({ app }) => {
  await app.start();
  await app.openSection('Hot recheck');
  for (const [width, height] of [
    [360, 640],
    [320, 568],
  ]) {
    await app.page.setViewportSize({ width, height });
    await app.openItem('Brake temperature, left against right');
    await app.option('Fail', app.dialog).click();
    await app
      .button(/^Brake temperature.*: /, app.dialog)
      .first()
      .click();
    while (await app.group('Number pad').isVisible()) {
      await app.field('Note').scrollIntoViewIfNeeded();
      await app.press('7.');
      await expect(app.button(/: \$?7\.( |$)/, app.dialog)).toBeInViewport({ ratio: 1 });
      await app.tap('Next');
    }
    await app.tap('Done');
  }
});
