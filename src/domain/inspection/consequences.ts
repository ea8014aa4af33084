import type { Assessment } from '../basics/assessment';
import { DEFECT_SEVERITIES } from '../basics/defects';
import { type FlaggedEntry, hasLapsed } from '../basics/flags';
import type { Limits } from '../basics/limits';
import { quickNotesIn, type Remarks, withoutQuickNotes } from '../basics/remarks';
import { isWorse } from '../basics/severity';
import { kindOf, SUBJECT_KINDS, type SubjectKind } from '../basics/subject';
import type { Settings } from '../settings/settings';
import { isVerdict, isWorseGrade } from '../topics/items/grade';
import { type Draft, limitsOf } from './draft';
import { holdingDrawings } from './draftDrawings';
import { applyChanges, type Change, type Edit, patchEntry, reversal } from './edits';
import type { Entry, FindingSubject } from './entries';
import { assessKind, type SubjectGroup, type SubjectResults } from './subjectKinds';

/** Something of the inspector's that an edit took away. They are told, and can have it back. */
export interface Lapse {
  what: 'call' | 'severity' | 'remarks' | 'notes';
  title: string;
  undo: Edit;
}

export interface SettledEdit {
  /** The edit's own, then those that follow from it. They are saved as one. */
  changes: Change[];
  /** With all of them applied. */
  draft: Draft;
  undo: Edit;
  lapses: Lapse[];
}

type Assessed = Assessment<SubjectResults[SubjectKind]>;

/** One subject on both sides of an edit. */
interface Step {
  before: Assessed;
  after: Assessed;
  remarks: Remarks;
  /** The edit was to this subject, not to something that it is judged against. */
  direct: boolean;
}

type Rule = (step: Step) => { patch: Partial<Entry<FindingSubject>>; lapse?: Lapse['what'] } | null;

const milderCallLapses: Rule = ({ before: { result: before }, after: { result: after } }) => {
  if (!('grade' in before && 'grade' in after && isVerdict(before.grade) && isVerdict(after.grade)))
    return null;
  const call = after.answer.result;
  if (!call || call === 'na' || call !== before.answer.result) return null;
  if (!isWorseGrade(after.grade, before.grade) || !isWorseGrade(after.grade, call)) return null;
  return { patch: { result: null }, lapse: call === before.grade ? undefined : 'call' };
};

function addsWorseDefect(
  before: FlaggedEntry,
  { defects, severityChoice: choice }: FlaggedEntry,
): boolean {
  if (!choice || choice.raised || !before.severityChoice) return false;
  return defects
    .filter((phrase) => !before.defects.includes(phrase))
    .some((phrase) => isWorse(DEFECT_SEVERITIES[phrase] ?? 'minor', choice.severity));
}

/** It is forgotten, so that it cannot come back with its flag. */
const loweredSeverityLapses: Rule = ({ before, after: { result, fault }, remarks }) => {
  if (!('flags' in result)) return null;
  const entry = remarks as FlaggedEntry;
  return hasLapsed(entry, result.flags) || addsWorseDefect(before.remarks as FlaggedEntry, entry)
    ? { patch: { severityChoice: null }, lapse: fault ? 'severity' : undefined }
    : null;
};

const remarksGoWithTheirFinding: Rule = ({ before, after, remarks, direct }) => {
  if (!direct || !before.fault || after.fault) return null;
  const note = withoutQuickNotes(remarks.note, after.quickNotes ?? []);
  return {
    patch: {
      note,
      findingNotes: [],
      estimate: null,
      ...('grade' in after.result && { severity: null }),
      ...('flags' in after.result && { defects: [] }),
    },
    lapse: note !== remarks.note || remarks.estimate !== null ? 'remarks' : undefined,
  };
};

/** Rust that is corrected to a dent is no longer "Rusted through". */
const quickNotesGoWithTheirType: Rule = ({ before, after, remarks }) => {
  const withdrawn = before.quickNotes?.filter((phrase) => !after.quickNotes?.includes(phrase));
  const note = withoutQuickNotes(remarks.note, withdrawn ?? []);
  return note === remarks.note ? null : { patch: { note }, lapse: 'notes' };
};

/** A setting can end a finding with no edit at all, so its quick notes are marked beforehand. */
const quickNotesJoinTheirFinding: Rule = ({ after, remarks }) => {
  if (!after.fault) return null;
  const findingNotes = quickNotesIn(remarks.note, after.quickNotes ?? []);
  return findingNotes.join() === remarks.findingNotes.join() ? null : { patch: { findingNotes } };
};

const RULES = [
  milderCallLapses,
  loweredSeverityLapses,
  remarksGoWithTheirFinding,
  quickNotesGoWithTheirType,
  quickNotesJoinTheirFinding,
];

/** Measures are also judged by the odometer and the model year. */
const BEARS_ON: Partial<Record<string, SubjectKind>> = { details: 'item', identity: 'item' };

function stepsBetween(draft: Draft, edited: Draft, keys: string[], limits: Limits): Step[] {
  const kinds = SUBJECT_KINDS.filter((kind) =>
    keys.some((key) => (BEARS_ON[key] ?? kindOf(key)) === kind),
  );
  const groupsOf = (state: Draft): SubjectGroup<Assessed['result']>[] =>
    kinds.flatMap((kind) => assessKind(kind, state, limits));
  const [was, is] = [groupsOf(draft), groupsOf(edited)];
  const regraded = (groups: typeof was, others: typeof was): Assessed[] =>
    groups.filter((group) => !others.includes(group)).flatMap(({ subjects }) => subjects);
  const earlier = new Map(regraded(was, is).map((before) => [before.subject, before]));
  return regraded(is, was).flatMap((after) => {
    const { subject, remarks } = after;
    const before = earlier.get(subject);
    return before && before !== after && remarks
      ? { before, after, remarks, direct: keys.includes(subject) }
      : [];
  });
}

/** Works out an edit together with all that follows from it. */
export function settle(draft: Draft, edit: Edit, settings: Settings): SettledEdit {
  const changes = holdingDrawings(edit)(draft);
  const keys = changes.flatMap((change) => (change.kind === 'entry' ? change.key : []));
  const edited = applyChanges(draft, changes);
  const followed: Change[] = [];
  const lapsed: Omit<Lapse, 'undo'>[] = [];
  for (const step of stepsBetween(draft, edited, keys, limitsOf(draft, settings))) {
    const { subject, title } = step.after;
    const effects = RULES.flatMap((rule) => rule(step) ?? []);
    if (effects.length === 0) continue;
    const patch = Object.assign({}, ...effects.map((effect) => effect.patch));
    followed.push(...patchEntry(subject as FindingSubject, patch)(edited));
    for (const { lapse } of effects) if (lapse) lapsed.push({ what: lapse, title });
  }
  const all = [...changes, ...followed];
  const undo = reversal(draft, all);
  return {
    changes: all,
    draft: applyChanges(edited, followed),
    undo,
    // A call can come back over the new figure. The rest belong to the finding as it was.
    lapses: lapsed.map((lapse) => ({
      ...lapse,
      undo: lapse.what === 'call' ? reversal(edited, followed) : undo,
    })),
  };
}
