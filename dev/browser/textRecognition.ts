import type { TextRecognition } from '../../src/services/textRecognition';
import { knob } from './knobs';

export const plateText = knob<string>('plateText', 'VIN 2HGFC2F61KH541938');

/** Neither phone's reader has a browser build, so every picture reads as the panel's text. */
export function browserTextRecognition(): TextRecognition {
  return { read: async () => plateText.get() };
}
