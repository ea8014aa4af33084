import { catalogue, check } from './authoring';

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
});
