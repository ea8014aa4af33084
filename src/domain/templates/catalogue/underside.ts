import { catalogue, check, measure } from './authoring';
import { has } from './has';

export const underside = catalogue('underside', {
  rails: check('Frame rails', ['Kinked', 'Rewelded', 'Rusted through', 'Fresh undercoating'], {
    severity: 'safety',
  }),
  rockers: check(
    'Rockers and pinch welds',
    ['Clamp marks', 'Crushed by a jack', 'Rusted through'],
    { severity: 'major' },
  ),
  floor: check('Floor pans', ['Surface rust', 'Rusted through', 'Patched'], { severity: 'major' }),
  joints: check('Ball joints and tie rods', ['Excess play', 'Boot torn', 'Bent'], {
    severity: 'safety',
  }),
  dampers: check('Springs, shocks and struts', [
    'Leaking',
    'Spring broken',
    'Sits low on one side',
  ]),
  lines: check('Brake and fuel lines', ['Corroded', 'Leaking', 'Chafing'], {
    severity: 'safety',
    only: [has.engine],
  }),
  brakeLines: check('Brake lines', ['Corroded', 'Leaking', 'Chafing'], {
    severity: 'safety',
    only: [has.noEngine],
  }),
  exhaust: check('Exhaust and hangers', ['Exhaust leak', 'Hanger broken', 'Heavy rust'], {
    only: [has.engine],
  }),
  converter: check('Catalytic converter', ['Missing', 'Rattles', 'Aftermarket part'], {
    severity: 'major',
    only: [has.engine, has.modernEquipment],
  }),
  subframes: check(
    'Subframes and their mounts',
    ['Heavy rust', 'Bent', 'Bolts disturbed', 'Mount split'],
    { severity: 'major' },
  ),
  bushings: check('Control arms, bushings and links', ['Bushing split', 'Link loose', 'Arm bent']),
  boots: check('Axle and steering boots', ['Boot split', 'Throwing grease', 'Fluid in a boot']),
  leaks: check(
    'Engine and transmission seals',
    ['Oil pan leaking', 'Rear main leaking', 'Transmission leaking', 'Freshly washed'],
    { only: [has.engine] },
  ),
  coating: check(
    'Undercoating',
    ['Fresh coat over rust', 'Soft metal underneath', 'Scale painted over'],
    { severity: 'major', hint: 'Press and tap wherever it looks newer than the rest.' },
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
    { severity: 'major' },
  ),
  driveshafts: check(
    'Driveshafts and universal joints',
    ['Play in a joint', 'Rust at a bearing cap', 'Center bearing split'],
    { only: [has.engine, has.drivenRear] },
  ),
  axles: check(
    'Differentials and axle seals',
    ['Pinion seal wet', 'Oil on a backing plate', 'Heavy backlash'],
    { only: [has.engine, has.drivenRear] },
  ),
});
