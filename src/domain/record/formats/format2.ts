import { z } from 'zod';

// Release 2's signed record: what prints, with the limits and drawings that it was judged by.
// It is released, so this file never changes, and shares nothing with the app or other formats.

const text = z.string();
const texts = z.array(text);
const number = z.number();
const figure = number.nullable();
const yesNo = z.boolean();
/** Ids become file names. */
const id = text.regex(/^[\w-]+$/);

const severity = z.enum(['minor', 'moderate', 'major', 'safety']);
const subject = z.union([
  z.literal('scan'),
  z.templateLiteral([
    z.enum(['item', 'tire', 'brake', 'panel', 'pin', 'view', 'code', 'question']),
    ':',
    text,
  ]),
]);
/** Its photos and finding are in the report's own lists, under the same subject. */
const evidence = z.object({ subject, title: text, sectionTitle: text, note: text });
const flagged = evidence.extend({
  name: text,
  flags: z.array(z.object({ code: text, title: text, detail: text, severity })),
  gradedSeverity: severity.nullable(),
});

const lookup = z.object({
  state: z.enum(['none', 'queued', 'done', 'failed']),
  source: text,
  fetchedAt: text.nullable(),
  statements: texts,
});

const vehicleField = z.enum(['year', 'make', 'model', 'body', 'engine']);
const vehicle = z.object({
  vin: text,
  vinSource: z.enum(['scan', 'ocr', 'typed']),
  nonStandard: yesNo,
  vinCorrection: z.enum(['lookalikes', 'checkDigit']).nullable(),
  title: text,
  fromVin: z.object({
    year: figure,
    otherYear: figure,
    region: text.nullable(),
    maker: text.nullable(),
  }),
  fields: z.record(
    vehicleField,
    z.object({
      value: text,
      origin: z.enum(['edited', 'fetched', 'pending', 'vin', 'none']),
      fallback: text,
    }),
  ),
  decode: lookup.extend({
    fields: z.partialRecord(vehicleField, text),
    series: text,
    yearInDoubt: yesNo,
  }),
  clientName: text,
  location: text,
  askingPrice: figure,
  stockNumber: text,
  odometer: figure,
  odometerUnit: z.enum(['mi', 'km']),
});

const business = z.object({
  name: text,
  phone: text,
  email: text,
  terms: text,
  logo: z.object({ base64: z.base64(), width: number, height: number }).nullable(),
});

const vehicleFact = z.object({
  fact: z.enum(['body', 'power', 'transmission', 'drive', 'roof', 'voltage', 'finalDrive']),
  // prettier-ignore
  value: z.enum([
    'sedan', 'twoDoor', 'suv', 'pickup', 'twoDoorPickup', 'van',
    'gas', 'diesel', 'hybrid', 'plugIn', 'electric', 'automatic', 'cvt', 'manual',
    'front', 'rear', 'awd', '4wd', 'fixed', 'convertible', 'twelveVolt', 'sixVolt',
    'chain', 'belt', 'shaft',
  ]),
  origin: z.enum(['chosen', 'lookup', 'assumed']),
});
// prettier-ignore
const cause = z.object({
  fact: z.enum([...vehicleFact.shape.fact.options, 'spare', 'rearTires', 'brakes', 'modelYear']),
  value: z.enum([
    ...vehicleFact.shape.value.options, 'spare', 'noSpare', 'single', 'dual',
    'discs', 'discsAndDrums', 'drums', 'before1975', 'before2008', 'from2008',
  ]),
});
const leftOutItem = evidence
  .omit({ note: true })
  .extend({ subject: z.templateLiteral(['item:', text]), sectionId: text, cause });

