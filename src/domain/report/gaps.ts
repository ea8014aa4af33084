import type { Subject } from '../inspection/subject';
import { isUnanswered } from '../items/answers';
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

/** Where Continue leads: the first gap that has no reason. */
export function nextGap(report: Report): { subject: Subject; sectionTitle: string } | null {
  for (const { sectionTitle, gaps } of gapsBySection(report)) {
    const gap = gaps.find(({ reason }) => reason === '');
    if (gap) return { subject: gap.subject, sectionTitle };
  }
  return null;
}
