import { z } from 'zod';
import { readableMake } from '../domain/topics/recalls/makes';
import type { DecodeAnswer } from '../domain/topics/vehicle/decodeEntry';
import { type DecodedRow as Row, readFacts, readKind } from './readFacts';

const valueSchema = z
  .string()
  .catch('')
  .transform((value) => value.trim().replace(/^Not Applicable$/, ''));
const rowSchema = z.object({ Make: z.string().pipe(valueSchema) }).catchall(valueSchema);
const replySchema = z.object({ Results: z.tuple([rowSchema], z.unknown()) });

const LAYOUTS: [RegExp, string][] = [
  [/^V-Shaped/i, 'V'],
  [/^W.Shaped/i, 'W'],
  [/^In-Line/i, 'inline-'],
  [/^Horizontally/i, 'flat-'],
];

function joined(separator: string, ...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(separator);
}

function displacement(row: Row): string {
  const [cc, litres] = [Number(row.DisplacementCC), Number(row.DisplacementL)];
  if (row.VehicleType === 'MOTORCYCLE' && cc > 0) return `${Math.round(cc)} cc`;
  return litres > 0 ? `${litres.toFixed(1)} L` : '';
}

function cylinders({ EngineCylinders: count, EngineConfiguration: shape = '' }: Row): string {
  if (!count) return '';
  const prefix = LAYOUTS.find(([pattern]) => pattern.test(shape))?.[1];
  return prefix ? prefix + count : `${count}-cylinder`;
}

function hybridKind(level: string, fuels: string[]): string {
  if (level.includes('PHEV')) return 'plug-in hybrid';
  if (level.includes('Mild HEV')) return 'mild hybrid';
  const hasBoth = fuels.includes('Electric') && fuels.some((fuel) => fuel !== 'Electric');
  return (level ? level.includes('HEV') : hasBoth) ? 'hybrid' : '';
}

/** A hybrid's two fuels come in either order, and the one that it burns names it. */
function powertrain(row: Row): string {
  const fuels = [row.FuelTypePrimary, row.FuelTypeSecondary].flatMap((fuel) => fuel || []);
  const hybrid = hybridKind(row.ElectrificationLevel ?? '', fuels);
  const fuel = fuels.find((name) => !hybrid || name !== 'Electric');
  return joined(
    ' ',
    fuel?.replace(/\b[A-Z](?=[a-z])/g, (initial) => initial.toLowerCase()),
    hybrid,
  );
}

/** A range where one VIN pattern covers several tunes. */
function horsepower(row: Row): string {
  const ends = [row.EngineHP, row.EngineHP_to]
    .map((end) => Math.round(Number(end)))
    .filter((end) => end > 0)
    .sort((a, b) => a - b);
  return ends.length > 0 ? `${[...new Set(ends)].join(' to ')} hp` : '';
}

/** Such as "3.5 L V6 turbo gasoline, 375 hp (GTDI)". EngineModel alone is a code, and often blank. */
function describeEngine(row: Row): string {
  const kind = joined(
    ' ',
    displacement(row),
    cylinders(row),
    row.Turbo === 'Yes' && 'turbo',
    powertrain(row),
  );
  const described = joined(
    ', ',
    kind.replace(/^./, (first) => first.toUpperCase()),
    row.EVDriveUnit?.toLowerCase(),
    horsepower(row),
  );
  const code = row.EngineModel ?? '';
  return described && code ? `${described} (${code})` : described || code;
}

/** Keeps whatever was decoded, whatever the error code. Throws if this is no decode reply. */
export function readDecode(body: unknown): Omit<DecodeAnswer, 'source'> {
  const [row] = replySchema.parse(body).Results;
  if (!row.Make) return { fields: {}, facts: {}, series: '', yearInDoubt: false };
  const fields = {
    year: row.ModelYear,
    make: readableMake(row.Make),
    model: row.Model,
    body: row.BodyClass,
    engine: describeEngine(row),
  };
  return {
    fields: Object.fromEntries(Object.entries(fields).filter(([, value]) => value)),
    facts: readFacts(row),
    kind: readKind(row),
    series: row.Series ?? '',
    yearInDoubt: /model year.*may be incorrect/i.test(row.AdditionalErrorText ?? ''),
  };
}
