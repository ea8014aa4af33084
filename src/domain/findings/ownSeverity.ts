import type { Evidence } from './finding';
import type { Flag } from './flags';
import { worstOf } from './severity';

/** The inspector gave a tire, brake or panel a severity other than that of its worst flag. */
export function hasOwnSeverity({ finding, flags }: Evidence & { flags?: Flag[] }): boolean {
  return !!finding && !!flags && finding.severity !== worstOf(flags)?.severity;
}
