import type { TextRecognition } from '../../src/services/textRecognition';

// UNBUILT
export function browserTextRecognition(): TextRecognition {
  return {};
}
