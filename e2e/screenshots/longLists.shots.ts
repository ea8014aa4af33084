import { describePin, picture, tapAt } from '../support/drawings';
import { expect, test } from '../support/test';
import { shoot } from './shoot';

test('long lists come in batches', async ({ app }) => {
  await app.start();
  await app.openTool('Diagram');
  await tapAt(picture(app, 'Body drawing'), 0.5, 0.2);
  await describePin(app, 'Dent');
  await app.photograph('Dent, hood', 12);
  await app.sql(
    `WITH RECURSIVE numbers (n) AS (SELECT 0 UNION ALL SELECT n + 1 FROM numbers WHERE n < 23)
     INSERT INTO entries SELECT inspection_id, key || n,
       json_set(entry, '$.x', 0.1 + n % 6 * 0.16, '$.y', 0.4 + n / 6 * 0.15, '$.sequence', n + 2)
     FROM entries, numbers WHERE key LIKE 'pin:%'`,
  );
  await app.relaunch();
  await app.button(/^Show 5 more/).scrollIntoViewIfNeeded();
  await shoot(app, 'pins-many');
  await app.tap(/^Show 5 more/);
  await expect(app.button(/^25 Hood/)).toBeVisible();

  await app.tap(/^Pin 1:/);
  await app.button(/^Show \d earlier/).hover();
  await shoot(app, 'photos-many');
  await app.tap(/^Show \d earlier/);
  await expect(app.button(/^Photo \d+ of/, app.dialog)).toHaveCount(12);
  await app.tap('Done', app.dialog);

  await app.back();
  await app.tap('Finish');
  await app.tap(/^\d+ items not inspected/);
  await app.button(/^Show 50 more/).scrollIntoViewIfNeeded();
  await shoot(app, 'finish-not-inspected');
});
