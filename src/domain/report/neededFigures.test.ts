import { onceSigned, reportWith } from '../../../test/drafts';
import { chooseResult, recordFigure } from '../inspection/itemEdits';
import { section, startingTemplate } from '../templates/starting/assemble';
import { newItem } from '../templates/template';
import { figureIdAt } from './figureIds';
import { neededFigures } from './neededFigures';

const measure = (id, rules) => newItem({ id, label: id, kind: 'measure', ...rules });
const atLeast = (min) => ({ min, max: null });
const against = (source) => ({
  comparison: {
    with: source,
    as: 'percent',
    name: '',
    pass: atLeast(75),
    failOutside: atLeast(60),
  },
});
const ofRating = against({ kind: 'item', itemId: 'rating', readings: [] });

const rating = measure('rating', { reference: true });
const cold = measure('cold', ofRating);
const hot = measure('hot', ofRating);
const papers = measure('papers', against({ kind: 'odometer' }));
const cylinders = measure('cylinders', { readings: ['1', '2'], ...against({ kind: 'highest' }) });
const rotors = measure('rotors', {
  readings: ['Front', 'Rear'],
  makersRule: { gives: 'min', perReading: true, as: 'difference', advisoryPast: null, failPast: 0 },
});
const template = startingTemplate('sedan', 'Figures', [
  section('All', 'list', 1, [rating, cold, hot, papers, cylinders, rotors]),
]);
const neededAfter = (...edits) =>
  neededFigures(reportWith(edits, template)).map(({ place, neededBy }) => [
    figureIdAt(place),
    ...neededBy,
  ]);

it('lists a missing figure once, and only while a typed one waits for it', () => {
  const typed = [recordFigure(cold, 0, 400), recordFigure(hot, 0, 500)];
  expect(neededAfter()).toEqual([]);
  expect(neededAfter(...typed)).toEqual([['item:rating/0', 'cold', 'hot']]);
  expect(neededAfter(...typed, chooseResult(cold, 'na'))).toEqual([['item:rating/0', 'hot']]);
  expect(neededAfter(...typed, recordFigure(rating, 0, 600))).toEqual([]);
  expect(neededFigures(onceSigned(reportWith(typed, template)))).toEqual([]);
});

it('leads to the odometer, a second reading, or the maker’s limit of the reading taken', () => {
  expect(
    neededAfter(
      recordFigure(papers, 0, 9),
      recordFigure(cylinders, 0, 150),
      recordFigure(rotors, 1, 9),
    ),
  ).toEqual([
    ['odometer', 'papers'],
    ['item:cylinders/1', 'cylinders'],
    ['item:rotors/maker/1/0', 'rotors'],
  ]);
});
