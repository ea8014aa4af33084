import {
  catalogue,
  check,
  COMPARED,
  figureOf,
  measure,
  outside,
  OWN_FIGURE,
  percentOf,
  reference,
  ungraded,
} from './authoring';
import { engine } from './engine';
import { has } from './has';
import { againstPlacard, wheels } from './wheels';

const ENGINE_HOURS = figureOf('truck.engineHours');

export const truck = catalogue('truck', {
  weightRating: reference('Gross vehicle weight rating', 'lb', {
    plausible: [3000, 26_000],
    hint: 'From the door label.',
  }),
  engineHours: reference('Engine hours', 'h', {
    plausible: [0, 50_000],
    hint: 'From the cluster’s menu. N/A if it keeps none.',
    only: [has.engine],
  }),
  idleHours: measure('Idle hours', 'h', {
    plausible: [0, 50_000],
    comparison: percentOf(ENGINE_HOURS, 'total', { pass: [null, 40] }),
    validWhen: [
      ungraded('Too few engine hours to judge', outside(ENGINE_HOURS, [1000, null])),
      ungraded('The two hour counters disagree', outside(COMPARED, [null, 100])),
    ],
    severity: 'minor',
    hint: 'From the cluster’s menu. N/A if it keeps none.',
    notes: ['Long periods of idling', 'Counter was reset'],
    only: [has.engine],
  }),
  workHistory: check(
    'Undisclosed fleet or plow use',
    ['Plow mount or wiring', 'Outline of old lettering', 'Light bar holes', 'Salt spreader marks'],
    { severity: 'minor' },
  ),
  secondBattery: {
    ...engine.restingVoltage,
    label: 'Second battery voltage at rest',
    hint: 'Separated from the first, before starting. N/A with one battery.',
    quickNotes: ['Weaker than the first', 'Different ages'],
    appliesTo: has.diesel,
  },
  cabCorners: check(
    'Cab corners, rockers and fender lips',
    ['Paint bubbling', 'Rusted through', 'Rust behind flares or covers'],
    { only: [has.bed] },
  ),
  roofSeams: check(
    'Roof seams and third brake light',
    ['Sealer cracked', 'Rack holes unsealed', 'Leaks into the cab'],
    { only: [has.fixedRoof] },
  ),
  cargoFloor: check('Cargo floor', ['Caved in', 'Rust under the liner', 'Tie-downs torn out'], {
    only: [has.cargoFloor],
  }),
  cargoDoors: check('Sliding and rear doors', ['Binds', 'Roller worn', 'Does not latch', 'Sags'], {
    only: [has.vanBody],
  }),
  tailgate: check('Tailgate', ['Cable frayed', 'Hinge rusted', 'Does not latch', 'Bowed'], {
    hint: 'Open it.',
    only: [has.bed],
  }),
  upfit: check(
    'Racks, shelves and added wiring',
    ['Loose', 'Unfused feed', 'Wire through bare metal'],
    { severity: 'minor', hint: 'N/A if nothing was added.' },
  ),
  innerPressure: {
    ...wheels.coldPressure,
    label: 'Cold pressure, inner rear tires',
    readings: ['Left', 'Right'],
    comparison: againstPlacard({ axles: [1, 1], upTo: null }),
    hint: 'With a gauge, before the drive. N/A with single rear wheels.',
    quickNotes: ['Lower than its outer tire', 'Valve out of reach'],
    appliesTo: has.dualRears,
  },
  loadRange: check(
    'Tire size and load range',
    ['Load range too low', 'Passenger tires', 'Oversize', 'Mixed on one axle'],
    { severity: 'safety' },
  ),
  duals: check(
    'Dual rear tires',
    ['Inner tire flat', 'Tires touch', 'Pair does not match', 'Stone between them'],
    {
      severity: 'safety',
      hint: 'Choose Dual on the Tires screen for their tread. N/A with single rear wheels.',
      only: [has.dualRears],
    },
  ),
  spareWinch: check(
    'Spare carrier, jack and tools',
    ['Winch seized', 'Cable frayed', 'Tools missing'],
    { severity: 'minor', only: [has.spare] },
  ),
  framePoints: check(
    'Frame at hangers, steering box and hitch',
    ['Cracked', 'Plated or welded', 'Rusted thin'],
    { severity: 'safety' },
  ),
  cabMounts: check(
    'Cab mounts and bed crossmembers',
    ['Mount rusted out', 'Bushing collapsed', 'Crossmember rusted through'],
    { severity: 'major', only: [has.bed] },
  ),
  leafSprings: check('Springs, shackles and shocks', [
    'Leaf broken',
    'Sags at the rear',
    'Shock leaking',
    'Lift blocks installed',
  ]),
  transferCase: check(
    'Transfer case and axle oil',
    ['Low', 'Milky', 'Metal on the plug', 'Case leaking'],
    { hint: 'At the fill plugs, on level ground.', only: [has.engine, has.twoDrivenAxles] },
  ),
  axleOil: check('Rear axle oil', ['Low', 'Milky', 'Metal on the plug'], {
    hint: 'At the fill plug.',
    only: [has.engine, has.rearDrive],
  }),
  shimmy: check(
    'Steering after a bump',
    ['Brief shimmy', 'Violent wobble', 'Kicks through the wheel'],
    { severity: 'safety' },
  ),
  blowBy: check(
    'Blow-by at the oil filler',
    ['Steady vapor', 'Puffs in rhythm', 'Blows the cap off'],
    {
      severity: 'major',
      hint: 'At warm idle, with the cap resting loose on the filler.',
      only: [has.diesel],
    },
  ),
  fourWheelDrive: check(
    'Four-wheel drive, high and low range',
    ['Does not engage', 'No low range', 'Hub does not lock', 'Grinds'],
    {
      severity: 'major',
      hint: 'On loose ground only. N/A with two-wheel drive.',
      only: [has.engine, has.fourWheelDrive],
    },
  ),
});

