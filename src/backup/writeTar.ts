import { createTarPacker } from 'modern-tar';
import type { BackupTarget } from '../services/backupPickers';

export type AddFile = (name: string, content: Uint8Array) => Promise<void>;

/** Streams the files that `fill` adds to the target, and returns the number of bytes written. */
export async function writeTar(
  target: BackupTarget,
  mtime: Date,
  fill: (add: AddFile) => Promise<void>,
): Promise<number> {
  const { readable, controller } = createTarPacker();
  let written = 0;
  const writing = readable.pipeTo(
    new WritableStream({
      async write(chunk) {
        await target.append(chunk);
        written += chunk.length;
      },
    }),
  );
  const filling = fill(async (name, content) => {
    const body = controller.add({ name, size: content.length, mtime }).getWriter();
    await body.write(content);
    await body.close();
  })
    .then(() => controller.finalize())
    .catch((error: unknown) => controller.error(error));

  // A failure on either side stops the other, and neither may still be running afterwards.
  await writing.finally(() => filling);
  return written;
}
