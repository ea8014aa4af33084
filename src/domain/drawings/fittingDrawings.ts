import { applies, type AppliesTo, type Fact, type Facts } from '../basics/facts';
import type { DrawingId, DrawingIds } from './drawings';
import type { Diagram } from './vehicleDrawing';

const PICKUPS = ['pickup', 'twoDoorPickup'] as const;

/** The first that applies. Any other vehicle has the plain `underside`. */
const UNDERSIDE_BY_FACTS: [AppliesTo, DrawingId][] = [
  [{ power: ['electric'], drive: ['front'] }, 'electricUnderside'],
  [{ power: ['electric'], drive: ['rear'] }, 'rearMotorUnderside'],
  [{ power: ['electric'], body: [...PICKUPS] }, 'electricFrame'],
  [{ power: ['electric'] }, 'dualMotorUnderside'],
  [{ body: [...PICKUPS, 'van'], drive: ['rear'] }, 'rearDriveFrame'],
  [{ body: [...PICKUPS, 'van'], drive: ['4wd'] }, 'fourWheelFrame'],
  [{ body: ['suv'], drive: ['4wd'] }, 'suvFrame'],
  [{ drive: ['rear'], modelYear: ['before1975'] }, 'classicUnderside'],
  [{ drive: ['rear'] }, 'rearDriveUnderside'],
  [{ drive: ['awd', '4wd'] }, 'allWheelUnderside'],
];

export const CHOSEN_BY: Record<Diagram, Fact[]> = {
  body: ['body'],
  under: ['body', 'power', 'drive'],
  motorcycle: [],
};

/** A body's drawing has its name. Only a motorcycle has no body. */
export function fittingDrawings(facts: Facts): DrawingIds {
  if (!facts.body) return ['motorcycle'];
  const fitting = UNDERSIDE_BY_FACTS.find(([appliesTo]) => applies(appliesTo, facts));
  return [facts.body, fitting?.[1] ?? 'underside'];
}
