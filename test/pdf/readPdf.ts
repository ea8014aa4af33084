import { extractText } from 'unpdf';
import type { ExportJob, ExportResult } from '../../src/exports/exportJob';

/**
 * Text without its spacing, which depends on where lines wrap. Where two characters share one
 * glyph, as the micro sign and mu do, the reader may name either, so those are made alike.
 */
export function squeezed(text: string) {
  return text
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(/\u02bc/g, '’')
    .replace(/\u02ee/g, '”');
}

/** Runs an export and reads the real file back. */
export async function readPdf(job: ExportJob, exporter: (job: ExportJob) => Promise<ExportResult>) {
  const prints: string[] = [];
  const toPdf = (html: string) => {
    prints.push(html);
    return job.printer.toPdf(html);
  };
  const result = await exporter({ ...job, printer: { ...job.printer, toPdf } });
  const bytes = Buffer.from(await job.storage.services.files.read(result.paths[0]!));
  const pages = (await extractText(new Uint8Array(bytes))).text.map(squeezed);
  return {
    result,
    bytes,
    pages,
    /** The HTML of each print. */
    prints,
    /** Those of the phrases that are not in the PDF, or not on the page of that index. */
    lacks(phrases: string[], page?: number) {
      const text = page === undefined ? pages.join('') : pages.at(page)!;
      return phrases.filter((phrase) => !text.includes(squeezed(phrase)));
    },
  };
}
