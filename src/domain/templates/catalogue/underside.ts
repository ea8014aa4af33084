import { catalogue, check, measure } from './authoring';
import { has } from './has';

export const underside = catalogue('underside', {
  rails: check('Frame rails', ['Kinked', 'Rewelded', 'Rusted through', 'Fresh undercoating'], {
    severity: 'safety',
    hint: 'The two long beams: look for kinks, welds or holes.',
  }),
  rockers: check(
    'Rockers and pinch welds',
    ['Clamp marks', 'Crushed by a jack', 'Rusted through'],
    { severity: 'major', hint: 'Below the doors: look for rust or crushed seams.' },
  ),
  floor: check('Floor pans', ['Surface rust', 'Rusted through', 'Patched'], {
    severity: 'major',
    hint: 'Shine a light under the seats for holes or patches.',
  }),
  joints: check('Ball joints and tie rods', ['Excess play', 'Boot torn', 'Bent'], {
    severity: 'safety',
    hint: 'Rock each front tire. A clunk means a worn joint.',
  }),
  dampers: check(
    'Springs, shocks and struts',
    ['Leaking', 'Spring broken', 'Sits low on one side'],
    {
      hint: 'Behind each wheel: look for oil or a broken spring.',
      searchTerms: ['shocks', 'struts', 'suspension'],
    },
  ),
  lines: check('Brake and fuel lines', ['Corroded', 'Leaking', 'Chafing'], {
    severity: 'safety',
    only: [has.engine],
    hint: 'Follow the thin pipes. Look for flaking or wet spots.',
  }),
  brakeLines: check('Brake lines', ['Corroded', 'Leaking', 'Chafing'], {
    severity: 'safety',
    only: [has.noEngine],
    variantOf: 'underside.lines',
    hint: 'Follow the thin pipes. Look for flaking or wet spots.',
  }),
  exhaust: check('Exhaust and hangers', ['Exhaust leak', 'Hanger broken', 'Heavy rust'], {
    only: [has.engine],
    hint: 'Follow the cold pipe. Black soot marks a leak.',
    searchTerms: ['muffler', 'tailpipe'],
  }),
  converter: check('Catalytic converter', ['Missing', 'Rattles', 'Aftermarket part'], {
    severity: 'major',
    only: [has.engine, has.modernEquipment],
    hint: 'A can in the front exhaust. Look for cuts or welds.',
    searchTerms: ['cat', 'smog'],
  }),
  subframes: check(
    'Subframes and their mounts',
    ['Heavy rust', 'Bent', 'Bolts disturbed', 'Mount split'],
    { severity: 'major', hint: 'The cradles between the wheels: look for rust, bends.' },
  ),
  bushings: check('Control arms, bushings and links', ['Bushing split', 'Link loose', 'Arm bent'], {
    hint: 'Arms behind the wheels: look for split rubber.',
    searchTerms: ['sway bar'],
  }),
  boots: check('Axle and steering boots', ['Boot split', 'Throwing grease', 'Fluid in a boot'], {
    hint: 'Ribbed rubber behind the wheels: look for splits.',
    searchTerms: ['CV boots', 'CV joints', 'CV axles'],
    only: [has.modernEquipment],
  }),
  leaks: check(
    'Engine and transmission seals',
    ['Oil pan leaking', 'Rear main leaking', 'Transmission leaking', 'Freshly washed'],
    {
      only: [has.engine],
      hint: 'Look up at the engine for wet oil or hanging drops.',
      searchTerms: ['oil leaks'],
    },
  ),
  coating: check(
    'Undercoating',
    ['Fresh coat over rust', 'Soft metal underneath', 'Scale painted over'],
    { severity: 'major', hint: 'Tap where it looks new. Soft spots hide rust.' },
  ),
  steeringBoxPlay: measure('Steering free play at the rim', 'in', {
    decimals: 1,
    plausible: [0, 10],
    failOutside: [null, 2],
    severity: 'safety',
    hint: 'With any assistance on, before the road wheels move.',
    notes: ['Steering box worn', 'Coupling worn', 'Wanders'],
  }),
  steeringBox: check(
    'Steering gear and linkage',
    ['Leaking', 'Loose on the frame', 'Idler or pitman arm worn'],
    { severity: 'major', hint: 'As a helper rocks the wheel, look for slack or leaks.' },
  ),
  driveshafts: check(
    'Driveshafts and universal joints',
    ['Play in a joint', 'Rust at a bearing cap', 'Center bearing split'],
    {
      only: [has.engine, has.drivenRear],
      hint: 'Twist the long shaft by hand. A clunk means wear.',
    },
  ),
  axles: check(
    'Differentials and axle seals',
    ['Pinion seal wet', 'Oil on a backing plate', 'Heavy backlash'],
    {
      only: [has.engine, has.drivenRear],
      hint: 'Look for wet oil at each axle’s center and ends.',
    },
  ),
});
