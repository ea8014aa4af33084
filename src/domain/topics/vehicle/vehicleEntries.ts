import { z } from 'zod';
import { factsSchema } from '../../basics/facts';
import { treadUnitSchema } from '../../basics/tread';
import { AXLES } from '../../basics/wheels';
import { drawingIdSchema } from '../../drawings/drawings';

export const VEHICLE_FIELDS = ['year', 'make', 'model', 'body', 'engine'] as const;
export type VehicleField = (typeof VEHICLE_FIELDS)[number];

export const vehicleFieldsSchema = z.partialRecord(z.enum(VEHICLE_FIELDS), z.string());

export const identitySchema = z.object({
  vin: z.string().default(''),
  vinSource: z.enum(['scan', 'ocr', 'typed']).default('typed'),
  nonStandard: z.boolean().default(false),
  /** The suggestion that was taken: look-alike characters, or a check digit worked out afresh. */
  vinCorrection: z.enum(['lookalikes', 'checkDigit']).nullable().default(null),
});
export type Identity = z.infer<typeof identitySchema>;

export const detailsSchema = z.object({
  /** What the inspector typed, which always wins over what was fetched. */
  overrides: vehicleFieldsSchema.default({}),
  clientName: z.string().default(''),
  location: z.string().default(''),
  /** In dollars. */
  askingPrice: z.number().nullable().default(null),
  stockNumber: z.string().default(''),
  odometer: z.number().nullable().default(null),
  odometerUnit: z.enum(['mi', 'km']).default('mi'),
  treadUnit: treadUnitSchema.default('32nds'),
  dualRear: z.boolean().default(false),
  /** Continue no longer leads to the vehicle photos. */
  photosSkipped: z.boolean().default(false),
  /** The vehicle's facts were asked for, so Continue does not ask again. */
  factsSeen: z.boolean().default(false),
});
export type Details = z.infer<typeof detailsSchema>;

export const HIGHEST_ODOMETER = 1_999_999;
export const HIGHEST_PRICE = 99_999_999;

export function isOdometerReading(figure: number): boolean {
  return figure >= 0 && figure <= HIGHEST_ODOMETER;
}

export function isAskingPrice(dollars: number): boolean {
  return dollars > 0 && dollars <= HIGHEST_PRICE;
}

export const chosenFactsSchema = z.object({
  chosen: factsSchema.default({}),
  /** Those that pins and paint readings were last made on or moved to. */
  drawings: z.array(drawingIdSchema).default([]),
  drumAxles: z.array(z.enum(AXLES)).default([]),
});
