const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/**
 * From such a letter, or the acronyms and figures just before it, up to what the app itself puts
 * between texts: a new line, a dot, a semicolon or a closing bracket.
 */
const PHRASE = new RegExp(
  String.raw`(?:\b[A-Z\d][A-Z\d/.-]* ){0,4}${RIGHT_TO_LEFT.source}(?: *(?:[^ \n·;()]|\([^\n()]*\)))*`,
  'g',
);

/** Most of its letters decide, since an Arabic note may well begin with "ABS". */
export function runsRightToLeft(text: string): boolean {
  if (!RIGHT_TO_LEFT.test(text)) return false;
  const letters = text.replace(/[A-Z]{2,}/g, '').match(/\p{L}/gu) ?? [];
  return 2 * letters.filter((letter) => RIGHT_TO_LEFT.test(letter)).length > letters.length;
}

/** Isolates each right-to-left phrase, or a Latin word inside it would swap its halves. */
export function inOwnDirection(text: string): string {
  if (!RIGHT_TO_LEFT.test(text)) return text;
  return text.replace(PHRASE, (phrase) =>
    runsRightToLeft(phrase) ? `\u2067${phrase}\u2069` : phrase,
  );
}
