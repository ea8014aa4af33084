import {
  hashKey,
  type QueryCache,
  type QueryClient,
  replaceEqualDeep,
} from '@tanstack/react-query';
import type { Inspection } from '../domain/record/inspection';
import { inspectionKey } from './queryClient';

/**
 * One component's selection from a cached inspection. Every row of a list has one, and a query's
 * observer, which also tracks fetching and staleness, is too heavy for that.
 */
export class InspectionWatch<Part, Selected> {
  private readonly cache: QueryCache;
  private readonly hash: string;
  private last?: { part: Part; select: unknown; fresh: Selected; selected: Selected };

  constructor(client: QueryClient, id: string) {
    this.cache = client.getQueryCache();
    this.hash = hashKey(inspectionKey(id));
  }

  readonly subscribe = (onChange: () => void): (() => void) =>
    this.cache.subscribe(({ query }) => query.queryHash === this.hash && onChange());

  /** Selects again only when the part that it selects from is another object. Null with no part. */
  read(
    partOf: (inspection: Inspection) => Part,
    select: (part: NonNullable<Part>) => Selected,
  ): Selected | null {
    const inspection = this.cache.get<Inspection | null>(this.hash)?.state.data;
    const part = inspection && partOf(inspection);
    if (!part) {
      this.last = undefined;
      return null;
    }
    const { last } = this;
    if (last?.select === select && last.part === part) return last.selected;
    const fresh = select(part);
    const selected =
      last && last.fresh === fresh ? last.selected : replaceEqualDeep(last?.selected, fresh);
    this.last = { part, select, fresh, selected };
    return selected;
  }
}
