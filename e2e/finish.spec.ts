import { TWENTY_WORDS } from './support/inspector';
import { expect, test } from './support/test';

const GASKET = 'Valve cover gasket';

async function failGasket(app, severity) {
  await app.start();
  await app.openSection('Engine bay');
  await app.answer(GASKET, 'Fail');
  await app.openItem(GASKET);
  await app.option(new RegExp(`^${severity}`)).click();
  await app.tap('Done');
}

test('acceptance 8: one major fail at weight 1.5 scores 85.0, listed as −15', async ({ app }) => {
  await failGasket(app, 'Major');
  await app.back();
  await app.tap('Finish');
  await expect(app.score).toHaveAccessibleName('Score 85.0');
  await expect(app.button(/^Engine bay/, app.group('Score breakdown'))).toContainText(
    /10 × 1\.5.*−15/,
  );

  await app.tap('1 finding with no photo');
  await app.tap(/^Valve cover gasket/);
  await app.tap('Take photo');
  await app.tap('Done');
  await expect(app.group('Still open')).not.toContainText('with no photo');
});

test('acceptance 9: nineteen words keep the signature pad shut, and twenty open it', async ({
  app,
}) => {
  await app.start();
  await app.tap('Finish');
  await app.field('Reason').fill(`${TWENTY_WORDS.replace(' repairs', '')} - `);
  await expect(app.text('19 of 20 words')).toBeVisible();
  await expect(app.group('Signature pad')).toBeDisabled();
  await app.field('Reason').pressSequentially('repairs');
  await expect(app.group('Signature pad')).toBeEnabled();
  await expect(app.button('Sign and lock')).toBeDisabled();
  await expect(app.text('Record at least one item before signing.')).toBeVisible();
});

test('a scroll from the pad signs nothing, and a mistyped name can be corrected', async ({
  app,
}) => {
  await failGasket(app, 'Major');
  await app.back();
  await app.tap('Finish');
  await app.prepareToSign();
  const pad = app.group('Signature pad');
  const ink = pad.locator('path').nth(1);
  const signature = (await ink.getAttribute('d'))!;
  const top = (await pad.boundingBox())!.y;
  await app.drag(pad, [0.5, 0.4], [0.52, 1.3], [0.53, 1.7]);
  await expect.poll(async () => (await pad.boundingBox())!.y).toBeGreaterThan(top);
  await expect(ink).toHaveAttribute('d', signature);

  await app.tap('Clear');
  await app.drag(pad, [0.5, 0.9], [0.52, 0.1]);
  await expect(ink).toHaveCount(0);
  await expect(app.text('Draw your signature to sign.')).toBeVisible();

  await app.field('Your name, for the report').fill('Sma');
  await app.back();
  await app.tap('Finish');
  await expect(app.field('Your name, for the report')).toHaveValue('Sma');
  await app.field('Your name, for the report').fill('Sam');
  await expect(app.text(/^Sam$/)).toBeVisible();
});

test('acceptance 10: a signed inspection refuses a change, on the screen and in SQL', async ({
  app,
}) => {
  await failGasket(app, 'Major');
  await app.back();
  await app.sign();
  await app.relaunch();
  await app.back();
  await app.openSection('Engine bay');
  await expect(app.page.getByRole('radio')).toHaveCount(0);
  await app.tap(/^Valve cover gasket/);
  await expect(app.page.getByRole('alert')).toContainText('Signed – locked');
  await expect(app.group(GASKET)).toContainText('Major');
  await expect(app.sql("UPDATE entries SET entry = '{}'")).rejects.toThrow('signed and locked');
});

test('Proceed over a safety finding asks once, and a missing photo blocks signing', async ({
  app,
}) => {
  await failGasket(app, 'Safety');
  await app.photograph(GASKET);
  await app.back();
  await app.tap('Finish');
  await app.prepareToSign('Proceed');
  await app.page.evaluate(() => treadmark.storage.photoFiles.remove('photos'));
  await app.tap('Sign and lock');
  await expect(app.dialog).toContainText('Proceed despite a safety finding');
  await app.tap('Sign anyway');

  await app.tap(/File missing/, app.dialog);
  await expect(app.heading('This photo’s file is missing')).toBeVisible();
  await app.tap('Delete photo');
  await app.signAndLock();
  await expect(app.heading('Exports')).toBeVisible();
});
