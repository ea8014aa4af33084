import type { MonitorId, Readiness } from '../domain/topics/codes/monitors';

/** Each list is in the order of its bits, lowest first. */
const CONTINUOUS: MonitorId[] = ['misfire', 'fuelSystem', 'components'];
const SPARK: MonitorId[] = [
  'catalyst',
  'heatedCatalyst',
  'evap',
  'secondaryAir',
  'acRefrigerant',
  'oxygenSensor',
  'oxygenSensorHeater',
  'egrVvt',
];
const DIESEL: (MonitorId | null)[] = [
  'nmhcCatalyst',
  'noxScr',
  null,
  'boostPressure',
  null,
  'exhaustGasSensor',
  'pmFilter',
  'egrVvt',
];

const LAMP_BIT = 0x80;
const DIESEL_BIT = 0x08;

/** Merges the four status bytes of every control unit that answered. */
export function decodeReadiness(answers: number[][]): Readiness {
  const diesel = answers.some(([, b = 0]) => b & DIESEL_BIT);
  const readiness: Readiness = { mil: false, count: 0, monitors: {} };
  const { monitors } = readiness;

  const note = (ids: (MonitorId | null)[], supported: number, incomplete: number): void =>
    ids.forEach((id, bit) => {
      if (!id || monitors[id] === 'incomplete') return;
      if (supported & (1 << bit))
        monitors[id] = incomplete & (1 << bit) ? 'incomplete' : 'complete';
      else monitors[id] ??= 'n/a';
    });

  for (const [a = 0, b = 0, c = 0, d = 0] of answers) {
    readiness.mil ||= (a & LAMP_BIT) !== 0;
    readiness.count += a & ~LAMP_BIT;
    note(CONTINUOUS, b, b >> 4);
    // A diesel's gearbox leaves the diesel bit clear, so its last two bytes follow the wrong list.
    if (!diesel || b & DIESEL_BIT) note(diesel ? DIESEL : SPARK, c, d);
  }
  return readiness;
}
