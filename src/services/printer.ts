export interface Printer {
  /** Prints to a US Letter PDF and returns its address, for `Files.adopt`. */
  toPdf(html: string): Promise<string>;
  /** Opens the system's print preview of a PDF. */
  preview(uri: string): Promise<void>;
}
