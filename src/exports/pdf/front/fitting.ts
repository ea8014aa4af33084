import { type Html, html, type Part } from '../html';
import { SHEET_HEIGHT } from '../styles';
import { HEIGHTS } from './styles';

// Printers run no script, so these let the layout itself decide what fits.

/**
 * Fills page 1 above `foot`, which floats at its bottom. Blocks that find no room pass under the
 * foot to page 2, and whatever follows starts there either way.
 */
export function aboveFoot(foot: Html[], blocks: Part): Html {
  const height = foot.length * HEIGHTS.strip;
  return html`<div class="new-page first-page" style="min-height: ${SHEET_HEIGHT}px">
    <div style="float: left; width: 0; height: ${SHEET_HEIGHT - height}px"></div>
    <div class="page-foot" style="height: ${height}px">${foot}</div>
    ${blocks}
  </div>`;
}

/**
 * As many whole rows as fit a box that may shrink, then one closing line. Rows with no room wrap
 * into a second column, out of sight. Each carries the line that closes the list without it, one
 * column to its left and one list's height down, so only that of the first such row is in view.
 */
export function rowsThatFit(rows: Html[], closing: (shown: number) => Html): Html {
  const items = rows.map(
    (row, index) =>
      html`<div>
        <div class="carried"><div>${closing(index)}</div></div>
        ${row}${index === rows.length - 1 && html`<div class="hung">${closing(rows.length)}</div>`}
      </div>`,
  );
  return html`<div class="fitting"><div>${items}</div></div>`;
}

/** At most `lines` of a reason. The note is as tall as the text is too long, up to one line. */
export function withinLines(reason: Html, lines: number, note: string): Html {
  const room = lines * HEIGHTS.reasonLine;
  const place = `top: ${room - HEIGHTS.reasonLine}px; height: calc(100% - ${room}px)`;
  return html`<div style="max-height: ${room}px; overflow: hidden">
    <div style="position: relative">
      ${reason}
      <p class="cut-note" style="${place}">${note}</p>
    </div>
  </div>`;
}
