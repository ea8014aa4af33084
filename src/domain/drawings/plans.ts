import { type Drawing, line, type Shape, solid } from './drawing';
import { box, oval } from './paths';

// Small views from above, nose up, with room around them to show where the photographer stands.

const GROUND = { width: 76, height: 88 };

function fourWheeler(...behindWindshield: Shape[]): Drawing {
  return {
    ...GROUND,
    labels: [],
    shapes: [
      solid('rubber', box(22, 19, 32, 11, 2), 0),
      solid('rubber', box(22, 58, 32, 11, 2), 0),
      solid('panel', box(24, 11, 28, 66, 9), 1.5),
      solid('glass', 'M27 31C33 27 43 27 49 31L47 39L29 39Z', 1),
      ...behindWindshield,
      line('headlamp', 3, 'M28 16L32 14M48 16L44 14'),
      line('tailLamp', 3, 'M28 72L32 74M48 72L44 74'),
    ],
  };
}

export const CAR_PLAN = fourWheeler(
  solid('glass', 'M29 59L47 59L48 65C42 67 34 67 28 65Z', 1),
  line('outline', 1, 'M29 39L29 59M47 39L47 59'),
);

export const WAGON_PLAN = fourWheeler(
  solid('glass', 'M29 66L47 66L47 70C42 72 34 72 29 70Z', 1),
  line('outline', 1, 'M29 39L29 66M47 39L47 66'),
);

export const PICKUP_PLAN = fourWheeler(
  solid('frame', box(28, 53, 20, 19, 1), 1),
  line('outline', 1, 'M29 39L29 50M47 39L47 50M24 50L52 50'),
  line('crease', 1, 'M33 56L33 69M38 56L38 69M43 56L43 69'),
);

export const MOTORCYCLE_PLAN: Drawing = {
  ...GROUND,
  labels: [],
  shapes: [
    solid('rubber', box(35, 11, 6, 19, 3), 1),
    solid('rubber', box(34, 58, 8, 19, 3), 1),
    solid('frame', box(28, 40, 20, 8, 2), 1),
    solid('trim', box(32, 45, 12, 21, 5), 1.5),
    solid('panel', oval(38, 39, 7, 9), 1.5),
    line('outline', 2.5, 'M24 31L32 26L44 26L52 31'),
  ],
};
