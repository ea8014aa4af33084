import type { ReportPhoto } from '../../domain/report/finding';
import type { Photo } from '../../domain/topics/photos/photo';
import type { StorageServices } from '../../services';
import { createTaskQueue } from '../taskQueue';
import { copyPath, type CopySize, originalPath } from './paths';
import { PhotoNotes } from './photoNotes';

export type FileDamage = 'missing' | 'altered';
export interface DamagedPhoto {
  photo: ReportPhoto;
  damage: FileDamage;
}

type Original =
  { bytes: Uint8Array; damage: 'altered' | null } | { bytes: null; damage: 'missing' };

const COPY_QUALITY: Record<CopySize, number> = { 480: 0.6, 800: 0.7 };

/** The originals and their smaller copies in one data folder. */
export class PhotoFiles {
  /** Originals are saved in the order of the shutter presses. */
  readonly enqueueSave = createTaskQueue();
  /** Each copy decodes a whole photo, so only one is made at a time. */
  private readonly enqueueCopy = createTaskQueue();
  readonly notes: PhotoNotes;

  constructor(
    private readonly services: StorageServices,
    private readonly folder: string,
  ) {
    this.notes = new PhotoNotes(services.files, `${folder}/unsaved-photos`);
  }

  /** Resolves once every photo taken so far has its record. */
  saved(): Promise<void> {
    return this.enqueueSave(async () => undefined);
  }

  /** The original's path, for `Files`. */
  original(inspectionId: string, photoId: string): string {
    return `${this.folder}/${originalPath(inspectionId, photoId)}`;
  }

  /** The copy's path, for `Files`. A missing copy is made again. */
  async copy(inspectionId: string, photoId: string, size: CopySize): Promise<string> {
    const { files, images } = this.services;
    const path = `${this.folder}/${copyPath(inspectionId, photoId, size)}`;
    if (await files.size(path)) return path;
    return this.enqueueCopy(async () => {
      if (await files.size(path)) return path;
      const source = await files.uri(this.original(inspectionId, photoId));
      const copy = await images.encode(source, { longEdge: size, quality: COPY_QUALITY[size] });
      await files.adopt(copy.uri, path);
      return path;
    });
  }

  /** Reads the original and compares it with the hash from when it was taken. */
  async readOriginal(inspectionId: string, photo: Pick<Photo, 'id' | 'sha256'>): Promise<Original> {
    const { files, hashes } = this.services;
    const path = this.original(inspectionId, photo.id);
    if ((await files.size(path)) === null) return { bytes: null, damage: 'missing' };
    const bytes = await files.read(path);
    return { bytes, damage: (await hashes.sha256(bytes)) === photo.sha256 ? null : 'altered' };
  }

  /** Waits for copies under way, which would otherwise reappear after the removal. */
  remove(pathInDataFolder: string): Promise<void> {
    return this.enqueueCopy(() => this.services.files.remove(`${this.folder}/${pathInDataFolder}`));
  }
}
