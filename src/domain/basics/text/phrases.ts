/** Joins the parts that are present with a middle dot. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The separator stands only where neither is empty. */
export function both(first: string, separator: string, second: string): string {
  return first && second ? first + separator + second : first || second;
}

/** So that no line ends between "450" and "A". */
export function keepUnitsWithFigures(text: string): string {
  return text.replace(/(\d) /g, '$1\u00a0');
}

export function countWords(text: string): number {
  return text.split(/\s+/).filter((token) => /[\p{L}\p{N}]/u.test(token)).length;
}

/** Drops the capital of an ordinary first word, and leaves those of "ABS" and "A/C". */
export function midSentence(text: string): string {
  const capital = /^(?:\p{Lu}(?=\p{Ll}+(?!\p{L}))|A(?= ))/u.exec(text)?.[0];
  return capital ? capital.toLowerCase() + text.slice(capital.length) : text;
}

export function sentenceStart(text: string): string {
  return text.replace(/^./u, (first) => first.toUpperCase());
}
