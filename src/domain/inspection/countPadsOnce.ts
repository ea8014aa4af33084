import type { Assessment } from '../basics/assessment';
import { keeper } from '../basics/remembered';
import { isWorse, penaltiesBy, type Severity, worstOf } from '../basics/severity';
import { withWaiver } from '../basics/waiver';
import { type Axle, AXLE_BRAKES } from '../basics/wheels';
import type { JudgedItem } from '../topics/items/assessItem';
import { isFault } from '../topics/items/grade';
import type { BrakeResult } from '../topics/brakes/assessBrake';

function hasPadFlag(brakes: BrakeResult[], axle: Axle, atLeast: Severity): boolean {
  return brakes
    .filter(({ corner }) => AXLE_BRAKES[axle].includes(corner))
    .flatMap(({ flags }) => flags)
    .some(({ code, severity }) => code.startsWith('pad') && !isWorse(atLeast, severity));
}

/** At this severity: the axles that a brake finding counts, and what the others cost. */
function waiver(
  { particulars, definition, grade: worst }: JudgedItem,
  brakes: BrakeResult[],
  chosen: Severity,
): { axles: string; whole: boolean; penalty: number } {
  const thin = (particulars?.readings ?? [])
    .filter(({ grade }) => isFault(grade))
    .map(({ label, grade }) => {
      const severity = grade === worst ? chosen : 'minor';
      const axle = definition.padAxles.find(({ reading }) => reading === label)?.axle;
      return { severity, axle, counted: !!axle && hasPadFlag(brakes, axle, severity) };
    });
  const axles = thin.flatMap(({ axle, counted }) => (counted ? axle : [])).join(' and ');
  const rest = axles ? worstOf(thin.filter(({ counted }) => !counted))?.severity : chosen;
  return { axles, whole: !rest, penalty: rest ? definition.penalty[rest] : 0 };
}

const keepCounted = keeper();

/**
 * A thin lining and a low pad on one axle are one fault. The lining stays a finding, and costs only
 * what its readings on other axles would cost by themselves.
 */
export function countPadsOnce(
  item: Assessment<JudgedItem>,
  corners: Assessment<BrakeResult>[],
): Assessment<JudgedItem> {
  const { fault, result } = item;
  if (!fault) return item;
  return keepCounted(item, [corners], () => {
    const brakes = corners.map((corner) => corner.result);
    const penalties = penaltiesBy((severity) => waiver(result, brakes, severity).penalty);
    const { axles, whole } = waiver(result, brakes, fault.severity);
    const waived = whole ? '' : `the ${axles} lining`;
    const parts = brakes.some(({ type }) => type === 'drum') ? 'linings' : 'pads';
    const why = `the ${axles} ${parts} already count in a brake finding`;
    const detail = axles ? withWaiver(fault.detail, why, waived) : fault.detail;
    return { ...item, fault: { ...fault, detail, penalties } };
  });
}
