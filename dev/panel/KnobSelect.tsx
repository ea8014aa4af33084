import type { ReactNode } from 'react';
import { type Knob, useKnob } from '../browser/knobs';

interface Props<Value extends string> {
  label: string;
  knob: Knob<Value>;
  options: Record<Value, string>;
}

export function KnobSelect<Value extends string>({
  label,
  knob,
  options,
}: Props<Value>): ReactNode {
  return (
    <label>
      {label}
      <select value={useKnob(knob)} onChange={(event) => knob.set(event.target.value as Value)}>
        {Object.entries<string>(options).map(([value, name]) => (
          <option key={value} value={value}>
            {name}
          </option>
        ))}
      </select>
    </label>
  );
}
