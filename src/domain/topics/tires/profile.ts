import { roundTo } from '../../basics/text/numbers';
import type { Tread } from '../../basics/tread';

interface Size {
  width: number;
  height: number;
}

interface MeasuredPoint {
  depth: Tread | null;
  low: boolean;
}

interface TreadProfile {
  /** SVG paths, left to right. A blank block is drawn as an outline, since its height means nothing. */
  blocks: { path: string; state: 'blank' | 'ok' | 'low' }[];
  /** The casing that the blocks stand on, as the attributes of an SVG rect. */
  casing: Size & { x: number; y: number; rx: number };
  /** Where the threshold line crosses the whole width. */
  limitY: number;
}

/** The drawing is this many thresholds tall, until deeper tread needs more. */
const THRESHOLDS_TALL = 2;

function blockPath(
  { left, right, top, floor }: Record<'left' | 'right' | 'top' | 'floor', number>,
  corners: { left: number; right: number },
): string {
  const at = (x: number, y: number): string => `${roundTo(x, 2)} ${roundTo(y, 2)}`;
  const drop = (radius: number): number => Math.min(top + radius, floor);
  return [
    `M${at(left, floor)}`,
    `L${at(left, drop(corners.left))}`,
    `Q${at(left, top)} ${at(left + corners.left, top)}`,
    `L${at(right - corners.right, top)}`,
    `Q${at(right, top)} ${at(right, drop(corners.right))}`,
    `L${at(right, floor)}Z`,
  ].join('');
}

/** A tire in cross-section, to scale against the threshold, for the screen and the PDF. */
export function treadProfile(
  points: MeasuredPoint[],
  threshold: Tread,
  { width, height }: Size,
): TreadProfile {
  const casingHeight = Math.round(height / 7);
  const floor = height - casingHeight;
  const fullMm = Math.max(
    threshold.mm * THRESHOLDS_TALL,
    ...points.map(({ depth }) => depth?.mm ?? 0),
    1,
  );
  const yOf = (mm: number): number => floor - (mm / fullMm) * (floor - 1);

  const gap = width / 25;
  const inset = gap / 3;
  const blockWidth = (width - 2 * inset - gap * (points.length - 1)) / points.length;
  const corner = (shoulder: boolean): number => blockWidth / (shoulder ? 5 : 25);
  return {
    blocks: points.map(({ depth, low }, index) => {
      const left = inset + index * (blockWidth + gap);
      // Bald tread keeps a sliver, so that it cannot be taken for a missing reading.
      const top = Math.min(yOf(depth?.mm ?? fullMm), floor - casingHeight / 4);
      return {
        path: blockPath(
          { left, right: left + blockWidth, top, floor },
          { left: corner(index === 0), right: corner(index === points.length - 1) },
        ),
        state: depth ? (low ? 'low' : 'ok') : 'blank',
      };
    }),
    casing: { x: 0, y: floor, width, height: casingHeight, rx: casingHeight / 2.5 },
    limitY: roundTo(yOf(threshold.mm), 2),
  };
}
