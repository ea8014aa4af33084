import { isSameName } from '../topics/recalls/nameWords';
import { isSameVehicle, type RecallSearch, recallSearch } from '../topics/recalls/recallSearch';
import {
  type Addendum,
  addToEarlier,
  allFound,
  hasCampaigns,
  type Recalls,
  type RecallsAnswer,
} from '../topics/recalls/recallsEntry';
import type { Decode, DecodeAnswer } from '../topics/vehicle/decodeEntry';
import type { Vehicle } from '../topics/vehicle/describeVehicle';
import { type Draft, vehicleOf } from './draft';
import { applyChanges, type Change } from './edits';
import { entryOrBlank } from './entries';
import { type JobChange, LOOKUP_TYPES, type LookupType } from './lookupJobs';

type LookupStates = Pick<Addendum, LookupType>;

/** An inspection's two lookups. A draft keeps them as entries, a signed one in its addendum. */
export interface Lookups extends Required<LookupStates> {
  /** A finished lookup is not asked again. */
  answersStand: boolean;
  /** What the signed record holds, which a later reply can only add to. */
  signedRecalls?: RecallsAnswer;
  vehicleWith(decode: Decode): Vehicle;
  save(states: LookupStates): Change[];
}

/** New states for the lookups, and the jobs that go with them. */
type Step = LookupStates & { jobs: JobChange[] };

const BLANK = { decode: entryOrBlank({}, 'decode'), recalls: entryOrBlank({}, 'recalls') };

function startJob(type: LookupType): JobChange {
  return { kind: 'job', type, schedule: { attempts: 0, nextMs: 0 } };
}

export function endJob(type: LookupType): JobChange {
  return { kind: 'job', type, schedule: null };
}

/** The jobs of the lookups that a copied draft still waits for. */
export function unfinishedLookups(draft: Draft): JobChange[] {
  return LOOKUP_TYPES.filter((type) => entryOrBlank(draft.entries, type).state === 'queued')
    .filter((type) => type === 'decode' || searchOf(draftLookups(draft)))
    .map(startJob);
}

export function draftLookups(draft: Draft): Lookups {
  return {
    decode: entryOrBlank(draft.entries, 'decode'),
    recalls: entryOrBlank(draft.entries, 'recalls'),
    answersStand: false,
    vehicleWith: (decode) => vehicleOf(draft, decode),
    save: (states) =>
      LOOKUP_TYPES.flatMap((key): Change[] =>
        states[key] ? [{ kind: 'entry', key, entry: states[key] }] : [],
      ),
  };
}

function changesFor(lookups: Lookups, ...steps: Step[]): Change[] {
  const states = steps.reduce<LookupStates>(
    (all, { jobs: _, ...step }) => ({ ...all, ...step }),
    {},
  );
  return [...lookups.save(states), ...steps.flatMap((step) => step.jobs)];
}

/** Null for a VIN that is missing or non-standard. */
export function vinToDecode(lookups: Lookups): string | null {
  const { vin, nonStandard } = lookups.vehicleWith(lookups.decode);
  return nonStandard ? null : vin || null;
}

