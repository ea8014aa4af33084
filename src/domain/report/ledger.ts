import { z } from 'zod';
import type { Evidence, Fault, Finding } from '../findings/finding';
import type { Remarks } from '../findings/remarks';
import { DEFAULT_PENALTIES, SEVERITIES, severitySchema } from '../findings/severity';
import type { Subject } from '../inspection/subject';
import { type Album, albumOf } from '../photos/album';
import type { Photo, ReportPhoto } from '../photos/photo';
import { type SectionRole, sectionRoleSchema } from '../templates/template';
import { roundTo } from '../text/numbers';

/** One line of the score's breakdown. */
export const scoreLineSchema = z.object({
  id: z.string(),
  title: z.string(),
  role: sectionRoleSchema.nullable(),
  weight: z.number(),
  inspected: z.number(),
  total: z.number(),
  findingCount: z.number(),
  worst: severitySchema.nullable(),
  penalties: z.number(),
  points: z.number(),
});
export type ScoreLine = z.infer<typeof scoreLineSchema>;

const ROLE_TITLES: Record<SectionRole, string> = { body: 'Body', tires: 'Tires', brakes: 'Brakes' };

export function weigh(penalty: number, weight: number): number {
  return roundTo(penalty * weight, 4);
}

/** Numbers findings and photos and keeps the totals, as subjects are filed in report order. */
export class Ledger {
  readonly lines: ScoreLine[] = [];
  readonly findings: Finding[] = [];
  readonly photos: ReportPhoto[] = [];
  private readonly album: Album;

  constructor(photos: Photo[]) {
    this.album = albumOf(photos);
  }

  addLine({
    id,
    title,
    role,
    weight,
  }: Pick<ScoreLine, 'id' | 'title' | 'role' | 'weight'>): ScoreLine {
    const totals = { inspected: 0, total: 0, findingCount: 0, penalties: 0, points: 0 };
    const line = { id, title, role, weight, worst: null, ...totals };
    this.lines.push(line);
    return line;
  }

  /** With no section in the role, it gets a line of its own at weight 1. */
  lineFor(role: SectionRole): ScoreLine {
    return (
      this.lines.find((line) => line.role === role) ??
      this.addLine({ id: `role-${role}`, title: ROLE_TITLES[role], role, weight: 1 })
    );
  }

  cover(line: ScoreLine, inspected: boolean): void {
    line.total += 1;
    if (inspected) line.inspected += 1;
  }

  filePhotos(subject: Subject, title: string, sectionTitle: string): ReportPhoto[] {
    const photos = this.album.numbered(subject, this.photos.length + 1, title, sectionTitle);
    if (photos.length > 0) this.photos.push(...photos);
    return photos;
  }

  fileUnscored(subject: Subject, title: string, sectionTitle: string): Evidence {
    const photos = this.filePhotos(subject, title, sectionTitle);
    return { subject, title, sectionTitle, note: '', photos, finding: null };
  }

  file(
    subject: Subject,
    title: string,
    line: ScoreLine,
    remarks: Remarks,
    fault: Fault | null,
  ): Evidence {
    const evidence = this.fileUnscored(subject, title, line.title);
    evidence.note = remarks.note.trim();
    if (fault) evidence.finding = this.charge(evidence, line, fault, remarks.estimate);
    return evidence;
  }

  charge(
    { subject, title, note, photos }: Evidence,
    line: ScoreLine,
    { severity, detail, problem, advisory = false, penalties = DEFAULT_PENALTIES }: Fault,
    estimate: number | null,
  ): Finding {
    const penalty = penalties[severity];
    line.findingCount += 1;
    line.penalties = roundTo(line.penalties + penalty, 4);
    line.points = weigh(line.penalties, line.weight);
    if (!line.worst || SEVERITIES.indexOf(severity) > SEVERITIES.indexOf(line.worst)) {
      line.worst = severity;
    }
    const finding = {
      number: this.findings.length + 1,
      subject,
      title: problem ? `${title}: ${problem.toLowerCase()}` : title,
      detail,
      note,
      sectionId: line.id,
      sectionTitle: line.title,
      severity,
      advisory,
      penalty,
      weight: line.weight,
      points: weigh(penalty, line.weight),
      estimate,
      photos,
    };
    this.findings.push(finding);
    return finding;
  }
}
