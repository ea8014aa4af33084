import { readJson, soundFields } from '../../domain/basics/storedJson';
import { subjectSchema } from '../../domain/basics/subject';
import type { Change } from '../../domain/inspection/edits';
import { noteLoss } from '../../domain/inspection/losses';
import { type Photo, photoSchema, STRAY_SUBJECT } from '../../domain/topics/photos/photo';
import type { StorageServices } from '../../services';
import { readOwnRows } from '../damagedRows';
import type { Database } from '../database';
import type { PhotoFiles } from './photoFiles';

interface Source {
  services: StorageServices;
  database: Database;
  photoFiles: PhotoFiles;
}

type PhotoRow = Pick<Photo, 'id' | 'subject' | 'sha256' | 'bytes'> & {
  deleted: number;
  details: string;
};

const detailsSchema = photoSchema.omit({
  id: true,
  subject: true,
  sha256: true,
  bytes: true,
  deleted: true,
});

async function measure(
  { services: { files, images } }: Source,
  path: string,
): Promise<Pick<Photo, 'width' | 'height'>> {
  const { width, height } = await images.encode(await files.uri(path), { quality: 0 });
  return { width, height };
}

/** A draft's photos in the order of taking. A damaged row is rebuilt from what is left and its file. */
export async function readPhotos(
  source: Source,
  inspectionId: string,
  startedAt: string,
): Promise<[Photo[], losses: Change[]]> {
  const rows = await readOwnRows<PhotoRow, 'id'>(
    source.database.query,
    'photos',
    'id',
    inspectionId,
  );
  const photos: Photo[] = [];
  const losses: Change[] = [];
  for (const { details = '', ...row } of rows) {
    const columns = { ...row, deleted: row.deleted === 1 };
    let photo = photoSchema.safeParse({ ...readJson(detailsSchema, details), ...columns }).data;
    if (!photo && !columns.deleted) {
      const path = source.photoFiles.original(inspectionId, row.id);
      const sound = soundFields(detailsSchema, details);
      photo = photoSchema.safeParse({
        sequence: rows.length,
        takenAt: startedAt,
        marks: [],
        ...(await measure(source, path).catch(() => null)),
        ...sound,
        // Without its time, nothing vouches that it was taken at the vehicle.
        imported: !sound.takenAt || sound.imported !== false,
        ...columns,
        subject: subjectSchema.catch(STRAY_SUBJECT).parse(row.subject),
      }).data;
      losses.push(noteLoss(`photo:${row.id}`, photo ? 'rebuilt' : 'unreadable', String(details)));
    }
    if (photo) photos.push(photo);
  }
  return [photos.sort((a, b) => a.sequence - b.sequence), losses];
}
