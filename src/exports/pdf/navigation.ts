import { type Html, html, type Part } from './html';
import { slot } from './slots';

/** Every page number takes the room of this one. */
const WIDE_PAGE = 88;
const OVER_PARENT = 'position: absolute; top: 0; left: 0; width: 100%; height: 100%';

/** Goes inside a heading, which `pageOf` and `linkTo` then lead to. With a title it is a bookmark. */
export function anchor(id: string, bookmark = ''): Html {
  const dot = 'position: absolute; top: 4px; left: 0; width: 1px; height: 1px';
  const place = html`<span style="${dot}">${slot({ kind: 'anchor', id, bookmark })}</span>`;
  return html`<span data-anchor="${id}" style="position: relative">${place}</span>`;
}

/** The page of an anchor in a few plain words, or nothing if it is not found. */
export function pageOf(id: string, text: (page: number) => string): Html {
  const sample = text(WIDE_PAGE);
  const around = sample.split(String(WIDE_PAGE));
  const after = around.pop() ?? '';
  const words = slot({ kind: 'page', id, before: around.join(String(WIDE_PAGE)), after });
  const box = 'position: relative; display: inline-block; white-space: nowrap';
  const room = html`<span style="visibility: hidden">${sample}</span>`;
  const shown = html`<span data-page-of="${id}" style="${OVER_PARENT}">${words}</span>`;
  return html`<span style="${box}">${room}${shown}</span>`;
}

/** A block whose whole area leads to an anchor. It is kept on one page. */
export function linkTo(id: string, content: Part): Html {
  const area = html`<span style="${OVER_PARENT}">${slot({ kind: 'link', id })}</span>`;
  return html`<div data-link="${id}" class="whole" style="position: relative">
    ${content}${area}
  </div>`;
}
