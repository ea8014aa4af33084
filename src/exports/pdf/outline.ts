import type { PDFArray, PDFDocument } from '@cantoo/pdf-lib';
import type { Place } from './proof';
import type { Slot } from './slots';

/** A jump shows this many points above its anchor, so that the heading is not at the very edge. */
export const HEADROOM = 20;

/** Where each id leads: to the first of its anchors that was found. */
export function anchorPlaces(places: Map<Slot, Place>): Map<string, Place> {
  const anchors = new Map<string, Place>();
  for (const [slot, place] of places) {
    if (slot.kind === 'anchor' && !anchors.has(slot.id)) anchors.set(slot.id, place);
  }
  return anchors;
}

/** Writes the links and the bookmarks. A link whose anchor was not found is left out. */
export async function addNavigation(pdf: PDFDocument, places: Map<Slot, Place>): Promise<void> {
  const { PDFHexString, PDFName } = await import('@cantoo/pdf-lib');
  const { context, catalog } = pdf;
  const anchors = anchorPlaces(places);
  const jumpTo = ({ page, box: [, , , top] }: Place): PDFArray =>
    context.obj([pdf.getPage(page).ref, 'XYZ', null, top + HEADROOM, null]);

  for (const [slot, { page, box }] of places) {
    const target = slot.kind === 'link' && anchors.get(slot.id);
    if (!target) continue;
    const link = { Type: 'Annot', Subtype: 'Link', Rect: box, Border: [0, 0, 0] };
    pdf
      .getPage(page)
      .node.addAnnot(context.register(context.obj({ ...link, Dest: jumpTo(target) })));
  }

  const bookmarks = [...places].flatMap(([slot, place]) =>
    slot.kind === 'anchor' && slot.bookmark
      ? { Title: PDFHexString.fromText(slot.bookmark), Dest: jumpTo(place) }
      : [],
  );
  if (bookmarks.length === 0) return;
  const root = context.nextRef();
  const refs = bookmarks.map(() => context.nextRef());
  refs.forEach((ref, index) => {
    const kin = { Parent: root, Prev: refs[index - 1], Next: refs[index + 1] };
    context.assign(ref, context.obj({ ...bookmarks[index], ...kin }));
  });
  const ends = { First: refs[0], Last: refs.at(-1), Count: refs.length };
  context.assign(root, context.obj({ Type: 'Outlines', ...ends }));
  catalog.set(PDFName.of('Outlines'), root);
}
