import { dotted } from '../../../domain/basics/text/phrases';
import type { Report, ReportPaint } from '../../../domain/report/report';
import { outlierFlag } from '../../../domain/topics/paint/assessPaint';
import { t } from '../../../i18n';
import { brakesInBrief } from '../chapters/brakes';
import { paintHeadline } from '../chapters/paint';
import { pinsInBrief } from '../chapters/pins';
import { scanCaution } from '../chapters/scan';
import { tiresInBrief } from '../chapters/tires';
import type { Content } from '../content';
import { type Html, html, type Part } from '../html';
import { heading, isLong, sheet } from '../parts/blocks';
import { correctionInBrief } from '../parts/correction';
import { shortList } from '../parts/shorten';
import { signatureBlock } from '../parts/signature';
import { table } from '../parts/table';
import { latestRecalls } from '../parts/warnings';
import { whatIsSound } from './sound';

const OTHER_CHECKS = table(['check', 19], ['result', 81, 'right']);
const LETTERS_OF_CODES = 42;

function checkRow(name: string, result: string, ...details: string[]): Html {
  return OTHER_CHECKS.row(html`<b>${name}</b>`, [
    html`<p class="one-line">${result}</p>`,
    details.map((detail) => html`<p class="small two-lines">${detail}</p>`),
  ]);
}

function paintRow(paint: ReportPaint): Html {
  const { length: count } = paint.panels.filter(outlierFlag);
  const outliers = paint.median !== null && t('overview.outliers', { count });
  return checkRow(t('report.paint.title'), dotted(paintHeadline(paint), outliers), paint.notice);
}

function otherChecks(content: Content): Part {
  const { paint, scan } = content.report;
  const recalls = latestRecalls(content);
  const codes = shortList([...new Set(scan.codes.map(({ code }) => code))], LETTERS_OF_CODES);
  const monitors = scan.monitorSummary && t('front.monitors', { summary: scan.monitorSummary });
  const rows = [
    ...(paint ? [paintRow(paint)] : []),
    checkRow(
      scan.title,
      scan.headline,
      dotted(codes, monitors, scan.noScanReason),
      scanCaution(scan),
    ),
    checkRow(t('report.recalls.title'), recalls.headline, recalls.origin),
  ];
  return [heading(t('front.others')), OTHER_CHECKS.of(rows)];
}

/** Half of the terms could mislead, so long ones are left to the full report. */
function termsInBrief({ business: { terms } }: Report): Part {
  const text = isLong(terms) ? t('front.termsInFull') : terms;
  return terms && html`<p class="small spaced"><b>${t('front.terms')}:</b> ${text}</p>`;
}

/** The summary's second page. */
export function secondPage(content: Content): Html {
  const { report } = content;
  const brakes = brakesInBrief(report);
  return sheet(
    whatIsSound(report),
    html`<div class="dense">${tiresInBrief(report)}</div>
      <div class="beside">
        ${brakes && html`<div class="dense" style="width: 290px">${brakes}</div>`}
        <div class="grow dense">${otherChecks(content)}</div>
      </div>`,
    pinsInBrief(report),
    html`<div class="foot">
      ${correctionInBrief(content)}${termsInBrief(report)}${signatureBlock(content)}
    </div>`,
  );
}
