import type { Subject } from '../basics/subject';
import type { Evidence, Finding, ReportPhoto } from '../report/finding';
import type {
  CodeEvidence,
  Report,
  ReportBrake,
  ReportPaint,
  ReportPanel,
  ReportPin,
  ReportQuestion,
  ReportScan,
  ReportTire,
  SignedItem,
} from '../report/report';
import type { ScoreLine } from '../report/scoreSheet';
import { sectionIconSchema } from '../templates/template';

type Unlinked<Part> = Omit<Part, 'photos' | 'finding'>;

interface StoredSubjects {
  views: Unlinked<Evidence>[];
  questions: Unlinked<ReportQuestion>[];
  sections: (ScoreLine & { icon: string; items: Unlinked<SignedItem>[] })[];
  tires: Unlinked<ReportTire>[];
  brakes: Unlinked<ReportBrake>[];
  paint: (Omit<ReportPaint, 'panels'> & { panels: Unlinked<ReportPanel>[] }) | null;
  pins: Unlinked<ReportPin>[];
  scan: Unlinked<ReportScan>;
  codes: Unlinked<CodeEvidence>[];
  findings: Unlinked<Finding>[];
}

/** Today's Report with each photo and finding in one place only, as a record holds them. */
export type UnlinkedReport = Omit<Report, keyof StoredSubjects> & StoredSubjects;

/** Gives each subject its photos and its finding. */
export function linkReport(stored: UnlinkedReport): Report {
  const shelves = new Map<Subject, ReportPhoto[]>();
  const photosOf = (subject: Subject): ReportPhoto[] => shelves.get(subject) ?? [];
  for (const photo of stored.photos)
    shelves.set(photo.subject, [...photosOf(photo.subject), photo]);
  const findings = stored.findings.map((finding) => ({
    ...finding,
    photos: photosOf(finding.subject),
  }));
  const bySubject = new Map(findings.map((finding) => [finding.subject, finding]));
  const link = <Part extends Unlinked<Evidence>>(part: Part): Part & Evidence => ({
    ...part,
    photos: photosOf(part.subject),
    finding: bySubject.get(part.subject) ?? null,
  });
  return {
    ...stored,
    findings,
    views: stored.views.map(link),
    questions: stored.questions.map(link),
    sections: stored.sections.map((section) => ({
      ...section,
      // An icon is decoration, so one that this release lacks costs nothing else.
      icon: sectionIconSchema.catch('list').parse(section.icon),
      items: section.items.map(link),
    })),
    tires: stored.tires.map(link),
    brakes: stored.brakes.map(link),
    paint: stored.paint && { ...stored.paint, panels: stored.paint.panels.map(link) },
    pins: stored.pins.map(link).filter((pin): pin is ReportPin => pin.finding !== null),
    scan: link(stored.scan),
    codes: stored.codes.map(link),
  };
}
