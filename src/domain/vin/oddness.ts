import { codedYear, isLightVehicle } from './decode';
import { findMaker, isSmallMaker } from './makers';

/** How unlike an issued VIN this is, check digit aside. Zero is wholly ordinary. */
export function oddness(vin: string, latestYear = Infinity): number {
  const maker = findMaker(vin);
  const year = codedYear(vin);
  const numericFrom = isSmallMaker(vin) ? 14 : isLightVehicle(maker) ? 12 : 13;
  const lettersInSerial = vin.slice(numericFrom).replace(/\d/g, '').length;
  const fromTheFuture = year !== null && year > latestYear && isLightVehicle(maker);
  return (maker ? 0 : 4) + (year ? 0 : 4) + (fromTheFuture ? 2 : 0) + 3 * lettersInSerial;
}
