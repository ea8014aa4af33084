import { onceSigned, reportWith } from '../../../test/drafts';
import { tread } from '../basics/tread';
import { drawingOf } from '../drawings/drawings';
import { equipped } from '../drawings/equipment';
import { placeAt, placesOf } from '../drawings/places';
import { patchEntry } from '../inspection/edits';
import { chooseFact } from '../inspection/factEdits';
import { patchAnswer } from '../inspection/itemEdits';
import { addPin, movePin, putPinBack } from '../inspection/pinEdits';
import { towing } from '../templates/catalogue/towing';
import { wheels } from '../templates/catalogue/wheels';
import { pickup } from '../templates/starting/pickup';
import { traitsOf, VEHICLE_CLASSES } from '../templates/vehicleClasses';
import { equipmentOf } from './equipmentOf';

/** What a draft draws, which its record must draw too. */
function drawn(id, edits = []) {
  const report = reportWith(edits, pickup);
  const equipment = equipmentOf(report, id);
  expect(equipmentOf(onceSigned(report), id)).toEqual(equipment);
  return { ...equipped(drawingOf(id), equipment), equipment, pins: report.pins };
}

const partsOf = ({ shapes, labels }) =>
  [...shapes, ...labels].map(({ part, callsOut }) => part ?? callsOut);
const bodyCalled = (body) => patchEntry('details', { overrides: { body } });
const spare = (entry) => patchEntry('tire:spare', entry);
const pressure = patchAnswer(wheels.sparePressure, { figures: [60] });
const FRAME = 'fourWheelFrame';

test.each([
  ['Trailer hitch', 'unanswered', false, []],
  ['Trailer hitch', 'N/A', false, [patchAnswer(towing.hitch, { result: 'na' })]],
  ['Trailer hitch', 'passed', true, [patchAnswer(towing.hitch, { result: 'pass' })]],
  ['Trailer hitch', 'failed', true, [patchAnswer(towing.hitch, { result: 'fail' })]],
  ['Spare tire', 'unanswered', false, []],
  ['Spare tire', 'only noted', false, [spare({ note: 'Missing.' })]],
  ['Spare tire', 'not fitted', false, [pressure, spare({ notFitted: true })]],
  ['Spare tire', 'measured', true, [spare({ center: tread(8, '32nds') })]],
  ['Spare tire', 'dated', true, [spare({ dot: '1023' })]],
  ['Spare tire', 'gauged', true, [pressure]],
])('%s, %s, is drawn and called out: %s', (part, _state, expected, edits) => {
  expect(partsOf(drawn(FRAME, edits)).includes(part)).toBe(expected);
});

test.each([
  ['', false],
  ['Van', false],
  ['Cargo Van', false],
  ['cargo minivan', false],
  ['Minivan', true],
  ['Passenger van', true],
])('a van whose body is “%s” has glass behind the cab: %s', (body, expected) => {
  const parts = partsOf(drawn('van', [chooseFact('body', 'van'), bodyCalled(body)]));
  expect(parts.includes('Left side door window')).toBe(expected);
  expect(parts).toContain('Left front side window');
});

test('only a convertible’s roof is fabric, and every place on it keeps its name', () => {
  const roofOf = ({ shapes }) => shapes.find(({ panel }) => panel === 'roof').fill;
  const twoDoor = chooseFact('body', 'twoDoor');
  const convertible = drawn('twoDoor', [twoDoor, chooseFact('roof', 'convertible')]);
  expect([roofOf(drawn('twoDoor', [twoDoor])), roofOf(convertible)]).toEqual(['panel', 'fabric']);
  const { equipment } = convertible;
  for (const { name, x, y } of placesOf('twoDoor')) {
    expect(placeAt('twoDoor', { x, y, equipment })).toBe(name);
  }
});

describe.each([
  ['van', 'van', 'Left side door window', 'Left side door'],
  ['van', 'van', 'Rear window', 'Rear doors or liftgate'],
  ['suv', 'suv', 'Left roof rack', 'Roof'],
  ['pickup', FRAME, 'Trailer hitch', 'Rear bumper'],
  ['pickup', FRAME, 'Spare tire', 'Rear floor'],
])('on the %s’s %s, the undrawn %s', (body, id, part, beneath) => {
  const choice = chooseFact('body', body);
  const place = placesOf(id).find(({ name }) => name === part);
  const { x, y } = place;

  test('leaves a tap to what is drawn there', () => {
    const { equipment } = drawn(id, [choice]);
    const tapped = drawn(id, [choice, addPin('a', id, { x, y, equipment })]);
    expect(tapped.pins).toMatchObject([{ x, y, place: beneath }]);
    expect(partsOf(tapped)).not.toContain(part);
  });

  test('does not take over a pin whose move is undone', () => {
    const { equipment } = drawn(id, [choice]);
    const tap = addPin('a', id, { x, y, equipment });
    const [pin] = drawn(id, [choice, tap]).pins;
    const edits = [addPin('b', id, place), movePin(pin, { x: 0.5, y: 0.1 }), putPinBack(pin)];
    expect(drawn(id, [choice, tap, ...edits]).pins[0]).toMatchObject({ x, y, place: beneath });
  });

  test('is drawn under a pin that names it', () => {
    const pinned = drawn(id, [choice, addPin('a', id, place)]);
    expect(pinned.pins).toMatchObject([{ x, y, place: part }]);
    expect(partsOf(pinned)).toContain(part);
  });
});

test.each(VEHICLE_CLASSES)('release 1’s drawings of a %s lose nothing', (vehicleClass) => {
  for (const id of traitsOf({ vehicleClass }).firstDrawings) {
    expect(drawn(id)).toMatchObject(drawingOf(id));
  }
});
