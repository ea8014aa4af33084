import { roundTo } from '../../src/domain/basics/text/numbers';
import type { TemplateItem } from '../../src/domain/templates/template';
import { passingBand } from '../../src/domain/topics/items/grade';
import type { ItemEntry } from '../../src/domain/topics/items/itemEntry';

/** By item id, in US units: the figures that no fixed limit suggests. They agree with each other. */
const SOUND_FIGURES: Record<string, number[]> = {
  'papers.documentedOdometer': [48_500],
  'papers.airTemperature': [72],
  'engine.coldTemperature': [74],
  'engine.restingVoltage': [12.62],
  'engine.ratedAmps': [500],
  'engine.measuredAmps': [480],
  'running.compression': [150, 160],
  'body.windshieldDamage': [0],
  'wheels.placardPressure': [32, 32],
  'wheels.coldPressure': [30, 32, 32, 31],
  'wheels.padLining': [7, 8],
  'cabin.coldVent': [42],
  'classic.coldVent': [48],
  'drive.distance': [8.5],
  'drive.topSpeed': [65],
  'truck.weightRating': [10_000],
  'truck.engineHours': [1800],
  'truck.idleHours': [310],
  'truck.innerPressure': [32, 31],
  'traction.charge': [64],
  'traction.range': [155],
  'traction.ratedRange': [259],
  'traction.acPower': [7.2],
  'electric.warrantyMonths': [30],
  'electric.warrantyDistance': [50_000],
  'electric.consumption': [280],
  'bikeChassis.pressure': [32, 33],
  'bikeChassis.rotorThickness': [4.9, 4.85],
  'bikeChassis.forkSag': [35],
  'bikeChassis.rearSag': [32],
  'import.auctionOdometer': [71_000],
  'import.exportOdometer': [70_400],
  'import.placardPressure': [32, 32],
  'import.clearance': [135],
};

/** Comfortably inside the limits, and a little different for each reading. */
function passingFigure(item: TemplateItem, reading: number): number {
  const { min, max } = passingBand(item);
  const spread = (reading % 3) * 0.02;
  if (min !== null && max !== null) return min + (max - min) * (0.5 + spread);
  if (min !== null)
    return Math.min(min + Math.abs(min) * (0.1 + spread), item.plausible.max ?? Infinity);
  return (max ?? 0) - Math.abs(max ?? 0) * (0.16 + spread);
}

/** One for each reading of a starting measure. */
export function soundFigures(item: TemplateItem): number[] {
  return (
    SOUND_FIGURES[item.id] ??
    Array.from({ length: Math.max(1, item.readings.length) }, (_, reading) =>
      roundTo(passingFigure(item, reading), item.decimals),
    )
  );
}

/** A sound answer for any item, so that the sample stays whole as the template changes. */
export function passingAnswer(item: TemplateItem): Partial<ItemEntry> {
  if (item.kind === 'fluid') return { level: 'ok', condition: 'clean' };
  return item.kind === 'measure' ? { figures: soundFigures(item) } : { result: 'pass' };
}
