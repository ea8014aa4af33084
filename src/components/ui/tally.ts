import { createStore, useStore } from 'zustand';

interface Tally {
  /** An effect: it counts one more until it is cleaned up. */
  join(): () => void;
  useAny(): boolean;
}

/** Lets one part of the frame know whether any of another is on the screen. */
export function createTally(): Tally {
  const store = createStore(() => 0);
  return {
    join() {
      store.setState((count) => count + 1);
      return () => store.setState((count) => count - 1);
    },
    useAny: () => useStore(store) > 0,
  };
}
