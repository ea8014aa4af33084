import { extractText } from 'unpdf';
import { CIVIC, TWENTY_WORDS } from './support/inspector';
import { expect, test } from './support/test';

test('an inspection goes from a VIN to a signed PDF', async ({ app }) => {
  await app.start();
  await app.openSection('Engine bay');
  await app.enterFigure('Battery voltage at rest', '12.1');
  await app.answer('Engine mounts', 'Pass');
  await app.answer('Valve cover gasket', 'Fail');
  await app.group('Valve cover gasket').getByRole('checkbox', { name: 'Oil dripping' }).click();
  await app.photograph('Valve cover gasket', 2);
  await app.back();
  await app.sign();

  const { bytes } = await app.receive('Share full report');
  const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
  const printed = text.replace(/\s+/g, ' ');
  for (const expected of [CIVIC, '89.5', '12.10 V', 'Min 12.4 V', 'oil dripping', TWENTY_WORDS]) {
    expect(printed).toContain(expected);
  }
  expect(bytes.toString('latin1')).toContain('/DCTDecode');
});
