import { readAdapter } from './codes';
import type { Inspector } from './inspector';

export const BLOCK = 'Engine temperature before starting';

/** Arrives on Finish with a lit lamp and a warm start, both marked Pass. */
export async function finishWithContradictions(app: Inspector) {
  await app.start();
  await app.openTool('Codes');
  await readAdapter(app, 'codes');
  await app.back();
  await app.openSection('Engine bay');
  await app.enterFigure(BLOCK, '140');
  await app.findItem('Air temperature');
  await app.enterFigure('Air temperature', '60');
  await app.findItem('Check-engine light');
  await app.answer('Check-engine light', 'Pass');
  await app.answer('Cold start', 'Pass');
  await app.back();
  await app.tap('Finish');
}