export function searchOf(lookups: Lookups, decode = lookups.decode): RecallSearch | null {
  return recallSearch(lookups.vehicleWith(decode), decode);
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
 * Another make, year or model family takes what was found off the report. It is only set aside,
 * because a stray key is such a change too, and with no signal it could not be fetched again.
 */
function recallsFor(
  search: RecallSearch | null,
  old: RecallSearch | null,
  { setAside: earlier, ...recalls }: Recalls,
): Recalls {
  const setAside = earlier ?? (old && recalls.fetchedAt ? { ...old, recalls } : undefined);
  if (!setAside) return BLANK.recalls;
  const shown = search && isSameVehicle(search, setAside) ? setAside.recalls : BLANK.recalls;
  return { ...shown, setAside };
}

/** Searches again if the names changed. */
function followNames(before: Lookups, search: RecallSearch | null, decode: Decode): Step {
  const old = searchOf(before);
  if (search && JSON.stringify(search) === JSON.stringify(old)) return { jobs: [] };
  return askRecalls(search, decode, recallsFor(search, old, before.recalls));
}

/** Drops what was fetched for the old VIN, and asks about the one that `draft` now has. */
export function afterNewVin(draft: Draft): Change[] {
  const lookups = draftLookups(draft);
  const step = vinToDecode(lookups)
    ? askDecode(BLANK.decode)
    : { decode: BLANK.decode, jobs: [endJob('decode')] };
  const search = searchOf(lookups, step.decode);
  return changesFor(lookups, step, askRecalls(search, step.decode, BLANK.recalls));
}

export function afterTyping(draft: Draft, typed: Change[]): Change[] {
  const before = draftLookups(draft);
  const search = searchOf(draftLookups(applyChanges(draft, typed)));
  if (!search && !searchOf(before)) return [];
  const step = followNames(before, search, before.decode);
  return changesFor(before, { ...step, jobs: step.jobs.map((job) => ({ ...job, typing: true })) });
}

/** A draft asks everything afresh; a signed inspection only what never finished. */
export function fetchAgain(lookups: Lookups): Change[] {
  const { decode, recalls } = lookups;
  const wanted = ({ state }: Decode | Recalls): boolean =>
    !lookups.answersStand || state === 'queued' || state === 'failed';
  const first = vinToDecode(lookups) && wanted(decode) ? askDecode(decode) : null;
  const second = wanted(recalls) && askRecalls(searchOf(lookups), first?.decode ?? decode, recalls);
  return changesFor(lookups, ...[first, second].filter((step) => !!step));
}

/** Searches under one of the source's own names, or with null takes that choice back. */
export function chooseModel(lookups: Lookups, model: string | null): Change[] {
  const { setAside: _, chosen: __, ...byRules } = lookups.recalls;
  if (!model && byRules.fetchedAt && byRules.state === 'done') return endRecalls(lookups, byRules);
  const recalls = model ? { ...byRules, chosen: { model } } : byRules;
  return changesFor(lookups, askRecalls(searchOf(lookups), lookups.decode, recalls));
}

function endDecode(lookups: Lookups, decode: Decode): Change[] {
  const next = followNames(lookups, searchOf(lookups, decode), decode);
  return changesFor(lookups, { decode, jobs: [endJob('decode')] }, next);
}

function endRecalls(lookups: Lookups, recalls: Recalls): Change[] {
  return changesFor(lookups, { recalls, jobs: [endJob('recalls')] });
}

/** The source sometimes answers with nothing, so an empty reply never replaces an answer. */
export function takeDecode(lookups: Lookups, answer: DecodeAnswer, at: string): Change[] {
  const { decode } = lookups;
  const stands = (['make', 'model'] as const).some(
    (name) => decode.fields[name] && !answer.fields[name],
  );
  return endDecode(lookups, { ...(stands ? decode : { ...answer, fetchedAt: at }), state: 'done' });
}

/** Campaigns are never withdrawn, so none for a name that had some is no answer. */
export function takeRecalls(lookups: Lookups, answer: RecallsAnswer, at: string): Change[] {
  const { recalls, signedRecalls = recalls } = lookups;
  const earlier = recalls.fetchedAt ? recalls : signedRecalls;
  const known = allFound(earlier);
  const [answeredFor = ''] = known.searched;
  const askedAgain = answer.searched.some((name) => isSameName(name, answeredFor));
  if (askedAgain && hasCampaigns(known) && !hasCampaigns(allFound(answer))) {
    return endRecalls(lookups, { ...recalls, state: 'done' });
  }
  const whole = askedAgain && !recalls.setAside ? addToEarlier(answer, earlier) : answer;
  return endRecalls(lookups, { ...whole, fetchedAt: at, state: 'done' });
}

export function giveUp(lookups: Lookups, type: LookupType): Change[] {
  const { decode, recalls } = lookups;
  return type === 'decode'
    ? endDecode(lookups, { ...decode, state: 'failed' })
    : endRecalls(lookups, { ...recalls, state: 'failed' });
}
