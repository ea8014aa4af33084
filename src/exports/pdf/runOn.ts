import { type Html, html, type Part } from './html';
import type { Place } from './proof';
import { slot, type Slot } from './slots';

/**
 * A row of a list, which repeats the heading if it opens a page. The room for that overlaps the row
 * before, by a negative margin that a page break drops.
 */
export function runOnRow(heading: string, ...parts: Part[]): Html {
  return html`<div class="whole run-on">
    <h3>${slot({ kind: 'runOn', heading })}</h3>
    ${parts}
  </div>`;
}

/** The slots of the rows that fell on a later page than the row before them. */
export function rowsOpeningPages(places: Map<Slot, Place>): Set<Slot> {
  const pagesReached = new Map<string, number>();
  const opening = new Set<Slot>();
  for (const [row, { page }] of places) {
    if (row.kind !== 'runOn') continue;
    if (page > (pagesReached.get(row.heading) ?? page)) opening.add(row);
    pagesReached.set(row.heading, page);
  }
  return opening;
}
