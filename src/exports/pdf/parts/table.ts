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
  /** The rows under their column names, which come again after `mostTogether` rows at most. */
  of(rows: Blocks, mostTogether?: number): Blocks;
}

/** Goes between rows, and may run over pages: a long note, or photos. */
export class Flowing extends Html {}

const MOST_ROWS_TOGETHER = 20;

/**
 * WebKit does not repeat a table's head. So a page may end only between runs of rows, each of
 * which has the column names.
 */
export function inRuns(head: Html, blocks: Blocks, most: number): Blocks {
  const [first, ...rest] = blocks;
  if (!first) return [];
  if (first instanceof Flowing) return [first, ...inRuns(head, rest, most)];
  const flowing = blocks.findIndex((block) => block instanceof Flowing);
  const rows = flowing < 0 ? blocks.length : flowing;
  const evenShare = Math.ceil(rows / Math.max(1, Math.ceil(rows / most)));
  return [whole(head, blocks.slice(0, evenShare)), ...inRuns(head, blocks.slice(evenShare), most)];
}

/** Rows are blocks of inline-blocks, because WebKit splits real table rows across pages. */
export function table(...columns: Column[]): Table {
  const row = (cells: Part[], kind = ''): Html => {
    const filled = columns.map(
      ([, width, align], index) =>
        html`<div class="cell ${align}" style="width: ${width}%">${cells[index]}</div>`,
    );
    return html`<div class="whole row ${kind}">${filled}</div>`;
  };
  const names = columns.map(([title]) => {
    const name = typeof title === 'string' ? t(`report.columns.${title}`) : title.name;
    return html`<p class="label">${name}</p>`;
  });
  return {
    row: (...cells) => row(cells),
    total: (...cells) => row(cells, 'total'),
    of: (rows, mostTogether = MOST_ROWS_TOGETHER) => inRuns(row(names, 'head'), rows, mostTogether),
  };
}
