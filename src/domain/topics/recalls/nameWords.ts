/** What one of the source's databases adds to a name without meaning another vehicle. */
const IDLE_WORDS = [
  /^(REDUNDANT|DUPLICATE)\b/,
  /\W(CLASS|SERIES)$/,
  /\b(AMG|4MATIC|XDRIVE|QUATTRO|AWD|4WD)\b/g,
];
const DUTY_AFTER_SIZE = /(\d)\W*(SD|HD|SUPER DUTY)$/;

function split(name: string): string[] | null {
  return name.match(/\p{L}+|\p{N}+/gu);
}

/** "F-350 SD", "f350" and "F 350" all give F and 350. */
export function wordsOf(name: string): string[] {
  const plain = name
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toUpperCase()
    .replaceAll('&', ' AND ');
  const telling = IDLE_WORDS.reduce((rest, idle) => rest.replace(idle, ''), plain);
  return split(telling.trim().replace(DUTY_AFTER_SIZE, '$1')) ?? split(plain) ?? [name];
}

/** Whatever the spacing or the order of the words. */
export function isSameName(one: string, other: string): boolean {
  const [a, b] = [wordsOf(one), wordsOf(other)];
  if (a.join('') === b.join('')) return true;
  // The order of a code's parts matters: a 4C is no C4.
  return a.some((word) => /\D{4}/.test(word)) && a.sort().join() === b.sort().join();
}

/** The words that follow `start` when it stands at word `from` of the name; null if it does not. */
export function wordsAfter(name: string, start: string, from = 0): string[] | null {
  const words = wordsOf(name).slice(from);
  const wanted = wordsOf(start).join('');
  const last = words.findIndex((_, at) => words.slice(0, at + 1).join('') === wanted);
  return last < 0 ? null : words.slice(last + 1);
}

/** By whole words, so a CX-50 does not start with CX-5. */
export function startsWithName(name: string, start: string): boolean {
  return wordsAfter(name, start) !== null;
}

/** One or two characters, such as the 3 of X3, count only at the start. */
export function holdsName(name: string, part: string): boolean {
  if (wordsOf(part).join('').length < 3) return startsWithName(name, part);
  return wordsOf(name).some((_, from) => wordsAfter(name, part, from));
}

/** The source ignores case, so names that differ only in that are one search. */
export function distinctNames(names: string[]): string[] {
  const upper = names.map((name) => name.toUpperCase());
  return names.filter((name, index) => upper.indexOf(name.toUpperCase()) === index);
}
