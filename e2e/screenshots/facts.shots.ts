import { ABOUT, chooseFacts, LEFT_OUT } from '../support/facts';
import { CREW_CAB, MODEL_3 } from '../support/inspector';
import { expect, test } from '../support/test';
import { shoot } from './shoot';

test('facts from the lookup, and once signed', async ({ app }) => {
  await app.start('Pickup', CREW_CAB);
  await expect(app.button(ABOUT)).toContainText('From the lookup');
  await shoot(app, 'facts-card');
  await app.tap(ABOUT);
  await shoot(app, 'facts-sheet');
  await app.tap(LEFT_OUT, app.dialog);
  await app
    .button(/Bring back$/)
    .nth(3)
    .scrollIntoViewIfNeeded();
  await shoot(app, 'facts-left-out');
  await app.tap('Done');
  await app.openSection('Engine bay');
  await app.answer('Engine mounts', 'Pass');
  await app.back();
  await app.tap(ABOUT);
  await chooseFacts(app, 'Electric');
  await app.tap('Done');
  await app.tap('Finish');
  await app.tap(/^1 answered item/);
  await shoot(app, 'facts-finish');
  await app.prepareToSign();
  await app.signAndLock();
  await expect(app.heading('Exports')).toBeVisible();
  await app.back();
  await app.tap(ABOUT);
  await shoot(app, 'facts-signed');
});

test('facts with no signal, and a late lookup', async ({ app, context }) => {
  await app.chooseTemplate('EV');
  await context.setOffline(true);
  await app.field('VIN').fill(CREW_CAB);
  await app.tap('Confirm');
  await app.tap('Continue: Vehicle');
  await shoot(app, 'facts-assumed');
  await app.tap('Done');
  await app.openSection('Charging');
  await app.reconnect();
  await app.tap(LEFT_OUT);
  await shoot(app, 'facts-section-gone');
});

test('another template, and an item that does not apply', async ({ app }) => {
  await app.start('Sedan', MODEL_3);
  await expect(app.button(/^Switch to “EV/)).toBeVisible();
  await shoot(app, 'facts-offer');
  await app.openSection('Fluids');
  await app.tap(LEFT_OUT);
  await shoot(app, 'facts-section-end');
  await app.tap('Find an item');
  await app.page.getByRole('searchbox').fill('oil');
  await shoot(app, 'facts-search');
});
