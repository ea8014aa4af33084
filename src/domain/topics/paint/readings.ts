import type { Panel } from '../../drawings/panels';
import type { PanelResult } from './assessPaint';

/** Outside this a reading is more likely a slip, or a gauge set to mils, than real paint. */
export const USUAL_MICRONS = { min: 30, max: 800 };
export const MOST_MICRONS = 9999;

/** Only an unusual reading can be kept. A gauge shows 0 on plastic, which is no reading at all. */
export function readingProblem(
  microns: number,
): 'notPositive' | 'tooThick' | 'thin' | 'thick' | null {
  if (microns <= 0) return 'notPositive';
  if (microns > MOST_MICRONS) return 'tooThick';
  if (microns < USUAL_MICRONS.min) return 'thin';
  return microns > USUAL_MICRONS.max ? 'thick' : null;
}

export function isUsuallyPlastic(panel: Panel): boolean {
  return panel === 'front-bumper' || panel === 'rear-bumper';
}

/** A lap resumes after its last reading. Panels passed over, such as a coupe's rear doors, stay empty. */
export function nextPanelToMeasure(panels: PanelResult[]): Panel {
  const last = panels.map(({ microns }) => microns !== null).lastIndexOf(true);
  return panels[last + 1]?.panel ?? 'front-bumper';
}
