import { isSameName, startsWithName, wordsAfter, wordsOf } from './nameWords';

/** A maker's code, such as FLHX or ML350. Two letters are a trim: a Mustang GT is no Ford GT. */
const CODE = /^[A-Z][A-Z\d]{2,}$/;
const SIZE = /^\d{2,4}$/;
const RANGE = /\W(series|class)$/i;
/** A "model" that is only a body, where the series names the vehicle. */
const BODY = /^(hardtop|convertible|coupe|roadster)$/i;
/** First words that make another vehicle of the rest: a Grand Cherokee is no Cherokee. */
const TELLING_START = /^(grand|gr|rs)$/i;
/** A 328i is a 328 and one of the 3 Series. */
const NUMBERED_MODEL = /^M?((\d)\d\d) ?[CLX]?[IDE]\b/i;
/** A body length, or the number of an engine or a weight class. */
const SIZE_ENDINGS = [
  /^(.{2,}) (?:MAX|EL|ESV|XL|L|LWB|UNLIMITED|HD|LD)$/i,
  /^([A-Z]{1,3})[ -]?\d{2,3}[A-Z]?$/i,
  /^(\D{4,}?)[ -]\d{3,4}$/,
];

/** The entries of "FLHX, Anniversary" or "Caravan/Grand Caravan", but not the halves of "R/T". */
function entriesOf(list: string): string[] {
  return list
    .replace(/\(.*?\)/g, '')
    .split(',')
    .flatMap((entry) => {
      const parts = entry.split('/');
      return parts.every(({ length }) => length > 1) ? parts : entry;
    })
    .flatMap((entry) => entry.trim() || []);
}

/** Each entry of the series, and the code or size that it starts with. */
export function seriesNames(series: string): string[] {
  return entriesOf(series).flatMap((entry) => {
    const [first = '', ...rest] = entry.split(' ');
    return rest.length > 0 && (CODE.test(first) || SIZE.test(first)) ? [entry, first] : entry;
  });
}

/** The number that follows the model in a name or stands for it: 350 in "E 350", 1500 in "1500". */
export function sizeIn(name: string, model: string): string | undefined {
  const [first = ''] = wordsAfter(name, model) ?? wordsOf(name);
  return SIZE.test(first) ? first : undefined;
}

/** Whether the series gives the model one engine or weight class, and the name another. */
export function isOtherSize(name: string, model: string, series: string): boolean {
  const size = sizeIn(name, model);
  const known = seriesNames(series).flatMap((entry) => sizeIn(entry, model) ?? []);
  return !!size && known.length > 0 && !known.includes(size);
}

function withoutFirstWords(model: string): string[] {
  const words = model.split(' ');
  return [1, 2].flatMap((dropped) => {
    const rest = words.slice(dropped).join(' ');
    const telling = words.slice(0, dropped).some((word) => TELLING_START.test(word));
    return !telling && /^\p{L}{3}/u.test(rest) ? rest : [];
  });
}

function numberedNames(model: string): string[] {
  const [matched, number = '', range] = NUMBERED_MODEL.exec(model) ?? [];
  if (!matched) return [];
  return [...(/^\d+i$/i.test(matched) ? [number] : []), `${range} Series`];
}

function withSeries(model: string, series: string): string[] {
  if (RANGE.test(series) || startsWithName(series, model)) return [series];
  // A size takes the place of an ending: Silverado HD, 2500.
  if (SIZE.test(series))
    return [model, model.replace(/ \S+$/, '')].map((name) => `${name} ${series}`);
  const alone = CODE.test(series) || BODY.test(model) ? [series] : [];
  return [`${model} ${series}`, `${series} ${model}`, ...alone];
}

/** The names that the recall database may file a decoded model under, its own included. */
export function aliasesOf(model: string, series: string): string[] {
  return [...new Set([model, ...entriesOf(model)])].flatMap((name) => [
    name,
    ...withoutFirstWords(name),
    ...numberedNames(name),
    ...seriesNames(series).flatMap((entry) => withSeries(name, entry)),
  ]);
}

/** The RX of an RX 350, the Expedition of an Expedition MAX. */
export function withoutSize(model: string): string[] {
  return SIZE_ENDINGS.flatMap((ending) => ending.exec(model)?.[1] ?? []);
}

/** Whether a typed name still means the model: "Civic Si" does a Civic, "Odyssey" no Accord. */
export function isSameFamily(typed: string, model: string, series: string): boolean {
  if (startsWithName(typed, model)) return !isOtherSize(typed, model, series);
  return (
    startsWithName(model, typed) ||
    aliasesOf(model, series).some((alias) => startsWithName(typed, alias)) ||
    aliasesOf(typed, '').some((alias) => isSameName(alias, model))
  );
}
