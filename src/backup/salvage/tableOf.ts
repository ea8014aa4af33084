import type { Row } from './trees';

/** Each table's number of columns, and how its first columns read when joined by line breaks. */
const SHAPES: [table: string, columns: number, start: RegExp][] = [
  ['inspections', 6, /^[\w-]+\n\d{4}-/],
  ['photos', 7, /^[\w-]+\n[\w-]+\n.+\n[0-9a-f]{64}\n/],
  ['signed_records', 3, /^[\w-]+\n[0-9a-f]{64}\n/],
  ['addenda', 3, /^[\w-]+\n.*\n\{"(decode|recalls)":/],
  ['entries', 3, /^[\w-]+\n.+\n\{/],
  ['lookup_jobs', 4, /^[\w-]+\n\w+\n\d+\n\d+$/],
  ['chains', 4, /^[\w-]+\n[\w-]+\n-?\d+\n(\d{4}-|$)/],
  ['templates', 2, /^(.+)\n\{"id":"\1"/],
  ['frozen_templates', 2, /^[\w-]+\n\{.*"vehicleClass":/],
  ['preferences', 2, /^\w+\n/],
];

/** Tells the table of a page that nothing points to any more, by what its rows look like. */
export function tableOf(rows: Row[]): string | undefined {
  return SHAPES.find(([, columns, start]) => {
    const fitting = rows.filter((row) => row.length === columns && start.test(row.join('\n')));
    return fitting.length > rows.length / 2;
  })?.[0];
}
