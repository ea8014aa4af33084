import { FACT_NAMES, FACT_VALUE_NAMES } from '../basics/factNames';
import { formatDateTime } from '../basics/text/dates';
import { formatDollars, formatScore } from '../basics/text/numbers';
import { dotted } from '../basics/text/phrases';
import { thresholdText } from '../basics/tread';
import { RECOMMENDATION_NAMES } from '../topics/signoff/signoff';
import { odometerText, type Vehicle } from '../topics/vehicle/describeVehicle';
import type { VehicleField } from '../topics/vehicle/vehicleEntries';
import { allStated, stated, type Statements } from '../inspection/baseline';
import type { Report } from './report';

const FIELDS: [VehicleField, string][] = [
  ['year', 'Year'],
  ['make', 'Make'],
  ['model', 'Model'],
  ['body', 'Body style'],
  ['engine', 'Engine or motor'],
];
const VIN_SOURCES = { scan: 'scanned', ocr: 'read from a photo', typed: 'typed' };
const FACT_ORIGINS = { chosen: '', lookup: ' (from the lookup)', assumed: ' (assumed)' };
const UNANSWERED = { none: '', done: '', queued: 'pending', failed: 'failed' };
/** With its length, the end of a picture file tells it from another. */
const LOGO_TAIL = 64;

function vehicleStatements(vehicle: Vehicle): Statements[] {
  const { vinSource, vinCorrection, nonStandard, askingPrice, odometer } = vehicle;
  const vinEntry = dotted(
    VIN_SOURCES[vinSource],
    vinCorrection && 'corrected',
    nonStandard && 'non-standard',
  );
  return [
    stated('vin', 'VIN', vehicle.vin),
    stated('vinEntry', 'VIN entry', vinEntry, [vinSource, vinCorrection, nonStandard]),
    ...FIELDS.map(([field, label]) => {
      const { value, origin } = vehicle.fields[field];
      const typed = origin === 'edited';
      return stated(field, label, typed ? `${value} (typed)` : value, [value, typed]);
    }),
    stated('odometer', 'Odometer', odometerText(vehicle), [odometer, vehicle.odometerUnit]),
    stated('client', 'Client', vehicle.clientName),
    stated('location', 'Location', vehicle.location),
    stated(
      'price',
      'Asking price',
      askingPrice !== null && formatDollars(askingPrice),
      askingPrice,
    ),
    stated('stock', 'Stock or job number', vehicle.stockNumber),
  ];
}

function checklistStatements({
  facts,
  leftOut,
  tires,
  limits,
  templateName,
}: Report): Statements[] {
  const ruledOut = leftOut.map(({ subject }) => subject).sort();
  const dual = tires.some(({ position }) => position.endsWith('-inner'));
  const { treadThreshold } = limits;
  return [
    ...facts.map(({ fact, value, origin }) => {
      const text = FACT_VALUE_NAMES[value] + FACT_ORIGINS[origin];
      return stated(`fact:${fact}`, FACT_NAMES[fact], text, [value, origin]);
    }),
    stated('dual', FACT_NAMES.rearTires, FACT_VALUE_NAMES[dual ? 'dual' : 'single'], dual),
    stated('template', 'Checklist', templateName),
    stated('leftOut', 'Items that don’t apply', String(ruledOut.length), ruledOut),
    stated('threshold', 'Tread threshold', thresholdText(treadThreshold), treadThreshold.mm),
  ];
}

function lookupStatements({ vehicle: { decode }, recalls }: Report): Statements[] {
  const fetched = (at: string | null): string | null => at && `fetched ${formatDateTime(at)}`;
  const campaigns = [...recalls.campaigns, ...recalls.similar].map(({ campaign }) => campaign);
  return [
    stated('decode', 'VIN lookup', fetched(decode.fetchedAt) ?? UNANSWERED[decode.state], [
      decode.fetchedAt ?? decode.state,
    ]),
    stated('recalls', 'Recalls', dotted(recalls.headline, fetched(recalls.fetchedAt)), [
      recalls.state,
      recalls.fetchedAt,
      recalls.searched,
      recalls.chosenModel,
      campaigns.sort(),
    ]),
  ];
}

function inspectorStatements({ inspector, business }: Report): Statements[] {
  const logo = business.logo?.base64;
  return [
    stated('inspector', 'Inspector', inspector.name),
    stated('credentials', 'Inspector’s credentials', inspector.credentials),
    stated('business', 'Business', business.name),
    stated('phone', 'Business phone', business.phone),
    stated('email', 'Business email', business.email),
    stated('terms', 'Terms', business.terms),
    stated('logo', 'Logo', logo && 'a picture', [logo?.length, logo?.slice(-LOGO_TAIL)]),
  ];
}

/** What the report says of the inspection as a whole, the weightiest first. */
export function coverStatements(report: Report): Statements {
  const { score } = report;
  const { recommendation: advice, reason } = report.signoff;
  return allStated([
    stated('recommendation', 'Recommendation', advice && RECOMMENDATION_NAMES[advice], advice),
    stated('score', 'Score', formatScore(score), score),
    ...vehicleStatements(report.vehicle),
    stated('reason', 'Reason for the recommendation', reason.trim()),
    ...lookupStatements(report),
    ...checklistStatements(report),
    ...inspectorStatements(report),
  ]);
}
