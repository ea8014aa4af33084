/** A new file outside the app. */
export interface BackupTarget {
  append(bytes: Uint8Array): Promise<void>;
  /** Ends the file and returns its size as stored. */
  finish(): Promise<number>;
  discard(): Promise<void>;
}

/** A file outside the app, which may be far larger than memory. */
export interface BackupSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Frees whatever was needed to read it. The user's own file stays. */
  release(): Promise<void>;
}

/** Each returns null when the user cancels. */
export interface BackupPickers {
  /** Asks for a folder and creates the file there, never over an existing one. */
  createTarget(name: string): Promise<BackupTarget | null>;
  pickSource(): Promise<BackupSource | null>;
}
