import { dotted } from '../../../domain/basics/text/phrases';
import { hasWork } from '../../../domain/report/finding';
import { measuredOf } from '../../../domain/report/itemTexts';
import type { ReportItem } from '../../../domain/report/report';
import { isBare } from '../../../domain/report/sectionContents';
import { isUnanswered } from '../../../domain/topics/items/assessItem';
import { t } from '../../../i18n';
import type { Content } from '../content';
import { type Html, html } from '../html';
import { type Blocks, fact, heading, namesUnder } from '../parts/blocks';
import type { Particulars } from '../parts/evidence';
import { icon } from '../parts/icons';
import { inRuns } from '../parts/table';
import { figureTables, gradingText, isGraded, splitMeasured } from './figures';

const MOST_LINES_TOGETHER = 10;

/** Where an item prints in its section. */
type Place = 'figures' | 'card' | 'passed' | 'gaps' | 'notApplicable';

function placeOf(item: ReportItem): Place {
  if (isGraded(item)) return 'figures';
  if (item.finding) return 'card';
  if (isBare(item) && isUnanswered(item)) return 'gaps';
  if (isBare(item) && item.outcome === 'na') return 'notApplicable';
  const brief = isBare(item) || (item.kind === 'fluid' && !item.inspectorsCall && !hasWork(item));
  return brief && item.outcome === 'pass' ? 'passed' : 'figures';
}

/** What an item adds to its finding's card. A graded figure is left to its limit bar below. */
export function itemParticulars(item: ReportItem): Particulars {
  const { figure, text } = splitMeasured(item);
  const said = isGraded(item) || item.finding?.detail === `${figure}.`;
  return {
    aside: dotted(
      item.inspectorsCall && t('section.inspectorsCall'),
      item.oneOff && t('report.section.oneOff'),
    ),
    facts: [figure && !said && fact(t('report.columns.measured'), figure, gradingText(item))],
    text,
  };
}

function tick(item: ReportItem): Html {
  const { title, oneOff } = item;
  const measured = measuredOf(item);
  const aside = dotted(measured, oneOff && t('report.section.oneOff'));
  return html`<div class="tick">
    ${icon('check', 14)}${title} ${aside && html`<span class="small">${aside}</span>`}
  </div>`;
}

function passedList(items: ReportItem[]): Blocks {
  if (!items[0]) return [];
  const lines = items.flatMap((_, index) =>
    index % 2 ? [] : html`<div class="whole">${items.slice(index, index + 2).map(tick)}</div>`,
  );
  // A label may name a defect, and a tick beside "Flood damage" must not read as having it.
  const aside = dotted(
    items[0].sectionTitle,
    t('report.section.faultless', { count: items.length }),
  );
  const head = html`<div class="ruled">${heading(t('report.section.passed'), aside)}</div>`;
  return inRuns(head, lines, MOST_LINES_TOGETHER);
}

/** A section's items, less those that its findings and its gaps show in full. */
export function itemBlocks(items: ReportItem[], content: Content): Blocks {
  const placed = (place: Place): ReportItem[] => items.filter((item) => placeOf(item) === place);
  const notApplicable = placed('notApplicable').map(({ title }) => title);
  return [
    ...figureTables(placed('figures'), content),
    ...passedList(placed('passed')),
    ...namesUnder(t('report.section.notApplicable'), '', notApplicable),
  ];
}
