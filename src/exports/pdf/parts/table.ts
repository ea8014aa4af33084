import { t } from '../../../i18n';
import type { report } from '../../../i18n/en/report';
import { Html, html, type Part } from '../html';
import { type Blocks, whole } from './blocks';

/** Named from the catalogue or by the Report. The width is a percentage. */
export type Column = [
  title: keyof typeof report.columns | { name: string },
  width: number,
  align?: 'right',
];

export interface Table {
  row(...cells: Part[]): Html;
  total(...cells: Part[]): Html;
  /** The rows under their column names. */
  of(rows: Blocks): Blocks;
}

class Row extends Html {}

const FEWEST_ROWS_ON_A_PAGE = 3;

/** Only bare rows count, since a row's note and photos may have to flow. */
function rowsAtStart(blocks: Blocks): number {
  const other = blocks.findIndex((block) => !(block instanceof Row));
  return Math.min(other < 0 ? blocks.length : other, FEWEST_ROWS_ON_A_PAGE);
}

/** Leaves no lone row at the foot or the top of a page. */
function withEndsKept(head: Html, blocks: Blocks): Blocks {
  const first = Math.max(1, rowsAtStart(blocks));
  const last = blocks.length - rowsAtStart([...blocks].reverse());
  if (last < first) return [whole(head, blocks)];
  return [
    whole(head, blocks.slice(0, first)),
    ...blocks.slice(first, last),
    whole(blocks.slice(last)),
  ];
}

/** Rows are blocks of inline-blocks, because WebKit splits real table rows across pages. */
export function table(...columns: Column[]): Table {
  const row = (cells: Part[], kind = ''): Html => {
    const filled = columns.map(
      ([, width, align], index) =>
        html`<div class="cell ${align}" style="width: ${width}%">${cells[index]}</div>`,
    );
    return new Row(html`<div class="whole row ${kind}">${filled}</div>`.text);
  };
  const names = columns.map(([title]) => {
    const name = typeof title === 'string' ? t(`report.columns.${title}`) : title.name;
    return html`<p class="label">${name}</p>`;
  });
  return {
    row: (...cells) => row(cells),
    total: (...cells) => row(cells, 'total'),
    of: (rows) => withEndsKept(row(names, 'head'), rows),
  };
}
