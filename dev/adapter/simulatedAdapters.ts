import type { Adapters } from '../../src/services/adapters';
import { knob, pause } from '../browser/knobs';
import { simulatedRadio } from './radio';
import { type ScenarioName, SCENARIOS } from './scenarios';

const PACKET_MS = { instant: 0, usual: 110, slow: 900 };

export const adapterScenario = knob<ScenarioName>('adapter', 'justCleared');
export const adapterSpeed = knob<keyof typeof PACKET_MS>('adapterSpeed', 'usual');

export function simulatedAdapters(): Adapters {
  return simulatedRadio({
    scenario: () => SCENARIOS[adapterScenario.get()],
    wait: () => pause(PACKET_MS[adapterSpeed.get()]),
  });
}
