import fc from 'fast-check';
import { onceSigned, reportWith } from '../../../test/drafts';
import { placesOf } from '../drawings/places';
import { patchEntry, removeSubject } from './edits';
import { addPin, movePin } from './pinEdits';

const HOOD = { x: 0.5, y: 0.2 };
const ROOF = { x: 0.5, y: 0.57 };

test('a pin is a finding under the Body weight', () => {
  const report = reportWith([
    addPin('a', 'sedan', HOOD),
    addPin('b', 'sedan', ROOF),
    patchEntry('pin:b', { type: 'dent', severity: 'major', estimate: 350 }),
  ]);
  expect(report.findings).toMatchObject([
    { number: 1, title: 'Roof: dent', points: 20, estimate: 350 },
    { number: 2, title: 'Hood: damage', severity: 'minor', points: 4 },
  ]);
  expect(report.score).toBe(76);
});

test('pins are numbered a drawing at a time, in the order of pinning', () => {
  const { pins } = reportWith([
    addPin('c', 'sedan', HOOD),
    addPin('b', 'underside', HOOD),
    addPin('a', 'sedan', ROOF),
  ]);
  expect(pins.map(({ id }) => id)).toEqual(['c', 'a', 'b']);
});

test('pins that share a sequence number are in one order however they were read', () => {
  const [a, b] = [patchEntry('pin:a', { sequence: 1 }), patchEntry('pin:b', { sequence: 1 })];
  expect(reportWith([b, a]).pins).toEqual(reportWith([a, b]).pins);
});

test('a moved pin takes the name of its new place and keeps the rest', () => {
  const { pins } = reportWith([
    addPin('a', 'sedan', HOOD),
    patchEntry('pin:a', { type: 'rust', note: 'Bubbling.' }),
    movePin({ id: 'a', drawing: 'sedan' }, ROOF),
  ]);
  expect(pins).toMatchObject([{ ...ROOF, title: 'Rust, roof', note: 'Bubbling.' }]);
});

test('moving a deleted pin does not bring it back', () => {
  const report = reportWith([
    addPin('a', 'sedan', HOOD),
    removeSubject('pin:a'),
    movePin({ id: 'a', drawing: 'sedan' }, ROOF),
  ]);
  expect(report.pins).toEqual([]);
  expect(report.score).toBeNull();
});

test('the signed record holds a pin exactly where it was dropped', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(fraction, fraction, (x, y) => {
      const report = reportWith([
        addPin('a', 'underside', HOOD),
        movePin({ id: 'a', drawing: 'underside' }, { x, y }),
      ]);
      expect(onceSigned(report).pins).toEqual([{ ...report.pins[0], x, y }]);
    }),
  );
});

test('a second pin picked from the list stays on its place', () => {
  for (const place of placesOf('sedan')) {
    const { pins } = reportWith([addPin('a', 'sedan', place), addPin('b', 'sedan', place)]);
    expect(pins.map((pin) => pin.place)).toEqual([place.name, place.name]);
  }
});

test('pins picked for one panel do not hide each other', () => {
  const roof = placesOf('sedan').find(({ name }) => name === 'Roof')!;
  const { pins } = reportWith(['a', 'b', 'c', 'd'].map((id) => addPin(id, 'sedan', roof)));
  const gaps = pins.flatMap((a, at) =>
    pins.slice(at + 1).map((b) => Math.hypot(a.x - b.x, a.y - b.y)),
  );
  expect(Math.min(...gaps)).toBeGreaterThan(0.08);
});
