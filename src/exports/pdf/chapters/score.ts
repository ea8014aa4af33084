import { formatNumber, formatPoints, formatScore } from '../../../domain/basics/text/numbers';
import { dotted } from '../../../domain/basics/text/phrases';
import type { Report } from '../../../domain/report/report';
import type { ScoreLine } from '../../../domain/report/scoreSheet';
import { t } from '../../../i18n';
import type { Content } from '../content';
import { type Html, html } from '../html';
import { recommendationBadge } from '../parts/badges';
import {
  type Blocks,
  bookmarked,
  card,
  chapter,
  flowingCard,
  heading,
  isLong,
  leadIn,
  small,
  typed,
  under,
  whole,
} from '../parts/blocks';
import { scoreRing } from '../parts/keyFigures';
import { correctionBlocks } from '../parts/correction';
import { signatureBlock } from '../parts/signature';
import { table } from '../parts/table';

const BREAKDOWN = table(
  ['section', 36],
  ['inspected', 14, 'right'],
  ['findings', 13, 'right'],
  ['penalties', 14, 'right'],
  ['weight', 12, 'right'],
  ['points', 11, 'right'],
);

const MOST_LINES_ON_ONE_PAGE = 14;
const BRIEF_TERMS = { characters: 1200, lines: 8 };

function workedSum({ score, breakdown, pointsOff }: Report): string {
  if (score === null) return t('finish.nothingRecorded');
  const terms = breakdown
    .filter(({ points }) => points > 0)
    .map(({ points }) => formatNumber(points));
  return t(pointsOff > 100 ? 'finish.sumFloored' : 'finish.sum', {
    points: terms.length > 1 ? `(${terms.join(' + ')})` : formatNumber(pointsOff),
    score: formatScore(score),
  });
}

function formula(report: Report): Html {
  const standing = dotted(
    t('findings.inspectedOf', report.coverage),
    t('report.score.safety', { count: report.safetyCount }),
  );
  return html`<div class="line" style="gap: 18px">
    ${scoreRing(report)}
    <div class="grow">
      <h3>${t('report.score.formula')}</h3>
      <p><b>${workedSum(report)}</b></p>
      <p>${standing}</p>
      ${small(t('report.score.rules', report.limits.penalties))}
    </div>
  </div>`;
}

function countOf({ inspected, total }: Report['coverage']): string {
  return total > 0 ? t('common.countOf', { done: inspected, total }) : t('findings.outcome.na');
}

function lineRow(line: ScoreLine): Html {
  const stress = (text: string): Html | string => (line.points > 0 ? html`<b>${text}</b>` : text);
  return BREAKDOWN.row(
    stress(line.title),
    countOf(line),
    line.findingCount,
    formatNumber(line.penalties),
    `×${formatNumber(line.weight)}`,
    stress(formatPoints(line.points)),
  );
}

function breakdown({ breakdown: lines, coverage, findings, pointsOff }: Report): Html {
  const totals = [countOf(coverage), findings.length, '', '', formatPoints(pointsOff)];
  const rows = [...lines.map(lineRow), BREAKDOWN.total(t('report.findings.total'), ...totals)];
  return html`<div class="apart dense">${BREAKDOWN.of(rows)}</div>`;
}

/** Longer terms run on after the signature. */
function areBrief(terms: string): boolean {
  return terms.length <= BRIEF_TERMS.characters && terms.split('\n').length <= BRIEF_TERMS.lines;
}

function termsBlocks({ business: { terms } }: Report): Blocks {
  if (!terms) return [];
  return [leadIn(heading(t('report.score.terms'))), html`<p class="small">${typed(terms)}</p>`];
}

/** The signature stays on the page of the words that it signs, where they fit one. */
function signoff(content: Content): Blocks {
  const { recommendation, reason } = content.report.signoff;
  const parts = [
    html`<div class="line">
      <h3 class="grow">${t('report.score.recommendation')}</h3>
      ${recommendationBadge(recommendation)}
    </div>`,
    typed(reason.trim() || t('report.score.noReason')),
  ];
  const signature = signatureBlock(content);
  const terms = termsBlocks(content.report);
  const [correction, runOn] = correctionBlocks(content);
  const [kept, after] =
    areBrief(content.report.business.terms) && runOn.length === 0
      ? [[...correction, ...terms], []]
      : [correction, [...runOn, ...terms]];
  return isLong(reason)
    ? [...flowingCard(parts), whole(signature, kept), ...after]
    : [whole(card(parts), signature, kept), ...after];
}

export function scoreChapter(content: Content): Blocks {
  const { report } = content;
  const blocks = [
    ...under(chapter(bookmarked('signature', t('report.score.title'))), card([formula(report)])),
    breakdown(report),
    ...signoff(content),
  ];
  const fits =
    report.breakdown.length <= MOST_LINES_ON_ONE_PAGE &&
    !report.correction &&
    !isLong(report.signoff.reason) &&
    areBrief(report.business.terms);
  return fits ? [whole(blocks)] : blocks;
}
