import { SIZE_LIMITS } from '../../domain/basics/sizeLimits';
import type { Subject } from '../../domain/basics/subject';
import { timestamp } from '../../domain/basics/text/dates';
import { formatNumber } from '../../domain/basics/text/numbers';
import { UserError } from '../../domain/basics/userError';
import type { PickedPhoto, Picture } from '../../services/images';
import type { Storage } from '../storage';
import { COPY_SIZES } from './paths';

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

/** The file first and then its record, so that no record ever lacks its photo. */
async function fileAndRecord(
  { services, inspections, photoFiles, queue }: Storage,
  { inspectionId, subject }: PhotoTarget,
  { uri, width, height }: Picture,
  imported: boolean,
): Promise<string> {
  const { files, hashes, clock } = services;
  const id = hashes.newId();
  const path = photoFiles.original(inspectionId, id);
  try {
    await files.adopt(uri, path);
    const content = await files.read(path);
    const file = { sha256: await hashes.sha256(content), bytes: content.length, width, height };
    const takenAt = timestamp(clock.now());
    const recorded = inspections.edit(inspectionId, ({ photos }) => {
      const sequence = (photos.at(-1)?.sequence ?? 0) + 1;
      const photo = {
        id,
        subject,
        sequence,
        takenAt,
        imported,
        marks: [],
        deleted: false,
        ...file,
      };
      return [{ kind: 'photo', photo }];
    });
    if (!recorded) throw new UserError(NOT_A_DRAFT);
  } catch (error) {
    await files.remove(path);
    throw error;
  }
  // The camera says "saved" when this returns.
  await queue.drain();
  // A copy that fails now is made again when something needs it.
  COPY_SIZES.forEach((size) => photoFiles.copy(inspectionId, id, size).catch(() => undefined));
  return id;
}

/** Files a picture from the camera. Returns the photo's id. */
export function addPhoto(storage: Storage, target: PhotoTarget, picture: Picture): Promise<string> {
  return storage.photoFiles.enqueueSave(async () => {
    await refuseIfFull(storage, target.inspectionId);
    return fileAndRecord(storage, target, picture, false);
  });
}

/** Files a library photo, re-encoded before hashing so that it carries no location. */
export async function importPhoto(
  storage: Storage,
  target: PhotoTarget,
  picked: PickedPhoto,
): Promise<string> {
  if (picked.bytes > SIZE_LIMITS.importedPhotoBytes) {
    throw new UserError(
      `An imported photo can be at most ${SIZE_LIMITS.importedPhotoBytes / 1e6} MB.`,
    );
  }
  return storage.photoFiles.enqueueSave(async () => {
    await refuseIfFull(storage, target.inspectionId);
    const picture = await storage.services.images
      .encode(picked.uri, { quality: IMPORT_QUALITY })
      .catch((cause: unknown) => {
        throw new UserError('That file could not be read as a picture.', { cause });
      });
    return fileAndRecord(storage, target, picture, true);
  });
}
