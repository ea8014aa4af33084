import { modelNames } from '../domain/topics/recalls/modelNames';
import { distinctNames, isSameName } from '../domain/topics/recalls/nameWords';
import { underEveryMake } from '../domain/topics/recalls/otherMakes';
import type { RecallSearch } from '../domain/topics/recalls/recallSearch';
import type { Campaign, RecallsAnswer } from '../domain/topics/recalls/recallsEntry';

/** The source's two questions, for one model year. */
interface RecallFile {
  models(make: string): Promise<string[]>;
  campaigns(make: string, model: string): Promise<Campaign[]>;
}

interface Found {
  /** Such as "2019 Honda Civic". */
  name: string;
  isListed: boolean;
  campaigns: Campaign[];
}

function distinctCampaigns(found: Found[]): Campaign[] {
  const all = found.flatMap(({ campaigns }) => campaigns);
  return all.filter((row) => all.find(({ campaign }) => campaign === row.campaign) === row);
}

/** One failed request fails the search, because part of a list would pass for all of it. */
export async function searchRecalls(
  search: RecallSearch,
  file: RecallFile,
): Promise<Omit<RecallsAnswer, 'source'>> {
  const found: Record<'own' | 'similar', Found[]> = { own: [], similar: [] };
  let choices: string[] = [];
  for (const filing of underEveryMake(search)) {
    const listed = await file.models(filing.make);
    if (filing === search) choices = distinctNames(listed).sort();
    const names = modelNames(filing, listed);
    for (const kind of ['own', 'similar'] as const) {
      for (const model of names[kind]) {
        const campaigns = await file.campaigns(filing.make, model);
        const isListed = listed.some((name) => isSameName(name, model));
        const wasAsked = filing === search && search.models.includes(model);
        // A name that the rules built and the source does not know would only puzzle a reader.
        if (!wasAsked && !isListed && campaigns.length === 0) continue;
        found[kind].push({ name: `${search.year} ${filing.make} ${model}`, isListed, campaigns });
      }
    }
  }

  const all = [...found.own, ...found.similar];
  const campaigns = distinctCampaigns(found.own);
  const matched = campaigns.length > 0 || found.own.some(({ isListed }) => isListed);
  return {
    searched: all.map(({ name }) => name),
    campaigns,
    similar: distinctCampaigns(all).slice(campaigns.length),
    ...(!matched && { unmatchedAmong: choices }),
  };
}
