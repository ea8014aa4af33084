import { gasket, reportWith } from '../../../test/drafts';
import { section, startingTemplate } from '../templates/starting/assemble';

test('a section titled Tires that holds no role shares its title with no other line', () => {
  const tires = { ...section('Tires', 'list', 2, [gasket]), role: null };
  const { breakdown } = reportWith([], startingTemplate('sedan', 'Own', [tires]));
  expect(breakdown.filter(({ title }) => /tire/i.test(title))).toMatchObject([
    { title: 'Tires', weight: 2 },
    { title: 'Tread and tire age', weight: 1 },
  ]);
});
