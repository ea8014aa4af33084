import { settle, type SettledEdit } from '../../domain/inspection/consequences';
import type { Draft } from '../../domain/inspection/draft';
import { applyChanges, type Change, type Edit } from '../../domain/inspection/edits';
import type { JobChange } from '../../domain/inspection/lookupJobs';
import { holdsWork, noteLoss, subjectOfRow, uncheckedLosses } from '../../domain/inspection/losses';
import { type Inspection, reportOf } from '../../domain/record/inspection';
import type { Settings } from '../../domain/settings/settings';
import { describeRow } from '../../i18n/describeLoss';
import { createTaskQueue } from '../taskQueue';
import type { WriteQueue } from '../writeQueue';
import { affectsSearch, writeSearchText } from './listing';
import type { InspectionSource } from './readDraft';
import { readInspection } from './readInspection';
import { writeChange } from './writeChange';
import { writeLosses } from './writeLosses';

/** Where open inspections live: the query cache in the app, a Map anywhere else. */
export interface InspectionCache {
  /** Null once it is known not to exist. */
  get(id: string): Inspection | null | undefined;
  set(id: string, inspection: Inspection | null): unknown;
  delete(id: string): unknown;
}

type JobListener = (inspectionId: string, change: JobChange) => void;

/** An inspection is read once. Until it is let go, every change patches cache and database together. */
export class OpenInspections {
  /** Signing, deleting, backing up and results that arrive late run one at a time. */
  readonly enqueue = createTaskQueue();
  private readonly frozen = new Set<string>();
  /** How many screens and jobs need each inspection that may be in the cache. */
  private readonly holds = new Map<string, number>();
  private readonly jobListeners = new Set<JobListener>();

  constructor(
    private readonly source: InspectionSource,
    private readonly queue: WriteQueue,
    private readonly cache: InspectionCache,
  ) {}

  async open(id: string): Promise<Inspection | null> {
    if (this.cache.get(id) === undefined) {
      const stored = await this.holding(id, () => readInspection(this.source, id));
      // Another reader may have finished first, and its copy may have been edited since.
      if (this.cache.get(id) === undefined) {
        this.cache.set(id, stored);
        if (stored?.status === 'draft' && uncheckedLosses(stored).length > 0) this.saveLosses(id);
      }
    }
    return this.cache.get(id) ?? null;
  }

  /** Keeps the inspection from being let go, until the function that it returns is called. */
  hold(id: string): () => void {
    const count = (step: number): void => void this.holds.set(id, (this.holds.get(id) ?? 0) + step);
    count(1);
    return () => count(-1);
  }

  holding<Result>(id: string, work: () => Promise<Result>): Promise<Result> {
    const release = this.hold(id);
    return work().finally(release);
  }

  /** Frees each inspection that nothing holds and that is wholly saved. A deleted one stays known. */
  letGoOfClosed(): void {
    for (const [id, count] of this.holds) {
      if (count > 0 || this.queue.hasUnwritten(`${id}/`)) continue;
      this.holds.delete(id);
      if (this.cache.get(id)) this.cache.delete(id);
    }
  }

  /** Edits an open draft at once. Null when it is signed, being signed or gone. */
  edit(id: string, edit: Edit): SettledEdit | null {
    const draft = this.cache.get(id);
    if (draft?.status !== 'draft' || this.frozen.has(id)) return null;
    const settled = settle(draft, edit, this.settings());
    this.commit(draft, settled.changes, settled.draft);
    return settled;
  }

  /**
   * For work that ends later than it starts, such as a photo or a lookup. It waits for a signing
   * under way, opens the inspection if need be, and does nothing if that has been deleted.
   */
  update(id: string, work: (inspection: Inspection) => Change[]): Promise<void> {
    return this.inTurn(id, async () => {
      await this.open(id);
      const inspection = this.cache.get(id);
      if (inspection) this.commit(inspection, work(inspection));
    });
  }

  /** Refuses edits while `work` turns the inspection into something else, or into nothing. */
  replace(
    id: string,
    work: (current: Inspection | null) => Promise<Inspection | null>,
  ): Promise<void> {
    return this.inTurn(id, async () => {
      this.frozen.add(id);
      try {
        // One that cannot be read must still be deletable.
        this.cache.set(id, await work(await this.open(id).catch(() => null)));
      } finally {
        this.frozen.delete(id);
      }
    });
  }

  /** Brings a report that is already open up to date with the signing of its correction. */
  noteReplaced(id: string, replacedAt: string): void {
    const report = this.cache.get(id);
    if (report?.status === 'signed' && !report.replacedAt)
      this.cache.set(id, { ...report, replacedAt });
  }

  /** Tells of each lookup job as it is queued, put off or ended. Returns the way to stop. */
  onJobChange(listener: JobListener): () => void {
    this.jobListeners.add(listener);
    return () => this.jobListeners.delete(listener);
  }

  private inTurn(id: string, task: () => Promise<void>): Promise<void> {
    return this.holding(id, () => this.enqueue(task));
  }

  private settings(): Settings {
    return this.source.preferences.getState().settings;
  }

  private saveLosses(id: string): void {
    this.queue.put(`${id}/losses`, async (query) => {
      const draft = this.cache.get(id);
      if (draft?.status === 'draft') await writeLosses(query, draft);
    });
  }

  private save(inspection: Inspection, change: Change): void {
    const { id } = inspection;
    const { notes } = this.source.photoFiles;
    const [row, write] = writeChange(id, change);
    if (!holdsWork(row)) return this.queue.put(`${id}/${row}`, write);
    if (change.kind === 'photo') notes.follow(change.photo);
    this.queue.put(`${id}/${row}`, write, {
      name: () => {
        const subject = inspection.status === 'draft' ? subjectOfRow(inspection, row) : null;
        return describeRow({ row, subject }, reportOf(inspection, this.settings()));
      },
      onSetAside: () => {
        const now = this.cache.get(id);
        if (now) this.commit(now, [noteLoss(row, 'unsaved', JSON.stringify(change))]);
      },
      onSaved: () => change.kind === 'photo' && notes.drop(change.photo.id),
    });
  }

  private commit(before: Inspection, changes: Change[], edited?: Draft): void {
    // Lookup jobs aside, a signed inspection takes only an addendum, and a draft never has one.
    const signed = before.status === 'signed';
    const allowed = changes.filter(
      ({ kind }) => kind === 'job' || (kind === 'addendum') === signed,
    );
    if (allowed.length === 0) return;

    const { id } = before;
    const addendum = allowed.findLast((change) => change.kind === 'addendum')?.addendum;
    const after = signed
      ? { ...before, ...(addendum && { addendum, addendumLost: false }) }
      : (edited ?? applyChanges(before, allowed));
    for (const change of allowed) this.save(after, change);
    if (after.status === 'draft' && allowed.some(affectsSearch)) {
      this.queue.put(`${id}/search`, writeSearchText(after));
    }
    this.cache.set(id, after);
    for (const change of allowed) {
      if (change.kind === 'job') this.jobListeners.forEach((listener) => listener(id, change));
    }
  }
}
