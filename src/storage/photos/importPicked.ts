import type { PhotoLibrary, PickedPhoto } from '../../services/images';
import type { Storage } from '../storage';
import { importPhoto, type PhotoTarget } from './addPhoto';

/** Files all that can be filed and lets go of every copy, then throws the first failure. */
export async function importPicked(
  storage: Storage,
  library: Pick<PhotoLibrary, 'release'>,
  target: PhotoTarget,
  picked: PickedPhoto[],
): Promise<void> {
  const imports = picked.map((photo) => importPhoto(storage, target, photo));
  await Promise.allSettled(imports);
  // A copy that stays is no failure to save, and the system clears the cache in time.
  await Promise.allSettled(picked.map((photo) => library.release(photo)));
  await Promise.all(imports);
}
