import { AIR, catalogue, check, differenceFrom, measure, outside, ungraded } from './authoring';
import { has } from './has';

export const HEATER_WEATHER = [
  ungraded('Too cold a day to judge the heater', outside(AIR, [10, null])),
  ungraded('Too hot a day to judge the heater', outside(AIR, [null, 85])),
];

export const cabin = catalogue('cabin', {
  coldVent: measure('Vent temperature, full cold', '°F', {
    plausible: [20, 140],
    pass: [null, 70],
    comparison: differenceFrom(AIR, 'air', { pass: [null, -15], failOutside: [null, -8] }),
    validWhen: [ungraded('Too cold to test the A/C', outside(AIR, [65, null]))],
    hint: 'Center vent, recirculating, after five minutes.',
    notes: ['Compressor does not engage', 'Slow to cool'],
    sameFaultAs: 'cabin.cooling',
    searchTerms: ['A/C', 'air conditioning', 'air conditioner', 'freon'],
  }),
  hotVent: measure('Vent temperature, full heat', '°F', {
    plausible: [0, 200],
    pass: [110, null],
    failOutside: [90, null],
    validWhen: HEATER_WEATHER,
    hint: 'Center vent, after the drive, with the engine fully warm.',
    notes: ['Lukewarm', 'Smells of coolant'],
    sameFaultAs: 'cabin.heating',
    only: [has.engine],
    searchTerms: ['heater'],
  }),
  steeringPlay: measure('Steering free play', 'in', {
    decimals: 1,
    plausible: [0, 10],
    pass: [null, 1],
    failOutside: [null, 2],
    severity: 'safety',
    hint: 'At the rim, with assistance on, before the road wheels move.',
    notes: ['Knocks', 'Wanders'],
  }),
  cooling: check(
    'Air conditioning, by hand',
    ['Blows warm', 'Barely cool', 'One side warmer', 'Compressor noisy'],
    {
      hint: 'On full cold, every vent should soon feel cold.',
      searchTerms: ['A/C', 'air conditioning', 'air conditioner', 'freon'],
    },
  ),
  heating: check('Heater, by hand', ['Blows cold', 'Barely warm', 'One side colder'], {
    hint: 'On full heat, warmed up, both sides should feel hot.',
    searchTerms: ['heater'],
  }),
  belts: check('Seat belts', ['Frayed', 'Does not lock', 'Slow to retract'], {
    severity: 'safety',
    hint: 'Pull each out to look for frays. A yank must lock it.',
    searchTerms: ['seatbelts'],
  }),
  flood: check(
    'Flood damage',
    ['Silt under the carpet', 'Rusty seat rails', 'Water line on a belt', 'Musty smell'],
    {
      severity: 'major',
      hint: 'Lift the carpet. Pass if no silt, rust or mildew.',
      searchTerms: ['water damage', 'mold'],
    },
  ),
  wear: check(
    'Wear for the mileage',
    ['Pedals worn through', 'Steering wheel worn shiny', 'Seat bolster collapsed'],
    { severity: 'major', hint: 'Worn pedals and seat at low mileage are a bad sign.' },
  ),
  seats: check('Seats and adjusters', ['Torn', 'Stained', 'Does not adjust', 'Does not heat'], {
    severity: 'minor',
    hint: 'Try every adjuster and switch. Look for tears.',
    searchTerms: ['heated seats'],
  }),
  rearCompartment: check(
    'Rear compartment and its anchors',
    ['Anchor loose', 'Latch does not lock', 'Trim broken', 'No air to the rear'],
    { hint: 'Tug anchors and any seats for play. Try any vents.', only: [has.vanBody] },
  ),
  windows: check('Windows and locks', ['Window slow', 'Window dead', 'Lock dead'], {
    severity: 'minor',
    hint: 'Try each one from its own door. None should stick.',
  }),
  airbags: check('Airbag covers', ['Cover reglued', 'Color differs', 'Seat seam resewn'], {
    severity: 'safety',
    hint: 'Look for glue or an odd color on the wheel and dash.',
    only: [has.modernEquipment],
  }),
  gauges: check(
    'Gauges, horn and switches',
    ['Gauge dead', 'Horn dead', 'Switch broken', 'Backlight out'],
    { hint: 'Sound the horn and try each switch for a dead one.' },
  ),
  blower: check(
    'Blower, vents and defrosters',
    ['One speed dead', 'Air does not redirect', 'Defroster dead'],
    { hint: 'Try each speed and outlet. Feel for weak or no air.' },
  ),
  screens: check(
    'Screen, audio and cameras',
    ['Touch dead in places', 'Speaker dead', 'Camera blank', 'Restarts by itself'],
    {
      severity: 'minor',
      only: [has.modernEquipment],
      hint: 'Play audio and select Reverse. Look for dead spots.',
      searchTerms: ['radio', 'stereo', 'CarPlay', 'backup camera'],
    },
  ),
  headliner: check(
    'Headliner and roof openings',
    ['Water stains', 'Sagging', 'Roof panel sticks', 'Smells of smoke'],
    {
      severity: 'minor',
      only: [has.fixedRoof],
      hint: 'Look overhead for water stains. Open whatever opens.',
      searchTerms: ['sunroof', 'moonroof'],
    },
  ),
});
