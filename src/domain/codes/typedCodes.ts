export interface TypedCodes {
  codes: string[];
  /** The pieces that are no code, as they were typed. */
  rejected: string[];
}

const CODE = /[PCBU][0-9A-F]{4}/g;

/** Reads codes as people type them: any case and separators, "P 0171", and O or I for 0 or 1. */
export function readTypedCodes(text: string): TypedCodes {
  const pieces = text
    .normalize('NFKC')
    .replace(/\b([PCBU])[\s.\-–]+(?=[0-9A-FOI]{4}\b)/gi, '$1')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
  const codes = new Set<string>();
  const rejected: string[] = [];
  for (const piece of pieces) {
    const tidy = piece.toUpperCase().replaceAll('O', '0').replaceAll('I', '1');
    const found = tidy.match(CODE);
    if (found?.join('') === tidy) found.forEach((code) => codes.add(code));
    else rejected.push(piece);
  }
  return { codes: [...codes], rejected };
}
