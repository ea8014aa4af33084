import { usePreventRemove } from '@react-navigation/native';

/**
 * A field's problem, held back while the user types. A tapped button takes no focus from the field,
 * so the first try to leave the screen ends the typing instead, and the problem is seen.
 */
export function useHeldProblem(
  problem: string | undefined,
  typing: boolean,
  endTyping: () => void,
): string | undefined {
  usePreventRemove(typing && problem !== undefined, endTyping);
  return typing ? undefined : problem;
}
