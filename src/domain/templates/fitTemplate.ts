import { applies, type Facts } from '../basics/facts';
import type { Template } from './template';
import { traitsOf } from './vehicleClasses';

/** What a draft has until its other screens say otherwise. */
const UNASKED: Facts = {
  spare: 'spare',
  rearTires: 'single',
  brakes: 'discs',
  modelYear: 'from2008',
};

/** The list that the template's usual vehicle sees, or one that differs from it by these facts. */
export function fitTemplate(template: Template, differences: Facts = {}): Template {
  const facts = { ...UNASKED, ...traitsOf(template).usual, ...differences };
  const sections = template.sections.flatMap((section) => {
    const items = section.items.filter(({ appliesTo }) => applies(appliesTo, facts));
    const emptied = items.length === 0 && section.items.length > 0 && !section.role;
    return emptied ? [] : { ...section, items };
  });
  return { ...template, sections };
}
