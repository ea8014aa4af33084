import type { JobChange, LookupType, Schedule } from '../domain/inspection/lookupJobs';
import type { Query } from '../services/database';
import { ifDamaged } from './damagedRows';
import type { Write } from './writeQueue';

export interface LookupJob extends Schedule {
  inspectionId: string;
  type: LookupType;
}

/** The newest inspection first, since that is the one in hand. */
export function readLookupJobs(query: Query): Promise<LookupJob[]> {
  return query<LookupJob>(
    `SELECT inspection_id AS inspectionId, type, attempts, next_ms AS nextMs
     FROM lookup_jobs ORDER BY rowid DESC`,
  ).catch(ifDamaged(() => []));
}

export function writeLookupJob(inspectionId: string, { type, schedule }: JobChange): Write {
  return (query) =>
    schedule
      ? query(
          `INSERT INTO lookup_jobs (inspection_id, type, attempts, next_ms) VALUES (?, ?, ?, ?)
           ON CONFLICT DO UPDATE SET attempts = excluded.attempts, next_ms = excluded.next_ms`,
          [inspectionId, type, schedule.attempts, schedule.nextMs],
        )
      : query('DELETE FROM lookup_jobs WHERE inspection_id = ? AND type = ?', [inspectionId, type]);
}
