import type { Color, PDFDocument, PDFFont, PDFPage, Rotation } from '@cantoo/pdf-lib';
import { dotted } from '../../domain/basics/text/phrases';
import { t } from '../../i18n';
import { PAGE, printColors } from '../../theme/print';

interface Stamp {
  title: string;
  author: string;
  footer: string[];
  /** Empty for none. */
  watermark: string;
}

const { margins } = PAGE;
const RIGHT = PAGE.width - margins.right;
const TOP = PAGE.height - margins.top;
const HEADER = { height: 26, gap: 8 };
const FOOTER = { size: 8, baseline: 25, rule: 38 };
const WATERMARK = { size: 150, opacity: 0.1 };

interface Pens {
  regular: PDFFont;
  bold: PDFFont;
  diagonal: Rotation;
  ink(name: keyof typeof printColors): Color;
}

/** The standard fonts hold Windows-1252 only. An odder VIN is left to the header and the cover. */
function isEncodable(text: string, font: PDFFont): boolean {
  const known = new Set(font.getCharacterSet());
  return [...text].every((letter) => known.has(letter.charCodeAt(0)));
}

function drawFooter(
  page: PDFPage,
  { regular: font, ink }: Pens,
  left: string,
  right: string,
): void {
  const { size, baseline: y, rule } = FOOTER;
  page.drawLine({
    start: { x: margins.left, y: rule },
    end: { x: RIGHT, y: rule },
    thickness: 0.75,
    color: ink('line'),
  });
  const look = { font, size, y, color: ink('muted') };
  page.drawText(left, { ...look, x: margins.left });
  page.drawText(right, { ...look, x: RIGHT - font.widthOfTextAtSize(right, size) });
}

function drawWatermark(page: PDFPage, { bold: font, ink, diagonal }: Pens, word: string): void {
  const along = (font.widthOfTextAtSize(word, WATERMARK.size) / 2) * Math.SQRT1_2;
  const across = (font.heightAtSize(WATERMARK.size, { descender: false }) / 2) * Math.SQRT1_2;
  page.drawText(word, {
    ...WATERMARK,
    font,
    color: ink('fail'),
    rotate: diagonal,
    x: PAGE.width / 2 - along + across,
    y: PAGE.height / 2 - along - across,
  });
}

/**
 * Adds what repeats on each page, which iOS cannot print from HTML. The first printed page holds
 * only the running header: it is lifted onto every page after the cover, and then dropped.
 */
export async function stampPages(
  pdf: PDFDocument,
  stamp: Stamp,
): Promise<{ bytes: Uint8Array; pages: number }> {
  const { colorString, degrees, StandardFonts } = await import('@cantoo/pdf-lib');
  const strip = { left: margins.left, right: RIGHT, top: TOP, bottom: TOP - HEADER.height };
  const header = await pdf.embedPage(pdf.getPage(0), strip);
  await header.embed();
  const pages = pdf.getPages().slice(1);
  pdf.removePage(0);

  const pens: Pens = {
    regular: await pdf.embedFont(StandardFonts.Helvetica),
    bold: await pdf.embedFont(StandardFonts.HelveticaBold),
    diagonal: degrees(45),
    ink: (name) => colorString(printColors[name]).rgb,
  };
  const footer = dotted(...stamp.footer.filter((part) => isEncodable(part, pens.regular)));
  pages.forEach((page, index) => {
    if (index > 0) page.drawPage(header, { x: margins.left, y: TOP + HEADER.gap });
    drawFooter(page, pens, footer, t('report.page', { page: index + 1, pages: pages.length }));
    if (stamp.watermark) drawWatermark(page, pens, stamp.watermark);
  });
  pdf.setTitle(stamp.title);
  pdf.setAuthor(stamp.author);
  pdf.setLanguage('en');
  pdf.setCreator('Treadmark');
  return { bytes: await pdf.save(), pages: pages.length };
}
