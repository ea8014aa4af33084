import { crease, type Drawing, label, line, part, type Shape, solid } from './drawing';
import { box, oval } from './paths';

const SHAPES: Shape[] = [
  solid(
    'trim',
    'M300,10 C350,10 392,14 412,30 C428,44 434,66 435,92 L435,500 C434,536 430,558 416,572 C398,587 350,590 300,590 C250,590 202,587 184,572 C170,558 166,536 165,500 L165,92 C166,66 172,44 188,30 C208,14 250,10 300,10 Z',
  ),
  ...part(
    'Radiator',
    solid('panel', box(236, 28, 128, 14, 4)),
    crease(
      'M248,32 L248,38 M256,32 L256,38 M264,32 L264,38 M272,32 L272,38 M280,32 L280,38 M288,32 L288,38 M296,32 L296,38 M304,32 L304,38 M312,32 L312,38 M320,32 L320,38 M328,32 L328,38 M336,32 L336,38 M344,32 L344,38 M352,32 L352,38',
    ),
  ),
  ...part('Right rocker', solid('panel', 'M423,192 L435,192 L435,408 L423,408 Z')),
  ...part('Left rocker', solid('panel', 'M177,192 L165,192 L165,408 L177,408 Z')),
  ...part('Right floor pan', solid('panel', 'M326,214 L416,214 L416,356 L326,356 Z')),
  ...part('Left floor pan', solid('panel', 'M274,214 L184,214 L184,356 L274,356 Z')),
  ...part(
    'Right floor pan',
    crease(
      'M336,230 L336,276 M348,230 L348,276 M336,296 L336,342 M348,296 L348,342 M392,230 L392,276 M404,230 L404,276 M392,296 L392,342 M404,296 L404,342 M326,286 L416,286',
    ),
  ),
  ...part(
    'Left floor pan',
    crease(
      'M264,230 L264,276 M252,230 L252,276 M264,296 L264,342 M252,296 L252,342 M208,230 L208,276 M196,230 L196,276 M208,296 L208,342 M196,296 L196,342 M274,286 L184,286',
    ),
  ),
  ...part('Rear floor', solid('panel', oval(280, 528, 31)), crease(oval(280, 528, 19))),
  ...part(
    'Right rail',
    solid(
      'frame',
      'M376,50 L392,50 L392,176 C392,198 378,206 378,228 L378,360 C378,384 394,396 394,420 L394,566 L379,566 L379,422 C379,400 362,388 362,362 L362,226 C362,202 376,194 376,174 Z',
    ),
  ),
  ...part(
    'Left rail',
    solid(
      'frame',
      'M224,50 L208,50 L208,176 C208,198 222,206 222,228 L222,360 C222,384 206,396 206,420 L206,566 L221,566 L221,422 C221,400 238,388 238,362 L238,226 C238,202 224,194 224,174 Z',
    ),
  ),
  ...part('Front crossmember', solid('frame', box(200, 46, 200, 11, 4))),
  ...part('Rear crossmember', solid('frame', box(200, 562, 200, 10, 4))),
  ...part(
    'Subframe',
    solid(
      'frame',
      'M300,164 L358,164 L368,150 L384,150 L384,196 C384,204 370,206 364,200 L350,188 L300,188 L250,188 L236,200 C230,206 216,204 216,196 L216,150 L232,150 L242,164 L300,164 Z',
    ),
  ),
  ...part(
    'Right front suspension',
    solid('panel', 'M380,154 L412,143 L414,152 C398,160 390,170 386,186 L378,186 Z'),
  ),
  ...part(
    'Left front suspension',
    solid('panel', 'M220,154 L188,143 L186,152 C202,160 210,170 214,186 L222,186 Z'),
  ),
  ...part('Subframe', solid('frame', oval(226, 197, 3)), solid('frame', oval(374, 197, 3))),
  ...part(
    'Front axle',
    line('outline', 9, 'M190,132 L410,132'),
    line('panel', 5, 'M190,132 L410,132'),
    solid('panel', box(196, 123, 20, 18, 6)),
    crease('M203,124 L203,140 M209,124 L209,140'),
    solid('panel', box(384, 123, 20, 18, 6)),
    crease('M391,124 L391,140 M397,124 L397,140'),
  ),
  ...part('Right rear suspension', line('outline', 11, 'M404,392 L408,456')),
  ...part('Left rear suspension', line('outline', 11, 'M196,392 L192,456')),
  ...part('Right rear suspension', line('panel', 7, 'M404,392 L408,456')),
  ...part('Left rear suspension', line('panel', 7, 'M196,392 L192,456')),
  ...part(
    'Rear axle',
    solid(
      'panel',
      'M300,450 L348,450 L412,454 L412,468 L348,478 L300,474 L252,478 L188,468 L188,454 L252,450 L300,450 Z',
    ),
  ),
  ...part(
    'Left rear suspension',
    solid('panel', oval(230, 464, 16)),
    crease(oval(230, 464, 10)),
    crease(oval(230, 464, 4)),
  ),
  ...part(
    'Right rear suspension',
    solid('panel', oval(370, 464, 16)),
    crease(oval(370, 464, 10)),
    crease(oval(370, 464, 4)),
  ),
  ...part(
    'Transmission',
    solid(
      'panel',
      'M292,82 L268,84 C260,94 250,98 238,99 C232,100 229,104 229,110 L229,140 C229,148 234,152 242,152 L292,152 Z',
    ),
    crease('M242,110 L242,142 M254,106 L254,142 M266,100 L266,142 M278,94 L278,142'),
  ),
  ...part(
    'Engine',
    solid('panel', box(290, 68, 80, 88, 10)),
    crease(box(301, 80, 58, 54, 10)),
    solid('panel', oval(346, 122, 4)),
  ),
  ...part(
    'Fuel tank',
    solid(
      'panel',
      'M246,368 L316,368 C324,368 328,372 328,380 L328,424 C328,432 324,436 316,436 L244,436 C234,436 230,430 230,422 C230,404 236,396 238,378 C239,371 241,368 246,368 Z',
    ),
    crease('M256,368 L256,436 M262,368 L262,436 M300,368 L300,436 M306,368 L306,436'),
  ),
  ...part(
    'Exhaust',
    line(
      'outline',
      11,
      'M322,150 L322,168 C322,190 300,188 300,210 L300,334 C300,360 344,346 344,380 L344,500 M352,550 L352,588',
    ),
    line(
      'panel',
      7,
      'M322,150 L322,168 C322,190 300,188 300,210 L300,334 C300,360 344,346 344,380 L344,500 M352,550 L352,588',
    ),
    solid('panel', box(285, 214, 30, 46, 13)),
    crease('M291,230 L309,230 M291,237 L309,237 M291,244 L309,244'),
    solid('panel', box(288, 280, 24, 52, 9)),
    solid('panel', box(322, 492, 50, 64, 13)),
    crease('M323,508 L371,508 M323,540 L371,540'),
  ),
  ...part(
    'Left front wheel',
    solid('rubber', box(154, 90, 34, 86, 11)),
    crease('M165,97 L165,169 M177,97 L177,169'),
  ),
  ...part(
    'Right front wheel',
    solid('rubber', box(412, 90, 34, 86, 11)),
    crease('M423,97 L423,169 M435,97 L435,169'),
  ),
  ...part(
    'Left rear wheel',
    solid('rubber', box(154, 418, 34, 86, 11)),
    crease('M165,425 L165,497 M177,425 L177,497'),
  ),
  ...part(
    'Right rear wheel',
    solid('rubber', box(412, 418, 34, 86, 11)),
    crease('M423,425 L423,497 M435,425 L435,497'),
  ),
];

