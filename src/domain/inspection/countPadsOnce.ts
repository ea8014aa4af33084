import type { Assessment } from '../basics/assessment';
import { isWorse, type Severity, worstOf } from '../basics/severity';
import { type Axle, AXLE_BRAKES } from '../basics/wheels';
import type { DraftItemResult } from '../topics/items/assessItem';
import { isFault } from '../topics/items/grade';
import type { BrakeResult } from '../topics/brakes/assessBrake';

function hasPadFlag(brakes: BrakeResult[], axle: Axle, atLeast: Severity): boolean {
  return brakes
    .filter(({ corner }) => AXLE_BRAKES[axle].includes(corner))
    .flatMap(({ flags }) => flags)
    .some(({ code, severity }) => code.startsWith('pad') && !isWorse(atLeast, severity));
}

/**
 * A thin lining and a low pad on one axle are one fault. The lining stays a finding, and costs only
 * what its readings on other axles would cost by themselves.
 */
export function countPadsOnce(
  item: Assessment<DraftItemResult>,
  brakes: BrakeResult[],
): Assessment<DraftItemResult> {
  const { fault, result } = item;
  if (!fault) return item;
  const thin = result.readings
    .filter(({ grade }) => isFault(grade))
    .map(({ label, grade }) => {
      const severity = grade === result.grade ? fault.severity : 'minor';
      const axle = result.definition.padAxles.find(({ reading }) => reading === label)?.axle;
      return { severity, axle, counted: !!axle && hasPadFlag(brakes, axle, severity) };
    });
  const axles = thin.flatMap(({ axle, counted }) => (counted ? axle : [])).join(' and ');
  if (!axles) return item;

  const rest = worstOf(thin.filter(({ counted }) => !counted));
  const { penalty } = result.definition;
  const waived = rest ? `No points for the ${axles} lining` : 'No points';
  return {
    ...item,
    fault: {
      ...fault,
      detail: `${fault.detail} ${waived}: the ${axles} pads already count in a brake finding.`,
      penalties: { ...penalty, [fault.severity]: rest ? penalty[rest.severity] : 0 },
    },
  };
}
