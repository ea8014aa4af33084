import { signingNeed } from '../../src/domain/report/readiness';
import { findSubject } from '../../src/domain/report/subjects';
import { sedan } from '../../src/domain/templates/starting/sedan';
import { reportWith } from '../../test/drafts';
import { sampleEdits } from './sampleEdits';
import { SHOTS } from './shots';
import { ANSWERS } from './story';

const report = reportWith(sampleEdits(new Date(2025, 5, 15)), sedan);

test('the sample answers and photographs only what the sedan template holds', () => {
  const named = [
    ...Object.keys(ANSWERS).map((id) => `item:${id}` as const),
    ...SHOTS.map(([subject]) => subject),
  ];
  expect(named.filter((subject) => !findSubject(report, subject))).toEqual([]);
});

test('the sample is ready to sign, and its findings are those that it has pictures of', () => {
  const pictured = SHOTS.map(([subject]) => subject).filter((key) => !key.startsWith('view:'));
  expect(new Set(report.findings.map(({ subject }) => subject))).toEqual(new Set(pictured));
  expect(signingNeed(report)).toBeNull();
});

test('the sample shows a compared figure, an asking price and three answers', () => {
  const items = report.sections.flatMap((section) => section.items);
  const amps = items.find(({ subject }) => subject === 'item:engine.measuredAmps')!;
  expect(amps.working).toMatch(/77/);
  expect(report.vehicle.askingPrice).toBe(16_900);
  expect(report.questions.filter(({ answer }) => answer)).toHaveLength(3);
});
