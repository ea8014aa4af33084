import { kindOf, type Subject, type SubjectKind } from '../domain/basics/subject';
import { reportOf } from '../domain/record/inspection';
import { sectionHolding } from '../domain/report/subjects';
import { useStorage } from '../providers/services';
import { useOpenInspection } from './useInspection';
import { useSettings } from './useSettings';
import { type StackParams, useStack } from './useStack';

const SCREEN_OF_KIND = {
  question: 'Questions',
  tire: 'Tires',
  brake: 'Brakes',
  panel: 'Paint',
  pin: 'Diagram',
  scan: 'Codes',
  code: 'Codes',
} as const satisfies Record<Exclude<SubjectKind, 'item' | 'view'>, keyof StackParams>;

/** Opens the screen where a subject is answered, at that subject. */
export function useGoToSubject(
  how: 'push' | 'popTo' = 'push',
): (subject: Subject, options?: { sheetOnly: true }) => Promise<void> {
  const navigation = useStack();
  const { inspections } = useStorage();
  const { inspectionId } = useOpenInspection();
  const settings = useSettings();
  return async (focus, options) => {
    const params = { inspectionId, focus, ...(options && { ...options, sheet: focus }) };
    const kind = kindOf(focus);
    const go: typeof navigation.push = navigation[how];
    if (kind === 'view') return go('PhotoWalk', { inspectionId, through: 'views', focus });
    if (kind !== 'item') return go(SCREEN_OF_KIND[kind], params);
    const inspection = await inspections.open(inspectionId);
    const section = inspection && sectionHolding(reportOf(inspection, settings), focus);
    if (section) go('Section', { ...params, sectionId: section.id });
  };
}
