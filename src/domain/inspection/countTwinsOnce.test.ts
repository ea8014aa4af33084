import { onceSigned, reportWith } from '../../../test/drafts';
import { SEVERITIES } from '../basics/severity';
import { findSubject } from '../report/subjects';
import { copyItems } from '../templates/mendRules';
import { startingTemplates } from '../templates/starting';
import { classic } from '../templates/starting/classic';
import { ev } from '../templates/starting/ev';
import { sedan } from '../templates/starting/sedan';
import { itemsOf } from '../templates/template';
import { patchEntry } from './edits';

const failed = (id, severity = null) => patchEntry(`item:${id}`, { result: 'fail', severity });
const typed = (id, figure) => patchEntry(`item:${id}`, { figures: [figure] });
const air = typed('papers.airTemperature', 80);

it.each([
  ['cabin.coldVent', 79, 'cabin.cooling', sedan],
  ['classic.coldVent', 79, 'cabin.cooling', classic],
  ['cabin.hotVent', 75, 'cabin.heating', sedan],
  ['electric.heat', 45, 'cabin.heating', ev],
])('counts %s at %d and %s once, and says why', (figureId, figure, checkId, template) => {
  const edits = [typed(figureId, figure), failed(checkId)];
  const alone = edits.map((edit) => reportWith([air, edit], template).pointsOff);
  const { findings, pointsOff } = onceSigned(reportWith([air, ...edits], template));
  expect(Math.min(...alone)).toBeGreaterThan(0);
  expect(pointsOff).toBe(Math.max(...alone));
  expect(findings).toMatchObject([
    { points: pointsOff, detail: expect.not.stringContaining('No points') },
    { points: 0, detail: expect.stringContaining('No points: this fault already counts under') },
  ]);
});

it('charges the costlier of the two at any severities, across sections of unlike weight', () => {
  const pointsOff = (...edits) => reportWith(edits, sedan).pointsOff;
  for (const byHand of SEVERITIES.map((severity) => failed('cabin.heating', severity)))
    for (const gauged of SEVERITIES.map((severity) => failed('cabin.hotVent', severity)))
      expect(pointsOff(byHand, gauged)).toBe(Math.max(pointsOff(byHand), pointsOff(gauged)));
});

it('counts a heater and an air conditioner apart, and a figure again once its check passes', () => {
  const vent = [air, typed('cabin.coldVent', 79)];
  const penalties = (...edits) =>
    reportWith([...vent, ...edits], sedan).findings.map(({ penalty }) => penalty);
  expect(penalties(failed('cabin.heating'))).toEqual([5, 5]);
  expect(
    penalties(failed('cabin.cooling'), patchEntry('item:cabin.cooling', { result: 'pass' })),
  ).toEqual([5]);
});

it('offers each severity at what it would really cost', () => {
  const report = reportWith([air, typed('cabin.coldVent', 79), failed('cabin.cooling')], sedan);
  expect(findSubject(report, 'item:cabin.coldVent').penalties).toEqual({
    minor: 0,
    moderate: 0,
    major: 10,
    safety: 20,
  });
});

it.each(startingTemplates)('$name has the check that each figure names', (template) => {
  const items = itemsOf(template);
  const named = items.flatMap(({ sameFaultAs }) => sameFaultAs ?? []);
  expect(items.map(({ id }) => id)).toEqual(expect.arrayContaining(named));
});

it('ties a copied figure only to a check that was copied with it', () => {
  const pair = itemsOf(sedan).filter(({ id }) => /cabin\.(coldVent|cooling)/.test(id));
  let count = 0;
  const newId = () => `copy-${count++}`;
  expect(copyItems(pair, newId)[0].sameFaultAs).toBe('copy-1');
  expect(copyItems([pair[0]], newId)[0].sameFaultAs).toBeNull();
});
