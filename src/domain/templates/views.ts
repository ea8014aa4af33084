import { applies, type AppliesTo, type Facts, titleFor } from '../basics/facts';
import type { Point } from '../drawings/paths';

/** How to take a view. The points are on the vehicle's plan. */
export interface ViewGuide {
  stand: string;
  frame: string;
  from: Point;
  toward: Point;
}

export interface VehicleView {
  title: string;
  /** A view without one is no part of the walk. */
  guide?: ViewGuide;
  appliesTo?: AppliesTo;
  titleIfElectric?: string;
}

type Place = [x: number, y: number];

function view(
  title: string,
  stand: string,
  frame: string,
  from: Place,
  toward: Place,
): VehicleView {
  const point = ([x, y]: Place): Point => ({ x, y });
  return { title, guide: { stand, frame, from: point(from), toward: point(toward) } };
}

function corner(side: 'Left' | 'Right', end: 'front' | 'rear'): VehicleView {
  return view(
    `${side} ${end}`,
    'Stand at this corner',
    `Fit the ${end} and the whole ${side.toLowerCase()} side in the frame.`,
    [side === 'Left' ? 8 : 68, end === 'front' ? 8 : 80],
    [38, 44],
  );
}

const STANDARD_VIEWS = {
  'front-left': corner('Left', 'front'),
  'front-right': corner('Right', 'front'),
  'rear-right': corner('Right', 'rear'),
  'rear-left': corner('Left', 'rear'),
  odometer: view(
    'Odometer',
    'Sit at the wheel',
    'Switch on, and show the total, not the trip.',
    [32, 50],
    [32, 30],
  ),
  'vin-plate': view(
    'VIN plate',
    'Go close to the plate',
    'Every character should be sharp. Avoid glare.',
    [9, 31],
    [31, 31],
  ),
  engine: view(
    'Engine bay',
    'Stand at the front',
    'Raise the hood and fit in the whole bay.',
    [38, 7],
    [38, 29],
  ),
  cabin: view(
    'Cabin',
    'Open a front door',
    'Fit in the front seats and the dash.',
    [9, 50],
    [44, 42],
  ),
};

const OTHER_VIEWS = { title: 'Other views' };

export const CAR_VIEWS: Record<string, VehicleView> = {
  ...STANDARD_VIEWS,
  engine: { ...STANDARD_VIEWS.engine, titleIfElectric: 'Under the hood' },
  bed: {
    ...view('Bed', 'Lower the tailgate', 'Fit in the floor and both walls.', [38, 81], [38, 56]),
    appliesTo: { body: ['pickup', 'twoDoorPickup'] },
  },
  cargo: {
    ...view('Cargo area', 'Open the back', 'Fit in the floor and both walls.', [38, 81], [38, 56]),
    appliesTo: { body: ['van'] },
  },
  other: OTHER_VIEWS,
};

export const MOTORCYCLE_VIEWS = {
  ...STANDARD_VIEWS,
  odometer: view(
    'Odometer',
    'Stand over the seat',
    'Switch on, and show the total, not the trip.',
    [38, 50],
    [38, 25],
  ),
  'vin-plate': view(
    'VIN plate',
    'Go to the steering head',
    'Turn the bars aside to show every character.',
    [64, 24],
    [39, 28],
  ),
  engine: view(
    'Engine',
    'Crouch at the side',
    'Fit in the whole engine and its pipes.',
    [68, 44],
    [38, 44],
  ),
  cabin: view(
    'Controls',
    'Stand behind the seat',
    'Fit in both grips, the levers and the dials.',
    [38, 68],
    [38, 26],
  ),
  other: OTHER_VIEWS,
};

/** The views that a vehicle has. One with a photo is never dropped. */
export function viewsFor(
  views: Record<string, VehicleView>,
  facts: Facts,
  photographed: string[],
): { id: string; title: string }[] {
  return Object.entries(views)
    .filter(([id, { appliesTo = {} }]) => applies(appliesTo, facts) || photographed.includes(id))
    .map(([id, named]) => ({ id, title: titleFor(named, facts) }));
}
