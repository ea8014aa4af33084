import type { VehicleLookup } from '../services/vehicleLookup';
import { readDecode } from './readDecode';
import { isEmptyList, readCampaigns, readModels } from './readRecalls';
import { searchRecalls } from './searchRecalls';

interface Options {
  /** The name that prints beside the answers. */
  source: string;
  decodeUrl: string;
  recallsUrl: string;
  timeoutMs?: number;
}

export function nhtsaClient({
  source,
  decodeUrl,
  recallsUrl,
  timeoutMs = 20_000,
}: Options): VehicleLookup {
  async function get(url: string, params: Record<string, string>): Promise<unknown> {
    const query = Object.entries(params).map(
      ([name, value]) => `${name}=${encodeURIComponent(value)}`,
    );
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), timeoutMs);
    try {
      const response = await fetch(`${url}?${query.join('&')}`, { signal: timeout.signal });
      const body: unknown = await response.json();
      // NHTSA says "no results" with a 400.
      if (response.ok || (response.status === 400 && isEmptyList(body))) return body;
      throw new Error(`${source} answered with status ${response.status}.`);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async decode(vin) {
      const url = `${decodeUrl}/api/vehicles/DecodeVinValues/${encodeURIComponent(vin)}`;
      return { source, ...readDecode(await get(url, { format: 'json' })) };
    },

    async recalls(search) {
      const ask = (path: string, params: Record<string, string>): Promise<unknown> =>
        get(`${recallsUrl}/${path}`, { ...params, modelYear: search.year });
      const found = await searchRecalls(search, {
        models: (make) => ask('products/vehicle/models', { make, issueType: 'r' }).then(readModels),
        campaigns: (make, model) =>
          ask('recalls/recallsByVehicle', { make, model }).then(readCampaigns),
      });
      return { source, ...found };
    },
  };
}

export function liveNhtsa(): VehicleLookup {
  return nhtsaClient({
    source: 'NHTSA',
    decodeUrl: 'https://vpic.nhtsa.dot.gov',
    recallsUrl: 'https://api.nhtsa.gov',
  });
}
