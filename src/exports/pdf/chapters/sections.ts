import { worstOf } from '../../../domain/basics/severity';
import { kindOf } from '../../../domain/basics/subject';
import { formatNumber, formatPoints } from '../../../domain/basics/text/numbers';
import { dotted } from '../../../domain/basics/text/phrases';
import type { Report, ReportItem, ReportSection } from '../../../domain/report/report';
import { isUnanswered, type Outcome } from '../../../domain/topics/items/assessItem';
import { t } from '../../../i18n';
import { limitWords, measuredWithWorking, namedLimits, whyUngradedText } from '../../measureWords';
import type { Content } from '../content';
import { type Html, html, type Part } from '../html';
import { badge, outcomeBadge } from '../parts/badges';
import { type Blocks, chapter, fact, heading, small, under } from '../parts/blocks';
import { findingCard, withRemarks } from '../parts/evidence';
import { table } from '../parts/table';

const ITEMS = table(['item', 30], ['measured', 25], ['limit', 29], ['result', 16, 'right']);
const OUTCOMES: Outcome[] = [
  'pass',
  'advisory',
  'fail',
  'ungraded',
  'recorded',
  'reference',
  'na',
  'notInspected',
];
const LONGEST_IN_A_CELL = 160;

/** Figures sit beside their limit. A typed answer too long for that goes on lines of its own. */
function splitMeasured(item: ReportItem): { figure: string; text: string } {
  const measured = measuredWithWorking(item);
  const long = measured.length > LONGEST_IN_A_CELL || measured.includes('\n');
  return item.kind === 'text' && long
    ? { figure: '', text: measured }
    : { figure: measured, text: '' };
}

function limitDetails(item: ReportItem): string {
  const { passes, fails, noMakers } = limitWords(item);
  return dotted(passes, fails, noMakers);
}

function itemCard(item: ReportItem, content: Content): Blocks {
  if (!item.finding) return [];
  const { figure, text } = splitMeasured(item);
  const repeated = item.finding.detail === `${figure}.`;
  return findingCard(item.finding, content, {
    aside: dotted(
      item.inspectorsCall && t('section.inspectorsCall'),
      item.oneOff && t('report.section.oneOff'),
    ),
    facts: [
      figure && !repeated && fact(t('report.columns.measured'), figure, whyUngradedText(item)),
      namedLimits(item).map(({ name, limit }, index) =>
        fact(name, limit, index === 0 && limitDetails(item)),
      ),
    ],
    text,
  });
}

function itemRow(item: ReportItem, content: Content): Blocks {
  const { figure, text } = splitMeasured(item);
  const reason = item.skipReason;
  const row = ITEMS.row(
    [item.title, small(item.oneOff && t('report.section.oneOff'))],
    [
      html`<b>${figure}</b>`,
      small(whyUngradedText(item)),
      small(reason && t('report.section.reason', { reason })),
    ],
    [
      namedLimits(item).map(({ name, limit }) => html`<p class="muted">${name}: ${limit}</p>`),
      small(figure && limitDetails(item)),
    ],
    [outcomeBadge(item.outcome), small(item.inspectorsCall && t('section.inspectorsCall'))],
  );
  return withRemarks(row, item, content, text);
}

/** Without it, a section whose items all pass would look clean despite its pins or tires. */
function findingsElsewhere({ id }: ReportSection, { findings }: Report): Part {
  const others = findings.filter(
    ({ sectionId, subject }) => sectionId === id && kindOf(subject) !== 'item',
  );
  const worst = worstOf(others);
  return worst && badge(worst.severity, t('findings.otherCount', { count: others.length }));
}

function tally(section: ReportSection, report: Report): Html {
  const badges = OUTCOMES.map((outcome) => {
    const count =
      outcome === 'notInspected'
        ? section.total - section.inspected
        : section.items.filter((item) => item.outcome === outcome).length;
    return count > 0 && badge(outcome, t(`report.section.tally.${outcome}`, { count }));
  });
  return html`<div class="flags" style="max-width: 410px; text-align: right">
    ${[badges, findingsElsewhere(section, report)]}
  </div>`;
}

/** Where the rest of a section's totals come from. */
function roleNote({ role }: ReportSection, report: Report): Part {
  if (!role || (role !== 'body' && report[role].length === 0)) return '';
  const counted = role === 'body' && !report.paint ? 'pins' : role;
  return small(t(`report.section.alsoCounts.${counted}`));
}

/** A label may name a defect, and a tick beside "Flood damage" must not read as having it. */
function passNote({ items }: ReportSection): Part {
  const passes = items.some(({ kind, outcome }) => kind === 'check' && outcome === 'pass');
  return passes && small(t('report.section.passMeans'));
}

function itemBlocks({ items }: ReportSection, content: Content): Blocks {
  if (items.length === 0) return [];
  const untouched = (item: ReportItem): boolean =>
    isUnanswered(item) && !item.measured && !item.note && item.photos.length === 0;
  if (items.every(untouched)) return [html`<p class="row">${t('report.section.untouched')}</p>`];

  const cards = items.flatMap((item) => itemCard(item, content));
  const rows = items.flatMap((item) => (item.finding ? [] : itemRow(item, content)));
  if (rows.length === 0) return cards;
  if (cards.length === 0) return ITEMS.of(rows);
  return [...cards, ...under(heading(t('report.section.otherItems')), ITEMS.of(rows))];
}

export function sectionChapters(content: Content): Blocks {
  return content.report.sections.flatMap((section, index) => {
    const { inspected, total, weight, points } = section;
    const totals = dotted(
      total > 0 && t('findings.inspectedOf', { inspected, total }),
      t('report.section.weight', { weight: formatNumber(weight) }),
      points > 0 && t('report.section.points', { points: formatPoints(points) }),
    );
    const subtitle = [totals, roleNote(section, content.report), passNote(section)];
    const head = chapter(
      `${index + 1}. ${section.title}`,
      subtitle,
      tally(section, content.report),
    );
    return under(head, itemBlocks(section, content));
  });
}
