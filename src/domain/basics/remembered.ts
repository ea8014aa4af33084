import { sameElements } from './lists';

/** Runs a pure function once for each object. Edits replace objects, so none goes stale. */
export function remembered<Key extends object, Value>(
  work: (key: Key) => Value,
): (key: Key) => Value {
  const known = new WeakMap<Key, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = work(key)));
    return value;
  };
}

/** `inputs` must name all that `work` reads, other than the owner itself. */
type Keeper = <Value>(
  owner: object,
  inputs: unknown[],
  work: (outdated: Value | undefined) => Value,
) => Value;

/**
 * Keeps the latest result of one piece of work for each owner, until an input differs. Weak keys are
 * slow to collect, so a long list is kept whole, and `work` takes from the outdated one what still holds.
 */
export function keeper(): Keeper {
  const kept = new WeakMap<object, { inputs: unknown[]; value: unknown }>();
  return <Value>(owner: object, inputs: unknown[], work: (outdated?: Value) => Value) => {
    const last = kept.get(owner);
    if (last && sameElements(last.inputs, inputs)) return last.value as Value;
    const value = work(last?.value as Value | undefined);
    kept.set(owner, { inputs, value });
    return value;
  };
}
