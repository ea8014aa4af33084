import { type Band, OPEN_BAND } from '../basics/bands';
import type { Severity } from '../basics/severity';
import type { Subject } from '../basics/subject';
import type { TemplateItem } from '../templates/template';
import { type DraftItemResult, isWaiting } from '../topics/items/assessItem';
import { type FluidState, gradeFluid } from '../topics/items/fluids';
import { type ItemEntry, type Result, RESULTS } from '../topics/items/itemEntry';
import { observeItem } from '../topics/items/observeItem';
import type { Draft } from './draft';
import { type Edit, patchEntry, putEntry, removeSubject, together } from './edits';
import { entriesOfKind, entryOrBlank } from './entries';
import { judgingFigures } from './judgingFigures';

type AnswerPatch = Partial<ItemEntry> | ((answer: ItemEntry) => Partial<ItemEntry>);

export function patchAnswer(item: TemplateItem, patch: AnswerPatch): Edit {
  return patchEntry(`item:${item.id}`, patch);
}

/** A reference figure is neither good nor bad. */
export function resultsFor(item: TemplateItem): readonly Result[] {
  return item.reference ? ['na'] : RESULTS;
}

/** A measure with no figure, or a fluid that nobody looked at, has nothing to pass. */
export function canPass(item: TemplateItem, answer: ItemEntry): boolean {
  if (item.kind === 'fluid') return gradeFluid(answer) !== null;
  return item.kind !== 'measure' || answer.figures.some((figure) => figure !== null);
}

function withoutBaselessPass(item: TemplateItem, answer: ItemEntry): ItemEntry {
  return answer.result === 'pass' && !canPass(item, answer) ? { ...answer, result: null } : answer;
}

/** Agreeing with the grade is no call, so the item goes on grading itself. */
function callFor(item: TemplateItem, draft: Draft, result: Result | null): Result | null {
  const answer = entryOrBlank(draft.entries, `item:${item.id}`);
  const grade = observeItem(item, answer, judgingFigures(draft))?.grade;
  return result !== answer.result && result === grade ? null : result;
}

/** Recording something takes back an N/A. */
function withoutNotApplicable(answer: ItemEntry): ItemEntry {
  return answer.result === 'na' ? { ...answer, result: null } : answer;
}

export function chooseResult(item: TemplateItem, result: Result | null): Edit {
  return (draft) =>
    patchAnswer(item, (answer) =>
      result === 'pass' && item.kind === 'fluid' && !canPass(item, answer)
        ? { result: null, level: 'ok', condition: 'clean' }
        : withoutBaselessPass(item, { ...answer, result: callFor(item, draft, result) }),
    )(draft);
}

/** An advisory is always minor, so anything worse makes it a fail, and Minor makes it one again. */
export function chooseSeverity(
  { definition, outcome, grade }: DraftItemResult,
  severity: Severity,
): Edit {
  const advisory = severity === 'minor' && (outcome === 'advisory' || grade === 'advisory');
  return (draft) =>
    patchAnswer(definition, {
      result: callFor(definition, draft, advisory ? 'advisory' : 'fail'),
      severity: advisory ? null : severity,
    })(draft);
}

function withAt<Value>(list: Value[], index: number, value: Value, blank: Value): Value[] {
  const length = Math.max(list.length, index + 1);
  return Array.from({ length }, (_, at) => (at === index ? value : (list[at] ?? blank)));
}

export function recordFigure(item: TemplateItem, index: number, value: number | null): Edit {
  return patchAnswer(item, (answer) => {
    const recorded = { ...answer, figures: withAt(answer.figures, index, value, null) };
    if (value === null) return withoutBaselessPass(item, recorded);
    // An optional figure answers nothing.
    return item.kind === 'measure' ? withoutNotApplicable(recorded) : recorded;
  });
}

export function recordMakersLimit(item: TemplateItem, index: number, ends: Partial<Band>): Edit {
  return patchAnswer(item, ({ makersLimits }) => ({
    makersLimits: withAt(
      makersLimits,
      index,
      { ...OPEN_BAND, ...makersLimits[index], ...ends },
      OPEN_BAND,
    ),
  }));
}

export function recordFluid(item: TemplateItem, state: Partial<FluidState>): Edit {
  return patchAnswer(item, (answer) =>
    withoutBaselessPass(item, withoutNotApplicable({ ...answer, ...state })),
  );
}

export function recordText(item: TemplateItem, text: string): Edit {
  return patchAnswer(item, (answer) =>
    text.trim() ? withoutNotApplicable({ ...answer, text }) : { text },
  );
}

/** Never a skipped check, which was not seen, or one of a part that may not be there. */
export function remainingChecks(items: DraftItemResult[]): DraftItemResult[] {
  return items.filter(
    (item) =>
      item.kind === 'check' && isWaiting(item) && !item.ruledOut && !item.definition.oftenAbsent,
  );
}

export interface BulkAnswer {
  apply: Edit;
  /** Leaves alone any item that was answered differently in the meantime. */
  undo: Edit;
}

export function answerAll<Field extends 'result' | 'skipReason'>(
  items: DraftItemResult[],
  field: Field,
  value: ItemEntry[Field],
): BulkAnswer {
  return {
    apply: together(items.map((item) => patchAnswer(item.definition, { [field]: value }))),
    undo: together(
      items.map(({ definition, answer: before }) =>
        patchAnswer(definition, (now) => (now[field] === value ? { [field]: before[field] } : {})),
      ),
    ),
  };
}

/** Puts an item on the list though the vehicle's facts rule it out. */
export function bringBack(subject: Subject<'item'>, broughtBack: boolean): Edit {
  return patchEntry(subject, { broughtBack });
}

export function addOneOffItem(sectionId: string, item: TemplateItem): Edit {
  return (draft) => {
    const orders = entriesOfKind(draft.entries, 'added').map(([, added]) => added.item.order);
    const order = Math.max(-1, ...orders) + 1;
    return putEntry(`added:${item.id}`, { sectionId, item: { ...item, order } })(draft);
  };
}

export function removeOneOffItem({ id }: TemplateItem): Edit {
  return together([putEntry(`added:${id}`, null), removeSubject(`item:${id}`)]);
}
