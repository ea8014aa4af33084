import type { BluetoothProblem } from '../../src/services/adapters';
import { type Vehicle, VEHICLES } from './vehicles';

export interface Scenario {
  label: string;
  /** Without one, the ignition is off. */
  vehicle?: Vehicle;
  radioProblem?: BluetoothProblem;
  nothingNearby?: boolean;
  /** The link drops after the first packet of the reply to this command. */
  dropsDuring?: string;
  /** Settings that this adapter does not know. */
  refuses?: string[];
  /** Settings that this adapter agrees to and does not apply. */
  ignores?: string[];
  /** Changes what the adapter prints, to play a faulty one. */
  distort?: (reply: string, command: string) => string;
}

export const SCENARIOS = {
  justCleared: { label: 'Codes just cleared', vehicle: VEHICLES.justCleared },
  healthy: { label: 'Healthy', vehicle: VEHICLES.healthy },
  fewWarmUps: { label: '9 warm-ups in 31,029 km', vehicle: VEHICLES.fewWarmUps },
  codes: { label: 'Codes in two control units', vehicle: VEHICLES.codes },
  diesel: { label: 'Diesel', vehicle: VEHICLES.diesel },
  olderProtocol: { label: 'Older protocol (ISO 9141)', vehicle: VEHICLES.olderProtocol },
  kwp: { label: 'Older protocol (KWP)', vehicle: VEHICLES.kwp },
  noCheckByte: {
    label: 'Clone with no KWP check byte',
    vehicle: VEHICLES.kwp,
    distort: (reply) => reply.replace(/^(8\wF1\w+)\w\w$/gm, '$1'),
  },
  ignoresHeaders: { label: 'Clone that ignores ATH1', vehicle: VEHICLES.codes, ignores: ['ATH1'] },
  waitDots: {
    label: 'Clone with dots before the data',
    vehicle: VEHICLES.olderProtocol,
    distort: (reply) => reply.replace(/^486B/m, '...$&'),
  },
  droppedLink: { label: 'Link drops part-way', vehicle: VEHICLES.codes, dropsDuring: '07' },
  silentVehicle: { label: 'Ignition off' },
  silentAdapter: { label: 'Adapter never answers', distort: () => '' },
  nothingFound: { label: 'No adapter nearby', nothingNearby: true },
  bluetoothOff: { label: 'Bluetooth off', radioProblem: 'off' },
  denied: { label: 'Permission denied', radioProblem: 'denied' },
} satisfies Record<string, Scenario>;
export type ScenarioName = keyof typeof SCENARIOS;
