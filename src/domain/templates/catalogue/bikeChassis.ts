import {
  catalogue,
  check,
  differenceFrom,
  measure,
  OWN_HIGHEST,
  PADS_BY_AXLE,
  reference,
  strictly,
} from './authoring';
import { has } from './has';
import { againstPlacard } from './wheels';

export const bikeChassis = catalogue('bikeChassis', {
  stops: check('Steering stops', ['Bent', 'Rewelded', 'Broken off'], {
    severity: 'major',
    hint: 'Tabs below the neck: bent ones point to a crash.',
  }),
  neck: check('Frame neck and welds', ['Paint cracked', 'Rippled', 'Rewelded', 'Dented'], {
    severity: 'safety',
    hint: 'Behind the fork: look for cracked paint or new welds.',
  }),
  subframe: check('Rear subframe', ['Tail sits crooked', 'Cracked', 'Cut short'], {
    severity: 'major',
    hint: 'From behind, the tail should line up with the tire.',
  }),
  scrapes: check(
    'Bar ends, levers and pegs',
    ['Scraped on the left', 'Scraped on the right', 'Lever bent', 'New on one side only'],
    { severity: 'minor', hint: 'Look at each tip. Scrapes point to a fall.' },
  ),
  cases: check('Engine cases', ['Ground down', 'Cracked', 'Filled or repainted'], {
    hint: 'Look low on both sides for scrapes or fresh paint.',
  }),
  fairings: check(
    'Fairings, tank and fenders',
    ['New panels on an old bike', 'Tabs broken', 'Tank dented', 'Colors differ'],
    { hint: 'Look for cracks, broken tabs and odd shades.' },
  ),
  trackUse: check(
    'Track use',
    ['Bolts drilled for safety wire', 'Tire edges balled', 'Race bodywork'],
    { hint: 'Pass if no drilled bolts or shredded tire edges.' },
  ),
  seat: check('Seat and its lock', ['Torn', 'Does not latch', 'Different key'], {
    severity: 'minor',
    hint: 'Take it off and latch it again. Look for tears.',
  }),
  stands: check('Stands and their springs', ['Spring weak', 'Bent', 'Pivot worn'], {
    hint: 'Each must snap up and stay up.',
  }),
  pressure: measure('Cold tire pressure', 'psi', {
    plausible: [0, 70],
    readings: ['Front', 'Rear'],
    comparison: againstPlacard({ axles: [0, 1] }),
    hint: 'With a gauge, before the ride.',
    notes: ['Underinflated', 'Overinflated'],
  }),
  profile: check(
    'Tire profile and fitment',
    ['Squared off', 'Cupped', 'Mounted backward', 'Plugged'],
    { hint: 'From behind, look for a flat center or plugs.' },
  ),
  rims: check('Rims and spokes', ['Rim dented', 'Cracked', 'Spokes loose', 'Runs out of true'], {
    severity: 'safety',
    hint: 'Spin each wheel. Look for wobble, dents, loose spokes.',
  }),
  wheelBearings: check(
    'Wheel bearings and axle nuts',
    ['Side play', 'Rumbles', 'Locking pin missing'],
    { severity: 'safety', hint: 'Rock each wheel sideways. It should not click.' },
  ),
  padLining: measure('Thinnest pad lining', 'mm', {
    decimals: 1,
    plausible: [0, 10],
    ...PADS_BY_AXLE,
    pass: [2, null],
    failOutside: strictly([1, null]),
    severity: 'safety',
    hint: 'Lining alone, on the thinnest pad of each wheel that has pads.',
    notes: ['Wear grooves gone', 'Worn unevenly', 'Down to the metal'],
    only: [has.discs],
  }),
  rotorThickness: measure('Rotor thickness', 'mm', {
    decimals: 2,
    plausible: [1, 10],
    readings: PADS_BY_AXLE.readings,
    rotorAxles: PADS_BY_AXLE.padAxles,
    maker: { gives: 'min', perReading: true, advisoryPast: -0.1, failPast: 0 },
    severity: 'safety',
    hint: 'Micrometer, at the thinnest swept spot. The maker’s minimum is stamped on the rotor.',
    notes: ['Lipped', 'Scored', 'Blued by heat'],
    only: [has.discs],
  }),
  drumWear: check(
    'Drum wear indicator',
    ['At the limit mark', 'No adjustment left', 'Pointer missing'],
    {
      severity: 'safety',
      hint: 'Brake held, the pointer must stop short of its mark.',
      only: [has.drums],
    },
  ),
  brakeFeel: check(
    'Brake lever and pedal',
    ['Lever reaches the grip', 'Spongy', 'Slow to release'],
    { severity: 'safety', hint: 'Hold each hard. It should stay firm, not sink.' },
  ),
  forkSag: reference('Fork sag with rider', 'mm', {
    plausible: [0, 150],
    hint: 'From fully extended, feet up.',
    caution: 'Have a helper hold the bike.',
  }),
  rearSag: reference('Rear sag with rider', 'mm', {
    plausible: [0, 160],
    hint: 'From fully extended, straight above the axle, feet up.',
    caution: 'Have a helper hold the bike.',
  }),
  forkSeals: check('Fork seals', ['Oil ring on a tube', 'Dripping', 'Oil on the brake'], {
    hint: 'Pump the fork. A ring of oil on a tube is a leak.',
  }),
  forkTubes: check('Fork tubes', ['Pitted', 'Twisted in the clamps', 'Bent or creased'], {
    severity: 'safety',
    hint: 'Sight along the shiny tubes for pits or bends.',
  }),
  headBearings: check('Steering head bearings', ['Notched at center', 'Knock', 'Too tight'], {
    severity: 'safety',
    hint: 'Front wheel raised, turn the bars. Feel for a notch.',
    caution: 'Have a helper hold the bike.',
  }),
  shock: check('Rear shock and linkage', ['Leaking', 'No damping', 'Play in the linkage'], {
    hint: 'Push the seat down. It should rise once, with no oil.',
  }),
  swingarm: check('Swingarm and pivot', ['Side play', 'Dented', 'Worn by the chain'], {
    severity: 'safety',
    hint: 'Push the rear wheel sideways. Feel for play.',
  }),
  chainSlack: measure('Chain slack', 'mm', {
    plausible: [0, 120],
    readings: ['Tightest', 'Loosest'],
    pass: [10, 70],
    failOutside: [5, 90],
    comparison: differenceFrom(OWN_HIGHEST, 'loosest point', { pass: [-15, null] }),
    maker: { gives: 'range', advisoryPast: 0, failPast: 20 },
    hint: 'Midway on the lower run, turning the wheel. Photograph the label.',
    notes: ['Too loose', 'Too tight', 'Tight spot'],
    only: [has.chain],
    caution: 'Engine off, and fingers clear of the sprocket.',
  }),
  finalDrive: check(
    'Chain, belt or shaft',
    ['Stiff or rusty links', 'Belt cracked', 'Drive housing leaks'],
    { hint: 'At the rear wheel: look for rust, cracks or leaks.' },
  ),
  sprockets: check('Sprockets or pulleys', ['Teeth hooked', 'Teeth missing', 'Worn on one side'], {
    hint: 'Look at the rear teeth. Hooked or sharp is worn.',
    only: [has.chainOrBelt],
  }),
  alignment: check(
    'Rear wheel alignment',
    ['Adjusters uneven', 'No adjustment left', 'Wheels out of line'],
    { only: [has.chainOrBelt], hint: 'The marks at both ends of the axle must agree.' },
  ),
});
