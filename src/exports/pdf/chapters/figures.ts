import { dotted } from '../../../domain/basics/text/phrases';
import { measuredOf } from '../../../domain/report/itemTexts';
import type { ReportItem } from '../../../domain/report/report';
import { presentReadings } from '../../../domain/topics/items/assessItem';
import { figureText, readingName, spreadIn } from '../../../domain/topics/items/figureWords';
import { type GradedReading, isFault, isVerdict } from '../../../domain/topics/items/grade';
import { t } from '../../../i18n';
import { limitWords, measuredWithWorking, namedLimits, whyUngradedText } from '../../measureWords';
import type { Content } from '../content';
import { type Html, html, type Part } from '../html';
import { findingNumberBadge, outcomeBadge } from '../parts/badges';
import { type Blocks, heading, small, under } from '../parts/blocks';
import { withRemarks } from '../parts/evidence';
import { limitBar } from '../parts/limitBar';
import { type Table, table } from '../parts/table';

const FIGURES = table(['item', 25], ['limit', 16.5], ['reading', 43], ['result', 15.5, 'right']);
const OBSERVATIONS = table(['item', 41.5], ['measured', 43], ['result', 15.5, 'right']);
const READINGS = table(
  ['position', 14],
  ['limit', 27.5],
  ['reading', 43],
  ['result', 15.5, 'right'],
);
const BAR_WIDTH = { figure: 108, reading: 186 };
/** These rows take two lines each. */
const MOST_FIGURES_TOGETHER = 8;
const LONGEST_IN_A_CELL = 160;

export function isGraded({ readings, outcome }: ReportItem): boolean {
  return outcome !== 'na' && readings.some(({ grade }) => isVerdict(grade));
}

/** Whose limits held, and what fails. */
function limitsText(item: ReportItem): string {
  const { passes, fails, noMakers } = limitWords(item);
  const named = namedLimits(item).map(({ name, limit }) => `${name}: ${limit}`);
  return dotted(...named, passes, fails, noMakers);
}

export function gradingText(item: ReportItem): string {
  return dotted(whyUngradedText(item), limitsText(item));
}

/** A typed answer that is too long for a cell goes on lines of its own. */
export function splitMeasured(item: ReportItem): { figure: string; text: string } {
  const measured = measuredWithWorking(item);
  const long = measured.length > LONGEST_IN_A_CELL || measured.includes('\n');
  return item.kind === 'text' && long
    ? { figure: '', text: measured }
    : { figure: measured, text: '' };
}

function itemName({ title, oneOff }: ReportItem): Part {
  return [html`<b>${title}</b>`, small(oneOff && t('report.section.oneOff'))];
}

function itemResult({ finding, outcome, inspectorsCall }: ReportItem): Part {
  return [
    finding ? findingNumberBadge(finding) : outcomeBadge(outcome),
    small(inspectorsCall && t('section.inspectorsCall')),
  ];
}

function worked(figure: string, working: string, result: string | null): Html {
  return html`<p class="${isFault(result) && result}"><b>${figure}</b>${working}</p>`;
}

function itemRow(grid: Table, item: ReportItem, content: Content): Blocks {
  const { readings, outcome, skipReason: reason } = item;
  const measured = measuredOf(item);
  const { figure, text } = splitMeasured(item);
  const bars = readings.map((reading) => limitBar(reading, readings, BAR_WIDTH.figure));
  const row = grid.row(
    itemName(item),
    ...(grid === FIGURES ? [isGraded(item) && bars] : []),
    [
      figure && worked(measured, figure.slice(measured.length), outcome),
      small(dotted(gradingText(item), reason && t('report.section.reason', { reason }))),
    ],
    itemResult(item),
  );
  return withRemarks(row, item, content, text);
}

function readingRow(item: ReportItem, reading: GradedReading): Html {
  const { label, figure, grade, working } = reading;
  const name = html`<b>${readingName(label)}</b>`;
  if (figure === null) return READINGS.row(name, '', small(t('report.section.notMeasured')));
  return READINGS.row(
    name,
    limitBar(reading, item.readings, BAR_WIDTH.reading),
    [
      worked(figureText(item, figure), working && `, ${working}`, grade),
      small(whyUngradedText(item, [reading])),
    ],
    isFault(grade) ? itemResult(item) : outcomeBadge(grade ?? 'recorded'),
  );
}

/** Where the inspector may have had the last word, one result has to stand for all the readings. */
function hasOwnTable(item: ReportItem): boolean {
  const { readings, inspectorsCall, outcome } = item;
  const decidedAlone = outcome !== 'ungraded' && readings.some(({ grade }) => grade === 'ungraded');
  return isGraded(item) && readings.length > 1 && !inspectorsCall && !decidedAlone;
}

function readingsTable(item: ReportItem, content: Content): Blocks {
  const rows = presentReadings(item).flatMap((reading, index, { length }) => {
    const row = readingRow(item, reading);
    return index === length - 1 ? withRemarks(row, item, content) : row;
  });
  const aside = dotted(limitsText(item), spreadIn(measuredOf(item)));
  return under(heading(item.title, aside), READINGS.of(rows));
}

/** What was measured or written down. A graded figure is on its limit bar, with its working. */
export function figureTables(items: ReportItem[], content: Content): Blocks {
  const inRows = items.filter((item) => !hasOwnTable(item));
  const grid = inRows.some(isGraded) ? FIGURES : OBSERVATIONS;
  const allFigures = inRows.every(({ kind }) => kind === 'measure');
  const title = t(allFigures ? 'report.section.figures' : 'report.section.recorded');
  const rows = inRows.flatMap((item) => itemRow(grid, item, content));
  return [
    ...items.filter(hasOwnTable).flatMap((item) => readingsTable(item, content)),
    ...(inRows[0]
      ? under(heading(title, inRows[0].sectionTitle), grid.of(rows, MOST_FIGURES_TOGETHER))
      : []),
  ];
}
