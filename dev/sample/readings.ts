import { type Edit, patchEntry } from '../../src/domain/inspection/edits';
import { recordReading } from '../../src/domain/inspection/scanEdits';
import { readingSchema } from '../../src/domain/topics/codes/reading';
import type { Campaign } from '../../src/domain/topics/recalls/recallsEntry';

/** Invented, and named as such wherever they print. */
const SOURCE = 'Sample data';
const CAMPAIGNS: Campaign[] = [
  {
    campaign: 'SAMPLE-002',
    component: 'FUEL SYSTEM, GASOLINE:DELIVERY:FUEL PUMP',
    summary:
      'On certain vehicles, the impeller of the pump inside the fuel tank may swell and bind.',
    consequence: 'If the pump stops, the engine can stall while driving.',
    remedy: 'Dealers will replace the fuel pump at no cost to the owner.',
    reportDate: '2021-03-25',
    doNotDrive: false,
    parkOutside: false,
  },
  {
    campaign: 'SAMPLE-001',
    component: 'AIR BAGS:SENSOR:OCCUPANT CLASSIFICATION',
    summary: 'On certain vehicles, the weight sensor of the front passenger seat may short.',
    consequence: 'The passenger air bag could deploy when it should stay off.',
    remedy: 'Dealers will replace the sensor at no cost to the owner.',
    reportDate: '2020-02-04',
    doNotDrive: false,
    parkOutside: false,
  },
];

/** What the two lookups and the adapter would have answered. */
export function readings(at: string): Edit[] {
  const answered = { state: 'done', source: SOURCE, fetchedAt: at } as const;
  return [
    patchEntry('decode', {
      ...answered,
      fields: { year: '2019', make: 'Honda', model: 'Civic', body: 'Sedan', engine: '2.0 L K20C2' },
      facts: { body: 'sedan', power: 'gas', transmission: 'automatic', drive: 'front' },
    }),
    patchEntry('recalls', {
      ...answered,
      searched: ['2019 Honda Civic LX', '2019 Honda Civic'],
      campaigns: CAMPAIGNS,
    }),
    recordReading(
      readingSchema.parse({
        adapterName: 'Sample adapter',
        readAt: at,
        readiness: {
          mil: false,
          count: 0,
          monitors: {
            misfire: 'complete',
            fuelSystem: 'complete',
            components: 'complete',
            catalyst: 'incomplete',
            evap: 'incomplete',
            secondaryAir: 'n/a',
            oxygenSensor: 'complete',
            oxygenSensorHeater: 'complete',
            egrVvt: 'complete',
          },
        },
        stored: { codes: [], extent: 'whole' },
        pending: { codes: ['P0456'], extent: 'whole' },
        kmWithLampOn: 0,
        warmUpsSinceReset: 4,
        kmSinceReset: 61,
        finished: true,
      }),
    ),
  ];
}
