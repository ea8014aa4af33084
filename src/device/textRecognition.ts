import Recognizer from '@react-native-ml-kit/text-recognition';
import { File } from 'expo-file-system';
import type { TextRecognition } from '../services/textRecognition';

export function phoneTextRecognition(): TextRecognition {
  return {
    async read(uri) {
      try {
        return (await Recognizer.recognize(uri)).text;
      } finally {
        new File(uri).delete();
      }
    },
  };
}
