import type { Coverage, Fault } from '../basics/assessment';
import { type Cause, titleFor } from '../basics/facts';
import type { Limits } from '../basics/limits';
import { printedNote } from '../basics/remarks';
import { isWorse, type Severity } from '../basics/severity';
import type { Subject } from '../basics/subject';
import { roundTo } from '../basics/text/numbers';
import type { Draft } from '../inspection/draft';
import type { SubjectGroup } from '../inspection/subjectKinds';
import { factsOf } from '../inspection/vehicleFacts';
import type { SectionRole } from '../templates/template';
import { type Album, albumOf, NO_PHOTOS } from './album';
import type { Evidence, Finding, ReportPhoto } from './finding';
import { headline } from './headline';
import { inPrintOrder, type Placed } from './printOrder';
import { byRank } from './ranking';

/** One line of the score's breakdown. */
export interface ScoreLine extends Coverage {
  id: string;
  title: string;
  role: SectionRole | null;
  weight: number;
  findingCount: number;
  worst: Severity | null;
  penalties: number;
  points: number;
}

/** An item of the template that this vehicle does not have. */
export interface LeftOutItem {
  subject: Subject<'item'>;
  title: string;
  sectionId: string;
  sectionTitle: string;
  cause: Cause;
}

const ROLE_TITLES: Record<SectionRole, [usual: string, ifTaken: string]> = {
  body: ['Body', 'Paint and damage'],
  tires: ['Tires', 'Tread and tire age'],
  brakes: ['Brakes', 'Brake wear'],
};

export function weigh(penalty: number, weight: number): number {
  return roundTo(penalty * weight, 4);
}

function blankLine({
  id,
  title,
  role,
  weight,
}: Pick<ScoreLine, 'id' | 'title' | 'role' | 'weight'>): ScoreLine {
  const totals = { inspected: 0, total: 0, findingCount: 0, penalties: 0, points: 0 };
  return { id, title, role, weight, worst: null, ...totals };
}

/** Charges findings and keeps the totals as subjects are filed, then numbers findings and photos. */
export class ScoreSheet {
  readonly lines: ScoreLine[];
  readonly findings: Finding[] = [];
  readonly leftOut: LeftOutItem[] = [];
  private readonly filled = new Set<ScoreLine>();
  private readonly photographed: Placed[] = [];
  private readonly album: Album;

  constructor(
    draft: Draft,
    private readonly limits: Limits,
  ) {
    this.lines = draft.template.sections.map((section) =>
      blankLine({ ...section, title: titleFor(section, factsOf(draft)) }),
    );
    this.album = albumOf(draft.photos);
  }

  file<Result>({
    under,
    subjects,
    coverage,
    leftOut = [],
  }: SubjectGroup<Result>): (Result & Evidence)[] {
    const line = this.lineFor(under);
    if ('heading' in under && subjects.some(({ fault }) => fault)) this.lines.push(line);
    for (const item of leftOut)
      this.leftOut.push({ ...item, sectionId: line.id, sectionTitle: line.title });
    if (subjects.length > 0) this.filled.add(line);
    line.inspected += coverage?.inspected ?? 0;
    line.total += coverage?.total ?? 0;
    return subjects.map((assessment) => {
      const { subject, title, result, remarks, fault } = assessment;
      const note = remarks ? printedNote(remarks, !!fault) : '';
      const evidence: Evidence = {
        subject,
        title,
        sectionTitle: line.title,
        note,
        photos: NO_PHOTOS,
        finding: null,
      };
      if (this.album.has(subject)) this.photographed.push({ evidence, line });
      if (fault) {
        const headed = { ...evidence, title: headline(assessment, fault, note) };
        evidence.finding = this.charge(headed, line, fault, remarks?.estimate ?? null);
      }
      return Object.assign(evidence, result);
    });
  }

  /** Numbers the findings, once all are filed. */
  rankedFindings(): Finding[] {
    this.findings.sort(byRank).forEach((finding, index) => (finding.number = index + 1));
    return this.findings;
  }

  /** Gives each subject its photos, once the findings are ranked. */
  numberedPhotos(): ReportPhoto[] {
    const all: ReportPhoto[] = [];
    for (const evidence of inPrintOrder(this.photographed, this.lines)) {
      const { subject, title, sectionTitle, finding } = evidence;
      evidence.photos = this.album.numbered(subject, all.length + 1, title, sectionTitle);
      if (finding) finding.photos = evidence.photos;
      all.push(...evidence.photos);
    }
    return all;
  }

  /** Whether the vehicle's facts have left nothing in a section, once all is filed. */
  isEmptied(line: ScoreLine): boolean {
    return !this.filled.has(line) && this.leftOut.some(({ sectionId }) => sectionId === line.id);
  }

  lineFor(under: SubjectGroup<unknown>['under']): ScoreLine {
    if ('heading' in under)
      return blankLine({ id: under.heading, title: under.heading, role: null, weight: 1 });
    if ('sectionId' in under)
      return this.lines.find(({ id }) => id === under.sectionId) as ScoreLine;
    const { role } = under;
    return this.lines.find((held) => held.role === role) ?? this.addLineFor(role);
  }

  /** With no section in the role, it gets a line of its own at weight 1. */
  private addLineFor(role: SectionRole): ScoreLine {
    const [usual, ifTaken] = ROLE_TITLES[role];
    const taken = this.lines.some(({ title }) => title.toLowerCase() === role);
    const line = blankLine({ id: `role-${role}`, title: taken ? ifTaken : usual, role, weight: 1 });
    this.lines.push(line);
    return line;
  }

  private charge(
    { subject, title, note, photos }: Evidence,
    line: ScoreLine,
    { severity, detail, advisory = false, penalties = this.limits.penalties }: Fault,
    estimate: number | null,
  ): Finding {
    const penalty = penalties[severity];
    line.findingCount += 1;
    line.penalties = roundTo(line.penalties + penalty, 4);
    line.points = weigh(line.penalties, line.weight);
    if (!line.worst || isWorse(severity, line.worst)) line.worst = severity;
    const finding = {
      number: 0,
      subject,
      title,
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
