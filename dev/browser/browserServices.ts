import { InteractionManager, TextInput } from 'react-native';
import { phoneHashes } from '../../src/device/hashes';
import { phonePhotoLibrary } from '../../src/device/photoLibrary';
import type { Services } from '../../src/services';
import { browserClock } from './clock';
import { browserDatabases } from './database';
import { browserFiles } from './files';
import { browserImages } from './images';
import { reportMovedViews } from './layoutEvents';
import { addSetNativeProps, keepFocusOnTaps } from './nativeViews';
import { browserPrinter } from './printer';
import { browserSharing } from './sharing';
import { browserVehicleLookup } from './vehicleLookup';
import { browserConnectivity } from './connectivity';
import { browserTextRecognition } from './textRecognition';
import { simulatedAdapters } from '../adapter/simulatedAdapters';
import { browserBackupPickers } from './backupPickers';
import { installBarcodeReader } from './barcodes';

const SETTINGS_NOTE =
  'On a phone this opens Treadmark’s settings. In a browser, use the icon beside the address.';

export function browserServices(): Services {
  // react-native-web lacks this, and a text field in a bottom sheet throws on blur without it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  // Otherwise lists draw further rows only when the browser is idle, which it may not say for long.
  InteractionManager.setDeadline(8);
  reportMovedViews();
  addSetNativeProps();
  keepFocusOnTaps();
  installBarcodeReader();
  return {
    databases: browserDatabases,
    files: browserFiles,
    images: browserImages,
    hashes: phoneHashes,
    clock: browserClock,
    photoLibrary: { ...phonePhotoLibrary, release: async ({ uri }) => URL.revokeObjectURL(uri) },
    printer: browserPrinter,
    sharing: browserSharing,
    vehicleLookup: browserVehicleLookup(),
    connectivity: browserConnectivity(),
    textRecognition: browserTextRecognition(),
    adapters: simulatedAdapters(),
    backupPickers: browserBackupPickers(),
    billing: null,
    systemSettings: { open: async () => alert(SETTINGS_NOTE) },
  };
}
