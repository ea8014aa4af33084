import { catalogue, check, fluid, measure, text } from './authoring';
import { fluids } from './fluids';
import { has } from './has';

export const bike = catalogue('bike', {
  frameNumber: check('Frame number and title', ['Numbers differ', 'Restamped', 'Label missing'], {
    severity: 'major',
    hint: 'The stamping on the neck must agree with the title.',
  }),
  engineNumber: text('Engine number', ['Differs from the papers', 'Ground off'], {
    hint: 'Copy it exactly and photograph it.',
  }),
  masterKey: check(
    'Master key and locks',
    ['Master key or code missing', 'Tank takes another key', 'Steering lock broken'],
    { severity: 'minor', hint: 'One key should work the ignition, tank and locks.' },
  ),
  leaks: check(
    'Gaskets and seals',
    ['Valve cover weeps', 'Base gasket weeps', 'Output seal leaks'],
    { hint: 'Look along each engine seam for wet oil.' },
  ),
  cooling: check('Radiator, hoses or cooling fins', ['Radiator bent', 'Weeping', 'Fins broken'], {
    hint: 'Look from the front for bends, crust or broken fins.',
  }),
  tank: check('Inside of the fuel tank', ['Rust', 'Liner peeling', 'Stale fuel'], {
    hint: 'Look in with a flashlight for rust or peeling.',
    caution: 'Wear eye protection. No flame or spark.',
  }),
  fuelLines: check(
    'Fuel lines and intake boots',
    ['Fuel seeping', 'Line hardened', 'Boot cracked'],
    { severity: 'safety', hint: 'Under the tank: look for cracks and wet spots.' },
  ),
  exhaust: check(
    'Headers and muffler',
    ['Scraped', 'Exhaust leak', 'Baffle removed', 'Stud broken'],
    { hint: 'Follow the cold pipes. Look for soot and scrapes.' },
  ),
  coolant: fluid('Coolant', ['Rusty', 'Oily film', 'Tank empty'], {
    hint: 'Cold and upright. N/A if cooled by air or oil.',
    caution: 'Open a coolant cap only when cold: it can scald.',
    searchTerms: ['antifreeze'],
  }),
  gearOil: fluid('Transmission or final drive oil', ['Milky', 'Metal flakes', 'Change overdue'], {
    hint: 'N/A where the engine’s oil serves the transmission and there is no shaft.',
  }),
  brakeMoisture: {
    ...fluids.brakeMoisture,
    readings: ['Front', 'Rear'],
    hint: 'Tester in each reservoir. Not for silicone DOT 5.',
  },
  throttlePlay: measure('Throttle free play', 'mm', {
    plausible: [0, 30],
    pass: [2, 6],
    severity: 'minor',
    hint: 'At the grip’s flange, engine off. N/A with no cable.',
    notes: ['Too much slack', 'Changes with the steering'],
  }),
  clutchPlay: measure('Clutch lever free play', 'mm', {
    plausible: [0, 50],
    pass: [2, 30],
    maker: { gives: 'range', advisoryPast: 0 },
    severity: 'minor',
    hint: 'At the lever’s tip, unless the maker measures at the pivot. N/A with no cable.',
    notes: ['No play', 'Cable frayed', 'No adjustment left'],
    only: [has.manual],
  }),
  throttle: check(
    'Throttle at both steering locks',
    ['Sticks', 'Slow to return', 'Cable pulls at full lock'],
    { severity: 'safety', hint: 'Bars fully left, then right: it must snap shut.' },
  ),
  cutOuts: check(
    'Kill, stand and clutch switches',
    ['Kill switch dead', 'Stand switch bypassed', 'Starts in gear'],
    {
      severity: 'safety',
      hint: 'Each must stop the engine, or block a start in gear.',
      caution: 'Test seated, with the clutch and brake held.',
    },
  ),
  lamps: check(
    'Brake light and turn signals',
    ['No light from the lever', 'No light from the pedal', 'Signal out', 'Signals removed'],
    { hint: 'Try the lever, pedal and signals for a dead light.' },
  ),
  wiring: check(
    'Wiring and accessories',
    ['Unfused accessory', 'Chafed at the neck', 'Regulator plug burned'],
    { hint: 'Under the seat: look for tape, splices and burns.' },
  ),
  charging: measure('Charging voltage', 'V', {
    decimals: 2,
    plausible: [0, 20],
    pass: [13.5, 15],
    failOutside: [13, 15.5],
    hint: '12 V system, at the battery, engine warm, between 4,000 and 5,000 rpm.',
    notes: ['Undercharging', 'Overcharging', 'Falls as revs rise'],
    searchTerms: ['alternator', 'stator'],
  }),
  warningLamps: check(
    'Warning lights',
    [
      'Check-engine light stays on',
      'Oil light stays on',
      'ABS light stays on',
      'One never comes on',
    ],
    {
      severity: 'major',
      hint: 'Each must light, then go out. ABS does once rolling.',
      searchTerms: ['check engine', 'CEL'],
    },
  ),
  gears: check(
    'Gears under load',
    ['Jumps out of second', 'False neutrals', 'Neutral hard to find'],
    {
      severity: 'major',
      only: [has.steppedGears],
      hint: 'Pull firmly in each gear. None should jump out.',
    },
  ),
  clutch: check('Clutch', ['Slips in top gear', 'Drags', 'Grabs'], {
    hint: 'Accelerate in high gear. Racing revs mean it slips.',
    only: [has.manual],
  }),
  stability: check(
    'Straight-line stability',
    ['Pulls to one side', 'Bars shake when slowing', 'Weaves'],
    { severity: 'safety', hint: 'On a flat road, it should not pull, weave or shake.' },
  ),
  idleSpeed: measure('Idle speed, warm', 'rpm', {
    plausible: [200, 3500],
    pass: [500, 2400],
    maker: { gives: 'range', advisoryPast: 100 },
    severity: 'minor',
    hint: 'In neutral, choke off.',
    notes: ['Surges', 'Hangs high', 'Stalls'],
  }),
  freshLeaks: check(
    'Leaks after the ride',
    ['Oil dripping', 'Coolant dripping', 'Fork oil seeping', 'Fuel dripping'],
    { hint: 'Look below and at the fork. Pass if nothing drips.' },
  ),
});