export const diesel = catalogue('diesel', {
  urea: measure('DEF urea concentration', '%', {
    decimals: 1,
    plausible: [0, 45],
    pass: [31.8, 33.2],
    failOutside: [30, 35],
    hint: 'Refractometer, on a sample from the tank. N/A if built without DEF.',
    notes: ['Diluted', 'Crystals at the filler'],
    only: [has.diesel, has.modernEquipment],
  }),
  emissions: check(
    'Particulate filter, EGR and DEF',
    ['Filter removed', 'EGR blocked off', 'DEF unplugged', 'Soot in the tailpipe'],
    {
      severity: 'major',
      hint: 'See each part that the emissions label lists.',
      only: [has.diesel, has.modernEquipment],
    },
  ),
  tuner: check(
    'Engine tuning',
    ['Tuner installed', 'Tuner mount or cable left behind', 'Monitors show as unsupported'],
    {
      severity: 'major',
      hint: 'Compare the monitors on the Codes screen with the equipment fitted.',
      only: [has.diesel, has.modernEquipment],
    },
  ),
  fuelFilter: check(
    'Fuel filter and water separator',
    ['Metal glitter', 'Water in the bowl', 'Change overdue'],
    { severity: 'major', hint: 'Engine off. Drain a little into a clear jar.', only: [has.diesel] },
  ),
  oilDilution: check('Oil dilution', ['Level above full', 'Smells of diesel', 'Runs thin'], {
    severity: 'major',
    only: [has.diesel],
  }),
  turbo: check(
    'Turbo and charge pipes',
    ['Oil at the joints', 'Boot split', 'Soot at the up-pipes'],
    { severity: 'major', only: [has.diesel] },
  ),
  preheat: check(
    'Glow plugs or intake heater',
    ['Wait light never lights', 'Glow plug code stored', 'Block heater was plugged in'],
    { hint: 'Key on, engine cold: watch the wait lamp. Do not start it yet.', only: [has.diesel] },
  ),
});

export const towing = catalogue('towing', {
  socketVoltage: measure('Trailer connector power pin', 'V', {
    decimals: 1,
    plausible: [0, 16],
    pass: [12, null],
    validWhen: [
      ungraded(
        'Some trucks power this pin only with a trailer attached',
        outside(OWN_FIGURE, [1, null]),
      ),
    ],
    severity: 'minor',
    hint: 'Engine running. Some trucks feed it only when they sense a trailer.',
    notes: ['No power', 'Pins corroded'],
  }),
  socketLamps: check(
    'Trailer light circuits',
    ['Turn signal dead', 'Running lights dead', 'Spliced wiring'],
    { severity: 'minor' },
  ),
  hitch: check(
    'Receiver and its bolts',
    ['Pin hole stretched', 'Weld cracked', 'Bent', 'Heavy rust'],
    { severity: 'safety' },
  ),
  bedHitch: check(
    'Undisclosed fifth wheel or gooseneck',
    ['Holes in the bed', 'Rails installed', 'Brackets on the frame'],
    { severity: 'minor', hint: 'Either one points to heavy towing.', only: [has.bed] },
  ),
  controller: check('Trailer brake controller', ['Shows a fault', 'No output', 'Poorly wired']),
});
