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
  gaps: check('Panel gaps and alignment', [
    'Uneven side to side',
    'Panel sticks out',
    'Edges rubbing',
  ]),
  finish: check('Paint finish and color', ['Overspray', 'Color mismatch', 'Clear coat peeling'], {
    severity: 'minor',
  }),
  rust: check('Fender lips and door bottoms', ['Paint bubbling', 'Surface rust', 'Rusted through']),
  doors: check('Doors, hinges and latches', ['Door sags', 'Hinge bolts turned', 'Latch sticks']),
  hood: check('Hood and safety catch', ['Catch sticks', 'Struts weak', 'Hinge bolts turned']),
  glassDates: check(
    'Glass and light date codes',
    ['One light is newer', 'Side glass replaced', 'Aftermarket part'],
    { severity: 'minor', hint: 'A newer part on one corner points to crash repair.' },
  ),
  headlamps: check('Headlights, low and high beam', ['One out', 'Lens cloudy', 'Water inside']),
  signalLamps: check('Brake, tail and signal lights', ['Bulb out', 'Lens cracked', 'Flashes fast']),
  wipers: check('Wipers and washers', ['Blades streak', 'No spray', 'Wipers do not park'], {
    severity: 'minor',
  }),
  mirrors: check('Mirrors', ['Glass cracked', 'Does not adjust', 'Loose'], { severity: 'minor' }),
  bumpers: check('Bumpers and grille', ['Scuffed', 'Cracked', 'Mounts broken', 'Sits crooked'], {
    severity: 'minor',
  }),
  trunk: check(
    'Trunk or tailgate, and its floor',
    ['Floor rippled', 'Sealer not factory', 'Water in the well', 'Does not stay up'],
    { hint: 'Lift the carpet: a rear impact shows in the floor and its seams.', only: [has.trunk] },
  ),
  topOperation: check(
    'Top operation and latches',
    ['Stalls partway', 'Does not latch', 'Frame binds', 'Leaks fluid'],
    { hint: 'Open and close it fully.', only: [has.foldingTop] },
  ),
  topFabric: check(
    'Top fabric, seals and drains',
    ['Torn', 'Rear window coming loose', 'Seal leaks', 'Drain blocked'],
    { hint: 'Look along the folds.', only: [has.foldingTop] },
  ),
});
