/** Joins the parts that are present with a middle dot. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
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
  return text.replace(/^(\p{Lu}(?=\p{Ll}+(?!\p{L}))|A(?= ))/u, (capital) => capital.toLowerCase());
}
