import type { RecallSearch } from '../domain/topics/recalls/recallSearch';
import type { RecallsAnswer } from '../domain/topics/recalls/recallsEntry';
import type { DecodeAnswer } from '../domain/topics/vehicle/decodeEntry';

/** Each answer names its source. "Nothing known" is an answer; a rejection is worth retrying. */
export interface VehicleLookup {
  decode(vin: string): Promise<DecodeAnswer>;
  recalls(search: RecallSearch): Promise<RecallsAnswer>;
}
