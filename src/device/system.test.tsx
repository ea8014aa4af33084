import { DeviceEventEmitter, Platform } from 'react-native';
import { nativeError } from '../../test/native/expoModules';
import { contentOf } from '../../test/native/fileSystem';
import { assets, print, sharing } from '../../test/native/system';
import { MARGIN_RULE } from '../services/printer';
import { PAGE } from '../theme/print';
import { phoneConnectivity } from './connectivity';
import { phoneHashes } from './hashes';
import { phonePrinter } from './printer';
import { phoneSharing } from './sharing';

const uri = 'file:///report.pdf';

describe('the printer', () => {
  it('reports a failure, then prints with the font embedded and the margins given once', async () => {
    const printing = () => phonePrinter.toPdf('<html><head></head><body>Report</body></html>');
    assets.downloadAsync.mockRejectedValueOnce(nativeError('ERR_UNABLE_TO_DOWNLOAD_ASSET'));
    await expect(printing()).rejects.toThrow('DOWNLOAD_ASSET');
    print.printToFileAsync.mockRejectedValueOnce(nativeError('ERR_PDF_NOT_RENDERED'));
    await expect(printing()).rejects.toThrow('NOT_RENDERED');

    expect(String(contentOf(await printing()))).toBe('%PDF');
    const [{ html, ...page }] = print.printToFileAsync.mock.lastCall;
    expect(page).toEqual({ ...PAGE, textZoom: 100 });
    expect(html).toContain(`data:font/ttf;base64,${btoa('a font')}`);
    expect(html.includes(MARGIN_RULE)).toBe(Platform.OS === 'android');
  });

  it('tells a preview that was closed from a job that failed', async () => {
    print.print.mockRejectedValueOnce(nativeError('ERR_PRINT_INCOMPLETE'));
    await expect(phonePrinter.preview(uri)).resolves.toBeUndefined();
    print.print.mockRejectedValueOnce(nativeError('ERR_PRINTING_JOB_FAILED'));
    await expect(phonePrinter.preview(uri)).rejects.toThrow('JOB_FAILED');
    expect(print.print).toHaveBeenLastCalledWith({ uri });
  });
});

it('shares a file with its type, and reports a sheet that will not open', async () => {
  const file = { uri, name: 'Report.pdf', mimeType: 'application/pdf' };
  await phoneSharing.share(file);
  expect(sharing.shareAsync).toHaveBeenCalledWith(uri, {
    mimeType: 'application/pdf',
    dialogTitle: 'Report.pdf',
  });
  sharing.shareAsync.mockRejectedValueOnce(nativeError('ERR_SHARING_IN_PROGRESS'));
  await expect(phoneSharing.share(file)).rejects.toThrow('IN_PROGRESS');
});

it('hashes only the bytes in view, and makes a new id each time', async () => {
  const abc = new Uint8Array([0, 97, 98, 99, 0]).subarray(1, 4);
  expect(await phoneHashes.sha256(abc)).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
  expect(phoneHashes.newId()).not.toBe(phoneHashes.newId());
});

it('follows the network without calling anyone to test it', async () => {
  const calls = jest.fn(() => new Promise<Response>(() => {}));
  globalThis.fetch = calls;
  const connectivity = phoneConnectivity();
  const seen: boolean[] = [];
  connectivity.subscribe(() => seen.push(connectivity.isOnline()));
  await new Promise((resolve) => setTimeout(resolve));
  for (const isConnected of [false, true, true, null]) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'cellular', isConnected });
  }
  expect(seen).toEqual([true, false, true, false]);
  expect(calls).not.toHaveBeenCalled();
});
