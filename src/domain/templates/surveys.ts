import { isBodyDrawing } from '../drawings/drawings';
import type { SubjectKind } from '../basics/subject';
import { inOrder, type Survey, SURVEYS, type Template } from './template';
import type { TemplateEdit } from './templateEdits';
import { traitsOf } from './vehicleClasses';

export const SURVEYED: Record<Survey, SubjectKind> = {
  tires: 'tire',
  brakes: 'brake',
  paint: 'panel',
};

export function leavesOut({ surveys }: Template, kind: SubjectKind): boolean {
  return SURVEYS.some((survey) => SURVEYED[survey] === kind && !surveys.includes(survey));
}

/** Those that its class of vehicle can have. */
export function possibleSurveys(template: Template): Survey[] {
  return SURVEYS.filter(
    (survey) => survey !== 'paint' || traitsOf(template).firstDrawings.some(isBodyDrawing),
  );
}

export function surveysOf(template: Template): Survey[] {
  return possibleSurveys(template).filter((survey) => template.surveys.includes(survey));
}

export function addSurveys(added: Survey[]): TemplateEdit {
  return (template) => ({
    ...template,
    surveys: SURVEYS.filter(
      (survey) => added.includes(survey) || template.surveys.includes(survey),
    ),
  });
}

/** A section with no items, which only gave the survey its weight, goes too. */
export function removeSurveys(removed: Survey[]): TemplateEdit {
  return (template) => ({
    ...template,
    surveys: template.surveys.filter((survey) => !removed.includes(survey)),
    sections: inOrder(
      template.sections.filter(
        ({ role, items }) => items.length > 0 || !removed.some((survey) => survey === role),
      ),
    ),
  });
}
