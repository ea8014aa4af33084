import { z } from 'zod';
import { reportBrakeSchema } from '../brakes/reportBrakes';
import { reportScanSchema } from '../codes/reportScan';
import { evidenceSchema, findingSchema } from '../findings/finding';
import { idSchema } from '../id';
import { reportItemSchema } from '../items/reportItem';
import { reportRecallsSchema } from '../lookups/reportRecalls';
import { reportPaintSchema } from '../paint/reportPaint';
import { reportPhotoSchema } from '../photos/photo';
import { reportPinSchema } from '../pins/reportPins';
import { signoffSchema } from '../signing/signoff';
import { sectionIconSchema, vehicleClassSchema } from '../templates/template';
import { reportTiresSchema } from '../tires/reportTires';
import { vehicleSchema } from '../vehicle/describeVehicle';
import { scoreLineSchema } from './ledger';

/** Its counts and points take in the tires, brakes, paint and pins of the role that it holds. */
const reportSectionSchema = scoreLineSchema.extend({
  icon: sectionIconSchema,
  items: z.array(reportItemSchema),
});
export type ReportSection = z.infer<typeof reportSectionSchema>;

/** All that screens and exports show. They compute nothing of their own. */
export const reportSchema = z.object({
  inspectionId: idSchema,
  createdAt: z.string(),
  templateName: z.string(),
  vehicleClass: vehicleClassSchema,
  inspector: z.object({ name: z.string(), credentials: z.string() }),
  vehicle: vehicleSchema,
  /** The vehicle's own photos. The first photo among them is the cover. */
  views: z.array(evidenceSchema),
  sections: z.array(reportSectionSchema),
  tires: reportTiresSchema,
  brakes: z.array(reportBrakeSchema),
  paint: reportPaintSchema.nullable(),
  pins: z.array(reportPinSchema),
  scan: reportScanSchema,
  recalls: reportRecallsSchema,
  findings: z.array(findingSchema),
  photos: z.array(reportPhotoSchema),
  breakdown: z.array(scoreLineSchema),
  coverage: z.object({ inspected: z.number(), total: z.number() }),
  pointsOff: z.number(),
  /** Null while nothing is recorded. */
  score: z.number().nullable(),
  safetyCount: z.number(),
  estimate: z.object({ total: z.number(), pricedCount: z.number() }),
  signoff: signoffSchema,
});
export type Report = z.infer<typeof reportSchema>;

/** Rounded down, so that 100 means everything. */
export function coveragePercent({ inspected, total }: Report['coverage']): number {
  return total === 0 ? 100 : Math.floor((inspected * 100) / total);
}
