import { type Addendum, allFound, type Campaign, type FoundCampaigns } from './recallsEntry';

function warningsIn({ campaigns, similar }: FoundCampaigns): Campaign[] {
  return [...campaigns, ...similar].filter((one) => one.doNotDrive || one.parkOutside);
}

/** Campaigns found after signing that the buyer must hear of. A similar name may be this model. */
export function lateWarnings({ recalls }: Addendum): Campaign[] {
  return recalls ? warningsIn(allFound(recalls)) : [];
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

/** Every PDF of a signed record holds that record's warnings, so they call for no resend. */
export function withSignedWarnings(addendum: Addendum, signed: FoundCampaigns): Addendum {
  const known = warningsIn(signed);
  return known.length > 0 ? withSharedWarnings(addendum, known) : addendum;
}
