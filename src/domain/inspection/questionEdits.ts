import { type Edit, patchEntry, putEntry, together } from './edits';
import { entriesOfKind, entryOrBlank } from './entries';

/** After those that are there. */
export function addQuestions(questions: { id: string; text: string }[]): Edit {
  return (draft) => {
    const orders = entriesOfKind(draft.entries, 'question').map(([, { order }]) => order);
    const first = Math.max(-1, ...orders) + 1;
    return together(
      questions.map(({ id, text }, index) =>
        patchEntry(`question:${id}`, { text, order: first + index }),
      ),
    )(draft);
  };
}

/** Undoes `addQuestions`, but keeps any that was answered or photographed in the meantime. */
export function withdrawQuestions(questions: { id: string }[]): Edit {
  return (draft) =>
    questions
      .map(({ id }) => `question:${id}` as const)
      .filter((key) => entryOrBlank(draft.entries, key).answer.trim() === '')
      .filter((key) => !draft.photos.some(({ subject, deleted }) => subject === key && !deleted))
      .flatMap((key) => putEntry(key, null)(draft));
}
