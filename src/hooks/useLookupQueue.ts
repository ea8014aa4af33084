/** Runs the lookup queue for as long as the storage is open. */
// UNBUILT
export function useLookupQueue(): void {}
