import { FACT_VALUES, FACTS } from '../../basics/facts';
import { fitTemplate } from '../fitTemplate';
import { sourcesOf } from '../measureRules';
import { itemsOf } from '../template';
import { startingTemplates } from '.';
import { classic } from './classic';
import { ev } from './ev';
import { motorcycle } from './motorcycle';
import { pickup } from './pickup';
import { sedan } from './sedan';

const PARTS = {
  engine: /engine|exhaust|fuel|catalytic|transmission|crank|\bidle\b|tailpipe|emissions|\bgas\b/i,
  beltDrive: /alternator|drive belt|cranking|timing belt|steering fluid/i,
  diesel: /diesel|glow plug|\bDEF\b|particulate|blow-by|second battery/i,
  highVoltage: /hybrid|high-voltage|regenerat|DC-DC|\bpack\b|electric drive/i,
  plug: /charge port|AC charging|fast charge|electric range|charging cable/i,
  clutch: /clutch/i,
  driveshaft: /driveshaft|differential/i,
  fourWheelDrive: /transfer case|four-wheel|all-wheel/i,
  bed: /\bbed\b|tailgate|gooseneck/i,
  van: /sliding|rear compartment/i,
  trunk: /trunk/i,
  top: /convertible|top fabric|top operation/i,
  roof: /headliner|sunroof|roof glass/i,
  discs: /\bpad lining|rotor|caliper/i,
  drums: /drum/i,
  spare: /spare (tire|carrier|well)/i,
  duals: /dual rear|inner rear/i,
  modern: /airbag|\bABS\b|check-engine|catalytic|TPMS|fuel trim|camera|lane keeping/i,
};
const VEHICLES = [
  {
    name: 'gas crew-cab 4×4',
    own: pickup,
    facts: { body: 'pickup', drive: '4wd' },
    lacks: 'diesel highVoltage plug clutch van trunk top drums duals',
    asked: ['truck.fourWheelDrive', 'truck.tailgate', 'underside.driveshafts'],
  },
  {
    name: 'Model 3',
    own: ev,
    facts: { power: 'electric', drive: 'rear', spare: 'noSpare' },
    lacks: 'engine beltDrive diesel clutch driveshaft fourWheelDrive van top drums spare',
    asked: ['traction.health', 'traction.acCharge', 'traction.packCase', 'electric.heat'],
  },
  {
    name: 'Prius',
    own: ev,
    facts: { body: 'suv', power: 'hybrid', transmission: 'cvt' },
    lacks: 'beltDrive diesel plug clutch driveshaft fourWheelDrive van top drums',
    asked: ['fluids.oil', 'traction.orangeCables', 'electric.handover', 'electric.batteryFan'],
  },
  {
    name: 'cargo van',
    own: pickup,
    facts: { body: 'van', drive: 'rear' },
    lacks: 'diesel highVoltage plug clutch fourWheelDrive bed trunk top drums duals',
    asked: ['truck.cargoDoors', 'truck.cargoFloor', 'cabin.rearCompartment'],
  },
  {
    name: '1969 convertible with drums',
    own: classic,
    facts: {
      body: 'twoDoor',
      roof: 'convertible',
      drive: 'rear',
      transmission: 'manual',
      brakes: 'drums',
      modelYear: 'before1975',
    },
    lacks: 'diesel highVoltage plug fourWheelDrive van roof discs modern',
    asked: ['classic.drums', 'wheels.drumHoses', 'body.topOperation', 'drive.clutch'],
  },
];
const ids = (items) => items.map(({ id }) => id);

describe.each(VEHICLES)('a $name', ({ own, facts, lacks, asked }) => {
  test.each([own, sedan])('is asked about its own parts and no others on $name', (template) => {
    const items = itemsOf(fitTemplate(template, facts));
    const wording = items.flatMap(({ label, hint, quickNotes }) => [label, hint, ...quickNotes]);
    const isLacked = (words) => lacks.split(' ').some((part) => PARTS[part].test(words));
    expect(wording.filter(isLacked)).toEqual([]);
    expect(ids(items)).toEqual(expect.arrayContaining(asked));
  });
});

test('a motorcycle with a shaft and drums is asked about neither chain nor rotor', () => {
  const usual = ids(itemsOf(fitTemplate(motorcycle)));
  const its = ids(itemsOf(fitTemplate(motorcycle, { finalDrive: 'shaft', brakes: 'drums' })));
  expect(its.filter((id) => !usual.includes(id))).toEqual(['bikeChassis.drumWear']);
  expect(usual.filter((id) => !its.includes(id))).toEqual([
    'bikeChassis.padLining',
    'bikeChassis.rotorThickness',
    'wheels.brakeHoses',
    'bikeChassis.chainSlack',
    'bikeChassis.sprockets',
    'bikeChassis.alignment',
  ]);
});

test.each(startingTemplates)('$name lists a figure whenever a measure needs it', (template) => {
  const items = itemsOf(template);
  const values = ({ appliesTo }, fact) => appliesTo[fact] ?? FACT_VALUES[fact];
  const pairs = items.flatMap((item) =>
    sourcesOf(item)
      .filter(({ kind }) => kind === 'item')
      .map(({ itemId }) => [item, items.find(({ id }) => id === itemId)]),
  );
  const stranded = pairs.filter(([item, source]) =>
    FACTS.some((fact) => values(item, fact).some((value) => !values(source, fact).includes(value))),
  );
  expect(pairs.length).toBeGreaterThan(0);
  expect(stranded.map(ids)).toEqual([]);
});
