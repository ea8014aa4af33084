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
import { boundsComparison, type Relation, type Requirement } from '../../templates/measureRules';
import { readingsOf } from '../../templates/ruleChoices';
import type { TemplateItem } from '../../templates/template';
import { compareFigure } from './compareFigure';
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

function brokenCondition(
  item: TemplateItem,
  figureOf: (source: Requirement['figure']) => number | null,
): Obstacle | null {
  const broken = item.validWhen.find(({ anyOf }) =>
    anyOf.every(({ figure: source, range }) => {
      const figure = figureOf(source);
      return figure !== null && !isInside(figure, range);
    }),
  );
  return broken ? { reason: broken.otherwise } : null;
}

function gradeReading(
  item: TemplateItem,
  answer: Answer,
  others: OtherFigures,
  index: number,
): { reading: GradedReading; obstacle?: Obstacle } {
  const figure = answer.figures[index] ?? null;
  const compared = compareFigure(item, answer.figures, index, others);
  const bands = tightest(fixedBands(item, answer, index), compared?.bands);
  const gradedAs = (grade: Grade | null, { pass, failOutside } = bands): GradedReading => ({
    label: item.readings[index] ?? '',
    figure,
    grade,
    working: compared?.working ?? '',
    base: compared?.base ?? null,
    makersLimit: makersLimitFor(item, answer, index),
    pass,
    failOutside,
  });
  if (figure === null) return { reading: gradedAs(null) };
  if (item.reference) return { reading: gradedAs('reference', NO_BANDS) };

  const invalid = brokenCondition(item, (source) => {
    if (source.kind === 'own') return figure;
    if (source.kind === 'compared') return compared?.value ?? null;
    return source.kind === 'modelYear'
      ? (others.modelYear ?? null)
      : (lookUp(source, index, others)?.figure ?? null);
  });
  if (invalid) return { reading: gradedAs('ungraded', NO_BANDS), obstacle: invalid };

  const grade = gradeFigure(bands, figure);
  const awaitsMaker = grade === 'recorded' && item.makersRule && !compared;
  const obstacle: Obstacle | undefined = awaitsMaker
    ? { reason: 'Needs the maker’s limit', needs: `item:${item.id}` }
    : compared?.obstacle;
  // A fixed limit can fault a figure by itself, but only every test together can pass it.
  if (obstacle) return { reading: gradedAs(isFault(grade) ? grade : 'ungraded'), obstacle };
  const withinCondition = compared && grade === 'recorded' && boundsComparison(item);
  return { reading: gradedAs(withinCondition ? 'pass' : grade) };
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
  const graded = readingsOf(item).map((_, index) => gradeReading(item, answer, others, index));
  const readings = graded.map(({ reading }) => reading);
  return {
    readings,
    worst: readings.reduce(worseReading, null),
    obstacle: graded.find(({ obstacle }) => obstacle)?.obstacle ?? null,
  };
}
