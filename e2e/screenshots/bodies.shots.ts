import { describePin, measure, picture, tapAt } from '../support/drawings';
import { ABOUT, chooseFacts } from '../support/facts';
import { CREW_CAB, type Inspector } from '../support/inspector';
import { expect, test } from '../support/test';
import { shoot } from './shoot';

async function describeVehicle(app: Inspector, ...values: string[]) {
  await app.tap(ABOUT);
  await chooseFacts(app, ...values);
}

for (const [name, ...facts] of [
  ['two-door', 'Two-door', 'Rear'],
  ['suv', 'SUV or hatch', 'Electric', 'AWD'],
  ['pickup', 'Pickup', '4WD'],
  ['two-door-pickup', 'Two-door pickup', 'Electric', '4WD'],
  ['van', 'Van', 'Rear'],
  ['crossover', 'SUV or hatch', 'AWD'],
]) {
  test(`the drawings of a ${name}`, async ({ app }) => {
    await app.start();
    await describeVehicle(app, ...facts);
    await app.tap('Done', app.dialog);
    await app.openTool('Diagram');
    await shoot(app, `${name}-body`);
    await app.page.getByRole('tab', { name: /^Undercarriage/ }).click();
    await shoot(app, `${name}-underside`);
    await app.back();
    await app.openTool('Brakes');
    await shoot(app, `${name}-brakes`);
    await app.back();
    await app.openTool('Paint');
    await app.tap('Measure in order');
    await measure(app, '98 96 186 99 94 97 210 95 98 96 60 99 97 123'.split(' '));
    await shoot(app, `${name}-paint`);
  });
}

test('a folding top, and a van’s window that only a pin brings', async ({ app }) => {
  await app.start();
  await describeVehicle(app, 'Two-door', 'Convertible');
  await app.tap('Done', app.dialog);
  await app.openTool('Diagram');
  await shoot(app, 'convertible-body');
  await app.back();
  await describeVehicle(app, 'Fixed', 'Van');
  await app.tap('Done', app.dialog);
  await app.openTool('Diagram');
  await tapAt(picture(app, 'Body drawing'), 0.75, 0.58);
  await describePin(app, 'Dent');
  await expect(app.text('Right side door: dent')).toBeVisible();
  await app.tap('Add by panel');
  await app.tap('Left side door window');
  await describePin(app, 'Crack');
  await shoot(app, 'van-window-pinned');
});

test('a pin that another body has no place for', async ({ app }) => {
  await app.start();
  await describeVehicle(app, 'Pickup');
  await app.tap('Done', app.dialog);
  await app.openTool('Diagram');
  await tapAt(picture(app, 'Body drawing'), 0.5, 0.76);
  await describePin(app, 'Dent');
  await app.tap('Add by panel');
  await shoot(app, 'pickup-places');
  await app.tap('Tailgate');
  await describePin(app, 'Scratch');
  await app.back();
  await describeVehicle(app, 'Van');
  await expect(app.text(/^1 pin moved to the new drawing\. 1 pin stays/)).toBeVisible();
  await shoot(app, 'pins-redrawn');
  await app.tap('Done', app.dialog);
  await app.openTool('Diagram');
  await expect(app.text('Rear doors or liftgate: scratch')).toBeVisible();
  await app.page.getByRole('tab', { name: /^Body B/ }).click();
  await expect(app.text('Bed floor: dent')).toBeVisible();
  await shoot(app, 'diagram-second-body');
});

test('a lookup that answers after the first pin', async ({ app }) => {
  await app.page.context().setOffline(true);
  await app.start('Sedan', CREW_CAB);
  await app.openTool('Diagram');
  await app.tap('Add by panel');
  await app.tap('Hood');
  await describePin(app, 'Dent');
  await app.reconnect();
  await expect(app.button('Change the drawing')).toBeVisible();
  await shoot(app, 'diagram-other-drawing');
  await app.tap('Change the drawing');
  await expect(app.text('1 pin moved to the new drawing.')).toBeVisible();
  await app.tap('Undo');
  await expect(app.button('Change the drawing')).toBeVisible();
});
