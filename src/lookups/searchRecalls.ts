import { modelNames } from '../domain/topics/recalls/modelNames';
import { distinctNames, isSameName } from '../domain/topics/recalls/nameWords';
import { underEveryMake } from '../domain/topics/recalls/otherMakes';
import type { RecallSearch } from '../domain/topics/recalls/recallSearch';
import {
  type Campaign,
  type FoundCampaigns,
  mergeFound,
  type RecallsAnswer,
} from '../domain/topics/recalls/recallsEntry';

/** The source's two questions, for one model year. */
interface RecallFile {
  models(make: string): Promise<string[]>;
  campaigns(make: string, model: string): Promise<Campaign[]>;
}

/** Under one make, given the names `listed` for it. */
async function searchNames(
  filing: RecallSearch,
  listed: string[],
  file: RecallFile,
  asked: string[],
): Promise<{ found: FoundCampaigns; matched: boolean }> {
  const { own, similar } = modelNames(filing, listed);
  const isListed = (model: string): boolean => listed.some((name) => isSameName(name, model));
  const found: FoundCampaigns = { searched: [], campaigns: [], similar: [] };
  for (const model of [...own, ...similar]) {
    const campaigns = await file.campaigns(filing.make, model);
    // A name that the rules built and the source does not know would only puzzle a reader.
    if (!asked.includes(model) && !isListed(model) && campaigns.length === 0) continue;
    found.searched.push(`${filing.year} ${filing.make} ${model}`);
    found[own.includes(model) ? 'campaigns' : 'similar'].push(...campaigns);
  }
  return { found, matched: found.campaigns.length > 0 || own.some(isListed) };
}

/** One failed request fails the search, because part of a list would pass for all of it. */
export async function searchRecalls(
  search: RecallSearch,
  file: RecallFile,
): Promise<Omit<RecallsAnswer, 'source'>> {
  const listed = await file.models(search.make);
  const results = [await searchNames(search, listed, file, search.models)];
  for (const filing of underEveryMake(search).slice(1)) {
    results.push(await searchNames(filing, await file.models(filing.make), file, []));
  }
  const byRules = mergeFound(results.map(({ found }) => found));
  if (results.some(({ matched }) => matched)) return byRules;

  const unmatched = { ...byRules, unmatchedAmong: distinctNames(listed).sort() };
  const model = search.chosen;
  if (!model) return unmatched;
  const { found } = await searchNames({ ...search, models: [model] }, listed, file, [model]);
  return { ...unmatched, chosen: { model, found: mergeFound([found]) } };
}
