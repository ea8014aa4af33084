import { dotted } from '../../domain/basics/text/phrases';
import type { Inspection } from '../../domain/record/inspection';
import type { Report } from '../../domain/report/report';
import { t } from '../../i18n';
import { changeLines } from '../../i18n/describeChanges';
import { describeFactValue, describeLeftOut } from '../../i18n/describeFacts';
import { describeVin } from '../../i18n/describeVin';
import { replacesText } from '../correctionWords';
import type { Row } from './columns';

function signingRows(inspection: Inspection): Row[] {
  if (inspection.status === 'draft') return [];
  return [
    { name: t('common.signed'), text: inspection.record.signedAt },
    inspection.altered
      ? {
          name: t('damage.alteredFingerprint'),
          text: inspection.fingerprint,
          detail: t('damage.alteredWarning'),
        }
      : { name: t('finish.fingerprint'), text: inspection.fingerprint },
    ...(inspection.replacedAt
      ? [{ name: t('corrections.replacedTitle'), text: inspection.replacedAt }]
      : []),
  ];
}

function correctionRows({ status }: Inspection, { correction }: Report): Row[] {
  if (!correction) return [];
  return [
    {
      name: t('files.correction.replacedReport'),
      text: correction.replacesSignedAt,
      detail: replacesText(correction, status === 'signed'),
    },
    { name: t('files.correction.replacedFingerprint'), text: correction.replacesFingerprint },
    { name: t('files.correction.wholeReason'), text: correction.reason },
    ...changeLines(correction).map((text) => ({ name: t('files.correction.change'), text })),
  ];
}

function factRows(report: Report): Row[] {
  const leftOut = describeLeftOut(report);
  const rows = report.facts.map(({ fact, value, origin }) => ({
    name: t(`facts.names.${fact}`),
    text: describeFactValue(value),
    source: t(`facts.origins.${origin}`),
  }));
  const detail = report.leftOut.map(({ title }) => title).join('; ');
  return leftOut ? [...rows, { ...leftOut, detail }] : rows;
}

function vinCaveat({ vehicle }: Report): string {
  if (vehicle.nonStandard) return t('files.csv.unverifiedVin');
  const { check, sourceAlone } = describeVin(vehicle);
  return vehicle.vinCorrection ? dotted(sourceAlone, check) : '';
}

/** What the report's cover says. */
export function summaryRows(inspection: Inspection, report: Report): Row[] {
  const { vehicle, inspector, business, estimate, signoff } = report;
  const { askingPrice, stockNumber } = vehicle;
  const contacts = dotted(business.phone, business.email);
  const rows: (Row | false)[] = [
    {
      name: t('files.csv.vehicle'),
      text: dotted(vehicle.title, vehicle.fields.body.value, vehicle.fields.engine.value),
      detail: vinCaveat(report),
    },
    ...factRows(report),
    { name: t('files.csv.odometer'), figure: vehicle.odometer, unit: vehicle.odometerUnit },
    askingPrice !== null && { name: t('vehicle.askingPrice'), figure: askingPrice, unit: 'USD' },
    stockNumber !== '' && { name: t('vehicle.stockNumber'), text: stockNumber },
    { name: t('files.csv.client'), text: vehicle.clientName },
    { name: t('files.csv.location'), text: vehicle.location },
    { name: t('files.csv.inspector'), text: inspector.name, detail: inspector.credentials },
    !!(business.name || contacts) && {
      name: t('settings.business.title'),
      text: business.name,
      detail: contacts,
    },
    { name: t('files.csv.started'), text: report.createdAt },
    ...signingRows(inspection),
    ...correctionRows(inspection, report),
    {
      name: t('findings.score'),
      figure: report.score,
      text: dotted(
        t('findings.inspectedOf', report.coverage),
        t('report.score.safety', { count: report.safetyCount }),
      ),
    },
    {
      name: t('files.csv.estimate'),
      figure: estimate.pricedCount > 0 ? estimate.total : null,
      unit: 'USD',
      text: t('files.csv.priced', { priced: estimate.pricedCount, total: report.findings.length }),
    },
    {
      name: t('finish.recommendation'),
      result: signoff.recommendation && t(`findings.recommendation.${signoff.recommendation}`),
      text: signoff.reason.trim(),
    },
  ];
  return rows.filter((row) => row !== false).map((row) => ({ ...row, type: 'summary' }));
}
