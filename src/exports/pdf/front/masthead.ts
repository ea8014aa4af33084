import { formatDate } from '../../../domain/basics/text/dates';
import { dotted } from '../../../domain/basics/text/phrases';
import type { Report } from '../../../domain/report/report';
import type { Logo } from '../../../domain/settings/logo';
import { t } from '../../../i18n';
import { type Html, html, type Part } from '../html';
import { vinText } from '../parts/identity';
import { glyph } from './glyphs';

/** A wordmark may be this many times as wide as it is tall. */
const WIDEST_LOGO = 4;

function logoImage({ base64, width, height }: Logo, tall: number): Html {
  const scale = Math.min(tall / height, (WIDEST_LOGO * tall) / width);
  const size = `width: ${width * scale}px; height: ${height * scale}px`;
  return html`<img style="${size}" src="data:image/jpeg;base64,${base64}" />`;
}

function initials(name: string): string {
  return (name.match(/(?:^|\s)\p{Lu}/gu) ?? []).slice(0, 2).join('').replace(/\s/g, '');
}

function dateline(title: string, { vehicle, createdAt }: Report): Html {
  const client: Part =
    vehicle.clientName && html`${t('front.for')} <b>${vehicle.clientName}</b> · `;
  const inspected = t('front.inspected', { date: formatDate(createdAt) });
  return html`<div class="dateline line">
    <h3>${title}</h3>
    <p class="grow muted two-lines">${client}${dotted(inspected, vehicle.location)}</p>
  </div>`;
}

/** The business, or failing that the inspector. Initials stand in for a logo. */
export function masthead(title: string, report: Report): Html {
  const { business, inspector } = report;
  const name = business.name || inspector.name;
  const byline = dotted(name !== inspector.name && inspector.name, inspector.credentials);
  const emblem = business.logo ? logoImage(business.logo, 34) : initials(name) || glyph('list', 24);
  return html`${dateline(title, report)}
    <div class="letterhead line">
      <div class="emblem">${emblem}</div>
      <div class="grow">
        <p class="two-lines"><b>${name || t('front.noBusiness')}</b></p>
        <p class="fine two-lines">${byline}</p>
      </div>
      <div class="contact">
        ${business.phone && html`<p><b>${business.phone}</b></p>`}
        <p class="fine">${business.email}</p>
      </div>
    </div>`;
}

export function runningHeader({ business, inspector, vehicle }: Report): Html {
  const name = business.name || inspector.name || t('front.noBusiness');
  // The footer has the VIN, but its font may lack the letters of a non-standard one.
  const vin = vehicle.nonStandard && html`<span class="muted">${vinText(vehicle)}</span>`;
  return html`<header class="running-head line">
    ${business.logo && logoImage(business.logo, 22)}
    <b class="grow one-line">${name}</b>
    <span class="muted one-line">${vehicle.title}</span>${vin}
  </header>`;
}
