import fc from 'fast-check';
import { onceSigned, reportWith } from '../../../test/drafts';
import { SEVERITIES } from '../basics/severity';
import { patchEntry } from '../inspection/edits';
import { patchAnswer } from '../inspection/itemEdits';
import { startingTemplates } from '../templates/starting';
import { itemsOf } from '../templates/template';
import { allSubjects } from './subjects';

const severity = fc.constantFrom(...SEVERITIES);
const note = fc.constantFrom('', ' ', '...', 'See photo', 'Cords showing.');

function anyEdit(template) {
  const answer = fc.record({
    result: fc.constantFrom(null, 'advisory', 'fail'),
    severity,
    note,
    figures: fc.array(fc.nat(200), { maxLength: 2 }),
  });
  const flagged = fc.constantFrom('tire:lf', 'tire:front', 'brake:rr', 'panel:hood');
  return fc.oneof(
    {
      weight: 4,
      arbitrary: fc
        .tuple(fc.constantFrom(...itemsOf(template)), answer)
        .map(([item, patch]) => patchAnswer(item, patch)),
    },
    fc.tuple(flagged, severity, note).map(([key, chosen, said]) =>
      patchEntry(key, {
        note: said,
        severityChoice: { flag: '', severity: chosen, raised: true },
      }),
    ),
    fc
      .tuple(fc.nat(3), severity)
      .map(([id, chosen]) => patchEntry(`pin:${id}`, { severity: chosen, place: 'Hood' })),
  );
}

it('numbers by severity and then points, and heads no finding with its bare label', () => {
  const reports = fc
    .constantFrom(...startingTemplates)
    .chain((template) =>
      fc
        .array(anyEdit(template), { minLength: 6, maxLength: 14 })
        .map((edits) => reportWith(edits, template)),
    );
  fc.assert(
    fc.property(reports, (draft) => {
      const report = onceSigned(draft);
      expect(report.findings.map(({ number }) => number)).toEqual(
        report.findings.map((_, index) => index + 1),
      );
      const ranks = report.findings.map(
        (finding) => SEVERITIES.indexOf(finding.severity) * 1000 + finding.points,
      );
      expect(ranks).toEqual([...ranks].sort((a, b) => b - a));
      for (const { title, finding } of allSubjects(report).filter((subject) => subject.finding)) {
        expect(finding.title).not.toBe(title);
        expect(finding.title).toMatch(/: [\p{L}\p{N}−]/u);
      }
    }),
    { numRuns: 40 },
  );
});