const band = z.object({ min: figure, max: figure });
const grade = z.enum(['reference', 'recorded', 'pass', 'ungraded', 'advisory', 'fail']);
const item = evidence.extend({
  kind: z.enum(['check', 'measure', 'text', 'fluid']),
  readings: z.array(
    z.object({
      label: text,
      figure,
      grade: grade.nullable(),
      working: text,
      base: figure,
      makersLimit: band,
      pass: band,
      failOutside: band,
    }),
  ),
  working: text,
  checksOdometer: yesNo,
  whyUngraded: text,
  unit: text,
  decimals: number.int().min(0).max(6),
  words: text,
  absentReadings: z.array(text),
  partlyChecked: yesNo,
  skipReason: text,
  outcome: z.enum([...grade.options, 'na', 'notInspected']),
  inspectorsCall: yesNo,
  measured: text,
  limit: text,
  failLimit: text,
  makersLimit: text.nullable(),
  oneOff: yesNo,
});

const wheel = z.enum(['lf', 'rf', 'lr', 'lr-inner', 'rr', 'rr-inner', 'spare', 'front', 'rear']);
const tread = z.object({ mm: number, unit: z.enum(['32nds', 'mm']) });
const tire = flagged.extend({
  position: wheel,
  notFitted: yesNo,
  inspected: yesNo,
  points: z.array(
    z.object({
      point: z.enum(['outer', 'center', 'inner']),
      name: text,
      depth: tread.nullable(),
      low: yesNo,
    }),
  ),
  dot: text,
  dotDate: text,
  made: z.object({ week: number, year: number, ageMonths: number }).nullable(),
  madeBefore2000: yesNo,
  notice: text,
});

const brake = flagged.extend({
  corner: wheel,
  type: z.enum(['disc', 'drum']),
  inspected: yesNo,
  padPct: figure,
  padLow: yesNo,
  padNotVisible: yesNo,
  rotor: z.enum(['good', 'lightWear', 'grooved', 'lipped', 'replace']).nullable(),
  rotorMm: figure,
  rotorMinMm: figure,
});

const bodyDrawing = z.enum([
  'sedan',
  'sedanAsPickup',
  'twoDoor',
  'suv',
  'pickup',
  'twoDoorPickup',
  'van',
]);
const drawing = z.enum([
  ...bodyDrawing.options,
  'underside',
  'rearDriveUnderside',
  'classicUnderside',
  'allWheelUnderside',
  'electricUnderside',
  'rearMotorUnderside',
  'dualMotorUnderside',
  'fourWheelFrame',
  'suvFrame',
  'rearDriveFrame',
  'electricFrame',
  'motorcycle',
]);

const panel = flagged.extend({
  // prettier-ignore
  panel: z.enum([
    'front-bumper', 'hood', 'lf-fender', 'lf-door', 'roof', 'lr-door', 'lr-quarter',
    'trunk', 'rear-bumper', 'rr-quarter', 'rr-door', 'rf-door', 'rf-fender', 'rockers',
  ]),
  microns: figure,
  percentOff: figure,
});

const point = z.object({ x: number, y: number });
const pin = evidence.extend({
  ...point.shape,
  id: text,
  drawing,
  place: text,
  type: z.enum(['dent', 'scratch', 'rust', 'crack', 'leak', 'repair', 'other']),
  size: z.object({ value: number, unit: z.enum(['in', 'mm']) }).nullable(),
});

const scan = evidence.extend({
  state: z.enum(['notRecorded', 'noScan', 'typed', 'cleanElsewhere', 'partial', 'complete']),
  headline: text,
  statements: texts,
  facts: z.array(z.object({ label: text, value: text })),
  clearedNotice: text,
  clearedTitle: text,
  codes: z.array(
    z.object({
      code: text,
      kind: z.enum(['stored', 'pending']),
      source: z.enum(['adapter', 'manual']),
      title: text,
      label: text,
      origin: text,
    }),
  ),
  monitors: z.array(
    z.object({ name: text, status: z.enum(['complete', 'incomplete', 'na']), label: text }),
  ),
  monitorSummary: text,
  bySource: z.array(z.object({ source: z.enum(['adapter', 'manual']), title: text, result: text })),
  adapter: z.object({ name: text, readAt: text }).nullable(),
  lampOn: yesNo.nullable(),
  noCodes: yesNo,
  noScanReason: text,
  tooOld: yesNo,
});

