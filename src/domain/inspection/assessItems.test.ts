import fc from 'fast-check';
import { draftWith, onceSigned, reportWith } from '../../../test/drafts';
import { convertTemplate } from '../templates/convertTemplate';
import { section, startingTemplate } from '../templates/starting/assemble';
import { newItem } from '../templates/template';
import { assessItems } from './assessItems';
import { patchEntry } from './edits';
import { chooseResult, recordFigure, recordMakersLimit } from './itemEdits';

const band = (min = null, max = null) => ({ min, max });
const other = (itemId, readings = []) => ({ kind: 'item', itemId, readings });
const measure = (id, unit, rules) =>
  newItem({
    id,
    label: id[0].toUpperCase() + id.slice(1),
    kind: 'measure',
    unit,
    decimals: 0,
    ...rules,
  });
const compared = (source, as, name, pass, failOutside) => ({
  with: source,
  as,
  name,
  pass,
  failOutside,
});

const rating = measure('rating', 'A', { reference: true });
const amps = measure('amps', 'A', {
  comparison: compared(other('rating'), 'percent', '', band(75), band(60)),
});
const air = measure('air', '°F', { reference: true });
const vent = measure('vent', '°F', {
  pass: band(null, 70),
  comparison: compared(other('air'), 'difference', 'air', band(null, -15), band(null, -8)),
  validWhen: [{ anyOf: [{ figure: other('air'), range: band(65) }], otherwise: 'Too cold' }],
});
const placard = measure('placard', 'psi', { reference: true, readings: ['Front', 'Rear'] });
const pressure = measure('pressure', 'psi', {
  readings: ['LF', 'RF', 'LR', 'RR'],
  comparison: compared(other('placard', [0, 0, 1, 1]), 'percent', '', band(85), band(75.01)),
});
const papers = measure('papers', 'mi', {
  comparison: compared({ kind: 'odometer' }, 'difference', '', band(null, 100), band(null, 1000)),
});
const cylinders = measure('cylinders', 'psi', {
  readings: ['Lowest', 'Highest'],
  comparison: compared({ kind: 'highest' }, 'percent', 'highest', band(80), band(70)),
});
const idle = measure('idle', 'rpm', {
  pass: band(350, 1400),
  makersRule: {
    gives: 'range',
    perReading: false,
    as: 'difference',
    advisoryPast: 100,
    failPast: null,
  },
});
const items = [rating, amps, air, vent, placard, pressure, papers, cylinders, idle];
const template = startingTemplate('sedan', 'Figures', [section('All', 'list', 1, items)]);

const type = (item, ...figures) =>
  figures.map((figure, index) => recordFigure(item, index, figure));
const odometer = (value, odometerUnit = 'mi') =>
  patchEntry('details', { odometer: value, odometerUnit });
const itemsAfter = (edits) => onceSigned(reportWith(edits.flat(), template)).sections[0].items;
const resultOf = (item, ...edits) => itemsAfter(edits)[items.indexOf(item)];

it('grades a percentage, with its working and its limits in its own unit', () => {
  expect(resultOf(amps, type(amps, 430), type(rating, 750))).toMatchObject({
    outcome: 'fail',
    working: '57% of the 750 A rating',
    limit: 'Min 563 A',
    failLimit: 'Fails under 450 A',
  });
  expect(resultOf(rating, type(rating, 750)).outcome).toBe('reference');
});

it('never passes against a blank, zero or withdrawn figure', () => {
  expect(resultOf(amps, type(amps, 430))).toMatchObject({
    outcome: 'ungraded',
    whyUngraded: 'Needs the rating',
  });
  expect(resultOf(amps, type(amps, 430), type(rating, 0)).outcome).toBe('ungraded');
  expect(
    resultOf(amps, type(amps, 430), type(rating, 430), chooseResult(rating, 'na')).outcome,
  ).toBe('ungraded');
});

