import {
  CHECK_DIGIT_INDEX,
  expectedCheckDigit,
  hasValidCheckDigit,
  isWellFormedVin,
} from './checkDigit';
import { numericFrom, oddness } from './oddness';

export interface Candidate {
  vin: string;
  changedIndexes: number[];
  /** The check digit was worked out afresh, which makes any typo pass. */
  recomputed: boolean;
}

const MOST_CANDIDATES = 3;
/** Each is a letter and the digit that it resembles. */
const LOOKALIKES = ['S5', 'B8', 'Z2', 'G6', 'D0'];
/** Too faint a likeness to try everywhere, but enough where no letter can stand. */
const FAINT_LOOKALIKES = ['L1', 'T7', 'A4'];

function withCharacter(vin: string, index: number, character: string): string {
  return vin.slice(0, index) + character + vin.slice(index + 1);
}

function twinOf(character: string, pairs: string[]): string {
  return pairs.find((pair) => pair.includes(character))?.replace(character, '') ?? character;
}

/** Turns look-alike letters into digits wherever only digits can stand. */
function withDigitsRestored(vin: string): string {
  const serialStart = numericFrom(vin);
  return vin.replace(/[A-Z]/g, (letter, index: number) =>
    index === CHECK_DIGIT_INDEX || index >= serialStart
      ? twinOf(letter, [...LOOKALIKES, ...FAINT_LOOKALIKES])
      : letter,
  );
}

export function correctionCandidates(typed: string, today: Date): Candidate[] {
  if (!isWellFormedVin(typed) || hasValidCheckDigit(typed)) return [];
  const latestYear = today.getFullYear() + 1;
  const swaps = [...typed].map((character, index) =>
    withCharacter(typed, index, twinOf(character, LOOKALIKES)),
  );
  const misreads = [typed, ...swaps]
    .map(withDigitsRestored)
    .filter(hasValidCheckDigit)
    .sort((a, b) => oddness(a, latestYear) - oddness(b, latestYear));

  const restored = withDigitsRestored(typed);
  const lastResort = withCharacter(restored, CHECK_DIGIT_INDEX, expectedCheckDigit(restored));
  return [...new Set([...misreads, lastResort])].slice(0, MOST_CANDIDATES).map((vin) => ({
    vin,
    changedIndexes: [...vin].flatMap((character, index) =>
      character === typed[index] ? [] : index,
    ),
    recomputed: !misreads.includes(vin),
  }));
}
