import { formatDateTime } from '../../../domain/basics/text/dates';
import { dotted } from '../../../domain/basics/text/phrases';
import { odometerText, type ShownField } from '../../../domain/topics/vehicle/describeVehicle';
import { VEHICLE_FIELDS } from '../../../domain/topics/vehicle/vehicleEntries';
import { t } from '../../../i18n';
import { describeFactValue, describeLeftOut, vehicleFieldName } from '../../../i18n/describeFacts';
import { describeVin } from '../../../i18n/describeVin';
import type { Content } from '../content';
import type { Html } from '../html';
import { badge } from '../parts/badges';
import {
  type Blocks,
  bookmarked,
  chapter,
  fact,
  heading,
  inQuarters,
  textUnder,
  under,
} from '../parts/blocks';
import { gallery } from '../parts/photos';

/** A typed value that differs from the decoded one is shown beside it. */
function originText({ origin, value, fallback }: ShownField): string {
  if (origin === 'none') return '';
  const differs = fallback !== '' && fallback.toLowerCase() !== value.toLowerCase();
  return dotted(
    t(`report.vehicle.origin.${origin}`),
    differs && t('report.vehicle.decodedAs', { value: fallback }),
  );
}

function vehicleFacts({ report }: Content): Html[] {
  const { vehicle, inspector, business } = report;
  const { vin, fields, fromVin } = vehicle;
  const { verified, check, source } = describeVin(vehicle);
  const facts = [
    [t('report.vehicle.vin'), vin, dotted(source, !verified && check)],
    [t('vehicle.odometer'), odometerText(vehicle)],
    [t('vehicle.maker'), dotted(fromVin.maker, fromVin.region), t('report.vehicle.origin.vin')],
    ...VEHICLE_FIELDS.map((field) => [
      vehicleFieldName(field, report.facts),
      fields[field].value,
      originText(fields[field]),
    ]),
    [t('report.vehicle.template'), report.templateName, formatDateTime(report.createdAt)],
    [t('report.cover.client'), vehicle.clientName],
    [t('report.cover.inspector'), inspector.name, dotted(inspector.credentials, business.name)],
    [t('vehicle.location'), vehicle.location],
    [t('front.stockNumber'), vehicle.stockNumber],
  ];
  return facts.flatMap(([label = '', value, detail]) =>
    value ? [fact(label, value, detail)] : [],
  );
}

function aboutVehicle({ report }: Content): Blocks {
  const leftOut = describeLeftOut(report);
  const facts = report.facts.map(({ fact: name, value, origin }) =>
    fact(t(`facts.names.${name}`), describeFactValue(value), t(`facts.origins.${origin}`)),
  );
  return [
    ...(facts.length > 0 ? under(heading(t('facts.title')), inQuarters(facts)) : []),
    ...(leftOut ? textUnder(heading(leftOut.name), leftOut.text) : []),
  ];
}

export function vehicleChapter(content: Content): Blocks {
  const { views, vehicle } = content.report;
  const photos = views.flatMap((view) => view.photos);
  const rows = gallery(photos, content);
  const answeredLater = !!content.addendum?.fields.length;
  return [
    ...under(
      chapter(
        bookmarked('vehicle', t('report.vehicle.title')),
        vehicle.decode.statements.join(' '),
        answeredLater && badge('info', t('report.laterAnswer')),
      ),
      inQuarters(vehicleFacts(content)),
    ),
    ...aboutVehicle(content),
    ...(rows.length > 0 ? under(heading(t('photos.walk.views')), rows) : []),
  ];
}
