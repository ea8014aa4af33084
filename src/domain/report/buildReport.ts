import { reportBrakes } from '../brakes/reportBrakes';
import { reportScan } from '../codes/reportScan';
import type { Draft } from '../inspection/draft';
import { entriesOfKind, entryOrBlank } from '../inspection/entries';
import { prepareItem, type ReportItem, reportItem } from '../items/reportItem';
import { reportRecalls } from '../lookups/reportRecalls';
import { reportPaint } from '../paint/reportPaint';
import { reportPins } from '../pins/reportPins';
import { remembered } from '../remembered';
import type { Settings } from '../settings/settings';
import type { TemplateSection } from '../templates/template';
import { roundTo } from '../text/numbers';
import { reportTires } from '../tires/reportTires';
import { describeVehicle } from '../vehicle/describeVehicle';
import { vehicleViews } from '../vehicle/views';
import { Ledger } from './ledger';
import type { Report, ReportSection } from './report';

const preparedItems = remembered((section: TemplateSection) => section.items.map(prepareItem));

/** Each section is read out last, once its line has the tires, brakes, paint and pins too. */
function fileSections({ template, entries }: Draft, ledger: Ledger): (() => ReportSection)[] {
  const oneOffs = entriesOfKind(entries, 'added')
    .map(([, added]) => added)
    .sort((a, b) => a.item.order - b.item.order);
  return template.sections.map((section) => {
    const line = ledger.addLine(section);
    const items: ReportItem[] = [];
    for (const item of preparedItems(section)) {
      items.push(reportItem(item, entries, ledger, line, false));
    }
    for (const { sectionId, item } of oneOffs) {
      if (sectionId === section.id)
        items.push(reportItem(prepareItem(item), entries, ledger, line, true));
    }
    return () => ({ ...line, icon: section.icon, items });
  });
}

function sum(values: number[]): number {
  return roundTo(
    values.reduce((total, value) => total + value, 0),
    4,
  );
}

type Totals = Pick<Report, 'coverage' | 'pointsOff' | 'score' | 'safetyCount' | 'estimate'>;

function totals({ lines, findings }: Ledger): Totals {
  const inspected = sum(lines.map((line) => line.inspected));
  const pointsOff = sum(lines.map((line) => line.points));
  const estimates = findings.map(({ estimate }) => estimate).filter((price) => price !== null);
  const anythingRecorded = inspected > 0 || findings.length > 0;
  return {
    coverage: { inspected, total: sum(lines.map((line) => line.total)) },
    pointsOff,
    score: anythingRecorded ? roundTo(Math.max(0, sum([100, -pointsOff])), 1) : null,
    safetyCount: findings.filter((finding) => finding.severity === 'safety').length,
    estimate: { total: sum(estimates), pricedCount: estimates.length },
  };
}

export function buildReport(draft: Draft, settings: Settings): Report {
  const { template, entries } = draft;
  const ledger = new Ledger(draft.photos);
  // The order of these calls is the report order, which numbers findings and photos.
  const subjects = {
    views: vehicleViews(template.vehicleClass).map(([id, name]) =>
      ledger.fileUnscored(`view:${id}`, name, 'Vehicle'),
    ),
    sections: fileSections(draft, ledger),
    tires: reportTires(draft, settings, ledger),
    brakes: reportBrakes(draft, ledger),
    paint: reportPaint(draft, ledger),
    pins: reportPins(draft, ledger),
    scan: reportScan(draft, ledger),
  };
  return {
    inspectionId: draft.id,
    createdAt: draft.createdAt,
    templateName: template.name,
    vehicleClass: template.vehicleClass,
    inspector: {
      name: settings.inspectorName.trim(),
      credentials: settings.inspectorCredentials.trim(),
    },
    vehicle: describeVehicle(draft),
    ...subjects,
    sections: subjects.sections.map((readOut) => readOut()),
    recalls: reportRecalls(entryOrBlank(entries, 'recalls')),
    findings: ledger.findings,
    photos: ledger.photos,
    breakdown: ledger.lines,
    ...totals(ledger),
    signoff: entryOrBlank(entries, 'signoff'),
  };
}
