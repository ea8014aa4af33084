import type { Databases } from './database';
import type { Files } from './files';
import type { Images, PhotoLibrary } from './images';
import type { Printer } from './printer';
import type { Sharing } from './sharing';
import type { Clock, Hashes, SystemSettings } from './system';
import type { VehicleLookup } from './vehicleLookup';
import type { Connectivity } from './connectivity';
import type { TextRecognition } from './textRecognition';
import type { Adapters } from './adapters';
import type { BackupPickers } from './backupPickers';
import type { Billing } from './billing';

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
  vehicleLookup: VehicleLookup;
  connectivity: Connectivity;
  textRecognition: TextRecognition;
  adapters: Adapters;
  backupPickers: BackupPickers;
  /** Null in a build that cannot sell anything. */
  billing: Billing | null;
  systemSettings: SystemSettings;
}
