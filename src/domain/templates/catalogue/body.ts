import { catalogue, check, measure } from './authoring';
import { has } from './has';

export const body = catalogue('body', {
  windshieldDamage: measure('Largest windshield chip or crack', 'mm', {
    plausible: [0, 2000],
    pass: [null, 3],
    failOutside: [null, 150],
    zeroIsNone: true,
    hint: 'Across its longest side. Enter 0 for none.',
    notes: ['In the driver’s view', 'Spreading', 'Repaired before'],
  }),
  gaps: check(
    'Panel gaps and alignment',
    ['Uneven side to side', 'Panel sticks out', 'Edges rubbing'],
    { hint: 'Walk around. Gaps should be even, left and right.' },
  ),
  finish: check('Paint finish and color', ['Overspray', 'Color mismatch', 'Clear coat peeling'], {
    severity: 'minor',
    hint: 'In daylight, look for odd shades and paint on trim.',
  }),
  rust: check(
    'Fender lips and door bottoms',
    ['Paint bubbling', 'Surface rust', 'Rusted through'],
    { hint: 'Look along the lower edges for bubbles or rust.' },
  ),
  doors: check('Doors, hinges and latches', ['Door sags', 'Hinge bolts turned', 'Latch sticks'], {
    hint: 'Open and lift each door. It should not sag or stick.',
  }),
  hood: check('Hood and safety catch', ['Catch sticks', 'Struts weak', 'Hinge bolts turned'], {
    hint: 'Pull the release. The second catch must still hold.',
  }),
  glassDates: check(
    'Glass and light date codes',
    ['One light is newer', 'Side glass replaced', 'Aftermarket part'],
    { severity: 'minor', hint: 'Read the corner stamps. A newer one hints at a crash.' },
  ),
  headlamps: check('Headlights, low and high beam', ['One out', 'Lens cloudy', 'Water inside'], {
    hint: 'Try both beams. Look for dim, cloudy or wet lenses.',
  }),
  signalLamps: check(
    'Brake, tail and signal lights',
    ['Bulb out', 'Lens cracked', 'Flashes fast'],
    { hint: 'Have a helper watch for a dead one as you try each.' },
  ),
  wipers: check('Wipers and washers', ['Blades streak', 'No spray', 'Wipers do not park'], {
    severity: 'minor',
    hint: 'Spray and wipe. Look for streaks or a weak jet.',
  }),
  mirrors: check('Mirrors', ['Glass cracked', 'Does not adjust', 'Loose'], {
    severity: 'minor',
    hint: 'Adjust each one. Look for cracks and loose mounts.',
  }),
  bumpers: check('Bumpers and grille', ['Scuffed', 'Cracked', 'Mounts broken', 'Sits crooked'], {
    severity: 'minor',
    hint: 'Push on each corner. Look for cracks or movement.',
  }),
  trunk: check(
    'Trunk or tailgate, and its floor',
    ['Floor rippled', 'Sealer not factory', 'Water in the well', 'Does not stay up'],
    { hint: 'Lift the carpet. Ripples point to a rear crash.', only: [has.trunk] },
  ),
  topOperation: check(
    'Top operation and latches',
    ['Stalls partway', 'Does not latch', 'Frame binds', 'Leaks fluid'],
    {
      hint: 'Open and close it fully. It should not stall or bind.',
      only: [has.foldingTop],
      searchTerms: ['convertible', 'soft top'],
    },
  ),
  topFabric: check(
    'Top fabric, seals and drains',
    ['Torn', 'Rear window coming loose', 'Seal leaks', 'Drain blocked'],
    {
      hint: 'Look for tears at the folds and damp carpet below.',
      only: [has.foldingTop],
      searchTerms: ['convertible', 'soft top'],
    },
  ),
});
