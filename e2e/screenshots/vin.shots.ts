import { MODEL_3 } from '../support/inspector';
import { changeVin, markNonStandard } from '../support/lookups';
import { expect, test } from '../support/test';
import { shoot } from './shoot';

test('correcting a check digit, then changing the VIN', async ({ app }) => {
  await app.chooseTemplate('Sedan');
  await markNonStandard(app);
  await app.field('VIN or chassis number').fill('?');
  await shoot(app, 'vin-no-number');
  await markNonStandard(app);
  await app.field('VIN').fill('2HGFC2F61KH547938');
  await app.tap(/Check digit/);
  await shoot(app, 'vin-compare');
  await app.tap('All 17 match');
  await shoot(app, 'vin-corrected');
  await app.tap('Confirm');
  await app.openFromMenu('Vehicle details');
  await app.field('Model').fill('Accord');
  await app.button(/Change VIN/).evaluate((row) => row.scrollIntoView());
  await shoot(app, 'vin-corrected-details');
  await changeVin(app, MODEL_3);
  await shoot(app, 'vin-which-vehicle');
  await app.tap(/^Another vehicle/);
  await expect(app.heading(/Tesla Model 3/)).toBeVisible();
  await shoot(app, 'vin-another-vehicle');
});
