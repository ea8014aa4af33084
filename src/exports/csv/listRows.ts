import { formatDateTime } from '../../domain/basics/text/dates';
import { fillBlank, type LatestField } from '../../domain/report/latestLookups';
import { coveragePercent } from '../../domain/report/coverage';
import type { Summary } from '../../domain/report/summary';
import type { ShownField } from '../../domain/topics/vehicle/describeVehicle';
import { t } from '../../i18n';
import type { ReadLine } from '../../storage/inspections/readListLine';
import { sentences } from './columns';
import { type CsvRow, statusCell } from './csvFile';

export const LIST_COLUMNS = [
  'date',
  'status',
  'stock_number',
  'vin',
  'year',
  'make',
  'model',
  'odometer',
  'odometer_unit',
  'client',
  'asking_price_usd',
  'score',
  'coverage_percent',
  'safety_findings',
  'major_findings',
  'moderate_findings',
  'minor_findings',
  'estimate_usd',
  'priced_findings',
  'recommendation',
  'worst_findings',
  'note',
] as const;
export type ListRow = CsvRow<(typeof LIST_COLUMNS)[number]>;

/** "2025-06-15 10:30", which a spreadsheet reads as a date. */
export function dateCell(stamp: string): string {
  return String(stamp).slice(0, 16).replace('T', ' ');
}

export function listRow(read: ReadLine): ListRow {
  const { line, status } = read;
  const { findingCounts, estimate, recommendation, replacesSignedAt } = line;
  const { decode } = read.addendum;
  const latest = (signed: ShownField, late?: string): LatestField =>
    decode ? fillBlank(signed, late, decode) : signed;
  const year = latest(line.names.year, decode?.fields.year);
  const make = latest(line.names.make, decode?.fields.make);
  const model = latest(line.names.model, decode?.fields.model);
  return {
    status: statusCell(read),
    stock_number: line.stockNumber,
    vin: line.vin,
    year: /^[12]\d{3}$/.test(year.value) ? Number(year.value) : year.value,
    make: make.value,
    model: model.value,
    odometer: line.odometer,
    odometer_unit: line.odometer === null ? '' : line.odometerUnit,
    client: line.clientName,
    asking_price_usd: line.askingPrice,
    score: line.score,
    coverage_percent: coveragePercent(line.coverage),
    safety_findings: findingCounts.safety,
    major_findings: findingCounts.major,
    moderate_findings: findingCounts.moderate,
    minor_findings: findingCounts.minor,
    estimate_usd: estimate.pricedCount > 0 ? estimate.total : null,
    priced_findings: estimate.pricedCount,
    recommendation: recommendation && t(`findings.recommendation.${recommendation}`),
    worst_findings: line.headlines.join('; '),
    note: sentences(
      !!replacesSignedAt &&
        t(`listExport.notes.corrects.${status}`, { date: formatDateTime(replacesSignedAt) }),
      [year, make, model].some(({ origin }) => origin === 'addendum') &&
        t('listExport.notes.namedLater'),
      status === 'draft' && read.partlyLost && t('listExport.notes.partlyLost'),
    ),
  };
}

/** Its card may still say which vehicle it was. Nothing vouches for the card's figures. */
export function unreadableRow(card: Summary | null, cause: string): ListRow {
  return {
    status: t('listExport.unreadable'),
    vin: card?.vin,
    client: card?.clientName,
    note: sentences(
      card
        ? t('listExport.notes.unreadableVehicle', { title: card.title })
        : t('listExport.notes.unreadable'),
      cause,
    ),
  };
}
