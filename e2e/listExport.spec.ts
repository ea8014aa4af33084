import { readCsv } from '../test/readExports';
import { CIVIC } from './support/inspector';
import { expect, test } from './support/test';

test.use({ knobs: { plan: 'none', today: '2025-06-15' } });

test('the list exports with a plan, by period or by stock number, and can be cancelled', async ({
  app,
}) => {
  await app.start();
  await app.openFromMenu('Vehicle details');
  await app.field('Stock or job number').fill('T-2207');
  await app.back();
  await app.back();
  await app.tap('Export list');
  await app.tap(/^Today/);
  const first = await app.receive('Subscribe for $79.99 per year');
  expect(first.name).toBe('Inspections_2025-06-15.csv');
  expect(readCsv(first.bytes)).toMatchObject([{ status: 'DRAFT', stock_number: 'T-2207' }]);

  await app.back();
  await app.start('Pickup');
  await app.back();
  await app.turnKnob('today', '2025-06-17');
  await app.page.getByLabel(/^Search VIN/).fill('t2207');
  await app.tap('Export list');
  await expect(app.button(/^Today/)).toContainText('No inspections to export');
  await expect(app.button(/^Today/)).toBeDisabled();
  expect(readCsv((await app.receive(/^Matches for/)).bytes)).toMatchObject([{ vin: CIVIC }]);

  await app.turnKnob('disk', 'slow');
  await app.tap(/^Last 30 days/);
  await expect(app.text(/^Writing the list/)).toBeVisible();
  await app.tap('Cancel');
  await app.turnKnob('disk', 'full');
  await app.tap(/^Last 7 days/);
  await expect(app.text('The file was not made')).toBeVisible();
  await app.turnKnob('disk', 'sound');
  const week = await app.receive(/^Last 7 days/);
  expect(week.name).toBe('Inspections_2025-06-11_2025-06-17.csv');
  expect(readCsv(week.bytes)).toHaveLength(2);
});
