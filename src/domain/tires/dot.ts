import dayjs from 'dayjs';

export type DotReading =
  | { status: 'ok'; week: number; year: number; ageMonths: number }
  | { status: 'future'; week: number; year: number }
  | { status: 'pre-2000'; week: number }
  | { status: 'no-date' | 'invalid' };

/** The shortest whole DOT number that ends in a date. Less is the sidewall without one. */
const SHORTEST_DATED_NUMBER = 10;
const SHORTEST_UNDATED_NUMBER = 6;

/** Counted on from ISO week 1, since tire makers use a week 53 in years where ISO has none. */
function weekStart(week: number, year: number): dayjs.Dayjs {
  const january4 = dayjs(new Date(year, 0, 4));
  return january4.subtract((january4.day() + 6) % 7, 'day').add(week - 1, 'week');
}

function readDate(digits: string, inspectedOn: Date): DotReading {
  const week = Number(digits.slice(0, 2));
  if (!/^\d{3,4}$/.test(digits) || week < 1 || week > 53) return { status: 'invalid' };
  if (digits.length === 3) return { status: 'pre-2000', week };

  const year = 2000 + Number(digits.slice(2));
  const made = weekStart(week, year);
  if (made.isAfter(inspectedOn)) return { status: 'future', week, year };
  return { status: 'ok', week, year, ageMonths: dayjs(inspectedOn).diff(made, 'month') };
}

/** Takes the date alone or the whole DOT number. */
export function readDotCode(text: string, inspectedOn: Date): DotReading {
  const groups =
    text
      .normalize('NFKC')
      .toUpperCase()
      .replace(/^\s*DOT/, '')
      .replace(/[OQ]/g, '0')
      .replaceAll('I', '1')
      .match(/[A-Z0-9]+/g) ?? [];
  const number = groups.join('');
  if (number.length < SHORTEST_UNDATED_NUMBER) return readDate(number, inspectedOn);

  const lastGroup = groups.at(-1) ?? '';
  const date = /\d{3,4}$/.exec(lastGroup.length >= 3 ? lastGroup : number)?.[0];
  if (!date || number.length < SHORTEST_DATED_NUMBER) return { status: 'no-date' };
  return readDate(date, inspectedOn);
}
