import { getDocumentAsync } from 'expo-document-picker';
import type { BackupPickers } from '../../src/services/backupPickers';
import { beforeWrite } from './disk';
import { partOf } from './files';
import { browserSharing } from './sharing';

const TAR = 'application/x-tar';

/** A backup is downloaded, so its folder is the one that the browser asks for or is set to. */
export function browserBackupPickers(): BackupPickers {
  return {
    async createTarget(name) {
      const parts: Blob[] = [];
      return {
        async append(bytes) {
          await beforeWrite();
          parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>]));
        },
        async finish() {
          const whole = new Blob(parts, { type: TAR });
          await browserSharing.share({ uri: URL.createObjectURL(whole), name, mimeType: TAR });
          return whole.size;
        },
        discard: async () => void parts.splice(0),
      };
    },
    async pickSource() {
      const { file, uri } = (await getDocumentAsync({ base64: false })).assets?.[0] ?? {};
      if (!file || !uri) return null;
      return {
        size: file.size,
        read: (offset, length) => partOf(file, offset, length),
        release: async () => URL.revokeObjectURL(uri),
      };
    },
  };
}
