import type { PDFDocument } from '@cantoo/pdf-lib';
import UPNG from '@pdf-lib/upng';
import { type Box, drawnImages } from './drawnImages';
import { filled, type Slot, slotsOf, type Slotted } from './slots';

export interface Place {
  /** From 1, since the running header is printed on page 0. */
  page: number;
  box: Box;
}

/** What a print without photos shows of the real ones. */
export interface Proof {
  pages: number;
  /** A slot whose marker was not found has no place. */
  places: Map<Slot, Place>;
}

/** More than a marker's element takes. */
export const MARKER_BYTES = 300;

/** A marker is told by its size in pixels, a sliver that no photo or logo is. */
const MARKER = { width: 101, height: 3, widths: 400 };

function markerSize(index: number): [width: number, height: number] {
  const { width, height, widths } = MARKER;
  return [width + (index % widths), height + Math.floor(index / widths)];
}

function marker([width, height]: [number, number]): string {
  const white = new Uint8Array(width * height * 4).fill(255);
  const png = btoa(
    String.fromCharCode(...new Uint8Array(UPNG.encode([white.buffer], width, height, 0))),
  );
  return `<img style="display: block; width: 100%; height: 100%" src="data:image/png;base64,${png}">`;
}

/**
 * Neither phone's printer tells where anything fell, and their own links differ. So each slot is
 * filled with a marker, a tiny image that is then looked for in the PDF.
 */
export async function printProof(
  document: Slotted,
  print: (html: string) => Promise<PDFDocument>,
  pause: () => Promise<void>,
): Promise<Proof> {
  const sought = slotsOf(document).filter(({ kind }) => kind !== 'page');
  const bySize = new Map(sought.map((slot, index) => [markerSize(index).join(), slot]));
  const markers = new Map<Slot, string>();
  for (const [index, slot] of sought.entries()) {
    markers.set(slot, marker(markerSize(index)));
    await pause();
  }
  const pdf = await print(filled(document, (slot) => markers.get(slot)));

  const places = new Map<Slot, Place>();
  for (const [page, printed] of pdf.getPages().entries()) {
    for (const { width, height, box } of await drawnImages(printed)) {
      const slot = bySize.get([width, height].join());
      if (slot && !places.has(slot)) places.set(slot, { page, box });
    }
    await pause();
  }
  return { pages: pdf.getPageCount() - 1, places };
}
