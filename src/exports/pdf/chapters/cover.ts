import { dotted } from '../../../domain/basics/text/phrases';
import { t } from '../../../i18n';
import type { Content } from '../content';
import { aboveFoot } from '../front/fitting';
import { glanceChapter } from '../front/glance';
import { pageHead } from '../front/pageHead';
import { majorTopline, topline } from '../front/pieces';
import { questionsChapter } from '../front/questions';
import { whatIsSound } from '../front/sound';
import { notesInBrief } from '../front/unratedNotes';
import { reasonText, verdict, wideVerdict } from '../front/verdict';
import { html } from '../html';
import { anchor, linkTo, pageOf } from '../navigation';
import { type Blocks, isLong, under, whole } from '../parts/blocks';
import { foremostRows, listedRows, noFindingsNotice, totalRow } from '../parts/findingsTable';
import { pricedText } from '../parts/keyFigures';
import { alertRow, alertsOf, recordNotices } from '../parts/warnings';
import { runOnRow } from '../runOn';
import { gapsInBrief } from './gaps';

const WORST_FINDINGS = 4;
/** What is sound takes the room of so many. */
const ROWS_OF_SOUND = 2;
const PHOTO = { width: 218, height: 146 };

/** A long reason follows the alerts, so that it can run on without pushing them off page 1. */
function opening(content: Content): Blocks {
  const { report } = content;
  const { reason } = report.signoff;
  const flows = isLong(reason);
  const top = whole(
    pageHead(t('report.fullTitle'), content, PHOTO),
    flows ? wideVerdict(report) : verdict(report),
    alertRow(content, true),
    flows && topline(t('front.reason')),
  );
  return flows ? [top, html`<div class="spaced">${reasonText(reason)}</div>`] : [top];
}

/** Fewer on a crowded page, so that their large rows seldom run on to page 2. */
function worstCount(content: Content): number {
  const notices = recordNotices(content).length + notesInBrief(content.report).length;
  const tallAlerts = alertsOf(content).some(({ lines }) => lines.length > 1);
  // Each takes about half a row.
  return WORST_FINDINGS - Math.ceil((notices + Number(tallAlerts)) / 2);
}

function worstFindings(content: Content): Blocks {
  const { findings } = content.report;
  const { length: total } = findings;
  if (total === 0) return [whole(noFindingsNotice(content.report))];
  const shown = worstCount(content);
  // Only the printer knows how many rows stay on page 1, so the heading does not count them.
  const head =
    total > shown
      ? topline(t('front.findings.worst'), [
          `${t('front.findings.inAll', { total })} · `,
          pageOf('remaining', (page) => t('front.pages.rest', { page })),
        ])
      : topline(t('findings.count', { count: total }), total > 1 && t('front.findings.ranked'));
  const rows = foremostRows(findings.slice(0, shown), content, true);
  return under(
    head,
    rows.map((row) => whole(row)),
  );
}

function remainingFindings(content: Content): Blocks {
  const { report } = content;
  const rows = listedRows(report.findings.slice(worstCount(content)), content);
  if (rows.length === 0) return [];
  const title = t('front.findings.remaining');
  const scope = dotted(
    t('front.findings.ofAll', { count: report.findings.length }),
    pricedText(report),
  );
  const total = totalRow(report, html`<span class="muted">${scope}</span>`, true);
  return under(
    majorTopline([anchor('remaining', title), title], t('front.findings.ranked')),
    rows.map((row) => runOnRow(t('front.findings.continued'), row, row === rows.at(-1) && total)),
  );
}

/** Pages 1 and 2 of the full report, as one flow: what page 1 has no room for opens page 2. */
export function frontPages(content: Content): Blocks {
  const { report } = content;
  const foot = [...notesInBrief(report), linkTo('gaps', gapsInBrief(content))];
  return [
    aboveFoot(foot, [
      opening(content),
      worstFindings(content),
      report.findings.length + ROWS_OF_SOUND <= worstCount(content) && whole(whatIsSound(report)),
    ]),
    ...questionsChapter(content),
    ...glanceChapter(content),
    ...remainingFindings(content),
  ];
}
