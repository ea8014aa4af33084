import { type Limits, STANDARD_LIMITS } from '../basics/limits';
import { keeper, remembered } from '../basics/remembered';
import { kindOf } from '../basics/subject';
import { wallClock } from '../basics/text/dates';
import type { Settings } from '../settings/settings';
import { convertTemplate } from '../templates/convertTemplate';
import type { Template } from '../templates/template';
import { traitsOf } from '../templates/vehicleClasses';
import type { Photo } from '../topics/photos/photo';
import { describeVehicle, type Vehicle } from '../topics/vehicle/describeVehicle';
import { type Entries, entryOrBlank, findEntry, keysBesideAnswers } from './entries';

export interface Draft {
  status: 'draft';
  id: string;
  createdAt: string;
  /** Frozen at the start, in the units of that day. */
  template: Template;
  entries: Entries;
  /** In the order of taking. */
  photos: Photo[];
}

export function startDraft(
  id: string,
  createdAt: string,
  template: Template,
  settings: Settings,
): Draft {
  const traits = traitsOf(template);
  return {
    status: 'draft',
    id,
    createdAt,
    template: convertTemplate(template, settings.units),
    entries: {
      details: {
        ...entryOrBlank({}, 'details'),
        odometerUnit: traits.odometerUnit ?? (settings.units === 'metric' ? 'km' : 'mi'),
        treadUnit: traits.treadUnit ?? settings.treadUnit,
      },
    },
    photos: [],
  };
}

const keepUnanswered = keeper();

/** The draft less its items' answers and the pad's digits: the same object while only those change. */
export const withoutAnswers = remembered((draft: Draft): Draft => {
  const { id, createdAt, template, entries, photos } = draft;
  const rest = keysBesideAnswers(entries)
    .filter((key) => kindOf(key) !== 'pending')
    .map((key) => [key, entries[key]] as const);
  return keepUnanswered(template, [id, createdAt, photos, ...rest.flat()], () => ({
    ...draft,
    entries: Object.fromEntries(rest),
  }));
});

const keepLimits = keeper();

export function limitsOf({ template, entries }: Draft, settings: Settings): Limits {
  const correction = findEntry(entries, 'correction');
  if (correction) return correction.limits;
  const { thresholdSetting, wornOutTreadMm } = traitsOf(template);
  const treadThreshold = settings[thresholdSetting];
  return keepLimits(template, [treadThreshold], () => ({
    ...STANDARD_LIMITS,
    treadThreshold,
    wornOutTreadMm,
  }));
}

const keepVehicle = keeper();

export function vehicleOf(
  { entries, template, createdAt }: Draft,
  decode = entryOrBlank(entries, 'decode'),
): Vehicle {
  const identity = entryOrBlank(entries, 'identity');
  const details = entryOrBlank(entries, 'details');
  return keepVehicle(template, [identity, details, decode, createdAt], () =>
    describeVehicle(
      { identity, details, decode },
      wallClock(createdAt).toDate(),
      traitsOf(template),
    ),
  );
}
