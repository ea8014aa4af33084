import { UserError } from '../../domain/basics/userError';
import { t } from '../../i18n';
import type { Printer } from '../../services/printer';
import { createTaskQueue } from '../../storage/taskQueue';

export const PRINT_TIMEOUT_MS = 180_000;
/** A print cannot be stopped. The next one gives a cancelled one this long to end. */
export const CANCELLED_GRACE_MS = 5000;
export const CHECK_EVERY_MS = 200;

interface Waiter {
  /** Called while the printer works. It ends the wait by throwing. */
  check(): Promise<void>;
  /** Given the file of a print that ends after the wait has. */
  discard(uri: string): Promise<void>;
}

const enqueue = createTaskQueue();

function settlesWithin(work: Promise<unknown>, ms: number): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), ms);
    const settled = (): void => {
      clearTimeout(timer);
      resolve(true);
    };
    work.then(settled, settled);
  });
}

/** Overlapping prints can hang Android, and neither platform notices a renderer that has died. */
export function queuePrint(
  printer: Printer,
  html: string,
  { check, discard }: Waiter,
): Promise<string> {
  let printing: Promise<string> | undefined;
  const result = enqueue(async () => {
    await check();
    printing = printer.toPdf(html);
    for (let waited = 0; waited < PRINT_TIMEOUT_MS; waited += CHECK_EVERY_MS) {
      if (await settlesWithin(printing, CHECK_EVERY_MS)) return printing;
      await check();
    }
    throw new UserError(t('files.unfinishedPrint'));
  });
  void enqueue(() =>
    result.catch(() => printing && settlesWithin(printing.then(discard), CANCELLED_GRACE_MS)),
  );
  return result;
}
