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
  strictly,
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
    failOutside: strictly([12, null]),
    severity: 'minor',
    hint: '12 V lead-acid, switched off for an hour or more. It shows charge, not health.',
    notes: ['Needed a jump start', 'Corroded posts', 'Swollen case'],
  }),
  mounts: check('Engine mounts', ['Rubber split', 'Collapsed', 'Fluid leaking'], {
    only: [has.engine],
    hint: 'Rubber blocks under the engine: look for splits.',
    searchTerms: ['motor mounts'],
  }),
  valveCover: check('Valve cover gasket', ['Seeping', 'Oil dripping', 'Oil on the exhaust'], {
    only: [has.engine],
    hint: 'Look for wet oil around the top of the engine.',
    searchTerms: ['oil leaks'],
  }),
  belt: check('Drive belt and tensioner', ['Cracked', 'Glazed', 'Frayed edge', 'Tensioner weak'], {
    only: [has.engineAlone],
    hint: 'Look along the belt’s ribs for cracks or frays.',
    caution: 'Switch off before reaching in: fans start by themselves.',
    searchTerms: ['serpentine belt', 'fan belt'],
  }),
  hoses: check(
    'Coolant hoses and clamps',
    ['Soft or swollen', 'Dried coolant at a joint', 'Chafed'],
    {
      only: [has.engine],
      hint: 'Squeeze them cold. Look for swelling or dried crust.',
      searchTerms: ['overheating', 'thermostat', 'water pump'],
    },
  ),
  radiator: check('Radiator and fans', ['Seeping at a tank', 'Fins crushed', 'Fan damaged'], {
    only: [has.engine],
    hint: 'Behind the grille: look for wet spots, crushed fins.',
    caution: 'Switch off before reaching in: fans start by themselves.',
  }),
  oilCoolantMix: check(
    'Oil and coolant mixing',
    ['Milky filler cap', 'Oil in the coolant', 'Sealer in the coolant'],
    {
      severity: 'major',
      hint: 'Look under both caps. Pass if neither has sludge.',
      only: [has.engine],
      caution: 'Open a coolant cap only when cold: it can scald.',
      searchTerms: ['head gasket'],
    },
  ),
  aprons: check(
    'Aprons and radiator support',
    ['Fender bolts turned', 'Uneven sealer', 'Kinked or rewelded'],
    {
      severity: 'major',
      hint: 'Metal behind the headlights: look for kinks or welds.',
      searchTerms: ['accidents', 'wreck'],
    },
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
    caution:
      'Wear eye protection. No flame or spark. Never test a swollen, leaking or frozen battery.',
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
    { severity: 'minor', hint: 'Look for crust on the posts. It should not slide.' },
  ),
  intake: check(
    'Air filter and intake ducts',
    ['Filter clogged', 'Duct split', 'Aftermarket intake'],
    {
      severity: 'minor',
      only: [has.engine],
      hint: 'Open the air box. Look for dirt and split ducts.',
    },
  ),
  wiring: check('Wiring under the hood', ['Rodent damage', 'Taped splices', 'Connector broken'], {
    hint: 'Look for chewed wires, tape and broken plugs.',
  }),
});
