import type { StorageServices } from '../services';
import { otherFolders, removeFolder } from './dataFolders';
import type { Progress } from './progress';
import type { Storage } from './storage';

// A rescue keeps what it replaces: the database when carrying on, the whole folder when restoring.

const DATABASES = 'damaged';
const COPY_BYTES = 4 * 1024 * 1024;

/** Copies a folder's database, byte for byte, to where only the user removes it. */
export async function keepDamagedDatabase(
  { files, databases }: StorageServices,
  folder: string,
): Promise<void> {
  const kept = `${DATABASES}/${(await files.list(DATABASES)).length + 1}`;
  const { main, log } = await databases.filesOf(folder);
  for (const path of [main, log]) {
    const size = await files.size(path);
    if (!size) continue;
    const copy = await files.openWriter(`${kept}/${path.split('/').at(-1)}`);
    try {
      for (let at = 0; at < size; at += COPY_BYTES) {
        await copy.write(await files.readPart(path, at, COPY_BYTES));
      }
    } finally {
      await copy.close();
    }
  }
}

export async function sizeOfDamagedCopies(
  { services: { files, databases }, folder: current }: Storage,
  progress: Progress,
): Promise<number> {
  const folders = await otherFolders(files, current, 'damaged');
  let bytes = 0;
  for (const folder of folders) {
    const { main, log } = await databases.filesOf(folder);
    for (const path of [main, log]) bytes += (await files.size(path)) ?? 0;
  }
  const tops = [DATABASES, ...folders.flatMap((one) => [`${one}/photos`, `${one}/copies`])];
  for (const [index, top] of tops.entries()) {
    for (const group of await files.list(top)) {
      await progress(index / tops.length);
      for (const name of await files.list(`${top}/${group}`)) {
        bytes += (await files.size(`${top}/${group}/${name}`)) ?? 0;
      }
    }
  }
  return bytes;
}

export async function deleteDamagedCopies({ services, folder: current }: Storage): Promise<void> {
  for (const folder of await otherFolders(services.files, current, 'damaged')) {
    await removeFolder(services, folder);
  }
  await services.files.remove(DATABASES);
}
