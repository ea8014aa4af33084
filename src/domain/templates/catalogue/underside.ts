import { catalogue, check, measure } from './authoring';

export const underside = catalogue('underside', {
  rails: check('Frame rails', ['Kinked', 'Rewelded', 'Rusted through', 'Fresh undercoating'], {
    severity: 'safety',
  }),
  rockers: check(
    'Rockers and pinch welds',
    ['Clamp marks', 'Crushed by a jack', 'Rusted through'],
    { severity: 'major' },
  ),
  floor: check('Floor pans', ['Surface rust', 'Holed', 'Patched'], { severity: 'major' }),
  joints: check('Ball joints and tie rods', ['Play', 'Boot torn', 'Bent'], { severity: 'safety' }),
  dampers: check('Springs and dampers', ['Leaking', 'Spring broken', 'Sits low on one side']),
  lines: check('Brake and fuel lines', ['Corroded', 'Wet', 'Chafing'], { severity: 'safety' }),
  exhaust: check('Exhaust and hangers', ['Blowing', 'Hanger broken', 'Heavy rust']),
  converter: check('Catalytic converter present', ['Removed', 'Rattles', 'Aftermarket'], {
    severity: 'major',
  }),
  subframes: check(
    'Subframes and their mounts',
    ['Heavy rust', 'Bent', 'Bolts disturbed', 'Mount split'],
    { severity: 'major' },
  ),
  bushings: check('Control arms, bushings and links', ['Bushing split', 'Link loose', 'Arm bent']),
  boots: check('Axle and steering rack boots', ['Boot split', 'Throwing grease', 'Rack leaking']),
  leaks: check('Engine and transmission dry underneath', [
    'Oil pan wet',
    'Rear main seal',
    'Transmission wet',
    'Freshly washed',
  ]),
  coating: check(
    'No fresh coating over rust',
    ['Fresh undercoating', 'Soft under the coating', 'Scale painted over'],
    { severity: 'major', hint: 'Press and tap wherever it looks newer than the rest.' },
  ),
  steeringBoxPlay: measure('Steering free play at the rim', 'in', {
    decimals: 1,
    plausible: [0, 10],
    failOutside: [null, 2],
    severity: 'safety',
    hint: 'With any assistance on, before the road wheels move.',
    notes: ['Box worn', 'Coupling worn', 'Wanders'],
  }),
  steeringBox: check(
    'Steering gear and linkage',
    ['Leaking', 'Loose on the frame', 'Idler or pitman arm worn'],
    { severity: 'major' },
  ),
  driveshafts: check('Driveshafts and universal joints', [
    'Play in a joint',
    'Rust at a bearing cap',
    'Center bearing split',
  ]),
  axles: check('Differentials and axle seals', [
    'Pinion seal wet',
    'Oil on a backing plate',
    'Heavy backlash',
  ]),
});
