import fc from 'fast-check';
import { onceSigned, reportWith } from '../../../../test/drafts';
import { setPad, setRotorFigures } from '../../inspection/brakeEdits';
import { chooseFlagSeverity } from '../../inspection/findingEdits';
import { wheelStatus } from '../../report/wheelStatus';
import { takesThickness } from './rotorThickness';

const rotor = (rotorMm, rotorMinMm) => setRotorFigures('lf', { rotorMm, rotorMinMm });
const leftFront = (...edits) => onceSigned(reportWith(edits)).brakes[0];

it('flags any rotor within 0.1 mm of its minimum, and one under it as unsafe', () => {
  fc.assert(
    fc.property(fc.integer({ min: 500, max: 4000 }), (minimum) => {
      const severities = [-1, 0, 10, 11].map(
        (over) => reportWith([rotor((minimum + over) / 100, minimum / 100)]).findings[0]?.severity,
      );
      expect(severities).toEqual(['safety', 'minor', 'minor', undefined]);
    }),
    { numRuns: 30 },
  );
});

it('judges nothing without both figures', () => {
  expect(wheelStatus(leftFront(rotor(3, null)))).toBe('partlyMeasured');
  expect(wheelStatus(leftFront(rotor(null, 22)))).toBe('notInspected');
});

it('puts a thin rotor ahead of a low pad, even one whose severity was lowered', () => {
  const low = setPad('lf', 20);
  expect(
    leftFront(low, chooseFlagSeverity(leftFront(low), 'minor'), rotor(21.6, 22)),
  ).toMatchObject({
    rotorMm: 21.6,
    rotorMinMm: 22,
    finding: {
      severity: 'safety',
      detail:
        'The rotor is 21.6 mm, 0.4 mm below the 22.0 mm stamped minimum. Pad at 20%; typical minimum 25%.',
    },
  });
});

it('asks for the thickness of a car’s discs, and not of a drum or a motorcycle’s disc', () => {
  expect(takesThickness('disc', 'corners')).toBe(true);
  expect(takesThickness('drum', 'corners')).toBe(false);
  expect(takesThickness('disc', 'inLine')).toBe(false);
});
