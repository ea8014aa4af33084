import { test } from './support/barcodeCamera';
import { CIVIC } from './support/inspector';
import { expectCells, openTab, storedIdentity } from './support/lookups';
import { expect } from './support/test';

const LABELS = [
  ['Code39', 'I1HGCM82633A004352', '1HGCM82633A004352'],
  ['Code128', '1FT8W3BT7KEC12345', '1FT8W3BT7KEC12345'],
  ['QRCode', '1G1YY2187H5112345,1987,1YY07', '1G1YY2187H5112345'],
  ['DataMatrix', CIVIC, CIVIC],
] as const;

test('the camera reads a VIN from Code 39, Code 128, QR and Data Matrix', async ({
  app,
  holdUpBarcode,
}) => {
  await app.chooseTemplate('Sedan');
  await holdUpBarcode('Code39', 'PART-4471');
  await openTab(app, 'Scan');
  await expect(app.text('That barcode holds no VIN')).toBeVisible();
  const zoom = app.button(/^Zoom/);
  for (const level of ['2×', '1×']) {
    await zoom.click();
    await expect(zoom).toHaveText(level);
  }

  for (const [format, label, vin] of LABELS) {
    await openTab(app, 'Type');
    await holdUpBarcode(format, label);
    await openTab(app, 'Scan');
    await expectCells(app, vin);
  }
  await app.tap('Confirm VIN');
  expect(await storedIdentity(app)).toMatchObject({ vin: CIVIC, vinSource: 'scan' });
});
