import { SIZE_LIMITS } from '../../domain/basics/sizeLimits';
import type { Subject } from '../../domain/basics/subject';
import { timestamp } from '../../domain/basics/text/dates';
import { formatNumber } from '../../domain/basics/text/numbers';
import { UserError } from '../../domain/basics/userError';
import type { Inspection } from '../../domain/record/inspection';
import type { PickedPhoto, Picture } from '../../services/images';
import type { Storage } from '../storage';
import { encodePicked } from './encodePicked';
import { COPY_SIZES } from './paths';
import type { PhotoNote } from './photoNotes';

export interface PhotoTarget {
  inspectionId: string;
  subject: Subject;
}

const IMPORT_QUALITY = 0.9;
const NOT_A_DRAFT = 'This inspection is signed or deleted, so it takes no more photos.';

async function refuseIfFull({ inspections }: Storage, inspectionId: string): Promise<void> {
  const draft = await inspections.open(inspectionId);
  if (draft?.status !== 'draft') throw new UserError(NOT_A_DRAFT);
  if (draft.photos.filter((photo) => !photo.deleted).length >= SIZE_LIMITS.inspectionPhotos) {
    const most = formatNumber(SIZE_LIMITS.inspectionPhotos);
    throw new UserError(`An inspection holds at most ${most} photos. Delete one first.`);
  }
}

function nextSequence(inspection: Inspection | null): number {
  return ((inspection?.status === 'draft' && inspection.photos.at(-1)?.sequence) || 0) + 1;
}

/** Adds a photo whose file is in place to its draft. */
export async function recordPhoto(
  { services, inspections, photoFiles }: Storage,
  { inspectionId, ...noted }: PhotoNote,
): Promise<void> {
  const content = await services.files.read(photoFiles.original(inspectionId, noted.id));
  const file = { sha256: await services.hashes.sha256(content), bytes: content.length };
  const recorded = inspections.edit(inspectionId, (draft) => [
    {
      kind: 'photo',
      photo: { ...noted, ...file, sequence: nextSequence(draft), marks: [], caption: '' },
    },
  ]);
  if (!recorded) throw new UserError(NOT_A_DRAFT);
}

/** A note, the file and then its row, so that no row lacks its photo and no photo its place. */
async function fileAndRecord(
  storage: Storage,
  { inspectionId, subject }: PhotoTarget,
  { uri, width, height }: Picture,
  imported: boolean,
): Promise<string> {
  const { services, inspections, photoFiles, queue } = storage;
  const { files, hashes, clock } = services;
  const id = hashes.newId();
  const path = photoFiles.original(inspectionId, id);
  const note = {
    inspectionId,
    id,
    subject,
    sequence: nextSequence(await inspections.open(inspectionId)),
    takenAt: timestamp(clock.now()),
    width,
    height,
    imported,
    deleted: false,
  };
  try {
    await photoFiles.notes.keep(note);
    await files.adopt(uri, path);
    await recordPhoto(storage, note);
  } catch (error) {
    await files.remove(path);
    await photoFiles.notes.drop(id);
    throw error;
  }
  // It counts as saved once its row is written, which drops the note.
  await queue.drain();
  // A copy that fails now is made again when something needs it.
  COPY_SIZES.forEach((size) => photoFiles.copy(inspectionId, id, size).catch(() => undefined));
  return id;
}

/** The draft is held meanwhile, because its screens may close before the photo is recorded. */
function saveInTurn(
  storage: Storage,
  { inspectionId }: PhotoTarget,
  save: () => Promise<string>,
): Promise<string> {
  return storage.inspections.holding(inspectionId, () =>
    storage.photoFiles.enqueueSave(() => refuseIfFull(storage, inspectionId).then(save)),
  );
}

/** Files a picture from the camera. Returns the photo's id. */
export function addPhoto(storage: Storage, target: PhotoTarget, picture: Picture): Promise<string> {
  return saveInTurn(storage, target, () => fileAndRecord(storage, target, picture, false));
}

/** Files a library photo, re-encoded before hashing so that it carries no location. */
export async function importPhoto(
  storage: Storage,
  target: PhotoTarget,
  picked: PickedPhoto,
): Promise<string> {
  return saveInTurn(storage, target, async () => {
    const picture = await encodePicked(storage.services.images, picked, {
      quality: IMPORT_QUALITY,
    });
    return fileAndRecord(storage, target, picture, true);
  });
}
