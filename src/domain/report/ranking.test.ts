import { doors, gasket, mounts, reportWith } from '../../../test/drafts';
import { patchAnswer } from '../inspection/itemEdits';
import { section, startingTemplate } from '../templates/starting/assemble';
import { worstFirst } from './ranking';

it('puts a safety finding first even when it costs no points, then goes by points', () => {
  const template = startingTemplate('sedan', 'Weighted', [
    section('Heavy', 'list', 3, [gasket, mounts]),
    section('Weightless', 'list', 0, [doors]),
  ]);
  const edits = [
    patchAnswer(gasket, { result: 'advisory' }),
    patchAnswer(mounts, { result: 'fail', severity: 'major' }),
    patchAnswer(doors, { result: 'fail', severity: 'safety' }),
  ];
  const titles = worstFirst(reportWith(edits, template).findings).map(({ title }) => title);
  expect(titles).toEqual(['Doors', 'Mounts', 'Gasket']);
});
