import type { Assessment } from '../../basics/assessment';
import { dotted, midSentence } from '../../basics/text/phrases';
import { readingFacts, readingStatements } from './describeReading';
import { codeTitle } from './meaning';
import { clearedNotice, type DistanceUnit } from './memoryReset';
import { MONITOR_IDS, MONITOR_NAMES } from './monitors';
import { isComplete, type Reading } from './reading';
import { CODE_KINDS, type Scan, type TroubleCode } from './scan';
import { CODE_TITLES } from './titles';

export interface ReportCode extends TroubleCode {
  source: 'adapter' | 'manual';
  title: string;
  /** The kind as it prints. */
  label: string;
  /** Where the code and its title came from, as it prints. */
  origin: string;
}

export interface ReportMonitor {
  name: string;
  status: 'complete' | 'incomplete' | 'na';
  /** The status as it prints. */
  label: string;
}

export interface ScanResult {
  state: 'notRecorded' | 'noScan' | 'typed' | 'cleanElsewhere' | 'partial' | 'complete';
  /** A few words for a tile or the cover, such as "0 stored, 1 pending". */
  headline: string;
  /** How the scan was made and what it does not cover, in sentences. */
  statements: string[];
  /** Such as the warning lamp and the distance since the memory was reset. */
  facts: { label: string; value: string }[];
  /** Why codes may have been cleared recently; empty when nothing suggests it. */
  clearedNotice: string;
  /** The heading of that notice; empty with it. */
  clearedTitle: string;
  /** Stored before pending, each in order of code. */
  codes: ReportCode[];
  /** Each source's own result. Empty unless codes were typed beside an adapter's read. */
  bySource: { source: ReportCode['source']; title: string; result: string }[];
  /** Incomplete ones first, unsupported ones last. */
  monitors: ReportMonitor[];
  /** Such as "5 of 8 complete"; empty when the vehicle named no monitor. */
  monitorSummary: string;
  adapter: { name: string; readAt: string } | null;
  lampOn: boolean | null;
  /** The scan is complete with both lists whole, and no code was read or typed. */
  noCodes: boolean;
  noScanReason: string;
  /** The vehicle has no computer to store codes in. */
  tooOld: boolean;
}

const KIND_LABELS = { stored: 'Stored', pending: 'Pending' };
const SOURCE_LABELS = { adapter: 'From the adapter', manual: 'Typed by the inspector' };
const MONITOR_STATES = [
  { read: 'incomplete', status: 'incomplete', label: 'Incomplete' },
  { read: 'complete', status: 'complete', label: 'Complete' },
  { read: 'n/a', status: 'na', label: 'N/A' },
] as const;

export function reportCodes({ reading, typed }: Scan): ReportCode[] {
  return CODE_KINDS.flatMap((kind) => {
    const read = reading?.[kind]?.codes ?? [];
    const byHand = typed.filter((entry) => entry.kind === kind).map(({ code }) => code);
    return [...new Set([...read, ...byHand])].sort().map((code): ReportCode => {
      const source = read.includes(code) ? 'adapter' : 'manual';
      const origin = dotted(SOURCE_LABELS[source], code in CODE_TITLES && 'generic meaning');
      return { code, kind, source, title: codeTitle(code), label: KIND_LABELS[kind], origin };
    });
  });
}

export function codesFrom(source: ReportCode['source'], codes: ReportCode[]): ReportCode[] {
  return codes.filter((code) => code.source === source);
}

function reportMonitors({ reading }: Scan): Pick<ScanResult, 'monitors' | 'monitorSummary'> {
  const monitors = MONITOR_STATES.flatMap(({ read, status, label }) =>
    MONITOR_IDS.filter((id) => reading?.readiness?.monitors[id] === read).map((id) => ({
      name: MONITOR_NAMES[id],
      status,
      label,
    })),
  );
  const supported = monitors.filter(({ status }) => status !== 'na').length;
  const complete = monitors.filter(({ status }) => status === 'complete').length;
  return { monitors, monitorSummary: supported > 0 ? `${complete} of ${supported} complete` : '' };
}

type Summary = Pick<ScanResult, 'state' | 'headline' | 'statements'> &
  Partial<Pick<ScanResult, 'bySource'>>;

