import type { Draft } from '../inspection/draft';
import { askedFactsOf } from '../inspection/vehicleFacts';
import { isAnswered } from '../topics/questions/questionEntry';
import { isUnnamed } from '../topics/vehicle/describeVehicle';
import { isAssumed, type KnownFact } from '../topics/vehicle/knownFacts';
import { type Contradiction, findContradictions } from './contradictions';
import type { Evidence } from './finding';
import { gapsBySection, type SectionGaps } from './gaps';
import { type NeededFigure, neededFigures } from './neededFigures';
import { unphotographedFindings } from './photoWalk';
import { hasDoNotDriveRecall } from './readiness';
import { isDraftItem, type Report } from './report';
import { coverPhoto } from './subjects';

/** A check that says all there is to say by its name. */
export type PlainCheck =
  | 'doNotDrive'
  | 'similarDoNotDrive'
  | 'unnamed'
  | 'decodePending'
  | 'recallsPending'
  | 'recallsFailed'
  | 'recallsUnmatched'
  | 'noScan'
  | 'noOdometer'
  | 'noCover';

export type SigningCheck =
  | { kind: PlainCheck }
  | Contradiction
  | { kind: 'assumedFacts'; facts: KnownFact[] }
  | { kind: 'ruledOut'; items: Pick<Evidence, 'subject' | 'title' | 'sectionTitle'>[] }
  | { kind: 'unanswered'; questions: Pick<Evidence, 'subject' | 'title'>[] }
  | { kind: 'neededFigures'; figures: NeededFigure[] }
  | { kind: 'noPhoto'; count: number }
  | { kind: 'notInspected'; sections: SectionGaps[] };

/** What deserves another look before the lock, gravest first. None of it blocks signing. */
export function signingChecks(report: Report, draft: Draft): SigningCheck[] {
  const { vehicle, recalls, scan } = report;
  const figures = neededFigures(report);
  const sections = gapsBySection(report);
  const count = unphotographedFindings(report).length;
  const facts = askedFactsOf(draft).filter(isAssumed);
  const items = report.sections
    .flatMap((section) => section.items.filter(isDraftItem))
    .filter(({ ruledOut, outcome }) => ruledOut && outcome !== 'na')
    .map(({ subject, title, sectionTitle }) => ({ subject, title, sectionTitle }));
  const questions = report.questions
    .filter((question) => !isAnswered(question))
    .map(({ subject, title }) => ({ subject, title }));
  const forThisModel = recalls.campaigns.some(({ doNotDrive }) => doNotDrive);
  const checks: (SigningCheck | false)[] = [
    hasDoNotDriveRecall(report) && { kind: forThisModel ? 'doNotDrive' : 'similarDoNotDrive' },
    ...findContradictions(report, draft),
    isUnnamed(vehicle) && { kind: 'unnamed' },
    questions.length > 0 && { kind: 'unanswered', questions },
    facts.length > 0 && { kind: 'assumedFacts', facts },
    items.length > 0 && { kind: 'ruledOut', items },
    vehicle.decode.state === 'queued' && { kind: 'decodePending' },
    recalls.state === 'queued' && { kind: 'recallsPending' },
    recalls.state === 'failed' && { kind: 'recallsFailed' },
    recalls.outcome === 'unmatched' && { kind: 'recallsUnmatched' },
    figures.length > 0 && { kind: 'neededFigures', figures },
    count > 0 && { kind: 'noPhoto', count },
    sections.length > 0 && { kind: 'notInspected', sections },
    scan.state === 'notRecorded' && !scan.tooOld && { kind: 'noScan' },
    vehicle.odometer === null && { kind: 'noOdometer' },
    !coverPhoto(report) && { kind: 'noCover' },
  ];
  return checks.filter((check) => check !== false);
}
