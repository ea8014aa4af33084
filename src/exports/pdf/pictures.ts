import type { ReportPhoto } from '../../domain/report/finding';
import type { Report } from '../../domain/report/report';
import type { CopySize } from '../../storage/photos/paths';
import type { DamagedPhoto } from '../../storage/photos/photoFiles';
import type { Progress } from '../../storage/progress';
import type { Storage } from '../../storage/storage';

export interface Pictures {
  /** The copy to print, by photo id. It is read only when its page is printed. */
  jpegs: Map<string, Copy>;
  damaged: DamagedPhoto[];
}

interface Copy {
  path: string;
  bytes: number;
}

/** A PDF is the sum of its JPEGs and about 1 MB, so this keeps it under 10 MB, for e-mail. */
export const PHOTO_BUDGET_BYTES = 8_500_000;

/**
 * Checks the originals of `shown`, and chooses a copy of each intact one. They get the large
 * copy in that order, for as long as the small copies of all the rest still fit the budget.
 */
export async function loadPictures(
  { photoFiles, services: { files } }: Storage,
  { inspectionId, photos }: Report,
  shown: ReportPhoto[],
  progress: Progress,
): Promise<Pictures> {
  const copyOf = async (id: string, size: CopySize): Promise<Copy> => {
    const path = await photoFiles.copy(inspectionId, id, size);
    return { path, bytes: (await files.size(path)) ?? 0 };
  };
  const shownIds = new Set(shown.map(({ id }) => id));
  const copies = new Map<string, { small: Copy; large: Copy }>();
  const damaged: DamagedPhoto[] = [];
  let spare = PHOTO_BUDGET_BYTES;
  for (const photo of photos.filter(({ id }) => shownIds.has(id))) {
    const { damage } = await photoFiles.readOriginal(inspectionId, photo);
    if (damage) {
      damaged.push({ photo, damage });
    } else {
      const small = await copyOf(photo.id, 480);
      copies.set(photo.id, { small, large: await copyOf(photo.id, 800) });
      spare -= small.bytes;
    }
    await progress((copies.size + damaged.length) / shownIds.size);
  }

  const jpegs = new Map<string, Copy>();
  for (const id of shownIds) {
    const { small, large } = copies.get(id) ?? {};
    if (!small || !large) continue;
    spare -= large.bytes - small.bytes;
    // The first one is the cover, which fills half a page.
    jpegs.set(id, spare >= 0 || jpegs.size === 0 ? large : small);
  }
  return { jpegs, damaged };
}
