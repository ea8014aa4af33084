import type { Assessment, Fault } from '../../basics/assessment';
import type { Penalties } from '../../basics/severity';
import type { Subject } from '../../basics/subject';
import type { TemplateItem } from '../../templates/template';
import { isMarkedUnchecked } from './fluids';
import { type Grade, type GradedReading, isFault } from './grade';
import type { ItemEntry, Result } from './itemEntry';
import { type Observation, type Observed, observeItem } from './observeItem';
import type { OtherFigures } from './otherFigures';

export type Outcome = Result | Grade | 'notInspected';

export const OUTCOME_NAMES: Record<Outcome, string> = {
  pass: 'Pass',
  advisory: 'Advisory',
  fail: 'Fail',
  na: 'N/A',
  recorded: 'Recorded',
  reference: 'For reference',
  ungraded: 'Not graded',
  notInspected: 'Not inspected',
};

/** What prints of an item. Nothing that the inspector withdrew is in it. */
export interface ItemResult extends Omit<Observed, 'needs'> {
  kind: TemplateItem['kind'];
  outcome: Outcome;
  /** Empty unless it was not inspected. */
  skipReason: string;
  oneOff: boolean;
}

/** A draft's item also carries what its controls edit. */
export interface DraftItemResult extends ItemResult, Observed {
  definition: TemplateItem;
  answer: ItemEntry;
  /** What its figures or fluid state give by themselves. */
  grade: Grade | null;
  /** What it was judged by, so that the pad can judge a figure that is not saved yet. */
  others: OtherFigures;
  /** The vehicle's facts rule it out, and it is listed only for the work that it holds. */
  ruledOut?: boolean;
  /** What each severity would cost, less anything that another finding already counts. */
  penalties: Penalties;
}

/** An item as the rules leave it. The Report fills in the rest. */
export interface JudgedItem extends Pick<
  DraftItemResult,
  'definition' | 'answer' | 'others' | 'grade' | 'outcome'
> {
  /** Whatever it has beyond a bare, answered check. */
  particulars: Partial<DraftItemResult> | undefined;
}

export function presentReadings({
  readings,
  absentReadings,
}: Pick<ItemResult, 'readings' | 'absentReadings'>): GradedReading[] {
  return readings.filter(({ label }) => !absentReadings.includes(label));
}

function faultOf(
  item: TemplateItem,
  answer: ItemEntry,
  outcome: Outcome,
  shown: Observation['shown'],
): Fault {
  const advisory = outcome === 'advisory';
  const severity = advisory ? 'minor' : (answer.severity ?? item.failSeverity);
  return {
    detail: shown?.detail ?? '',
    problem: shown?.problem,
    severity,
    advisory,
    penalties: item.penalty,
    titleMayReassure: !item.namesThing,
  };
}

/** A fluid marked as not checked has been dealt with, even before a better reason is given. */
function skipReasonOf(answer: ItemEntry): string {
  return answer.skipReason.trim() || (isMarkedUnchecked(answer) ? 'Not checked' : '');
}

export function assessItem(
  subject: Subject<'item'>,
  item: TemplateItem,
  answer: ItemEntry,
  others: OtherFigures,
): Assessment<JudgedItem> {
  const observation = observeItem(item, answer, others);
  const grade = observation?.grade ?? null;
  const observed = observation?.observed;
  const outcome = answer.result ?? grade ?? 'notInspected';
  const result: JudgedItem = {
    definition: item,
    answer,
    others,
    grade,
    outcome,
    particulars:
      outcome === 'notInspected' ? { skipReason: skipReasonOf(answer), ...observed } : observed,
  };
  return {
    subject,
    title: item.label,
    remarks: answer,
    quickNotes: item.quickNotes,
    fault: isFault(outcome) ? faultOf(item, answer, outcome, observation?.shown) : null,
    result,
  };
}

export function isUnanswered(item: ItemResult): boolean {
  return item.outcome === 'notInspected';
}

/** Unanswered, with no reason given for it. */
export function isWaiting(item: ItemResult): boolean {
  return isUnanswered(item) && item.skipReason === '';
}
