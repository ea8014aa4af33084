import { extractText } from 'unpdf';
import type { Inspector } from './support/inspector';
import { ACCORD, BOLT, recallsTile, signWithOneAnswer } from './support/lookups';
import { expect, test } from './support/test';

async function sharedPages(app: Inspector, button: string | RegExp) {
  const { text } = await extractText(new Uint8Array((await app.receive(button)).bytes));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

/** From Exports. */
async function relaunchOnList(app: Inspector) {
  await app.back();
  await app.back();
  await expect(app.heading('Inspections')).toBeVisible();
  await app.relaunch();
}

test('an unmatched name is chosen and changed, offline and after signing', async ({ app }) => {
  await app.start('EV', BOLT);
  await expect(recallsTile(app)).toContainText('Unknown');
  await app.tap('Finish');
  await app.tap(/Recalls: the model name was not matched/);
  await expect(app.text('Model name not matched · 1 campaign under similar names')).toBeVisible();
  await app.tap('Choose the name');
  await app.dialog.getByRole('searchbox').fill('bolt');
  await expect(app.dialog.getByRole('radio')).toHaveCount(2);
  await app.option('BOLT EUV').click();
  await expect(app.text(/The inspector chose “BOLT EUV”.*since/)).toBeVisible();
  await expect(app.group('SAMPLE-009')).toBeVisible();
  await app.tap(/^BOLT EUV/);
  await app.tap('None fits');

  await app.turnKnob('online', false);
  await app.tap('Choose the name');
  await app.option('BOLT EV').click();
  await expect(app.button(/^BOLT EV/)).toContainText('not searched yet');
  await app.tap('Done');
  await app.back();
  await signWithOneAnswer(app);
  const signed = await app.sql('SELECT * FROM signed_records');
  expect((await sharedPages(app, /^Summary/)).join()).toContain('Model name not matched');

  await relaunchOnList(app);
  await app.turnKnob('online', true);
  await app.tap(/^2022 Chevrolet Bolt/);
  await expect(recallsTile(app)).toContainText('1 foundafter signing');
  await app.tap('Exports');
  expect((await sharedPages(app, /^Summary/)).join()).toContain('Inspector chose the model name');
  await app.back();
  await app.openTool('Recalls');
  await app.tap(/^BOLT EV/);
  await app.option('MALIBU').click();
  await expect(app.text(/The inspector chose “MALIBU”.*since/)).toBeVisible();
  expect(await app.sql('SELECT * FROM signed_records')).toEqual(signed);
});

test('a do-not-drive recall after signing prompts until a PDF with it is shared', async ({
  app,
}) => {
  await app.turnKnob('online', false);
  await app.start('Sedan', ACCORD);
  await signWithOneAnswer(app);
  await app.receive(/^Summary/);
  await app.turnKnob('online', true);
  const prompt = app.text('Recall found after signing: do not drive');
  await expect(prompt).toBeVisible();
  await app.receive(/CSV/);
  await app.tap('See the recall');
  await expect(app.text(/This arrived after signing/)).toBeVisible();
  await app.tap('Done');

  await relaunchOnList(app);
  await app.tap(/Recall after signing: resend/);
  await app.tap('Exports');
  await expect(prompt).toBeVisible();
  for (const pdf of [/^Summary/, /^Full report/]) {
    const [first] = await sharedPages(app, pdf);
    expect(first).toContain('Recall found after signing for this model: Do not drive');
    await expect(prompt).toBeHidden();
    await expect(app.button(pdf)).toContainText(/\d [kKM]B/);
  }
  await relaunchOnList(app);
  await expect(app.button(/^2003 Honda/)).not.toContainText('resend');
});

test('an empty reply wipes nothing, and an Odyssey gets no Accord campaigns', async ({
  app,
  page,
}) => {
  await app.start('Sedan', ACCORD);
  await expect(recallsTile(app)).toContainText('2 found');
  await page.route(/DecodeVinValues/, (route) =>
    route.fulfill({ json: { Results: [{ Make: '', ErrorCode: '7' }] } }),
  );
  await app.openTool('Recalls');
  await Promise.all([page.waitForResponse(/DecodeVinValues/), app.tap('Fetch again')]);
  await expect.poll(() => app.sql('SELECT * FROM lookup_jobs')).toEqual([]);
  await expect(app.text('Searched for 2003 Honda Accord.')).toBeVisible();

  await app.tap('Done');
  await app.openFromMenu('Vehicle details');
  await app.field('Model').fill('Odyssey');
  await app.tap('Done');
  await app.openTool('Recalls');
  await expect(app.heading('Model name not matched')).toBeVisible();
  await expect(app.text('Do not drive')).toBeHidden();
});
