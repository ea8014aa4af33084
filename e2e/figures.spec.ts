import { expect, test } from './support/test';

const PAPERS = 'Latest documented odometer';
const RATED = 'Rated cold cranking amps';
const AMPS = 'Measured cold cranking amps';
const IDLE = 'Idle speed, warm';

const chosen = (app, item) => app.group(item).getByRole('radio', { checked: true });

test('papers above the odometer are a finding, until the odometer is corrected', async ({
  app,
}) => {
  await app.start();
  await app.openSection('History');
  const rowHeight = async () => (await app.group(PAPERS).boundingBox())?.height;
  const blankHeight = await rowHeight();
  await app.enterFigure(PAPERS, '148000');
  await expect(app.group(PAPERS)).toContainText('Not graded: needs the odometer');
  expect(await rowHeight()).toBe(blankHeight);
  await app.openItem(PAPERS);
  await app.tap(/^Needs the odometer/);
  await app.press('62000');
  await app.back();
  await app.tap('Done', app.dialog);
  await expect(app.group(PAPERS)).toContainText('86,000 mi above the 62,000 mi');
  await expect(chosen(app, PAPERS)).toContainText('Fail');
  await expect(app.score).not.toHaveAccessibleName(/Score 100/);

  await app.back();
  await app.openFromMenu('Vehicle details');
  await app.enterFigure('Odometer', '162000');
  await app.back();
  await app.openSection('History');
  await expect(chosen(app, PAPERS)).toContainText('Pass');
  await expect(app.score).toHaveAccessibleName(/Score 100/);
});

test('a figure is skipped, led to from Finish, worked out live and held to the maker’s limit', async ({
  app,
}) => {
  const pad = app.group('Number pad');
  await app.start();
  await app.openSection('Engine bay');
  await expect(app.group(RATED).getByRole('radio')).toHaveCount(0);
  await app.figure(RATED).click();
  await app.tap('No tool');
  await expect(app.group(RATED)).toContainText('Not inspected: No tool for it');
  await app.press('430');
  await expect(app.button('No tool')).toBeHidden();
  await app.back();

  await app.tap('Finish');
  await app.tap(/^1 figure needed/);
  await app.tap(/^Rated cold cranking amps.*To grade/);
  await app.press('750');
  await app.tap('Next');
  await expect(app.group(AMPS)).toContainText('57% of the 750 A rating Min 563 A');
  await app.press('500');
  await expect(pad).toContainText('67% of the 750 A rating');
  await expect(pad).toContainText('Advisory under 563 A · Fails under 450 A');
  await app.enterFigure(RATED, '0');
  await app.tap('Keep it');
  await app.openItem(AMPS);
  await app.tap(/^Needs the rated/, app.dialog);
  await expect(pad).toContainText(RATED);

  await app.findItem('Placard pressure');
  await app.tap(/^Placard pressure, Front/);
  await app.tap('No tool');
  await expect(pad).toContainText(/^Cold tire pressure/);

  await app.findItem(IDLE);
  await app.enterFigure(IDLE, '1100');
  await expect(chosen(app, IDLE)).toContainText('Pass');
  await app.tap('Maker’s figure not entered');
  await app.press('650');
  await app.tap('Next');
  await app.press('600');
  await app.tap('Next');
  await expect(pad).toContainText('The minimum, 650 rpm, can’t be above the maximum, 600 rpm.');
  await app.press('750');
  await app.tap('Next');
  await expect(app.group(IDLE)).toContainText('typed by the inspector: 650 to 750 rpm');
  await expect(chosen(app, IDLE)).toContainText('Advisory');
});
