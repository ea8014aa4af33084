import { formatBytes } from './bytes';

test.each([
  [0, '0 KB'],
  [12, '1 KB'],
  [820_400, '820 KB'],
  [999_700, '1 MB'],
  [6_440_000, '6.4 MB'],
  [412_300_000, '412 MB'],
  [999_900_000, '1 GB'],
  [3_500_000_000, '3.5 GB'],
])('%d bytes read as %s', (bytes, text) => {
  expect(formatBytes(bytes)).toBe(text);
});
