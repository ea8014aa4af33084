import { ASKED_FACTS, type AskedFact, type Facts, type FactValue } from '../../basics/facts';

export interface KnownFact {
  fact: AskedFact;
  value: FactValue<AskedFact>;
  origin: 'chosen' | 'lookup' | 'assumed';
}

/** The inspector's choice wins over the lookup, and both over the template's usual vehicle. */
export function knownFacts(sources: Record<KnownFact['origin'], Facts>): KnownFact[] {
  return ASKED_FACTS.flatMap((fact) => {
    const assumed = sources.assumed[fact];
    const origin = (['chosen', 'lookup'] as const).find((from) => sources[from][fact]) ?? 'assumed';
    return assumed ? { fact, value: sources[origin][fact] ?? assumed, origin } : [];
  });
}

export function isAssumed({ origin }: KnownFact): boolean {
  return origin === 'assumed';
}

export function valuesOf(known: KnownFact[]): Facts {
  return Object.fromEntries(known.map(({ fact, value }) => [fact, value]));
}
