import { type Subject, SUBJECT_KINDS, type SubjectKind } from '../basics/subject';
import type { DrawingId } from '../drawings/drawings';
import type { SectionRole } from '../templates/template';
import type { Evidence, ReportPhoto } from './finding';
import type { Report, ReportPin, ReportSection } from './report';

const SUBJECTS: Record<SubjectKind, (report: Report) => Evidence[]> = {
  view: ({ views }) => views,
  question: ({ questions }) => questions,
  item: ({ sections }) => sections.flatMap(({ items }) => items),
  tire: ({ tires }) => tires,
  brake: ({ brakes }) => brakes,
  panel: ({ paint }) => paint?.panels ?? [],
  pin: ({ pins }) => pins,
  scan: ({ scan }) => [scan],
  code: ({ codes }) => codes,
};

/** Every subject, in report order. */
export function allSubjects(report: Report): Evidence[] {
  return SUBJECT_KINDS.flatMap((kind) => SUBJECTS[kind](report));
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

export function pinsOn({ pins }: Pick<Report, 'pins'>, drawing: DrawingId): ReportPin[] {
  return pins.filter((pin) => pin.drawing === drawing);
}

/** What a finding on this subject would be weighted by. */
export function weightOf({ breakdown }: Report, { finding, sectionTitle }: Evidence): number {
  return (
    (finding ?? breakdown.find(({ role, title }) => role && title === sectionTitle))?.weight ?? 1
  );
}

/** The safety findings of the section that holds the role. */
export function safetyCountUnder({ breakdown, findings }: Report, role: SectionRole): number {
  const line = breakdown.find((held) => held.role === role);
  return findings.filter(
    ({ severity, sectionId }) => severity === 'safety' && sectionId === line?.id,
  ).length;
}
