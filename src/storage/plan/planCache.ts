import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ProductId } from '../../domain/billing/plan';
import type { Billing, Purchase } from '../../services/billing';
import type { Files } from '../../services/files';
import { createTaskQueue } from '../taskQueue';
import { type PlanState, writePlanFile } from './planFile';

export type StoreOutcome = Purchase['outcome'] | 'restored' | 'nothingToRestore';

/** The store's last answer, which holds until the store gives another. */
export class PlanCache {
  readonly state: StoreApi<PlanState>;
  private readonly enqueue = createTaskQueue();

  constructor(
    private readonly files: Files,
    stored: PlanState,
  ) {
    this.state = createStore(() => stored);
  }

  /** Never rejects: a check that fails changes nothing. */
  async check(billing: Billing): Promise<void> {
    const before = this.state.getState().entitlement;
    const entitlement = await billing.getEntitlement().catch(() => null);
    // A purchase made meanwhile is newer than this answer.
    const stillCurrent = this.state.getState().entitlement === before;
    if (entitlement && stillCurrent) await this.keep({ entitlement });
  }

  async purchase(billing: Billing, product: ProductId): Promise<StoreOutcome> {
    const purchase = await billing.purchase(product);
    if (purchase.outcome === 'purchased') await this.keep({ entitlement: purchase.entitlement });
    return purchase.outcome;
  }

  async restore(billing: Billing): Promise<StoreOutcome> {
    const entitlement = await billing.restore();
    await this.keep({ entitlement });
    return entitlement.active ? 'restored' : 'nothingToRestore';
  }

  /** The free inspection stays used, even if the signed one is deleted. */
  async noteSigning(): Promise<void> {
    if (!this.state.getState().hasSigned) await this.keep({ hasSigned: true });
  }

  /** Resolves once every change so far has been written, or has failed to be. */
  saved(): Promise<void> {
    return this.enqueue(async () => undefined);
  }

  private async keep(change: Partial<PlanState>): Promise<void> {
    this.state.setState(change);
    // On a full disk it still holds for this run, and the next check writes it again.
    await this.enqueue(() => writePlanFile(this.files, this.state.getState())).catch(
      () => undefined,
    );
  }
}
