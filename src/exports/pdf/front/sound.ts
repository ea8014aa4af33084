import { sum } from '../../../domain/basics/text/numbers';
import { dotted } from '../../../domain/basics/text/phrases';
import { type SoundSection, soundSections } from '../../../domain/report/frontPage';
import type { Report } from '../../../domain/report/report';
import { scanShowsTrouble } from '../../../domain/report/unrated';
import { t } from '../../../i18n';
import { printColors } from '../../../theme/print';
import { type Html, html, type Part } from '../html';
import { icon } from '../parts/icons';
import { topline } from './pieces';

/** Six rows of three. */
const MOST_SECTIONS = 18;

/** Passes never print without the findings beside them. */
function soundLine({ title, passed, findingCount, clear }: SoundSection): Html {
  const counts = [
    t('front.sound.passed', { count: passed }),
    findingCount > 0 && `, ${t('findings.count', { count: findingCount })}`,
  ];
  return html`<div class="line" style="color: ${clear ? printColors.pass : 'inherit'}">
    ${clear && icon('check')}<b class="grow one-line">${title}</b>
    <span class="small">${counts}</span>
  </div>`;
}

export function whatIsSound(report: Report): Part {
  const sections = soundSections(report);
  if (sections.length === 0) return '';
  const shown = sections.length > MOST_SECTIONS ? sections.slice(0, MOST_SECTIONS - 1) : sections;
  const count = sections.length - shown.length;
  const total = t('front.sound.total', { count: sum(sections.map(({ passed }) => passed)) });
  const caution = scanShowsTrouble(report) && t('front.sound.butCodes');
  return html`${topline(t('front.sound.title'), dotted(total, caution))}
    <div class="sound">
      ${shown.map(soundLine)}
      ${count > 0 && html`<div class="line small">${t('report.andMore', { count })}</div>`}
    </div>`;
}
