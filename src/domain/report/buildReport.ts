import { keeper } from '../basics/remembered';
import { SUBJECT_KINDS, type SubjectKind } from '../basics/subject';
import { roundTo, sum } from '../basics/text/numbers';
import { type Draft, limitsOf, vehicleOf, withoutAnswers } from '../inspection/draft';
import { paintDrawingOf, shownDrawings } from '../inspection/draftDrawings';
import { entryOrBlank, findEntry } from '../inspection/entries';
import { assessKind, type SubjectResults } from '../inspection/subjectKinds';
import { printedFactsOf } from '../inspection/vehicleFacts';
import { businessOf } from '../settings/business';
import type { Settings } from '../settings/settings';
import { summarizePaint } from '../topics/paint/assessPaint';
import { reportRecalls } from '../topics/recalls/reportRecalls';
import { estimateOf, type Evidence, type Finding } from './finding';
import { numberSheet } from './numbering';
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

export function buildReport(draft: Draft, settings: Settings): Report {
  const { template, entries } = draft;
  const unanswered = withoutAnswers(draft);
  const paintDrawing = paintDrawingOf(unanswered);
  const limits = limitsOf(draft, settings);
  const sheet = new ScoreSheet(draft, limits);
  for (const kind of SUBJECT_KINDS)
    for (const group of assessKind(kind, draft, limits)) sheet.file(kind, group);
  const { findings, photos, groups } = numberSheet(sheet, draft);
  const filed = <Kind extends SubjectKind>(kind: Kind): InReport[Kind][][] =>
    groups
      .filter((_, place) => sheet.filed[place]?.kind === kind)
      .map(({ evidence }) => evidence as InReport[Kind][]);
  const itemsBySection = filed('item');
  const panels = filed('panel').flat();
  const correction = findEntry(entries, 'correction');
  const { name, credentials } = correction?.inspector ?? {
    name: settings.inspectorName,
    credentials: settings.inspectorCredentials,
  };
  const report: Report = {
    inspectionId: draft.id,
    createdAt: draft.createdAt,
    templateName: template.name,
    vehicleClass: template.vehicleClass,
    limits,
    drawings: shownDrawings(unanswered),
    inspector: { name: name.trim(), credentials: credentials.trim() },
    business: correction?.business ?? businessOf(settings),
    vehicle: vehicleOf(draft),
    facts: printedFactsOf(draft),
    views: filed('view').flat(),
    questions: filed('question').flat(),
    sections: template.sections.flatMap(({ id, icon }, index) => {
      const line = sheet.lineFor({ sectionId: id });
      const items = itemsBySection[index] ?? [];
      if (sheet.isEmptied(line)) return [];
      return keepSection(items, [icon, ...Object.values(line)], () => ({ ...line, icon, items }));
    }),
    leftOut: sheet.leftOut,
    tires: filed('tire').flat(),
    brakes: filed('brake').flat(),
    paint:
      paintDrawing && panels.length > 0
        ? { drawing: paintDrawing, ...summarizePaint(panels, limits), panels }
        : null,
    pins: filed('pin').flat() as ReportPin[],
    scan: filed('scan').flat()[0] as ReportScan,
    codes: filed('code').flat(),
    recalls: reportRecalls(entryOrBlank(entries, 'recalls')),
    findings,
    photos,
    breakdown: sheet.lines.filter((line) => !sheet.isEmptied(line)),
    ...totals(sheet, findings),
    signoff: entryOrBlank(entries, 'signoff'),
    correction: null,
  };
  report.correction = reportCorrection(entries, report);
  return report;
}
