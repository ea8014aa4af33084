import { expect, test } from '../support/test';
import { shoot } from './shoot';

const BY_HAND = 'Heater, by hand';
const VENT = 'Vent temperature, full heat';

test('a fault that counts once', async ({ app }) => {
  const why = /No points.*This fault already counts under “Vent temperature, full heat”/;
  await app.start();
  await app.openSection('Cabin');
  await app.answer(BY_HAND, 'Fail');
  await app.findItem(VENT);
  await app.enterFigure(VENT, '70');
  await app.findItem(BY_HAND);
  await expect(app.group(BY_HAND)).toContainText(why);
  await shoot(app, 'section-no-points');
  await app.back();
  await app.sign();
  await app.back();
  await app.openSection('Cabin');
  await app.findItem(BY_HAND);
  await expect(app.group(BY_HAND)).toContainText(why);
  await shoot(app, 'section-no-points-signed');
});
