import type { Inspector } from './support/inspector';
import { expect, test } from './support/test';
import { pickDepths, wheel } from './support/wheels';

test.use({ knobs: { today: '2025-06-15' } });

async function open(app: Inspector, tool: 'Tires' | 'Brakes', template?: string) {
  await app.start(template);
  await app.openTool(tool);
}

const chooseUnit = (app: Inspector, name: string) => app.page.getByRole('tab', { name }).click();
const refusal = (app: Inspector) => app.group('Number pad').getByRole('alert');
const flagsOf = (app: Inspector, title: string) => app.group(title).getByRole('status');

test('acceptance 5: 3, 5 and 6 32nds show the low-tread flag and the shoulder warning', async ({
  app,
}) => {
  await open(app, 'Tires');
  await expect(app.text('Flagged below 4/32')).toBeVisible();
  await app.figure('Left front, outer').click();
  await pickDepths(app, 3, 5, 6);
  await expect(app.group('Number pad')).toContainText('Left front: Low tread · Shoulder wear');

  await wheel(app, 'Left front').click();
  await expect(flagsOf(app, 'Left front tire')).toHaveText([
    /Low tread\s*Outer is 3\/32$/,
    /Shoulder wear\s*Outer is 3\/32 below inner$/,
  ]);

  await app.figure('Left front, outer').click();
  await pickDepths(app, 4);
  await expect(flagsOf(app, 'Left front tire')).toHaveText([/Outer is 2\/32 below inner/]);
  await app.tap('Previous');
  await app.tap('Clear');
  await expect(app.figure('Left front, outer')).toHaveAccessibleName(/blank$/);
  await expect(wheel(app, 'Left front')).toHaveAccessibleName(/2 of 3 points · Partly measured$/);
});

test('acceptance 6: DOT 2219 in June 2025 is week 22 of 2019, 72 months old', async ({ app }) => {
  await open(app, 'Tires');
  await app.enterFigure('Left front DOT date', '2219');
  const date = app.text('Week 22, 2019 · 72 months old');
  await expect(date).toBeVisible();

  await app.enterFigure('Left front DOT date', '5419');
  await expect(refusal(app)).toContainText('There is no week 54');
  await app.enterFigure('Left front DOT date', '4025');
  await expect(refusal(app)).toContainText('Week 40 of 2025 is in the future');
  await expect(app.figure('Left front DOT date')).toHaveAccessibleName(/2219$/);
  await app.enterFigure('Left front DOT date', '219');
  await app.tap('Fix it');
  await expect(date).toBeVisible();

  await app.page.evaluate(() => navigator.clipboard.writeText('dot 7k4c-r2ht 0914\n'));
  await app.tap('Paste');
  await expect(app.group('Number pad')).toContainText('135 months old');
  await app.tap('Hide the number pad');
  await expect(app.text('7K4C R2HT 0914')).toBeVisible();
  await expect(flagsOf(app, 'Left front tire')).toHaveText([/Over age\s*11 years old/]);

  await app.figure('Left front DOT date').click();
  await app.field('Type Left front DOT date').fill('DOT RABC 2219');
  await app.tap('Hide the number pad');
  await expect(app.text(/week 22 of 2019, but it could be a part number/)).toBeVisible();
  await app.tap('Keep it');
  await expect(date).toBeVisible();
});

test('five tires take at most 20 taps, and changing units changes no reading', async ({ app }) => {
  await app.start();
  const taps = await app.countTaps(async () => {
    await app.openTool('Tires');
    await app.figure('Left front, outer').click();
    await pickDepths(app, 4, 4, 4, 6, 6, 5, 7, 8, 7, 9, 9, 9, 10, 11, 10);
  });
  expect(taps).toBeLessThanOrEqual(20);
  await expect(app.group('Number pad')).toBeHidden();
  await expect(app.button(/ · No flags$/)).toHaveCount(5);

  await wheel(app, 'Left front').click();
  await chooseUnit(app, 'mm');
  await app.figure('Left front, center').click();
  await app.press('3.1');
  await expect(app.figure('Left front, center')).toHaveAccessibleName(/3.1 mm$/);
  await chooseUnit(app, '32nds');
  await app.relaunch();
  await expect(wheel(app, 'Left front')).toContainText('4/32 · 3.1 mm · 4/32');
  await expect(flagsOf(app, 'Left front tire')).toHaveText([/Center is 3.1 mm/]);
  await expect(wheel(app, 'Spare')).toHaveAccessibleName(/10 · 11 · 10 32nds/);
});

