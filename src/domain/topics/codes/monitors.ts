import { z } from 'zod';

export const MONITOR_NAMES = {
  misfire: 'Misfire',
  fuelSystem: 'Fuel system',
  components: 'Components',
  catalyst: 'Catalyst',
  heatedCatalyst: 'Heated catalyst',
  evap: 'Evaporative system',
  secondaryAir: 'Secondary air',
  // Newer gasoline vehicles reuse this monitor for their particulate filter.
  acRefrigerant: 'A/C or soot filter',
  oxygenSensor: 'Oxygen sensor',
  oxygenSensorHeater: 'Sensor heater',
  nmhcCatalyst: 'NMHC catalyst',
  noxScr: 'NOx / SCR',
  boostPressure: 'Boost pressure',
  exhaustGasSensor: 'Exhaust gas sensor',
  pmFilter: 'Particulate filter',
  egrVvt: 'EGR / VVT',
};
export type MonitorId = keyof typeof MONITOR_NAMES;
export const MONITOR_IDS = Object.keys(MONITOR_NAMES) as MonitorId[];

/** The answer to request 0101. */
export const readinessSchema = z.object({
  /** Whether the check-engine lamp is commanded on. */
  mil: z.boolean(),
  /** How many stored codes the vehicle says it holds. */
  count: z.number(),
  monitors: z.partialRecord(z.enum(MONITOR_IDS), z.enum(['complete', 'incomplete', 'n/a'])),
});
export type Readiness = z.infer<typeof readinessSchema>;
