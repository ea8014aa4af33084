import type { Severity } from '../basics/severity';
import type { TemplateItem } from '../templates/template';
import { type DraftItemResult, isWaiting } from '../topics/items/assessItem';
import { type FluidState, gradeFluid } from '../topics/items/fluids';
import type { ItemEntry, Result } from '../topics/items/itemEntry';
import { type Edit, patchEntry, putEntry, removeSubject, together } from './edits';
import { entriesOfKind } from './entries';

type AnswerPatch = Partial<ItemEntry> | ((answer: ItemEntry) => Partial<ItemEntry>);

export function patchAnswer(item: TemplateItem, patch: AnswerPatch): Edit {
  return patchEntry(`item:${item.id}`, patch);
}

/** A measure with no figure, or a fluid that nobody looked at, has nothing to pass. */
export function canPass(item: TemplateItem, answer: ItemEntry): boolean {
  if (item.kind === 'fluid') return gradeFluid(answer) !== null;
  return item.kind !== 'measure' || answer.figures.some((figure) => figure !== null);
}

function withoutBaselessPass(item: TemplateItem, answer: ItemEntry): ItemEntry {
  return answer.result === 'pass' && !canPass(item, answer) ? { ...answer, result: null } : answer;
}

export function chooseResult(item: TemplateItem, result: Result | null): Edit {
  return patchAnswer(item, (answer) =>
    result === 'pass' && item.kind === 'fluid' && !canPass(item, answer)
      ? { result: null, level: 'ok', condition: 'clean' }
      : withoutBaselessPass(item, { ...answer, result }),
  );
}

/** An advisory is always minor, so anything worse makes it a fail. */
export function chooseSeverity({ definition, outcome }: DraftItemResult, severity: Severity): Edit {
  if (outcome === 'fail') return patchAnswer(definition, { severity });
  return patchAnswer(definition, severity === 'minor' ? {} : { severity, result: 'fail' });
}

export function recordFigure(item: TemplateItem, index: number, value: number | null): Edit {
  return patchAnswer(item, (answer) => {
    const length = Math.max(answer.figures.length, index + 1);
    const figures = Array.from({ length }, (_, at) =>
      at === index ? value : (answer.figures[at] ?? null),
    );
    return withoutBaselessPass(item, { ...answer, figures });
  });
}

/** A fluid's row has no result buttons, so a new level or condition takes back an N/A. */
export function recordFluid(item: TemplateItem, state: Partial<FluidState>): Edit {
  return patchAnswer(item, (answer) =>
    withoutBaselessPass(item, {
      ...answer,
      ...state,
      result: answer.result === 'na' ? null : answer.result,
    }),
  );
}

/** A check with a reason for skipping it was not seen, so it is never passed in bulk. */
export function remainingChecks(items: DraftItemResult[]): DraftItemResult[] {
  return items.filter((item) => item.kind === 'check' && isWaiting(item));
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
