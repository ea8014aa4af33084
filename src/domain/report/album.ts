import { remembered } from '../basics/remembered';
import type { Subject } from '../basics/subject';
import type { Photo } from '../topics/photos/photo';
import type { ReportPhoto } from './finding';

/** Numbers a subject's photos: the same array as last time, unless the numbers or titles have changed. */
export type Album = (
  subject: Subject,
  first: number,
  subjectTitle: string,
  sectionTitle: string,
) => ReportPhoto[];

const NO_PHOTOS: ReportPhoto[] = [];

function numbered(
  taken: Photo[],
  first: number,
  subjectTitle: string,
  sectionTitle: string,
): ReportPhoto[] {
  return taken.map((photo, index) => ({
    number: first + index,
    id: photo.id,
    subject: photo.subject,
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

function createAlbum(photos: Photo[]): Album {
  const shelves = new Map<Subject, { taken: Photo[]; numbered: ReportPhoto[] | null }>();
  photos.forEach((photo) => {
    const { subject, deleted } = photo;
    if (deleted) return;
    const shelf = shelves.get(subject);
    if (shelf) shelf.taken.push(photo);
    else shelves.set(subject, { taken: [photo], numbered: null });
  });
  return (subject, first, subjectTitle, sectionTitle) => {
    const shelf = shelves.get(subject);
    if (!shelf) return NO_PHOTOS;
    const last = shelf.numbered?.[0];
    if (
      shelf.numbered &&
      last?.number === first &&
      last.subjectTitle === subjectTitle &&
      last.sectionTitle === sectionTitle
    )
      return shelf.numbered;
    shelf.numbered = numbered(shelf.taken, first, subjectTitle, sectionTitle);
    return shelf.numbered;
  };
}

/** Most edits leave the photos alone, so they are sorted into subjects only when they change. */
export const albumOf = remembered(createAlbum);
