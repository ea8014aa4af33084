import { test } from '../support/test';
import { shoot } from './shoot';

const AMPS = 'Measured cold cranking amps';
const IDLE = 'Idle speed, warm';

test('figures that judge each other', async ({ app }) => {
  await app.start();
  await app.openSection('Engine bay');
  await app.enterFigure(AMPS, '430');
  await shoot(app, 'figure-ungraded');
  await app.back();
  await app.tap('Finish');
  await app.tap(/^1 figure needed/);
  await shoot(app, 'finish-needed-figure');
  await app.tap(/^Rated cold cranking amps.*To grade/);
  await shoot(app, 'figure-no-tool');
  await app.press('750');
  await app.tap('Next');
  await shoot(app, 'figure-working');
  await app.openItem(AMPS);
  await shoot(app, 'figure-working-sheet');
  await app.tap('Done');

  await app.findItem('Placard pressure');
  await app.figure('Placard pressure, Front').click();
  for (const psi of ['35', '50', '34', '12']) {
    await app.press(psi);
    await app.tap('Next');
  }
  await app.tap('Hide the number pad');
  await shoot(app, 'figure-readings');
  await app.openItem('Cold tire pressure');
  await shoot(app, 'figure-readings-sheet');
  await app.tap('Done');
  await app.openItem('Placard pressure');
  await shoot(app, 'figure-reference-sheet');
  await app.tap('Done');

  await app.findItem(IDLE);
  await app.enterFigure(IDLE, '1100');
  await shoot(app, 'figure-fallback-limit');
  await app.tap('Maker’s figure not entered');
  for (const end of ['650', '750']) {
    await app.press(end);
    await app.tap('Next');
  }
  await shoot(app, 'figure-makers-limit');

  await app.back();
  await app.back();
  await app.sign();
  await app.back();
  await app.openSection('Engine bay');
  await shoot(app, 'figure-working-signed');
});
