import fc from 'fast-check';
import { draftWith, onceSigned, reportWith, settings } from '../../../test/drafts';
import { upgradedPhone } from '../../../test/releases';
import { FACT_VALUES } from '../basics/facts';
import { DRAWING_IDS } from '../drawings/drawings';
import { fittingDrawings } from '../drawings/fittingDrawings';
import { placeAt, placesOf } from '../drawings/places';
import { reportOf } from '../record/inspection';
import { buildReport } from '../report/buildReport';
import { settle } from './consequences';
import { ownDrawings } from './draftDrawings';
import { applyChanges, patchEntry } from './edits';
import { chooseFact, followFacts, isHeldBack } from './factEdits';
import { addPin, redrawnBy } from './pinEdits';

const pin = (drawing, name) =>
  addPin(
    name,
    drawing,
    placesOf(drawing).find((place) => place.name === name),
  );
const decoded = (facts) => patchEntry('decode', { facts });
const apply = (draft, edit) => applyChanges(draft, settle(draft, edit, settings).changes);
const placed = (draft) =>
  reportOf(draft, settings).pins.map(({ drawing, place }) => `${drawing}: ${place}`);

test('no drawing shows a part that the facts rule out', () => {
  for (const body of FACT_VALUES.body)
    for (const power of FACT_VALUES.power)
      for (const drive of FACT_VALUES.drive) {
        const parts = fittingDrawings({ body, power, drive, modelYear: 'from2008' })
          .flatMap(placesOf)
          .map(({ name }) => name)
          .join();
        for (const burner of [/engine/i, /fuel tank/i, /exhaust/i])
          expect(burner.test(parts)).toBe(power !== 'electric');
        expect(/Bed floor/.test(parts)).toBe(/pickup/i.test(body));
        if (power !== 'electric') expect(/driveshaft/i.test(parts)).toBe(drive !== 'front');
        if (drive !== '4wd') expect(parts).not.toMatch(/Transfer case/);
        if (drive === 'rear') expect(parts).not.toMatch(/front (axle|drive|differential)/i);
        if (drive === 'front') expect(parts).not.toMatch(/driveshaft|differential|rear drive/i);
      }
});

test('a record can hold a pin on any drawing', () => {
  const report = reportWith(DRAWING_IDS.map((id) => addPin(id, id, { x: 0.5, y: 0.5 })));
  expect([...onceSigned(report).drawings].sort()).toEqual([...DRAWING_IDS].sort());
});

test('another body takes each pin whose place it has, and Undo puts them back', () => {
  const truck = draftWith([
    chooseFact('body', 'pickup'),
    ...['Tailgate', 'Left bedside', 'Bed floor'].map((name) => pin('pickup', name)),
  ]);
  const { changes, undo } = settle(truck, chooseFact('body', 'suv'), settings);
  const suv = applyChanges(truck, changes);
  expect(placed(suv)).toEqual(['suv: Liftgate', 'suv: Left rear quarter', 'pickup: Bed floor']);
  expect(buildReport(suv, settings).drawings).toEqual(['suv', 'underside', 'pickup']);
  expect(redrawnBy(chooseFact('body', 'suv'), truck)).toEqual({
    moved: 2,
    stayed: 1,
    paintMoved: false,
  });
  expect(apply(suv, undo)).toEqual(truck);
  expect(placed(apply(suv, chooseFact('body', 'pickup')))).toEqual(placed(truck));
});

test('a late decode redraws only what has no work on it', () => {
  const late = [
    patchEntry('panel:trunk', { microns: 110 }),
    decoded({ body: 'pickup', drive: 'rear' }),
    chooseFact('transmission', 'manual'),
  ];
  expect(reportWith(late).drawings).toEqual(['sedan', 'rearDriveFrame']);
  const { paint } = reportWith([...late, chooseFact('body', 'pickup')]);
  expect(paint.panels.find(({ microns }) => microns).name).toBe('Tailgate');
});

test('a pickup of release 1 keeps its pins on the drawing that they were placed on', async () => {
  const { inspections } = await upgradedPhone('format-1');
  const [signed, draft] = await Promise.all(
    ['pickup-signed', 'pickup-draft'].map((id) => inspections.open(id)),
  );
  const workedOn = [decoded({ body: 'van' }), patchEntry('panel:hood', { microns: 99 })].reduce(
    apply,
    draft,
  );
  for (const inspection of [signed, draft, workedOn]) {
    const { drawings, pins } = reportOf(inspection, settings);
    expect(drawings).toEqual(['sedanAsPickup', 'underside']);
    expect(new Set(pins.map(({ drawing }) => drawing))).toEqual(new Set(drawings));
  }
});

test('no order of choices and late decodes loses or misnames a pin', () => {
  const values = Object.fromEntries(
    ['body', 'power', 'drive'].map((fact) => [fact, fc.constantFrom(...FACT_VALUES[fact])]),
  );
  const fraction = fc.nat(100).map((share) => share / 100);
  const step = fc.oneof(
    ...Object.entries(values).map(([fact, value]) =>
      fc.record({ choice: fc.tuple(fc.constant(fact), value) }),
    ),
    fc.record({ decode: fc.record(values) }),
    {
      weight: 3,
      arbitrary: fc.record({ on: fc.nat(1), at: fc.record({ x: fraction, y: fraction }) }),
    },
  );
  const sideOf = (place) => /^(Left|Right) /.exec(place)?.[1];
  fc.assert(
    fc.property(fc.array(step, { minLength: 4, maxLength: 12 }), (steps) => {
      let draft = draftWith();
      steps.forEach(({ choice, decode, on, at }, index) => {
        const before = buildReport(draft, settings);
        if (choice) draft = apply(draft, chooseFact(...choice));
        else
          draft = apply(
            draft,
            decode ? decoded(decode) : addPin(`p${index}`, ownDrawings(draft)[on], at),
          );
        const { pins, drawings } = buildReport(draft, settings);
        expect(pins).toHaveLength(before.pins.length + (at ? 1 : 0));
        if (choice?.[0] === 'body') expect(drawings[0]).toBe(choice[1]);
        for (const { id, drawing, x, y, place } of before.pins) {
          const now = pins.find((other) => other.id === id);
          expect(drawings).toContain(now.drawing);
          expect(placeAt(now.drawing, now)).toBe(now.place);
          expect(sideOf(now.place)).toBe(sideOf(place));
          if (placesOf(now.drawing).some(({ name }) => name === place))
            expect(now.place).toBe(place);
          if (choice) continue;
          expect(now).toMatchObject({ drawing, x, y });
          expect(drawings.indexOf(drawing)).toBe(before.drawings.indexOf(drawing));
        }
      });
    }),
    { numRuns: 40 },
  );
});

test('a drawing that a late lookup left in place can be changed in one step', () => {
  const pinned = apply(draftWith([]), pin('sedan', 'Hood'));
  const late = apply(pinned, decoded({ body: 'pickup' }));
  const followed = apply(late, followFacts);
  expect([pinned, late].map((draft) => isHeldBack(draft, 'sedan'))).toEqual([false, true]);
  expect([placed(followed), isHeldBack(followed, 'pickup')]).toEqual([['pickup: Hood'], false]);
});
