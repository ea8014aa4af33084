export interface Connectivity {
  /** Whether there is a network. It may still lead nowhere. */
  isOnline(): boolean;
  /** Calls back when that may have changed. Returns the way to stop. */
  subscribe(listener: () => void): () => void;
}
