import type { Subject } from '../basics/subject';
import type { SectionRole } from '../templates/template';
import { whyUnseen } from '../topics/brakes/assessBrake';
import { isUnanswered, isWaiting } from '../topics/items/assessItem';
import type { Evidence } from './finding';
import type { Report } from './report';
import { isPartlyMeasured, isStillToMeasure, type ReportWheel } from './wheelStatus';

/** Something that counts in the coverage and was not inspected. */
export interface Gap {
  subject: Subject;
  title: string;
  reason: string;
  /** Some of its readings were taken, though too few to count. */
  partlyMeasured?: boolean;
}

export interface SectionGaps {
  sectionId: string;
  sectionTitle: string;
  gaps: Gap[];
}

function wheelGaps(wheels: ReportWheel[]): Gap[] {
  return wheels.filter(isStillToMeasure).map((wheel) => ({
    subject: wheel.subject,
    title: wheel.title,
    reason: 'corner' in wheel ? whyUnseen(wheel) : '',
    partlyMeasured: isPartlyMeasured(wheel),
  }));
}

function roleGaps({ tires, brakes, paint }: Report, role: SectionRole | null): Gap[] {
  if (role === 'tires') return wheelGaps(tires);
  if (role === 'brakes') return wheelGaps(brakes);
  const unmeasured = paint?.panels.find((panel) => panel.microns === null);
  return role === 'body' && paint?.median === null && unmeasured
    ? [{ subject: unmeasured.subject, title: 'Paint thickness survey', reason: '' }]
    : [];
}

/** Whether the role's tires, brakes or paint are still to be measured. */
export function isSurveyWaiting(report: Report, role: SectionRole | null): boolean {
  return roleGaps(report, role).some(({ reason }) => reason === '');
}

/** What was not inspected, by section, in walking order. */
export function gapsBySection(report: Report): SectionGaps[] {
  return report.breakdown
    .map((line) => {
      const items = report.sections.find((section) => section.id === line.id)?.items ?? [];
      const itemGaps = items.filter(isUnanswered).map(({ subject, title, skipReason }) => ({
        subject,
        title,
        reason: skipReason,
      }));
      const gaps = [...roleGaps(report, line.role), ...itemGaps];
      return { sectionId: line.id, sectionTitle: line.title, gaps };
    })
    .filter(({ gaps }) => gaps.length > 0);
}

/** What counts as inspected though it lacks some readings, which the coverage alone does not show. */
export function checkedInPart({ sections, tires, brakes }: Report): Evidence[] {
  return [
    ...sections.flatMap(({ items }) => items.filter((item) => item.partlyChecked)),
    ...[...tires, ...brakes].filter((wheel) => wheel.inspected && isPartlyMeasured(wheel)),
  ];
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
