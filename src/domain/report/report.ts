import type { Coverage } from '../basics/assessment';
import type { Limits } from '../basics/limits';
import type { BodyDrawingId, DrawingIds } from '../drawings/drawings';
import type { Business } from '../settings/business';
import type { SectionIcon } from '../templates/template';
import type { VehicleClass } from '../templates/vehicleClasses';
import type { BrakeResult } from '../topics/brakes/assessBrake';
import type { CodeResult } from '../topics/codes/assessCode';
import type { ScanResult } from '../topics/codes/assessScan';
import type { DraftItemResult, ItemResult } from '../topics/items/assessItem';
import type { PaintSummary, PanelResult } from '../topics/paint/assessPaint';
import type { PinResult } from '../topics/pins/assessPins';
import type { QuestionResult } from '../topics/questions/questionEntry';
import type { ReportRecalls } from '../topics/recalls/reportRecalls';
import type { Signoff } from '../topics/signoff/signoff';
import type { TireResult } from '../topics/tires/assessTire';
import type { Vehicle } from '../topics/vehicle/describeVehicle';
import type { KnownFact } from '../topics/vehicle/knownFacts';
import type { Evidence, Finding, ReportPhoto } from './finding';
import type { LeftOutItem, ScoreLine } from './scoreSheet';

export type DraftItem = DraftItemResult & Evidence;
/** Its figures and limits keep the words that they were signed with. */
export type SignedItem = ItemResult & Evidence & Record<'measured' | 'limit' | 'failLimit', string>;
export type ReportItem = DraftItem | SignedItem;
export type ReportTire = TireResult & Evidence;
export type ReportBrake = BrakeResult & Evidence;
export type ReportPanel = PanelResult & Evidence;
export type ReportScan = ScanResult & Evidence;
export type CodeEvidence = CodeResult & Evidence;
/** Its title is the question. */
export type ReportQuestion = QuestionResult & Evidence;
/** A pin is always a finding, and shows its number. */
export type ReportPin = PinResult & Evidence & { finding: Finding };

export interface ReportPaint extends PaintSummary {
  drawing: BodyDrawingId;
  panels: ReportPanel[];
}

/** Its counts and points take in the tires, brakes, paint and pins of the role that it holds. */
export interface ReportSection extends ScoreLine {
  icon: SectionIcon;
  items: ReportItem[];
}

export interface ReportCorrection {
  replacesId: string;
  replacesFingerprint: string;
  replacesSignedAt: string;
  reason: string;
  /** What differs from the report that it replaces. A draft works this out only when it is read. */
  changes: string[];
  /** The original's addendum is now under the signature, which `changes` does not count. */
  takesInAddendum: boolean;
}

/** All that screens and exports show. It is free to change: signing stores a record of its own. */
export interface Report {
  inspectionId: string;
  createdAt: string;
  templateName: string;
  vehicleClass: VehicleClass;
  limits: Limits;
  /** Those that take pins, in the order they are shown. */
  drawings: DrawingIds;
  inspector: { name: string; credentials: string };
  business: Business;
  vehicle: Vehicle;
  facts: KnownFact[];
  /** The vehicle's own photos. The first photo among them is the cover. */
  views: Evidence[];
  questions: ReportQuestion[];
  sections: ReportSection[];
  leftOut: LeftOutItem[];
  tires: ReportTire[];
  brakes: ReportBrake[];
  paint: ReportPaint | null;
  pins: ReportPin[];
  scan: ReportScan;
  codes: CodeEvidence[];
  recalls: ReportRecalls;
  /** Worst first. */
  findings: Finding[];
  photos: ReportPhoto[];
  breakdown: ScoreLine[];
  coverage: Coverage;
  pointsOff: number;
  /** Null while nothing is recorded. */
  score: number | null;
  safetyCount: number;
  estimate: { total: number; pricedCount: number };
  signoff: Signoff;
  correction: ReportCorrection | null;
}

/** A signed report's items hold only what prints. */
export function isDraftItem(item: ReportItem): item is DraftItem {
  return 'definition' in item;
}
