import {
  type Band,
  isInside,
  isOpen,
  type LimitBand,
  mapBand,
  OPEN_BAND,
  snapBand,
} from '../../basics/bands';
import { finestDecimals } from '../../basics/text/numbers';
import {
  boundsComparison,
  type Condition,
  type Relation,
  type Requirement,
} from '../../templates/measureRules';
import { readingsOf } from '../../templates/ruleChoices';
import type { TemplateItem } from '../../templates/template';
import { type Compared, compareFigure } from './compareFigure';
import {
  type Bands,
  closedBands,
  type Grade,
  type GradedReading,
  gradeFigure,
  isFault,
  isWorseGrade,
  NO_BANDS,
  overshoot,
  tightest,
} from './grade';
import type { ItemEntry } from './itemEntry';
import { lookUp, type Obstacle, type OtherFigures } from './otherFigures';

interface GradedMeasure {
  readings: GradedReading[];
  /** The reading that decides the item, or null while there is none. */
  worst: GradedReading | null;
  obstacle: Obstacle | null;
}

type Answer = Pick<ItemEntry, 'figures' | 'makersLimits'>;

/** As the inspector typed it for this reading, and open until then. */
export function makersLimitFor(
  { makersRule: rule }: TemplateItem,
  answer: Answer,
  index: number,
): Band {
  return (rule && answer.makersLimits[rule.perReading ? index : 0]) ?? OPEN_BAND;
}

/** Where a result starts. One that starts short of the maker's figure takes in that point. */
function pastMaker(typed: Band, as: Relation, margin: number | null): LimitBand {
  if (margin === null) return OPEN_BAND;
  return mapBand(
    { ...typed, strict: margin < 0 },
    (limit, outward) =>
      limit + outward * (as === 'percent' ? (Math.abs(limit) * margin) / 100 : margin),
  );
}

/** The maker's limit replaces the typical one at each end that was typed. */
export function fixedBands(item: TemplateItem, answer: Answer, index: number): Bands {
  const { makersRule: rule } = item;
  const typed = makersLimitFor(item, answer, index);
  if (isOpen(typed) && !item.pass.strict && !item.failOutside.strict) return item;
  const decimals = finestDecimals(answer.figures, item.decimals);
  const typical = closedBands(item, decimals);
  if (!rule) return typical;
  const past = (margin: number | null): Band =>
    snapBand(pastMaker(typed, rule.as, margin), decimals);
  const replace = ({ min, max }: Band, under: number | null, over = under): Band => ({
    min: typed.min === null ? min : past(under).min,
    max: typed.max === null ? max : past(over).max,
  });
  return {
    pass: replace(typical.pass, rule.advisoryPast, rule.advisoryOver),
    failOutside: replace(typical.failOutside, rule.failPast),
  };
}

/** The first of the item's conditions that this reading breaks. */
function brokenCondition(
  { validWhen }: TemplateItem,
  own: number,
  compared: number | undefined,
  others: OtherFigures,
  index: number,
): Condition | undefined {
  if (validWhen.length === 0) return undefined;
  const figureOf = (source: Requirement['figure']): number | null | undefined => {
    if (source.kind === 'own') return own;
    if (source.kind === 'compared') return compared;
    return source.kind === 'modelYear' ? others.modelYear : lookUp(source, index, others)?.figure;
  };
  return validWhen.find(({ anyOf }) =>
    anyOf.every(({ figure: source, range }) => {
      const figure = figureOf(source) ?? null;
      return figure !== null && !isInside(figure, range);
    }),
  );
}

interface Judgement {
  grade: Grade | null;
  /** Those that held for it. */
  bands: Bands;
  obstacle?: Obstacle;
}

function judgeReading(
  item: TemplateItem,
  answer: Answer,
  others: OtherFigures,
  index: number,
  compared: Compared | null,
): Judgement {
  const figure = answer.figures[index] ?? null;
  const bands = tightest(fixedBands(item, answer, index), compared?.bands);
  if (figure === null) return { grade: null, bands };
  if (item.reference) return { grade: 'reference', bands: NO_BANDS };
  const broken = brokenCondition(item, figure, compared?.value, others, index);
  if (broken) return { grade: 'ungraded', bands: NO_BANDS, obstacle: { reason: broken.otherwise } };

  const grade = gradeFigure(bands, figure);
  const awaitsMaker = grade === 'recorded' && item.makersRule && !compared;
  const obstacle: Obstacle | undefined = awaitsMaker
    ? { reason: 'Needs the maker’s limit', needs: `item:${item.id}` }
    : compared?.obstacle;
  // A fixed limit can fault a figure by itself, but only every test together can pass it.
  if (obstacle) return { grade: isFault(grade) ? grade : 'ungraded', bands, obstacle };
  const withinCondition = compared && grade === 'recorded' && boundsComparison(item);
  return { grade: withinCondition ? 'pass' : grade, bands };
}

export function worseReading(
  worst: GradedReading | null,
  reading: GradedReading,
): GradedReading | null {
  if (!reading.grade) return worst;
  if (!worst?.grade || isWorseGrade(reading.grade, worst.grade)) return reading;
  const further =
    reading.grade === worst.grade && Math.abs(overshoot(reading)) > Math.abs(overshoot(worst));
  return further ? reading : worst;
}

/** Grades a measure by the rules in its template. Every test becomes limits, and the worse decides. */
export function gradeMeasure(
  item: TemplateItem,
  answer: Answer,
  others: OtherFigures,
): GradedMeasure {
  let first: Obstacle | undefined;
  const readings = readingsOf(item).map((label, index): GradedReading => {
    const compared = compareFigure(item, answer.figures, index, others);
    const { grade, bands, obstacle } = judgeReading(item, answer, others, index, compared);
    first ??= obstacle;
    return {
      label,
      figure: answer.figures[index] ?? null,
      grade,
      working: compared?.working ?? '',
      base: compared?.base ?? null,
      makersLimit: makersLimitFor(item, answer, index),
      pass: bands.pass,
      failOutside: bands.failOutside,
    };
  });
  return { readings, worst: readings.reduce(worseReading, null), obstacle: first ?? null };
}
