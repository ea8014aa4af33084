import { z } from 'zod';
import { bandSchema, limitBandSchema } from '../basics/bands';

const otherItemSchema = z.object({
  kind: z.literal('item'),
  itemId: z.string(),
  /** For each of this item's readings, which of the other's. Empty pairs them in order. */
  readings: z.array(z.number()),
});

/** Whether limits are a percentage of another figure, or a distance from it in the item's unit. */
const relationSchema = z.enum(['percent', 'difference']);
export type Relation = z.infer<typeof relationSchema>;

/** The bands apply to the percentage, or to this figure minus the other. */
export const comparisonSchema = z.object({
  with: z.union([otherItemSchema, z.object({ kind: z.enum(['highest', 'odometer']) })]),
  as: relationSchema,
  /** What the working calls the other figure, such as "rating". Empty takes its label. */
  name: z.string(),
  pass: limitBandSchema,
  failOutside: limitBandSchema,
});
export type Comparison = z.infer<typeof comparisonSchema>;

const requirementSchema = z.object({
  /** `own` is the figure itself, and `compared` the percentage or difference of its comparison. */
  figure: z.union([
    otherItemSchema,
    z.object({ kind: z.enum(['own', 'compared', 'odometer', 'modelYear']) }),
  ]),
  range: bandSchema,
});
export type Requirement = z.infer<typeof requirementSchema>;

/** The figure is graded unless every one of these is known, and out of its range. */
export const conditionSchema = z.object({
  anyOf: z.array(requirementSchema).min(1),
  /** Prints in place of a grade, such as "Too cold to test the A/C". */
  otherwise: z.string(),
});
export type Condition = z.infer<typeof conditionSchema>;

/** How a limit typed from the vehicle's own label or manual replaces the typical one. */
export const makersRuleSchema = z.object({
  /** What the maker gives. A target is one figure that serves as both ends. */
  gives: z.enum(['min', 'max', 'range', 'target']),
  perReading: z.boolean(),
  as: relationSchema,
  /** How far past the maker's figure each result starts. Negative is short of it; null is never. */
  advisoryPast: z.number().nullable(),
  failPast: z.number().nullable(),
  /** The advisory's margin above the maker's figure, where it differs from the one below. */
  advisoryOver: z.number().optional(),
});
export type MakersRule = z.infer<typeof makersRuleSchema>;

export type FigureSource = Comparison['with'] | Requirement['figure'];

/** Every figure that a measure is judged by. */
export function sourcesOf(rules: {
  comparison: Comparison | null;
  validWhen: Condition[];
}): FigureSource[] {
  const sources: FigureSource[] = rules.comparison ? [rules.comparison.with] : [];
  rules.validWhen.forEach(({ anyOf }) => anyOf.forEach(({ figure }) => sources.push(figure)));
  return sources;
}

/** A comparison with no limits still tests something where a condition bounds it. */
export function boundsComparison(rules: Parameters<typeof sourcesOf>[0]): boolean {
  return sourcesOf(rules).some(({ kind }) => kind === 'compared');
}
