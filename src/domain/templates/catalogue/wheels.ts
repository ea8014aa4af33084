import type { Comparison } from '../measureRules';
import {
  catalogue,
  check,
  figureOf,
  measure,
  PADS_BY_AXLE,
  percentOf,
  reference,
  strictly,
} from './authoring';
import { has } from './has';

/** Which of the placard's Front and Rear goes with LF, RF, LR and RR. */
const AXLE_OF_EACH_TIRE = [0, 0, 1, 1];

/** A tire fails at a quarter low, where a pressure warning must light. A cold day takes less. */
export function againstPlacard({
  placard = 'wheels.placardPressure',
  axles = AXLE_OF_EACH_TIRE,
  upTo = 130,
}: { placard?: string; axles?: number[]; upTo?: number | null } = {}): Comparison {
  return percentOf(figureOf(placard, axles), 'placard', {
    pass: [85, upTo],
    failOutside: strictly([75, null]),
  });
}

export const wheels = catalogue('wheels', {
  placardPressure: reference('Placard pressure', 'psi', {
    plausible: [10, 120],
    readings: ['Front', 'Rear'],
    hint: 'From the vehicle’s own label.',
  }),
  coldPressure: measure('Cold tire pressure', 'psi', {
    plausible: [0, 130],
    readings: ['LF', 'RF', 'LR', 'RR'],
    comparison: againstPlacard(),
    hint: 'With a gauge, before the drive.',
    notes: ['One tire low', 'All tires low', 'Overinflated'],
    searchTerms: ['TPMS', 'flat tire'],
  }),
  matching: check('Tire sizes and types', ['Mixed brands', 'Wrong size', 'Load rating too low'], {
    hint: 'Each tire’s size must agree with the door label.',
  }),
  sidewalls: check('Sidewalls', ['Bulge', 'Cut to the cords', 'Dry cracking'], {
    severity: 'safety',
    hint: 'Look at both sides of each tire for bulges or cuts.',
  }),
  rims: check(
    'Wheels, lug nuts and lock key',
    ['Curb damage', 'Bent rim', 'Lug nut missing', 'No lock key'],
    {
      hint: 'Look around each rim for bends and missing nuts.',
      searchTerms: ['rims', 'curb rash'],
    },
  ),
  padLining: measure('Thinnest pad lining', 'mm', {
    decimals: 1,
    plausible: [0, 20],
    ...PADS_BY_AXLE,
    pass: strictly([3, null]),
    failOutside: strictly([2, null]),
    severity: 'safety',
    hint: 'Lining alone, on the thinnest pad of each axle that has pads.',
    notes: ['Inner pad thinner', 'Wear indicator touching', 'Down to the metal'],
    only: [has.discs],
    searchTerms: ['warped rotors', 'squeal', 'brake pads'],
  }),
  brakeHoses: check(
    'Brake hoses and calipers',
    ['Hose cracked', 'Fluid leaking', 'Caliper seized'],
    {
      severity: 'safety',
      only: [has.discs],
      hint: 'Behind each wheel: look for cracks or wet spots.',
    },
  ),
  drumHoses: check('Brake hoses', ['Hose cracked', 'Hose bulges', 'Fluid leaking'], {
    severity: 'safety',
    hint: 'Behind each wheel: look for cracks or wet spots.',
    only: [has.noDiscs],
    variantOf: 'wheels.brakeHoses',
  }),
  pedal: check('Brake pedal', ['Sinks', 'Spongy', 'No power assist'], {
    severity: 'safety',
    hint: 'Press hard for ten seconds. It must not sink.',
    caution: 'Only while parked: a rusted line can burst.',
  }),
  parkingBrake: check('Parking brake', ['Does not hold', 'Long travel', 'Does not release'], {
    hint: 'Set it on a slope, in neutral. It must not roll.',
    searchTerms: ['e-brake', 'emergency brake'],
  }),
  sparePressure: measure('Spare tire pressure', 'psi', {
    plausible: [0, 130],
    pass: [24, null],
    failOutside: [15, null],
    maker: { gives: 'min', as: 'percent', advisoryPast: 20, failPast: 50 },
    severity: 'minor',
    hint: 'Cold. The maker’s figure is on the spare or the placard.',
    notes: ['Flat', 'Underinflated'],
    only: [has.spare],
    searchTerms: ['TPMS', 'flat tire', 'donut'],
  }),
  jack: check(
    'Jack and tools, or repair kit',
    ['Jack missing', 'Wrench missing', 'Sealant expired'],
    { severity: 'minor', hint: 'Look in the back for missing tools or old sealant.' },
  ),
  brakeHeat: measure('Brake temperature, left against right', 'Δ°F', {
    plausible: [0, 700],
    readings: ['Front', 'Rear'],
    pass: [null, 50],
    failOutside: [null, 150],
    hint: 'Infrared, as soon as you stop. Enter the difference across each axle.',
    notes: ['One brake drags', 'One brake does no work'],
    caution: 'Do not touch hot brakes.',
  }),
});
