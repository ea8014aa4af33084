import { findMaker, type Maker } from './makers';

export interface VinFacts {
  year: number | null;
  /** The year 30 away, where the VIN cannot tell the two apart. */
  otherYear: number | null;
  region: string | null;
  maker: string | null;
}

const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const FIRST_YEAR = 1980;
const CYCLE = YEAR_CODES.length;

const REGIONS: [RegExp, string][] = [
  [/^(6|7A)/, 'Oceania'],
  [/^[1-57]/, 'North America'],
  [/^[89]/, 'South America'],
  [/^[A-C]/, 'Africa'],
  [/^[HJ-R]/, 'Asia'],
  [/^[S-Z]/, 'Europe'],
];

const HEAVY_TRUCK_MAKERS =
  /freightliner|daimler truck|kenworth|peterbilt|mack|volvo|international|navistar|western star|sterling|hino|autocar|oshkosh/i;

/** The year by positions 10 and 7 alone, which can lie in the future. */
export function codedYear(vin: string): number | null {
  const offset = vin.length < 10 ? -1 : YEAR_CODES.indexOf(vin.charAt(9));
  if (offset < 0) return null;
  return FIRST_YEAR + offset + (/[A-Z]/.test(vin.charAt(6)) ? CYCLE : 0);
}

/** US rules on positions 7 and 13 bind only cars, MPVs and light trucks. */
export function isLightVehicle(maker: Maker | null): boolean {
  if (maker?.vehicleType === 'truck') return !HEAVY_TRUCK_MAKERS.test(maker.name);
  return maker?.vehicleType === 'car' || maker?.vehicleType === 'mpv';
}

export function decodeVin(vin: string, today: Date, imported = false): VinFacts {
  const maker = findMaker(vin);
  const coded = codedYear(vin);
  const [year = null, otherYear = null] = (
    coded ? [coded, coded - CYCLE, coded + CYCLE] : []
  ).filter((candidate) => candidate >= FIRST_YEAR && candidate <= today.getFullYear() + 1);
  // Only a VIN made for another market has this filler, and its position 7 says nothing of the year.
  const foreign = imported || vin.slice(3, 6) === 'ZZZ';
  return {
    year,
    otherYear: foreign || !isLightVehicle(maker) ? otherYear : null,
    region: REGIONS.find(([prefix]) => prefix.test(vin))?.[1] ?? null,
    maker: maker?.name ?? null,
  };
}

export function yearText({ year, otherYear }: VinFacts): string {
  return [year, otherYear].filter(Boolean).join(' or ');
}
