import { failureKind } from '../../domain/basics/failures';
import type { ImportOutcome } from '../../domain/topics/photos/photo';
import type { PhotoLibrary, PickedPhoto } from '../../services/images';
import type { Storage } from '../storage';
import { importPhoto, type PhotoTarget } from './addPhoto';
import { UnreadablePicture } from './encodePicked';

/** Files all that can be filed, and lets go of every copy. */
export async function importPicked(
  storage: Storage,
  library: Pick<PhotoLibrary, 'release'>,
  target: PhotoTarget,
  picked: PickedPhoto[],
): Promise<ImportOutcome> {
  const imports = picked.map((photo) => importPhoto(storage, target, photo));
  const errors = (await Promise.allSettled(imports)).flatMap((result): unknown[] =>
    result.status === 'rejected' ? [result.reason] : [],
  );
  // A copy that stays is no failure to save, and the system clears the cache in time.
  await Promise.allSettled(picked.map((photo) => library.release(photo)));
  const failures = errors.filter(
    (error) => !(error instanceof UnreadablePicture) || failureKind(error),
  );
  return {
    added: picked.length - errors.length,
    unreadable: errors.length - failures.length,
    failures,
  };
}
