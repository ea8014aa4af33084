import type { Logo } from '../../domain/settings/logo';
import type { StorageServices } from '../../services';
import { CACHE_FOLDER } from '../../services/files';
import type { PhotoLibrary } from '../../services/images';
import { encodePicked } from './encodePicked';

/** Sharp at the size that it prints, and small enough for every signed record to hold a copy. */
const LOGO_COPY = { longEdge: 400, quality: 0.85 };

/** Null when the user cancels. It leaves no file behind. */
export async function pickLogo(
  { images, files, hashes }: StorageServices,
  library: Pick<PhotoLibrary, 'pick' | 'release'>,
): Promise<Logo | null> {
  const [picked] = await library.pick({ single: true });
  if (!picked) return null;
  const path = `${CACHE_FOLDER}/logo-${hashes.newId()}.jpg`;
  try {
    const { uri, width, height } = await encodePicked(images, picked, LOGO_COPY);
    await files.adopt(uri, path);
    return { base64: await files.readBase64(path), width, height };
  } finally {
    await Promise.allSettled([files.remove(path), library.release(picked)]);
  }
}
