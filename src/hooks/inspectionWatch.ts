import {
  hashKey,
  type QueryCache,
  type QueryClient,
  replaceEqualDeep,
} from '@tanstack/react-query';
import type { Inspection } from '../domain/record/inspection';
import { inspectionKey } from './queryClient';

type Select<Selected> = (inspection: Inspection) => Selected;

/**
 * One component's selection from a cached inspection. Every row of a list has one, and a query's
 * observer, which also tracks fetching and staleness, is too heavy for that.
 */
export class InspectionWatch<Selected> {
  private readonly cache: QueryCache;
  private readonly hash: string;
  private last?: {
    inspection: Inspection;
    select: Select<Selected>;
    fresh: Selected;
    selected: Selected;
  };

  constructor(client: QueryClient, id: string) {
    this.cache = client.getQueryCache();
    this.hash = hashKey(inspectionKey(id));
  }

  readonly subscribe = (onChange: () => void): (() => void) =>
    this.cache.subscribe(({ query }) => query.queryHash === this.hash && onChange());

  read(select: Select<Selected>): Selected | null {
    const inspection = this.cache.get<Inspection | null>(this.hash)?.state.data;
    if (!inspection) {
      this.last = undefined;
    } else if (this.last?.inspection !== inspection || this.last.select !== select) {
      const fresh = select(inspection);
      const { last } = this;
      const selected =
        last && last.fresh === fresh ? last.selected : replaceEqualDeep(last?.selected, fresh);
      this.last = { inspection, select, fresh, selected };
    }
    return this.last?.selected ?? null;
  }
}
