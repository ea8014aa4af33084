import {
  AIR,
  catalogue,
  check,
  COMPARED,
  differenceFrom,
  figureOf,
  measure,
  outside,
  percentOf,
  reference,
  ungraded,
} from './authoring';
import { has } from './has';

export const engine = catalogue('engine', {
  coldTemperature: measure('Engine temperature before starting', '°F', {
    plausible: [-40, 260],
    comparison: differenceFrom(AIR, 'air'),
    validWhen: [
      ungraded('Already warm, so a cold start was not seen', outside(COMPARED, [null, 30])),
    ],
    hint: 'Infrared, on the block, before anyone starts it.',
    notes: ['Already warm on arrival', 'Seller had just driven it'],
    only: [has.engine],
  }),
  restingVoltage: measure('Battery voltage at rest', 'V', {
    decimals: 2,
    plausible: [0, 17],
    pass: [12.4, null],
    failOutside: [12.01, null],
    severity: 'minor',
    hint: '12 V lead-acid, switched off for an hour or more. It shows charge, not health.',
    notes: ['Slow crank', 'Corroded posts', 'Swollen case'],
  }),
  mounts: check('Engine mounts', ['Rubber split', 'Collapsed', 'Fluid leaking'], {
    only: [has.engine],
  }),
  valveCover: check('Valve cover gasket', ['Seeping', 'Oil dripping', 'Oil on the exhaust'], {
    only: [has.engine],
  }),
  belt: check('Drive belt and tensioner', ['Cracked', 'Glazed', 'Frayed edge', 'Tensioner weak'], {
    only: [has.engineAlone],
  }),
  hoses: check(
    'Coolant hoses and clamps',
    ['Soft or swollen', 'Dried coolant at a joint', 'Chafed'],
    { only: [has.engine] },
  ),
  radiator: check('Radiator and fans', ['Seeping at a tank', 'Fins crushed', 'Fan damaged'], {
    only: [has.engine],
  }),
  oilCoolantMix: check(
    'Oil and coolant mixing',
    ['Milky filler cap', 'Oil in the coolant', 'Sealer in the coolant'],
    { severity: 'major', hint: 'Look under both caps, with the engine cold.', only: [has.engine] },
  ),
  aprons: check(
    'Aprons and radiator support',
    ['Fender bolts turned', 'Uneven sealer', 'Kinked or rewelded'],
    { severity: 'major' },
  ),
  ratedAmps: reference('Rated cold cranking amps', 'A', {
    plausible: [30, 1500],
    hint: 'From the battery’s label.',
    only: [has.engineAlone],
  }),
  measuredAmps: measure('Measured cold cranking amps', 'A', {
    plausible: [0, 2000],
    comparison: percentOf(figureOf('engine.ratedAmps'), 'rating', {
      pass: [75, null],
      failOutside: [60, null],
    }),
    validWhen: [
      ungraded(
        'Too discharged to test: charge and retest',
        outside(figureOf('engine.restingVoltage'), [12.2, null]),
      ),
    ],
    hint: 'Battery tester on the posts, engine off.',
    notes: ['Near the end of its life', 'Tester says replace'],
    only: [has.engineAlone],
  }),
  batteryAge: measure('Battery age', 'months', {
    plausible: [0, 240],
    pass: [null, 60],
    severity: 'minor',
    hint: 'From the date sticker or the stamp on its case. N/A for lithium.',
    notes: ['Original battery', 'Due for replacement'],
  }),
  battery: check(
    'Battery terminals and hold-down',
    ['Corroded', 'Clamp loose', 'Not held down', 'Tray rusted'],
    { severity: 'minor' },
  ),
  intake: check(
    'Air filter and intake ducts',
    ['Filter clogged', 'Duct split', 'Aftermarket intake'],
    { severity: 'minor', only: [has.engine] },
  ),
  wiring: check('Wiring under the hood', ['Rodent damage', 'Taped splices', 'Connector broken']),
});
