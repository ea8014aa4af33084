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
      hint: 'Read the alert list before anything is used.',
      only: [has.highVoltage],
    },
  ),
  ready: check('Power-up', ['Needs several tries', 'Contactors chatter', 'Low-voltage warning'], {
    severity: 'major',
    only: [has.highVoltage],
  }),
  acPower: reference('AC charging power', 'kW', {
    decimals: 1,
    plausible: [0, 25],
    hint: 'From the car’s display, after five minutes. Put the supply’s rating in the note.',
    only: [has.chargePort],
  }),
  portPins: check('Charge port pins', ['Heat marks', 'Corroded', 'Bent', 'Insulator cracked'], {
    severity: 'major',
    hint: 'By eye and lamp only.',
    only: [has.chargePort],
  }),
  portLatch: check(
    'Port door and latch',
    ['Door sticks', 'Plug does not lock', 'Plug does not release'],
    { only: [has.chargePort] },
  ),
  acCharge: check('AC charging', ['Does not start', 'Stops early', 'Plug gets hot'], {
    severity: 'major',
    hint: 'Start a real charge now, and leave it running while you walk round.',
    only: [has.chargePort],
  }),
  dcCharge: check('DC fast charge', ['Does not start', 'Very slow', 'Blocked by the maker'], {
    severity: 'major',
    hint: 'If it was not tried, give that as the reason. N/A with no DC port.',
    only: [has.chargePort],
  }),
  cables: check('Charging cable and adapters', ['Missing', 'Sheath cut', 'Plug scorched'], {
    only: [has.chargePort],
  }),
  orangeCables: check(
    'High-voltage cables, by eye only',
    ['Chafed', 'Rodent damage', 'Taped repair', 'Clip broken'],
    { severity: 'safety', hint: 'Never touch, probe or unplug them.', only: [has.highVoltage] },
  ),
  dent: measure('Deepest dent in the pack case', 'mm', {
    plausible: [0, 100],
    pass: [null, 2],
    failOutside: [null, 10],
    maker: { gives: 'max', failPast: 0 },
    zeroIsNone: true,
    severity: 'major',
    hint: 'Straightedge on the case, not its shield. Enter 0 for none. Keep clear of a holed or leaking case.',
    notes: ['Road strike', 'Jacked on the pack'],
    only: [has.chargePort],
  }),
  packCase: check(
    'Battery pack case',
    ['Punctured', 'Leaking', 'Seam corroded', 'Silt or a water line'],
    { severity: 'safety', only: [has.chargePort] },
  ),
  liftPoints: check(
    'Lift points and shields',
    ['Lift point crushed', 'Shield torn', 'Shield missing'],
    { severity: 'minor', only: [has.chargePort] },
  ),
  fittings: check('Pack coolant fittings', ['Leaking', 'Dried coolant', 'Cracked by a strike'], {
    severity: 'major',
    only: [has.chargePort],
  }),
});
