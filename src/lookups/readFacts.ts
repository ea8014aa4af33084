import type { Facts } from '../domain/basics/facts';
import type { Decode } from '../domain/topics/vehicle/decodeEntry';

/** One vehicle of a decode reply, by NHTSA's field names. */
export type DecodedRow = Partial<Record<string, string>>;

/** By key words, because NHTSA rewords its values from time to time. */
function firstMatch<Value>(text: string | undefined, table: [RegExp, Value][]): Value | undefined {
  return table.find(([pattern]) => pattern.test(text ?? ''))?.[1];
}

function body({ BodyClass, BodyCabType: cab, Doors }: DecodedRow): Facts['body'] {
  // A tailgate may or may not be counted.
  const [twoDoors, fourDoors] = [/^[23]$/, /^[45]$/].map((count) => count.test(Doors ?? ''));
  const byDoors = twoDoors ? 'twoDoorPickup' : fourDoors ? 'pickup' : undefined;
  const byCab = firstMatch<Facts['body']>(cab, [
    [/^regular/i, 'twoDoorPickup'],
    [/^(crew|mega)/i, 'pickup'],
  ]);
  return firstMatch<Facts['body']>(BodyClass, [
    [/incomplete|motorcycle|off-road/i, undefined],
    [/pickup|utility truck/i, byCab ?? byDoors],
    [/\b(mini)?van\b/i, 'van'],
    [/sedan/i, twoDoors ? 'twoDoor' : 'sedan'],
    [/coupe|convertible|roadster/i, fourDoors ? undefined : 'twoDoor'],
    [/utility vehicle|hatchback|wagon/i, twoDoors ? undefined : 'suv'],
  ]);
}

/** The level of electrification decides, since a hybrid's fuels come in either order. */
function power(row: DecodedRow): Facts['power'] {
  const level = row.ElectrificationLevel ?? '';
  const fuels = [row.FuelTypePrimary, row.FuelTypeSecondary].flatMap((fuel) => fuel || []);
  const burnt = fuels.find((fuel) => fuel !== 'Electric');
  const engine = firstMatch<Facts['power']>(burnt, [
    [/diesel/i, 'diesel'],
    [/gasoline|FFV|E85/i, 'gas'],
  ]);
  if (!level && !fuels.includes('Electric')) return engine;
  if (!level) return burnt ? undefined : 'electric';
  return firstMatch<Facts['power']>(level, [
    [/PHEV/, 'plugIn'],
    [/BEV/, 'electric'],
    // It has none of a hybrid's parts to inspect.
    [/mild/i, engine],
    [/HEV/, 'hybrid'],
  ]);
}

function transmission({ TransmissionStyle }: DecodedRow): Facts['transmission'] {
  return firstMatch<Facts['transmission']>(TransmissionStyle, [
    [/CVT|DCT/, 'cvt'],
    [/^automatic/i, 'automatic'],
    [/^manual/i, 'manual'],
  ]);
}

/** "4x2" names no axle, and cars with all-wheel drive are often filed as "4WD". */
function drive(row: DecodedRow): Facts['drive'] {
  return firstMatch<Facts['drive']>(row.DriveType, [
    [/^FWD/, 'front'],
    [/^RWD/, 'rear'],
    [/^AWD/, 'awd'],
    [/^4WD/, readKind(row) === 'pickup' ? '4wd' : undefined],
  ]);
}

function roof({ BodyClass }: DecodedRow): Facts['roof'] {
  return firstMatch<Facts['roof']>(BodyClass, [
    [/^(convertible|roadster)/i, 'convertible'],
    [/^coupe/i, 'fixed'],
  ]);
}

export function readKind({ BodyClass }: DecodedRow): Decode['kind'] {
  return firstMatch<Decode['kind']>(BodyClass, [
    [/^motorcycle/i, 'motorcycle'],
    [/^pickup|utility truck/i, 'pickup'],
  ]);
}

/** Only those that the reply leaves in no doubt. */
export function readFacts(row: DecodedRow): Facts {
  const read = Object.entries({ body, power, transmission, drive, roof });
  return Object.fromEntries(
    read.map(([fact, from]) => [fact, from(row)]).filter(([, value]) => value),
  );
}
