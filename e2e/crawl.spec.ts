import { type Choice, crawl, lotOf } from './crawl/crawl';
import { openSettings } from './support/backup';
import { expect, test } from './support/test';

test.use({ crawled: true, knobs: { plan: 'none' } });

/** So many of a state's controls, by seeded lot, each pressed once and then twice. */
function sample(size: number): Choice {
  return {
    once(controls) {
      expect(controls.length).toBeGreaterThanOrEqual(size);
      return controls.sort((one, other) => lotOf(one) - lotOf(other)).slice(0, size);
    },
    twice: () => true,
  };
}

test('a sample of controls raise no error, and store the same if pressed twice', async ({
  app,
}) => {
  await app.start();
  await crawl(app, 'overview', sample(3));
  await app.tap('More');
  await crawl(app, 'overview-menu', sample(2));
  await app.tap('Cancel');
  await app.openSection('Engine bay');
  await app.figure('Battery voltage at rest').click();
  await app.press('12.1');
  await crawl(app, 'section-pad', sample(2));
  await app.tap('Hide the number pad');
  await app.openItem('Battery voltage at rest');
  await crawl(app, 'section-sheet', sample(3));
  await app.tap('Done');
  await app.back();
  await app.back();
  await openSettings(app, 'Plan and purchases');
  await crawl(app, 'paywall', { once: (controls) => controls, twice: () => false });
});
