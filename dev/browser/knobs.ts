import { useSyncExternalStore } from 'react';

const CHANGED = 'treadmark-knob';

export interface Knob<Value> {
  get(): Value;
  set(value: Value): void;
  subscribe(listener: () => void): () => void;
}

/** A setting of a stand-in. The panel and the browser tests turn it; it survives a reload. */
export function knob<Value extends string | number | boolean>(
  name: string,
  initial: Value,
): Knob<Value> {
  const key = `knob:${name}`;
  return {
    get: () => JSON.parse(localStorage.getItem(key) ?? 'null') ?? initial,
    set(value) {
      localStorage.setItem(key, JSON.stringify(value));
      dispatchEvent(new Event(CHANGED));
    },
    subscribe(listener) {
      addEventListener(CHANGED, listener);
      return () => removeEventListener(CHANGED, listener);
    },
  };
}

export function useKnob<Value>({ subscribe, get }: Knob<Value>): Value {
  return useSyncExternalStore(subscribe, get);
}

export function pause(ms: number): Promise<void> {
  return ms > 0 ? new Promise((resolve) => setTimeout(resolve, ms)) : Promise.resolve();
}
