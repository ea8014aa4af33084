import { type Inspector, TWENTY_WORDS } from '../support/inspector';
import { openSample } from '../support/sample';
import { expect, test } from '../support/test';
import { shoot } from './shoot';

const BATTERY = 'Battery voltage at rest';
const GASKET = 'Valve cover gasket';
const MOUNTS = 'Engine mounts';
const LONG_ITEM =
  'Aftermarket auxiliary transmission cooler outlet temperature, measured at the lower hose after towing';

async function startAt(app: Inspector, section: string) {
  await app.start();
  await app.openSection(section);
}

async function describeItem(app: Inspector, label: string, kind: string) {
  await app.tap('Add an item');
  await app.field('What to inspect').fill(label);
  await app.option(kind).click();
}

test('starting', async ({ app }) => {
  await shoot(app, 'list-empty');
  await app.tap('New inspection');
  await shoot(app, 'start-picker');
  await app.tap(/^Sedan/);
  await app.field('VIN').fill('2HGFC2F61KH54193B');
  await shoot(app, 'vin-candidates');
  await app.tap(/B to 8/);
  await shoot(app, 'vin-accepted');
  await app.tap('Confirm');
  await shoot(app, 'overview-new');
  await app.tap('More');
  await shoot(app, 'overview-menu');
  await app.tap('Delete inspection', app.dialog);
  await shoot(app, 'delete-draft');
  await app.tap('Cancel');
  await app.openFromMenu('Vehicle details');
  await shoot(app, 'vehicle-details');
});

test('inspecting', async ({ app }) => {
  await startAt(app, 'Engine bay');
  await app.enterFigure(BATTERY, '121');
  await shoot(app, 'section-unusual-figure');
  await app.tap('Fix it');
  await app.press('12.1');
  await shoot(app, 'section-pad');
  await app.tap('Hide the number pad');
  await app.answer(MOUNTS, 'Pass');
  await app.answer(GASKET, 'Fail');
  await app.group(GASKET).getByRole('checkbox').first().click();
  await app.tap(`Photograph ${GASKET}`);
  await app.tap('Take photo');
  await expect(app.text('Photo 1 saved')).toBeVisible();
  await shoot(app, 'camera');
  await app.tap('Done');
  await shoot(app, 'section');
  await app.tap(`Photo 1 of ${GASKET}`);
  await shoot(app, 'photo');
  await app.tap('Move');
  await shoot(app, 'photo-move');
  await app.back();
  await app.back();
  await app.openItem(BATTERY);
  await shoot(app, 'section-sheet');
  await app.figure('Repair estimate').click();
  await app.page.keyboard.type('-5');
  await app.tap('Next');
  await shoot(app, 'section-sheet-refused');
  await app.tap('Hide the number pad');
  await app.tap('Done');
  await app.button('Skip the rest').scrollIntoViewIfNeeded();
  await app.tap('Pass remaining checks');
  await shoot(app, 'section-undo');
});

test('each kind of item', async ({ app }) => {
  await startAt(app, 'Fluids');
  await app.tap('OK, clean', app.group('Engine oil'));
  await app.option('Contaminated', app.group('Coolant')).click();
  await shoot(app, 'section-fluids');
  await app.tap('Skip the rest');
  await shoot(app, 'section-skip');
  await app.tap('Cancel');
  await describeItem(app, 'Oil change sticker', 'Text');
  await app.tap('Add');
  await app.field('Oil change sticker').fill('Due at 71,000 mi');
  await shoot(app, 'section-text');

  await app.tap('Find an item');
  await app.page.getByRole('searchbox').fill('winch');
  await shoot(app, 'find-no-match');
  await app.page.getByRole('searchbox').fill('temperature');
  await shoot(app, 'find');
  await app.tap(/^Brake temperature/);
  await app.enterFigure('Brake temperature, left against right, Front', '12');
  await app.enterFigure('Brake temperature, left against right, Rear', '85');
  await shoot(app, 'section-readings');
  await app.openItem('Brake temperature, left against right');
  await shoot(app, 'section-sheet-readings');
  await app.tap('Done');
  await app.openItem('Hot restart');
  await shoot(app, 'section-sheet-unanswered');
});

