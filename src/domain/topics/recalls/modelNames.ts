import type { RecallSearch } from './recallSearch';

interface ModelNames {
  /** The models asked for, and the source's own spellings of them. */
  own: string[];
  /** Longer and shorter names: a Mustang Mach-E is no Mustang, but an RX 350 is an RX. */
  similar: string[];
}

const MOST_SIMILAR = 8;
/** Endings that the source adds to a name or leaves off without meaning another vehicle. */
const FAMILY_ENDING = /\W+(SD|SUPER DUTY|CLASS)$/;

/** "F-350 SD", "f350" and "F 350" all give "F 350 ". */
function words(name: string): string {
  const parts = name
    .toUpperCase()
    .replace(FAMILY_ENDING, '')
    .match(/\p{L}+|\p{N}+/gu) ?? [name];
  return `${parts.join(' ')} `;
}

/** The source ignores case, so names that differ only in that are one search. */
function distinctNames(names: string[]): string[] {
  const upper = names.map((name) => name.toUpperCase());
  return names.filter((name, index) => upper.indexOf(name.toUpperCase()) === index);
}

/** Picks the names to search from those `listed` for the make and year. That list has gaps. */
export function modelNames({ models, series }: RecallSearch, listed: string[]): ModelNames {
  const isSpelling = (name: string, model: string): boolean =>
    name.startsWith(model) && (model + words(series)).startsWith(name);
  const isSimilar = (name: string, model: string): boolean =>
    name.startsWith(model) || model.startsWith(name);
  const matching = (test: typeof isSimilar): string[] =>
    listed.filter((name) => models.some((model) => test(words(name), words(model))));

  const own = distinctNames([...models, ...matching(isSpelling)]);
  const similar = distinctNames([...own, ...matching(isSimilar)]).slice(own.length);
  return { own, similar: similar.slice(0, MOST_SIMILAR) };
}
