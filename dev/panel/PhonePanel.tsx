import type { ReactNode } from 'react';
import { today } from '../browser/clock';
import { disk } from '../browser/disk';
import { useKnob } from '../browser/knobs';
import { KnobSelect } from './KnobSelect';

export function PhonePanel(): ReactNode {
  return (
    <fieldset>
      <legend>Phone</legend>
      <label>
        Today’s date
        <input
          type="date"
          value={useKnob(today)}
          onChange={(event) => today.set(event.target.value)}
        />
      </label>
      <KnobSelect
        label="Storage"
        knob={disk}
        options={{ sound: 'Working', slow: 'Slow', failing: 'Failing', full: 'Full' }}
      />
      <button onClick={() => treadmark.damage(['inspections']).then(() => location.reload())}>
        Damage the database and relaunch
      </button>
    </fieldset>
  );
}
