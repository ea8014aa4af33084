import { modelNames } from '../domain/topics/recalls/modelNames';
import type { Campaign } from '../domain/topics/recalls/recallsEntry';
import type { VehicleLookup } from '../services/vehicleLookup';
import { readDecode } from './readDecode';
import { isEmptyList, readCampaigns, readModels } from './readRecalls';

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

    // One failed request fails the search, because part of a list would pass for all of it.
    async recalls(search) {
      const vehicle = { make: search.make, modelYear: search.year };
      const listed = await get(`${recallsUrl}/products/vehicle/models`, {
        ...vehicle,
        issueType: 'r',
      });
      const { own, similar } = modelNames(search, readModels(listed));

      const seen = new Set<string>();
      const filedUnder = async (models: string[]): Promise<Campaign[]> => {
        const found: Campaign[] = [];
        for (const model of models) {
          const body = await get(`${recallsUrl}/recalls/recallsByVehicle`, { ...vehicle, model });
          for (const row of readCampaigns(body)) {
            if (!seen.has(row.campaign)) found.push(row);
            seen.add(row.campaign);
          }
        }
        return found;
      };
      return {
        source,
        searched: [...own, ...similar].map((model) => `${search.year} ${search.make} ${model}`),
        campaigns: await filedUnder(own),
        similar: await filedUnder(similar),
      };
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
