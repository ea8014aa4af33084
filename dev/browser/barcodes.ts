import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import reader from 'zxing-wasm/reader/zxing_reader.wasm';

/** expo-camera uses the page's BarcodeDetector. Its own fallback would fetch the reader from a CDN. */
export function installBarcodeReader(): void {
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(reader).uri } });
  Object.assign(globalThis, { BarcodeDetector });
}
