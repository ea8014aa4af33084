/** React Native's setImmediate is a microtask, so unlike Node's it lets no timer or tap through. */
export const phoneImmediate = ((work: () => void) =>
  void Promise.resolve().then(work)) as unknown as typeof setImmediate;
