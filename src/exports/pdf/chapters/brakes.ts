import { ROTOR_NAMES } from '../../../domain/brakes/brakeEntry';
import { LOW_PAD_PCT, type ReportBrake } from '../../../domain/brakes/reportBrakes';
import { t } from '../../../i18n';
import { printColors } from '../../../theme/print';
import type { Content } from '../content';
import { html, type Part } from '../html';
import { flagBadges } from '../parts/badges';
import { type Blocks, chapter, DASH, heading, under } from '../parts/blocks';
import { flaggedCards, withRemarks } from '../parts/evidence';
import { table } from '../parts/table';

const BRAKES = table(['position', 18], ['pad', 26], ['rotor', 18], ['result', 38, 'right']);
const BRIEF = table(['position', 29], ['pad', 46], ['rotor', 25, 'right']);
const BAR_WIDTH = 80;

function isFlagged({ flags }: ReportBrake, part: 'pad' | 'rotor'): boolean {
  return flags.some(({ code }) => code.startsWith(part));
}

function padLife(brake: ReportBrake): Part {
  const { padPct, padNotVisible } = brake;
  if (padPct === null) return padNotVisible ? t('report.brakes.notVisible') : DASH;
  const low = isFlagged(brake, 'pad');
  const { line, fail, primary } = printColors;
  return html`<div class="line">
    <span class="${low && 'low'}" style="min-width: 32px">${padPct}%</span>
    <svg width="${BAR_WIDTH}" height="6" fill="${low ? fail : primary}">
      <rect width="${BAR_WIDTH}" height="6" rx="3" fill="${line}" />
      <rect width="${(BAR_WIDTH * padPct) / 100}" height="6" rx="3" />
    </svg>
  </div>`;
}

function brakeCells(brake: ReportBrake): Part[] {
  const rotor = brake.rotor ? ROTOR_NAMES[brake.rotor] : DASH;
  return [
    html`<b>${brake.name}</b>`,
    padLife(brake),
    html`<span class="${isFlagged(brake, 'rotor') && 'low'}">${rotor}</span>`,
  ];
}

const LIMIT = t('report.brakes.limit', { percent: LOW_PAD_PCT });

export function brakesInBrief(brakes: ReportBrake[]): Part {
  const rows = brakes.map((brake) => BRIEF.row(...brakeCells(brake)));
  return [heading(t('report.brakes.title'), LIMIT), BRIEF.of(rows)];
}

export function brakesChapter(content: Content): Blocks {
  const { brakes } = content.report;
  const rows = brakes.flatMap((brake) =>
    withRemarks(BRAKES.row(...brakeCells(brake), flagBadges(brake)), brake, content),
  );
  return [
    ...under(chapter(t('report.brakes.chapter'), LIMIT), BRAKES.of(rows)),
    ...flaggedCards(brakes, content),
  ];
}
