import type { Flag } from '../basics/flags';
import type { Limits } from '../basics/limits';
import type { Severity } from '../basics/severity';
import { kindOf, type Subject } from '../basics/subject';
import type { Draft } from './draft';
import { type Edit, patchEntry } from './edits';
import type { FlaggedSubject } from './entries';
import { assessKind } from './subjectKinds';

function worstFlagOf(subject: FlaggedSubject, draft: Draft, limits: Limits): string | undefined {
  return assessKind(kindOf(subject), draft, limits)
    .flatMap(({ subjects }) => subjects)
    .find((assessed) => assessed.subject === subject)?.result.flags[0]?.code;
}

export function chooseFlagSeverity(
  { subject, flags: [worst] }: { subject: Subject; flags: Flag[] },
  severity: Severity,
): Edit {
  return patchEntry(subject as FlaggedSubject, {
    severityChoice: worst ? { flag: worst.code, severity } : null,
  });
}

/** Forgets each choice whose flag is no longer the worst, so that it cannot come back with it. */
export function dropLapsedChoices(limits: Limits): Edit {
  return (draft) =>
    Object.entries(draft.entries).flatMap(([key, entry]) => {
      const subject = key as FlaggedSubject;
      const choice = entry && 'severityChoice' in entry && entry.severityChoice;
      const lapsed = choice && choice.flag !== worstFlagOf(subject, draft, limits);
      return lapsed ? patchEntry(subject, { severityChoice: null })(draft) : [];
    });
}
