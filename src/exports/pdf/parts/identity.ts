import { formatDollars } from '../../../domain/basics/text/numbers';
import { dotted } from '../../../domain/basics/text/phrases';
import type { Size } from '../../../domain/drawings/paths';
import { odometerFinding } from '../../../domain/report/frontPage';
import type { Report } from '../../../domain/report/report';
import { coverPhoto } from '../../../domain/report/subjects';
import { odometerText, type Vehicle } from '../../../domain/topics/vehicle/describeVehicle';
import { t } from '../../../i18n';
import { describeFacts, describeFactValue } from '../../../i18n/describeFacts';
import { describeVin } from '../../../i18n/describeVin';
import type { Content } from '../content';
import { type Html, html, type Part } from '../html';
import { badge } from './badges';
import { pictureBox, pictureLayers } from './photos';

/** About as many characters as fit one line at the title's full size. */
const SHORT_TITLE = 26;
/** With no findings to list, the photo takes their room. */
const LARGE_PHOTO = { width: 340, height: 240 };

export function vinText({ vin }: Vehicle): string {
  return vin ? t('report.vin', { vin }) : t('report.noVin');
}

function vinLine(vehicle: Vehicle): Html {
  const { verified, check, sourceAlone } = describeVin(vehicle);
  const standing = [
    badge(verified ? 'pass' : 'advisory', check),
    html`<span class="small">${sourceAlone}</span>`,
  ];
  return html`<div class="vin">
    <span class="muted">${vinText(vehicle)}</span>${vehicle.vin && standing}
  </div>`;
}

function description({ vehicle: { fields }, facts }: Report): Html {
  // The inspector may have corrected the lookup's body.
  const superseded =
    fields.body.origin === 'fetched' &&
    facts.some((known) => known.fact === 'body' && known.origin === 'chosen');
  const body = superseded ? '' : fields.body.value;
  const unsaid = facts.filter(({ value }) => !body.split('/').includes(describeFactValue(value)));
  return html`<p class="one-line">
      <b>${dotted(body, fields.engine.value)}</b>
    </p>
    <p class="small">${describeFacts(unsaid)}</p>`;
}

function particular(label: string, value: string, aside: Part = ''): Part {
  return (
    value &&
    html`<div>
      <p class="label one-line">${label}</p>
      <div class="line"><b class="one-line" style="flex: 0 1 auto">${value}</b>${aside}</div>
    </div>`
  );
}

function particulars(report: Report): Html {
  const { vehicle } = report;
  const doubt = odometerFinding(report);
  const price = vehicle.askingPrice === null ? '' : formatDollars(vehicle.askingPrice);
  return html`<div class="particulars">
    ${particular(
      t('vehicle.odometer'),
      odometerText(vehicle) || t('report.notRecorded'),
      doubt && badge('fail', t('front.seeFinding', { number: doubt.number })),
    )}
    ${particular(t('front.askingPrice'), price)}
    ${particular(t('front.stockNumber'), vehicle.stockNumber)}
  </div>`;
}

/** The vehicle and its facts, beside its photo. Long names print in full under Vehicle. */
export function identity({ report, pictures }: Content, size: Size, modest = false): Html {
  const { vehicle } = report;
  const photo = coverPhoto(report);
  // Cropping an upright photo to this wide box would cut off most of the vehicle.
  const fit = photo && photo.width > photo.height ? 'cover' : 'contain';
  return html`<div class="subject">
    <div class="words">
      <h1 class="two-lines ${(modest || vehicle.title.length > SHORT_TITLE) && 'modest'}">
        ${vehicle.title}
      </h1>
      ${description(report)}${vinLine(vehicle)}${particulars(report)}
    </div>
    ${photo && pictureBox(report.findings.length > 0 ? size : LARGE_PHOTO, pictureLayers(photo, pictures, fit))}
  </div>`;
}
