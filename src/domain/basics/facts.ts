import { z } from 'zod';

/** Asked on "About this vehicle". */
const ASKED = {
  body: ['sedan', 'twoDoor', 'suv', 'pickup', 'twoDoorPickup', 'van'],
  power: ['gas', 'diesel', 'hybrid', 'plugIn', 'electric'],
  /** A dual-clutch counts as `cvt`. */
  transmission: ['automatic', 'cvt', 'manual'],
  drive: ['front', 'rear', 'awd', '4wd'],
  roof: ['fixed', 'convertible'],
  voltage: ['twelveVolt', 'sixVolt'],
  finalDrive: ['chain', 'belt', 'shaft'],
} as const;

/** All that decides whether an item applies. The last four follow from other screens. */
export const FACT_VALUES = {
  ...ASKED,
  spare: ['spare', 'noSpare'],
  rearTires: ['single', 'dual'],
  brakes: ['discs', 'discsAndDrums', 'drums'],
  /** `before2008` is from 1975, when converters came in. Tire pressure lights came in 2008. */
  modelYear: ['before1975', 'before2008', 'from2008'],
} as const;

export type Fact = keyof typeof FACT_VALUES;
export type AskedFact = keyof typeof ASKED;
export type FactValue<Name extends Fact = Fact> = (typeof FACT_VALUES)[Name][number];
export const FACTS = Object.keys(FACT_VALUES) as Fact[];
export const ASKED_FACTS = Object.keys(ASKED) as AskedFact[];

export type Facts = { [Name in Fact]?: FactValue<Name> };
/** For each fact that is named, the vehicle must have one of the values. */
export type AppliesTo = { [Name in Fact]?: FactValue<Name>[] };

function objectOfFacts<Value>(field: (values: z.ZodEnum) => z.ZodType): z.ZodType<Value> {
  const shape = FACTS.map((fact) => [fact, field(z.enum(FACT_VALUES[fact])).optional()]);
  return z.object(Object.fromEntries(shape)) as z.ZodType<Value>;
}

export const factsSchema = objectOfFacts<Facts>((value) => value);
export const appliesToSchema = objectOfFacts<AppliesTo>(z.array);

/** One of a vehicle's facts, as the reason that something does not apply to it. */
export interface Cause {
  fact: Fact;
  value: FactValue;
}

/** A fact that this class of vehicle does not have rules nothing out. */
export function causeAgainst(appliesTo: AppliesTo, facts: Facts): Cause | null {
  let fact: Fact;
  for (fact in appliesTo) {
    const value = facts[fact];
    if (value && !(appliesTo[fact] as FactValue[]).includes(value)) return { fact, value };
  }
  return null;
}

export function isConditional(appliesTo: AppliesTo): boolean {
  for (const fact in appliesTo) if (appliesTo[fact as Fact]) return true;
  return false;
}

export function applies(appliesTo: AppliesTo, facts: Facts): boolean {
  return !causeAgainst(appliesTo, facts);
}

/** For a section or a view that is named after the engine. */
export function titleFor(
  { title, titleIfElectric = title }: { title: string; titleIfElectric?: string },
  { power }: Facts,
): string {
  return power === 'electric' ? titleIfElectric : title;
}
