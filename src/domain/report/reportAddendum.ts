import { formatDate } from '../basics/text/dates';
import type { Addendum } from '../topics/recalls/recallsEntry';
import { type ReportRecalls, reportRecalls } from '../topics/recalls/reportRecalls';
import { reportDecode } from '../topics/vehicle/reportDecode';
import { VEHICLE_FIELDS, type VehicleField } from '../topics/vehicle/vehicleEntries';

export interface ReportAddendum {
  /** "Addendum of Jun 12, 2025". */
  title: string;
  /** That it stands outside the signature, and where `fields` came from. */
  statements: string[];
  /** What the VIN lookup said. Empty when that had finished before signing. */
  fields: { field: VehicleField; label: string; value: string }[];
  /** Prints like the Report's own recalls. */
  recalls: ReportRecalls | null;
}

export const AFTER_SIGNING =
  'This arrived after signing. It is not part of the signed record, and the signature and fingerprint do not cover it.';

const LABELS = { year: 'Year', make: 'Make', model: 'Model', body: 'Body', engine: 'Engine' };

/** Null until a lookup has been answered after signing: then there is nothing to print. */
export function reportAddendum({ decode, recalls }: Addendum): ReportAddendum | null {
  const stamps = [decode?.fetchedAt, recalls?.fetchedAt].filter((stamp) => stamp != null);
  const [latest] = stamps.sort((a, b) => Date.parse(b) - Date.parse(a));
  if (!latest) return null;
  return {
    title: `Addendum of ${formatDate(latest)}`,
    statements: [AFTER_SIGNING, ...(decode?.fetchedAt ? reportDecode(decode).statements : [])],
    fields: VEHICLE_FIELDS.flatMap((field) => {
      const value = decode?.fields[field];
      return value ? [{ field, label: LABELS[field], value }] : [];
    }),
    recalls: recalls?.fetchedAt ? reportRecalls(recalls) : null,
  };
}
