import type { Evidence } from '../findings/finding';
import type { Flag } from '../findings/flags';
import type { Subject } from '../inspection/subject';
import type { ReportPhoto } from '../photos/photo';
import type { Report, ReportSection } from './report';

export function flaggableSubjects(report: Report): (Evidence & { flags: Flag[] })[] {
  return [...report.tires.tires, ...report.brakes, ...(report.paint?.panels ?? [])];
}

/** Every subject, in report order. */
export function allSubjects(report: Report): Evidence[] {
  return [
    ...report.views,
    ...report.sections.flatMap((section) => section.items),
    ...flaggableSubjects(report),
    ...report.pins,
    report.scan,
  ];
}

export function findSubject(report: Report, subject: Subject): Evidence | null {
  return allSubjects(report).find((evidence) => evidence.subject === subject) ?? null;
}

export function sectionHolding(report: Report, subject: Subject): ReportSection | undefined {
  return report.sections.find(({ items }) => items.some((item) => item.subject === subject));
}

export function coverPhoto(report: Report): ReportPhoto | null {
  return report.views.flatMap((view) => view.photos)[0] ?? null;
}