test('a dually’s inner tires go only after a question, and come back with Undo', async ({
  app,
}) => {
  await open(app, 'Tires', 'Pickup');
  await app.option('Dual').click();
  await wheel(app, 'Right rear inner').click();
  await app.photograph('Right rear inner tire');
  await app.figure('Right rear inner, outer').click();
  await app.tap('14 to 32');
  await pickDepths(app, 31, 32, 31);
  await app.page.getByRole('checkbox', { name: 'No spare' }).click();

  await app.option('Single').click();
  await expect(app.dialog).toContainText('3 readings, 1 photo');
  await app.tap('Remove');
  await expect(wheel(app, 'Right rear inner')).toBeHidden();
  await app.tap('Undo');
  await wheel(app, 'Right rear inner').click();
  await expect(app.figure('Right rear inner, center')).toHaveAccessibleName(/32 \/32$/);
  await expect(app.button('Photo 1 of Right rear inner tire')).toBeVisible();
  await app.tap('Done');
  await expect(app.button(/^Tires/, app.group('Tools'))).toContainText('1 of 6');
});

test('a motorcycle has a front and a rear, measured in millimetres', async ({ app }) => {
  await open(app, 'Tires', 'Motorcycle');
  await expect(app.text('Flagged below 2.0 mm')).toBeVisible();
  await expect(app.group('All tires').getByRole('button')).toHaveText([/^Front/, /^Rear/]);
  await app.enterFigure('Front, center', '16');
  await expect(app.dialog).toContainText('Is the decimal point missing?');
  await app.tap('Fix it');
  await app.enterFigure('Front, center', '1');
  await expect(wheel(app, 'Front')).toHaveAccessibleName(/worn out.*Safety$/);
  await app.back();
  await app.openTool('Brakes');
  await expect(app.group('All brakes').getByRole('button')).toHaveText([/^Front/, /^Rear/]);
});

test('a brake corner refuses 101%, becomes one finding, and locks when signed', async ({ app }) => {
  await open(app, 'Brakes');
  await app.enterFigure('Left front pad', '20');
  await app.enterFigure('Left front pad', '101');
  await expect(refusal(app)).toContainText('from 0 to 100%');
  await expect(app.figure('Left front pad')).toHaveAccessibleName(/20%$/);
  await app.option('Grooved').click();
  await expect(flagsOf(app, 'Left front brake')).toHaveText([/Low pad/, /Rotor wear/]);

  await app.tap('Note on Left front brake');
  await app.option(/^Major/).click();
  await app.enterFigure('Repair estimate', '240');
  await app.tap('Done');
  await expect(app.group('Left front brake')).toContainText(/Major.*\$240/);
  await app.option('10%').click();
  await expect(wheel(app, 'Left front')).toHaveAccessibleName(/Safety$/);

  await wheel(app, 'Left rear').click();
  // A glove that bounces must not take its own choice back.
  await app.option('Not visible').dblclick();
  await app.option('Good').dblclick();
  await app.tap('Note on Left rear brake');
  await app.field('Note').fill('Drum, not removed');
  await app.relaunch();
  await expect(app.field('Note')).toHaveValue('Drum, not removed');
  await app.tap('Done');
  await expect(app.text('2 of 4 corners recorded')).toBeVisible();

  await app.back();
  await app.sign();
  await app.back();
  await app.openTool('Brakes');
  await expect(app.page.getByRole('radio')).toHaveCount(0);
  await app.tap(/^Pad life left\s*10%/);
  await expect(app.text('Signed – locked')).toBeVisible();
});

test('a motorcycle’s drum takes its readings off the list, until it is a disc again', async ({
  app,
}) => {
  await app.start('Motorcycle');
  await app.openTool('Brakes');
  await app.option('Drum').click();
  await app.enterFigure('Front shoe', '20');
  await expect(flagsOf(app, 'Front brake')).toHaveText([/Low shoe/]);
  await app.back();
  await app.openSection('Brakes');
  await app.enterFigure('Thinnest pad lining, Rear', '4');
  await expect(app.figure('Thinnest pad lining, Rear')).toContainText('4');
  await expect(app.figure('Thinnest pad lining, Front')).toHaveCount(0);
  await expect(app.figure('Rotor thickness, Front')).toHaveCount(0);
  await app.tap(/Brake wear/);
  await wheel(app, 'Front').click();
  await app.option('Disc').click();
  await expect(flagsOf(app, 'Front brake')).toHaveText([/Low pad/]);
  await app.back();
  await expect(app.figure('Thinnest pad lining, Front')).toBeVisible();
});
