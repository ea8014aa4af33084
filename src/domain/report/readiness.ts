import { countWords } from '../basics/text/phrases';
import { isSignatureDrawn } from '../topics/signoff/signature';
import { FEWEST_REASON_WORDS } from '../topics/signoff/signoff';
import { isUnnamed } from '../topics/vehicle/describeVehicle';
import type { Report } from './report';

export type SigningNeed = 'vin' | 'results' | 'recommendation' | 'reason' | 'name' | 'signature';

/** The first thing that still stands between this report and its signature. */
export function signingNeed({ vehicle, score, signoff, inspector }: Report): SigningNeed | null {
  if (vehicle.vin === '') return 'vin';
  if (score === null) return 'results';
  if (!signoff.recommendation) return 'recommendation';
  if (countWords(signoff.reason) < FEWEST_REASON_WORDS) return 'reason';
  if (inspector.name === '') return 'name';
  return isSignatureDrawn(signoff.signature) ? null : 'signature';
}

/** A campaign under a similar name counts, since it may be this very model. */
export function hasDoNotDriveRecall({ recalls }: Report): boolean {
  return [...recalls.campaigns, ...recalls.similar].some(({ doNotDrive }) => doNotDrive);
}

type SigningWarning = 'safety' | 'doNotDrive' | 'unnamed';

/** What the question before the lock must name. */
export function signingWarnings(report: Report): SigningWarning[] {
  const proceeds = report.signoff.recommendation === 'proceed';
  const warnings: (SigningWarning | false)[] = [
    proceeds && report.safetyCount > 0 && 'safety',
    proceeds && hasDoNotDriveRecall(report) && 'doNotDrive',
    isUnnamed(report.vehicle) && 'unnamed',
  ];
  return warnings.filter((warning) => warning !== false);
}
