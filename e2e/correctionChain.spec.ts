import { readCsv } from '../test/readExports';
import { backUp, restoreBackup, storedData } from './support/backup';
import { pagesOf, renameClient, signAgain, startCorrecting } from './support/corrections';
import { expect, test } from './support/test';

const GASKET = 'Valve cover gasket';

async function deleteSigned(app, whatStays: string) {
  await app.openFromMenu('Delete inspection');
  await expect(app.dialog).toContainText(whatStays);
  await app.field('Type DELETE to confirm').fill('DELETE');
  await app.tap('Delete', app.dialog);
}

test.use({ knobs: { online: false } });

test('a report signed offline is corrected twice, restored, and outlives both ends of its chain', async ({
  app,
}) => {
  test.slow();
  await app.start();
  await app.openSection('Engine bay');
  await app.answer('Engine mounts', 'Fail');
  await app.answer(GASKET, 'Fail');
  await app.photograph(GASKET, 2);
  await app.back();
  await app.sign();
  await app.back();
  await app.turnKnob('online', true);
  await expect(app.button(/^Recalls/, app.group('Tools'))).toContainText('2');
  const [{ fingerprint }] = await app.sql('SELECT fingerprint FROM signed_records');

  const reason = 'The mounts were on <b>another</b> car.';
  await startCorrecting(app, reason);
  await app.openSection('Engine bay');
  await app.answer('Engine mounts', 'Pass');
  await app.tap(`Photo 1 of ${GASKET}`);
  await app.tap('Delete photo');
  await app.tap(/^(Back|Close)$/);
  await app.back();
  await app.tap('Finish');
  await signAgain(app);
  for (const file of ['Share full report', /^Summary/]) {
    const pdf = await app.receive(file);
    const pages = await pagesOf(pdf);
    for (const words of ['2019 Honda Civic', 'Replaces the report signed', reason])
      expect(pages[0]).toContain(words);
    for (const words of [fingerprint, 'Finding removed: Engine mounts'])
      expect(pages.at(-1)).toContain(words);
    expect(pages.join()).not.toContain('Addendum');
  }

  await app.back();
  await app.tap('Review');
  await expect(app.group('What changed')).toContainText(`Photo removed: ${GASKET}`);
  await app.tap('Done');
  await startCorrecting(app, 'The client was left out.');
  await renameClient(app, 'Dana Whitfield');
  await app.tap('Finish');
  await signAgain(app);
  await app.back();
  await app.tap('Review');
  await expect(app.group('What changed')).toHaveText('What changedClient: none → Dana Whitfield');
  await app.tap('Done');

  await startCorrecting(app, 'Second thoughts');
  await app.back();
  await app.tap('Export list');
  expect(readCsv((await app.receive(/^Today/)).bytes)).toMatchObject([
    { status: 'Signed', model: expect.stringContaining('Civic'), client: 'Dana Whitfield' },
  ]);
  await app.back();
  await app
    .button(/Whitfield/)
    .first()
    .click();
  await app.openFromMenu('Delete inspection');
  await expect(app.dialog).toContainText('The signed report stays as it was');
  await app.tap('Delete', app.dialog);

  await restoreBackup(app, await backUp(app));
  const replaced = app.button(/^Replaced/);
  await expect(replaced).toHaveCount(2);
  await replaced.last().click();
  await deleteSigned(app, 'Its correction stays');
  await expect(replaced).toHaveCount(1);
  await app.tap(/Whitfield/);
  await deleteSigned(app, 'still counts as replaced');
  await expect(app.button(/Whitfield/)).toHaveCount(0);
  await app.tap(/^2019 Honda Civic/);
  await app.tap('Exports');
  const middle = await app.receive('Share full report');
  expect(middle.name).toMatch(/^REPLACED_/);
  const text = (await pagesOf(middle)).join();
  expect(text).toContain(fingerprint);
  const { photos, fileHashes } = await storedData(app);
  expect(photos).toHaveLength(1);
  expect(JSON.stringify(photos)).toContain(fileHashes[0]);
});