test('long names and a full disk', async ({ app }) => {
  await app.start();
  await app.openFromMenu('Vehicle details');
  await app.field('Client').fill('Northside Pre-Owned Motors and Fleet Remarketing of Columbus');
  await app.field('Model').fill('Civic Hatchback Sport Touring Limited Anniversary Edition');
  await app.tap('Done');
  await shoot(app, 'overview-long');
  await app.openSection('Brakes');
  await describeItem(app, LONG_ITEM, 'Measure');
  await app.field('Unit').fill('degrees F');
  await shoot(app, 'section-add');
  await app.tap('Add');
  await app.enterFigure(LONG_ITEM, '123456.7');
  await app.answer(LONG_ITEM, 'Fail');
  await app.button('Add an item').scrollIntoViewIfNeeded();
  await shoot(app, 'section-long');
  await app.openItem(LONG_ITEM);
  await shoot(app, 'section-sheet-long');
  await app.tap('Done');
  await app.turnKnob('disk', 'full');
  await app.answer('Parking brake', 'Pass');
  await expect(app.text('not saved yet')).toBeVisible();
  await shoot(app, 'section-unsaved');
  await app.turnKnob('disk', 'sound');
  await expect(app.text('not saved yet')).toBeHidden();
  await app.back();
  await app.back();
  await shoot(app, 'list-long');
  await app.page.getByRole('searchbox').fill('ford');
  await shoot(app, 'list-no-match');
});

test('finishing', async ({ app }) => {
  await startAt(app, 'Engine bay');
  await app.answer(GASKET, 'Fail');
  await app.openItem(GASKET);
  await app.option(/^Safety/).click();
  await app.tap('Done');
  await app.photograph(MOUNTS);
  await app.back();
  await app.tap('Finish');
  await shoot(app, 'finish-checks');
  await app.field('Reason').fill(TWENTY_WORDS.replace(' repairs', ''));
  await shoot(app, 'finish');
  await app.prepareToSign('Proceed');
  await shoot(app, 'finish-signature');
  await app.page.evaluate(() => treadmark.storage.photoFiles.remove('photos'));
  await app.tap('Sign and lock');
  await shoot(app, 'finish-safety-question');
  await app.tap('Sign anyway');
  await expect(app.heading('Retake or remove these photos')).toBeVisible();
  await shoot(app, 'finish-damaged-photo');
  await app.tap(/File missing/, app.dialog);
  await shoot(app, 'photo-missing');
});

test('a whole job, as a draft and signed', async ({ app }) => {
  await openSample(app, 'draft');
  await shoot(app, 'overview');
  await app.tap(/^Vehicle photos/);
  await shoot(app, 'vehicle-photos');
  await app.back();
  await app.back();
  await openSample(app, 'signed');
  await shoot(app, 'overview-signed');
  await app.openSection('Engine bay');
  await app.tap(/^Engine mounts/);
  await shoot(app, 'section-signed');
  await app.back();
  await app.openFromMenu('Delete inspection');
  await shoot(app, 'delete-signed');
  await app.tap('Cancel');
  await app.openFromMenu('Vehicle details');
  await shoot(app, 'vehicle-details-signed');
  await app.back();
  await app.tap('Sign-off');
  await app.text('Fingerprint').scrollIntoViewIfNeeded();
  await shoot(app, 'signoff');
  await app.back();
  await app.back();
  await shoot(app, 'list');
});

test.describe('with the camera denied', () => {
  test.use({ permissions: [] });

  test('the camera', async ({ app }) => {
    await startAt(app, 'Engine bay');
    await app.tap(`Photograph ${MOUNTS}`);
    await expect(app.button('Open settings')).toBeVisible();
    await shoot(app, 'camera-denied');
  });
});
