import type { PDFDocument, PDFPage } from '@cantoo/pdf-lib';
import { UserError } from '../../domain/basics/userError';
import { t } from '../../i18n';
import { CACHE_FOLDER, type Files } from '../../services/files';
import type { ExportJob } from '../exportJob';
import { printableDocument } from './document';
import { type Html, html } from './html';
import { mergeRepeats } from './mergeRepeats';
import { addNavigation, anchorPlaces } from './outline';
import { fitsOnePrint, inVolumes, planParts, type PrintPart } from './planParts';
import { type Place, printProof, type Proof } from './proof';
import { queuePrint } from './queuePrint';
import { rowsOpeningPages } from './runOn';
import { cutAtSlots, filled, type Slot, slotsOf, type Slotted } from './slots';

interface Part extends PrintPart {
  document: Slotted;
  /** What the print must come to, or 0 if no proof was needed. */
  pages: number;
}

interface Plan {
  parts: Part[];
  /** In the order of the markup, with the pages of the joined PDF. */
  places: Map<Slot, Place>;
}

/** How much of the work is done once the proofs are read. */
const PROVED = 0.3;
const LATE_PRINT = `${CACHE_FOLDER}/late-print.pdf`;
const NO_PROOF: Proof = { pages: 0, places: new Map() };

function hasInk({ node }: PDFPage): boolean {
  return /\/(Font|XObject)\b/.test(String(node.Resources()));
}

/** A printer that could not load its HTML reports success, with an empty file or page. */
async function print(job: ExportJob, markup: string, done: number): Promise<PDFDocument> {
  const { files } = job.storage.services;
  const path = `${job.basePath}.part`;
  const uri = await queuePrint(job.printer, markup, {
    check: () => job.progress(done),
    discard: (late) => files.adopt(late, LATE_PRINT).then(() => files.remove(LATE_PRINT)),
  });
  await files.adopt(uri, path);
  await job.progress(done);
  const bytes = await files.read(path);
  await files.remove(path);
  // The library is large, so it is loaded here and not at start-up.
  const { PDFDocument } = await import('@cantoo/pdf-lib');
  const pdf = await PDFDocument.load(bytes, { updateMetadata: false })
    .then((loaded) => loaded.getPages().slice(1).some(hasInk) && loaded)
    .catch(() => null);
  if (!pdf) throw new UserError(t('files.blankPrint'));
  return pdf;
}

async function plan(job: ExportJob, pieces: Html[]): Promise<Plan> {
  const documents = inVolumes(pieces).map((volume) =>
    cutAtSlots(printableDocument(job.report, volume)),
  );
  const needsProof =
    documents.map(fitsOnePrint).includes(false) ||
    documents.flatMap(slotsOf).some(({ kind }) => kind === 'anchor');
  const { parts, places }: Plan = { parts: [], places: new Map() };
  let pagesBefore = 0;
  for (const [index, document] of documents.entries()) {
    const done = (PROVED * index) / documents.length;
    const pause = (): Promise<void> => job.progress(done);
    const proof = needsProof
      ? await printProof(document, (markup) => print(job, markup, done), pause)
      : NO_PROOF;
    for (const slot of slotsOf(document)) {
      const place = proof.places.get(slot);
      if (place) places.set(slot, { ...place, page: pagesBefore + place.page });
    }
    const { pages } = proof;
    parts.push(...planParts(document, proof).map((part) => ({ ...part, document, pages })));
    pagesBefore += pages;
  }
  return { parts, places };
}

/** Photos are data URIs, since a phone's printer cannot load local files. */
async function partHtml(
  files: Files,
  { document, photos }: Part,
  places: Map<Slot, Place>,
): Promise<string> {
  const anchors = anchorPlaces(places);
  const opening = rowsOpeningPages(places);
  const images = new Map<Slot, string>();
  for (const photo of photos) {
    const source = `data:image/jpeg;base64,${await files.readBase64(photo.path)}`;
    images.set(photo, `<img style="object-fit: ${photo.fit}" src="${source}">`);
  }
  return filled(document, (slot) => {
    if (slot.kind === 'runOn' && opening.has(slot)) return html`${slot.heading}`.text;
    if (slot.kind !== 'page') return images.get(slot);
    const place = anchors.get(slot.id);
    return place && html`${slot.before}${place.page}${slot.after}`.text;
  });
}

/**
 * Prints a layout, with its links and bookmarks, after a first page that holds the running header.
 * Every part lays out all the text but holds the photos of only some pages, and only those pages
 * are kept. So a part can end on any page, even inside one finding, and leave no seam.
 */
export async function printPages(job: ExportJob, pieces: Html[]): Promise<PDFDocument> {
  const { parts, places } = await plan(job, pieces);

  // A function of its own, so that one part's memory is free before the next is loaded.
  async function withPart(part: Part, index: number, earlier?: PDFDocument): Promise<PDFDocument> {
    const done = PROVED + ((1 - PROVED) * index) / parts.length;
    const pdf = await print(job, await partHtml(job.storage.services.files, part, places), done);
    if (part.pages && pdf.getPageCount() - 1 !== part.pages) {
      throw new UserError(t('files.unfinishedPrint'));
    }
    const { PDFDocument } = await import('@cantoo/pdf-lib');
    const whole = earlier ?? (await PDFDocument.create({ updateMetadata: false }));
    const next = parts[index + 1];
    const end = next?.document === part.document ? next.firstPage : undefined;
    const kept = pdf.getPageIndices().slice(earlier ? part.firstPage : 0, end);
    for (const page of await whole.copyPages(pdf, kept)) whole.addPage(page);
    return whole;
  }

  let joined: PDFDocument | undefined;
  for (const [index, part] of parts.entries()) joined = await withPart(part, index, joined);
  if (!joined) throw new UserError(t('files.blankPrint'));
  if (parts.length > 1) await mergeRepeats(joined);
  await addNavigation(joined, places);
  return joined;
}
