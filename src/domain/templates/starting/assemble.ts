import {
  inOrder,
  type SectionIcon,
  sectionRoleSchema,
  SURVEYS,
  type Template,
  type TemplateItem,
  type TemplateSection,
} from '../template';
import type { VehicleClass } from '../vehicleClasses';

const TITLES_IF_ELECTRIC: Record<string, string> = {
  'Engine bay': 'Under the hood',
  'Cold start': 'Switching on',
  'Hot recheck': 'Recheck',
};

/** A section drawn with the body, tires or brakes icon holds that role. */
export function section(
  title: string,
  icon: SectionIcon,
  weight: number,
  items: TemplateItem[],
  caution = '',
): TemplateSection {
  const id = title.toLowerCase().replace(/\W+/g, '-');
  const role = sectionRoleSchema.safeParse(icon).data ?? null;
  const titleIfElectric = TITLES_IF_ELECTRIC[title];
  return {
    id,
    title,
    ...(titleIfElectric && { titleIfElectric }),
    icon,
    weight,
    role,
    caution,
    order: 0,
    items: inOrder(items),
  };
}

export function startingTemplate(
  vehicleClass: VehicleClass,
  name: string,
  sections: TemplateSection[],
): Template {
  return {
    id: vehicleClass,
    name,
    builtIn: true,
    vehicleClass,
    sections: inOrder(sections),
    surveys: [...SURVEYS],
    updatedAt: '2027-01-07T00:00:00+00:00',
  };
}
