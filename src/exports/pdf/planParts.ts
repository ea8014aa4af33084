import { UserError } from '../../domain/basics/userError';
import { t } from '../../i18n';
import { MOST_HTML_BYTES } from '../../services/printer';
import type { Html } from './html';
import { MARKER_BYTES, type Proof } from './proof';
import { cutAtSlots, type Slot, slotsOf, type Slotted } from './slots';

type PhotoSlot = Extract<Slot, { kind: 'photo' }>;

/** One print. Its pages are kept from `firstPage` up to the next part's. */
export interface PrintPart {
  firstPage: number;
  photos: PhotoSlot[];
}

/** Leaves half of a print for photos. */
const MOST_TEXT_BYTES = MOST_HTML_BYTES / 2;

function textBytes(document: Slotted): number {
  const encoder = new TextEncoder();
  const bytesOf = (piece: string | Slot): number =>
    typeof piece === 'string' ? encoder.encode(piece).length : MARKER_BYTES;
  return document.reduce((sum, piece) => sum + bytesOf(piece), 0);
}

function base64Bytes(photos: PhotoSlot[]): number {
  return photos.reduce((sum, { bytes }) => sum + 4 * Math.ceil(bytes / 3), 0);
}

function photosOf(document: Slotted): PhotoSlot[] {
  return slotsOf(document).filter((slot) => slot.kind === 'photo');
}

/** A layout's pieces in as few documents as their text allows: one, short of hundreds of pages. */
export function inVolumes(pieces: Html[]): Html[][] {
  const volumes: Html[][] = [];
  let room = -1;
  for (const piece of pieces) {
    const bytes = textBytes(cutAtSlots(piece.text));
    if (bytes > room) {
      volumes.push([]);
      room = MOST_TEXT_BYTES;
    }
    volumes.at(-1)?.push(piece);
    room -= bytes;
  }
  return volumes;
}

export function fitsOnePrint(document: Slotted): boolean {
  return base64Bytes(photosOf(document)) <= roomForPhotos(document);
}

function roomForPhotos(document: Slotted): number {
  const room = MOST_HTML_BYTES - textBytes(document);
  if (room < 0) throw new UserError(t('files.tooMuchText'));
  return room;
}

/** Gives each part the photos of as many whole pages as fit beside the document's text. */
export function planParts(document: Slotted, { pages, places }: Proof): PrintPart[] {
  const photos = photosOf(document);
  // Without markers no page is known to be whole. Android's printer, which has the limit, keeps them.
  if (!photos.some((photo) => places.has(photo))) return [{ firstPage: 1, photos }];

  const unplaced = photos.filter((photo) => !places.has(photo));
  const room = roomForPhotos(document);
  const fits = (...lists: PhotoSlot[][]): boolean => base64Bytes(lists.flat()) <= room;
  const parts: PrintPart[] = [];
  for (let page = 1; page <= pages; page++) {
    const onPage = photos.filter((photo) => places.get(photo)?.page === page);
    const last = parts.at(-1);
    if (last && fits(last.photos, onPage)) last.photos.push(...onPage);
    else if (fits(unplaced, onPage))
      parts.push({ firstPage: page, photos: [...unplaced, ...onPage] });
    else throw new UserError(t('files.tooMuchText'));
  }
  return parts;
}
