import type { PDFDocument, PDFObject, PDFRef } from '@cantoo/pdf-lib';

/** Stores once what several parts brought: the fonts, and a photo that is also a thumbnail. */
export async function mergeRepeats({ context }: PDFDocument): Promise<void> {
  const { PDFArray, PDFDict, PDFRawStream } = await import('@cantoo/pdf-lib');

  /** Deletes each stream that repeats an earlier one, and tells which that is. */
  function dropRepeats(): Map<PDFObject, PDFRef> {
    const alike = new Map<string, { ref: PDFRef; bytes: Uint8Array }[]>();
    const firsts = new Map<PDFObject, PDFRef>();
    for (const [ref, stream] of context.enumerateIndirectObjects()) {
      if (!(stream instanceof PDFRawStream)) continue;
      const bytes = stream.getContents();
      const key = `${bytes.length} ${stream.dict.toString()}`;
      const earlier = alike.get(key) ?? [];
      const first = earlier.find((other) => other.bytes.every((byte, at) => byte === bytes[at]));
      if (first) {
        firsts.set(ref, first.ref);
        context.delete(ref);
      } else {
        alike.set(key, [...earlier, { ref, bytes }]);
      }
    }
    return firsts;
  }

  function repointed(object: PDFObject, firsts: Map<PDFObject, PDFRef>): PDFObject {
    if (object instanceof PDFRawStream) repointed(object.dict, firsts);
    if (object instanceof PDFDict) {
      for (const [key, value] of object.entries()) object.set(key, repointed(value, firsts));
    }
    if (object instanceof PDFArray) {
      object.asArray().forEach((value, index) => object.set(index, repointed(value, firsts)));
    }
    return firsts.get(object) ?? object;
  }

  // Two copies of an image are alike only once their colour profiles have been merged.
  for (let firsts = dropRepeats(); firsts.size > 0; firsts = dropRepeats()) {
    for (const [, object] of context.enumerateIndirectObjects()) repointed(object, firsts);
  }
}
