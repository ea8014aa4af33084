import type { Report } from '../../domain/report/report';
import { runningHeader } from './front/masthead';
import { FRONT_STYLES } from './front/styles';
import { type Html, html } from './html';
import { STYLES } from './styles';

/** The running header is printed once, on a page of its own, for `stampPages` to repeat. */
export function printableDocument(report: Report, pages: Html[]): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="format-detection" content="telephone=no" />
        ${STYLES}${FRONT_STYLES}
      </head>
      <body>
        ${runningHeader(report)} ${pages}
      </body>
    </html>`.text;
}
