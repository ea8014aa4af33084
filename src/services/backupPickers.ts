// UNBUILT
export type BackupPickers = object;
