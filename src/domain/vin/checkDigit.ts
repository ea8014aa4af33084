export const VIN_LENGTH = 17;
export const CHECK_DIGIT_INDEX = 8;

const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
// A character's value is its place in this string, modulo 10.
const BY_VALUE = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';

export function isWellFormedVin(vin: string): boolean {
  return /^[A-HJ-NPR-Z0-9]{17}$/.test(vin);
}

export function expectedCheckDigit(vin: string): string {
  const sum = POSITION_WEIGHTS.reduce(
    (total, weight, index) => total + weight * (BY_VALUE.indexOf(vin.charAt(index)) % 10),
    0,
  );
  return '0123456789X'.charAt(sum % 11);
}

export function hasValidCheckDigit(vin: string): boolean {
  return isWellFormedVin(vin) && vin[CHECK_DIGIT_INDEX] === expectedCheckDigit(vin);
}
