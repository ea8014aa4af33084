import {
  CHECK_DIGIT_INDEX,
  expectedCheckDigit,
  hasValidCheckDigit,
  isWellFormedVin,
} from './checkDigit';
import { oddness } from './oddness';

export interface Candidate {
  vin: string;
  changedIndex: number;
  /** The check digit was worked out afresh, which makes any typo pass. */
  recomputed: boolean;
}

const MOST_CANDIDATES = 3;
const LOOKALIKES = ['S5', 'B8', 'Z2', 'G6', 'D0'];

function withCharacter(vin: string, index: number, character: string): Candidate {
  const changed = vin.slice(0, index) + character + vin.slice(index + 1);
  return { vin: changed, changedIndex: index, recomputed: false };
}

export function correctionCandidates(vin: string, today: Date): Candidate[] {
  if (!isWellFormedVin(vin) || hasValidCheckDigit(vin)) return [];
  const latestYear = today.getFullYear() + 1;
  const candidates = [...vin]
    .flatMap((character, index) => {
      const pair = LOOKALIKES.find((lookalikes) => lookalikes.includes(character));
      return pair ? [withCharacter(vin, index, pair.replace(character, ''))] : [];
    })
    .filter((candidate) => hasValidCheckDigit(candidate.vin))
    .sort((a, b) => oddness(a.vin, latestYear) - oddness(b.vin, latestYear));

  const lastResort = withCharacter(vin, CHECK_DIGIT_INDEX, expectedCheckDigit(vin));
  if (!candidates.some((candidate) => candidate.vin === lastResort.vin)) {
    candidates.push({ ...lastResort, recomputed: true });
  }
  return candidates.slice(0, MOST_CANDIDATES);
}
