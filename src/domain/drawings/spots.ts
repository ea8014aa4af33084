import { BODY } from './body';
import type { Panel } from './panels';

/** A point in a drawing's own units. */
export type Spot = [x: number, y: number];

export const PANEL_SPOTS: Record<Panel, Spot> = {
  'front-bumper': [300, 38],
  hood: [300, 124],
  'lf-fender': [99, 187],
  'lf-door': [84, 252],
  roof: [300, 344],
  'lr-door': [86, 358],
  'lr-quarter': [112, 484],
  trunk: [300, 520],
  'rear-bumper': [300, 569],
  'rr-quarter': [488, 484],
  'rr-door': [514, 358],
  'rf-door': [516, 252],
  'rf-fender': [501, 187],
  rockers: [40, 305],
};

/** Where an outlier's tag goes, clear of every figure, and where a leader from it ends. */
export type TagSpots = Record<Panel, [tag: Spot, leader?: Spot]>;

export const TAG_SPOTS: TagSpots = {
  'front-bumper': [
    [446, 26],
    [380, 40],
  ],
  hood: [[300, 158]],
  'lf-fender': [
    [158, 100],
    [110, 156],
  ],
  'lf-door': [[94, 219]],
  roof: [[300, 378]],
  'lr-door': [[104, 388]],
  'lr-quarter': [
    [166, 524],
    [124, 502],
  ],
  trunk: [[300, 486]],
  'rear-bumper': [
    [444, 580],
    [380, 564],
  ],
  'rr-quarter': [
    [434, 524],
    [476, 502],
  ],
  'rr-door': [[496, 388]],
  'rf-door': [[506, 219]],
  'rf-fender': [
    [442, 100],
    [490, 156],
  ],
  rockers: [
    [128, 305],
    [72, 305],
  ],
};

export function opposite([x, y]: Spot): Spot {
  return [BODY.width - x, y];
}

function bothSides(spot: Spot): Spot[] {
  return [spot, opposite(spot)];
}

// prettier-ignore
const BODY_PART_SPOTS: Spot[] = [[220, 70], [226, 532], [188, 230], [144, 290], [144, 370], [50, 142], [50, 452]];
// prettier-ignore
const UNDER_SIDE_SPOTS: Spot[] = [[230, 300], [200, 262], [171, 300], [206, 156], [230, 464], [171, 110], [171, 480]];

/** A point on every panel and part, in the order of a two-column list with left on the left. */
// prettier-ignore
export const PLACE_SPOTS: Record<'body' | 'under' | 'motorcycle', Spot[]> = {
  body: [
    ...(['front-bumper', 'rear-bumper', 'hood', 'trunk'] as const).map((id) => PANEL_SPOTS[id]),
    ...(['lf-fender', 'lf-door', 'lr-door', 'lr-quarter', 'rockers'] as const)
      .flatMap((id) => bothSides(PANEL_SPOTS[id])),
    PANEL_SPOTS.roof, [300, 230], ...BODY_PART_SPOTS.flatMap(bothSides), [300, 454],
  ],
  under: [
    [330, 106], [260, 122], [270, 176], [300, 35], [280, 402], [300, 306], [394, 132], [290, 462],
    [340, 52], [280, 567], ...UNDER_SIDE_SPOTS.flatMap(bothSides), [280, 528],
  ],
  motorcycle: [
    [52, 330], [540, 332], [80, 186], [556, 172], [152, 170], [441, 208], [204, 62], [144, 116],
    [264, 122], [400, 146], [516, 140], [356, 180], [272, 250], [440, 306], [198, 186], [410, 247],
    [396, 262], [358, 285],
  ],
};

/** Named spots in the order of a two-column list, with left on the left. */
export function inTwoColumns(anchors: Record<string, Spot>): Spot[] {
  const names = Object.keys(anchors);
  const pairs = names
    .filter((name) => name.startsWith('Left '))
    .flatMap((name) => [name, name.replace('Left', 'Right')]);
  const middle = names.filter((name) => !pairs.includes(name));
  const odd = middle.splice(middle.length - (middle.length % 2));
  return [...middle, ...pairs, ...odd].map((name) => anchors[name]).filter((spot) => !!spot);
}