const campaign = z.object({
  campaign: text,
  component: text,
  summary: text,
  consequence: text,
  remedy: text,
  reportDate: text,
  doNotDrive: yesNo,
  parkOutside: yesNo,
  model: text.optional(),
  warnings: texts,
  caption: text,
});
const recalls = lookup.extend({
  outcome: z.enum(['notLookedUp', 'pending', 'failed', 'unmatched', 'noneFound', 'found']),
  chosenModel: text,
  headline: text,
  searched: texts,
  campaigns: z.array(campaign),
  similar: z.array(campaign),
});

const finding = evidence.extend({
  number,
  detail: text,
  sectionId: text,
  severity,
  advisory: yesNo,
  penalty: number,
  weight: number,
  points: number,
  estimate: figure,
});

const photo = z.object({
  number,
  id,
  subject,
  subjectTitle: text,
  sectionTitle: text,
  takenAt: text,
  sha256: text,
  bytes: number,
  width: number,
  height: number,
  imported: yesNo,
  caption: text,
  marks: z.array(
    z.object({
      shape: z.enum(['arrow', 'circle']),
      color: z.enum(['amber', 'red', 'white']),
      from: point,
      to: point,
    }),
  ),
});

const coverage = z.object({ inspected: number, total: number });
const scoreLine = coverage.extend({
  id: text,
  title: text,
  role: z.enum(['body', 'tires', 'brakes']).nullable(),
  weight: number,
  findingCount: number,
  worst: severity.nullable(),
  penalties: number,
  points: number,
});

const limits = z.object({
  penalties: z.record(severity, number),
  treadThreshold: tread,
  wornOutTreadMm: number,
  shoulderGapMm: number,
  agingTireMonths: number,
  oldTireMonths: number,
  lowPadPct: number,
  wornOutPadPct: number,
  rotorMarginMm: number,
  fewestPaintReadings: number,
  nearPaintPct: number,
  outlierPaintPct: number,
  thickPaintMicrons: number,
});

const correction = z.object({
  replacesId: id,
  replacesFingerprint: text,
  replacesSignedAt: text,
  reason: text,
  changes: texts,
  takesInAddendum: yesNo,
});

export const format2Schema = z.object({
  format: z.literal(2),
  signedAt: text,
  report: z.object({
    inspectionId: id,
    createdAt: text,
    templateName: text,
    vehicleClass: z.enum(['sedan', 'pickup', 'ev', 'classic', 'motorcycle', 'import']),
    limits,
    drawings: z.tuple([drawing], drawing),
    inspector: z.object({ name: text, credentials: text }),
    business,
    vehicle,
    facts: z.array(vehicleFact),
    leftOut: z.array(leftOutItem),
    views: z.array(evidence),
    questions: z.array(evidence.extend({ answer: text })),
    sections: z.array(scoreLine.extend({ icon: text, items: z.array(item) })),
    tires: z.array(tire),
    brakes: z.array(brake),
    paint: z
      .object({
        drawing: bodyDrawing,
        median: figure,
        measuredCount: number,
        notice: text,
        panels: z.array(panel),
      })
      .nullable(),
    pins: z.array(pin),
    scan,
    codes: z.array(flagged.extend({ code: text, listed: yesNo })),
    recalls,
    findings: z.array(finding),
    photos: z.array(photo),
    breakdown: z.array(scoreLine),
    coverage,
    pointsOff: number,
    score: figure,
    safetyCount: number,
    estimate: z.object({ total: number, pricedCount: number }),
    signoff: z.object({
      recommendation: z.enum(['proceed', 'negotiate', 'walk_away']).nullable(),
      reason: text,
      signature: text.regex(/^[MLQ\d .]*$/),
    }),
    correction: correction.nullable(),
  }),
});
export type Format2 = z.infer<typeof format2Schema>;
