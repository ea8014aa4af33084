import { formatNumber } from '../../basics/text/numbers';
import type { Reading } from './reading';

export type DistanceUnit = 'mi' | 'km';

const KM_PER_MILE = 1.609344;
/** The vehicle's counters stop here. */
const CEILING = { warmUps: 255, km: 65_535 };
const LIKELY_UNDER = { warmUps: 5, km: 80 };
const POSSIBLE_UNDER = { warmUps: 15, km: 320 };
/** Some vehicles count few warm-ups however far they go. No reset is recent after this distance. */
const RECENT_UP_TO_KM = 1_600;

export function describeDistance(km: number, unit: DistanceUnit): string {
  const distance = formatNumber(unit === 'km' ? km : km / KM_PER_MILE, 0);
  return `${distance} ${unit}${km === CEILING.km ? ' or more' : ''}`;
}

export function describeWarmUps(count: number): string {
  return count === CEILING.warmUps ? `${count} or more` : String(count);
}

function countIncomplete({ readiness }: Reading): number {
  return Object.values(readiness?.monitors ?? {}).filter((status) => status === 'incomplete')
    .length;
}

export function recentReset(reading: Reading): 'likely' | 'possible' | 'noSign' | 'unknown' {
  const { warmUpsSinceReset: warmUps, kmSinceReset: km } = reading;
  const incomplete = countIncomplete(reading);
  if (warmUps === null && km === null) return incomplete >= 2 ? 'possible' : 'unknown';
  if (km !== null && km > RECENT_UP_TO_KM) return 'noSign';
  const isUnder = (limit: typeof CEILING): boolean =>
    (warmUps ?? Infinity) < limit.warmUps || (km ?? Infinity) < limit.km;
  if (isUnder(LIKELY_UNDER)) return 'likely';
  return incomplete > 0 && isUnder(POSSIBLE_UNDER) ? 'possible' : 'noSign';
}

/** Gives the evidence and accuses nobody. Empty when nothing suggests a recent reset. */
export function clearedNotice(reading: Reading, unit: DistanceUnit): string {
  if (!['likely', 'possible'].includes(recentReset(reading))) return '';
  const { warmUpsSinceReset: warmUps, kmSinceReset: km } = reading;
  const incomplete = countIncomplete(reading);
  const ago = [
    km !== null && `about ${describeDistance(km, unit)}`,
    warmUps !== null && `${describeWarmUps(warmUps)} ${warmUps === 1 ? 'warm-up' : 'warm-ups'}`,
  ].filter(Boolean);
  return [
    ago.length > 0 && `The code memory was reset ${ago.join(' and ')} ago.`,
    incomplete > 0 &&
      `${incomplete} ${incomplete === 1 ? 'monitor is' : 'monitors are'} incomplete.`,
    'Clearing codes does this, and so does a disconnected battery.',
    'Ask the seller, and scan again after a full drive.',
  ]
    .filter(Boolean)
    .join(' ');
}
