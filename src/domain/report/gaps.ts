import type { Subject } from '../inspection/subject';
import { isUnanswered, isWaiting } from '../items/answers';
import type { SectionRole } from '../templates/template';
import type { Report } from './report';

/** Something that counts in the coverage and was not inspected. */
export interface Gap {
  subject: Subject;
  title: string;
  reason: string;
}

export interface SectionGaps {
  sectionId: string;
  sectionTitle: string;
  gaps: Gap[];
}

function roleGaps({ tires, brakes, paint }: Report, role: SectionRole | null): Gap[] {
  if (role === 'tires') {
    return tires.tires
      .filter((tire) => !tire.inspected && !tire.notFitted)
      .map(({ subject, title }) => ({ subject, title, reason: '' }));
  }
  if (role === 'brakes') {
    return brakes
      .filter((brake) => !brake.inspected)
      .map(({ subject, title, padNotVisible }) => ({
        subject,
        title,
        reason: padNotVisible ? 'Pad not visible' : '',
      }));
  }
  const unmeasured = paint?.panels.find((panel) => panel.microns === null);
  return role === 'body' && paint?.median === null && unmeasured
    ? [{ subject: unmeasured.subject, title: 'Paint thickness survey', reason: '' }]
    : [];
}

/** What was not inspected, by section, in walking order. */
export function gapsBySection(report: Report): SectionGaps[] {
  return report.breakdown
    .map((line) => {
      const items = report.sections.find((section) => section.id === line.id)?.items ?? [];
      const itemGaps = items.filter(isUnanswered).map(({ subject, title, answer }) => ({
        subject,
        title,
        reason: answer.skipReason.trim(),
      }));
      const gaps = [...roleGaps(report, line.role), ...itemGaps];
      return { sectionId: line.id, sectionTitle: line.title, gaps };
    })
    .filter(({ gaps }) => gaps.length > 0);
}

/** Its items are dealt with and a later section is begun, though a gauge may not have been used. */
function isWalkedPast({ sections }: Report, sectionId: string): boolean {
  const index = sections.findIndex(({ id }) => id === sectionId);
  return (
    sections[index]?.items.some(isWaiting) === false &&
    sections.slice(index + 1).some(({ inspected }) => inspected > 0)
  );
}

/**
 * Where Continue leads: the first gap that has no reason. Paint, tires and brakes take no reason,
 * so once walked past they wait until the end.
 */
export function nextGap(report: Report): { subject: Subject; sectionTitle: string } | null {
  let walkedPast = null;
  for (const { sectionId, sectionTitle, gaps } of gapsBySection(report)) {
    const gap = gaps.find(({ reason }) => reason === '');
    if (!gap) continue;
    const next = { subject: gap.subject, sectionTitle };
    if (!isWalkedPast(report, sectionId)) return next;
    walkedPast ??= next;
  }
  return walkedPast;
}
