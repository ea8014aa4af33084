import { idOf, type Subject } from '../basics/subject';
import { traitsOf } from '../templates/vehicleClasses';
import type { ViewGuide } from '../templates/views';
import type { Evidence } from './finding';
import type { Report } from './report';
import { findSubject } from './subjects';

/** One place on a walk with the camera. */
export interface WalkStop extends Evidence {
  guide?: ViewGuide;
}

export function hasPhoto({ photos }: Pick<Evidence, 'photos'>): boolean {
  return photos.length > 0;
}

/** The standard views, in walking order. */
export function viewStops(report: Report): WalkStop[] {
  const { views } = traitsOf(report);
  return report.views.flatMap((view) => {
    const guide = views[idOf(view.subject)]?.guide;
    return guide ? { ...view, guide } : [];
  });
}

/** Worst first. */
export function unphotographedFindings({ findings }: Report): Subject[] {
  return findings.filter((finding) => !hasPhoto(finding)).map(({ subject }) => subject);
}

/** Each goes by its finding's headline. */
export function findingStops(report: Report, subjects: Subject[]): WalkStop[] {
  return subjects.flatMap((subject) => {
    const evidence = findSubject(report, subject);
    return evidence?.finding ? { ...evidence, title: evidence.finding.title } : [];
  });
}

export function stopsAhead(stops: WalkStop[], skipped: Subject[]): WalkStop[] {
  return stops.filter((stop) => !hasPhoto(stop) && !skipped.includes(stop.subject));
}

/** The vehicle photos come first, until they are taken or skipped or the checklist is begun. */
export function photosComeNext(report: Report, skipped: boolean): boolean {
  return !skipped && report.coverage.inspected === 0 && !viewStops(report).every(hasPhoto);
}
