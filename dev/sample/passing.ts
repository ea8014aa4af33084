import { isOpen } from '../../src/domain/basics/bands';
import { roundTo } from '../../src/domain/basics/text/numbers';
import type { TemplateItem } from '../../src/domain/templates/template';
import { passingBand } from '../../src/domain/topics/items/grade';
import type { ItemEntry } from '../../src/domain/topics/items/itemEntry';

/** Comfortably inside the limits, and a little different for each reading. */
function passingFigure(item: TemplateItem, reading: number): number {
  const { min, max } = passingBand(item);
  const spread = (reading % 3) * 0.02;
  if (min !== null && max !== null) return min + (max - min) * (0.5 + spread);
  if (min !== null)
    return Math.min(min + Math.abs(min) * (0.1 + spread), item.plausible.max ?? Infinity);
  return (max ?? 0) - Math.abs(max ?? 0) * (0.16 + spread);
}

/** A sound answer for any item, so that the sample stays whole as the template changes. */
export function passingAnswer(item: TemplateItem): Partial<ItemEntry> {
  if (item.kind === 'fluid') return { level: 'ok', condition: 'clean' };
  if (item.kind !== 'measure') return { result: 'pass' };
  // With no limit there is nothing to derive a believable figure from.
  if (isOpen(passingBand(item))) return { skipReason: 'No tool at hand' };
  return {
    figures: Array.from({ length: Math.max(1, item.readings.length) }, (_, reading) =>
      roundTo(passingFigure(item, reading), item.decimals),
    ),
  };
}
