import { z } from 'zod';
import { bandSchema, limitBandSchema, OPEN_BAND } from '../basics/bands';
import { appliesToSchema } from '../basics/facts';
import { joined } from '../basics/lists';
import { DEFAULT_PENALTIES, penaltiesSchema, severitySchema } from '../basics/severity';
import { AXLES } from '../basics/wheels';
import { comparisonSchema, conditionSchema, makersRuleSchema } from './measureRules';
import { vehicleClassSchema } from './vehicleClasses';

export const MAX_DECIMALS = 4;

const axleReadingsSchema = z
  .array(z.object({ reading: z.string(), axle: z.enum(AXLES) }))
  .default([]);

export const templateItemSchema = z.object({
  id: z.string(),
  label: z.string(),
  /** The label is known to name the thing, and not its good state. */
  namesThing: z.boolean().default(false),
  kind: z.enum(['check', 'measure', 'text', 'fluid']),
  order: z.number(),
  penalty: penaltiesSchema,
  hint: z.string(),
  /** What could hurt someone or the vehicle. It shows whole, and never prints. */
  caution: z.string().default(''),
  /** What a lay buyer would type to find it. */
  searchTerms: z.array(z.string()).default([]),
  failSeverity: severitySchema,
  quickNotes: z.array(z.string()),
  appliesTo: appliesToSchema.default({}),
  /** Equipment that many lack and no fact settles, so it is never passed in bulk. */
  oftenAbsent: z.boolean().default(false),
  /** The id of the item that this words for other vehicles. Either stands for the other. */
  variantOf: z.string().nullable().default(null),
  unit: z.string(),
  /** Never converted, as for kilometres copied from an auction sheet. */
  fixedUnit: z.boolean(),
  decimals: z.number().int().min(0).max(MAX_DECIMALS),
  /** A figure outside it is probably a slip, so the pad asks first. */
  plausible: bandSchema,
  pass: limitBandSchema,
  /** A figure outside it fails. Between this and the pass band lies Advisory. */
  failOutside: limitBandSchema,
  /** Labels of separate readings, such as one per tire. Empty for a single figure. */
  readings: z.array(z.string()),
  /** A figure that others are judged by, or that only informs. It has no result. */
  reference: z.boolean().default(false),
  /** It sizes a fault, so 0 prints as "None". */
  zeroIsNone: z.boolean().default(false),
  comparison: comparisonSchema.nullable().default(null),
  validWhen: z.array(conditionSchema).default([]),
  makersRule: makersRuleSchema.nullable().default(null),
  /** The readings, by label, that measure an axle's pads, which its brake corners score too. */
  padAxles: axleReadingsSchema,
  /** Those that measure its rotor. An axle with drums has neither. */
  rotorAxles: axleReadingsSchema,
  /** The id of a check that finds the same fault with no gauge. Only one of the two costs points. */
  sameFaultAs: z.string().nullable().default(null),
  /** What can put a Pass in doubt: the code scan, or a temperature that breaks its condition. */
  contradictedBy: z
    .union([
      z.object({ kind: z.literal('scan') }),
      z.object({ kind: z.literal('warmth'), itemId: z.string() }),
    ])
    .nullable()
    .default(null),
});
export type TemplateItem = z.infer<typeof templateItemSchema>;

/** Pins and paint count under the section that holds Body; tires and brakes under theirs. */
export const sectionRoleSchema = z.enum(['body', 'tires', 'brakes']);
export type SectionRole = z.infer<typeof sectionRoleSchema>;

export const sectionIconSchema = z.enum([
  'papers',
  'engine',
  'fluids',
  'start',
  'body',
  'lamps',
  'tires',
  'brakes',
  'underside',
  'cabin',
  'climate',
  'drive',
  'recheck',
  'fuel',
  'towing',
  'battery',
  'charging',
  'steering',
  'drivetrain',
  'motorcycle',
  'tools',
  'list',
]);
export type SectionIcon = z.infer<typeof sectionIconSchema>;

export const MAX_SECTION_WEIGHT = 3;

const templateSectionSchema = z.object({
  id: z.string(),
  title: z.string(),
  titleIfElectric: z.string().optional(),
  weight: z.number().min(0).max(MAX_SECTION_WEIGHT),
  order: z.number(),
  role: sectionRoleSchema.nullable(),
  icon: sectionIconSchema,
  caution: z.string().default(''),
  items: z.array(templateItemSchema),
});
export type TemplateSection = z.infer<typeof templateSectionSchema>;

/** The measuring screens that a template can do without. */
export const SURVEYS = ['tires', 'brakes', 'paint'] as const;
export type Survey = (typeof SURVEYS)[number];

export const templateSchema = z.object({
  id: z.string(),
  name: z.string(),
  builtIn: z.boolean(),
  vehicleClass: vehicleClassSchema,
  sections: z.array(templateSectionSchema),
  surveys: z.array(z.enum(SURVEYS)).default([...SURVEYS]),
  updatedAt: z.string(),
});
export type Template = z.infer<typeof templateSchema>;

export function newItem(
  fields: Pick<TemplateItem, 'id' | 'label' | 'kind'> & Partial<TemplateItem>,
): TemplateItem {
  return {
    namesThing: false,
    order: 0,
    penalty: DEFAULT_PENALTIES,
    hint: '',
    caution: '',
    searchTerms: [],
    failSeverity: 'moderate',
    quickNotes: [],
    appliesTo: {},
    oftenAbsent: false,
    variantOf: null,
    unit: '',
    fixedUnit: false,
    decimals: 2,
    plausible: OPEN_BAND,
    pass: OPEN_BAND,
    failOutside: OPEN_BAND,
    readings: [],
    reference: false,
    comparison: null,
    validWhen: [],
    makersRule: null,
    padAxles: [],
    rotorAxles: [],
    sameFaultAs: null,
    contradictedBy: null,
    zeroIsNone: false,
    ...fields,
  };
}

/** Sets each `order` to its place in the list. */
export function inOrder<Ordered extends { order: number }>(list: Ordered[]): Ordered[] {
  return list.map((entry, order) => (entry.order === order ? entry : { ...entry, order }));
}

export function itemsOf({ sections }: Template): TemplateItem[] {
  return joined(sections.map(({ items }) => items));
}

export function countItems(template: Template): number {
  return template.sections.reduce((count, section) => count + section.items.length, 0);
}
