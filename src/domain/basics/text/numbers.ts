export function roundTo(value: number, decimals: number): number {
  if (value > 0 && Number.isInteger(value)) return value;
  const scale = 10 ** decimals;
  // The nudge makes 1.005 round as it is written, not as the float just below it.
  const rounded = Math.round(Math.abs(value) * scale * (1 + Number.EPSILON)) / scale;
  return value < 0 && rounded > 0 ? -rounded : rounded;
}

const COMMA_GROUPS = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const POINT_GROUPS = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
const ONE_SEPARATOR = /^\d*[.,]\d*$/;

/** A lone separator before three digits marks thousands only where it cannot mark decimals. */
function withoutGrouping(digits: string, decimals: number): string {
  const lone = ONE_SEPARATOR.test(digits);
  if (COMMA_GROUPS.test(digits) && !(lone && decimals >= 3)) return digits.replaceAll(',', '');
  if (POINT_GROUPS.test(digits) && !(lone && decimals > 0)) return digits.replaceAll('.', '');
  return digits;
}

/** Reads a number as people type it, where `decimals` are usual. Null when it is no number. */
export function exactNumber(text: string, decimals: number): number | null {
  const compact = text.normalize('NFKC').replace(/[\s'’]/g, '');
  const sign = /^[-−–]/.test(compact) ? -1 : 1;
  const digits = withoutGrouping(compact.replace(/^[-−–+]/, ''), decimals).replace(',', '.');
  if (!/^(\d{1,12}(\.\d*)?|\.\d+)$/.test(digits)) return null;
  return sign * Number(digits) || 0;
}

/** The same, rounded to `decimals`. */
export function parseNumber(text: string, decimals: number): number | null {
  const value = exactNumber(text, decimals);
  return value === null ? null : roundTo(value, decimals);
}

/** Groups thousands and uses a true minus. Without `decimals`, prints as many as there are. */
export function formatNumber(value: number, decimals?: number): string {
  const size = Math.abs(value);
  const digits = decimals === undefined ? `${roundTo(size, 4)}` : size.toFixed(decimals);
  const grouped =
    size < 1000
      ? digits
      : digits.replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
  return value < 0 ? `−${grouped}` : grouped;
}

/** The finest that a typed figure can be. */
export const MOST_DECIMALS = 6;

/** As many decimals as the figure has, and at least `fewest`. */
function decimalsOf(value: number | null, fewest: number): number {
  if (value === null || roundTo(value, fewest) === value) return fewest;
  const [, fraction = ''] = String(Number(value.toFixed(MOST_DECIMALS))).split('.');
  return Math.max(fewest, fraction.length);
}

export function finestDecimals(values: (number | null)[], fewest: number): number {
  return values.reduce<number>((finest, value) => decimalsOf(value, finest), fewest);
}

/** A figure with every decimal that it has, and at least `decimals`. Empty for a blank. */
export function formatFigure(value: number | null, decimals = 0): string {
  return value === null ? '' : formatNumber(value, decimalsOf(value, decimals));
}

export function withUnit(figure: string, unit: string): string {
  if (unit === '' || unit === '%') return figure + unit;
  return `${figure} ${figure === '1' ? unit.replace(/^(month|year)s$/, '$1') : unit}`;
}

/** Cents print only where there are some. */
export function dollarDecimals(amount: number | null): number {
  return Number.isInteger(amount) ? 0 : 2;
}

export function formatDollars(amount: number): string {
  return `$${formatNumber(amount, dollarDecimals(amount))}`;
}

/** Points are held as a positive cost and shown as a deduction. */
export function formatPoints(points: number): string {
  return formatNumber(-points);
}

export function formatScore(score: number | null): string {
  return score === null ? '–' : score.toFixed(1);
}

/** Without the dust that adding decimal fractions leaves. */
export function sum(values: number[]): number {
  return roundTo(
    values.reduce((total, value) => total + value, 0),
    4,
  );
}