/** A name in the margin at height `row`, with a leader to the point that it names. */
export type Callout = [text: string, row: number, x: number, y: number, part?: string];

/** `margin` is the room for the names on each side. */
export function withCallouts(shapes: Shape[], callouts: Callout[], margin = 132): Drawing {
  const leaders = callouts.flatMap(([, row, x, y, callsOut]) =>
    [
      crease(
        x < 300
          ? `M${margin},${row} L146,${row} L${x},${y}`
          : `M${600 - margin},${row} L454,${row} L${x},${y}`,
      ),
      solid('label', oval(x, y, 2.5), 0),
    ].map((shape) => ({ ...shape, callsOut })),
  );
  const labels = callouts.map(([text, row, x, y, callsOut]) =>
    label(text, x < 300 ? margin - 4 : 606 - margin, row, {
      size: 19,
      anchor: x < 300 ? 'end' : 'start',
      about: { x, y },
      callsOut,
    }),
  );
  // Someone who looks up at a real underside sees the sides swapped, so the drawing names them.
  const sides = [label('Left', 66, 18), label('Right', 534, 18)];
  return {
    width: 600,
    height: 600,
    shapes: [...shapes, ...leaders],
    labels: [...sides, ...labels],
  };
}

/** A generic layout, seen as if through the floor, so that left is on the left as on the body. */
export const UNDERCARRIAGE = withCallouts(SHAPES, [
  ['Transmission', 68, 260, 108],
  ['Engine', 68, 345, 94],
  ['Subframe', 206, 348, 177],
  ['Floor pan', 262, 202, 262],
  ['Rail', 310, 370, 310],
  ['Fuel tank', 388, 280, 388],
  ['Rear axle', 530, 262, 466],
  ['Exhaust', 526, 356, 526],
]);

const COMBUSTION_PARTS = ['Engine', 'Transmission', 'Fuel tank', 'Exhaust'];

/** An electric car has no tank or exhaust for a pin to be named after. */
export const ELECTRIC_UNDERCARRIAGE = withCallouts(
  [
    ...SHAPES.filter((shape) => !COMBUSTION_PARTS.includes(shape.part ?? '')),
    ...part(
      'Drive unit',
      solid('panel', box(244, 82, 112, 72, 12)),
      crease('M264,94 L264,142 M276,94 L276,142 M288,94 L288,142'),
      crease(oval(324, 118, 18)),
    ),
    ...part(
      'Battery pack',
      solid('panel', box(246, 204, 108, 226, 10)),
      crease('M300,216 L300,418 M258,260 L342,260 M258,317 L342,317 M258,374 L342,374'),
    ),
  ],
  [
    ['Drive unit', 68, 344, 94],
    ['Subframe', 206, 348, 177],
    ['Floor pan', 262, 202, 262],
    ['Rail', 310, 370, 310],
    ['Battery pack', 388, 276, 396],
    ['Rear axle', 530, 262, 466],
  ],
);
