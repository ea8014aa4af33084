import { BODY } from './body';
import type { Drawing } from './drawing';
import { CAR_PANEL_NAMES, type Panel, PANELS, PICKUP_PANEL_NAMES } from './panels';
import { CAR_PLAN, PICKUP_PLAN, WAGON_PLAN } from './plans';
import {
  inTwoColumns,
  opposite,
  PANEL_SPOTS,
  PLACE_SPOTS,
  type Spot,
  TAG_SPOTS,
  type TagSpots,
} from './spots';
import { PICKUP } from './tracings/pickup';
import { SUV } from './tracings/suv';
import type { BodyTracing } from './tracings/tracing';
import { TWO_DOOR } from './tracings/twoDoor';
import { TWO_DOOR_PICKUP } from './tracings/twoDoorPickup';
import { VAN } from './tracings/van';
import type { BodyDrawing } from './vehicleDrawing';

type Tag = TagSpots[Panel];
/** Those of the left side. The right side mirrors them. */
type SideTags = Record<'fender' | 'door' | 'behindDoor' | 'quarter' | 'rockers', Tag>;

/** From a figure to a tag just above or below it. */
const TAG_STEP = 34;

function tagSpotsOf(figures: Record<Panel, Spot>, side: SideTags): TagSpots {
  const beside = ([x, y]: Spot, step: number): Tag => [[x, y + step]];
  const across = ([tag, leader]: Tag): Tag => [opposite(tag), leader && opposite(leader)];
  return {
    ...TAG_SPOTS,
    hood: beside(figures.hood, TAG_STEP),
    roof: beside(figures.roof, TAG_STEP),
    trunk: beside(figures.trunk, -TAG_STEP),
    'lf-fender': side.fender,
    'rf-fender': across(side.fender),
    'lf-door': side.door,
    'rf-door': across(side.door),
    'lr-door': side.behindDoor,
    'rr-door': across(side.behindDoor),
    'lr-quarter': side.quarter,
    'rr-quarter': across(side.quarter),
    rockers: side.rockers,
  };
}

function byPanel<Value>(valueOf: (panel: Panel) => Value): Record<Panel, Value> {
  return Object.fromEntries(PANELS.map((panel) => [panel, valueOf(panel)])) as Record<Panel, Value>;
}

function body(
  { shapes, panels, anchors }: BodyTracing,
  plan: Drawing,
  tags: SideTags,
): BodyDrawing {
  const panelSpots = byPanel((panel): Spot => [panels[panel][1], panels[panel][2]]);
  const {
    rockers: [, ...rocker],
    ...others
  } = panels;
  return {
    ...BODY,
    diagram: 'body',
    shapes,
    plan,
    places: inTwoColumns({
      ...Object.fromEntries(Object.values(others).map(([name, ...spot]) => [name, spot])),
      'Left rocker': rocker,
      'Right rocker': opposite(rocker),
      ...anchors,
    }),
    panelNames: byPanel((panel) => panels[panel][0]),
    panelSpots,
    tagSpots: tagSpotsOf(panelSpots, tags),
  };
}

const SEDAN: BodyDrawing = {
  ...BODY,
  diagram: 'body',
  plan: CAR_PLAN,
  places: PLACE_SPOTS.body,
  panelNames: CAR_PANEL_NAMES,
  panelSpots: PANEL_SPOTS,
  tagSpots: TAG_SPOTS,
};

// prettier-ignore
export const BODY_DRAWINGS = {
  sedan: SEDAN,
  /** How release 1 drew a pickup. */
  sedanAsPickup: { ...SEDAN, panelNames: PICKUP_PANEL_NAMES, plan: PICKUP_PLAN },
  twoDoor: body(TWO_DOOR, CAR_PLAN, {
    fender: [[152, 130], [100, 178]], door: [[88, 241]], behindDoor: [[104, 358]],
    quarter: [[166, 542], [116, 520]], rockers: [[128, 318], [72, 318]],
  }),
  suv: body(SUV, WAGON_PLAN, {
    fender: [[162, 104], [116, 166]], door: [[98, 225]], behindDoor: [[108, 387]],
    quarter: [[172, 536], [126, 512]], rockers: [[132, 300], [76, 300]],
  }),
  pickup: body(PICKUP, PICKUP_PLAN, {
    fender: [[162, 100], [114, 154]], door: [[96, 211]], behindDoor: [[96, 360]],
    quarter: [[152, 470], [112, 498]], rockers: [[136, 284], [80, 284]],
  }),
  twoDoorPickup: body(TWO_DOOR_PICKUP, PICKUP_PLAN, {
    fender: [[162, 100], [114, 154]], door: [[96, 211]], behindDoor: [[176, 330], [120, 320]],
    quarter: [[104, 401]], rockers: [[136, 276], [80, 276]],
  }),
  van: body(VAN, WAGON_PLAN, {
    fender: [[156, 84], [104, 148]], door: [[108, 260]], behindDoor: [[94, 389]],
    quarter: [[156, 466], [110, 494]], rockers: [[128, 314], [66, 298]],
  }),
} satisfies Record<string, BodyDrawing>;
