import { catalogue, check, differenceFrom, measure, ODOMETER, reference, text } from './authoring';
import { has } from './has';
import { wheels } from './wheels';

const AGAINST_ODOMETER = differenceFrom(ODOMETER, 'odometer', {
  pass: [null, 200],
  failOutside: [null, 1600],
});

export const imported = catalogue('import', {
  auctionOdometer: measure('Odometer on the auction sheet', 'km', {
    fixedUnit: true,
    plausible: [0, 999_999],
    comparison: AGAINST_ODOMETER,
    severity: 'major',
    hint: 'As written. A mark beside it means that the auction doubted it.',
    notes: ['Higher than the odometer', 'Marked as doubtful'],
  }),
  exportOdometer: measure('Odometer on the export certificate', 'km', {
    fixedUnit: true,
    plausible: [0, 999_999],
    comparison: AGAINST_ODOMETER,
    severity: 'major',
    hint: 'The highest of its dated readings.',
    notes: ['Higher than the odometer', 'Readings out of order'],
  }),
  entryAge: measure('Age at US entry', 'months', {
    plausible: [0, 1200],
    pass: [300, null],
    severity: 'major',
    hint: 'From the build month to the date on the entry papers. N/A outside the US.',
    notes: ['No exemption papers', 'Build month not proven'],
  }),
  chassisNumber: check(
    'Chassis number',
    ['Plate differs', 'Export certificate differs', 'Title differs'],
    {
      severity: 'major',
      hint: 'Firewall, plate, export paper and title must agree.',
    },
  ),
  stamping: check(
    'Firewall stamping and plate',
    ['Welds around the stamping', 'Stamping repainted', 'Plate rivets changed'],
    { severity: 'major', hint: 'Behind the engine: look for welds or new rivets.' },
  ),
  entryPapers: text(
    'Entry papers',
    ['No HS-7', 'No EPA 3520-1', 'No customs entry summary', 'Copies only'],
    { hint: 'List them, such as HS-7 and EPA 3520-1. Give no legal opinion.' },
  ),
  auctionGrade: text(
    'Auction grade',
    ['Repair history grade', 'Sheet looks altered', 'No sheet offered'],
    { hint: 'As written, such as 4 B, R or RA.' },
  ),
  titleOdometer: text(
    'Odometer on the title',
    ['Kilometers titled as miles', 'Higher than the odometer', 'Title says exempt'],
    {
      severity: 'major',
      hint: 'As printed, with its unit. It must follow on from the Japanese readings.',
    },
  ),
  engineCode: check('Engine code and build plate', ['Engine swapped', 'Number unreadable'], {
    severity: 'major',
    hint: 'The code on the block must agree with the plate.',
    only: [has.engine],
  }),
  beltAge: measure('Time since the timing belt was changed', 'months', {
    plausible: [0, 600],
    pass: [null, 108],
    failOutside: [null, 144],
    maker: { gives: 'max', as: 'percent', advisoryPast: -10, failPast: 0 },
    severity: 'major',
    hint: 'From an invoice or the sticker on the cover. N/A with a timing chain.',
    notes: ['Overdue', 'No proof of a change'],
    only: [has.engineAlone, has.modernEquipment],
    searchTerms: ['timing belt', 'timing chain'],
  }),
  turbo: check(
    'Turbo, oil feed and boost pipes',
    ['Oil in the pipes', 'Shaft has play', 'Vacuum hoses brittle'],
    {
      severity: 'major',
      oftenAbsent: true,
      hint: 'Cold, look for oil at the joints. N/A with no turbo.',
      only: [has.engine],
    },
  ),
  towers: check('Strut towers', ['Seams swollen with rust', 'Cracked', 'Filled and painted'], {
    severity: 'major',
    hint: 'Under the hood, over each wheel: look for rust.',
  }),
  clearance: reference('Lowest ground clearance', 'mm', {
    plausible: [20, 400],
    hint: 'Empty, on level ground. Note which part is lowest.',
  }),
  management: check(
    'Engine management and boost control',
    ['Unknown tune', 'Piggyback tuner installed', 'Boost raised on stock fueling'],
    { only: [has.engine], hint: 'Look for added boxes. Pass if stock or documented.' },
  ),
  suspension: check('Suspension changes', ['Coilovers seized', 'Springs cut', 'Extreme camber'], {
    hint: 'Look for cut springs. Pass if stock or well done.',
  }),
  cage: check(
    'Track or drift use',
    ['Roll cage holes', 'Differential welded', 'Hydraulic drift brake', 'Fender lips hammered'],
    { hint: 'Lift the carpet. Pass if no cage holes or race parts.' },
  ),
  addedWiring: check(
    'Added electronics',
    ['Turbo timer spliced in', 'Dead alarm or toll reader', 'Unfused gauges'],
    { hint: 'Look under the dash for splices with no fuse.' },
  ),
  selfDiagnosis: text(
    'Maker’s self-diagnosis',
    ['Fault code stored', 'Warning light removed', 'Does not enter the test'],
    {
      hint: 'Many have no OBD-II. Write the method and the codes that it flashed.',
      caution: 'Ask before you bridge any pins, and remove the bridge after.',
    },
  ),
  auctionMap: check(
    'Body against the auction map',
    ['New damage', 'Marked damage since repaired', 'Replaced panel not marked'],
    { hint: 'Look for damage that the sheet omits. No sheet? N/A.' },
  ),
  beam: check(
    'Headlight beam pattern',
    ['Kicks up toward oncoming traffic', 'Masked with tape', 'No clear cutoff'],
    { hint: 'Low beam, on a wall: it must not rise to the left.' },
  ),
  aero: check(
    'Body kit, seals and model-only trim',
    ['Replica parts', 'Sun-cracked', 'Pieces missing'],
    { severity: 'minor', hint: 'Walk around. Look for cracks and missing pieces.' },
  ),
  placardPressure: {
    ...wheels.placardPressure,
    hint: 'From the door label. If it gives kgf/cm², multiply by 14.2 for psi or by 98 for kPa.',
  },
  fitment: check(
    'Wheel fitment and spacers',
    ['Rubs the fender', 'Slip-on spacers', 'Too little thread'],
    { severity: 'major', hint: 'Look inside each fender for rub marks and spacers.' },
  ),
  tireMarkings: check(
    'Tire approval markings',
    ['No DOT mark', 'Home-market winter tires', 'Stretched on the rim'],
    { hint: 'Each sidewall must have a DOT mark.' },
  ),
  sills: check(
    'Rockers, jack points and wheel wells',
    ['Rocker crushed', 'Rusted through', 'Body filler'],
    { severity: 'major', hint: 'Look low along each side for rust or crushed seams.' },
  ),
  cluster: check(
    'Instrument cluster',
    [
      'Aftermarket cluster',
      'Converted to miles',
      'Kilometers advertised as miles',
      'Screws disturbed',
    ],
    { severity: 'major', hint: 'Look for scratched screws or a replaced dial.' },
  ),
  boost: measure('Peak boost', 'psi', {
    decimals: 1,
    plausible: [0, 70],
    pass: [2, null],
    maker: { gives: 'target', as: 'percent', advisoryPast: 30, advisoryOver: 25 },
    hint: 'Warm, full throttle, middle gear. Multiply bar by 14.5 for psi or by 100 for kPa. N/A with no turbo.',
    notes: ['Above stock', 'Spikes', 'Slow to build'],
    only: [has.engine],
    caution: 'Keep to legal speeds, and have a passenger read the gauge.',
  }),
  allWheelDrive: check(
    'All-wheel drive',
    ['Warning light on', 'No drive to one axle', 'Removed but not declared'],
    {
      severity: 'major',
      hint: 'In a slow circle, pass if no warning and no binding.',
      only: [has.allWheelDrive],
      searchTerms: ['AWD', '4WD', '4x4'],
    },
  ),
  rearSteering: check(
    'Rear steering',
    ['Warning light on', 'Rear wanders', 'Lock bar not declared'],
    { severity: 'major', hint: 'The rear should not wander. N/A if built without it.' },
  ),
});
