import MlKit from '@react-native-ml-kit/text-recognition';
import { Platform } from 'react-native';
import type { TextRecognition } from '../services/textRecognition';
import { consume } from './files';
import { phoneImages } from './images';

const UPRIGHT_QUALITY = 0.9;

async function readWithMlKit(uri: string): Promise<string> {
  return (await MlKit.recognize(uri)).text;
}

async function readWithVision(uri: string): Promise<string> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loading it throws on Android, where it is not linked.
  const vision: typeof import('expo-text-extractor') = require('expo-text-extractor');
  // The camera stores its rotation as a tag, which this library does not pass on to Vision.
  const upright = await phoneImages.encode(uri, { quality: UPRIGHT_QUALITY });
  return (await consume(upright.uri, vision.extractTextFromImage)).join('\n');
}

/** ML Kit's metrics can be cut off on Android only, so iOS is built without it. */
export const phoneTextRecognition: TextRecognition = {
  read: (uri) => consume(uri, Platform.OS === 'ios' ? readWithVision : readWithMlKit),
};
