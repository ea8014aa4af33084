import { createHash, randomUUID } from 'node:crypto';
import { NativeModules } from 'react-native';
import { fakeNativeHalf } from './expoModules';
import { putInCache } from './fileSystem';

export const print = fakeNativeHalf('ExpoPrint', {
  print: jest.fn(),
  printToFileAsync: jest.fn(async (_options: { html: string }) => ({ uri: putInCache('%PDF') })),
});

export const assets = fakeNativeHalf('ExpoAsset', {
  downloadAsync: jest.fn(async () => putInCache('a font')),
});

export const sharing = fakeNativeHalf('ExpoSharing', { shareAsync: jest.fn() });

fakeNativeHalf('ExpoCrypto', {
  digest: (algorithm: string, output: Uint8Array, data: Uint8Array) =>
    output.set(createHash(algorithm).update(data).digest()),
  randomUUID,
});

Object.assign(NativeModules.RNCNetInfo, {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
});
