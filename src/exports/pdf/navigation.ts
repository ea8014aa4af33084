import { type Html, html, type Part } from './html';

/** Goes inside a heading, which `pageOf` and `linkTo` then lead to. With a title it is a bookmark. */
export function anchor(id: string, bookmark = ''): Html {
  return html`<span data-anchor="${id}" data-bookmark="${bookmark}"></span>`;
}

/**
 * The page of an anchor in a few plain words, or nothing if it is not found. It takes the room of
 * a two-digit page at the size of the text around it, and is stamped there in the muted ink.
 */
export function pageOf(id: string, text: (page: number) => string): Html {
  return html`<span data-page-of="${id}" style="visibility: hidden">${text(88)}</span>`;
}

/** A block whose whole area leads to an anchor. It is kept on one page. */
export function linkTo(id: string, content: Part): Html {
  return html`<div data-link="${id}" style="position: relative">${content}</div>`;
}
