import type { ReactNode } from 'react';
import { SAMPLE_VEHICLES } from '../../test/nhtsa/samples';
import { online } from '../browser/connectivity';
import { useKnob } from '../browser/knobs';
import { plateText } from '../browser/textRecognition';
import { lastDecodedVin, nhtsa } from '../browser/vehicleLookup';
import { KnobSelect } from './KnobSelect';

function SampleVins(): ReactNode {
  const lastVin = useKnob(lastDecodedVin);
  const missed = lastVin !== '' && !SAMPLE_VEHICLES.some(({ vin }) => vin === lastVin);
  return (
    <>
      {missed && (
        <p role="status">
          <mark>{lastVin} is not a sample</mark>, so the stand-in gave at most its make and year.
          Use a VIN below, or choose the real NHTSA and tap Fetch again.
        </p>
      )}
      {SAMPLE_VEHICLES.map(({ vin, template, decoded }) => (
        <label key={vin}>
          <span>
            <code>{vin}</code>
            <br />
            {template}: {decoded.ModelYear} {decoded.Make} {decoded.Model}
          </span>
          <button onClick={() => void navigator.clipboard.writeText(vin)}>Copy</button>
        </label>
      ))}
    </>
  );
}

export function LookupPanel(): ReactNode {
  const live = useKnob(nhtsa) === 'live';
  return (
    <fieldset>
      <legend>Signal and lookups</legend>
      <label>
        Online
        <input
          type="checkbox"
          checked={useKnob(online)}
          onChange={(event) => online.set(event.target.checked)}
        />
      </label>
      <KnobSelect
        label="NHTSA"
        knob={nhtsa}
        options={{
          samples: 'Stand-in with samples',
          slow: 'Stand-in, slow',
          failing: 'Stand-in, failing',
          html: 'Stand-in, HTML for JSON',
          live: 'The real NHTSA',
        }}
      />
      <label>
        The Read tab sees
        <input value={useKnob(plateText)} onChange={(event) => plateText.set(event.target.value)} />
      </label>
      {!live && <SampleVins />}
    </fieldset>
  );
}
