import { type Flagged, severityChoice } from '../basics/flags';
import { printedNote } from '../basics/remarks';
import type { Severity } from '../basics/severity';
import type { Subject } from '../basics/subject';
import { type Edit, patchEntry } from './edits';
import type { FindingSubject, FlaggedSubject } from './entries';

/** Null hands the subject back to its figures. */
export function chooseFlagSeverity(
  flagged: Flagged & { subject: Subject },
  severity: Severity | null,
): Edit {
  return patchEntry(flagged.subject as FlaggedSubject, {
    severityChoice: severityChoice(flagged, severity),
  });
}

/** Starts from the note as it shows, so that what the inspector now sees is what is saved. */
export function rewriteNote(
  { subject, finding }: { subject: Subject; finding: object | null },
  rewrite: (shown: string) => string,
): Edit {
  return patchEntry(subject as FindingSubject, (remarks) => ({
    note: rewrite(printedNote(remarks, !!finding)),
    findingNotes: [],
  }));
}
