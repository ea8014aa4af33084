import { formatNumber } from '../../basics/text/numbers';
import type { ClassTraits } from '../../templates/vehicleClasses';
import { decodeVin, type VinFacts, yearText } from '../../vin/decode';
import type { Decode } from './decodeEntry';
import { reportDecode, type ReportDecode } from './reportDecode';
import type { Details, Identity, VehicleField } from './vehicleEntries';

export interface ShownField {
  value: string;
  origin: 'edited' | 'fetched' | 'pending' | 'vin' | 'none';
  /** What shows when the typed value is taken away. */
  fallback: string;
}

export interface Vehicle extends Identity {
  /** "2019 Honda Civic", or as much of it as is known. */
  title: string;
  fromVin: VinFacts;
  fields: Record<VehicleField, ShownField>;
  /** Its `statements` print under the fields. */
  decode: ReportDecode;
  clientName: string;
  location: string;
  /** In dollars. */
  askingPrice: number | null;
  /** The dealer's stock number, or the inspector's job number. */
  stockNumber: string;
  odometer: number | null;
  odometerUnit: 'mi' | 'km';
}

const UNNAMED = 'Unnamed vehicle';

export function describeVehicle(
  { identity, details, decode }: { identity: Identity; details: Details; decode: Decode },
  inspectedOn: Date,
  { foreignVin }: ClassTraits,
): Vehicle {
  const fromVin = decodeVin(identity.nonStandard ? '' : identity.vin, inspectedOn, foreignVin);
  const show = (field: VehicleField, local = ''): ShownField => {
    const typed = details.overrides[field]?.trim();
    const fetched = decode.fields[field];
    const fallback = fetched || local;
    if (typed) return { value: typed, origin: 'edited', fallback };
    if (fetched) return { value: fetched, origin: 'fetched', fallback };
    if (decode.state === 'queued') return { value: local, origin: 'pending', fallback };
    return { value: local, origin: local ? 'vin' : 'none', fallback };
  };
  const fields = {
    year: show('year', yearText(fromVin)),
    make: show('make', fromVin.maker ?? ''),
    model: show('model'),
    body: show('body'),
    engine: show('engine'),
  };
  const name = [fields.year, fields.make, fields.model].map(({ value }) => value).filter(Boolean);

  return {
    ...identity,
    title: name.join(' ') || UNNAMED,
    fromVin,
    fields,
    decode: reportDecode(decode),
    clientName: details.clientName.trim(),
    location: details.location.trim(),
    askingPrice: details.askingPrice,
    stockNumber: details.stockNumber.trim(),
    odometer: details.odometer,
    odometerUnit: details.odometerUnit,
  };
}

export function isUnnamed({ title }: Vehicle): boolean {
  return title === UNNAMED;
}

export function odometerText({ odometer, odometerUnit }: Vehicle): string {
  return odometer === null ? '' : `${formatNumber(odometer)} ${odometerUnit}`;
}
