import { PAGE, PRINT_FONT, type PrintWeight } from '../theme/print';

export interface Printer {
  /**
   * Prints a whole HTML document on PAGE, with PRINT_FONT supplied, and returns the PDF's address
   * for `Files.adopt`.
   */
  toPdf(html: string): Promise<string>;
  /** Opens the system's print preview of a PDF. Closing it without printing is no failure. */
  preview(uri: string): Promise<void>;
}

/** The most that a printer is handed at once. Android prints a blank page from about 15 MB. */
export const MOST_PRINT_BYTES = 8_000_000;
/** What that leaves for `toPdf`, which adds 1.4 MB of fonts. */
export const MOST_HTML_BYTES = MOST_PRINT_BYTES - 1_400_000;

const { top, right, bottom, left } = PAGE.margins;

/** How Chromium, and so Android, is told the margins. */
export const MARGIN_RULE = `@page { margin: ${top}pt ${right}pt ${bottom}pt ${left}pt }`;

/** Embedded, because a linked font can print as blank text. */
export function fontRule(weight: PrintWeight, base64: string): string {
  const source = `url(data:font/ttf;base64,${base64})`;
  return `@font-face { font-family: '${PRINT_FONT}'; font-weight: ${weight}; font-display: swap; src: ${source} }`;
}

export function withRules(html: string, rules: string[]): string {
  return html.replace('</head>', `<style>${rules.join('\n')}</style></head>`);
}
