import { openQuestions, pasteQuestions } from '../support/questions';
import { openSample } from '../support/sample';
import { test } from '../support/test';
import { shoot } from './shoot';

test('questions', async ({ app }) => {
  await app.start();
  await openQuestions(app);
  await shoot(app, 'questions-empty');
  await pasteQuestions(app);
  await shoot(app, 'questions-add');
  await app.tap('Add 3');
  await app.openItem('Is there rust on the frame?');
  await app.field('Answer').fill('Only on the surface. The rails and crossmembers are solid.');
  await app.tap('Camera');
  await app.tap('Take photo');
  await app.tap('Done');
  await app.button('Edit question').waitFor();
  await shoot(app, 'questions-sheet');
  await app.tap('Edit question');
  await shoot(app, 'questions-edit');
  await app.tap('Cancel');
  await app.tap('Next');
  await app.tap('Done', app.dialog);
  await shoot(app, 'questions-list');
  await app.back();
  await shoot(app, 'questions-overview');
  await app.tap('Finish');
  await app.tap('2 client questions not answered');
  await shoot(app, 'questions-finish');
});

test('signed questions and price', async ({ app }) => {
  await openSample(app, 'signed');
  await app.openFromMenu('Vehicle details');
  await shoot(app, 'details-signed-price');
  await app.back();
  await openQuestions(app);
  await app.openItem('Is the mileage genuine?');
  await shoot(app, 'questions-signed');
});
