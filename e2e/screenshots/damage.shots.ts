import { damageRows } from '../support/damageRows';
import { openSample } from '../support/sample';
import { expect, test } from '../support/test';
import { shoot } from './shoot';

test('a damaged signed record', async ({ app }) => {
  await openSample(app, 'signed');
  await damageRows(app, "UPDATE signed_records SET record = replace(record, 'leak', 'leek')");
  await expect(app.text('This report was altered')).toBeVisible();
  await shoot(app, 'altered-overview');
  await app.tap('Sign-off');
  await app.text(/^Fingerprint at signing/).scrollIntoViewIfNeeded();
  await shoot(app, 'altered-sign-off');
  await app.back();
  await app.tap('Exports');
  await shoot(app, 'altered-exports');
  await app.back();
  await app.back();
  await shoot(app, 'altered-list');
  await damageRows(app, "UPDATE signed_records SET record = '{'");
  await app.tap(/^2019 Honda/);
  await expect(app.text('Its signed record is damaged')).toBeVisible();
  await shoot(app, 'record-unreadable');
});

test('a damaged draft', async ({ app }) => {
  await app.start();
  await app.openSection('Engine bay');
  await app.answer('Engine mounts', 'Pass');
  await app.back();
  await damageRows(
    app,
    "UPDATE entries SET entry = '{' WHERE key LIKE 'item:%'",
    'UPDATE frozen_templates SET template = substr(template, 2)',
  );
  await expect(app.text('2 things to check again')).toBeVisible();
  await shoot(app, 'losses-overview');

  await app.sql(
    "CREATE TRIGGER refuse BEFORE INSERT ON photos BEGIN SELECT RAISE(ABORT, 'Never'); END",
  );
  await app.tap(/^The answer to Engine mounts/);
  await app.tap('Photograph Engine mounts');
  await app.tap('Take photo');
  await expect(app.text('1 photo not saved yet')).toBeVisible();
  await shoot(app, 'camera-set-aside');
});

test('a draft with many losses', async ({ app }) => {
  await openSample(app, 'draft');
  await damageRows(
    app,
    `UPDATE entries SET entry = '{'
     WHERE key IN (SELECT key FROM entries WHERE key LIKE 'item:%' LIMIT 14)`,
  );
  await expect(app.text('14 things to check again')).toBeVisible();
  await shoot(app, 'losses-many');
  await app.tap('Finish');
  await app.prepareToSign();
  await app.tap('Sign and lock');
  await expect(app.button('Sign anyway')).toBeVisible();
  await shoot(app, 'losses-signing');
  await app.tap('Cancel', app.dialog);
  await app.back();
  await app.tap('Show 11 more');
  await app.tap('I have checked them');
  await expect(app.text('14 things to check again')).toBeHidden();
});
