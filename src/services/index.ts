import type { Databases } from './database';
import type { Files } from './files';
import type { Images, PhotoLibrary } from './images';
import type { Printer } from './printer';
import type { Sharing } from './sharing';
import type { Clock, Hashes, SystemSettings } from './system';

/** What storage needs. */
export interface StorageServices {
  databases: Databases;
  files: Files;
  images: Images;
  hashes: Hashes;
  clock: Clock;
}

/** Everything outside the app. An entry point builds one and hands it to <App>. */
export interface Services extends StorageServices {
  photoLibrary: PhotoLibrary;
  printer: Printer;
  sharing: Sharing;
  systemSettings: SystemSettings;
}
