import type { Assessment, Coverage, Fault } from '../basics/assessment';
import { type Cause, titleFor } from '../basics/facts';
import type { Limits } from '../basics/limits';
import { keeper } from '../basics/remembered';
import { isWorse, type Severity } from '../basics/severity';
import type { Subject, SubjectKind } from '../basics/subject';
import { roundTo } from '../basics/text/numbers';
import type { Draft } from '../inspection/draft';
import type { SubjectGroup } from '../inspection/subjectKinds';
import { factsOf } from '../inspection/vehicleFacts';
import type { SectionRole } from '../templates/template';
import type { Finding } from './finding';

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

type Faulted = Assessment<unknown> & { fault: Fault };

/** What a fault costs, before it is numbered and worded. */
export interface Charge extends Pick<Finding, 'severity' | 'penalty' | 'points'> {
  faulted: Faulted;
}

export interface Filed {
  kind: SubjectKind;
  line: ScoreLine;
  subjects: Assessment<unknown>[];
  charges: Charge[];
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
  return {
    id,
    title,
    role,
    weight,
    worst: null,
    inspected: 0,
    total: 0,
    findingCount: 0,
    penalties: 0,
    points: 0,
  };
}

function isFaulted(assessment: Assessment<unknown>): assessment is Faulted {
  return !!assessment.fault;
}

const keepCharges = keeper();

function chargesOf(subjects: Assessment<unknown>[], weight: number, limits: Limits): Charge[] {
  return keepCharges(subjects, [weight, limits], () =>
    subjects.filter(isFaulted).map((faulted) => {
      const { severity, penalties = limits.penalties } = faulted.fault;
      const penalty = penalties[severity];
      return { faulted, severity, penalty, points: weigh(penalty, weight) };
    }),
  );
}

/** Charges findings and keeps the totals, as subjects are filed. */
export class ScoreSheet {
  readonly lines: ScoreLine[];
  readonly filed: Filed[] = [];
  readonly leftOut: LeftOutItem[] = [];
  private readonly filled = new Set<ScoreLine>();

  constructor(
    draft: Draft,
    private readonly limits: Limits,
  ) {
    const facts = factsOf(draft);
    this.lines = draft.template.sections.map((section) =>
      blankLine({ ...section, title: titleFor(section, facts) }),
    );
  }

  file(
    kind: SubjectKind,
    { under, subjects, coverage, leftOut = [] }: SubjectGroup<unknown>,
  ): void {
    const line = this.lineFor(under);
    if ('heading' in under && subjects.some(isFaulted)) this.lines.push(line);
    for (const item of leftOut)
      this.leftOut.push({ ...item, sectionId: line.id, sectionTitle: line.title });
    if (subjects.length > 0) this.filled.add(line);
    line.inspected += coverage?.inspected ?? 0;
    line.total += coverage?.total ?? 0;
    const charges = chargesOf(subjects, line.weight, this.limits);
    for (const { penalty, severity } of charges) {
      line.findingCount += 1;
      line.penalties = roundTo(line.penalties + penalty, 4);
      line.points = weigh(line.penalties, line.weight);
      if (!line.worst || isWorse(severity, line.worst)) line.worst = severity;
    }
    this.filed.push({ kind, line, subjects, charges });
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
}
