import { expect, test } from '../support/test';
import { pickDepths, wheel } from '../support/wheels';
import { shoot } from './shoot';

test.use({ knobs: { today: '2025-06-15' } });

test('tires', async ({ app }) => {
  await app.start();
  await app.openTool('Tires');
  await shoot(app, 'tires-empty');
  await app.figure('Left front, outer').click();
  await pickDepths(app, 3, 5);
  await shoot(app, 'tires-grid');
  await pickDepths(app, 6, 6, 6, 5, 2, 3, 3, 7, 7, 7);
  await app.page.getByRole('checkbox', { name: 'No spare' }).click();
  await shoot(app, 'tires-no-spare');
  await wheel(app, 'Left front').click();
  await app.enterFigure('Left front DOT date', '2219');
  await app.enterFigure('Left front DOT date', '5419');
  await shoot(app, 'tires-dot-refused');
  await app.field('Type Left front DOT date').fill('DOT 7K4C R2HT 2219');
  await shoot(app, 'tires-dot-whole');
  await app.photograph('Left front tire');
  await shoot(app, 'tires');
  await app.tap('Note on Left front tire');
  await shoot(app, 'tires-sheet');
  await app.option(/^Major/).click();
  await app.tap('Done');
  await app.back();
  await app.sign();
  await app.back();
  await app.openTool('Tires');
  await app.figure('Left front, center').click();
  await expect(app.text('Signed – locked')).toBeVisible();
  await shoot(app, 'tires-signed');
});

test('brakes', async ({ app }) => {
  await app.start();
  await app.openTool('Brakes');
  await shoot(app, 'brakes-empty');
  await app.enterFigure('Left front pad', '45');
  await app.option('Light wear').click();
  await app.tap('Next: Right front');
  await app.option('10%').click();
  await app.option('Grooved').click();
  await shoot(app, 'brakes-flagged');
  await app.figure('Right front rotor thickness').click();
  await app.press('21.6');
  await app.tap(/^Next/, app.group('Number pad'));
  await expect(app.text('Only recorded: stamped minimum not entered')).toBeVisible();
  await app.press('22');
  await shoot(app, 'brakes-rotor-pad');
  await app.tap('Hide the number pad');
  await app.text(/0.4 mm below the 22.0 mm stamped minimum/).scrollIntoViewIfNeeded();
  await shoot(app, 'brakes-rotor-thin');
  await app.tap('Next: Left rear');
  await app.option('Not visible').click();
  await app.option('Good').click();
  await wheel(app, 'Left front').click();
  await shoot(app, 'brakes');
  await app.enterFigure('Left front pad', '101');
  await shoot(app, 'brakes-refused');
  await app.back();
  await app.sign();
  await app.back();
  await app.openTool('Brakes');
  await wheel(app, 'Right front').click();
  await shoot(app, 'brakes-signed');
});

test('a dually', async ({ app }) => {
  await app.start('Pickup');
  await app.openTool('Tires');
  await app.option('Dual').click();
  await wheel(app, 'Left rear inner').click();
  await app.figure('Left rear inner, outer').click();
  await app.tap('14 to 32');
  await pickDepths(app, 20, 22);
  await shoot(app, 'tires-deep');
  await app.page.getByRole('tab', { name: 'mm' }).click();
  await app.press('12.5');
  await app.tap('Hide the number pad');
  await shoot(app, 'tires-dually');
  await app.option('Single').click();
  await shoot(app, 'tires-dually-remove');
});

test('a motorcycle', async ({ app }) => {
  await app.start('Motorcycle');
  await app.openTool('Tires');
  await app.figure('Front, left').click();
  for (const depth of ['2.8', '0.9']) {
    await app.press(depth);
    await app.tap('Next');
  }
  await app.press('2.7');
  await shoot(app, 'tires-motorcycle');
  await app.back();
  await app.openTool('Brakes');
  await app.option('100%').click();
  await shoot(app, 'brakes-motorcycle');
});

test('rear drums', async ({ app }) => {
  await app.start();
  await app.openTool('Brakes');
  await app.option('75%').click();
  await wheel(app, 'Right rear').click();
  await app.option('Drum').click();
  await app.option('Not removed').click();
  await wheel(app, 'Left rear').click();
  await app.option('10%').click();
  await app.option('Grooved').click();
  await expect(app.group('Left rear brake')).toContainText(/Shoe worn out.*Drum wear/);
  await expect(app.group('Left rear brake')).not.toContainText(/pad|rotor/i);
  await app.text('Drum wear').scrollIntoViewIfNeeded();
  await shoot(app, 'brakes-drums');
});
