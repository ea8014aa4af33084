import type { Decode } from '../vehicle/decodeEntry';
import type { Vehicle } from '../vehicle/describeVehicle';
import { readableMake } from './makes';

export interface RecallSearch {
  year: string;
  make: string;
  /** The typed model and the fetched one. */
  models: string[];
  series: string;
}

const SEARCH_FIELDS = ['year', 'make', 'model'] as const;
export type SearchField = (typeof SEARCH_FIELDS)[number];

function tidy(text = ''): string {
  return text.normalize('NFKC').replace(/[‐-―]/g, '-').replace(/\s+/g, ' ').trim();
}

/** Empty where a field cannot be searched by. */
function searchTerms({ fields }: Vehicle, decode: Decode): Record<SearchField, string> {
  const established = (field: SearchField): string => {
    const { origin, value } = fields[field];
    return tidy(origin === 'edited' || origin === 'fetched' ? value : decode.fields[field]);
  };
  // The VIN's year will do unless it reads "2021 or 1991". Its maker is often a group of makes.
  const year = established('year') || fields.year.value;
  return {
    year: /^(19|20)\d\d$/.test(year) ? year : '',
    make: readableMake(established('make')),
    model: established('model'),
  };
}

/** What has to be typed before recalls can be searched. */
export function searchGaps(vehicle: Vehicle, decode: Decode): SearchField[] {
  const terms = searchTerms(vehicle, decode);
  return SEARCH_FIELDS.filter((field) => !terms[field]);
}

/** After signing, `decode` is the addendum's, and only fills the blanks. */
export function recallSearch(vehicle: Vehicle, decode: Decode): RecallSearch | null {
  const { year, make, model } = searchTerms(vehicle, decode);
  if (!year || !make || !model) return null;
  const { fields, series } = vehicle.decode.fields.model ? vehicle.decode : decode;
  return { year, make, models: [...new Set([model, tidy(fields.model) || model])], series };
}
