import {
  catalogue,
  check,
  COMPARED,
  figureOf,
  measure,
  outside,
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
    { severity: 'minor', hint: 'Pass if no mounts or old lettering go unexplained.' },
  ),
  secondBattery: {
    ...engine.restingVoltage,
    label: 'Second battery voltage at rest',
    hint: 'Separated from the first, before starting. N/A with one battery.',
    quickNotes: ['Weaker than the first', 'Different ages'],
    appliesTo: has.diesel,
    caution: 'Ask first, and reconnect it. Disconnecting both can erase stored codes.',
  },
  cabCorners: check(
    'Cab corners, rockers and fender lips',
    ['Paint bubbling', 'Rusted through', 'Rust behind flares or covers'],
    {
      only: [has.bed],
      variantOf: 'body.rust',
      hint: 'Look low behind the doors for bubbles or holes.',
    },
  ),
  roofSeams: check(
    'Roof seams and third brake light',
    ['Sealer cracked', 'Rack holes unsealed', 'Leaks into the cab'],
    { only: [has.fixedRoof], hint: 'Look on top for cracked sealer, and inside for stains.' },
  ),
  cargoFloor: check('Cargo floor', ['Caved in', 'Rust under the liner', 'Tie-downs torn out'], {
    only: [has.cargoFloor],
    hint: 'Lift any mat or liner. Look for rust and deep dents.',
    searchTerms: ['truck bed'],
  }),
  cargoDoors: check('Sliding and rear doors', ['Binds', 'Roller worn', 'Does not latch', 'Sags'], {
    only: [has.vanBody],
    variantOf: 'body.trunk',
    hint: 'Open each fully. It should not bind, sag or bounce.',
  }),
  tailgate: check('Tailgate', ['Cable frayed', 'Hinge rusted', 'Does not latch', 'Bowed'], {
    hint: 'Lower it. Look for frayed cables and rusty hinges.',
    only: [has.bed],
    variantOf: 'body.trunk',
  }),
  upfit: check(
    'Racks, shelves and added wiring',
    ['Loose', 'Unfused feed', 'Wire through bare metal'],
    {
      severity: 'minor',
      oftenAbsent: true,
      hint: 'Shake each, and look for bare wires. N/A with none.',
    },
  ),
  innerPressure: {
    ...wheels.coldPressure,
    label: 'Cold pressure, inner rear tires',
    readings: ['Left', 'Right'],
    comparison: againstPlacard({ axles: [1, 1], upTo: null }),
    hint: 'With a gauge, before the drive.',
    quickNotes: ['Lower than its outer tire', 'Valve out of reach'],
    appliesTo: has.dualRears,
  },
  loadRange: check(
    'Tire size and load range',
    ['Load range too low', 'Passenger tires', 'Oversize', 'Mixed on one axle'],
    { severity: 'safety', hint: 'Each sidewall’s rating must meet the door label’s.' },
  ),
  duals: check(
    'Dual rear tires',
    ['Inner tire flat', 'Tires touch', 'Pair does not match', 'Stone between them'],
    {
      severity: 'safety',
      hint: 'Look between each pair. They must not touch.',
      only: [has.dualRears],
    },
  ),
  spareWinch: check(
    'Spare carrier, jack and tools',
    ['Winch seized', 'Cable frayed', 'Tools missing'],
    {
      severity: 'minor',
      only: [has.spare],
      variantOf: 'wheels.jack',
      hint: 'Lower the spare a little. It should not be seized.',
    },
  ),
  framePoints: check(
    'Frame at hangers and brackets',
    ['Cracked', 'Plated or welded', 'Rusted thin'],
    { severity: 'safety', hint: 'Look where parts bolt on for cracks or added plates.' },
  ),
  cabMounts: check(
    'Cab mounts and bed crossmembers',
    ['Mount rusted out', 'Bushing collapsed', 'Crossmember rusted through'],
    {
      severity: 'major',
      only: [has.bed],
      hint: 'Under the cab and bed: look for rust, crushed rubber.',
    },
  ),
  leafSprings: check(
    'Springs, shackles and shocks',
    ['Leaf broken', 'Sags at the rear', 'Shock leaking', 'Lift blocks installed'],
    {
      hint: 'Behind each wheel: look for oil or a broken spring.',
      searchTerms: ['shocks', 'struts', 'suspension'],
    },
  ),
  transferCase: check(
    'Transfer case and axle oil',
    ['Low', 'Milky', 'Metal on the plug', 'Case leaking'],
    {
      hint: 'At the fill plugs. Low, milky or glittery is bad.',
      only: [has.engine, has.twoDrivenAxles],
      caution: 'Ask before you open a plug, and put it back.',
    },
  ),
  axleOil: check('Rear axle oil', ['Low', 'Milky', 'Metal on the plug'], {
    hint: 'At the fill plug. Low, milky or glittery is bad.',
    only: [has.engine, has.rearDrive],
    variantOf: 'truck.transferCase',
    caution: 'Ask before you open a plug, and put it back.',
  }),
  shimmy: check(
    'Steering after a bump',
    ['Brief shimmy', 'Violent wobble', 'Kicks through the wheel'],
    {
      severity: 'safety',
      hint: 'After a bump, the wheel should settle at once.',
      caution: 'Never provoke a wobble. If one starts, slow down gently.',
    },
  ),
  blowBy: check(
    'Blow-by at the oil filler',
    ['Steady vapor', 'Puffs in rhythm', 'Blows the cap off'],
    {
      severity: 'major',
      hint: 'Warm idle, oil cap loose. Pass if the cap stays put.',
      only: [has.diesel],
      caution: 'Wear eye protection. No flame or spark. Do not let the cap fall into the fan.',
    },
  ),
  fourWheelDrive: check(
    'Four-wheel drive, high and low range',
    ['Does not engage', 'No low range', 'Hub does not lock', 'Grinds'],
    {
      severity: 'major',
      hint: 'On loose ground only. Each range must engage quietly.',
      only: [has.engine, has.fourWheelDrive],
      searchTerms: ['AWD', '4WD', '4x4'],
    },
  ),
});
