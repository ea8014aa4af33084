import { createTarPacker } from 'modern-tar';

type AddFile = (name: string, content: Uint8Array) => Promise<void>;

/** Streams the files that `fill` adds. Adding waits whenever `write` falls behind. */
export async function writeTar(
  write: (chunk: Uint8Array) => Promise<void>,
  mtime: Date,
  fill: (add: AddFile) => Promise<void>,
): Promise<void> {
  const { readable, controller } = createTarPacker();
  const writing = readable.pipeTo(new WritableStream({ write }));
  const filling = fill(async (name, content) => {
    const body = controller.add({ name, size: content.length, mtime }).getWriter();
    await body.write(content);
    await body.close();
  })
    .then(() => controller.finalize())
    .catch((error: unknown) => controller.error(error));

  // A failure on either side stops the other, and neither may still be running afterwards.
  await writing.finally(() => filling);
}
