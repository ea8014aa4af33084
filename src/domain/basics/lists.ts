/** As `flat` does, which with no JIT takes many times as long over a long list. */
export function joined<Element>(lists: Element[][]): Element[] {
  return ([] as Element[]).concat(...lists);
}

export function sameElements(one: unknown[], other: unknown[]): boolean {
  return one.length === other.length && one.every((element, index) => element === other[index]);
}

/** The earlier list where it holds the same, so that what was made from it stays good. */
export function renewed<Element>(before: Element[] | undefined, now: Element[]): Element[] {
  return before && sameElements(before, now) ? before : now;
}
