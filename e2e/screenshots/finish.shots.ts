import { finishWithContradictions } from '../support/finish';
import { openSample } from '../support/sample';
import { expect, test } from '../support/test';
import { shoot } from './shoot';

test('the review', async ({ app }) => {
  await openSample(app, 'draft');
  await app.tap('Finish');
  await shoot(app, 'finish-review');
  await app.prepareToSign('Proceed');
  await app.tap('Sign and lock');
  await shoot(app, 'finish-question');
  await app.tap(/^Sign (now|anyway)$/);
  await app.heading('Exports').waitFor();
  await app.back();
  await app.tap('Sign-off');
  await shoot(app, 'finish-review-signed');
});

test('contradictions', async ({ app }) => {
  await finishWithContradictions(app);
  await app.tap(/^Was it really a cold start/);
  await shoot(app, 'finish-contradictions');
});

test('a hurried inspection', async ({ app }) => {
  await app.start();
  await app.openSection('Engine bay');
  await app.answer('Engine mounts', 'Fail');
  await app.back();
  await app.tap('Finish');
  await shoot(app, 'finish-hurried');
  await app.back();
  await app.sign();
  await shoot(app, 'exports-partial');
  await app.back();
  await shoot(app, 'overview-partial');
  await app.back();
  await expect(app.text(/^Only 1 of \d+ inspected/)).toBeVisible();
  await shoot(app, 'list-partial');
});
