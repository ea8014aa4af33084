import dayjs from 'dayjs';

export type DotReading =
  /** `doubtful` digits end a number so short that they may be its part number instead. */
  | { status: 'ok'; week: number; year: number; ageMonths: number; doubtful?: true }
  | { status: 'future'; week: number; year: number }
  | { status: 'pre-2000'; week: number }
  | { status: 'invalid'; impossibleWeek?: number }
  | { status: 'no-date' };

/** Plant, size and date, or a retreader's mark and date. The sidewall with no date is as long. */
const SHORTEST_DATED_NUMBER = 8;
const SHORTEST_UNDATED_NUMBER = 6;
const LONGEST_UNDATED_NUMBER = 9;
/** Letters where a plant code has them, or too many for a slip in a date. */
const START_OF_NUMBER = /^.?[A-Z]|[A-Z].*[A-Z]/;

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

function mayBeUndated({ length }: string): boolean {
  return length >= SHORTEST_UNDATED_NUMBER && length <= LONGEST_UNDATED_NUMBER;
}

/** The digits that should be the date; null for a number that has none. */
export function dotDateDigits(text: string): string | null {
  const groups = groupsOf(text);
  const number = groups.join('');
  if (number.length < SHORTEST_UNDATED_NUMBER) return START_OF_NUMBER.test(number) ? null : number;
  if (number.length < SHORTEST_DATED_NUMBER) return null;

  const lastGroup = groups.at(-1) ?? '';
  // Today's number has nine characters before its date, so only a group set apart can be one.
  if (number.length === LONGEST_UNDATED_NUMBER && lastGroup.length !== 4) return null;
  const date = mayBeUndated(number) ? /\d{4}$/ : /\d{3,4}$/;
  return date.exec(lastGroup.length >= 3 ? lastGroup : number)?.[0] ?? null;
}

/** Takes the date alone or the whole DOT number. */
export function readDotCode(text: string, inspectedOn: Date): DotReading {
  const digits = dotDateDigits(text);
  if (digits === null) return { status: 'no-date' };
  const date = readDate(digits, inspectedOn);
  if (!mayBeUndated(groupsOf(text).join(''))) return date;
  return date.status === 'ok' ? { ...date, doubtful: true } : { status: 'no-date' };
}

/** The number as it was typed, less the word before it on the sidewall. */
export function withoutDotPrefix(text: string): string {
  return text.replace(/^\s*DOT/i, '').trim();
}
