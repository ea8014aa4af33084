import { onceSigned, reportWith } from '../../../../test/drafts';
import { patchEntry } from '../../inspection/edits';
import { motorcycle } from '../../templates/starting/motorcycle';
import { sedan } from '../../templates/starting/sedan';

function printed(id, answer, template = sedan) {
  return onceSigned(reportWith([patchEntry(`item:${id}`, answer)], template))
    .sections.flatMap(({ items }) => items)
    .find(({ subject }) => subject === `item:${id}`);
}

it.each([
  [1.5, 'Over 3 mm', 'Front: 1.5 mm below the limit.', 'under the 3 mm limit'],
  [3, 'Over 3 mm', 'Front: At the limit.', 'at the 3 mm limit'],
  [2.05, 'Over 3 mm', 'Front: 0.95 mm below the limit.', 'under the 3 mm limit'],
])('measures a lining of %d mm from the limit that it prints', (figure, limit, detail, title) => {
  expect(printed('wheels.padLining', { figures: [figure] })).toMatchObject({
    limit,
    finding: { detail, title: expect.stringContaining(title) },
  });
});

it('names one limit for readings of unlike fineness', () => {
  expect(printed('wheels.padLining', { figures: [1.5, 3.05] })).toMatchObject({
    limit: 'Over 3 mm',
    failLimit: 'Fails at 2 mm or less',
    readings: [{ grade: 'fail' }, { grade: 'pass' }],
    finding: { detail: 'Front: 1.5 mm below the limit.' },
  });
});

it('names the whole figure that a limit shuts out, at either end', () => {
  expect(printed('running.fuelTrim', { figures: [25] })).toMatchObject({
    outcome: 'fail',
    failLimit: expect.stringMatching(/^Fails at .25% or less, or 25% or more$/),
  });
  expect(printed('fluids.brakeMoisture', { figures: [2.5] })).toMatchObject({
    limit: 'Under 2%',
    failLimit: 'Fails at 3% or more',
    finding: { detail: '0.5% above the limit.' },
  });
});

it('prints a maker’s limit as it was typed', () => {
  const answer = { figures: [5], makersLimits: [{ min: 4.01, max: null }] };
  expect(printed('bikeChassis.rotorThickness', answer, motorcycle).makersLimit).toBe(
    'Front: Min 4.01 mm',
  );
});

it('prints 0 as None only for the size of a fault', () => {
  expect(printed('body.windshieldDamage', { figures: [0] }).measured).toBe('None');
  expect(printed('running.fuelTrim', { figures: [0] }).measured).toBe('0.0%');
});

it.each([
  [4.6, 'Only 0.10 mm inside the maker’s limit.', '4.60 mm, close to the maker’s 4.5 mm'],
  [4.5, 'At the maker’s limit.', '4.50 mm, at the maker’s 4.5 mm'],
  [4.4, '0.10 mm below the maker’s limit.', '4.40 mm, under the maker’s 4.5 mm'],
])(
  'measures a rotor of %d mm from the maker’s limit, not from its margin',
  (mm, detail, problem) => {
    const answer = { figures: [mm], makersLimits: [{ min: 4.5, max: null }] };
    expect(printed('bikeChassis.rotorThickness', answer, motorcycle).finding).toMatchObject({
      detail: `Front: ${detail}`,
      title: expect.stringContaining(problem),
    });
  },
);

it('gives one distance for papers above the odometer', () => {
  const edits = [
    patchEntry('details', { odometer: 62_000 }),
    patchEntry('item:papers.documentedOdometer', { figures: [148_000] }),
  ];
  expect(reportWith(edits, sedan).findings).toMatchObject([
    { title: expect.stringContaining('86,000 mi above'), detail: 'The limit is 62,100 mi.' },
  ]);
});
