import { OVERSEAS_MAKERS } from './overseasMakers';
// From NHTSA's vPIC database, February 2026: public US government data.
import registeredMakers from './registeredMakers.json';

export interface Maker {
  name: string;
  /** NHTSA's vehicle type, or "overseas" for a maker code never registered in the US. */
  vehicleType: string;
}

const REGISTERED: Record<string, string[]> = registeredMakers;

export function isSmallMaker(vin: string): boolean {
  return vin[2] === '9';
}

export function findMaker(vin: string): Maker | null {
  // Small makers share their first three characters, so those alone would name the wrong one.
  if (isSmallMaker(vin) && vin.length < 14) return null;
  const code = vin.slice(0, 3) + (isSmallMaker(vin) ? vin.slice(11, 14) : '');
  const [name, vehicleType = 'overseas'] = REGISTERED[code] ?? [OVERSEAS_MAKERS.get(code)];
  return name ? { name, vehicleType } : null;
}
