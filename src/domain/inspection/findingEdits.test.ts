import fc from 'fast-check';
import { reportWith, settings } from '../../../test/drafts';
import { SEVERITIES } from '../basics/severity';
import { tread } from '../basics/tread';
import { readRecord, writeRecord } from '../record/signedRecord';
import { buildReport } from '../report/buildReport';
import { findSubject } from '../report/subjects';
import { mayLookClean } from '../report/unrated';
import { wheelStatus } from '../report/wheelStatus';
import { TIRE_NOTES } from '../topics/tires/assessTire';
import { patchEntry } from './edits';
import { chooseFlagSeverity, tapQuickNote } from './findingEdits';
import { addTypedCodes, recordCleanElsewhere, recordNoScan } from './scanEdits';

const on = (subject, edit) => (draft) =>
  edit(findSubject(buildReport(draft, settings), subject))(draft);
const tap = (subject, phrase) => on(subject, (shown) => tapQuickNote(shown, phrase));
const rate = (subject, severity) => on(subject, (shown) => chooseFlagSeverity(shown, severity));
const findingAfter = (...edits) => reportWith(edits).findings[0];
const worn = (depth) => {
  const outer = tread(depth, '32nds');
  return patchEntry('tire:lf', { outer, center: outer, inner: outer });
};
const cords = tap('tire:lf', 'Cords showing');

describe('a quick note that names a defect', () => {
  it.each([
    ['tire:lf', 'Cords showing', 'safety', 'Left front tire: cords showing'],
    ['tire:spare', 'Sidewall bulge', 'minor', 'Spare tire: sidewall bulge'],
    ['brake:rr', 'Leaking fluid', 'safety', 'Right rear brake: leaking fluid'],
    ['panel:hood', 'Color mismatch', 'minor', 'Hood paint: color mismatch'],
  ])('makes a finding of %s', (subject, phrase, severity, title) => {
    expect(findingAfter(tap(subject, phrase))).toMatchObject({ severity, title });
    expect(findingAfter(tap(subject, phrase), tap(subject, phrase))).toBeUndefined();
  });

  it('grades nothing from text, and calls no noted tire clean', () => {
    const typed = [worn(8), patchEntry('tire:lf', { note: 'Cords showing.' })];
    const report = reportWith(typed);
    expect(report.findings).toEqual([]);
    expect(wheelStatus(report.tires[0])).toBe('noted');
    expect(mayLookClean(report)).toBe(false);
    expect(findingAfter(...typed, cords)).toMatchObject({
      severity: 'safety',
      note: 'Cords showing.',
    });
  });

  it('outlasts a rewording, and heads the headline', () => {
    expect(
      findingAfter(worn(3), cords, patchEntry('tire:lf', { note: 'Inner edge' })),
    ).toMatchObject({
      severity: 'safety',
      title: 'Left front tire: cords showing; tread worn to 3/32',
    });
  });

  it('ends a lowered severity that is milder than its own', () => {
    const lowered = [worn(1), rate('tire:lf', 'minor')];
    expect(findingAfter(...lowered, tap('tire:lf', 'Cupped tread')).severity).toBe('minor');
    expect(findingAfter(...lowered, tap('tire:lf', 'Sidewall cracks')).severity).toBe('safety');
  });

  it('never lowers a severity', () => {
    const rank = (...edits) => SEVERITIES.indexOf(findingAfter(...edits)?.severity);
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 6 }),
        fc.constantFrom(null, ...SEVERITIES),
        fc.shuffledSubarray(TIRE_NOTES, { minLength: 1, maxLength: 3 }),
        (depth, severity, [last, ...earlier]) => {
          const before = [
            worn(depth),
            ...earlier.map((phrase) => tap('tire:lf', phrase)),
            rate('tire:lf', severity),
          ];
          expect(rank(...before, tap('tire:lf', last))).toBeGreaterThanOrEqual(
            Math.max(0, rank(...before)),
          );
        },
      ),
    );
  });
});

it('never heads a finding with a quick note that names no defect', () => {
  expect(findingAfter(tap('brake:lf', 'Inner pad not seen'), rate('brake:lf', 'major')).title).toBe(
    'Left front brake: needs attention',
  );
});

describe('a trouble code', () => {
  const typed = [addTypedCodes(['P0A80'], 'stored'), addTypedCodes(['P0A80'], 'pending')];
  const rated = [
    ...typed,
    rate('code:P0A80', 'major'),
    patchEntry('code:P0A80', { estimate: 3000 }),
  ];

  it('costs points once, and only with a severity', () => {
    expect(reportWith(typed).findings).toEqual([]);
    expect(reportWith(typed).breakdown).toEqual(reportWith([]).breakdown);
    const report = reportWith(rated);
    expect(report).toMatchObject({ score: 90, estimate: { total: 3000 } });
    expect(report.breakdown.at(-1)).toMatchObject({ title: 'Codes', weight: 1, points: 10 });
    expect(report.findings).toMatchObject([
      { title: 'Code P0A80: hybrid or EV battery needs replacing' },
    ]);
    expect(readRecord(writeRecord(report, report.createdAt)).report.codes).toEqual(report.codes);
  });

  it('outlives its scan only if it was worked on', () => {
    expect(reportWith([...typed, recordNoScan('No adapter')]).codes).toEqual([]);
    expect(reportWith([...rated, recordNoScan('No adapter')]).codes).toMatchObject([
      { title: 'Earlier code P0A80', listed: false, finding: { estimate: 3000 } },
    ]);
  });

  it('ends another tool’s clean result', () => {
    expect(reportWith([recordCleanElsewhere(true)]).scan.headline).toBe(
      'No codes on another scan tool',
    );
    expect(reportWith([recordCleanElsewhere(true), ...typed]).scan.state).toBe('typed');
  });
});
