import { type AppliesTo, type Fact, FACT_VALUES, FACTS, type FactValue } from '../basics/facts';
import type { Template } from './template';
import { traitsOf } from './vehicleClasses';

/** The facts that an inspection on this template can set, and any that the item already names. */
export function factsToChoose(template: Template, appliesTo: AppliesTo): Fact[] {
  const { usual, tires, dualTires } = traitsOf(template);
  const hasTires = template.surveys.includes('tires');
  const setElsewhere: Partial<Record<Fact, boolean>> = {
    spare: hasTires && tires.includes('spare'),
    rearTires: hasTires && !!dualTires,
    brakes: template.surveys.includes('brakes'),
    modelYear: true,
  };
  return FACTS.filter((fact) => fact in usual || fact in appliesTo || setElsewhere[fact]);
}

export function chosenValues(appliesTo: AppliesTo, fact: Fact): FactValue[] {
  return appliesTo[fact] ?? [];
}

/** Taking back a fact's last value frees the fact, so that no item ever applies to nothing. */
export function toggleValue(appliesTo: AppliesTo, fact: Fact, toggled: FactValue): AppliesTo {
  const chosen = chosenValues(appliesTo, fact);
  const values = FACT_VALUES[fact].filter(
    (value) => chosen.includes(value) !== (value === toggled),
  );
  const named = Object.entries<FactValue[]>({ ...appliesTo, [fact]: values });
  return Object.fromEntries(named.filter(([, { length }]) => length > 0));
}
