import type { ReactNode } from 'react';
import { type ScenarioName, SCENARIOS } from '../adapter/scenarios';
import { adapterScenario, adapterSpeed } from '../adapter/simulatedAdapters';
import { KnobSelect } from './KnobSelect';

const SCENARIO_LABELS = Object.fromEntries(
  Object.entries(SCENARIOS).map(([name, { label }]) => [name, label]),
) as Record<ScenarioName, string>;

export function AdapterPanel(): ReactNode {
  return (
    <fieldset>
      <legend>OBD-II adapter</legend>
      <KnobSelect label="Scenario" knob={adapterScenario} options={SCENARIO_LABELS} />
      <KnobSelect
        label="Adapter speed"
        knob={adapterSpeed}
        options={{ instant: 'Instant', usual: 'Usual', slow: 'Slow' }}
      />
    </fieldset>
  );
}
