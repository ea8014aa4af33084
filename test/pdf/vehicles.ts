import { soundFigures } from '../../dev/sample/passing';
import { BUSINESS, QUESTIONS } from '../../dev/sample/story';
import { SEVERITIES } from '../../src/domain/basics/severity';
import type { Subject } from '../../src/domain/basics/subject';
import { tread, type TreadUnit } from '../../src/domain/basics/tread';
import { PANELS } from '../../src/domain/drawings/panels';
import { type Edit, patchEntry } from '../../src/domain/inspection/edits';
import { patchAnswer } from '../../src/domain/inspection/itemEdits';
import { fitTemplate } from '../../src/domain/templates/fitTemplate';
import { startingTemplates } from '../../src/domain/templates/starting';
import type { Template } from '../../src/domain/templates/template';
import { traitsOf, type VehicleClass } from '../../src/domain/templates/vehicleClasses';
import { readingSchema } from '../../src/domain/topics/codes/reading';
import type { Mark } from '../../src/domain/topics/photos/marks';
import { type Campaign, recallsSchema } from '../../src/domain/topics/recalls/recallsEntry';
import { readyToSign, VIN } from '../drafts';
import type { Scenario } from './printJob';

const NOON = '2025-06-15T12:00:00-04:00';

export const CAMPAIGN: Campaign = {
  campaign: '00V000001',
  component: 'FUEL SYSTEM, GASOLINE:DELIVERY:FUEL PUMP',
  summary:
    'Sample Motors (Sample) is recalling certain 2018-2020 "R&D" 4x4 vehicles.  The impeller -> housing gap may close to <0.1 mm, and the pump may then stop.',
  consequence: 'An engine that stalls in traffic raises the risk of a crash.',
  remedy: "Dealers will fit a new pump, free of charge. Sample's number for this recall is X1-23.",
  reportDate: '2023-12-18',
  doNotDrive: true,
  parkOutside: false,
};

export const RECALLS = recallsSchema.parse({
  state: 'done',
  source: 'Sample data',
  fetchedAt: NOON,
  searched: ['2019 Honda Civic'],
  campaigns: [CAMPAIGN, { ...CAMPAIGN, campaign: '00V000002', doNotDrive: false }],
  similar: [{ ...CAMPAIGN, campaign: '00V000003', doNotDrive: false, model: 'CIVIC TYPE R' }],
});

export const troubledScan = patchEntry('scan', {
  reading: readingSchema.parse({
    adapterName: 'Sample adapter',
    readAt: NOON,
    readiness: {
      mil: true,
      count: 2,
      monitors: {
        misfire: 'complete',
        catalyst: 'incomplete',
        evap: 'incomplete',
        secondaryAir: 'n/a',
      },
    },
    stored: { codes: ['P0301', 'P0420'], extent: 'whole' },
    pending: { codes: ['P0171'], extent: 'whole' },
    warmUpsSinceReset: 2,
    kmSinceReset: 14,
    finished: true,
  }),
});

export function depths(outer: number, center: number, inner: number, unit: TreadUnit = '32nds') {
  return { outer: tread(outer, unit), center: tread(center, unit), inner: tread(inner, unit) };
}

export function photosOf(subject: Subject, count: number) {
  return Array.from({ length: count }, () => ({ subject }));
}

function templateFor(vehicleClass: VehicleClass) {
  return startingTemplates.find((template) => template.vehicleClass === vehicleClass)!;
}

export function itemsOf(template: Template) {
  return fitTemplate(template).sections.flatMap(({ items }) => items);
}

function allSound(template: Template): Edit[] {
  const { tires, brakes } = traitsOf(template);
  return [
    readyToSign,
    patchEntry('details', {
      clientName: 'Sample client',
      location: 'Columbus, Ohio',
      odometer: 68420,
    }),
    ...itemsOf(template).map((item) =>
      patchAnswer(
        item,
        {
          check: { result: 'pass' as const },
          measure: { figures: soundFigures(item) },
          text: { text: 'As described' },
          fluid: { level: 'ok' as const, condition: 'clean' as const },
        }[item.kind],
      ),
    ),
    ...tires.map((position) => patchEntry(`tire:${position}`, { ...depths(7, 8, 7), dot: '1023' })),
    ...brakes.map((corner) => patchEntry(`brake:${corner}`, { padPct: 70, rotor: 'good' })),
    ...PANELS.map((panel, index) => patchEntry(`panel:${panel}`, { microns: 100 + 2 * index })),
  ];
}

const sedan = templateFor('sedan');

