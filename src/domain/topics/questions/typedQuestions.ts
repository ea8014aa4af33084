import { SIZE_LIMITS } from '../../basics/sizeLimits';
import { countWords } from '../../basics/text/phrases';

const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;
/** A bullet, "2.", "(b)" or "Q3:", but not the start of "-20 °F", "2.0 L" or "3 - 4 owners". */
const MARKER =
  /^(?:[•◦▪‣●○☐\uf0b7]\s*|[-–—*·>]+(?:\s+|(?=\p{L}))|(?:[(#]|Q)?\d{1,2}(?:\.?\)|\.)(?:\s+|(?=\p{L}))|\d{1,2}(?::| ?[-–])\s+(?=\p{L})|Q\d{0,2}:\s*|\(?[a-zA-Z]\)\s+|[a-z]\.\s+)+/u;
const BULLET_AHEAD = /\s(?=[•◦▪‣●])/;
const NUMBER = /(?:^|\s)\(?(\d{1,2})[.)]\s/g;
/** Not a mark inside quotes, brackets or a web address. */
const QUESTION_END = /[?؟][?!؟]*(?:\s+|(?=\p{Lu}\p{Ll}*\s))|？+\s*/gu;
const QUESTION_MARK = /[?؟][?!؟]*(?:\s|$)|？/;

function cutAt(text: string, places: number[]): string[] {
  return [0, ...places].map((start, index) => text.slice(start, places[index]).trim());
}

/** "1) rust 2) towing". Only numbers that count up are a list. */
function byNumbers(line: string): string[] {
  const run: RegExpExecArray[] = [];
  for (const match of line.matchAll(NUMBER)) {
    const last = run.at(-1);
    const expected = last ? Number(last[1]) + 1 : 1;
    if (match.index === 0 || Number(match[1]) === expected) run.push(match);
  }
  return cutAt(line, run.length > 1 ? run.map(({ index }) => index) : []);
}

/** A remark after the last question stays with it. */
function byQuestionMarks(text: string): string[] {
  const ends = [...text.matchAll(QUESTION_END)].map((match) => match.index + match[0].length);
  const startsAnother = (rest: string): boolean => QUESTION_MARK.test(rest) || MARKER.test(rest);
  return cutAt(
    text,
    ends.filter((end) => startsAnother(text.slice(end))),
  );
}

/** An email breaks a long point of a list over several lines. */
function unwrappedLines(text: string): string[] {
  const lines: string[] = [];
  for (const raw of text.replace(/\r\n/g, '\n').split(LINE_BREAK)) {
    const line = raw.replace(/\s+/g, ' ').trim();
    const above = lines.at(-1) ?? '';
    const isOpen = MARKER.test(above) && !/[.!?؟？]$/.test(above);
    const runsOn = isOpen && !MARKER.test(line) && /^(\s+\S|\p{Ll})/u.test(raw);
    lines.push(runsOn ? `${lines.pop()} ${line}` : line);
  }
  return lines;
}

/** Drops only list markers and lines with no letter or digit. */
export function splitQuestions(text: string): string[] {
  return unwrappedLines(text)
    .flatMap((line) => line.split(BULLET_AHEAD))
    .flatMap(byNumbers)
    .flatMap(byQuestionMarks)
    .map((question) => question.replace(MARKER, ''))
    .filter((question) => countWords(question) > 0);
}

export type QuestionsRefusal =
  | { cause: 'none' }
  | { cause: 'tooMany'; most: number; total: number }
  | { cause: 'tooLong'; most: number; start: string };

const QUOTED_WORDS = 5;
const QUOTED_CHARACTERS = 40;

/** Why these cannot join the `held` questions that an inspection has. */
export function refuseQuestions(questions: string[], held: number): QuestionsRefusal | null {
  const total = held + questions.length;
  const long = questions.find(({ length }) => length > SIZE_LIMITS.questionCharacters);
  if (questions.length === 0) return { cause: 'none' };
  if (total > SIZE_LIMITS.questions)
    return { cause: 'tooMany', most: SIZE_LIMITS.questions, total };
  if (!long) return null;
  const start = [...long.split(' ', QUOTED_WORDS).join(' ')].slice(0, QUOTED_CHARACTERS).join('');
  return { cause: 'tooLong', most: SIZE_LIMITS.questionCharacters, start };
}
