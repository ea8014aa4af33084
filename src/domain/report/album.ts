import { remembered } from '../basics/remembered';
import type { Subject } from '../basics/subject';
import type { Photo } from '../topics/photos/photo';
import type { ReportPhoto } from './finding';

/** A draft's photos by subject. */
export interface Album {
  has(subject: Subject): boolean;
  /** The same array as last time, unless the numbers or titles have changed. */
  numbered(
    subject: Subject,
    first: number,
    subjectTitle: string,
    sectionTitle: string,
  ): ReportPhoto[];
}

export const NO_PHOTOS: ReportPhoto[] = [];

function createAlbum(photos: Photo[]): Album {
  const shelves = new Map<Subject, { taken: Photo[]; numbered: ReportPhoto[] }>();
  for (const photo of photos) {
    if (photo.deleted) continue;
    const shelf = shelves.get(photo.subject);
    if (shelf) shelf.taken.push(photo);
    else shelves.set(photo.subject, { taken: [photo], numbered: NO_PHOTOS });
  }
  return {
    has: (subject) => shelves.has(subject),
    numbered(subject, first, subjectTitle, sectionTitle) {
      const shelf = shelves.get(subject);
      if (!shelf) return NO_PHOTOS;
      const last = shelf.numbered[0];
      if (
        last?.number !== first ||
        last.subjectTitle !== subjectTitle ||
        last.sectionTitle !== sectionTitle
      ) {
        shelf.numbered = shelf.taken.map((photo, index) => ({
          number: first + index,
          id: photo.id,
          subject,
          subjectTitle,
          sectionTitle,
          takenAt: photo.takenAt,
          sha256: photo.sha256,
          bytes: photo.bytes,
          width: photo.width,
          height: photo.height,
          imported: photo.imported,
          marks: photo.marks,
          caption: photo.caption.trim(),
        }));
      }
      return shelf.numbered;
    },
  };
}

/** Most edits leave the photos alone, so they are sorted into subjects only when they change. */
export const albumOf = remembered(createAlbum);
