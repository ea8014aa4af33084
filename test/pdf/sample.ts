import { sampleEdits } from '../../dev/sample/sampleEdits';
import { SHOTS } from '../../dev/sample/shots';
import { sedan } from '../../src/domain/templates/starting/sedan';
import type { Scenario } from './printJob';

/** The sample inspection, with stand-ins for its pictures, which only a browser can draw. */
export const sample: Scenario = {
  template: sedan,
  signed: true,
  edits: sampleEdits(new Date(2025, 5, 15)),
  photos: SHOTS.map(([subject, , ...marks]) => ({ subject, marks })),
};
