import type { ExportJob, ExportResult } from '../exportJob';
import { paintRows, pinRows } from './bodyRows';
import { COLUMNS, type Row } from './columns';
import { csvFile, statusCell } from './csvFile';
import { itemRows } from './itemRows';
import { addendumRows, recallRows, scanRows } from './lookupRows';
import { summaryRows } from './summaryRows';
import { brakeRows, tireRows } from './wheelRows';

function allRows({ inspection, report }: ExportJob): Row[] {
  const { sections, tires, brakes, paint, pins, scan, recalls, vehicle } = report;
  const onEveryRow = { status: statusCell(inspection), vin: vehicle.vin };
  return [
    ...summaryRows(inspection, report),
    ...sections.flatMap(({ items }) => items.flatMap(itemRows)),
    ...tires.tires.flatMap((tire) => tireRows(tire, tires.threshold)),
    ...brakes.flatMap(brakeRows),
    ...(paint ? paintRows(paint) : []),
    ...pins.flatMap(pinRows),
    ...scanRows(scan),
    ...recallRows(recalls),
    ...(inspection.status === 'signed' ? addendumRows(inspection.addendum) : []),
  ].map((row) => ({ ...onEveryRow, ...row }));
}

export async function exportCsv(job: ExportJob): Promise<ExportResult> {
  const path = `${job.basePath}.csv`;
  await job.storage.services.files.write(path, csvFile(COLUMNS, allRows(job)));
  return { paths: [path], damaged: [] };
}
