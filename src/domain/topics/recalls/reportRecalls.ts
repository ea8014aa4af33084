import { formatDate, formatDateTime } from '../../basics/text/dates';
import { dotted } from '../../basics/text/phrases';
import {
  allFound,
  type Campaign,
  type FoundCampaigns,
  hasCampaigns,
  type Recalls,
} from './recallsEntry';

export const SIMILAR_HEADING = 'Filed under similar names, which may be other models';
export const VIN_CHECK_SITE = 'nhtsa.gov/recalls';

/** A campaign's verbatim texts, in the order and under the labels that they print with. */
export const CAMPAIGN_TEXTS = [
  ['component', 'Component'],
  ['summary', 'Summary'],
  ['consequence', 'Consequence'],
  ['remedy', 'Remedy'],
] as const;

export interface ReportCampaign extends Campaign {
  /** "Do not drive" and "Park outside", where they apply. They print first. */
  warnings: string[];
  /** "Reported Feb 1, 2019 · Filed under CIVIC". */
  caption: string;
}

export interface ReportRecalls extends Omit<Recalls, 'setAside' | 'unmatchedAmong' | 'chosen'> {
  /** An unmatched name may still have campaigns under similar ones. */
  outcome: 'notLookedUp' | 'pending' | 'failed' | 'unmatched' | 'noneFound' | 'found';
  /** The source's name that the inspector chose, once it has been searched. Otherwise empty. */
  chosenModel: string;
  /** A few words for a tile or the cover, such as "2 campaigns". */
  headline: string;
  /** The names searched, the source and what the list cannot show, in sentences. */
  statements: string[];
  /** Those with warnings first, then the newest. */
  campaigns: ReportCampaign[];
  /** They print after `campaigns`, under SIMILAR_HEADING. */
  similar: ReportCampaign[];
}
type Wording = Pick<ReportRecalls, 'outcome' | 'headline' | 'statements'>;

const CHECK_THE_VIN = `Check the VIN at ${VIN_CHECK_SITE} or with a dealer.`;
const NOT_MATCHED =
  'The model matches none of the source’s names for this make and year, so its campaigns, if any, may be filed under another.';
const NO_NAMES =
  'The source lists no model names for this make and year, so its campaigns, if any, may be filed under another make.';

function reportCampaigns(campaigns: Campaign[]): ReportCampaign[] {
  const urgency = ({ doNotDrive, parkOutside }: Campaign): number =>
    2 * Number(doNotDrive) + Number(parkOutside);
  return campaigns
    .map((campaign) => ({
      ...campaign,
      warnings: [
        ...(campaign.doNotDrive ? ['Do not drive'] : []),
        ...(campaign.parkOutside ? ['Park outside'] : []),
      ],
      caption: dotted(
        campaign.reportDate && `Reported ${formatDate(campaign.reportDate)}`,
        campaign.model && `Filed under ${campaign.model}`,
      ),
    }))
    .sort((a, b) => urgency(b) - urgency(a) || b.reportDate.localeCompare(a.reportDate));
}

function unanswered({ state }: Recalls): Wording {
  const say = (outcome: Wording['outcome'], headline: string, statement: string): Wording => ({
    outcome,
    headline,
    statements: [`${statement}, so nothing is known about recalls.`, CHECK_THE_VIN],
  });
  if (state === 'queued') return say('pending', 'Pending', 'The lookup is pending');
  if (state === 'failed') return say('failed', 'Lookup failed', 'The lookup failed');
  return say('notLookedUp', 'Not looked up', 'No lookup was made');
}

function countCampaigns({ campaigns, similar }: FoundCampaigns): string {
  const count = ({ length }: Campaign[]): string => `${length} campaign${length === 1 ? '' : 's'}`;
  if (similar.length === 0) return count(campaigns);
  if (campaigns.length === 0) return `${count(similar)} under similar names`;
  return `${count(campaigns)}, ${similar.length} more under similar names`;
}

function nameStatements({ unmatchedAmong, chosen }: Recalls): string[] {
  if (!unmatchedAmong) return [];
  if (!chosen) return [unmatchedAmong.length > 0 ? NOT_MATCHED : NO_NAMES];
  const choice = `The inspector chose “${chosen.model}” among the source’s names`;
  return chosen.found
    ? [`${choice}, since the model matched none of them.`]
    : [NOT_MATCHED, `${choice}, and that search has no answer yet.`];
}

function result(recalls: Recalls, found: FoundCampaigns): Omit<Wording, 'statements'> {
  const count = hasCampaigns(found) && countCampaigns(found);
  if (recalls.unmatchedAmong && !recalls.chosen?.found) {
    return { outcome: 'unmatched', headline: dotted('Model name not matched', count) };
  }
  return count
    ? { outcome: 'found', headline: count }
    : { outcome: 'noneFound', headline: 'None found for the names searched' };
}

function answered(recalls: Recalls, found: FoundCampaigns, fetchedAt: string): Wording {
  const { outcome, headline } = result(recalls, found);
  const names = found.searched.join('; ');
  return {
    outcome,
    headline,
    statements: [
      outcome === 'noneFound' ? `None found for ${names}.` : `Searched for ${names}.`,
      ...nameStatements(recalls),
      `Source: ${recalls.source}, fetched ${formatDateTime(fetchedAt)}.`,
      hasCampaigns(found)
        ? 'Campaigns are listed by make, model and year, not by VIN, so this does not show whether this vehicle is affected or has been repaired.'
        : 'Campaigns are listed by make, model and year, not by VIN, and a name that the source spells differently also finds none.',
      CHECK_THE_VIN,
      ...(recalls.state === 'queued' ? ['A newer search is pending.'] : []),
      ...(recalls.state === 'failed' ? ['A newer search failed.'] : []),
    ],
  };
}

export function reportRecalls(entry: Recalls): ReportRecalls {
  const { state, source, fetchedAt, chosen } = entry;
  const found = allFound(entry);
  return {
    state,
    source,
    fetchedAt,
    ...(fetchedAt ? answered(entry, found, fetchedAt) : unanswered(entry)),
    chosenModel: chosen?.found ? chosen.model : '',
    searched: found.searched,
    campaigns: reportCampaigns(found.campaigns),
    similar: reportCampaigns(found.similar),
  };
}
