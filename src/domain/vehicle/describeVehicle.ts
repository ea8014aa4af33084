import { z } from 'zod';
import type { Draft } from '../inspection/draft';
import { entryOrBlank } from '../inspection/entries';
import { reportDecode, reportDecodeSchema } from '../lookups/reportDecode';
import { wallClock } from '../text/dates';
import { formatNumber } from '../text/numbers';
import { decodeVin, vinFactsSchema, yearText } from '../vin/decode';
import { identitySchema, VEHICLE_FIELDS, type VehicleField } from './vehicleEntries';

const shownFieldSchema = z.object({
  value: z.string(),
  origin: z.enum(['edited', 'fetched', 'pending', 'vin', 'none']),
  /** What shows when the typed value is taken away. */
  fallback: z.string(),
});
export type ShownField = z.infer<typeof shownFieldSchema>;

export const vehicleSchema = identitySchema.extend({
  /** "2019 Honda Civic", or as much of it as is known. */
  title: z.string(),
  fromVin: vinFactsSchema,
  fields: z.record(z.enum(VEHICLE_FIELDS), shownFieldSchema),
  /** Its `statements` print under the fields. */
  decode: reportDecodeSchema,
  clientName: z.string(),
  location: z.string(),
  odometer: z.number().nullable(),
  odometerUnit: z.enum(['mi', 'km']),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export function describeVehicle({ entries, template, createdAt }: Draft): Vehicle {
  const identity = entryOrBlank(entries, 'identity');
  const details = entryOrBlank(entries, 'details');
  const decode = entryOrBlank(entries, 'decode');
  const fromVin = decodeVin(
    identity.nonStandard ? '' : identity.vin,
    wallClock(createdAt).toDate(),
    template.vehicleClass === 'import',
  );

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
    title: name.join(' ') || 'Unnamed vehicle',
    fromVin,
    fields,
    decode: reportDecode(decode),
    clientName: details.clientName.trim(),
    location: details.location.trim(),
    odometer: details.odometer,
    odometerUnit: details.odometerUnit,
  };
}

export function odometerText({ odometer, odometerUnit }: Vehicle): string {
  return odometer === null ? '' : `${formatNumber(odometer)} ${odometerUnit}`;
}
