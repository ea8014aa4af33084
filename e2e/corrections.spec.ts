import { pagesOf, renameClient, signAgain, startCorrecting, WHY } from './support/corrections';
import { openSample } from './support/sample';
import { expect, test } from './support/test';

test('a typo in the client’s name is corrected, signed and shared in at most 15 taps', async ({
  app,
}) => {
  await app.start();
  await renameClient(app, 'Dana Whitfeild');
  await app.openSection('Engine bay');
  await app.findItem('Check-engine light');
  await app.answer('Check-engine light', 'Pass');
  await app.back();
  await app.sign();
  await app.back();
  await app.back();

  let pdf;
  const taps = await app.countTaps(async () => {
    await app.tap(/Whitfeild/);
    await startCorrecting(app, 'The name was mistyped.');
    await renameClient(app, 'Dana Whitfield');
    await app.tap('Finish');
    await signAgain(app);
    pdf = await app.receive('Share full report');
  });
  expect(taps).toBeLessThanOrEqual(15);
  expect((await pagesOf(pdf))[0]).toContain('Dana Whitfield');

  await app.back();
  await app.tap('Review');
  await expect(app.group('What changed')).toHaveText(
    /^What changedClient: .*Whitfeild → .*Whitfield$/,
  );
  await app.tap('Done');
  await app.back();
  await expect(app.button(/Whitfeild/)).toHaveCount(0);
  await expect(app.button(/Whitfield/)).toContainText('Corrected');
  await app.tap(/^Replaced/);
  await app.tap('Exports');
  await expect(app.text('Replaced by a correction')).toBeVisible();
  for (const file of ['Share full report', /^Summary/]) {
    const replaced = await app.receive(file);
    expect(replaced.name).toMatch(/^REPLACED_/);
    const pages = await pagesOf(replaced);
    expect(pages[0]).toContain('Ask for the newer report');
    for (const page of pages) expect(page).toContain('Replaced');
  }
  await app.back();
  await app.tap('Open');
  await expect(app.button('Review')).toBeVisible();
});

test('a correction needs no plan, and survives a cancel, a kill and a full disk', async ({
  app,
}) => {
  await openSample(app, 'signed');
  await app.turnKnob('plan', 'none');
  await app.relaunch();
  const left = async () => [
    (await app.sql('SELECT id FROM inspections')).length,
    await app.page.evaluate(async () => {
      const { services, folder } = treadmark.storage;
      return (await services.files.list(`${folder}/photos`)).length;
    }),
  ];
  const startSlowly = async () => {
    await app.turnKnob('disk', 'slow');
    await app.tap('Start correction');
    await expect(app.dialog).toContainText(/[1-9]\d?%/);
  };
  await app.tap('Correct');
  await app.tap('Start correction');
  await expect(app.dialog).toContainText('Say why');
  await app.field(WHY).fill('Wrong name');
  await app.turnKnob('disk', 'full');
  await app.tap('Start correction');
  await expect(app.dialog).toContainText('storage is full');
  await startSlowly();
  await app.tap('Cancel');
  await expect(app.field(WHY)).toHaveValue('Wrong name');
  expect(await left()).toEqual([1, 1]);
  await startSlowly();
  await app.page.reload();
  await app.turnKnob('disk', 'sound');
  await expect(app.button('Correct')).toBeVisible();
  expect(await left()).toEqual([1, 1]);

  await startCorrecting(app, 'Wrong name');
  await app.back();
  await app.tap(/Signed/);
  await app.tap('Open');
  await app.tap('Finish');
  await app.tap('Review');
  await app.field(WHY).fill('Signed under a colleague’s name');
  await app.tap('Done');
  await app.field('Your name, for the report').fill('Ana Ruiz');
  await signAgain(app);
  await app.back();
  await app.tap('Review');
  await expect(app.dialog).toContainText(/a colleague’s name.*→ Ana Ruiz/);
  const saved = await app.sql('SELECT value FROM preferences');
  expect(JSON.stringify(saved)).not.toContain('Ana Ruiz');
});
