import fc from 'fast-check';
import { reportWith, smallTemplate } from '../../../../test/drafts';
import { setPad, setPadNotVisible, setRotor } from '../../inspection/brakeEdits';
import type { Edit } from '../../inspection/edits';
import { chooseFlagSeverity } from '../../inspection/findingEdits';
import { section, startingTemplate } from '../../templates/starting/assemble';
import { isPadPercent, ROTOR_STATES } from './brakeEntry';

const leftFront = (...edits: Edit[]) => reportWith(edits).brakes[0]!;

describe('a brake corner', () => {
  it.each([
    [0, 'safety'],
    [10, 'safety'],
    [11, 'moderate'],
    [24, 'moderate'],
    [25, undefined],
    [100, undefined],
    [null, undefined],
  ])('with a pad of %p is %p', (padPct, severity) => {
    expect(leftFront(setPad('lf', padPct)).finding?.severity).toBe(severity);
  });

  it('takes only whole percentages', () => {
    expect([-1, 0, 24.6, 100, 101].filter(isPadPercent)).toEqual([0, 100]);
  });

  it('costs the worse of its pad and its rotor, once, at the weight of the Brakes role', () => {
    const template = startingTemplate('sedan', 'Renamed', [section('Stopping', 'brakes', 1.5, [])]);
    const rotorPenalty = { good: 0, lightWear: 0, grooved: 2, lipped: 2, replace: 5 };
    fc.assert(
      fc.property(fc.nat(100), fc.constantFrom(...ROTOR_STATES), (padPct, rotor) => {
        const padPenalty = padPct <= 10 ? 20 : padPct < 25 ? 5 : 0;
        const { pointsOff } = reportWith([setPad('rf', padPct), setRotor('rf', rotor)], template);
        expect(pointsOff).toBe(Math.max(padPenalty, rotorPenalty[rotor]) * 1.5);
      }),
    );
  });

  it('drops the inspector’s severity when a worse flag appears', () => {
    const grooved = setRotor('lf', 'grooved');
    const major = chooseFlagSeverity(leftFront(grooved), 'major');
    expect(leftFront(grooved, major, setPad('lf', 60)).finding?.severity).toBe('major');
    expect(leftFront(grooved, major, setPad('lf', 5)).finding?.severity).toBe('safety');
  });

  it('is not inspected on its rotor alone', () => {
    expect(leftFront(setRotor('lf', 'good')).inspected).toBe(false);
    expect(leftFront(setPad('lf', 0)).inspected).toBe(true);
  });

  it('is one of two on a motorcycle', () => {
    const { brakes } = reportWith([], { ...smallTemplate, vehicleClass: 'motorcycle' });
    expect(brakes.map(({ title }) => title)).toEqual(['Front brake', 'Rear brake']);
  });
});

describe('a pad that is not visible', () => {
  const hidden = [setPad('lf', 5), setPadNotVisible('lf', true)];

  it('has no figure, and is inspected only once the drum is rated', () => {
    expect(leftFront(...hidden)).toMatchObject({ padPct: null, finding: null, inspected: false });
    expect(leftFront(...hidden, setRotor('lf', 'good')).inspected).toBe(true);
  });

  it('does not call a drum a rotor', () => {
    const { flags } = leftFront(...hidden, setRotor('lf', 'replace'));
    expect(flags).toMatchObject([{ title: 'Replace rotor or drum' }]);
  });

  it('gets its figure back, or gives way to a new one', () => {
    expect(leftFront(...hidden, setPadNotVisible('lf', false)).padPct).toBe(5);
    expect(leftFront(...hidden, setPad('lf', 40))).toMatchObject({
      padPct: 40,
      padNotVisible: false,
    });
    expect(leftFront(...hidden, setPad('lf', null)).padNotVisible).toBe(true);
  });
});
