import { printAsync, printToFileAsync } from 'expo-print';
import type { Printer } from '../services/printer';

export const phonePrinter: Printer = {
  toPdf: async (html) => (await printToFileAsync({ html })).uri,
  preview: (uri) => printAsync({ uri }),
};
