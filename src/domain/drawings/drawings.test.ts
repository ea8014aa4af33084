import { reportWith } from '../../../test/drafts';
import { sha256 } from '../../../test/readExports';
import { STANDARD_LIMITS } from '../basics/limits';
import { patchEntry } from '../inspection/edits';
import { heatMap } from '../topics/paint/heatMap';
import { BODY_DRAWINGS } from './bodies';
import { BODY } from './body';
import { DRAWING_IDS, drawingOf } from './drawings';
import { nearestPanel } from './nearestShape';
import { distanceToOutline, encloses, outlineOf } from './outlines';
import { PANELS } from './panels';
import { fractionOf, oval } from './paths';
import { TOP_VIEW, topViewOf } from './topView';

const TESTABLE_PATH = /^(([ML][\d.]+,[\d.]+|C([\d.]+,[\d.]+ ?){3}|Z) ?)+$/;

test.each(DRAWING_IDS)('a tap can be tested against every shape of the %s', (id) => {
  expect(drawingOf(id).shapes.filter(({ d }) => !TESTABLE_PATH.test(d))).toEqual([]);
});

// Signed pins lie on these. A better drawing needs a new id.
test.each([
  ['sedan', '56e5ed92a0e2af1b'],
  ['sedanAsPickup', '56e5ed92a0e2af1b'],
  ['underside', '000fc1e7be2bc17e'],
  ['electricUnderside', 'bf75971201d94890'],
  ['motorcycle', '4f8931708fb27bb5'],
  ['twoDoor', '980393c44e2ac4da'],
  ['suv', '68c58b1f5c2dbcde'],
  ['pickup', 'be32ee3555f72a02'],
  ['twoDoorPickup', 'f5f5d189fb9b8974'],
  ['van', 'bc2daefa44bfc11d'],
  ['rearDriveUnderside', '9e58018aacc99b54'],
  ['classicUnderside', 'f16ef27e7e07ebe0'],
  ['allWheelUnderside', 'c8aa5ef00f1e058d'],
  ['rearMotorUnderside', 'b9d4979a58d29690'],
  ['dualMotorUnderside', '58b58b26eabaf8e7'],
  ['fourWheelFrame', '682ad9bc55aec278'],
  ['suvFrame', 'a572366ef17a8d85'],
  ['rearDriveFrame', '76a6bbd43cf2fd20'],
  ['electricFrame', '9f6a7f7e1c881121'],
])('the released %s has not changed', (id, outline) => {
  const { width, height, shapes } = drawingOf(id);
  const geometry = JSON.stringify([width, height, shapes.map(({ d }) => d)]);
  expect(sha256(Buffer.from(geometry)).slice(0, 16)).toBe(outline);
});

test('an outline follows its curves', () => {
  const circle = outlineOf(oval(100, 100, 50));
  expect(encloses(circle, { x: 134, y: 134 })).toBe(true);
  expect(encloses(circle, { x: 137, y: 137 })).toBe(false);
  expect(distanceToOutline(circle, { x: 160, y: 180 })).toBeCloseTo(50, 0);
});

describe.each(Object.entries(BODY_DRAWINGS))('the %s', (_id, body) => {
  test('has each paint figure on its own panel', () => {
    const under = PANELS.map((panel) => body.panelSpots[panel]).map(([x, y]) =>
      nearestPanel(body, fractionOf({ x, y }, body)),
    );
    expect(under).toEqual(PANELS);
  });

  test('has a view from above that fits its crop', () => {
    const { shapes } = topViewOf(body);
    const xs = shapes.flatMap(({ d }) => outlineOf(d).flat()).map(({ x }) => x - TOP_VIEW.x);
    expect(xs.filter((x) => x < 0 || x > TOP_VIEW.width)).toEqual([]);
    expect(shapes.map(({ part }) => part)).toContain('Left mirror');
  });
});

describe('the heat map', () => {
  const readings = { hood: 100, roof: 100, rockers: 120, 'lf-fender': 170, trunk: 60 };
  const edits = Object.entries(readings).map(([panel, microns]) =>
    patchEntry(`panel:${panel}`, { microns }),
  );
  const map = heatMap(reportWith(edits).paint!, { unseen: [], foldingTop: false }, STANDARD_LIMITS);

  test('fills only the panels that were measured', () => {
    const fillOf = (panel: string) =>
      map.shapes.find((shape) => shape.fill && shape.panel === panel)?.fill;
    expect(['hood', 'rockers', 'trunk', 'lf-door'].map(fillOf)).toEqual([
      'near',
      'apart',
      'outlier',
      'panel',
    ]);
  });

  test('shows each figure, and a percentage for each outlier', () => {
    const texts = map.labels.slice(BODY.labels.length).map(({ text }) => text);
    expect(texts).toEqual(['100', '+70%', '170', '100', '−40%', '60', '120']);
  });

  test('takes a tap on a figure that overhangs its panel for that panel', () => {
    expect(nearestPanel(map, fractionOf({ x: 62, y: 305 }, map))).toBe('rockers');
    expect(nearestPanel(map, fractionOf({ x: 85, y: 198 }, map))).toBe('lf-fender');
  });
});
