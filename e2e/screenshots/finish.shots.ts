import { finishWithContradictions } from '../support/finish';
import { openSample } from '../support/sample';
import { test } from '../support/test';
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
});
