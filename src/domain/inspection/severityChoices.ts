import type { Flag } from '../findings/flags';
import { type Severity, worstOf } from '../findings/severity';
import { flaggableSubjects } from '../report/subjects';
import type { Settings } from '../settings/settings';
import { type Edit, patchEntry } from './edits';
import { entryOrBlank } from './entries';
import { reportOf } from './inspection';
import type { FlaggedSubject, Subject } from './subject';

export function chooseFlagSeverity(
  { subject, flags }: { subject: Subject; flags: Flag[] },
  severity: Severity,
): Edit {
  const worst = worstOf(flags);
  return patchEntry(subject as FlaggedSubject, {
    severityChoice: worst && { flag: worst.code, severity },
  });
}

/** Forgets each choice whose flag is no longer the worst, so that it cannot come back with it. */
export function dropLapsedChoices(settings: Settings): Edit {
  return (draft) =>
    flaggableSubjects(reportOf(draft, settings)).flatMap(({ subject, flags }) => {
      const key = subject as FlaggedSubject;
      const choice = entryOrBlank(draft.entries, key).severityChoice;
      const lapsed = choice && choice.flag !== worstOf(flags)?.code;
      return lapsed ? patchEntry(key, { severityChoice: null })(draft) : [];
    });
}
