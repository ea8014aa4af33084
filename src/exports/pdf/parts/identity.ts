import { formatDate } from '../../../domain/basics/text/dates';
import { dotted } from '../../../domain/basics/text/phrases';
import type { Report } from '../../../domain/report/report';
import { odometerText, type Vehicle } from '../../../domain/topics/vehicle/describeVehicle';
import { t } from '../../../i18n';
import { describeFacts } from '../../../i18n/describeFacts';
import { describeVin } from '../../../i18n/describeVin';
import { type Html, html } from '../html';
import { badge } from './badges';
import { logo } from './icons';

/** About as many characters as fit one line at the title's full size. */
const SHORT_TITLE = 28;

export function vinText({ vin }: Vehicle): string {
  return vin ? t('report.vin', { vin }) : t('report.noVin');
}

export function banner(title: string, { createdAt }: Report): Html {
  return html`<div class="banner line">
    ${logo(30)}<b class="grow">${title}</b><span>${formatDate(createdAt)}</span>
  </div>`;
}

function vinStanding(vehicle: Vehicle): Html {
  const { verified, check, sourceAlone } = describeVin(vehicle);
  return html`<div style="padding-top: 5px">
    ${[badge(verified ? 'pass' : 'advisory', check), badge('info', sourceAlone)]}
  </div>`;
}

export function identity({ vehicle, facts, leftOut }: Report): Html {
  const { title, vin, fields } = vehicle;
  // The inspector may have corrected the lookup's body.
  const superseded =
    fields.body.origin === 'fetched' &&
    facts.some((known) => known.fact === 'body' && known.origin === 'chosen');
  const count = leftOut.length;
  const about = dotted(describeFacts(facts), count > 0 && t('facts.leftOut', { count }));
  return html`<h1 class="two-lines ${title.length > SHORT_TITLE && 'long'}">${title}</h1>
    <p class="muted one-line" style="font-size: 14px">
      ${dotted(vinText(vehicle), odometerText(vehicle), !superseded && fields.body.value, fields.engine.value)}
    </p>
    ${about && html`<p class="small one-line">${about}</p>`} ${vin && vinStanding(vehicle)}`;
}
