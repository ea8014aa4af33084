import { exactNumber, MOST_DECIMALS } from './numbers';

export interface FigureFormat {
  /** May stand beside a typed or pasted figure, as in "45,210 mi" or "$1,250". */
  unit?: string;
  /** How many it prints with. More can be typed, and are kept. */
  decimals?: number;
  /** A finer figure is refused, since rounding could carry it over a limit. */
  mostDecimals?: number;
}

export type TypedFigure =
  | { value: number }
  | { cause: 'notANumber' }
  | { cause: 'otherUnit'; other: string }
  | { cause: 'tooPrecise'; count: number };

/** The ways that people write one unit, folded. */
const SPELLINGS = [
  ['$', 'usd', 'us$', 'dollars'],
  ['mi', 'mile', 'miles'],
  ['km', 'kms', 'kilometers', 'kilometres'],
  ['in', 'inch', 'inches', '"', '”'],
  ['/32', '/32in', '/32"', '/32”', '32nds'],
  ['μm', 'um', 'micron', 'microns'],
  ['v', 'volt', 'volts'],
  ['lb', 'lbs'],
  ['km/h', 'kph'],
];
/** Nobody reads these to a thousandth, so "68.420 km" is in thousands. */
const DISTANCES = ['mi', 'km'];
const ANY_UNIT = /^\p{Sc}(?=\s*[\d.,])|(?<=\d[\s.]*)(\/32.*|[\p{L}\p{Sc}°%"”]\D*)$/u;

function fold(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s°δ]/g, '');
}

/** The text as it is, and without each spelling of the unit that stands beside it. */
function withoutUnit(text: string, unit: string): string[] {
  const spellings = SPELLINGS.find((same) => same.includes(unit)) ?? [unit];
  return ['', ...spellings].flatMap((spelling) => [
    ...(text.endsWith(spelling) ? [text.slice(0, text.length - spelling.length)] : []),
    ...(text.startsWith(spelling) ? [text.slice(spelling.length)] : []),
  ]);
}

/** Reads a figure as people type or paste it. It is never rounded or converted. */
export function readFigure(
  text: string,
  { unit = '', decimals = 0, mostDecimals = MOST_DECIMALS }: FigureFormat,
): TypedFigure {
  const own = fold(unit);
  const likelyDecimals = DISTANCES.includes(own) ? decimals : Math.max(1, decimals);
  const [value] = withoutUnit(fold(text), own).flatMap(
    (digits) => exactNumber(digits, likelyDecimals) ?? [],
  );
  if (value !== undefined) {
    const fits = Number(value.toFixed(mostDecimals)) === value;
    return fits ? { value } : { cause: 'tooPrecise', count: mostDecimals };
  }
  const other = ANY_UNIT.exec(text.trim())?.[0];
  return other && !withoutUnit(fold(other), own).includes('')
    ? { cause: 'otherUnit', other }
    : { cause: 'notANumber' };
}
