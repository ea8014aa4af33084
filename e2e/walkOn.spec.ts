import { doubleTap } from './support/glove';
import type { Inspector } from './support/inspector';
import { expect, test } from './support/test';

const PASS_ON = 'Pass remaining and go on';

const showSection = (app: Inspector, title: string) =>
  app.page.getByRole('tab', { name: title }).click();

async function skipTheRest(app: Inspector) {
  await app.tap('Skip the rest');
  await app.dialog.getByRole('checkbox', { name: 'Seller refused' }).click();
  await app.tap('Save reason');
}

test('a pass that leaves nothing moves on, once, and Undo comes back', async ({ app }) => {
  const pad = app.group('Number pad');
  await app.start();
  await app.openSection('Underside');
  await doubleTap(app.button(PASS_ON));
  await expect(app.heading('Cabin')).toBeVisible();
  await expect(pad).toBeVisible();
  await app.press('4');
  await app.tap('Backspace');
  await app.tap('Undo');
  await expect(app.heading('Underside')).toBeVisible();
  await expect(app.score).toHaveAccessibleName(/, 0 of/);

  // The next section is prepared unseen, and catches up with what changed meanwhile.
  await app.tap(PASS_ON);
  await showSection(app, 'Brakes');
  const frameRails = app.page.getByLabel('Result of Frame rails');
  await expect(frameRails.locator('[aria-checked=true]')).toBeAttached();
  await expect(app.group('Frame rails')).toHaveCount(0);
  await app.tap('Undo');
  await expect(frameRails).toBeInViewport();
  await expect(frameRails.getByRole('radio', { checked: true })).toHaveCount(0);

  // The brakes themselves are unmeasured, so it stays and shows their tool.
  await showSection(app, 'Brakes');
  await app
    .button(/: blank$/)
    .first()
    .click();
  await app.tap('No tool');
  await app.button('Add an item').scrollIntoViewIfNeeded();
  await app.tap('Pass remaining checks');
  await expect(app.text('Brakes still to measure')).toBeVisible();
  await expect(app.button(/0 of 4/)).toBeInViewport({ ratio: 1 });

  await showSection(app, 'Hot recheck');
  await expect(pad).toBeHidden();
  await app
    .button(/: blank$/)
    .first()
    .click();
  while (await pad.isVisible()) await app.tap('No tool');
  await app.tap('Pass remaining and finish');
  await expect(app.group('Score breakdown')).toContainText('7 of');
  await app.tap('Undo');
  await expect(app.group('Score breakdown')).not.toContainText('7 of');
});

test('a sound fluid is one tap, and the pad follows only where the caution stays in sight', async ({
  app,
}) => {
  const pad = app.group('Number pad');
  const oil = app.group('Engine oil');
  await app.start();
  await app.openSection('Fluids');
  await doubleTap(app.button('OK, clean', oil));
  await expect(oil.getByRole('radio', { checked: true })).toHaveText([/OK/, /Clean/]);
  await expect(app.score).toHaveAccessibleName(/, 1 of/);
  await app.tap('Next section');
  await app.button('Next section').click({ trial: true });
  await expect(pad).toBeHidden();

  await showSection(app, 'Fluids');
  await skipTheRest(app);
  await doubleTap(app.button('Next section'));
  await expect(app.button('Previous', pad)).toBeDisabled();
  await expect(app.text('Before you start')).toBeInViewport({ ratio: 1 });

  await showSection(app, 'Fluids');
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.tap('Next section');
  await app.button('Next section').click({ trial: true });
  await expect(app.heading('Cold start')).toBeVisible();
  await expect(pad).toBeHidden();
});

test('on a small phone the pad follows only where its box shows above Undo', async ({ app }) => {
  const pad = app.group('Number pad');
  const box = app.button(/^Vent temperature, full cold: /);
  await app.page.setViewportSize({ width: 320, height: 640 });
  await app.start();
  await app.openSection('Underside');
  await app.tap(PASS_ON);
  await expect(pad).toBeVisible();
  await expect(box).toBeInViewport({ ratio: 0.99 });
  await app.tap('Undo');

  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.tap(PASS_ON);
  await expect(app.heading('Cabin')).toBeVisible();
  await app.button('Next section').click({ trial: true });
  await expect(pad).toBeHidden();
  await box.click();
  await app.press('4');
  await expect(app.button('Undo')).toBeVisible();
  await expect(app.button(/^Vent temperature, full cold: 4/)).toBeInViewport({ ratio: 0.99 });
});
