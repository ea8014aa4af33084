import type { SignedInspection } from '../domain/record/inspection';
import { DamagedRecordError, NewerRecordError } from '../domain/record/signedRecord';
import type { InspectionSource } from '../storage/inspections/readDraft';
import { readSigned } from '../storage/inspections/readInspection';

type StoredRecord =
  | { state: 'sound' | 'recordAltered'; signed: SignedInspection }
  | { state: 'none' | 'newer' | 'recordUnreadable'; signed?: undefined };

/** Only a sound record can vouch for its inspection's other rows, or rebuild them. */
export async function storedRecord(source: InspectionSource, id: string): Promise<StoredRecord> {
  try {
    const signed = await readSigned(source, id);
    if (!signed) return { state: 'none' };
    const sound = !signed.altered && signed.record.report.inspectionId === id;
    return { state: sound ? 'sound' : 'recordAltered', signed };
  } catch (error) {
    if (error instanceof NewerRecordError) return { state: 'newer' };
    if (error instanceof DamagedRecordError) return { state: 'recordUnreadable' };
    throw error;
  }
}
