export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** The system may empty this folder while the app is closed. */
export const CACHE_FOLDER = 'cache';

/** The app's own files, by relative path. Writing creates missing folders and overwrites. */
export interface Files {
  /** An address that images and other libraries can load. Never store it. */
  uri(path: string): Promise<string>;
  read(path: string): Promise<Uint8Array>;
  /** Shorter than `length` at the end of the file. */
  readPart(path: string, offset: number, length: number): Promise<Uint8Array>;
  readBase64(path: string): Promise<string>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  openWriter(path: string): Promise<FileWriter>;
  /** Moves in a file that the camera, the printer or the image library made. */
  adopt(sourceUri: string, path: string): Promise<void>;
  /** Null when there is no such file. */
  size(path: string): Promise<number | null>;
  /** The names in a folder; none when it does not exist. '' is the top folder. */
  list(folder: string): Promise<string[]>;
  /** Removes a file or a whole folder, if it exists. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
}
