import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';
import type { BackupPickers } from '../services/backupPickers';
import { readPart, withHandle } from './files';

/** Cancelling the folder picker throws, with a code of each platform's own. */
const CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** Where iOS puts the copy that its picker always makes. */
const PICKERS_COPY = /^file:.*\/tmp\/[^/]+-Inbox\//;

function append(file: File, bytes: Uint8Array): void {
  // On iOS an appending `write` raises a native exception on a full disk, where a handle throws.
  // On Android, garbage collection can close the handle of a picked file.
  if (Platform.OS === 'ios') withHandle(file, FileMode.Append, (open) => open.writeBytes(bytes));
  else file.write(bytes, { append: true });
}

export function phoneBackupPickers(): BackupPickers {
  return {
    async createTarget(name) {
      const folder = await Directory.pickDirectoryAsync().catch((error: { code: string }) => {
        if (CANCELLED.includes(error.code)) return null;
        throw error;
      });
      if (!folder) return null;
      const file = folder.createFile(name, 'application/x-tar');
      return {
        append: async (bytes) => append(file, bytes),
        finish: async () => file.size,
        discard: async () => file.delete(),
      };
    },
    async pickSource() {
      const picked = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
      if (!picked) return null;
      const file = new File(picked.uri);
      return {
        size: file.size,
        // The second try is for a handle that Android closed under the first.
        read: (offset, length) =>
          readPart(file, offset, length).catch(() => readPart(file, offset, length)),
        async release() {
          if (PICKERS_COPY.test(file.uri)) file.delete();
        },
      };
    },
  };
}
