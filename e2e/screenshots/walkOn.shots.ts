import { expect, test } from '../support/test';
import { shoot } from './shoot';

test('moving on from a finished section', async ({ app }) => {
  await app.start();
  await app.openSection('Fluids');
  await app.tap('OK, clean', app.group('Engine oil'));
  await shoot(app, 'walk-sound-fluid');
  await app.tap('Skip the rest');
  await app.tap('Not on this vehicle: set N/A');
  await app.tap('Next section');
  await shoot(app, 'walk-caution');
  await app.page.getByRole('tab', { name: 'Brakes' }).click();
  await app
    .button(/: blank$/)
    .first()
    .click();
  await app.tap('No tool');
  await app.tap('Pass remaining checks');
  await shoot(app, 'walk-tool-waits');
  await app.tap('Next section');
  await shoot(app, 'walk-pass-and-go-on');
  await app.tap('Pass remaining and go on');
  await expect(app.heading('Cabin')).toBeVisible();
  await shoot(app, 'walk-moved-on');
});
