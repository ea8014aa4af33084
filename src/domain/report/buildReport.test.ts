import fc from 'fast-check';
import { doors, gasket, mounts, onceSigned, reportWith } from '../../../test/drafts';
import { DEFAULT_PENALTIES, SEVERITIES } from '../basics/severity';
import { patchEntry } from '../inspection/edits';
import { chooseResult, patchAnswer } from '../inspection/itemEdits';
import { section, startingTemplate } from '../templates/starting/assemble';
import { newItem } from '../templates/template';
import { RESULTS } from '../topics/items/itemEntry';
import { gapsBySection, nextGap } from './gaps';
import { inWords } from './itemTexts';

it('has no score until something is recorded', () => {
  expect(reportWith().score).toBeNull();
  expect(reportWith([chooseResult(gasket, 'na')]).score).toBeNull();
  expect(reportWith([chooseResult(gasket, 'pass')]).score).toBe(100);
});

it('scores one major fail at weight 1.5 as 85', () => {
  const report = reportWith([patchAnswer(gasket, { result: 'fail', severity: 'major' })]);
  expect(report.score).toBe(85);
  expect(report.breakdown[0]).toMatchObject({ title: 'Engine bay', penalties: 10, points: 15 });
});

it('counts fitted tires, brake corners and the paint survey, but no N/A item', () => {
  expect(reportWith().coverage).toEqual({ inspected: 0, total: 5 + 5 + 4 + 1 });
  const edits = [
    chooseResult(gasket, 'na'),
    chooseResult(mounts, 'pass'),
    patchEntry('tire:spare', { notFitted: true }),
  ];
  expect(reportWith(edits).coverage).toEqual({ inspected: 1, total: 13 });
});

it('weighs by role, whatever the section is called, and gives a missing role its own line', () => {
  const report = reportWith([
    patchEntry('pin:a', { severity: 'moderate' }),
    patchEntry('brake:lf', { padPct: 10 }),
  ]);
  expect(
    report.findings.map(({ number, sectionTitle, points }) => [number, sectionTitle, points]),
  ).toEqual([
    [1, 'Brakes', 20],
    [2, 'Bodywork', 10],
  ]);
  expect(report.safetyCount).toBe(1);
  expect(report.sections[1]).toMatchObject({ points: 10, total: 2, worst: 'moderate' });
});

it('keeps the note but drops the estimate when a finding goes', () => {
  const fail = patchAnswer(gasket, { result: 'fail', note: 'Wet', estimate: 280 });
  expect(reportWith([fail]).estimate).toEqual({ total: 280, pricedCount: 1 });
  const passed = reportWith([fail, chooseResult(gasket, 'pass')]);
  expect(passed.estimate.total).toBe(0);
  expect(passed.sections[0].items[0].note).toBe('Wet');
});

it('continues at the first gap that has no reason', () => {
  const report = reportWith([
    patchAnswer(gasket, { skipReason: 'No access' }),
    chooseResult(doors, 'pass'),
  ]);
  expect(nextGap(report)).toEqual({ subject: 'item:mounts', sectionTitle: 'Engine bay' });
});

it('continues past a paint survey that was left out, and comes back to it last', () => {
  const template = startingTemplate('sedan', 'Paint first', [
    section('Body', 'body', 1, [doors]),
    section('Tires', 'tires', 1, []),
    section('Brakes', 'brakes', 1, []),
    section('Engine bay', 'engine', 1, [gasket, mounts]),
  ]);
  const nextAfter = (...passed) =>
    nextGap(
      reportWith(
        passed.map((item) => chooseResult(item, 'pass')),
        template,
      ),
    ).subject;
  expect(nextAfter(doors)).toMatch(/^panel:/);
  expect(nextAfter(doors, gasket)).toBe('item:mounts');
  expect(nextAfter(doors, gasket, mounts)).toMatch(/^panel:/);
});

it('follows the formula, accounts for every item and survives storing, for any answers', () => {
  const answer = fc.record({
    result: fc.constantFrom(null, ...RESULTS),
    severity: fc.constantFrom(...SEVERITIES),
  });
  const sections = fc.array(
    fc.record({
      quarters: fc.integer({ min: 0, max: 12 }),
      answers: fc.array(answer, { maxLength: 6 }),
    }),
    { maxLength: 4 },
  );
  fc.assert(
    fc.property(sections, (drawn) => {
      const edits = [];
      let quarterPoints = 0;
      const built = drawn.map(({ quarters, answers }, at) =>
        section(
          `Section ${at}`,
          'list',
          quarters / 4,
          answers.map((given, index) => {
            const item = newItem({ id: `${at}-${index}`, label: 'Item', kind: 'check' });
            edits.push(patchAnswer(item, given));
            quarterPoints +=
              quarters *
              ({ advisory: 2, fail: DEFAULT_PENALTIES[given.severity] }[given.result] ?? 0);
            return item;
          }),
        ),
      );
      const report = reportWith(edits, startingTemplate('sedan', 'Drawn', built));
      const { inspected, total } = report.coverage;
      expect(report.score).toBe(
        inspected === 0 ? null : Math.round(Math.max(0, 400 - quarterPoints) * 2.5) / 10,
      );
      expect(gapsBySection(report).flatMap(({ gaps }) => gaps)).toHaveLength(total - inspected);
      expect(onceSigned(report)).toEqual({
        ...report,
        sections: report.sections.map((section) => ({
          ...section,
          items: section.items
            .map(inWords)
            .map(({ definition, answer, grade, others, needs, penalties, ...printed }) => printed),
        })),
      });
    }),
    { numRuns: 60 },
  );
});
