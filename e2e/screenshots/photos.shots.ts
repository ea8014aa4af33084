import { expect, test } from '../support/test';
import { shoot } from './shoot';

test('the walk around a car', async ({ app }) => {
  await app.start();
  await shoot(app, 'overview-photos-next');
  await app.tap('Continue: Photos');
  for (const taken of ['Photo 1 of Left front', 'Photo 1 of Right front']) {
    await app.tap('Take photo');
    await expect(app.button(taken)).toBeEnabled();
  }
  await shoot(app, 'walk');
  for (let view = 0; view < 6; view++) await app.tap('Skip');
  await shoot(app, 'walk-review');
  await app.tap('Photograph Left front');
  await shoot(app, 'walk-add');
  await app.tap('Photo 1 of Left front');
  await app.field('Caption').fill('As parked at the seller’s house');
  await shoot(app, 'photo-caption');
  await app.tap('Retake');
  await shoot(app, 'photo-retake');
});

test('the walk around a motorcycle', async ({ app }) => {
  await app.start('Motorcycle');
  await app.tap(/^Vehicle photos/);
  await expect(app.button('Take photo')).toBeEnabled();
  await shoot(app, 'walk-motorcycle');
});

test('the walk through the findings', async ({ app }) => {
  await app.start();
  await app.openSection('Engine bay');
  await app.answer('Engine mounts', 'Fail');
  await app.back();
  await app.tap('Finish');
  await app.tap(/Photograph it$/);
  await expect(app.button('Take photo')).toBeEnabled();
  await shoot(app, 'walk-findings');
});

test.describe('with the camera denied', () => {
  test.use({ permissions: [] });

  test('the walk', async ({ app }) => {
    await app.start();
    await app.tap('Continue: Photos');
    await shoot(app, 'walk-denied');
  });
});
