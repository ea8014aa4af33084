import Papa from 'papaparse';
import type { Inspection } from '../../domain/record/inspection';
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

export function csvFile<Column extends string>(
  columns: readonly Column[],
  rows: CsvRow<Column>[],
): Uint8Array {
  const cells = rows.map((row) => columns.map((column) => row[column]));
  const text = Papa.unparse([columns, ...cells], { escapeFormulae: MISREAD_AS_INPUT });
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${text}\r\n`);
}

/** The first column of the CSV and of the manifest. */
export function statusCell(inspection: Inspection): string {
  if (inspection.status === 'draft') return t('files.csv.draft');
  if (inspection.altered) return t('damage.alteredStatus');
  return t(inspection.replacedAt ? 'corrections.replaced' : 'common.signed');
}
