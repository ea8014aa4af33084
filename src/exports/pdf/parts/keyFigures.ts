import { formatDollars, formatScore } from '../../../domain/basics/text/numbers';
import { isPartialScore } from '../../../domain/report/coverage';
import { estimateOf, type Finding } from '../../../domain/report/finding';
import type { Report } from '../../../domain/report/report';
import { t } from '../../../i18n';
import { ringDash } from '../../../theme/drawing';
import { printColors } from '../../../theme/print';
import { type Html, html } from '../html';
import { DASH } from './blocks';

const RADIUS = 42;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** In SVG, which prints even where a printer drops backgrounds. A partial score's is broken. */
export function scoreRing(report: Report, size = 88): Html {
  const { score } = report;
  const partial = isPartialScore(report);
  const { line, outline, primary, text, muted } = printColors;
  const track = html`<circle r="${RADIUS}" stroke="${line}" />`;
  const broken = html`<circle
    r="${RADIUS}"
    stroke="${outline}"
    stroke-width="3"
    stroke-dasharray="${ringDash(CIRCUMFERENCE)}"
  />`;
  const arc = html`<circle
    r="${RADIUS}"
    stroke="${primary}"
    stroke-linecap="round"
    stroke-dasharray="${((score ?? 0) / 100) * CIRCUMFERENCE} ${CIRCUMFERENCE}"
    transform="rotate(-90)"
  />`;
  const ink = partial ? muted : text;
  const caption = t(partial ? 'findings.partial' : 'report.keyFigures.outOf');
  return html`<svg width="${size}" height="${size}" viewBox="-46 -46 92 92" text-anchor="middle">
    <g fill="none" stroke-width="7">${partial ? broken : [track, !!score && arc]}</g>
    <text y="4" font-size="24" font-weight="700" fill="${ink}">${formatScore(score)}</text>
    <text y="21" font-size="14" fill="${muted}">${caption}</text>
  </svg>`;
}

/** A dash while nothing is priced, since $0 would say that the repairs are free. */
export function estimateText({ estimate }: Report): string {
  return estimate.pricedCount > 0 ? formatDollars(estimate.total) : DASH;
}

export function pricedText({ estimate, findings }: Report): string {
  return t('report.keyFigures.priced', { count: estimate.pricedCount, total: findings.length });
}

export function priceOf(findings: Finding[]): Html {
  const { total, pricedCount } = estimateOf(findings);
  return pricedCount > 0
    ? html`<b>${formatDollars(total)}</b>`
    : html`<span class="muted">${t('front.findings.notPriced')}</span>`;
}
