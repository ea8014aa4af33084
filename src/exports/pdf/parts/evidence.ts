import type { Flagged } from '../../../domain/basics/flags';
import { formatDollars, formatNumber } from '../../../domain/basics/text/numbers';
import {
  type Evidence,
  type Finding,
  hasOwnSeverity,
  type ReportPhoto,
} from '../../../domain/report/finding';
import { beyondHeadline } from '../../../domain/report/headline';
import { t } from '../../../i18n';
import type { Content } from '../content';
import { type Html, html, type Part } from '../html';
import { findingBadge, numberDisc } from './badges';
import {
  type Blocks,
  card,
  fact,
  flowingCard,
  isLong,
  keptCard,
  leadIn,
  small,
  typed,
  under,
  whole,
} from './blocks';
import { gallery, photoRows, rowWidth } from './photos';

/** Photos up to this wide leave room for the finding's words beside them. */
const WIDEST_BESIDE = 456;
const MOST_CHARACTERS_BESIDE = 240;
/** With more, keeping a finding on one page would leave most of the page before it empty. */
const MOST_ROWS_KEPT_WHOLE = 2;

interface Particulars {
  /** Such as "Inspector's call". */
  aside?: string;
  facts?: Part[];
  /** What was recorded, when it is too long to be one of the facts. */
  text?: string;
}

/** Photos that may run on to another page each say whose they are. */
function evidenceRows(photos: ReportPhoto[], content: Content, rowsKept: number): Html[] {
  const rows = photoRows(photos, content);
  return rows.length > rowsKept ? photoRows(photos, content, true) : rows;
}

function costFacts({ penalty, weight, points, estimate }: Finding): Part[] {
  const sum = `${formatNumber(penalty)} × ${formatNumber(weight)} = ${formatNumber(points)}`;
  return [
    fact(t('report.findings.pointsOff'), sum),
    estimate !== null && fact(t('report.columns.estimate'), formatDollars(estimate)),
  ];
}

interface CardParts {
  head: Html;
  words: string;
  facts: Part[];
  photos: ReportPhoto[];
}

function sideBySide(left: Part, right: Part): Blocks {
  return card([
    html`<div class="beside">
      <div class="grow">${left}</div>
      ${right}
    </div>`,
  ]);
}

/** A little is set side by side, more is stacked, and a lot flows over pages. */
function evidenceCard({ head, words, facts, photos }: CardParts, content: Content): Blocks {
  const text = html`<p>${typed(words)}</p>`;
  if (isLong(words)) return flowingCard([[head, facts], text, ...evidenceRows(photos, content, 0)]);

  const rows = evidenceRows(photos, content, MOST_ROWS_KEPT_WHOLE);
  if (words.length > MOST_CHARACTERS_BESIDE || rowWidth(photos) > WIDEST_BESIDE) {
    return keptCard([[head, text, facts], ...rows], rows.length <= MOST_ROWS_KEPT_WHOLE);
  }
  return photos.length > 0
    ? sideBySide([head, text, facts], rows)
    : sideBySide([head, text], html`<div style="max-width: 60%">${facts}</div>`);
}

export function findingCard(
  finding: Finding,
  content: Content,
  { aside, facts, text }: Particulars = {},
): Blocks {
  const { number, title, detail, note, photos } = finding;
  const head = html`<div class="line" id="finding-${number}">
      ${numberDisc(finding)}${findingBadge(finding)}
      <div class="grow">${small(aside)}</div>
    </div>
    <h3 style="padding: 6px 0 2px">${title}</h3>`;
  const words = [beyondHeadline(finding, detail), text, beyondHeadline(finding, note)]
    .filter(Boolean)
    .join('\n');
  return evidenceCard({ head, words, facts: [facts, costFacts(finding)], photos }, content);
}

/** What follows a table of tires, brakes or panels: its findings, and any other note or photo. */
export function flaggedCards(subjects: (Evidence & Flagged)[], content: Content): Blocks {
  const findings = subjects.flatMap((subject) => {
    const aside = hasOwnSeverity(subject) ? t('section.inspectorsCall') : '';
    return subject.finding ? findingCard(subject.finding, content, { aside }) : [];
  });
  const others = subjects.filter(({ finding }) => !finding);
  const notes = others.flatMap(({ title, note: words, photos }) =>
    words ? evidenceCard({ head: html`<h3>${title}</h3>`, words, facts: [], photos }, content) : [],
  );
  const loosePhotos = others.flatMap(({ note, photos }) => (note ? [] : photos));
  return [...findings, ...notes, ...gallery(loosePhotos, content)];
}

/** A table row, then `text` and its subject's note and photos. */
export function withRemarks(
  row: Html,
  { note, photos }: Evidence,
  content: Content,
  text: string,
): Blocks {
  const words = [text, note].filter(Boolean).join('\n');
  const flows = isLong(words);
  const parts = [...(words ? [typed(words)] : []), ...evidenceRows(photos, content, flows ? 0 : 1)];
  const remarks = parts.map((part) => html`<div class="remarks">${part}</div>`);
  if (remarks.length === 0) return [row];
  if (flows) return [leadIn(row), ...remarks];
  return words ? under(whole(row, remarks[0]), remarks.slice(1)) : under(row, remarks);
}
