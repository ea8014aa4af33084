import { seriesNames } from './aliases';
import type { RecallSearch } from './recallSearch';

/** Marques that began as a line of another make. The source files some years under each. */
const MARQUES = [
  { marque: 'Genesis', parent: 'Hyundai' },
  { marque: 'Geo', parent: 'Chevrolet' },
  { marque: 'LiveWire', parent: 'Harley-Davidson' },
  { marque: 'Maybach', parent: 'Mercedes-Benz' },
  { marque: 'Polestar', parent: 'Volvo' },
  { marque: 'Ram', parent: 'Dodge' },
  { marque: 'Scion', parent: 'Toyota' },
  { marque: 'SRT', parent: 'Dodge' },
];

/** A Toyota "Scion xB" as a Scion xB, and a Dodge "Ram" of series 1500 as a Ram 1500. */
function underMarque(search: RecallSearch, marque: string): RecallSearch[] {
  const models = search.models.flatMap((model) => {
    const [first = '', ...rest] = model.split(' ');
    if (first.toUpperCase() !== marque.toUpperCase()) return [];
    return rest.join(' ') || seriesNames(search.series);
  });
  return models.length > 0 ? [{ ...search, make: marque, models }] : [];
}

/** The search itself, then the same vehicle under each other make that it may be filed under. */
export function underEveryMake(search: RecallSearch): RecallSearch[] {
  const { make, models } = search;
  const unhyphenated = make.includes('-') ? [{ ...search, make: make.replaceAll('-', ' ') }] : [];
  const relatives = MARQUES.flatMap(({ marque, parent }) => {
    if (make === parent) return underMarque(search, marque);
    if (make !== marque) return [];
    return { ...search, make: parent, models: models.map((model) => `${marque} ${model}`) };
  });
  return [search, ...unhyphenated, ...relatives];
}
