import { formatDollars, formatScore } from '../../../domain/basics/text/numbers';
import { coveragePercent, type Report } from '../../../domain/report/report';
import { mayLookClean } from '../../../domain/report/unrated';
import { t } from '../../../i18n';
import { printColors } from '../../../theme/print';
import { type Html, html, type Part } from '../html';
import { recommendationBadge } from './badges';
import { type Blocks, card, DASH, small } from './blocks';
import { icon } from './icons';

const RADIUS = 42;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** In SVG, which prints even where a printer drops backgrounds. */
export function scoreRing(score: number | null): Html {
  const { line, primary, text, muted } = printColors;
  const arc = html`<circle
    r="${RADIUS}"
    stroke="${primary}"
    stroke-linecap="round"
    stroke-dasharray="${((score ?? 0) / 100) * CIRCUMFERENCE} ${CIRCUMFERENCE}"
    transform="rotate(-90)"
  />`;
  return html`<svg width="88" height="88" viewBox="-46 -46 92 92" text-anchor="middle">
    <g fill="none" stroke-width="7">
      <circle r="${RADIUS}" stroke="${line}" />
      ${!!score && arc}
    </g>
    <text y="4" font-size="23" font-weight="700" fill="${text}">${formatScore(score)}</text>
    <text y="21" font-size="12" fill="${muted}">${t('report.keyFigures.outOf')}</text>
  </svg>`;
}

function figure(label: string, value: Part, detail: string): Html {
  return html`<div class="figure">
    <p class="label">${label}</p>
    <div class="line">${value}</div>
    ${small(detail)}
  </div>`;
}

function safetyFigure(report: Report): Html {
  const { score, safetyCount, findings } = report;
  const label = t('report.keyFigures.safety');
  if (score === null) return figure(label, DASH, t('report.notRecorded'));
  const sign = html`<span style="color: ${printColors.safety}">${icon('octagon', 20)}</span>`;
  const detail =
    findings.length > 0 || mayLookClean(report)
      ? t('report.keyFigures.ofFindings', { count: findings.length })
      : t('report.keyFigures.noneRated');
  return figure(label, [safetyCount > 0 && sign, safetyCount], detail);
}

/** A dash while nothing is priced, since $0 would say that the repairs are free. */
export function estimateText({ estimate }: Report): string {
  return estimate.pricedCount > 0 ? formatDollars(estimate.total) : DASH;
}

export function keyFigures(report: Report): Blocks {
  const { score, signoff, coverage, estimate, findings } = report;
  const priced = { count: estimate.pricedCount, total: findings.length };
  const figures = [
    safetyFigure(report),
    figure(
      t('report.keyFigures.coverage'),
      `${coveragePercent(coverage)}%`,
      t('findings.inspectedOf', coverage),
    ),
    figure(t('findings.estimate'), estimateText(report), t('report.keyFigures.priced', priced)),
  ];
  return card([
    html`<div class="line key-figures">
      ${scoreRing(score)}
      <div>
        <p class="label" style="padding-bottom: 4px">${t('finish.recommendation')}</p>
        ${recommendationBadge(signoff.recommendation)}
      </div>
      ${figures}
    </div>`,
  ]);
}
