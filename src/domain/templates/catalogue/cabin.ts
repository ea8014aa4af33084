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
  }),
  hotVent: measure('Vent temperature, full heat', '°F', {
    plausible: [0, 200],
    pass: [110, null],
    failOutside: [90, null],
    validWhen: HEATER_WEATHER,
    hint: 'Center vent, after the drive, with the engine fully warm.',
    notes: ['Lukewarm', 'Smells of coolant'],
    only: [has.engine],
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
  cooling: check('Air conditioning, by hand', [
    'Blows warm',
    'Barely cool',
    'One side warmer',
    'Compressor noisy',
  ]),
  heating: check('Heater, by hand', ['Blows cold', 'Barely warm', 'One side colder']),
  belts: check('Seat belts', ['Frayed', 'Does not lock', 'Slow to retract'], {
    severity: 'safety',
  }),
  flood: check(
    'Flood damage',
    ['Silt under the carpet', 'Rusty seat rails', 'Water line on a belt', 'Musty smell'],
    {
      severity: 'major',
      hint: 'Draw each belt right out. Look under the carpet and in any spare well.',
    },
  ),
  wear: check(
    'Wear for the mileage',
    ['Pedals worn through', 'Steering wheel worn shiny', 'Seat bolster collapsed'],
    { severity: 'major' },
  ),
  seats: check('Seats and adjusters', ['Torn', 'Stained', 'Does not adjust', 'Does not heat'], {
    severity: 'minor',
  }),
  rearCompartment: check(
    'Rear compartment and its anchors',
    ['Anchor loose', 'Latch does not lock', 'Trim broken', 'No air to the rear'],
    { hint: 'Tug each anchor.', only: [has.vanBody] },
  ),
  windows: check('Windows and locks', ['Window slow', 'Window dead', 'Lock dead'], {
    severity: 'minor',
  }),
  airbags: check('Airbag covers', ['Cover reglued', 'Color differs', 'Seat seam resewn'], {
    severity: 'safety',
    hint: 'Wheel, dash, pillars and seat sides. N/A if none was fitted.',
    only: [has.modernEquipment],
  }),
  gauges: check('Gauges, horn and switches', [
    'Gauge dead',
    'Horn dead',
    'Switch broken',
    'Backlight out',
  ]),
  blower: check('Blower, vents and defrosters', [
    'One speed dead',
    'Air does not redirect',
    'Defroster dead',
  ]),
  screens: check(
    'Screen, audio and cameras',
    ['Touch dead in places', 'Speaker dead', 'Camera blank', 'Restarts by itself'],
    { severity: 'minor', only: [has.modernEquipment] },
  ),
  headliner: check(
    'Headliner and roof openings',
    ['Water stains', 'Sagging', 'Roof panel sticks', 'Smells of smoke'],
    { severity: 'minor', only: [has.fixedRoof] },
  ),
});
