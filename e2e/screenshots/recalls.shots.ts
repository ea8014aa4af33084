import { ACCORD, BOLT, recallsTile, signWithOneAnswer } from '../support/lookups';
import { expect, test } from '../support/test';
import { shoot } from './shoot';

test('a model name that is not matched', async ({ app }) => {
  await app.start('EV', BOLT);
  await expect(recallsTile(app)).toContainText('Unknown');
  await recallsTile(app).scrollIntoViewIfNeeded();
  await shoot(app, 'recalls-unmatched-tile');
  await app.openTool('Recalls');
  await shoot(app, 'recalls-unmatched');
  await app.tap('Choose the name');
  await app.option('BOLT EV').click();
  await expect(app.text(/since the model matched none/)).toBeVisible();
  await shoot(app, 'recalls-chosen');
  await app.tap(/^BOLT EV/);
  await shoot(app, 'recalls-names');
});

test('a do-not-drive recall after signing', async ({ app }) => {
  await app.turnKnob('online', false);
  await app.start('Sedan', ACCORD);
  await signWithOneAnswer(app);
  await app.turnKnob('online', true);
  await expect(app.button('See the recall')).toBeVisible();
  await shoot(app, 'resend-exports');
  await app.back();
  await app.back();
  await expect(app.text('Recall after signing: resend')).toBeVisible();
  await shoot(app, 'resend-list');
});
