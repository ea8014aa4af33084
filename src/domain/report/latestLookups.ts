import { type SearchField, searchGaps } from '../topics/recalls/recallSearch';
import type { Addendum, Recalls } from '../topics/recalls/recallsEntry';
import { type ReportRecalls, reportRecalls } from '../topics/recalls/reportRecalls';
import type { Decode } from '../topics/vehicle/decodeEntry';
import type { ShownField } from '../topics/vehicle/describeVehicle';
import { type ReportDecode, reportDecode } from '../topics/vehicle/reportDecode';
import { VEHICLE_FIELDS, type VehicleField } from '../topics/vehicle/vehicleEntries';
import type { Report } from './report';

export interface LatestField extends Omit<ShownField, 'origin'> {
  origin: ShownField['origin'] | 'addendum';
}

/** What screens show: the Report's lookups, carried on by the addendum if there is one. */
export interface LatestLookups {
  fields: Record<VehicleField, LatestField>;
  decode: ReportDecode;
  recalls: ReportRecalls;
  afterSigning: { decode: boolean; recalls: boolean };
  searchGaps: SearchField[];
}

export function fillBlank(
  signed: ShownField,
  late: string | undefined,
  decode: Decode,
): LatestField {
  if (signed.origin === 'edited' || signed.origin === 'fetched') return signed;
  if (late) return { ...signed, value: late, origin: 'addendum' };
  if (decode.state === 'queued') return { ...signed, origin: 'pending' };
  return { ...signed, origin: signed.value ? 'vin' : 'none' };
}

/** A signed answer stands until a later one has come. */
export function newerLookup<Lookup extends Decode | Recalls>(
  signed: Lookup,
  late = signed,
): Lookup {
  return late.fetchedAt ? late : { ...signed, state: late.state };
}

function newerRecalls(signed: ReportRecalls, late?: Recalls): ReportRecalls {
  if (!late) return signed;
  return signed.fetchedAt && !late.fetchedAt
    ? { ...signed, state: late.state }
    : reportRecalls(late);
}

export function latestLookups({ vehicle, recalls }: Report, addendum: Addendum): LatestLookups {
  const decode = newerLookup<Decode>(vehicle.decode, addendum.decode);
  const fields: LatestLookups['fields'] = { ...vehicle.fields };
  for (const field of VEHICLE_FIELDS) {
    fields[field] = fillBlank(vehicle.fields[field], addendum.decode?.fields[field], decode);
  }
  return {
    fields,
    decode: addendum.decode ? reportDecode(decode) : vehicle.decode,
    recalls: newerRecalls(recalls, addendum.recalls),
    afterSigning: { decode: !!addendum.decode?.fetchedAt, recalls: !!addendum.recalls?.fetchedAt },
    searchGaps: searchGaps(vehicle, decode),
  };
}
