import { openSettings } from 'expo-linking';
import { phoneDatabases } from './device/database';
import { phoneFiles } from './device/files';
import { phoneHashes } from './device/hashes';
import { phoneImages } from './device/images';
import { phonePhotoLibrary } from './device/photoLibrary';
import { phonePrinter } from './device/printer';
import { phoneSharing } from './device/sharing';
import type { Services } from './services';
import { liveNhtsa } from './lookups/nhtsaClient';
import { phoneConnectivity } from './device/connectivity';
import { phoneTextRecognition } from './device/textRecognition';
import { bluetoothAdapters } from './device/bluetooth';
import { phoneBackupPickers } from './device/backupPickers';

export function phoneServices(): Services {
  return {
    databases: phoneDatabases,
    files: phoneFiles,
    images: phoneImages,
    hashes: phoneHashes,
    clock: { now: () => new Date() },
    photoLibrary: phonePhotoLibrary,
    printer: phonePrinter,
    sharing: phoneSharing,
    vehicleLookup: liveNhtsa(),
    connectivity: phoneConnectivity(),
    textRecognition: phoneTextRecognition,
    adapters: bluetoothAdapters(),
    backupPickers: phoneBackupPickers(),
    billing: null,
    systemSettings: { open: openSettings },
  };
}
