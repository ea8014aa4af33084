import { coveragePercent, isPartialScore } from '../../../domain/report/coverage';
import type { Finding } from '../../../domain/report/finding';
import { type Band, findingsByBand } from '../../../domain/report/frontPage';
import type { Report } from '../../../domain/report/report';
import { t } from '../../../i18n';
import { printColors } from '../../../theme/print';
import { type Html, html, type Part } from '../html';
import { recommendationBadge } from '../parts/badges';
import { DASH, typed } from '../parts/blocks';
import { icon, type IconName } from '../parts/icons';
import { estimateText, pricedText, priceOf, scoreRing } from '../parts/keyFigures';

const BAND_SIGNS: Record<Band, [IconName, string]> = {
  safety: ['octagon', printColors.safety],
  major: ['cross', printColors.fail],
  minor: ['alert', printColors.advisory],
};

function bandLine([band, findings]: [Band, Finding[]]): Html {
  const [sign, ink] = BAND_SIGNS[band];
  const { length: count } = findings;
  return html`<div class="line">
    <span style="color: ${count > 0 ? ink : printColors.outline}">${icon(sign, 14)}</span>
    <span>${t(`front.bands.${band}`)} <span class="muted">(${count})</span></span>
    <span>${count > 0 ? priceOf(findings) : DASH}</span>
  </div>`;
}

function scoreWords(report: Report): Html {
  const { coverage } = report;
  if (isPartialScore(report)) {
    return html`<p class="label">${t('front.score.partial')}</p>
      <p class="advisory shortfall">${t('findings.onlyInspected', coverage)}</p>
      <p>${t('front.score.partialMeaning')}</p>`;
  }
  const covered = t('front.score.covered', { percent: coveragePercent(coverage) });
  return html`<p class="label">${t('front.score.title')}</p>
    <p>${t('front.score.meaning')}</p>
    <p><b>${covered}</b> <span class="muted">· ${t('front.score.items', coverage)}</span></p>`;
}

function measures(report: Report): Html {
  const { score } = report;
  return html`<div class="measures line">
    ${scoreRing(report, 72)}
    <div class="grow">${scoreWords(report)}</div>
    <div class="sum">
      <p class="label">${t('findings.estimate')}</p>
      <b>${estimateText(report)}</b>
      <p class="muted">${pricedText(report)}</p>
    </div>
    ${score !== null && html`<div class="bands">${findingsByBand(report).map(bandLine)}</div>`}
  </div>`;
}

export function reasonText(reason: string): Html {
  return html`<p class="reason">${typed(reason.trim() || t('report.score.noReason'))}</p>`;
}

function verdictCard(report: Report, call: Html): Html {
  return html`<div class="verdict">${call}${measures(report)}</div>`;
}

function byline({ inspector: { name } }: Report): Part {
  return name && html`<p class="small one-line">${t('front.by')} ${name}</p>`;
}

/** The recommendation beside its reason, over the score and the estimate. */
export function verdict(report: Report): Html {
  const { recommendation, reason } = report.signoff;
  return verdictCard(
    report,
    html`<div class="line" style="gap: 18px">
      <div class="call">
        <p class="label">${t('finish.recommendation')}</p>
        ${recommendationBadge(recommendation)}${byline(report)}
      </div>
      <div class="grow">${reasonText(reason)}</div>
    </div>`,
  );
}

/** For a long reason, which takes the whole width: `reason` is as much of it as the card holds. */
export function wideVerdict(report: Report, reason: Part = ''): Html {
  return verdictCard(
    report,
    html`<div class="line" style="gap: 12px; padding-bottom: 4px">
        ${recommendationBadge(report.signoff.recommendation)}
        <div class="grow">
          <p class="label">${t('finish.recommendation')}</p>
          ${byline(report)}
        </div>
      </div>
      ${reason}`,
  );
}
