import { hasValidCheckDigit, VIN_LENGTH } from './checkDigit';
import { oddness } from './oddness';

export const NON_STANDARD_MAX_LENGTH = 25;
const LONGEST_LABEL = 10_000;

export function lettersAndDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[^a-z0-9]/gi, '')
    .toUpperCase();
}

/** Upper-cases, maps I, O and Q to the digits they stand for, and drops everything else. */
export function toVinCharacters(text: string): string {
  return lettersAndDigits(text).replaceAll('I', '1').replace(/[OQ]/g, '0');
}

/**
 * Invisible marks, which come with text copied from a message, are no part of the number. Empty for
 * text with no letter or digit, which identifies nothing.
 */
export function cleanNonStandard(text: string): string {
  const number = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toUpperCase();
  return /[\p{L}\p{N}]/u.test(number) ? number : '';
}

/**
 * Cuts keyed characters to 17. A hardware scanner keys a Code 39 label's leading I as well, and
 * only the eighteenth key tells that from an I typed for a 1.
 */
export function fitKeyed(keyed: string): string {
  const [first, shifted] = [keyed.slice(0, VIN_LENGTH), keyed.slice(1)];
  if (!keyed.startsWith('I') || shifted.length !== VIN_LENGTH) return first;
  return oddness(toVinCharacters(shifted)) <= oddness(toVinCharacters(first)) ? shifted : first;
}

/** The ways to read one run of characters as a VIN. A small L may be a misread 1. */
function readings(run: string): string[] {
  // Code 39 labels put an I before the VIN; it goes before I is mapped to 1.
  const bare = run.replace(/^(VIN|I(?=.{17}$))/i, '');
  if (bare.length !== VIN_LENGTH) return [];
  const spellings = [bare.replaceAll('l', '1'), bare];
  return (/[a-km-z]/.test(bare) ? spellings.reverse() : spellings).map(toVinCharacters);
}

function joinedRuns(tokens: string[]): string[] {
  return tokens.flatMap((first, start) => {
    const runs: string[] = [];
    let run = first;
    for (const token of tokens.slice(start + 1, start + VIN_LENGTH)) {
      run += token;
      if (run.length > VIN_LENGTH + 'VIN'.length) break;
      runs.push(run);
    }
    return runs;
  });
}

/** Finds the VIN in a barcode, recognised text or a paste. It may still fail its check digit. */
export function extractVin(scannedText: string): string | null {
  const tokens =
    scannedText
      .slice(0, LONGEST_LABEL)
      .normalize('NFKC')
      .replace(/^\s*\][a-z]\d/i, '') // A scanner's symbology prefix.
      .match(/[a-z0-9]+/gi) ?? [];
  const whole = tokens.flatMap(readings).sort((a, b) => oddness(a) - oddness(b));
  // One random run in eleven passes the check digit, so joined text must also look like a VIN.
  const joined = joinedRuns(tokens)
    .flatMap(readings)
    .filter((vin) => oddness(vin) === 0);
  const standingAlone = [...whole, ...readings(tokens.join(''))].filter((vin) => oddness(vin) <= 8);
  return [...standingAlone, ...joined].find(hasValidCheckDigit) ?? standingAlone[0] ?? null;
}

/** The VIN that `extractVin` finds, with any I, O or Q still the letter that it was. */
export function extractAsWritten(scannedText: string): string | null {
  const vin = extractVin(scannedText);
  const written = lettersAndDigits(scannedText.slice(0, LONGEST_LABEL));
  const start = vin ? toVinCharacters(written).indexOf(vin) : -1;
  return start < 0 ? vin : written.slice(start, start + VIN_LENGTH);
}

/** The VIN in a paste, or a lone shorter number: part of a VIN, or a non-standard one. */
export function readPaste(text: string): string | null {
  const number = cleanNonStandard(text).replace(/^VIN\W+/, '');
  const isLone = /^[A-Z\d/-]+$/.test(number) && /\d/.test(number);
  const fits = isLone && lettersAndDigits(number).length <= VIN_LENGTH;
  return extractAsWritten(text) ?? (fits ? number : null);
}
