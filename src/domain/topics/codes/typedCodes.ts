export interface TypedCodes {
  codes: string[];
  /** The pieces that are no code, as they were typed. */
  rejected: string[];
  /** Such as "P0301-P0304", which may mean two codes or four. */
  range?: string;
}

const CODE = /[PCBU][0-9A-F]{4}/g;
const RANGE = /\b([PCBU]\w\w)\w\w *(?:[-~]|\.{2,}) *\1\w\w\b/i;
const DASHES = /[\u2010-\u2015\u2212]/g;
const SPLIT_CODE = /\b([PCBU])[\s._-]*([0-9A-FOI]) ?([0-9A-FOI]{3})\b/gi;
const LIST_MARKS = /(?:^|\s)(?:-|\d\d?[.)])/g;
/** A scan tool adds "-00" to say that it has no further detail. */
const FILLER = /\band\b|[-:]00\b/gi;

/** Reads codes as people type them: any case and separators, "P 0171", and O or I for 0 or 1. */
export function readTypedCodes(text: string): TypedCodes {
  const plain = text.normalize('NFKC').replace(DASHES, '-').trim();
  // A dash or a number marks an entry only in a list that opens with one.
  const unmarked = plain.search(LIST_MARKS) === 0 ? plain.replace(LIST_MARKS, ' ') : plain;
  const list = unmarked.replace(SPLIT_CODE, '$1$2$3').replace(FILLER, ' ');
  const pieces = list.split(/[^\p{L}\p{N}]+/u).filter(Boolean);
  const codes = new Set<string>();
  const rejected: string[] = [];
  for (const piece of pieces) {
    const tidy = piece.toUpperCase().replaceAll('O', '0').replaceAll('I', '1');
    const found = tidy.match(CODE);
    if (found?.join('') === tidy) found.forEach((code) => codes.add(code));
    else rejected.push(piece);
  }
  return { codes: [...codes], rejected, range: RANGE.exec(list)?.[0] };
}
