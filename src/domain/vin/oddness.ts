import { codedYear, isLightVehicle } from './decode';
import { findMaker, isSmallMaker } from './makers';

/** The index from which the serial number holds only digits. */
export function numericFrom(vin: string): number {
  return isSmallMaker(vin) ? 14 : isLightVehicle(findMaker(vin)) ? 12 : 13;
}

/** How unlike an issued VIN this is, check digit aside. Zero is wholly ordinary. */
export function oddness(vin: string, latestYear = Infinity): number {
  const maker = findMaker(vin);
  const year = codedYear(vin);
  const lettersInSerial = vin.slice(numericFrom(vin)).replace(/\d/g, '').length;
  const fromTheFuture = year !== null && year > latestYear && isLightVehicle(maker);
  return (maker ? 0 : 4) + (year ? 0 : 4) + (fromTheFuture ? 2 : 0) + 3 * lettersInSerial;
}
