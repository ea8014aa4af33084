import { catalogue, check, measure } from './authoring';

export const wheels = catalogue('wheels', {
  placardPressure: measure('Placard pressure', 'psi', {
    plausible: [10, 120],
    readings: ['Front', 'Rear'],
    hint: 'From the vehicle’s own label.',
  }),
  coldPressure: measure('Cold tire pressure', 'psi', {
    plausible: [0, 130],
    readings: ['LF', 'RF', 'LR', 'RR'],
    severity: 'minor',
    hint: 'Before the drive. Advise beyond 10% of the placard; fail at 25% low.',
    notes: ['One tire low', 'All low', 'Overinflated'],
  }),
  matching: check('Tires match in size and type', [
    'Mixed brands',
    'Wrong size',
    'Load rating too low',
  ]),
  sidewalls: check('Sidewalls', ['Bulge', 'Cut to the cords', 'Dry cracking'], {
    severity: 'safety',
  }),
  rims: check('Wheels, lug nuts and lock key', [
    'Curb damage',
    'Bent rim',
    'Lug nut missing',
    'No lock key',
  ]),
  padLining: measure('Thinnest pad lining', 'mm', {
    decimals: 1,
    plausible: [0, 20],
    hint: 'Lining alone. Only recorded: the Brakes screen scores pad life. N/A with drums all round.',
  }),
  brakeHoses: check(
    'Brake hoses and calipers',
    ['Hose cracked', 'Fluid leaking', 'Caliper seized'],
    { severity: 'safety' },
  ),
  pedal: check('Brake pedal holds firm', ['Sinks', 'Spongy', 'No assistance'], {
    severity: 'safety',
    hint: 'Press hard for ten seconds.',
  }),
  parkingBrake: check('Parking brake', ['Does not hold', 'Long travel', 'Does not release']),
  sparePressure: measure('Spare tire pressure', 'psi', {
    plausible: [0, 130],
    severity: 'minor',
    hint: 'Cold. Advise beyond 10% of the spare’s own label. N/A with no spare.',
    notes: ['Flat', 'Low'],
  }),
  jack: check(
    'Jack and tools, or repair kit',
    ['Jack missing', 'Wrench missing', 'Sealant expired'],
    { severity: 'minor' },
  ),
  brakeHeat: measure('Brake temperature, left against right', 'Δ°F', {
    plausible: [0, 700],
    pass: [null, 50],
    readings: ['Front', 'Rear'],
    hint: 'Infrared, as soon as you stop. Enter the difference across each axle.',
    notes: ['One brake drags', 'One brake does no work'],
  }),
});
