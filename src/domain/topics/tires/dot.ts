import dayjs from 'dayjs';

export type DotReading =
  | { status: 'ok'; week: number; year: number; ageMonths: number }
  | { status: 'future'; week: number; year: number }
  | { status: 'pre-2000'; week: number }
  | { status: 'invalid'; impossibleWeek?: number }
  | { status: 'no-date' };

/** The shortest whole DOT number that ends in a date. Less is the sidewall without one. */
const SHORTEST_DATED_NUMBER = 10;
const SHORTEST_UNDATED_NUMBER = 6;

/** Counted on from ISO week 1, since tire makers use a week 53 in years where ISO has none. */
function weekStart(week: number, year: number): dayjs.Dayjs {
  const january4 = dayjs(new Date(year, 0, 4));
  return january4.subtract((january4.day() + 6) % 7, 'day').add(week - 1, 'week');
}

function readDate(digits: string, inspectedOn: Date): DotReading {
  if (!/^\d{3,4}$/.test(digits)) return { status: 'invalid' };
  const week = Number(digits.slice(0, 2));
  if (week < 1 || week > 53) return { status: 'invalid', impossibleWeek: week };
  if (digits.length === 3) return { status: 'pre-2000', week };

  const year = 2000 + Number(digits.slice(2));
  const made = weekStart(week, year);
  if (made.isAfter(inspectedOn)) return { status: 'future', week, year };
  return { status: 'ok', week, year, ageMonths: dayjs(inspectedOn).diff(made, 'month') };
}

/** A DOT number never holds an O, a Q or an I, so those are misread digits. */
function groupsOf(text: string): string[] {
  return (
    text
      .normalize('NFKC')
      .toUpperCase()
      .replace(/^\W*D\W*O\W*T/, '')
      .replace(/[OQ]/g, '0')
      .replaceAll('I', '1')
      .match(/[A-Z0-9]+/g) ?? []
  );
}

/** The code as it is kept and printed. A whole number keeps its groups, which show where the date starts. */
export function cleanDotCode(text: string): string {
  const groups = groupsOf(text);
  return groups.join(groups.join('').length < SHORTEST_UNDATED_NUMBER ? '' : ' ');
}

/** The digits that should be the date; null for a number that has none. */
export function dotDateDigits(text: string): string | null {
  const groups = groupsOf(text);
  const number = groups.join('');
  if (number.length < SHORTEST_UNDATED_NUMBER) return number;
  if (number.length < SHORTEST_DATED_NUMBER) return null;

  const lastGroup = groups.at(-1) ?? '';
  return /\d{3,4}$/.exec(lastGroup.length >= 3 ? lastGroup : number)?.[0] ?? null;
}

/** Takes the date alone or the whole DOT number. */
export function readDotCode(text: string, inspectedOn: Date): DotReading {
  const digits = dotDateDigits(text);
  return digits === null ? { status: 'no-date' } : readDate(digits, inspectedOn);
}
