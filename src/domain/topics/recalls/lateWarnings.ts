import { type Addendum, allFound, type Campaign } from './recallsEntry';

/** Campaigns found after signing that the buyer must hear of. A similar name may be this model. */
export function lateWarnings({ recalls }: Addendum): Campaign[] {
  if (!recalls) return [];
  const { campaigns, similar } = allFound(recalls);
  return [...campaigns, ...similar].filter((one) => one.doNotDrive || one.parkOutside);
}

export type ResendReason = 'doNotDrive' | 'parkOutside';

/** The gravest of them that no shared PDF has held yet. */
export function resendReason(addendum: Addendum): ResendReason | null {
  const unshared = lateWarnings(addendum).filter(
    ({ campaign }) => !addendum.sharedWarnings?.includes(campaign),
  );
  if (unshared.length === 0) return null;
  return unshared.some(({ doNotDrive }) => doNotDrive) ? 'doNotDrive' : 'parkOutside';
}

export function withSharedWarnings(addendum: Addendum, campaigns: Campaign[]): Addendum {
  const numbers = [...(addendum.sharedWarnings ?? []), ...campaigns.map((one) => one.campaign)];
  return { ...addendum, sharedWarnings: [...new Set(numbers)] };
}
