import { kindOf, type Subject } from '../basics/subject';
import type { Photo } from '../topics/photos/photo';
import type { Addendum } from '../topics/recalls/recallsEntry';
import type { Draft } from './draft';
import { copyOf, type Entry, type EntryKey, entryOrBlank, type FindingSubject } from './entries';
import type { JobChange } from './lookupJobs';

/** One row to write. A null entry deletes its row. */
export type Change =
  | { kind: 'entry'; key: EntryKey; entry: Entry | null }
  | { kind: 'photo'; photo: Photo }
  | { kind: 'addendum'; addendum: Addendum }
  | JobChange;

/** Works out its changes from the draft as it is at that moment, never from a stale copy. */
export type Edit = (draft: Draft) => Change[];

export function applyChanges(draft: Draft, changes: Change[]): Draft {
  if (changes.length === 0) return draft;
  const entries = copyOf(draft.entries);
  let { photos } = draft;
  for (const change of changes) {
    if (change.kind === 'photo') {
      const { photo } = change;
      photos = [...photos.filter(({ id }) => id !== photo.id), photo].sort(
        (a, b) => a.sequence - b.sequence,
      );
    } else if (change.kind === 'entry') {
      if (change.entry) entries[change.key] = change.entry;
      else delete entries[change.key];
    }
  }
  return { ...draft, entries, photos };
}

export function putEntry<Key extends EntryKey>(key: Key, entry: Entry<Key> | null): Edit {
  return () => [{ kind: 'entry', key, entry }];
}

export function patchEntry<Key extends EntryKey>(
  key: Key,
  patch: Partial<Entry<Key>> | ((entry: Entry<Key>) => Partial<Entry<Key>>),
): Edit {
  return (draft) => {
    const entry = entryOrBlank(draft.entries, key);
    const fields = typeof patch === 'function' ? patch(entry) : patch;
    return putEntry(key, { ...entry, ...fields })(draft);
  };
}

/** Several edits of different rows, saved as one. */
export function together(edits: Edit[]): Edit {
  return (draft) => edits.flatMap((edit) => edit(draft));
}

function patchPhotos(matches: (photo: Photo) => boolean, patch: Partial<Photo>): Edit {
  return ({ photos }) =>
    photos.filter(matches).map((photo) => ({ kind: 'photo', photo: { ...photo, ...patch } }));
}

export function patchPhoto(
  photoId: string,
  patch: Partial<Pick<Photo, 'subject' | 'marks' | 'caption' | 'deleted'>>,
): Edit {
  return patchPhotos(({ id }) => id === photoId, patch);
}

/** The replacement takes the old photo's place in the order, and its caption. */
export function replacePhoto(oldId: string, newId: string): Edit {
  return ({ photos }) => {
    const [old, fresh] = [oldId, newId].map((id) => photos.find((photo) => photo.id === id));
    if (!old || !fresh) return [];
    const { sequence, caption } = old;
    return [
      { kind: 'photo', photo: { ...fresh, sequence, caption, deleted: false } },
      { kind: 'photo', photo: { ...old, sequence: fresh.sequence, deleted: true } },
    ];
  };
}

/** Removes a pin, a question or a one-off item's answer, and its photos with it. */
export function removeSubject(subject: FindingSubject | Subject<'question'>): Edit {
  return together([
    putEntry(subject, null),
    patchPhotos((photo) => photo.subject === subject, { deleted: true }),
  ]);
}

/** The item that the changes answer. An edit of many at once is about none of them. */
export function answeredItem(changes: Change[]): Subject | undefined {
  const [item, another] = new Set(
    changes.flatMap((change) =>
      change.kind === 'entry' && kindOf(change.key) === 'item' ? (change.key as Subject) : [],
    ),
  );
  return another ? undefined : item;
}

/** The edit that puts back the rows which `changes` are about to overwrite. */
export function reversal(before: Draft, changes: Change[]): Edit {
  const restored = changes.flatMap((change): Change[] => {
    if (change.kind === 'photo') return patchPhoto(change.photo.id, {})(before);
    // Digits that were on the pad are the very edit that is being undone.
    if (change.kind !== 'entry' || kindOf(change.key) === 'pending') return [];
    return [{ ...change, entry: before.entries[change.key] ?? null }];
  });
  return () => restored;
}
