import { mkdirSync, writeFileSync } from 'node:fs';
import { openSample } from '../support/sample';
import { test } from '../support/test';
import { shoot } from './shoot';

test('the sample inspection, as the README shows it', async ({ app }) => {
  await openSample(app, 'draft');
  await shoot(app, 'sample-overview');
  await app.openSection('Engine bay');
  await app.group('Battery voltage at rest').evaluate((row) => row.scrollIntoView());
  await app.page.mouse.wheel(0, -8);
  await shoot(app, 'sample-section');
  await app.back();
  for (const tool of ['Tires', 'Diagram']) {
    await app.openTool(tool);
    await shoot(app, `sample-${tool.toLowerCase()}`);
    await app.back();
  }
  await app.back();
  await openSample(app, 'signed');
  await app.tap('Exports');
  mkdirSync('screenshots', { recursive: true });
  writeFileSync('screenshots/sample-report.pdf', (await app.receive('Share full report')).bytes);
  await shoot(app, 'sample-exports');
});
