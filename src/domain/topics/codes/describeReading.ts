import { formatDateTime } from '../../basics/text/dates';
import { describeDistance, describeWarmUps, type DistanceUnit, recentReset } from './memoryReset';
import { isComplete, type Reading } from './reading';
import { CODE_KINDS, type CodeKind } from './scan';

const RESET_WORDS = {
  likely: 'Likely',
  possible: 'Possible',
  noSign: 'No sign',
  unknown: 'Unknown',
};

function listStatement(reading: Reading, kind: CodeKind): string {
  const list = reading[kind];
  if (!list) return `The ${kind} codes were not read.`;
  if (list.extent === 'partial') return `The list of ${kind} codes may be missing some.`;
  if (list.extent === 'notReported') return `The vehicle gave no answer about ${kind} codes.`;
  if (list.extent === 'earlier') {
    return `The ${kind} codes were not read again; the earlier read found ${list.codes.length || 'none'}.`;
  }
  return list.codes.length === 0 ? `The vehicle reported no ${kind} codes.` : '';
}

function shortfallStatement({ readiness, stored }: Reading): string {
  const read = stored?.codes.length ?? 0;
  return readiness && stored?.extent !== 'whole' && readiness.count > read
    ? `The vehicle’s own count of stored codes is ${readiness.count}; the adapter read ${read}.`
    : '';
}

export function readingStatements(reading: Reading): string[] {
  const { adapterName, readAt, earlierReadAt } = reading;
  return [
    `Read on ${formatDateTime(readAt)} with the Bluetooth adapter “${adapterName}”.`,
    earlierReadAt
      ? `That read left gaps, so results from ${formatDateTime(earlierReadAt)} are kept with it.`
      : '',
    isComplete(reading) ? '' : 'The scan is partial.',
    ...CODE_KINDS.map((kind) => listStatement(reading, kind)),
    shortfallStatement(reading),
    'The scan covers engine and emissions systems. ABS and airbag modules are not covered.',
  ].filter(Boolean);
}

export function readingFacts(
  reading: Reading,
  unit: DistanceUnit,
): { label: string; value: string }[] {
  const { readiness, kmWithLampOn, kmSinceReset: km, warmUpsSinceReset: warmUps } = reading;
  const missing = reading.finished ? 'Not reported' : 'Not read';
  const lamp = readiness?.mil ? 'On' : 'Off';
  return [
    { label: 'Check-engine lamp', value: readiness ? lamp : missing },
    // Clearing codes zeroes this counter, so a 0 proves nothing and is left out.
    ...(kmWithLampOn
      ? [{ label: 'Driven with the light on', value: describeDistance(kmWithLampOn, unit) }]
      : []),
    { label: 'Distance since reset', value: km === null ? missing : describeDistance(km, unit) },
    { label: 'Warm-ups since reset', value: warmUps === null ? missing : describeWarmUps(warmUps) },
    { label: 'Recent memory reset', value: RESET_WORDS[recentReset(reading)] },
  ];
}