export const cleanCar: Scenario = {
  template: sedan,
  signed: true,
  settings: { inspectorCredentials: 'Master technician' },
  edits: [
    ...allSound(sedan),
    patchEntry('identity', { vinSource: 'scan' }),
    patchEntry('decode', {
      state: 'done',
      source: 'Sample data',
      fetchedAt: NOON,
      fields: { make: 'Honda', model: 'Civic', year: '2019', body: 'Sedan/Saloon' },
    }),
    patchEntry('signoff', { recommendation: 'proceed' }),
  ],
  photos: [{ subject: 'view:front-left' }, { subject: 'view:odometer' }],
};

const checks = itemsOf(sedan).filter(({ kind }) => kind === 'check');
const limited = itemsOf(sedan).filter(({ pass }) => (pass.min ?? 0) > 0);
const broken = checks.filter((_, index) => index % 6 === 1);
const MARKS: Mark[] = [
  { shape: 'circle', color: 'amber', from: { x: 0.4, y: 0.3 }, to: { x: 0.8, y: 0.7 } },
  { shape: 'arrow', color: 'red', from: { x: 0.1, y: 0.9 }, to: { x: 0.4, y: 0.6 } },
];

export const wreck: Scenario = {
  ...cleanCar,
  settings: { ...cleanCar.settings, ...BUSINESS },
  logo: true,
  edits: [
    ...cleanCar.edits,
    patchEntry('details', { askingPrice: 21_900, stockNumber: 'S-1042' }),
    ...QUESTIONS,
    patchEntry('question:towing', { order: 3, text: 'Has it done heavy towing?' }),
    ...broken.map((item, index) =>
      patchAnswer(item, {
        result: index % 5 === 4 ? 'advisory' : 'fail',
        severity: SEVERITIES[index % SEVERITIES.length],
        note: `${item.quickNotes[0]}.`,
        estimate: index % 3 === 0 ? null : 140 * index,
      }),
    ),
    patchAnswer(limited[0]!, { figures: [0] }),
    patchAnswer(limited[1]!, { figures: [0], result: 'pass' }),
    patchAnswer(checks[2]!, { note: 'Seen and photographed.' }),
    patchAnswer(checks[3]!, { result: null, skipReason: 'Seller refused' }),
    patchAnswer(checks[4]!, { result: 'na' }),
    patchEntry('tire:lf', { ...depths(2, 4, 6), dot: 'DOT 4B 9X ABCD 2212', estimate: 170 }),
    patchEntry('tire:rf', { dot: '2218', note: 'Plugged once.' }),
    patchEntry('tire:spare', { notFitted: true }),
    patchEntry('brake:lf', { padPct: 10, rotor: 'grooved', rotorMm: 21.6, rotorMinMm: 22 }),
    patchEntry('brake:rf', { rotorMm: 23.4 }),
    patchEntry('brake:lr', { padNotVisible: true, rotor: null }),
    patchEntry('panel:lf-fender', { microns: 286 }),
    patchEntry('panel:roof', { note: 'Clear coat is fading.' }),
    patchEntry('pin:a', { type: 'dent', place: 'Hood', x: 0.5, y: 0.2, severity: 'major' }),
    patchEntry('pin:a', { size: { value: 2, unit: 'in' } }),
    patchEntry('pin:b', { type: 'rust', place: 'Floor', diagram: 'under', x: 0.4, sequence: 1 }),
    troubledScan,
    patchEntry('recalls', RECALLS),
    patchEntry('signoff', { recommendation: 'walk_away' }),
  ],
  photos: [
    ...cleanCar.photos!,
    ...broken.flatMap(({ id }, index) => photosOf(`item:${id}`, index % 5)),
    { subject: `item:${checks[2]!.id}`, imported: true },
    ...photosOf('question:accident', 2),
    { subject: 'tire:lf', marks: MARKS },
    { subject: 'pin:a', marks: MARKS },
    ...(['tire:rf', 'brake:rr', 'panel:hood', 'scan'] as const).map((subject) => ({ subject })),
  ],
};

export const motorcycle: Scenario = {
  template: templateFor('motorcycle'),
  signed: true,
  edits: [
    ...allSound(templateFor('motorcycle')),
    patchEntry('identity', { vin: 'CB750-1044/2', nonStandard: true }),
    patchEntry('details', { overrides: { year: '1972', make: 'Honda', model: 'CB750' } }),
    patchEntry('tire:rear', depths(2.5, 1, 2.5, 'mm')),
    patchEntry('pin:a', { diagram: 'motorcycle', type: 'dent', place: 'Tank', x: 0.45, y: 0.3 }),
  ],
  photos: [...photosOf('pin:a', 2), { subject: 'view:front-left' }],
  addendum: { recalls: RECALLS },
};

export const bareDraft: Scenario = {
  template: sedan,
  edits: [patchEntry('identity', { vin: VIN })],
};
