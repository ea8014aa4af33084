import { dotted } from '../../domain/basics/text/phrases';
import type { Report } from '../../domain/report/report';
import { reportAddendum } from '../../domain/report/reportAddendum';
import { NO_LONGER_LISTED } from '../../domain/topics/codes/assessCode';
import type { Addendum } from '../../domain/topics/recalls/recallsEntry';
import {
  type ReportCampaign,
  type ReportRecalls,
  SIMILAR_HEADING,
} from '../../domain/topics/recalls/reportRecalls';
import { t } from '../../i18n';
import { type Row, sentences, subjectRows } from './columns';

/** The first row says what was read, so that a lack of code rows is never taken for "no codes". */
export function scanRows(report: Report): Row[] {
  const { scan } = report;
  const detail = sentences(...scan.statements, scan.clearedNotice);
  const readings: Row[] = [
    ...scan.facts.map(({ label, value }) => ({ type: 'scan', text: `${label}: ${value}` })),
    ...codeRows(report),
    ...scan.monitors.map(({ name, label }) => ({ type: 'monitor', name, result: label })),
  ];
  return [
    ...subjectRows(scan, { type: 'scan', result: scan.headline, text: scan.clearedTitle, detail }),
    ...readings.map((row) => ({ section: scan.sectionTitle, name: scan.title, ...row })),
  ];
}

/** A code that is both stored and pending has two rows, and its points on the first. */
function codeRows({ scan, codes }: Report): Row[] {
  const listed = scan.codes.map(({ code, label, title, origin }) => ({
    type: 'code',
    section: scan.sectionTitle,
    name: code,
    result: label,
    text: title,
    source: origin,
  }));
  // In format 1, a code was no subject of its own.
  if (codes.length === 0) return listed;
  return codes.flatMap((subject) => {
    const { code, name: text } = subject;
    const readings = subject.listed
      ? listed.filter(({ name }) => name === code)
      : [{ name: code, result: t('codes.earlier'), text, source: NO_LONGER_LISTED }];
    return subjectRows(subject, { type: 'code' }, readings);
  });
}

function campaignRow(recall: ReportCampaign, caveat = ''): Row {
  return {
    type: 'recall',
    // Alone, a number such as 20E012000 would be read as scientific notation.
    name: t('files.csv.campaign', { number: recall.campaign }),
    reading: recall.component,
    result: dotted(...recall.warnings),
    text: recall.summary,
    detail: dotted(caveat, recall.caption),
    consequence: recall.consequence,
    remedy: recall.remedy,
  };
}

/** The first row says what was searched, and what the list cannot show. */
export function recallRows(recalls: ReportRecalls): Row[] {
  const rows: Row[] = [
    {
      type: 'search',
      name: t('files.csv.recallSearch'),
      result: recalls.headline,
      detail: sentences(...recalls.statements),
    },
    ...recalls.campaigns.map((recall) => campaignRow(recall)),
    ...recalls.similar.map((recall) => campaignRow(recall, SIMILAR_HEADING)),
  ];
  return rows.map((row) => ({
    ...row,
    section: t('overview.tools.Recalls'),
    source: recalls.source,
    fetched_at: recalls.fetchedAt,
  }));
}

/** What was fetched after signing, marked as outside the signature. */
export function addendumRows(lookups: Addendum): Row[] {
  const addendum = reportAddendum(lookups);
  if (!addendum) return [];
  const { title, fields, statements, recalls } = addendum;
  const rows: Row[] = [
    {
      type: 'summary',
      name: title,
      text: dotted(...fields.map(({ label, value }) => `${label}: ${value}`)),
      detail: sentences(...statements),
    },
    ...(recalls ? recallRows(recalls) : []),
  ];
  return rows.map((row) => ({ ...row, status: t('files.csv.addendum') }));
}
