// UNBUILT
export function useHasPlan(): boolean {
  return true;
}

/** The one gate. It carries on at once if that is allowed, and otherwise after a purchase. */
export function usePlanGate(): (need: 'inspection' | 'export', carryOn: () => void) => void {
  return (_need, carryOn) => carryOn();
}
