import type { Flagged } from '../basics/flags';
import type { Severity } from '../basics/severity';
import type { Subject } from '../basics/subject';
import { sum } from '../basics/text/numbers';
import type { Photo } from '../topics/photos/photo';

export interface ReportPhoto extends Omit<Photo, 'sequence' | 'deleted'> {
  number: number;
  subjectTitle: string;
  sectionTitle: string;
}

export interface Finding {
  /** Its rank, from 1. */
  number: number;
  subject: Subject;
  /** The headline, which says what is wrong. */
  title: string;
  detail: string;
  note: string;
  sectionId: string;
  sectionTitle: string;
  severity: Severity;
  /** An item answered Advisory, which always counts as minor. */
  advisory: boolean;
  penalty: number;
  weight: number;
  points: number;
  estimate: number | null;
  photos: ReportPhoto[];
}

/** What every subject has in the Report. */
export interface Evidence {
  subject: Subject;
  title: string;
  sectionTitle: string;
  note: string;
  photos: ReportPhoto[];
  finding: Finding | null;
}

/** The inspector gave a tire, brake or panel a severity other than that of its figures. */
export function hasOwnSeverity({ finding, gradedSeverity }: Evidence & Partial<Flagged>): boolean {
  return !!finding && gradedSeverity !== undefined && finding.severity !== gradedSeverity;
}

export function estimateOf(findings: Finding[]): { total: number; pricedCount: number } {
  const prices = findings.map(({ estimate }) => estimate).filter((price) => price !== null);
  return { total: sum(prices), pricedCount: prices.length };
}

export function hasWork({ finding, note, photos }: Evidence): boolean {
  return !!finding || note !== '' || photos.length > 0;
}
