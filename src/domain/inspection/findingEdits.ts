import { DEFECT_SEVERITIES } from '../basics/defects';
import { type Flagged, isDefect, severityChoice } from '../basics/flags';
import { hasQuickNote, printedNote, toggleQuickNote } from '../basics/remarks';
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

type Noted = { subject: Subject; note: string; finding: object | null } & Partial<Flagged>;

export function namesDefect({ flags }: Noted, phrase: string): boolean {
  return !!flags && !!DEFECT_SEVERITIES[phrase];
}

/** A defect is on only once tapped, whatever the note says. */
export function isQuickNoteOn(noted: Noted, phrase: string): boolean {
  return namesDefect(noted, phrase)
    ? !!noted.flags?.some((flag) => isDefect(flag) && flag.title === phrase)
    : hasQuickNote(noted.note, phrase);
}

export function tapQuickNote(noted: Noted, phrase: string): Edit {
  if (!namesDefect(noted, phrase))
    return rewriteNote(noted, (note) => toggleQuickNote(note, phrase));
  return patchEntry(noted.subject as FlaggedSubject, (entry) => {
    const note = printedNote(entry, !!noted.finding);
    const wasOn = entry.defects.includes(phrase);
    return {
      defects: wasOn
        ? entry.defects.filter((other) => other !== phrase)
        : [...entry.defects, phrase],
      note: hasQuickNote(note, phrase) === wasOn ? toggleQuickNote(note, phrase) : note,
      findingNotes: [],
    };
  });
}
