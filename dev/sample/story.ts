import dayjs from 'dayjs';
import { tread } from '../../src/domain/basics/tread';
import type { Wheel } from '../../src/domain/basics/wheels';
import { PANELS } from '../../src/domain/drawings/panels';
import { type Edit, patchEntry } from '../../src/domain/inspection/edits';
import { addPin } from '../../src/domain/inspection/pinEdits';
import type { ItemEntry } from '../../src/domain/topics/items/itemEntry';

/** The figures that also show in the pictures. */
export const CIVIC = {
  vin: '2HGFC2F61KH541938',
  odometer: 68_420,
  restingVolts: 12.24,
  wornTread: 3,
  fenderMicrons: 186,
};

export const VEHICLE: Edit[] = [
  patchEntry('identity', { vin: CIVIC.vin, vinSource: 'scan' }),
  patchEntry('details', {
    overrides: { model: 'Civic LX' },
    clientName: 'Sample client',
    location: 'Columbus, Ohio',
    odometer: CIVIC.odometer,
    askingPrice: 16_900,
    stockNumber: 'S-1042',
  }),
];

export const BUSINESS = {
  businessName: 'Sample Auto Inspections',
  businessPhone: '(614) 555-0142',
  businessEmail: 'reports@example.com',
};

export const QUESTIONS: Edit[] = [
  patchEntry('question:mileage', {
    order: 0,
    text: 'Is the mileage genuine?',
    answer:
      'Yes, as far as the papers show. Dealer invoices rise steadily to 66,905 mi, and the wear on the pedals and seat fits.',
  }),
  patchEntry('question:accident', {
    order: 1,
    text: 'Has it been in an accident?',
    answer:
      'Nothing serious. The left front fender has been repainted, but the metal behind it is straight and the panel gaps are even.',
  }),
  patchEntry('question:home', {
    order: 2,
    text: 'Can I drive it home to Cleveland?',
    answer: 'Not as it stands. Have the left front brake hose replaced first.',
  }),
];

/** By item id. Every other item passes. */
export const ANSWERS: Record<string, Partial<ItemEntry>> = {
  'papers.documentedOdometer': { figures: [66_905] },
  'papers.keys': { figures: [2] },
  'papers.service': { result: 'pass', note: 'Dealer invoices up to 66,905 mi.' },
  'engine.restingVoltage': {
    figures: [CIVIC.restingVolts],
    note: 'Measured before the first start of the day.',
    estimate: 190,
  },
  'engine.ratedAmps': { figures: [500] },
  'engine.measuredAmps': { figures: [385] },
  'engine.batteryAge': { figures: [52] },
  'engine.valveCover': {
    result: 'fail',
    note: 'Oil dripping. It leaks at the front corner and runs down the block.',
    estimate: 280,
  },
  'fluids.oil': { level: 'ok', condition: 'dark', note: 'Due for a change.', estimate: 70 },
  'fluids.steering': { result: 'na', note: 'Electric steering.' },
  'fluids.freezePoint': { figures: [-34] },
  'running.crankingVoltage': { figures: [10.1] },
  'running.idleSpeed': { figures: [720] },
  'running.fuelTrim': { figures: [2.3] },
  'wheels.sparePressure': { figures: [56] },
  'wheels.brakeHeat': { figures: [14, 6] },
  'wheels.padLining': { figures: [5, 7] },
  'wheels.brakeHoses': {
    result: 'fail',
    note: 'Hose cracked. The left front hose is split through to the braid, and could burst in a hard stop.',
    estimate: 160,
  },
  'underside.floor': { skipReason: 'Hidden by the undertrays' },
};

type Depths = [outer: number, center: number, inner: number];

/** Date codes follow the day of loading, so that the tires never age into new findings. */
export function wheels(today: Date): Edit[] {
  const tire = (wheel: Wheel, [outer, center, inner]: Depths, years: number): Edit =>
    patchEntry(`tire:${wheel}`, {
      outer: tread(outer, '32nds'),
      center: tread(center, '32nds'),
      inner: tread(inner, '32nds'),
      dot: `22${dayjs(today).subtract(years, 'year').format('YY')}`,
    });
  return [
    tire('lf', [CIVIC.wornTread, 5, 6], 5),
    tire('rf', [6, 6, 5], 5),
    tire('lr', [7, 8, 7], 3),
    tire('rr', [7, 7, 7], 3),
    tire('spare', [5, 5, 5], 8),
    patchEntry('tire:lf', { note: 'Replace it and check the alignment.', estimate: 170 }),
    patchEntry('brake:lf', { padPct: 45, rotor: 'lightWear' }),
    patchEntry('brake:rf', { padPct: 50, rotor: 'lightWear' }),
    patchEntry('brake:lr', { padPct: 70, rotor: 'good' }),
    patchEntry('brake:rr', { padPct: 70, rotor: 'good' }),
  ];
}

const MICRONS = [
  112,
  108,
  CIVIC.fenderMicrons,
  131,
  104,
  109,
  107,
  106,
  115,
  111,
  108,
  105,
  110,
  121,
];

export const BODYWORK: Edit[] = [
  ...PANELS.map((panel, index) => patchEntry(`panel:${panel}`, { microns: MICRONS[index] })),
  patchEntry('panel:lf-fender', { note: 'The seller recalls a parking scrape here.' }),
  addPin('dent', 'sedan', { x: 0.86, y: 0.6 }),
  patchEntry('pin:dent', {
    type: 'dent',
    note: 'About 4 in across; the paint is unbroken.',
    estimate: 150,
  }),
  addPin('scratch', 'sedan', { x: 0.43, y: 0.945 }),
  patchEntry('pin:scratch', {
    type: 'scratch',
    note: 'Through the paint at the left corner.',
    estimate: 220,
  }),
  addPin('rocker', 'sedan', { x: 0.067, y: 0.62 }),
  patchEntry('pin:rocker', {
    type: 'rust',
    note: 'Stone chips rusting ahead of the left rear wheel. The metal is sound.',
    estimate: 150,
  }),
  addPin('muffler', 'underside', { x: 0.57, y: 0.87 }),
  patchEntry('pin:muffler', {
    type: 'rust',
    note: 'Surface rust at the muffler flange. No leak.',
  }),
];

export const SIGNOFF: Edit = patchEntry('signoff', {
  recommendation: 'negotiate',
  reason:
    'A straight car that starts, shifts and tracks well. The cracked left front brake hose must be replaced before it is driven home. The valve cover leak, one worn tire and a weak battery are routine repairs, and the price should come down to cover them.',
  signature:
    'M170 62Q120 36 96 72Q84 100 132 118Q176 138 148 172Q116 198 78 170M176 164Q196 118 214 128Q186 150 198 166Q214 168 222 132Q218 172 238 160Q252 120 260 134Q258 176 270 150Q286 116 292 138Q290 176 314 152Q366 70 348 56Q326 62 332 146Q338 180 372 148Q396 124 380 120Q360 132 374 160Q410 180 520 112M130 204Q320 176 490 182',
});
