import type { Evidence, Finding } from '../../../domain/findings/finding';
import type { Flag } from '../../../domain/findings/flags';
import { worstOf } from '../../../domain/findings/severity';
import type { ReportPhoto } from '../../../domain/photos/photo';
import { formatDollars, formatNumber } from '../../../domain/text/numbers';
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
import { photoRows, rowWidth } from './photos';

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

export function findingCard(
  finding: Finding,
  content: Content,
  { aside, facts, text }: Particulars = {},
): Blocks {
  const words = [finding.detail, text, finding.note].filter(Boolean).join('\n');
  const flows = isLong(words);
  const head = html`<div class="line" id="finding-${finding.number}">
      ${numberDisc(finding)}${findingBadge(finding)}
      <div class="grow">${small(aside)}</div>
    </div>
    <h3 style="padding: 6px 0 2px">${finding.title}</h3>
    <p>${!flows && typed(words)}</p>
    <div>${[facts, costFacts(finding)]}</div>`;

  const rows = evidenceRows(finding.photos, content, flows ? 0 : MOST_ROWS_KEPT_WHOLE);
  if (flows) return flowingCard([head, typed(words), ...rows]);
  if (rowWidth(finding.photos) <= WIDEST_BESIDE && words.length <= MOST_CHARACTERS_BESIDE) {
    return card([
      html`<div class="beside">
        <div class="grow">${head}</div>
        ${rows}
      </div>`,
    ]);
  }
  return keptCard([head, ...rows], rows.length <= MOST_ROWS_KEPT_WHOLE);
}

/** The findings among tires, brake corners or panels. */
export function flaggedCards(subjects: (Evidence & { flags: Flag[] })[], content: Content): Blocks {
  return subjects.flatMap(({ finding, flags }) => {
    if (!finding) return [];
    const ownSeverity = finding.severity !== worstOf(flags)?.severity;
    return findingCard(finding, content, { aside: ownSeverity ? t('section.inspectorsCall') : '' });
  });
}

/** A table row, then its subject's note and photos, unless a finding's card shows them. */
export function withRemarks(row: Html, subject: Evidence, content: Content, text = ''): Blocks {
  const { note, photos } = subject.finding ? { note: '', photos: [] } : subject;
  const words = [text, note].filter(Boolean).join('\n');
  const flows = isLong(words);
  const parts = [...(words ? [typed(words)] : []), ...evidenceRows(photos, content, flows ? 0 : 1)];
  const remarks = parts.map((part) => html`<div class="remarks">${part}</div>`);
  if (flows) return [leadIn(row), ...remarks];
  return words ? under(whole(row, remarks[0]), remarks.slice(1)) : under(row, remarks);
}
