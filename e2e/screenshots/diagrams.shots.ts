import { chooseType, describePin, measure, picture, tapAt } from '../support/drawings';
import { expect, test } from '../support/test';
import { shoot } from './shoot';

test('paint and markup', async ({ app }) => {
  await app.start();
  await app.openTool('Paint');
  await shoot(app, 'paint-empty');
  await app.tap('Measure in order');
  await measure(app, '112 108 186 131 104'.split(' '));
  await app.press('109');
  await shoot(app, 'paint-pad');
  await app.tap('Next');
  await measure(app, ['0']);
  await shoot(app, 'paint-refused');
  await measure(app, '107 106 115 111 108 105 110 123'.split(' '));
  await shoot(app, 'paint');

  await app.photograph('Left front fender paint');
  await app.tap('Photo 1 of Left front fender paint');
  await app.tap('Mark up');
  await app.option('Arrow').click();
  await app.drag(picture(app, 'Photo with'), [0.15, 0.85], [0.38, 0.62]);
  await app.option('Circle').click();
  await app.drag(picture(app, 'Photo with'), [0.38, 0.3], [0.72, 0.62]);
  await shoot(app, 'markup');
  await app.tap('Done');
  await app.back();
  await app.group('Roof').scrollIntoViewIfNeeded();
  await shoot(app, 'paint-rows');
  await app.openItem('Left front fender');
  await shoot(app, 'paint-sheet');
});

test('pins', async ({ app }) => {
  await app.start();
  await app.openTool('Diagram');
  await shoot(app, 'diagram-empty');
  await tapAt(picture(app, 'Body drawing'), 0.86, 0.59);
  await describePin(app, 'Dent');
  await app.photograph('Dent, right rear door');
  await tapAt(picture(app, 'Body drawing'), 0.42, 0.95);
  await describePin(app, 'Scratch');
  await app.tap('Add by panel');
  await shoot(app, 'diagram-places');
  await app.tap('Left rocker');
  await describePin(app, 'Rust', 'Moderate');
  await shoot(app, 'diagram');
  await app.page.getByRole('tab', { name: /^Undercarriage/ }).click();
  await tapAt(picture(app, 'Undercarriage drawing'), 0.385, 0.54);
  await chooseType(app, 'Rust');
  await shoot(app, 'diagram-sheet');
  await app.enterFigure('Size', '2');
  await expect(app.text(/· Rust, 2 in$/)).toBeVisible();
  await shoot(app, 'diagram-size');
  await app.figure('Repair estimate').click();
  await expect(app.button('0')).toBeInViewport({ ratio: 1 });
  await app.page.keyboard.type('280');
  await shoot(app, 'diagram-estimate');
});

test('a resprayed pickup, then signed', async ({ app }) => {
  await app.start('Pickup');
  await app.openTool('Paint');
  await app.tap('Measure in order');
  await measure(app, '250 245 620 110 240 700 480 245 90 255 260 248 120 400'.split(' '));
  await shoot(app, 'paint-respray');
  await app.back();
  await app.openTool('Diagram');
  await tapAt(picture(app, 'Body drawing'), 0.86, 0.59);
  await app.field('Note').fill('Rusted through behind the seam, with filler over the top of it.');
  await describePin(app, 'Rust', 'Safety');
  await app.back();
  await app.sign();
  await app.back();
  await app.openTool('Paint');
  await shoot(app, 'paint-signed');
  await app.back();
  await app.openTool('Diagram');
  await tapAt(picture(app, 'Body drawing'), 0.5, 0.2);
  await shoot(app, 'diagram-signed');
  await app.button(/^Pin /).click();
  await shoot(app, 'diagram-signed-sheet');
});

test('a motorcycle and an electric car', async ({ app }) => {
  await app.start('Motorcycle');
  await app.openTool('Diagram');
  await tapAt(picture(app, 'Motorcycle drawing'), 0.44, 0.3);
  await describePin(app, 'Dent');
  await shoot(app, 'diagram-motorcycle');
  await app.back();
  await app.back();
  await app.start('EV');
  await app.openTool('Diagram');
  await app.page.getByRole('tab', { name: /^Undercarriage/ }).click();
  await shoot(app, 'diagram-electric');
});
