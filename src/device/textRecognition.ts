import type { TextRecognition } from '../services/textRecognition';

// UNBUILT
export function phoneTextRecognition(): TextRecognition {
  return {};
}
