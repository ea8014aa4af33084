import dayjs from 'dayjs';

export const PERIODS = ['today', 'week', 'month'] as const;
export type Period = (typeof PERIODS)[number];

const LENGTHS: Record<Period, number> = { today: 1, week: 7, month: 30 };
const DAY = 'YYYY-MM-DD';

export interface Days {
  first: string;
  last: string;
}

/** Whole days, of which today is the last. */
export function daysOf(period: Period, now: Date): Days {
  const today = dayjs(now);
  return { first: today.subtract(LENGTHS[period] - 1, 'day').format(DAY), last: today.format(DAY) };
}

/** By the clock where it was recorded. A date that cannot be read may be any of them. */
export function mayFallOn({ first, last }: Days, stamp: string): boolean {
  const [day] = /^\d{4}-\d\d-\d\d/.exec(stamp) ?? [];
  return !day || (day >= first && day <= last);
}
