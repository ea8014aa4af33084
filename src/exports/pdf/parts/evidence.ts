import { formatDollars, formatNumber } from '../../../domain/basics/text/numbers';
import { type Evidence, type Finding, type ReportPhoto } from '../../../domain/report/finding';
import { beyondHeadline } from '../../../domain/report/headline';
import { t } from '../../../i18n';
import type { Content } from '../content';
import { type Html, html, type Part } from '../html';
import { anchor } from '../navigation';
import { findingBadge, numberDisc } from './badges';
import {
  type Blocks,
  card,
  fact,
  flowingCard,
  isLong,
  keptCard,
  small,
  typed,
  whole,
} from './blocks';
import { gallery, photoRows, rowWidth } from './photos';
import { Flowing } from './table';

/** Photos up to this wide leave room for the finding's words beside them. */
const WIDEST_BESIDE = 440;
const MOST_CHARACTERS_BESIDE = 240;
/** With more, keeping a finding on one page would leave most of the page before it empty. */
const MOST_ROWS_KEPT_WHOLE = 2;

export interface Particulars {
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
    estimate !== null && fact(t('report.columns.estimate'), formatDollars(estimate)),
    fact(t('report.findings.pointsOff'), points > 0 ? sum : t('findings.noPoints')),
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
      <div class="grow card-words">${left}</div>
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
    ? sideBySide([head, text, html`<div class="card-facts">${facts}</div>`], rows)
    : sideBySide([head, text], html`<div style="max-width: 60%">${facts}</div>`);
}

export function findingCard(
  finding: Finding,
  content: Content,
  { aside, facts, text }: Particulars = {},
): Blocks {
  const { number, title, detail, note, photos } = finding;
  const head = html`<div class="line">
      ${numberDisc(finding)}${findingBadge(finding)}
      <div class="grow">${small(aside)}</div>
    </div>
    <h3 style="padding: 6px 0 2px">${anchor(`finding-${number}`)}${title}</h3>`;
  const words = [beyondHeadline(finding, detail), text, beyondHeadline(finding, note)]
    .filter(Boolean)
    .join('\n');
  return evidenceCard({ head, words, facts: [facts, costFacts(finding)], photos }, content);
}

/** The notes and photos of tires, brakes, panels or codes that are no finding. */
export function unratedEvidence(subjects: Evidence[], content: Content): Blocks {
  const others = subjects.filter(({ finding }) => !finding);
  const notes = others.flatMap(({ title, note: words, photos }) =>
    words ? evidenceCard({ head: html`<h3>${title}</h3>`, words, facts: [], photos }, content) : [],
  );
  const loosePhotos = others.flatMap(({ note, photos }) => (note ? [] : photos));
  return [...notes, ...gallery(loosePhotos, content)];
}

/** A table row, then `text` and its subject's note and photos, unless a finding's card has them. */
export function withRemarks(
  row: Html,
  { note, photos, finding }: Evidence,
  content: Content,
  text = '',
): Blocks {
  if (finding) return [row];
  const words = [text, note].filter(Boolean).join('\n');
  const flows = isLong(words);
  const pictures = evidenceRows(photos, content, 0);
  const remark = (part: Html): Html => html`<div class="remarks">${part}</div>`;
  return [
    whole(row, words && !flows && remark(typed(words))),
    ...[...(flows ? [typed(words)] : []), ...pictures].map(
      (part) => new Flowing(remark(part).text),
    ),
  ];
}
