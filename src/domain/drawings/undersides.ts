import { crease, part, type Shape, solid } from './drawing';
import { box, oval } from './paths';
import { inTwoColumns, PLACE_SPOTS } from './spots';
import { LADDER_FRAME } from './tracings/ladderFrame';
import { REAR_DRIVE } from './tracings/rearDrive';
import type { UnderTracing } from './tracings/tracing';
import { ELECTRIC_UNDERCARRIAGE, UNDERCARRIAGE, withCallouts } from './undercarriage';
import type { VehicleDrawing } from './vehicleDrawing';

const DRIVES_THE_FRONT = /transfer case|front (driveshaft|differential|axle)/i;
const NOT_ELECTRIC =
  /engine|transmission|fuel|exhaust|catalytic|muffler|driveshaft|differential|transfer|leaf/i;

const BATTERY_PACK: UnderTracing = {
  anchors: { 'Battery pack': [280, 290] },
  callouts: { 'Battery pack': ['Battery pack', 376, 276, 376] },
  shapes: part(
    'Battery pack',
    solid('panel', box(244, 200, 112, 196, 10)),
    crease('M300,212 L300,384 M256,250 L344,250 M256,298 L344,298 M256,346 L344,346'),
  ),
};

/** Reaches the driveshaft where there is no transfer case. */
const TAIL_HOUSING: UnderTracing = {
  anchors: {},
  callouts: {},
  shapes: part('Transmission', solid('panel', 'M286,262 L314,262 L309,300 L291,300 Z')),
};

const DRIVEN_FRONT: UnderTracing = {
  // The last three move out from under the axles.
  anchors: {
    'Left front axle': [236, 125],
    'Right front axle': [364, 125],
    'Left front suspension': [213, 144],
    'Right front suspension': [387, 144],
    'Front subframe': [233, 152],
  },
  callouts: { 'Left front axle': ['Front axle', 120, 236, 125] },
  shapes: [
    ...part('Left front axle', ...halfShaft(188)),
    ...part('Right front axle', ...halfShaft(342)),
  ],
};

/** With a boot at each end. */
function halfShaft(x: number): Shape[] {
  const outlines = [box(x, 121, 70, 8, 2), box(x + 4, 117, 16, 16, 6), box(x + 50, 117, 16, 16, 6)];
  return outlines.map((outline) => solid('panel', outline));
}

function driveUnit(name: string, y: number, row: number): UnderTracing {
  const fins = [262, 274, 286].map((x) => `M${x},${y - 16} L${x},${y + 16}`);
  return {
    anchors: { [name]: [300, y] },
    callouts: { [name]: ['Drive unit', row, 326, y] },
    shapes: part(
      name,
      solid('panel', box(246, y - 26, 108, 52, 12)),
      crease(fins.join(' ')),
      crease(oval(326, y, 15)),
    ),
  };
}

const REAR_MOTOR = [BATTERY_PACK, driveUnit('Rear drive unit', 456, 382)];
const BOTH_MOTORS = [...REAR_MOTOR, driveUnit('Front drive unit', 127, 56)];

/** Wide enough for "Crossmember". */
const MARGIN = 142;

/** A tracing less the parts whose names match `without`, with others laid over it. */
function underside(
  base: UnderTracing,
  without?: RegExp,
  added: UnderTracing[] = [],
): VehicleDrawing {
  const layers = [base, ...added];
  const kept = <Value>(byPart: Record<string, Value>): [string, Value][] =>
    Object.entries(byPart).filter(([name]) => !without?.test(name));
  return {
    ...withCallouts(
      layers.flatMap(({ shapes }) => shapes).filter((shape) => !without?.test(shape.part ?? '')),
      layers
        .flatMap(({ callouts }) => kept(callouts))
        .map(([name, [text, row, x, y]]) => [text, row, x, y, name]),
      MARGIN,
    ),
    diagram: 'under',
    places: inTwoColumns(Object.fromEntries(layers.flatMap(({ anchors }) => kept(anchors)))),
  };
}

export const UNDERSIDES = {
  underside: { ...UNDERCARRIAGE, diagram: 'under', places: PLACE_SPOTS.under },
  rearDriveUnderside: underside(REAR_DRIVE),
  classicUnderside: underside(REAR_DRIVE, /catalytic/),
  allWheelUnderside: underside(REAR_DRIVE, undefined, [DRIVEN_FRONT]),
  electricUnderside: { ...ELECTRIC_UNDERCARRIAGE, diagram: 'under', places: PLACE_SPOTS.under },
  rearMotorUnderside: underside(REAR_DRIVE, NOT_ELECTRIC, REAR_MOTOR),
  dualMotorUnderside: underside(REAR_DRIVE, NOT_ELECTRIC, BOTH_MOTORS),
  fourWheelFrame: underside(LADDER_FRAME),
  suvFrame: underside(LADDER_FRAME, /leaf spring/),
  rearDriveFrame: underside(LADDER_FRAME, DRIVES_THE_FRONT, [TAIL_HOUSING]),
  electricFrame: underside(LADDER_FRAME, NOT_ELECTRIC, BOTH_MOTORS),
} satisfies Record<string, VehicleDrawing>;
