import { openQuestions, pasteQuestions } from './support/questions';
import { expect, test } from './support/test';

const RUST = 'Is there rust on the frame?';

test('pasted questions are answered, corrected, checked at Finish and locked', async ({ app }) => {
  await app.start();
  await app.openFromMenu('Vehicle details');
  await app.enterFigure('Asking price', '21900');
  await app.field('Stock or job number').fill('J-17');
  await app.tap('Done');
  await app.openSection('Engine bay');
  await app.answer('Engine mounts', 'Pass');
  await app.back();

  await openQuestions(app);
  await pasteQuestions(app);
  await app.tap('Add 3');
  await app.openItem(RUST);
  await app.field('Answer').fill('Only on the surface.');
  await app.tap('Camera');
  await app.tap('Take photo');
  await app.tap('Done');
  await app.tap('Edit question');
  await app.field('Question').fill('Is it rusty?');
  await app.tap('Save');
  await expect(app.dialog).toContainText('Is it rusty?');
  await app.tap('Undo');
  await expect(app.dialog).toContainText(RUST);
  await app.tap('Delete question');
  await expect(app.text('0 of 2 answered')).toBeVisible();
  await app.tap('Undo');
  await expect(app.text('1 of 3 answered')).toBeVisible();
  await app.relaunch();
  await expect(app.group(RUST)).toContainText('Only on the surface.');
  await app.tap(`Photo 1 of ${RUST}`);
  await app.tap('Move');
  await app.page.getByRole('searchbox').fill('towed');
  await app.tap(/^Has it towed/);
  await app.tap('Done');
  await expect(app.button('Photo 1 of Has it towed?')).toBeVisible();

  await app.tap('Done');
  await app.tap('Finish');
  await app.tap('2 client questions not answered');
  await app.tap('Has it towed?');
  await app.field('Answer').fill('No sign of it.');
  await app.tap('Done', app.dialog);
  await expect(app.button('1 client question not answered')).toBeVisible();
  await app.prepareToSign();
  await app.signAndLock();
  await expect(app.heading('Exports')).toBeVisible();

  await app.back();
  await app.openFromMenu('Vehicle details');
  await expect(app.figure('Asking price')).toContainText('21,900');
  await expect(app.text('J-17')).toBeVisible();
  await app.back();
  await openQuestions(app);
  await expect(app.button('Add questions')).toBeHidden();
  await app.openItem(RUST);
  await expect(app.button(/(Edit|Delete) question/)).toHaveCount(0);
  await app.tap(/Only on the surface/, app.dialog);
  await expect(app.text('Signed – locked')).toBeVisible();
});
