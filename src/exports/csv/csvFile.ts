import Papa from 'papaparse';
import { t } from '../../i18n';

/** Pass figures as numbers. Every string is treated as text. */
export type CsvRow<Column extends string> = Partial<Record<Column, string | number | null>>;

/** Without it, Excel reads UTF-8 as the computer's old code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Text that a spreadsheet would run as a formula, or turn into a number or a date ("0012",
 * "4/32"). It gets an apostrophe in front. The library's own pattern misses text of several lines.
 */
const MISREAD_AS_INPUT = /^\s*[=+\-@＝＋－＠]|^[\t\r]|^\d[\d.,:/eE-]*$/;

function encode(cells: unknown[][], start = ''): Uint8Array {
  const text = Papa.unparse(cells, { escapeFormulae: MISREAD_AS_INPUT });
  return new TextEncoder().encode(`${start}${text}\r\n`);
}

function cellsOf<Column extends string>(
  columns: readonly Column[],
  rows: CsvRow<Column>[],
): unknown[][] {
  return rows.map((row) => columns.map((column) => row[column]));
}

export function csvFile<Column extends string>(
  columns: readonly Column[],
  rows: CsvRow<Column>[],
): Uint8Array {
  return encode([[...columns], ...cellsOf(columns, rows)], BYTE_ORDER_MARK);
}

/** More rows for a file that `csvFile` began. */
export function csvLines<Column extends string>(
  columns: readonly Column[],
  rows: CsvRow<Column>[],
): Uint8Array {
  return encode(cellsOf(columns, rows));
}

type Standing =
  { status: 'draft' } | { status: 'signed'; altered: boolean; replacedAt?: string | null };

/** The first column of the CSV and of the manifest. */
export function statusCell(inspection: Standing): string {
  if (inspection.status === 'draft') return t('files.csv.draft');
  if (inspection.altered) return t('damage.alteredStatus');
  return t(inspection.replacedAt ? 'corrections.replaced' : 'common.signed');
}
