/**
 * A phone calls `onLayout` when a view moves; react-native-web only when it changes size. Lists
 * then keep stale places for the rows under one that grew, lose their window and draw every row.
 */
export function reportMovedViews(): void {
  globalThis.ResizeObserver = class extends ResizeObserver {
    private readonly watched = new WeakSet<Element>();

    constructor(report: ResizeObserverCallback) {
      super((resized, observer) => {
        const entries = new Map(resized.map((entry) => [entry.target, entry]));
        for (const { nextElementSibling: target } of entries.keys()) {
          if (!target || entries.has(target) || !this.watched.has(target)) continue;
          entries.set(target, { target } as ResizeObserverEntry);
        }
        report([...entries.values()], observer);
      });
    }

    observe(target: Element, options?: ResizeObserverOptions): void {
      this.watched.add(target);
      super.observe(target, options);
    }
  };
}
