import { extractText } from 'unpdf';
import { readZip } from '../test/readExports';
import { damageRows } from './support/damageRows';
import { expect, test } from './support/test';

const GASKET = 'Valve cover gasket';
const MOUNTS = 'Engine mounts';

test('a lost answer is named, a withdrawn one stays out of the record, and an altered record warns', async ({
  app,
}) => {
  await app.start();
  await app.openSection('Engine bay');
  await app.answer(MOUNTS, 'Pass');
  await app.openItem(GASKET);
  await app.field('If not inspected, why?').fill('Seller was rude');
  await app.option('Fail', app.dialog).click();
  await app.enterFigure('Repair estimate', '4321');
  await app.option('Pass', app.dialog).click();
  await app.tap('Done');
  await app.back();
  await expect(app.group('Tools')).toBeVisible();

  await damageRows(
    app,
    "UPDATE entries SET entry = '{' WHERE key LIKE 'item:%mounts'",
    "UPDATE preferences SET value = '[{' WHERE name = 'openScreens'",
  );
  const lost = new RegExp(`^The answer to ${MOUNTS} could not be read`);
  await app.tap(/^2019 Honda/);
  await app.tap(lost);
  await expect(app.group(MOUNTS)).toBeInViewport();
  await app.back();
  await app.tap('Finish');
  await app.prepareToSign();
  await app.tap('Sign and lock');
  await expect(app.button(lost, app.dialog)).toBeVisible();
  await app.tap('Sign anyway');

  const { files } = await readZip((await app.receive(/^Full-size photos/)).bytes);
  expect(String(files['record.json'])).toContain(GASKET);
  expect(String(files['record.json'])).not.toMatch(/Seller was rude|"fail"|:4321\b/);

  const [{ summary }] = await app.sql('SELECT quote(summary) AS summary FROM inspections');
  await damageRows(
    app,
    "UPDATE signed_records SET record = replace(record, 'Drives well', 'Drives hell')",
    "UPDATE inspections SET summary = '{'",
  );
  await expect(app.text('This report was altered after signing')).toBeVisible();
  for (const file of ['Share full report', /^Summary/]) {
    const { text } = await extractText(new Uint8Array((await app.receive(file)).bytes));
    expect(text[0]).toContain('this may not be what the inspector signed');
    expect(text.join()).toContain('which the record no longer matches');
  }
  await app.back();
  await app.back();
  await expect(app.button(/^2019 Honda/)).toContainText('Altered');

  // With a sound summary, nothing else would make the list open the record.
  await damageRows(app, `UPDATE inspections SET summary = ${summary}`);
  await expect(app.button(/^2019 Honda/)).toContainText('Altered');
});
