import type { BackupPickers } from '../../src/services/backupPickers';

// UNBUILT
export function browserBackupPickers(): BackupPickers {
  return {};
}
