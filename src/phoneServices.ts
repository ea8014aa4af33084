import { openSettings } from 'expo-linking';
import { phoneDatabases } from './device/database';
import { phoneFiles } from './device/files';
import { phoneHashes } from './device/hashes';
import { phoneImages } from './device/images';
import { phonePhotoLibrary } from './device/photoLibrary';
import { phonePrinter } from './device/printer';
import { phoneSharing } from './device/sharing';
import type { Services } from './services';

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
    systemSettings: { open: openSettings },
  };
}
