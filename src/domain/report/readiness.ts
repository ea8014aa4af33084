import { countWords } from '../basics/text/phrases';
import { isSignatureDrawn } from '../topics/signoff/signature';
import { FEWEST_REASON_WORDS } from '../topics/signoff/signoff';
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
