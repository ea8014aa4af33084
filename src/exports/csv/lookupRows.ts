import type { ReportScan } from '../../domain/codes/reportScan';
import type { Addendum } from '../../domain/lookups/lookupEntries';
import { type ReportRecalls, reportRecalls } from '../../domain/lookups/reportRecalls';
import { dotted } from '../../domain/text/phrases';
import { VEHICLE_FIELDS } from '../../domain/vehicle/vehicleEntries';
import { t } from '../../i18n';
import { type Row, sentences, subjectRows } from './columns';

/** The first row says what was read, so that a lack of code rows is never taken for "no codes". */
export function scanRows(scan: ReportScan): Row[] {
  const detail = sentences(...scan.statements, scan.clearedNotice);
  const readings: Row[] = [
    ...scan.facts.map(({ label, value }) => ({ type: 'scan', name: label, text: value })),
    ...scan.codes.map(({ code, kind, source, title }) => ({
      type: 'code',
      name: code,
      result: t(`files.csv.codeKind.${kind}`),
      text: title,
      source: t(`files.csv.codeSource.${source}`),
    })),
    ...scan.monitors.map(({ name, status }) => ({
      type: 'monitor',
      name,
      result: t(`files.csv.monitor.${status}`),
    })),
  ];
  return [
    ...subjectRows(scan, { type: 'scan', result: scan.headline, detail }),
    ...readings.map((row) => ({ ...row, section: scan.sectionTitle })),
  ];
}

/** The first row says what was searched, for the same reason. */
export function recallRows(recalls: ReportRecalls): Row[] {
  const search: Row = {
    type: 'search',
    name: t('files.csv.recallSearch'),
    result: recalls.headline,
    detail: sentences(...recalls.statements),
  };
  const campaigns = recalls.campaigns.map((recall): Row => ({
    type: 'recall',
    name: t('files.csv.campaign', { number: recall.campaign }),
    reading: recall.component,
    text: recall.summary,
    detail: sentences(
      recall.doNotDrive && t('files.csv.doNotDrive'),
      recall.parkOutside && t('files.csv.parkOutside'),
      recall.reportDate && t('files.csv.reported', { date: recall.reportDate }),
    ),
    consequence: recall.consequence,
    remedy: recall.remedy,
  }));
  return [search, ...campaigns].map((row) => ({
    ...row,
    section: t('overview.tools.Recalls'),
    source: recalls.source,
    fetched_at: recalls.fetchedAt,
  }));
}

function decodeRow({ fields, source, fetchedAt }: NonNullable<Addendum['decode']>): Row {
  return {
    type: 'summary',
    name: t('files.csv.vehicle'),
    text: dotted(...VEHICLE_FIELDS.map((field) => fields[field])),
    source,
    fetched_at: fetchedAt,
  };
}

/** What was fetched after signing, marked as outside the signature. */
export function addendumRows({ decode, recalls }: Addendum): Row[] {
  return [
    ...(decode?.state === 'done' ? [decodeRow(decode)] : []),
    ...(recalls?.state === 'done' ? recallRows(reportRecalls(recalls)) : []),
  ].map((row) => ({ ...row, status: t('files.csv.addendum') }));
}
