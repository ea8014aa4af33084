import type { Draft } from '../inspection/draft';
import { applyChanges, type Change } from '../inspection/edits';
import { entryOrBlank } from '../inspection/entries';
import type { Inspection } from '../inspection/inspection';
import { describeVehicle } from '../vehicle/describeVehicle';
import { type JobChange, LOOKUP_TYPES, type LookupType } from './jobs';
import type { Addendum, Decode, DecodeAnswer, Recalls, RecallsAnswer } from './lookupEntries';
import { type RecallSearch, recallSearch } from './recallSearch';

type Lookups = Required<Addendum>;
/** New states for the lookups, and the jobs that go with them. */
type Step = Partial<Lookups> & { jobs: JobChange[] };

const BLANK: Lookups = { decode: entryOrBlank({}, 'decode'), recalls: entryOrBlank({}, 'recalls') };

function startJob(type: LookupType): JobChange {
  return { kind: 'job', type, schedule: { attempts: 0, nextMs: 0 } };
}

export function endJob(type: LookupType): JobChange {
  return { kind: 'job', type, schedule: null };
}

/** A signed inspection's lookups go on from their state at signing, without the signed answers. */
function lookupsOf(inspection: Inspection): Lookups {
  if (inspection.status === 'draft') {
    const { entries } = inspection;
    return { decode: entryOrBlank(entries, 'decode'), recalls: entryOrBlank(entries, 'recalls') };
  }
  const { vehicle, recalls } = inspection.record.report;
  return {
    decode: inspection.addendum.decode ?? { ...BLANK.decode, state: vehicle.decode.state },
    recalls: inspection.addendum.recalls ?? { ...BLANK.recalls, state: recalls.state },
  };
}

function changesFor(inspection: Inspection, ...steps: Step[]): Change[] {
  const jobs = steps.flatMap((step) => step.jobs);
  const lookups = steps.reduce<Addendum>((all, { jobs: _, ...step }) => ({ ...all, ...step }), {});
  if (inspection.status === 'signed') {
    return [{ kind: 'addendum', addendum: { ...inspection.addendum, ...lookups } }, ...jobs];
  }
  const entries = LOOKUP_TYPES.flatMap((key): Change[] =>
    lookups[key] ? [{ kind: 'entry', key, entry: lookups[key] }] : [],
  );
  return [...entries, ...jobs];
}

/** Null for a VIN that is missing or non-standard. */
export function vinToDecode(inspection: Inspection): string | null {
  const { vin, nonStandard } =
    inspection.status === 'draft'
      ? entryOrBlank(inspection.entries, 'identity')
      : inspection.record.report.vehicle;
  return nonStandard ? null : vin || null;
}

export function searchOf(
  inspection: Inspection,
  decode = lookupsOf(inspection).decode,
): RecallSearch | null {
  const vehicle =
    inspection.status === 'draft'
      ? describeVehicle({ ...inspection, entries: { ...inspection.entries, decode } })
      : inspection.record.report.vehicle;
  return recallSearch(vehicle, decode);
}

function askDecode(decode: Decode): Required<Omit<Step, 'recalls'>> {
  return { decode: { ...decode, state: 'queued' }, jobs: [startJob('decode')] };
}

function askRecalls(search: RecallSearch | null, decode: Decode, kept: Recalls): Step {
  if (search) return { recalls: { ...kept, state: 'queued' }, jobs: [startJob('recalls')] };
  // With no names to search by, recalls wait for the decode and fail with it.
  const state = decode.fetchedAt ? 'none' : decode.state;
  return { recalls: { ...kept, state }, jobs: [endJob('recalls')] };
}

/**
 * Another make or year takes what was found off the report. It is only set aside, because a stray
 * key is such a change too, and with no signal the campaigns could not be fetched again.
 */
function recallsFor(
  search: RecallSearch | null,
  old: RecallSearch | null,
  { setAside: earlier, ...recalls }: Recalls,
): Recalls {
  const setAside = old && recalls.fetchedAt ? { year: old.year, make: old.make, recalls } : earlier;
  if (!setAside) return BLANK.recalls;
  const sameVehicle = search?.year === setAside.year && search.make === setAside.make;
  return sameVehicle ? setAside.recalls : { ...BLANK.recalls, setAside };
}

/** Searches again if the names changed. */
function followNames(before: Inspection, search: RecallSearch | null, decode: Decode): Step {
  const old = searchOf(before);
  if (search && JSON.stringify(search) === JSON.stringify(old)) return { jobs: [] };
  return askRecalls(search, decode, recallsFor(search, old, lookupsOf(before).recalls));
}

/** Drops what was fetched for the old VIN, and asks about the one that `draft` now has. */
export function afterNewVin(draft: Draft): Change[] {
  const step = vinToDecode(draft)
    ? askDecode(BLANK.decode)
    : { decode: BLANK.decode, jobs: [endJob('decode')] };
  const search = searchOf(draft, step.decode);
  return changesFor(draft, step, askRecalls(search, step.decode, BLANK.recalls));
}

export function afterTyping(before: Draft, typed: Change[]): Change[] {
  const search = searchOf(applyChanges(before, typed));
  if (!search && !searchOf(before)) return [];
  const step = followNames(before, search, lookupsOf(before).decode);
  return changesFor(before, { ...step, jobs: step.jobs.map((job) => ({ ...job, typing: true })) });
}

/** A draft asks everything afresh; a signed inspection only what never finished. */
export function fetchAgain(inspection: Inspection): Change[] {
  const { decode, recalls } = lookupsOf(inspection);
  const wanted = ({ state }: Decode | Recalls): boolean =>
    inspection.status === 'draft' || state === 'queued' || state === 'failed';
  const first = vinToDecode(inspection) && wanted(decode) ? askDecode(decode) : null;
  const second =
    wanted(recalls) && askRecalls(searchOf(inspection), first?.decode ?? decode, recalls);
  return changesFor(inspection, ...[first, second].filter((step) => !!step));
}

function endDecode(inspection: Inspection, decode: Decode): Change[] {
  const next = followNames(inspection, searchOf(inspection, decode), decode);
  return changesFor(inspection, { decode, jobs: [endJob('decode')] }, next);
}

function endRecalls(inspection: Inspection, recalls: Recalls): Change[] {
  return changesFor(inspection, { recalls, jobs: [endJob('recalls')] });
}

export function takeDecode(inspection: Inspection, answer: DecodeAnswer, at: string): Change[] {
  return endDecode(inspection, { ...answer, state: 'done', fetchedAt: at });
}

export function takeRecalls(inspection: Inspection, answer: RecallsAnswer, at: string): Change[] {
  return endRecalls(inspection, { ...answer, state: 'done', fetchedAt: at });
}

export function giveUp(inspection: Inspection, type: LookupType): Change[] {
  const { decode, recalls } = lookupsOf(inspection);
  return type === 'decode'
    ? endDecode(inspection, { ...decode, state: 'failed' })
    : endRecalls(inspection, { ...recalls, state: 'failed' });
}