interface Circumstances {
  odometerUnit: DistanceUnit;
  hasPhotos: boolean;
  tooOld: boolean;
}

function countCodes({ length }: ReportCode[]): string {
  return `${length} ${length === 1 ? 'code' : 'codes'}`;
}

function adapterResult(reading: Reading, read: ReportCode[]): string {
  if (!isComplete(reading))
    return read.length > 0 ? `Partial scan, ${countCodes(read)}` : 'Partial scan';
  return CODE_KINDS.map((kind) => {
    const count = read.filter((code) => code.kind === kind).length;
    const known = count > 0 || reading[kind]?.extent === 'whole';
    return known ? `${count} ${kind}` : `${kind} not reported`;
  }).join(', ');
}

/** Typed codes are never counted into what the vehicle reported. */
function summarizeReading(reading: Reading, codes: ReportCode[]): Summary {
  const state = isComplete(reading) ? 'complete' : 'partial';
  const statements = readingStatements(reading);
  const result = adapterResult(reading, codesFrom('adapter', codes));
  const typed = codesFrom('manual', codes);
  if (typed.length === 0) return { state, headline: result, statements };
  return {
    state,
    headline: dotted(`${countCodes(typed)} typed`, `Adapter: ${midSentence(result)}`),
    statements: [
      ...statements,
      `Apart from that read, the inspector typed ${countCodes(typed)} that the adapter did not report.`,
    ],
    bySource: [
      { source: 'adapter', title: SOURCE_LABELS.adapter, result },
      { source: 'manual', title: SOURCE_LABELS.manual, result: countCodes(typed) },
    ],
  };
}

function summarizeScan(
  { reading, cleanElsewhere, noScanReason }: Scan,
  codes: ReportCode[],
  { hasPhotos, tooOld }: Circumstances,
): Summary {
  if (reading) return summarizeReading(reading, codes);
  if (codes.length > 0) {
    const statements = [
      'The inspector typed these codes. This app did not read the vehicle, so there may be others.',
    ];
    return { state: 'typed', headline: `${countCodes(codes)} typed`, statements };
  }
  if (cleanElsewhere) {
    const statements = [
      'The inspector found no codes with another scan tool. This app did not read the vehicle, and does not know which modules that tool covered.',
    ];
    return { state: 'cleanElsewhere', headline: 'No codes on another scan tool', statements };
  }
  if (noScanReason) {
    const statements = [`No code scan was done. Reason: ${noScanReason}`];
    return { state: 'noScan', headline: 'No scan done', statements };
  }
  if (hasPhotos) {
    const statements = ['The inspector added photos only. This app did not read the vehicle.'];
    return { state: 'notRecorded', headline: 'Photos only', statements };
  }
  if (tooOld) {
    const statements = ['A vehicle built before 1975 stores no trouble codes.'];
    return { state: 'notRecorded', headline: 'Too old for a code scan', statements };
  }
  const statements = ['No code scan was recorded.'];
  return { state: 'notRecorded', headline: 'No scan recorded', statements };
}

export function assessScan(scan: Scan, circumstances: Circumstances): Assessment<ScanResult> {
  const { odometerUnit, tooOld } = circumstances;
  const { reading, noScanReason } = scan;
  const codes = reportCodes(scan);
  const summary = summarizeScan(scan, codes, circumstances);
  const listsWhole = CODE_KINDS.every((kind) => reading?.[kind]?.extent === 'whole');
  const notice = reading ? clearedNotice(reading, odometerUnit) : '';
  const result = {
    bySource: [],
    ...summary,
    facts: reading ? readingFacts(reading, odometerUnit) : [],
    clearedNotice: notice,
    clearedTitle: notice && 'Codes may have been cleared recently',
    codes,
    ...reportMonitors(scan),
    adapter: reading && { name: reading.adapterName, readAt: reading.readAt },
    lampOn: reading?.readiness?.mil ?? null,
    noCodes: summary.state === 'complete' && listsWhole && codes.length === 0,
    noScanReason,
    tooOld,
  };
  return { subject: 'scan', title: 'Code scan', result };
}
