import { t } from '../../../i18n';
import type { report } from '../../../i18n/en/report';
import { type Html, html, type Part } from '../html';
import { type Blocks, under } from './blocks';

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
    of: (rows) => under(row(names, 'head'), rows),
  };
}
