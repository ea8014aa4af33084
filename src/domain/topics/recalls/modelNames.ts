import { aliasesOf, isOtherSize, seriesNames, sizeIn, withoutSize } from './aliases';
import { distinctNames, holdsName, isSameName, startsWithName, wordsOf } from './nameWords';
import type { RecallSearch } from './recallSearch';

interface ModelNames {
  /** The models asked for, and the source's own names for them. */
  own: string[];
  /** Longer and shorter names: a Mustang Mach-E is no Mustang, but may share its campaigns. */
  similar: string[];
}

/** GX460 for a GX, E 450 for an E-Class. A model with a name, such as Sierra, is split by weight. */
function addsEngineNumber(name: string, model: string, series: string): boolean {
  const isLetters = /^[A-Z]{1,3}$/.test(wordsOf(model).join(' '));
  const size = isLetters && startsWithName(name, model) ? sizeIn(name, model) : undefined;
  return !!size && size.length < 4 && !isOtherSize(name, model, series);
}

/** "Range" and "Range Rover" for a Range Rover Sport. */
function shorterNames(model: string): string[] {
  return [1, 2].map((count) => model.split(' ').slice(0, count).join(' '));
}

/**
 * The names to search, given those `listed` for the make and year. That list has gaps, so a name
 * that the rules build is searched even when it is not there.
 */
export function modelNames({ make, models, series }: RecallSearch, listed: string[]): ModelNames {
  const spellings = (name: string): string[] => listed.filter((filed) => isSameName(filed, name));
  const isListed = (name: string): boolean => spellings(name).length > 0;
  const asFiled = (name: string): string[] => (isListed(name) ? spellings(name) : [name]);

  const aliases = models.flatMap((model) => [
    ...aliasesOf(model, series),
    // Filed under both, they are two vehicles: an NV200 is no NV.
    ...(isListed(model) ? [] : withoutSize(model)),
    ...spellings(`${make} ${model}`),
    ...listed.filter((name) => isSameName(`${make} ${name}`, model)),
    ...listed.filter((name) => addsEngineNumber(name, model, series)),
  ]);
  const own = distinctNames([...models, ...aliases.flatMap(asFiled)]);

  // An F is the stem of every F-150 and F-250, so only a whole word relates two names.
  const stems = models.flatMap(withoutSize).filter(({ length }) => length > 3);
  const known = [...models, ...stems, ...own.filter(isListed)];
  const related = [
    ...listed.filter((name) => known.some((one) => holdsName(name, one) || holdsName(one, name))),
    ...seriesNames(series).flatMap(spellings),
    ...models.flatMap(shorterNames).flatMap(asFiled),
  ];
  return { own, similar: distinctNames([...own, ...related]).slice(own.length) };
}
