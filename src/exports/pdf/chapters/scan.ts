import { dotted } from '../../../domain/basics/text/phrases';
import type { ReportScan } from '../../../domain/report/report';
import {
  codesFrom,
  type ReportCode,
  type ReportMonitor,
} from '../../../domain/topics/codes/assessScan';
import { t } from '../../../i18n';
import type { Content } from '../content';
import { type Html, html } from '../html';
import { badge, notice } from '../parts/badges';
import {
  type Blocks,
  bookmarked,
  chapter,
  fact,
  heading,
  inThirds,
  isLong,
  small,
  textUnder,
  tile,
  under,
  whole,
} from '../parts/blocks';
import { unratedEvidence } from '../parts/evidence';
import { gallery } from '../parts/photos';
import { table } from '../parts/table';

const CODES = table(['code', 12], ['meaning', 72], ['status', 16, 'right']);
const MONITOR_STATUS = { complete: 'pass', incomplete: 'advisory', na: 'na' } as const;

/** What a count of codes alone would hide. */
export function scanCaution({ lampOn, clearedTitle, adapter }: ReportScan): string {
  const warnings = dotted(lampOn && t('report.scan.lampOn'), clearedTitle);
  return warnings || (adapter ? t('report.scan.scope') : '');
}

function codeRow({ code, title, origin, kind, label }: ReportCode): Html {
  const status = badge(kind === 'stored' ? 'fail' : 'advisory', label);
  return CODES.row(html`<b>${code}</b>`, [title, small(origin)], status);
}

function codeTables({ codes, bySource }: ReportScan): Blocks {
  if (codes.length === 0) return [];
  if (bySource.length === 0)
    return under(heading(t('report.scan.codes')), CODES.of(codes.map(codeRow)));
  return bySource.flatMap(({ source, title, result }) => {
    const rows = codesFrom(source, codes).map(codeRow);
    return rows.length > 0
      ? under(heading(title, result), CODES.of(rows))
      : textUnder(heading(title), result);
  });
}

function monitorCell({ name, status, label }: ReportMonitor): Html {
  return tile(name, badge(MONITOR_STATUS[status], label));
}

export function scanChapter(content: Content): Blocks {
  const { scan } = content.report;
  const { facts, monitors } = scan;
  const words = [scan.statements.join(' '), scan.note].filter(Boolean).join('\n');
  const opening = [
    ...textUnder(chapter(bookmarked('scan', scan.title), scan.headline), words),
    whole(
      facts.map(({ label, value }) => fact(label, value)),
      scan.clearedTitle && notice('advisory', scan.clearedTitle, scan.clearedNotice),
    ),
  ];
  return [
    ...(isLong(words) ? opening : [whole(opening)]),
    ...codeTables(scan),
    whole(
      monitors.length > 0 && heading(t('report.scan.monitors'), scan.monitorSummary),
      inThirds(monitors.map(monitorCell)),
    ),
    ...gallery(scan.photos, content),
    ...unratedEvidence(content.report.codes, content),
  ];
}
