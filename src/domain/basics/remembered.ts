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

function sameInputs(before: unknown[], now: unknown[]): boolean {
  return before.length === now.length && before.every((input, index) => input === now[index]);
}

/** Runs a pure function again only when an argument differs from last time. */
export function rememberedLast<Inputs extends unknown[], Value>(
  work: (...inputs: Inputs) => Value,
): (...inputs: Inputs) => Value {
  let last: { inputs: Inputs; value: Value } | undefined;
  return (...inputs) => {
    if (!last || !sameInputs(last.inputs, inputs)) {
      last = { inputs, value: work(...inputs) };
    }
    return last.value;
  };
}

/** `inputs` must name all that `work` reads, other than the owner itself. */
type Keeper<Owner> = <Value>(owner: Owner, inputs: unknown[], work: () => Value) => Value;

type Kept = { inputs: unknown[]; value: unknown };

function keeperIn<Owner>(kept: {
  get(owner: Owner): Kept | undefined;
  set(owner: Owner, latest: Kept): unknown;
}): Keeper<Owner> {
  return <Value>(owner: Owner, inputs: unknown[], work: () => Value) => {
    const last = kept.get(owner);
    if (last && sameInputs(last.inputs, inputs)) return last.value as Value;
    const value = work();
    kept.set(owner, { inputs, value });
    return value;
  };
}

/** Keeps the latest result of one piece of work for each owner, until an input differs. */
export function keeper(): Keeper<object> {
  return keeperIn(new WeakMap());
}

/** The same for a whole's many named parts, since weak keys are slow to collect. */
export function keeperOfParts(): Keeper<string> {
  return keeperIn(new Map());
}
