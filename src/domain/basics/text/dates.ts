import dayjs from 'dayjs';

/** ISO 8601 with the UTC offset of the place where it happened. */
export function timestamp(moment: Date): string {
  return dayjs(moment).format();
}

/** The time on the clock where it was recorded, whatever zone the phone is in now. */
export function wallClock(stamp: string): dayjs.Dayjs {
  return dayjs(stamp.slice(0, 19));
}

export function formatDate(stamp: string): string {
  return wallClock(stamp).format('MMM D, YYYY');
}

export function formatTime(stamp: string): string {
  return wallClock(stamp).format('h:mm A');
}

export function formatDateTime(stamp: string): string {
  return `${formatDate(stamp)}, ${formatTime(stamp)}`;
}
