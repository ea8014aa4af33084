import { type Band, mapBand, snapBand } from '../../basics/bands';
import { finestDecimals, formatNumber, roundTo, withUnit } from '../../basics/text/numbers';
import { midSentence } from '../../basics/text/phrases';
import { convertFigure } from '../../basics/units';
import type { Comparison } from '../../templates/measureRules';
import type { TemplateItem } from '../../templates/template';
import { type Bands, gradeFigure, isFault } from './grade';
import { lookUp, type Obstacle, otherFigureOf, type OtherFigures } from './otherFigures';

export interface Compared {
  /** The comparison's limits, in the figure's own unit. */
  bands?: Bands;
  /** The other figure, in that unit too. */
  base?: number;
  /** The percentage or the difference. */
  value?: number;
  working?: string;
  obstacle?: Obstacle;
}

type Base = NonNullable<ReturnType<typeof lookUp>>;

function highestReading(item: TemplateItem, figures: (number | null)[]): Base {
  const taken = figures.filter((figure) => figure !== null);
  const own = otherFigureOf(item, { figures, result: null });
  return { ...own, label: 'Highest reading', figure: taken.length > 1 ? Math.max(...taken) : null };
}

function workingText(item: TemplateItem, { as }: Comparison, value: number, other: string): string {
  if (as === 'percent') return `${formatNumber(roundTo(value, 0))}% of ${other}`;
  const distance = roundTo(Math.abs(value), item.decimals);
  return distance === 0
    ? `the same as ${other}`
    : `${withUnit(formatNumber(distance), item.unit)} ${value > 0 ? 'above' : 'below'} ${other}`;
}

/** Null for a measure that is compared with nothing. */
export function compareFigure(
  item: TemplateItem,
  figures: (number | null)[],
  index: number,
  others: OtherFigures,
): Compared | null {
  const { comparison } = item;
  if (!comparison) return null;
  const ownHighest = comparison.with.kind === 'highest';
  const other = ownHighest ? highestReading(item, figures) : lookUp(comparison.with, index, others);
  if (!other) return null;
  const zeroIsBlank = comparison.as === 'percent' || comparison.with.kind === 'odometer';
  if (other.figure === null || (zeroIsBlank && other.figure <= 0)) {
    const what = ownHighest ? 'a second reading' : `the ${midSentence(other.label)}`;
    return {
      obstacle: {
        reason: `Needs ${what}${other.figure === null ? '' : ' above 0'}`,
        needs: other.place,
      },
    };
  }

  const figure = figures[index] ?? null;
  const decimals = finestDecimals(figures, item.decimals);
  const bandsAround = (base: number): Bands => {
    const resolve = (band: Band): Band =>
      snapBand(
        mapBand(band, (limit) =>
          comparison.as === 'percent' ? (base * limit) / 100 : base + limit,
        ),
        decimals,
      );
    return { pass: resolve(comparison.pass), failOutside: resolve(comparison.failOutside) };
  };
  const base = convertFigure(other.figure, other.unit, item.unit);
  const bands = bandsAround(base);
  if (figure === null || (ownHighest && index === figures.lastIndexOf(other.figure)))
    return { bands, base };

  const value = roundTo(comparison.as === 'percent' ? (figure * 100) / base : figure - base, 6);
  const named = `the ${withUnit(formatNumber(other.figure), other.unit)} ${comparison.name || midSentence(other.label)}`;
  const working = workingText(item, comparison, value, named);
  // Papers often copy an odometer's digits under the wrong unit.
  const onlyOnceConverted =
    comparison.with.kind === 'odometer' &&
    isFault(gradeFigure(bands, figure)) &&
    !isFault(gradeFigure(bandsAround(other.figure), figure));
  return onlyOnceConverted
    ? {
        obstacle: {
          reason: `The odometer reads in ${other.unit}, and this figure may be in ${other.unit} too`,
        },
      }
    : { bands, base, value, working };
}
