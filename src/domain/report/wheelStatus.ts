import { someButNotAll } from '../basics/assessment';
import type { ReportBrake, ReportTire } from './report';

export type ReportWheel = ReportTire | ReportBrake;

/** Figures within their limits are "no flags", which claims less than a pass. A note can say anything. */
export type WheelStatus =
  'flagged' | 'noFlags' | 'noted' | 'partlyMeasured' | 'notInspected' | 'notFitted';

export function isPartlyMeasured(wheel: ReportWheel): boolean {
  if ('points' in wheel) return someButNotAll(wheel.points.map(({ depth }) => depth !== null));
  const needed = [wheel.padPct, wheel.rotor];
  return needed.includes(null) && [...needed, wheel.rotorMm].some((taken) => taken !== null);
}

export function wheelStatus(wheel: ReportWheel): WheelStatus {
  if (wheel.finding) return 'flagged';
  if ('notFitted' in wheel && wheel.notFitted) return 'notFitted';
  if (wheel.inspected) return wheel.note ? 'noted' : 'noFlags';
  return isPartlyMeasured(wheel) ? 'partlyMeasured' : 'notInspected';
}

/** It counts in the coverage, and is not done. */
export function isStillToMeasure(wheel: ReportWheel): boolean {
  return !wheel.inspected && wheelStatus(wheel) !== 'notFitted';
}
