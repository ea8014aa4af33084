import type { Report } from '../../domain/report/report';
import { type Html, html } from './html';
import { logo } from './parts/icons';
import { vinText } from './parts/identity';
import { STYLES } from './styles';

/** The running header is printed once, on a page of its own, for `stampPages` to repeat. */
export function printableDocument({ vehicle }: Report, pages: Html[]): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="format-detection" content="telephone=no" />
        ${STYLES}
      </head>
      <body>
        <header class="running line">
          ${logo(20)}<b class="grow one-line">${vehicle.title}</b>
          <span class="muted">${vinText(vehicle)}</span>
        </header>
        ${pages}
      </body>
    </html>`.text;
}
