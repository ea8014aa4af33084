import { UserError } from '../../domain/basics/userError';
import type { Printer } from '../../services/printer';
import { createTaskQueue } from '../../storage/taskQueue';

export const PRINT_TIMEOUT_MS = 180_000;

const enqueue = createTaskQueue();

/** Overlapping prints can hang Android, and neither platform notices a renderer that has died. */
export function queuePrint(printer: Printer, html: string): Promise<string> {
  return enqueue(() => {
    let timer: ReturnType<typeof setTimeout>;
    const timeout = new Promise<never>((_, reject) => {
      const error = new UserError(
        'The phone did not finish the PDF. Close other apps and try again.',
      );
      timer = setTimeout(() => reject(error), PRINT_TIMEOUT_MS);
    });
    return Promise.race([printer.toPdf(html), timeout]).finally(() => clearTimeout(timer));
  });
}
