import type { DecodeAnswer, RecallsAnswer } from '../domain/lookups/lookupEntries';
import type { RecallSearch } from '../domain/lookups/recallSearch';

/** Each answer names its source. "Nothing known" is an answer; a rejection is worth retrying. */
export interface VehicleLookup {
  decode(vin: string): Promise<DecodeAnswer>;
  recalls(search: RecallSearch): Promise<RecallsAnswer>;
}
