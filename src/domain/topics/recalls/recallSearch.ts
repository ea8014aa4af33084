import type { Decode } from '../vehicle/decodeEntry';
import type { Vehicle } from '../vehicle/describeVehicle';
import { isSameFamily } from './aliases';
import { readableMake } from './makes';

export interface RecallSearch {
  year: string;
  make: string;
  /** The model shown, then the fetched one if that is of the same family. */
  models: string[];
  series: string;
  /** One of the source's own names, for when none of the others matches. */
  chosen?: string;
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
  const fetched = tidy(fields.model) || model;
  if (!isSameFamily(model, fetched, series)) return { year, make, models: [model], series: '' };
  return { year, make, models: [...new Set([model, fetched])], series };
}

/** Whether what `earlier` found is about the vehicle that `search` names. */
export function isSameVehicle(search: RecallSearch, earlier: RecallSearch): boolean {
  const [model = '', family = model] = [search.models[0], earlier.models.at(-1)];
  const sameRange = search.year === earlier.year && search.make === earlier.make;
  return sameRange && isSameFamily(model, family, earlier.series);
}
