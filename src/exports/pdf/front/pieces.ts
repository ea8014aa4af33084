import { t } from '../../../i18n';
import { type Html, html, type Part } from '../html';
import { pageOf } from '../navigation';

/** A heading over a rule. */
export function topline(title: string, aside: Part = ''): Html {
  return html`<div class="topline line">
    <h3 class="grow">${title}</h3>
    <p class="small">${aside}</p>
  </div>`;
}

export function majorTopline(title: Part, aside: Part, ruled = true): Html {
  return html`<div class="topline major line" style="${!ruled && 'border: 0; padding: 0'}">
    <h2>${title}</h2>
    <p class="small grow one-line" style="text-align: right">${aside}</p>
  </div>`;
}

/** Two grey lines at most, for the foot of page 1. */
export function strip(sign: Html, title: Part, detail: Part = ''): Html {
  return html`<div class="strip line">
    <span class="muted">${sign}</span>
    <p class="grow two-lines"><b>${title}</b> ${detail}</p>
  </div>`;
}

export function shortPage(id: string): Html {
  return html`<span class="small">${pageOf(id, (page) => t('front.pages.short', { page }))}</span>`;
}
