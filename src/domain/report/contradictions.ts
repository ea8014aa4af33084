import type { Draft } from '../inspection/draft';
import { type Edit, together } from '../inspection/edits';
import { entryOrBlank } from '../inspection/entries';
import { patchAnswer } from '../inspection/itemEdits';
import { recentReset } from '../topics/codes/memoryReset';
import type { Evidence } from './finding';
import { measuredOf } from './itemTexts';
import { type DraftItem, isDraftItem, type Report } from './report';

/** Checks marked Pass, and the one thing that speaks against them. */
export interface Contradiction {
  kind: 'lampOn' | 'recentReset' | 'alreadyWarm';
  passed: DraftItem[];
  against: Pick<Evidence, 'subject' | 'title'> & { shows: string };
}

type Objection = Omit<Contradiction, 'passed'>;

function scanObjection({ scan }: Report, { entries }: Draft): Objection | null {
  const { reading } = entryOrBlank(entries, 'scan');
  if (!reading) return null;
  const against = { subject: scan.subject, title: scan.title, shows: scan.headline };
  // The vehicle's own count still tells when the link dropped before the list came.
  const stored = !!reading.readiness?.count || scan.codes.some(({ kind }) => kind === 'stored');
  if (scan.lampOn && stored) return { kind: 'lampOn', against };
  return recentReset(reading) === 'likely'
    ? { kind: 'recentReset', against: { ...against, shows: scan.clearedNotice } }
    : null;
}

/** The measure's own condition says how warm is too warm, in whatever unit it has. */
function warmthObjection(temperature: DraftItem | undefined): Objection | null {
  if (!temperature) return null;
  const { subject, title, working, definition, whyUngraded } = temperature;
  return definition.validWhen.some(({ otherwise }) => otherwise === whyUngraded)
    ? {
        kind: 'alreadyWarm',
        against: { subject, title, shows: working || measuredOf(temperature) },
      }
    : null;
}

export function findContradictions(report: Report, draft: Draft): Contradiction[] {
  const items = report.sections.flatMap((section) => section.items).filter(isDraftItem);
  const found = new Map<string, Contradiction>();
  for (const item of items) {
    const witness = item.definition.contradictedBy;
    if (!witness || item.kind !== 'check' || item.outcome !== 'pass') continue;
    const objection =
      witness.kind === 'scan'
        ? scanObjection(report, draft)
        : warmthObjection(items.find(({ definition }) => definition.id === witness.itemId));
    if (!objection) continue;
    const { subject } = objection.against;
    found.set(subject, { ...objection, passed: [...(found.get(subject)?.passed ?? []), item] });
  }
  return [...found.values()];
}

export function skipAsAlreadyWarm({ passed }: Contradiction): Edit {
  return together(
    passed.map((item) =>
      patchAnswer(item.definition, { result: null, skipReason: 'Already warm' }),
    ),
  );
}
