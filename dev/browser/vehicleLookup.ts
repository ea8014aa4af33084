import { liveNhtsa, nhtsaClient } from '../../src/lookups/nhtsaClient';
import type { VehicleLookup } from '../../src/services/vehicleLookup';
import { SAMPLE_SOURCE } from '../../test/nhtsa/samples';
import { hostUrl } from './hostUrl';
import { knob } from './knobs';

type Manner = 'samples' | 'slow' | 'failing' | 'html' | 'live';

// Two knobs, or a choice remembered from an earlier run would overrule --live.
export const nhtsa =
  process.env.EXPO_PUBLIC_NHTSA === 'live'
    ? knob<Manner>('nhtsaWhenLive', 'live')
    : knob<Manner>('nhtsa', 'samples');
export const lastDecodedVin = knob<string>('lastDecodedVin', '');

function chosenService(): VehicleLookup {
  if (nhtsa.get() === 'live') return liveNhtsa();
  const url = `${hostUrl()}/nhtsa/${nhtsa.get()}`;
  return nhtsaClient({ source: SAMPLE_SOURCE, decodeUrl: url, recallsUrl: url });
}

export function browserVehicleLookup(): VehicleLookup {
  return {
    decode(vin) {
      lastDecodedVin.set(vin);
      return chosenService().decode(vin);
    },
    recalls: (search) => chosenService().recalls(search),
  };
}
