import { band, catalogue, check, measure, strictly, text } from './authoring';
import { cabin } from './cabin';
import { engine } from './engine';
import { has } from './has';
import { running } from './running';

export const classic = catalogue('classic', {
  stamping: text(
    'Number stamped in the body or frame',
    ['Restamped', 'Partly unreadable', 'Welds nearby'],
    {
      severity: 'major',
      hint: 'Copy it exactly and photograph it. A tag on a door moves with the door.',
    },
  ),
  engineCodes: text(
    'Engine casting and date codes',
    ['Dated after the car', 'Not the engine it is sold as'],
    { hint: 'Write the numbers that you read, not that they match.', only: [has.engine] },
  ),
  disagreeing: measure('Stampings that differ from the title', '', {
    plausible: [0, 10],
    failOutside: [null, 0],
    severity: 'major',
    hint: 'Count only those that you read yourself, and name them in the note.',
    notes: ['Door tag differs', 'Frame number differs', 'One number out of reach'],
  }),
  bodyTag: text(
    'Body, trim and paint codes',
    ['Color changed', 'Reproduction tag', 'Tag missing'],
    { severity: 'minor', hint: 'Copy the tag exactly and photograph it with its rivets.' },
  ),
  soldAs: check(
    'Advertised model against its codes',
    ['Tribute of a higher model', 'Transmission changed', 'Options added later'],
    { hint: 'Decode the tags. They must support what the ad says.' },
  ),
  odometerStatus: check(
    'Five-digit odometer',
    ['Has likely rolled over', 'Reset at restoration', 'Title says exempt'],
    {
      severity: 'minor',
      hint: 'Pass if dated papers prove it. N/A with six digits.',
    },
  ),
  restoration: check(
    'Restoration photos and invoices',
    ['None offered', 'No bare-metal photos', 'Cosmetic work only'],
    { severity: 'minor', hint: 'Ask for proof of metal work. N/A if unrestored.' },
  ),
  doorDrop: measure('Door drop at the latch', 'mm', {
    plausible: [0, 40],
    pass: [null, 3],
    readings: ['Left', 'Right'],
    hint: 'Front doors, just ajar, against the body line.',
    notes: ['Hinge pins worn', 'Hinge post flexes'],
  }),
  sightLines: check('Body sides', ['Ripples', 'Body line lost', 'Wheel wells differ'], {
    hint: 'Crouch at each corner. Look for wavy reflections.',
  }),
  filler: check(
    'Rocker panels and fender lips',
    ['Magnet does not hold', 'Filler cracking', 'Lip feels thick'],
    { severity: 'major', hint: 'On steel, a wrapped magnet falls off hidden filler.' },
  ),
  chrome: check(
    'Chrome, trim and badges',
    ['Pitted', 'Dented', 'Pieces missing', 'Wrong for the year'],
    { severity: 'minor', hint: 'Walk around. Look for pits, dents and missing pieces.' },
  ),
  seals: check(
    'Glass channels and weatherstrips',
    ['Dry-rotted', 'Rust under the trim', 'Glass delaminating'],
    { hint: 'Look around the glass for cracked rubber or rust.' },
  ),
  top: check('Convertible top or vinyl roof', ['Torn', 'Frame binds', 'Bubbles under the vinyl'], {
    oftenAbsent: true,
    hint: 'Look for tears or bubbles. N/A with a painted roof.',
  }),
  cowl: check(
    'Cowl and firewall',
    ['Leaks into a footwell', 'Rusted through', 'Smeared with sealer'],
    {
      severity: 'major',
      hint: 'Ask, then pour water in the vent. Look for drips inside.',
    },
  ),
  torqueBoxes: check(
    'Torque boxes and body mounts',
    ['Rusted through', 'Plated over', 'Mount collapsed'],
    { severity: 'safety', hint: 'At the floor’s four corners: look for holes or plates.' },
  ),
  springMounts: check(
    'Suspension towers and spring mounts',
    ['Cracked', 'Rewelded', 'Rusted through'],
    { severity: 'safety', hint: 'Where springs meet the body: look for cracks or rust.' },
  ),
  trunkDrops: check(
    'Trunk floor and drop-offs',
    ['Pinholes', 'Patched', 'Rusted at the tank flange'],
    { severity: 'major', only: [has.trunk], hint: 'Lift the mat. Look down each side for holes.' },
  ),
  patches: check('Patch panels', ['Lapped over rust', 'Riveted or glued', 'Only tacked'], {
    severity: 'major',
    hint: 'Pass if patches are fully welded. N/A with none.',
  }),
  fuelHoses: check(
    'Fuel hoses, pump and carburetor',
    ['Fuel seeping', 'Hose hard or cracked', 'Line near the exhaust'],
    {
      severity: 'safety',
      hint: 'Look and sniff along the hoses for cracks or fuel.',
      only: [has.engine],
      caution: 'Never start an engine that leaks fuel.',
    },
  ),
  tank: check('Fuel tank and filler', ['Stale fuel', 'Rust inside', 'Seeping', 'Straps corroded'], {
    only: [has.engine],
    hint: 'Look in with a flashlight for rust, below for seeps.',
    caution: 'Wear eye protection. No flame or spark.',
  }),
  ignition: check(
    'Distributor, coil and plug wires',
    ['Shaft has play', 'Wires cracked', 'Points burned'],
    { only: [has.sparkPlugs], hint: 'Follow the spark plug wires for cracks or burns.' },
  ),
  sixVoltResting: measure('Battery voltage at rest, 6 V', 'V', {
    decimals: 2,
    plausible: [0, 9],
    pass: [6.2, null],
    failOutside: strictly([6, null]),
    severity: 'minor',
    hint: 'Switched off for an hour or more. Leave out any minus sign.',
    notes: ['Slow crank', 'Corroded posts'],
    only: [has.sixVolts],
    variantOf: 'classic.twelveVoltResting',
  }),
  sixVoltCharging: measure('Charging voltage, 6 V', 'V', {
    decimals: 1,
    plausible: [0, 10],
    pass: [6.8, 7.8],
    failOutside: [6.3, 8.3],
    hint: 'At a fast idle: a generator gives little at a slow one.',
    notes: ['Undercharging', 'Overcharging', 'Regulator sticks'],
    only: [has.sixVolts],
    variantOf: 'classic.twelveVoltCharging',
    searchTerms: ['alternator', 'generator'],
  }),
  twelveVoltResting: {
    ...engine.restingVoltage,
    label: 'Battery voltage at rest, 12 V',
    hint: 'Switched off for an hour or more. Leave out any minus sign.',
    appliesTo: has.twelveVolts,
  },
  twelveVoltCranking: {
    ...running.crankingVoltage,
    label: 'Lowest voltage while cranking, 12 V',
    hint: 'Meter on minimum hold, at the battery’s posts.',
    appliesTo: has.twelveVolts,
  },
  twelveVoltCharging: {
    ...running.chargingVoltage,
    label: 'Charging voltage, 12 V',
    // A period regulator holds one voltage, where a modern one ranges by design.
    pass: band([13.5, 14.9]),
    failOutside: band([12.6, 15.5]),
    hint: 'At 2,000 rpm, with headlights and blower on.',
    appliesTo: has.twelveVolts,
  },
  electrics: text(
    'System voltage and ground',
    ['Converted to 12 V', 'Polarity changed', 'Converted to an alternator'],
    {
      severity: 'minor',
      hint: 'Such as “6 V, positive ground”. Find out before you connect anything.',
    },
  ),
  hoseAge: measure('Age of the rubber brake hoses', 'years', {
    plausible: [0, 100],
    pass: strictly([null, 10]),
    hint: 'The oldest, from its printed date or an invoice.',
    notes: ['No date found', 'Look original'],
  }),
  masterCylinder: check(
    'Master cylinder and brake circuits',
    ['Single circuit', 'Leaks down the firewall', 'Poor conversion'],
    {
      severity: 'safety',
      hint: 'Look for leaks below it. One circuit is an advisory.',
    },
  ),
  drums: check('Drums and wheel cylinders', ['Backing plate wet', 'Drags', 'Out of adjustment'], {
    severity: 'safety',
    hint: 'Look behind each drum. Wet streaks mean a leak.',
    only: [has.drums],
  }),
  agedTires: check(
    'Tire aging',
    ['Flat-spotted', 'Hard despite deep tread', 'Cracks between the treads'],
    {
      severity: 'safety',
      hint: 'Look between the treads for cracks, however deep.',
    },
  ),
  choke: check(
    'Choke and throttle linkage',
    ['Choke sticks', 'Throttle slow to return', 'Stumbles off idle'],
    { only: [has.sparkPlugs], hint: 'Press and release the gas. It must snap back.' },
  ),
  loom: check(
    'Wiring and fuses',
    ['Unfused circuit', 'Insulation crumbling', 'Twisted splices', 'Fuse bypassed'],
    { severity: 'safety', hint: 'Look under the dash for brittle or twisted wires.' },
  ),
  coldVent: {
    ...cabin.coldVent,
    hint: 'Center vent, after five minutes. N/A with no air conditioning.',
  },
  heaterCore: check(
    'Heater core and carpets',
    ['Coolant in a footwell', 'Heater bypassed', 'Damp carpet padding'],
    { only: [has.engine], hint: 'Feel the front carpets for sweet-smelling damp.' },
  ),
  belts: check('Seat belts and anchors', ['Frayed', 'Anchored to thin metal', 'Removed'], {
    severity: 'safety',
    hint: 'Tug each and look for frays. N/A if built with none.',
  }),
  walkingStop: check('Brakes at walking pace', ['Pulls hard', 'Grabs', 'Needs pumping'], {
    severity: 'safety',
    hint: 'Roll slowly and stop. It must not pull or grab.',
    caution: 'Do this before the road. Go no farther if it fails.',
  }),
});
