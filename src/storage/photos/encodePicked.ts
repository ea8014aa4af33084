import { SIZE_LIMITS } from '../../domain/basics/sizeLimits';
import { UserError } from '../../domain/basics/userError';
import type { Images, PickedPhoto, Picture } from '../../services/images';

export class UnreadablePicture extends UserError {}

/** Makes a JPEG of a file from the library, or says why it cannot. */
export async function encodePicked(
  images: Images,
  { uri, bytes }: PickedPhoto,
  options: Parameters<Images['encode']>[1],
): Promise<Picture> {
  if (bytes > SIZE_LIMITS.importedPhotoBytes) {
    throw new UserError(
      `An imported photo can be at most ${SIZE_LIMITS.importedPhotoBytes / 1e6} MB.`,
    );
  }
  return images.encode(uri, options).catch((cause: unknown) => {
    throw new UnreadablePicture('That file could not be read as a picture.', { cause });
  });
}
