import { getDocumentProxy } from 'unpdf';
import { HEADROOM } from '../../src/exports/pdf/outline';
import { squeezed } from './readPdf';

/** From an anchor down to the baseline of its heading's first line, at most. */
const FIRST_LINE = 24;

/** A PDF's links and bookmarks as a reader's program sees them, with the text at both ends. */
export async function readNavigation(bytes: Uint8Array) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages = await Promise.all(
    Array.from({ length: pdf.numPages }, async (_, index) => {
      const page = await pdf.getPage(index + 1);
      const { items } = await page.getTextContent();
      return { words: items.filter((item) => 'str' in item), notes: await page.getAnnotations() };
    }),
  );
  const textIn = (index: number, [left, bottom, right, top]: number[]) =>
    squeezed(
      pages[index].words
        .filter(
          ({ transform: [, , , , x, y] }) => x > left - 1 && x < right && y > bottom && y < top,
        )
        .map(({ str }) => str)
        .join(''),
    );
  const follow = async ([ref, , , y]: unknown[]) => {
    const index = await pdf.getPageIndex(ref as { num: number; gen: number });
    const top = (y as number) - HEADROOM;
    return { page: index + 1, line: textIn(index, [0, top - FIRST_LINE, Infinity, top + 4]) };
  };
  const links = pages.flatMap(({ notes }, index) =>
    notes
      .filter(({ dest }) => dest)
      .map(async ({ dest, rect }) => ({ text: textIn(index, rect), ...(await follow(dest)) })),
  );
  const bookmarks = ((await pdf.getOutline()) ?? []).map(async ({ title, dest }) => ({
    title,
    ...(await follow(dest as unknown[])),
  }));
  return { links: await Promise.all(links), bookmarks: await Promise.all(bookmarks) };
}
