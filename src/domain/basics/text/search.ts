/** Drops what people vary when they search: case, accents, punctuation, and O for 0 in a VIN. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}\s]/gu, '')
    .replace(/[oq]/g, '0')
    .replaceAll('i', '1');
}

export function searchWords(query: string): string[] {
  return foldForSearch(query).split(/\s+/).filter(Boolean);
}

const SHORT_WORD = 3;

/** A short word must start a word, or "A/C" would find "jack". One starts after a hyphen too. */
export function matchesSearch(text: string, words: string[]): boolean {
  const folded = foldForSearch(` ${text} ${text.replace(/[-/\s]/g, ' ')}`);
  return words.every((word) => folded.includes(word.length > SHORT_WORD ? word : ` ${word}`));
}
