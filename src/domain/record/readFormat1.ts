import { someButNotAll } from '../basics/assessment';
import { OPEN_BAND } from '../basics/bands';
import { type Flag, type Flagged, flaggedAt } from '../basics/flags';
import type { Severity } from '../basics/severity';
import type { Subject } from '../basics/subject';
import { byRank } from '../report/ranking';
import { isChecked } from '../topics/items/fluids';
import { type GradedReading, gradeFigure, NO_BANDS } from '../topics/items/grade';
import { format1Headlines } from './format1Headlines';
import type { Format1 } from './formats/format1';
import type { UnlinkedReport } from './linkReport';

type Stored = Format1['report'];
type StoredItem = Stored['sections'][number]['items'][number];

// Format 1 did not store these. They are release 1's, and stay so whatever today's become.
const LIMITS_OF_ITS_DAY = {
  penalties: { minor: 2, moderate: 5, major: 10, safety: 20 },
  shoulderGapMm: 1.5875,
  agingTireMonths: 72,
  oldTireMonths: 120,
  lowPadPct: 25,
  wornOutPadPct: 10,
  // It took no rotor thickness.
  rotorMarginMm: 0,
  fewestPaintReadings: 3,
  nearPaintPct: 10,
  outlierPaintPct: 30,
  thickPaintMicrons: 200,
};
const CAR = { body: 'sedan', under: 'underside' } as const;
const DRAWINGS_OF_ITS_DAY = {
  sedan: CAR,
  pickup: { ...CAR, body: 'sedanAsPickup' },
  ev: { ...CAR, under: 'electricUnderside' },
  classic: CAR,
  import: CAR,
  motorcycle: null,
} as const;

function readingsOf({ definition, answer }: StoredItem): GradedReading[] {
  const { kind } = definition;
  const labels = kind === 'measure' && definition.readings.length > 0 ? definition.readings : [''];
  const { pass, failOutside } = kind === 'measure' ? definition : NO_BANDS;
  return labels.map((label, index) => {
    const figure = answer.figures[index] ?? null;
    const grade = kind === 'measure' && figure !== null ? gradeFigure(definition, figure) : null;
    return {
      label,
      figure,
      grade,
      working: '',
      base: null,
      makersLimit: OPEN_BAND,
      pass,
      failOutside,
    };
  });
}

function readItem(stored: StoredItem): UnlinkedReport['sections'][number]['items'][number] {
  const { definition, answer, ...item } = stored;
  const { kind } = definition;
  const readings = readingsOf(stored);
  const taken = readings.map(({ figure }) => figure !== null);
  const checked = kind === 'fluid' ? [answer.level, answer.condition].map(isChecked) : [];
  // An optional figure follows the fluid's words, after a semicolon.
  const [fluidWords = ''] = checked.includes(true) ? item.measured.split(';') : [];
  const ownUnit = taken[0] ? answer.figureUnit.trim() : '';
  return {
    ...item,
    kind,
    readings,
    working: '',
    checksOdometer: false,
    whyUngraded: '',
    makersLimit: null,
    decimals: kind === 'measure' ? definition.decimals : 0,
    unit: kind === 'measure' ? definition.unit : ownUnit,
    words: kind === 'text' ? answer.text.trim() : fluidWords,
    absentReadings: [],
    partlyChecked: item.outcome !== 'na' && someButNotAll(kind === 'fluid' ? checked : taken),
    skipReason: item.outcome === 'notInspected' ? answer.skipReason.trim() : '',
  };
}

export function readFormat1({ tires, paint, ...stored }: Stored): UnlinkedReport {
  const car = DRAWINGS_OF_ITS_DAY[stored.vehicleClass];
  const severities = new Map<Subject, Severity>(
    stored.findings.map(({ subject, severity }) => [subject, severity]),
  );
  const readFlags = <Part extends { subject: Subject; flags: Flag[] }>(
    part: Part,
  ): Part & Flagged => ({
    ...part,
    ...flaggedAt(part.flags, severities.get(part.subject)),
  });
  const headlines = format1Headlines(
    stored.sections.flatMap(({ items }) =>
      items.map((item) => ({ ...item, readings: readingsOf(item) })),
    ),
    stored.pins,
  );
  return {
    ...stored,
    // It did not keep whether a VIN was corrected.
    vehicle: { ...stored.vehicle, vinCorrection: null, askingPrice: null, stockNumber: '' },
    // It was signed under no terms, so it gets none.
    business: { name: '', phone: '', email: '', terms: '', logo: null },
    questions: [],
    correction: null,
    // Their numbers stay as they were signed.
    findings: stored.findings
      .map((finding) => ({ ...finding, title: headlines.get(finding.subject) ?? finding.title }))
      .sort(byRank),
    photos: stored.photos.map((photo) => ({ ...photo, caption: '' })),
    limits: {
      ...LIMITS_OF_ITS_DAY,
      treadThreshold: tires.threshold,
      wornOutTreadMm: tires.wornOutMm,
    },
    drawings: car ? [car.body, car.under] : ['motorcycle'],
    sections: stored.sections.map((section) => ({
      ...section,
      items: section.items.map(readItem),
    })),
    // It asked every item of every vehicle.
    facts: [],
    leftOut: [],
    // Its scan lists the codes, which took no note, photo or severity.
    codes: [],
    scan: { ...stored.scan, bySource: [], tooOld: false },
    recalls: { ...stored.recalls, chosenModel: '' },
    tires: tires.tires.map(readFlags),
    brakes: stored.brakes.map((brake) => ({
      ...readFlags(brake),
      type: 'disc',
      rotorMm: null,
      rotorMinMm: null,
    })),
    paint: paint && car && { ...paint, drawing: car.body, panels: paint.panels.map(readFlags) },
    pins: stored.pins.map(({ diagram, ...pin }) => ({
      ...pin,
      size: null,
      drawing: car && diagram !== 'motorcycle' ? car[diagram] : 'motorcycle',
    })),
  };
}
