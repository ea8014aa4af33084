import type { Limits } from '../../../domain/basics/limits';
import type { Report, ReportBrake } from '../../../domain/report/report';
import { ROTOR_NAMES } from '../../../domain/topics/brakes/brakeEntry';
import { t } from '../../../i18n';
import { printColors } from '../../../theme/print';
import type { Content } from '../content';
import { html, type Part } from '../html';
import { flagBadges } from '../parts/badges';
import { type Blocks, chapter, DASH, heading, whole } from '../parts/blocks';
import { flaggedCards } from '../parts/evidence';
import { table } from '../parts/table';

const BRAKES = table(['position', 18], ['pad', 26], ['rotor', 18], ['result', 38, 'right']);
const BRIEF = table(['position', 29], ['pad', 46], ['rotor', 25, 'right']);
const BAR_WIDTH = 80;

function padLife({ padPct, padLow, padNotVisible }: ReportBrake): Part {
  if (padPct === null) return padNotVisible ? t('report.brakes.notVisible') : DASH;
  const { line, fail, primary } = printColors;
  return html`<div class="line">
    <span class="${padLow && 'low'}" style="min-width: 32px">${padPct}%</span>
    <svg width="${BAR_WIDTH}" height="6" fill="${padLow ? fail : primary}">
      <rect width="${BAR_WIDTH}" height="6" rx="3" fill="${line}" />
      <rect width="${(BAR_WIDTH * padPct) / 100}" height="6" rx="3" />
    </svg>
  </div>`;
}

function brakeCells(brake: ReportBrake): Part[] {
  const rotor = brake.rotor ? ROTOR_NAMES[brake.rotor] : DASH;
  const worn = brake.flags.some(({ code }) => code.startsWith('rotor'));
  return [
    html`<b>${brake.name}</b>`,
    padLife(brake),
    html`<span class="${worn && 'low'}">${rotor}</span>`,
  ];
}

function limitText({ lowPadPct }: Limits): string {
  return t('report.brakes.limit', { percent: lowPadPct });
}

export function brakesInBrief({ brakes, limits }: Report): Part {
  const rows = brakes.map((brake) => BRIEF.row(...brakeCells(brake)));
  return [heading(t('report.brakes.title'), limitText(limits)), BRIEF.of(rows)];
}

export function brakesChapter(content: Content): Blocks {
  const { brakes, limits } = content.report;
  const rows = brakes.map((brake) => BRAKES.row(...brakeCells(brake), flagBadges(brake)));
  return [
    whole(chapter(t('report.brakes.chapter'), limitText(limits)), BRAKES.of(rows)),
    ...flaggedCards(brakes, content),
  ];
}
