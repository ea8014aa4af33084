import type { SectionRole } from '../templates/template';
import { hasWork } from './finding';
import { measuredOf } from './itemTexts';
import type { Report, ReportItem } from './report';
import type { ScoreLine } from './scoreSheet';
import { type ReportWheel, wheelStatus } from './wheelStatus';

/** A role's own line, and that of the codes, have none. */
export function itemsUnder({ sections }: Report, { id }: ScoreLine): ReportItem[] {
  return sections.find((section) => section.id === id)?.items ?? [];
}

/** The line that trouble codes get once one of them is a finding. */
export function isLineOfCodes({ codes }: Report, { id }: ScoreLine): boolean {
  return codes.some(({ finding }) => finding?.sectionId === id);
}

/** It holds nothing but its result, if that. */
export function isBare(item: ReportItem): boolean {
  return measuredOf(item) === '' && !hasWork(item);
}

export function isWheelRecorded(wheel: ReportWheel): boolean {
  const aside =
    'dot' in wheel ? wheel.dot !== '' : wheel.padNotVisible || wheel.rotorMinMm !== null;
  return aside || hasWork(wheel) || wheelStatus(wheel) !== 'notInspected';
}

function isSurveyBegun(report: Report, role: SectionRole): boolean {
  if (role !== 'body') return report[role].some(isWheelRecorded);
  return !!report.paint?.panels.some((panel) => panel.microns !== null || hasWork(panel));
}

/** Nothing in it was inspected, and it holds no finding, figure, note or photo either. */
export function isUntouched(report: Report, line: ScoreLine): boolean {
  return (
    line.inspected + line.findingCount === 0 &&
    itemsUnder(report, line).every(isBare) &&
    !(line.role && isSurveyBegun(report, line.role))
  );
}
