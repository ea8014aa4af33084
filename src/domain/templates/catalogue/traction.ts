import {
  catalogue,
  check,
  figureOf,
  measure,
  outside,
  reference,
  text,
  ungraded,
} from './authoring';
import { has } from './has';

/** High-voltage figures come from a display or a tool. No item has anyone touch an orange cable. */
export const traction = catalogue('traction', {
  charge: reference('State of charge', '%', {
    plausible: [0, 100],
    hint: 'From the dash, on arrival.',
    only: [has.chargePort],
  }),
  range: reference('Displayed electric range', 'mi', {
    plausible: [0, 900],
    hint: 'At that charge, with the climate off. It follows recent driving and is no measure of health.',
    only: [has.chargePort],
  }),
  ratedRange: reference('Rated electric range when new', 'mi', {
    plausible: [5, 900],
    hint: 'The published figure for this trim and wheel size.',
    only: [has.chargePort],
  }),
  health: measure('Battery state of health', '%', {
    plausible: [0, 110],
    pass: [80, null],
    failOutside: [70, null],
    severity: 'major',
    hint: 'From the car’s own test or a scan tool. Photograph it. With no reading, skip it and say why.',
    notes: ['Low for its age', 'May qualify for warranty'],
    only: [has.chargePort],
    caution: 'Ask first: some tests drain the pack for hours.',
  }),
  cellSpread: measure('Highest minus lowest cell', 'mV', {
    plausible: [0, 2000],
    pass: [null, 40],
    failOutside: [null, 100],
    validWhen: [
      ungraded(
        'Too full or too empty to compare cells',
        outside(figureOf('traction.charge'), [30, 90]),
      ),
    ],
    severity: 'major',
    hint: 'From a diagnostic tool, at rest, at a middling charge.',
    notes: ['One weak cell group', 'Widens under load'],
    only: [has.chargePort],
  }),
  healthMethod: text('How battery health was read', ['Seller’s figure only', 'Recently reset'], {
    severity: 'minor',
    hint: 'Name the tool, app or menu.',
    only: [has.chargePort],
  }),
  alerts: check(
    'Battery and drive status',
    ['Isolation fault', 'Power reduced', 'Charge level limited', 'Alert in the history'],
    {
      severity: 'major',
      hint: 'Read the dash’s alert list first. Pass if it is empty.',
      only: [has.highVoltage],
    },
  ),
  ready: check('Power-up', ['Needs several tries', 'Contactors chatter', 'Low-voltage warning'], {
    severity: 'major',
    only: [has.highVoltage],
    hint: 'Switch on. It should be ready on the first try.',
  }),
  acPower: reference('AC charging power', 'kW', {
    decimals: 1,
    plausible: [0, 25],
    hint: 'From the car’s display, after five minutes. Put the supply’s rating in the note.',
    only: [has.chargePort],
  }),
  portPins: check('Charge port pins', ['Heat marks', 'Corroded', 'Bent', 'Insulator cracked'], {
    severity: 'major',
    hint: 'Look in with a flashlight for burned or bent pins.',
    only: [has.chargePort],
    caution: 'Put nothing into the port.',
  }),
  portLatch: check(
    'Port door and latch',
    ['Door sticks', 'Plug does not lock', 'Plug does not release'],
    { only: [has.chargePort], hint: 'Plug in and out. It should lock, then let go.' },
  ),
  acCharge: check('AC charging', ['Does not start', 'Stops early', 'Plug gets hot'], {
    severity: 'major',
    hint: 'Plug in while you walk around. It should not stop.',
    only: [has.chargePort],
    caution: 'Look at the pack and cord first. Never charge if either is damaged.',
  }),
  dcCharge: check('DC fast charge', ['Does not start', 'Very slow', 'Blocked by the maker'], {
    severity: 'major',
    hint: 'It should start at a fast charger. No DC port? N/A.',
    only: [has.chargePort],
  }),
  cables: check('Charging cable and adapters', ['Missing', 'Sheath cut', 'Plug scorched'], {
    only: [has.chargePort],
    hint: 'Look along the cord for cuts and scorched plugs.',
  }),
  orangeCables: check(
    'High-voltage cables, by eye only',
    ['Chafed', 'Rodent damage', 'Taped repair', 'Clip broken'],
    {
      severity: 'safety',
      hint: 'Look at the orange cables for chafing or tape.',
      only: [has.highVoltage],
      caution: 'Never touch, probe or unplug anything orange.',
    },
  ),
  dent: measure('Deepest dent in the pack case', 'mm', {
    plausible: [0, 100],
    pass: [null, 2],
    failOutside: [null, 10],
    maker: { gives: 'max', failPast: 0 },
    zeroIsNone: true,
    severity: 'major',
    hint: 'Straightedge on the case, not its shield. Enter 0 for none.',
    notes: ['Road strike', 'Jacked on the pack'],
    only: [has.chargePort],
    caution: 'Keep clear of a holed, leaking or hissing pack.',
  }),
  packCase: check(
    'Battery pack case',
    ['Punctured', 'Leaking', 'Seam corroded', 'Silt or a water line'],
    {
      severity: 'safety',
      only: [has.chargePort],
      hint: 'The big case under the floor: look for holes, leaks.',
      caution:
        'Never charge or drive a damaged pack. If it hisses, smokes or smells sweet, get far away and call 911.',
    },
  ),
  liftPoints: check(
    'Lift points and shields',
    ['Lift point crushed', 'Shield torn', 'Shield missing'],
    {
      severity: 'minor',
      only: [has.chargePort],
      hint: 'Below the doors: look for crushed pads, torn covers.',
    },
  ),
  fittings: check('Pack coolant fittings', ['Leaking', 'Dried coolant', 'Cracked by a strike'], {
    severity: 'major',
    only: [has.chargePort],
    hint: 'Where hoses meet the pack: look for drips or crust.',
  }),
});
