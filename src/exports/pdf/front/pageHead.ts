import type { Size } from '../../../domain/drawings/paths';
import type { Content } from '../content';
import { type Html, html } from '../html';
import { isLong } from '../parts/blocks';
import { identity } from '../parts/identity';
import { recordNotices } from '../parts/warnings';
import { masthead } from './masthead';

/** The top of page 1. On a crowded page it tightens, to leave the findings their room. */
export function pageHead(title: string, content: Content, photo: Size, modest = false): Html {
  const notices = recordNotices(content);
  const crowded = notices.length + Number(isLong(content.report.signoff.reason)) > 1;
  return html`<div class="${crowded && 'crowded'}">
    ${masthead(title, content.report)}${notices}${identity(content, photo, modest || crowded)}
  </div>`;
}
