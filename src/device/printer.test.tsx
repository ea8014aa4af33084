import { printAsync } from 'expo-print';
import { phonePrinter } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

function previewEndingIn(code: string) {
  jest.mocked(printAsync).mockRejectedValue(Object.assign(new Error(code), { code }));
  return phonePrinter.preview('file:///report.pdf');
}

test('closing the preview without printing is no failure', async () => {
  await expect(previewEndingIn('ERR_PRINT_INCOMPLETE')).resolves.toBeUndefined();
});

test('a print job that fails is still reported', async () => {
  await expect(previewEndingIn('ERR_PRINTING_JOB_FAILED')).rejects.toThrow('JOB_FAILED');
});
