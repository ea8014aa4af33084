import type { BackupPickers } from '../services/backupPickers';

// UNBUILT
export function phoneBackupPickers(): BackupPickers {
  return {};
}
