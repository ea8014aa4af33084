import { formatNumber, roundTo } from './numbers';

const UNITS = ['KB', 'MB', 'GB', 'TB'];

/** A size in the decimal units that phones show: "820 KB", "6.4 MB", "412 MB". */
export function formatBytes(bytes: number): string {
  let size = bytes > 0 ? Math.max(1, Math.round(bytes / 1000)) : 0;
  let unit = 0;
  while (size >= 999.5 && unit < UNITS.length - 1) {
    size /= 1000;
    unit += 1;
  }
  return `${formatNumber(roundTo(size, size < 100 ? 1 : 0))} ${UNITS[unit]}`;
}
