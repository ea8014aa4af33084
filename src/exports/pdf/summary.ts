import { isWorse } from '../../domain/basics/severity';
import { dotted } from '../../domain/basics/text/phrases';
import { coverPhoto } from '../../domain/report/subjects';
import { t } from '../../i18n';
import { gapsInBrief } from './chapters/gaps';
import type { Content, PdfLayout } from './content';
import { rowsThatFit, withinLines } from './front/fitting';
import { pageHead } from './front/pageHead';
import { topline } from './front/pieces';
import { secondPage } from './front/secondPage';
import { notesInBrief } from './front/unratedNotes';
import { reasonText, verdict, wideVerdict } from './front/verdict';
import { type Html, html, type Part } from './html';
import { isLong, sheet } from './parts/blocks';
import {
  briefRows,
  foremostRows,
  noFindingsNotice,
  restInWords,
  totalRow,
} from './parts/findingsTable';
import { alertRow, alertsOf, recordNotices } from './parts/warnings';

/** More than the emptiest first page has room for. */
const MOST_FINDINGS = 18;
/** So few have room for their notes. */
const FEW_FINDINGS = 3;
const PHOTO = { width: 168, height: 118 };

/** In lines of a long reason. Findings leave it its `share`; only notices take from that. */
const LINES = { most: 18, share: 5, least: 2, finding: 1.5, notice: 2, alerts: 5 };

/** A long reason gives way to the serious findings, and the lesser findings to it. */
function linesOfReason(content: Content): number {
  const { report } = content;
  const serious = report.findings.filter(({ severity }) => isWorse(severity, 'moderate'));
  const notices = recordNotices(content).length + notesInBrief(report).length;
  const wanted =
    LINES.finding * Math.max(1, serious.length) +
    LINES.alerts * Math.min(1, alertsOf(content).length);
  const share = Math.max(LINES.share, LINES.most - wanted);
  return Math.max(LINES.least, Math.floor(share - LINES.notice * notices));
}

function verdictInBrief(content: Content): Html {
  const { report } = content;
  const { reason } = report.signoff;
  if (!isLong(reason)) return verdict(report);
  const paragraph = reasonText(reason.replace(/\s+/g, ' '));
  return wideVerdict(report, withinLines(paragraph, linesOfReason(content), t('front.shortened')));
}

function findingsInBrief(content: Content): Part {
  const { report } = content;
  const { findings, signoff } = report;
  if (findings.length === 0) return noFindingsNotice(report);
  const others = alertsOf(content).length + recordNotices(content).length;
  const rows =
    findings.length + others <= FEW_FINDINGS && !isLong(signoff.reason)
      ? foremostRows(findings, content, false)
      : briefRows(findings.slice(0, MOST_FINDINGS), content);
  return [
    topline(
      t('findings.count', { count: findings.length }),
      dotted(findings.length > 1 && t('front.findings.ranked'), t('front.findings.inFull')),
    ),
    rowsThatFit(rows, (shown) => totalRow(report, restInWords(report, shown))),
  ];
}

function firstPage(content: Content): Html {
  const { report } = content;
  return sheet(
    pageHead(t('report.summaryTitle'), content, PHOTO, true),
    verdictInBrief(content),
    alertRow(content, false),
    html`<div class="elastic rest-of-page">
      ${findingsInBrief(content)}${notesInBrief(report)}${gapsInBrief(content)}
    </div>`,
  );
}

/** Two sheets of a fixed height, so that no content can make it one page or three. */
export const summary: PdfLayout = {
  title: t('report.summaryTitle'),
  photos: (report) =>
    [
      coverPhoto(report) ?? [],
      ...report.findings.slice(0, MOST_FINDINGS).map(({ photos }) => photos.slice(0, 1)),
    ].flat(),
  pages: (content) => [firstPage(content), secondPage(content)],
};
