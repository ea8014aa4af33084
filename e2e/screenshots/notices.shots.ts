import { test } from '../support/test';
import { shoot } from './shoot';

const BATTERY = 'Battery voltage at rest';
const MOUNTS = 'Engine mounts';

test('Undo in each frame', async ({ app }) => {
  await app.page.getByRole('tab', { name: 'Templates' }).click();
  await app.tap(/^Options for Pickup/);
  await app.tap('Duplicate');
  await shoot(app, 'notice-above-fab');

  await app.page.getByRole('tab', { name: 'Inspections' }).click();
  await app.start();
  await app.openSection('Engine bay');
  await app.enterFigure(BATTERY, '12.2');
  await app.answer(BATTERY, 'Pass');
  await app.figure(BATTERY).click();
  await app.press('11.6');
  await app.tap('Next');
  await shoot(app, 'undo-above-pad');
  await app.tap('Hide the number pad');

  await app.photograph(MOUNTS, 2);
  await app.tap(`Photo 1 of ${MOUNTS}`);
  await app.tap('Delete photo');
  await shoot(app, 'undo-in-viewer');
  await app.tap('Delete photo');
  await app.openItem(BATTERY);
  await app.figure(BATTERY).click();
  await shoot(app, 'undo-in-sheet');
  await app.tap('Hide the number pad');
  await app.tap('Done');

  await app.tap('Pass remaining checks');
  await app.tap('Skip the rest');
  await shoot(app, 'undo-under-dialog');
});
