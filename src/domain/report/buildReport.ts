import type { Limits } from '../basics/limits';
import { keeper } from '../basics/remembered';
import { SUBJECT_KINDS, type SubjectKind } from '../basics/subject';
import { roundTo, sum } from '../basics/text/numbers';
import { type Draft, limitsOf, withoutAnswers } from '../inspection/draft';
import { paintDrawingOf } from '../inspection/draftDrawings';
import { assessKind, type SubjectGroup, type SubjectResults } from '../inspection/subjectKinds';
import type { Settings } from '../settings/settings';
import { summarizePaint } from '../topics/paint/assessPaint';
import { estimateOf, type Evidence, type Finding } from './finding';
import { numberSheet } from './numbering';
import { particularsOf } from './particulars';
import type { DraftItem, Report, ReportPin, ReportScan } from './report';
import { reportCorrection } from './reportCorrection';
import { ScoreSheet } from './scoreSheet';

type InReport = {
  [Kind in SubjectKind]: Kind extends 'item' ? DraftItem : SubjectResults[Kind] & Evidence;
};

type Totals = Pick<Report, 'coverage' | 'pointsOff' | 'score' | 'safetyCount' | 'estimate'>;

function totals({ lines }: ScoreSheet, findings: Finding[]): Totals {
  const inspected = sum(lines.map((line) => line.inspected));
  const pointsOff = sum(lines.map((line) => line.points));
  const anythingRecorded = inspected > 0 || findings.length > 0;
  return {
    coverage: { inspected, total: sum(lines.map((line) => line.total)) },
    pointsOff,
    score: anythingRecorded ? roundTo(Math.max(0, sum([100, -pointsOff])), 1) : null,
    safetyCount: findings.filter((finding) => finding.severity === 'safety').length,
    estimate: estimateOf(findings),
  };
}

const keepSection = keeper();
const keepPaint = keeper();

function paintOf(draft: Draft, panels: InReport['panel'][], limits: Limits): Report['paint'] {
  const drawing = paintDrawingOf(draft);
  if (!drawing || panels.length === 0) return null;
  return keepPaint(panels, [drawing, limits], () => ({
    drawing,
    ...summarizePaint(panels, limits),
    panels,
  }));
}

/** The draft has no answers in it: they come apart, assessed. */
function assemble(draft: Draft, answers: SubjectGroup<unknown>[], settings: Settings): Report {
  const particulars = particularsOf(draft, settings);
  const { limits } = particulars;
  const sheet = new ScoreSheet(draft, limits);
  for (const kind of SUBJECT_KINDS)
    for (const group of kind === 'item' ? answers : assessKind(kind, draft, limits))
      sheet.file(kind, group);
  const { findings, photos, groups } = numberSheet(sheet, draft);
  // Only items have more than one group: one for each section.
  const filed = <Kind extends SubjectKind>(kind: Kind, place = 0): InReport[Kind][] => {
    const first = sheet.filed.findIndex((group) => group.kind === kind);
    return (groups[first + place]?.evidence ?? []) as InReport[Kind][];
  };
  const report: Report = {
    ...particulars,
    views: filed('view'),
    questions: filed('question'),
    sections: draft.template.sections.flatMap(({ id, icon }, index) => {
      const line = sheet.lineFor({ sectionId: id });
      const items = filed('item', index);
      if (sheet.isEmptied(line)) return [];
      return keepSection(items, [icon, ...Object.values(line)], () => ({ ...line, icon, items }));
    }),
    leftOut: sheet.leftOut,
    tires: filed('tire'),
    brakes: filed('brake'),
    paint: paintOf(draft, filed('panel'), limits),
    pins: filed('pin') as ReportPin[],
    scan: filed('scan')[0] as ReportScan,
    codes: filed('code'),
    findings,
    photos,
    breakdown: sheet.lines.filter((line) => !sheet.isEmptied(line)),
    ...totals(sheet, findings),
    correction: null,
  };
  report.correction = reportCorrection(draft.entries, report);
  return report;
}

const keepReport = keeper();

/** The same object for as long as nothing that counts has changed, as while digits are typed. */
export function buildReport(draft: Draft, settings: Settings): Report {
  const rest = withoutAnswers(draft);
  const answers = assessKind('item', draft, limitsOf(rest, settings));
  return keepReport(draft.template, [rest, settings, ...answers], () =>
    assemble(rest, answers, settings),
  );
}