it('takes each reading against its own match', () => {
  expect(resultOf(pressure, type(placard, 60, 80), type(pressure, 60, 60, 60, 80))).toMatchObject({
    outcome: 'fail',
    working: 'Left rear: 75% of the 80 psi placard',
    limit: 'LF, RF: Min 51 psi; LR, RR: Min 68 psi',
  });
  expect(resultOf(pressure, type(placard, 35), type(pressure, 26.5)).outcome).toBe('advisory');
  expect(resultOf(cylinders, type(cylinders, 60, 155)).working).toBe(
    'Lowest: 39% of the 155 psi highest',
  );
});

it('lets the worse test decide, and only an entered figure void both', () => {
  expect(resultOf(vent, type(air, 88), type(vent, 86)).outcome).toBe('fail');
  expect(resultOf(vent, type(air, 100), type(vent, 72)).outcome).toBe('advisory');
  expect(resultOf(vent, type(vent, 86)).outcome).toBe('advisory');
  expect(resultOf(vent, type(air, 30), type(vent, 44))).toMatchObject({
    outcome: 'ungraded',
    whyUngraded: 'Too cold',
    finding: null,
  });
});

it('converts the odometer, and faults nothing that only converting shows', () => {
  expect(resultOf(papers, type(papers, 148_000), odometer(62_000))).toMatchObject({
    outcome: 'fail',
    working: '86,000 mi above the 62,000 mi odometer',
  });
  expect(resultOf(papers, type(papers, 88_000), odometer(150_000, 'km')).outcome).toBe('pass');
  expect(resultOf(papers, type(papers, 149_000), odometer(150_000, 'km')).outcome).toBe('ungraded');
});

it('lets a milder call lapse when the other figure makes the grade worse', () => {
  const passed = [type(papers, 62_500), odometer(62_000), chooseResult(papers, 'pass')];
  expect(resultOf(papers, ...passed)).toMatchObject({ outcome: 'pass', inspectorsCall: true });
  expect(resultOf(papers, ...passed, odometer(26_000)).outcome).toBe('fail');
});

it('replaces the typical limit with the maker’s', () => {
  expect(resultOf(idle, type(idle, 900))).toMatchObject({ outcome: 'pass', makersLimit: '' });
  expect(resultOf(idle, type(idle, 900), recordMakersLimit(idle, 0, band(650, 750)))).toMatchObject(
    {
      outcome: 'advisory',
      makersLimit: '650 to 750 rpm',
      limit: '550 to 850 rpm',
    },
  );
  expect(resultOf(idle, type(idle, 1900), recordMakersLimit(idle, 0, { min: 650 })).outcome).toBe(
    'advisory',
  );
});

it('converts a difference with no offset, and a condition in the other figure’s unit', () => {
  const metric = convertTemplate(template, 'metric').sections[0].items[items.indexOf(vent)];
  expect(metric).toMatchObject({
    pass: band(null, 21),
    comparison: { pass: band(null, -8), failOutside: band(null, -4) },
    validWhen: [{ anyOf: [{ range: band(18) }] }],
  });
});

it('gives the same results in any order of entry', () => {
  const places = items.flatMap((item) =>
    (item.readings.length ? item.readings : ['']).map((_, index) => [item, index]),
  );
  const figure = fc.option(fc.integer({ min: 0, max: 200 }));
  const orders = fc
    .array(figure, { minLength: places.length + 1, maxLength: places.length + 1 })
    .chain(([miles, ...figures]) => {
      const edits = [
        odometer(miles),
        ...places.map(([item, index], at) => recordFigure(item, index, figures[at])),
      ];
      return fc.tuple(fc.constant(edits), fc.shuffledSubarray(edits, { minLength: edits.length }));
    });
  fc.assert(
    fc.property(orders, ([one, another]) => expect(itemsAfter(another)).toEqual(itemsAfter(one))),
    { numRuns: 30 },
  );
});

it('assesses again only the measures that a changed figure judges', () => {
  const assessed = (edits) => assessItems({ ...draftWith(edits, template), template })[0];
  const before = assessed([]);
  const changed = assessed(type(rating, 750)).filter((each, index) => each !== before[index]);
  expect(changed.map(({ title }) => title)).toEqual(['Rating', 'Amps']);
});
