import { SUBJECT_KINDS, type SubjectKind } from '../../domain/basics/subject';
import type { Report } from '../../domain/report/report';
import type { ExportJob, ExportResult } from '../exportJob';
import { paintRows, pinRows } from './bodyRows';
import { COLUMNS, type Row, subjectRows } from './columns';
import { csvFile, statusCell } from './csvFile';
import { itemRows } from './itemRows';
import { addendumRows, recallRows, scanRows } from './lookupRows';
import { summaryRows } from './summaryRows';
import { brakeRows, tireRows } from './wheelRows';

const ROWS: Record<SubjectKind, (report: Report) => Row[]> = {
  view: () => [],
  question: ({ questions }) =>
    questions.flatMap((question) =>
      subjectRows(question, { type: 'question', text: question.answer }),
    ),
  item: ({ sections }) => sections.flatMap(({ items }) => items.flatMap(itemRows)),
  tire: ({ tires, limits }) => tires.flatMap((tire) => tireRows(tire, limits)),
  brake: ({ brakes, limits }) => brakes.flatMap((brake) => brakeRows(brake, limits)),
  panel: ({ paint }) => (paint ? paintRows(paint) : []),
  pin: ({ pins }) => pins.flatMap(pinRows),
  scan: scanRows,
  // They are among the scan's rows.
  code: () => [],
};

function allRows({ inspection, report }: ExportJob): Row[] {
  const onEveryRow = { status: statusCell(inspection), vin: report.vehicle.vin };
  return [
    ...summaryRows(inspection, report),
    ...SUBJECT_KINDS.flatMap((kind) => ROWS[kind](report)),
    ...recallRows(report.recalls),
    ...(inspection.status === 'signed' ? addendumRows(inspection.addendum) : []),
  ].map((row) => ({ ...onEveryRow, ...row }));
}

export async function exportCsv(job: ExportJob): Promise<ExportResult> {
  const path = `${job.basePath}.csv`;
  await job.storage.services.files.write(path, csvFile(COLUMNS, allRows(job)));
  return { paths: [path], damaged: [] };
}
