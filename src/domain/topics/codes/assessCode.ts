import type { Assessment } from '../../basics/assessment';
import type { Flagged, FlaggedEntry } from '../../basics/flags';
import { midSentence } from '../../basics/text/phrases';
import { codeTitle } from './meaning';
import type { TroubleCode } from './scan';

/** One subject for a code, whether it is stored, pending or both. */
export interface CodeResult extends Flagged {
  code: string;
  /** Its meaning. */
  name: string;
  /** False once the scan has dropped it, and only the inspector's work on it remains. */
  listed: boolean;
}

export const NO_LONGER_LISTED = 'Recorded earlier, and not in the latest scan result.';

/** A code has no flags, so only the inspector's severity makes it a finding. */
export function assessCode(
  code: string,
  entry: FlaggedEntry,
  scanned: TroubleCode[],
): Assessment<CodeResult> {
  const kinds = scanned.filter((found) => found.code === code).map(({ kind }) => kind);
  const listed = kinds.length > 0;
  const name = codeTitle(code);
  return {
    subject: `code:${code}`,
    title: `${listed ? 'Code' : 'Earlier code'} ${code}`,
    remarks: entry,
    fault: entry.severityChoice && {
      severity: entry.severityChoice.severity,
      problem: midSentence(name),
      detail: listed ? `A ${kinds.join(' and ')} code.` : NO_LONGER_LISTED,
    },
    result: { code, name, listed, flags: [], gradedSeverity: null },
  };
}
