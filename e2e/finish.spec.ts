import { typeCodes } from './support/codes';
import { BLOCK, finishWithContradictions } from './support/finish';
import { startsWith, TWENTY_WORDS } from './support/inspector';
import { markNonStandard } from './support/lookups';
import { openSample } from './support/sample';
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
  await expect(app.score.last()).toHaveAccessibleName('Score 85.0');
  await expect(app.button(/^Engine bay/, app.group('Score breakdown'))).toContainText(
    /10 × 1\.5.*−15/,
  );

  await app.tap(/^1 finding has no photo/);
  await app.tap('Take photo');
  await app.tap('Done');
  await expect(app.button(/^Photo 1/, app.group('Findings'))).toBeVisible();
  await expect(app.group('Check before signing')).not.toContainText('has no photo');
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

test('the review ranks the findings, prices them, and stays once signed', async ({ app }) => {
  await app.start();
  await app.openSection('Cold start');
  for (const item of [
    'Check-engine light',
    'Airbag light',
    'Cold start',
    'Engine noise',
    'Exhaust smoke',
  ])
    await app.answer(item, 'Fail');
  await app.back();
  await app.tap('Finish');
  const findings = app.group('Findings');
  await expect(findings).toContainText(/^\W*Airbag light.*Safety.*0 of 5 priced$/);
  await expect(app.button(/Not priced$/, findings)).toHaveCount(4);
  await app.tap(/^Show 1 more/);
  await expect(app.button(/Not priced$/, findings)).toHaveCount(5);

  await app.tap(/^Cold start/, findings);
  await app.enterFigure('Repair estimate', '1340');
  await app.tap('Done');
  await expect(findings).toContainText('1 of 5 priced$1,340');

  await app.prepareToSign();
  await app.tap('Sign and lock');
  await app.tap('Cancel', app.dialog);
  expect(await app.sql('SELECT 1 FROM signed_records')).toEqual([]);
  await app.tap('Sign and lock');
  await app.tap('Sign now');
  await expect(app.heading('Exports')).toBeVisible();
  await app.back();
  await app.tap('Sign-off');
  await expect(findings).toContainText('1 of 5 priced$1,340');
  await expect(app.group('Check before signing')).toBeHidden();
  await app.tap(/^Airbag light/, findings);
  await expect(app.group('Airbag light')).toBeInViewport();
});

test('a contradiction links to both sides, and a warm start can be withdrawn', async ({ app }) => {
  await finishWithContradictions(app);
  const checks = app.group('Check before signing');
  await app.tap(/^Is the check-engine light out/);
  await app.tap(/^Code scan/, checks);
  await expect(app.button('Type code')).toBeVisible();
  await app.back();
  await app.tap(/^Check-engine light/, checks);
  await app.answer('Check-engine light', 'Fail');
  await app.back();
  await expect(checks).not.toContainText('the scan read it on');

  const warm = app.button(/^Was it really a cold start/);
  await warm.click();
  await app.tap(startsWith(BLOCK), checks);
  await expect(app.group(BLOCK)).toBeInViewport();
  await app.back();
  await app.tap('Mark not inspected: already warm');
  await expect(warm).toBeHidden();
  await app.tap('Undo');
  await expect(warm).toBeVisible();
});

test('an unnamed vehicle is raised on Finish and in the question', async ({ app }) => {
  await app.chooseTemplate('Sedan');
  await markNonStandard(app);
  await app.field('VIN or chassis number').fill('7R01C123456');
  await app.tap('Confirm VIN');
  await app.openSection('Engine bay');
  await app.answer(GASKET, 'Pass');
  await app.back();
  await app.tap('Finish');
  await app.prepareToSign();
  await app.tap('Sign and lock');
  await expect(app.dialog).toContainText('It will be locked as “Unnamed vehicle”');
  await app.tap('Cancel', app.dialog);
  await app.tap('The vehicle has no year, make or model');
  await expect(app.heading('Vehicle details')).toBeVisible();
});

test('every kind of finding opens at its estimate, and Done returns to the review', async ({
  app,
}) => {
  await openSample(app, 'draft');
  await app.tap('Finish');
  await app.tap(/^Show \d+ more/);
  const rows = app.button(/(Safety|Major|Moderate|Minor|Advisory) /, app.group('Findings'));
  await expect(rows.nth(9)).toBeVisible();
  for (const row of await rows.all()) {
    await row.click();
    await expect(app.figure('Repair estimate')).toBeVisible();
    await app.tap('Done', app.dialog);
    await expect(app.heading('Finish')).toBeVisible();
  }
});

test('each check leads to its remedy, and leaves the list once it is met', async ({
  app,
  context,
}) => {
  const checks = app.group('Check before signing');
  await context.setOffline(true);
  await app.start();
  await app.tap('Finish');
  for (const [line, screen] of [
    ['The VIN lookup is still pending', 'Vehicle details'],
    ['The recall lookup is still pending', 'Recalls'],
  ]) {
    await app.tap(line);
    await expect(app.heading(screen)).toBeVisible();
    await app.back();
  }
  await app.reconnect();
  await app.tap('No odometer reading');
  await app.press('88200');
  await app.back();
  await app.tap('No vehicle photo for the cover');
  await app.tap('Take photo');
  await expect(app.button('Photo 1 of Left front')).toBeEnabled();
  await app.tap('Close');
  await app.tap('No code scan recorded');
  await typeCodes(app, 'p0301');
  await app.back();
  await app.tap(/^\d+ items not inspected/);
  await app.tap(startsWith(GASKET), checks);
  await app.answer(GASKET, 'Pass');
  await app.back();
  await expect(checks).not.toContainText(
    /pending|No (odometer|vehicle photo|code scan)|Valve cover/,
  );

  await app.sql(
    `UPDATE entries SET entry = replace(entry, '"doNotDrive":false', '"doNotDrive":true')`,
  );
  await app.relaunch();
  await app.tap('Recall for this model: do not drive');
  await expect(app.text('Do not drive').first()).toBeVisible();
  await app.back();
  await app.prepareToSign('Proceed');
  await app.tap('Sign and lock');
  await expect(app.dialog).toContainText('Proceed despite a do-not-drive recall');
});

test('a trouble code is priced from the review, and only read once signed', async ({ app }) => {
  const findings = app.group('Findings');
  await failGasket(app, 'Minor');
  await app.back();
  await app.openTool('Codes');
  await typeCodes(app, 'p0301');
  await app.tap('Severity and note');
  await app.option(/^Major/).click();
  await app.tap('Done', app.dialog);
  await app.back();
  await app.tap('Finish');
  await app.tap(/^Code P0301/, findings);
  await app.enterFigure('Repair estimate', '420');
  await app.relaunch();
  await app.tap('Done', app.dialog);
  await expect(findings).toContainText('1 of 2 priced$420');

  await app.prepareToSign();
  await app.signAndLock();
  await expect(app.heading('Exports')).toBeVisible();
  await app.back();
  await app.tap('Sign-off');
  await app.tap(/^Code P0301/, findings);
  await expect(app.dialog).toContainText(/Major.*420/);
  await expect(app.dialog.getByRole('textbox')).toHaveCount(0);
  await app.tap('Done', app.dialog);
  await expect(app.heading('Sign-off')).toBeVisible();
});
