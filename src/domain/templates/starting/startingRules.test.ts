import fc from 'fast-check';
import { soundFigures } from '../../../../dev/sample/passing';
import { reportWith } from '../../../../test/drafts';
import { isOpen } from '../../basics/bands';
import { DEFAULT_PENALTIES } from '../../basics/severity';
import { roundTo } from '../../basics/text/numbers';
import { convertFigure } from '../../basics/units';
import { patchEntry } from '../../inspection/edits';
import { findSubject } from '../../report/subjects';
import { passingBand } from '../../topics/items/grade';
import { gradeMeasure } from '../../topics/items/gradeMeasure';
import { otherFigureOf } from '../../topics/items/otherFigures';
import { convertTemplate } from '../convertTemplate';
import { sourcesOf } from '../measureRules';
import { itemsOf } from '../template';
import { startingTemplates } from '.';
import { inWords } from '../../report/itemTexts';

const measuresOf = (template) => itemsOf(template).filter(({ kind }) => kind === 'measure');
const ids = (items) => items.map(({ id }) => id);
const STAMPED = [
  { min: 4.5, max: null },
  { min: 4.5, max: null },
];

/** Grades figures given in US units as they would be typed in this system, on an otherwise sound vehicle. */
function grader(template, system) {
  const inUs = measuresOf(template);
  const items = measuresOf(convertTemplate(template, system));
  const typed = (at, figures) =>
    figures.map((figure) =>
      roundTo(convertFigure(figure, inUs[at].unit, items[at].unit), items[at].decimals),
    );
  const unit = system === 'us' ? 'mi' : 'km';
  const others = {
    items: Object.fromEntries(
      items.map((item, at) => [
        item.id,
        otherFigureOf(item, { figures: typed(at, soundFigures(inUs[at])) }),
      ]),
    ),
    odometer: {
      label: 'Odometer',
      unit,
      readings: [],
      figures: [Math.round(convertFigure(50_000, 'mi', unit))],
    },
  };
  return (item, figures) => {
    const at = inUs.indexOf(item);
    const makersLimits = item.id === 'bikeChassis.rotorThickness' ? STAMPED : [];
    return gradeMeasure(items[at], { figures: typed(at, figures), makersLimits }, others).worst
      .grade;
  };
}

describe.each(startingTemplates)('$name', (template) => {
  const measures = measuresOf(template);
  const [inUs, inMetric] = ['us', 'metric'].map((system) => grader(template, system));

  test('passes every figure of a sound vehicle, or declares it a reference', () => {
    for (const item of measures) {
      const sound = item.reference ? 'reference' : 'pass';
      const figures = soundFigures(item);
      expect([item.id, inUs(item, figures), inMetric(item, figures)]).toEqual([
        item.id,
        sound,
        sound,
      ]);
    }
  });

  test('gives a reference no rule', () => {
    const hasRule = (item) =>
      !isOpen(passingBand(item)) || item.makersRule || sourcesOf(item).length > 0;
    expect(ids(measures.filter((item) => item.reference && hasRule(item)))).toEqual([]);
  });

  test('judges a measure only by figures that come before it, reading for reading', () => {
    const misses = (item, at) => (source) => {
      if (source.kind === 'highest') return item.readings.length < 2;
      if (source.kind !== 'item') return false;
      const other = measures.slice(0, at).find(({ id }) => id === source.itemId);
      if (!other || (source === item.comparison?.with && other.unit !== item.unit)) return true;
      return (
        other.readings.length > 0 &&
        (item.readings.length === 0 ||
          item.readings.some((_, index) => !other.readings[source.readings[index]]))
      );
    };
    expect(ids(measures.filter((item, at) => sourcesOf(item).some(misses(item, at))))).toEqual([]);
  });

  test('states no limit in a hint', () => {
    const limit =
      /\b(advise|fails?|pass|limit|compare|should|must|usual)\b|\b(under|over|above|below|beyond|within|least|most) \d|%/i;
    expect(ids(measures.filter(({ hint }) => limit.test(hint)))).toEqual([]);
  });

  test('grades the same vehicle alike in US and metric, but for rounding at a limit', () => {
    const ROUNDING_STEPS = [-2, -1, 0, 1, 2];
    const scaled = fc.property(fc.integer({ min: 0, max: 300 }), (percent) => {
      for (const item of measures) {
        const [first, ...rest] = soundFigures(item);
        const figures = (steps) => [
          roundTo((first * percent) / 100 + steps / 10 ** item.decimals, item.decimals),
          ...rest,
        ];
        const near = ROUNDING_STEPS.map((steps) => `${item.id} ${inUs(item, figures(steps))}`);
        expect(near).toContain(`${item.id} ${inMetric(item, figures(0))}`);
      }
    });
    fc.assert(scaled, { numRuns: 40 });
  });

  test('takes 20 points for flood, title brand, VIN or odometer, and 10 for a lien', () => {
    const costs = (pattern) =>
      template.sections.flatMap(({ weight, items }) =>
        items
          .filter(({ id }) => pattern.test(id))
          .map(({ penalty, failSeverity }) => {
            expect(penalty).toEqual(DEFAULT_PENALTIES);
            return weight * penalty[failSeverity];
          }),
      );
    for (const pattern of [
      /\.flood$/,
      /\.title$/,
      /vinMatch|frameNumber|chassisNumber|disagreeing/,
      /(documented|export)Odometer/,
    ]) {
      expect(costs(pattern)).toEqual([20]);
    }
    expect(costs(/\.ownership$/)).toEqual([10]);
  });
});

/** The Report's result for the first of these answers. */
function resultOf(templateId, answers, details = {}) {
  const edits = Object.entries(answers).map(([id, answer]) =>
    patchEntry(`item:${id}`, Array.isArray(answer) ? { figures: answer } : answer),
  );
  const template = startingTemplates.find(({ id }) => id === templateId);
  const report = reportWith(
    [...edits, patchEntry('details', { odometer: 62_000, ...details })],
    template,
  );
  return findSubject(report, `item:${Object.keys(answers)[0]}`);
}

const byMaker = (figure, min, max = null) => ({ figures: [figure], makersLimits: [{ min, max }] });

test.each([
  ['sedan', { 'papers.documentedOdometer': [148_000] }, 'major'],
  [
    'sedan',
    { 'wheels.coldPressure': [35, 35, 12, 35], 'wheels.placardPressure': [35, 35] },
    'moderate',
  ],
  ['import', { 'wheels.coldPressure': [12], 'import.placardPressure': [35, 35] }, 'moderate'],
  ['sedan', { 'engine.measuredAmps': [210], 'engine.ratedAmps': [600] }, 'moderate'],
  ['classic', { 'running.compression': [60, 155] }, 'major'],
  ['classic', { 'running.oilPressure': [3] }, 'major'],
  ['sedan', { 'wheels.padLining': [0.5] }, 'safety'],
  ['sedan', { 'wheels.padLining': [8, 2] }, 'safety'],
  ['sedan', { 'wheels.padLining': [3, 8] }, 'minor'],
  ['sedan', { 'cabin.coldVent': [86], 'papers.airTemperature': [88] }, 'moderate'],
  ['sedan', { 'engine.batteryAge': [120] }, 'minor'],
  ['sedan', { 'wheels.sparePressure': byMaker(40, 60) }, 'minor'],
  ['import', { 'import.beltAge': byMaker(80, null, 84) }, 'minor'],
  ['import', { 'import.beltAge': byMaker(85, null, 84) }, 'major'],
  ['motorcycle', { 'bikeChassis.chainSlack': [20, 40] }, 'minor'],
  ['motorcycle', { 'bikeChassis.rotorThickness': byMaker(4.6, 4.5) }, 'minor'],
  ['motorcycle', { 'bikeChassis.rotorThickness': byMaker(4.49, 4.5) }, 'safety'],
])('%s: %j is a %s finding', (templateId, answers, severity) => {
  expect(resultOf(templateId, answers).finding).toMatchObject({ severity });
});

test.each([
  ['classic', { 'papers.documentedOdometer': [94_000] }, /rolled over/],
  ['sedan', { 'engine.coldTemperature': [140], 'papers.airTemperature': [60] }, /cold start/],
  [
    'sedan',
    { 'engine.measuredAmps': [210], 'engine.ratedAmps': [600], 'engine.restingVoltage': [12.1] },
    /charge and retest/,
  ],
  ['sedan', { 'running.crankingVoltage': [9], 'papers.airTemperature': [0] }, /Too cold/],
  ['sedan', { 'cabin.hotVent': [85], 'papers.airTemperature': [0] }, /Too cold/],
  ['pickup', { 'truck.idleHours': [2000], 'truck.engineHours': [1200] }, /disagree/],
  ['pickup', { 'towing.socketVoltage': [0] }, /trailer/],
  ['ev', { 'traction.cellSpread': [150], 'traction.charge': [8] }, /too empty/],
  ['motorcycle', { 'bikeChassis.rotorThickness': [3] }, /maker/],
])('%s: %j is not graded, and says why', (templateId, answers, why) => {
  expect(resultOf(templateId, answers)).toMatchObject({
    outcome: 'ungraded',
    whyUngraded: expect.stringMatching(why),
  });
});

test('an odometer may have rolled over only on an older vehicle that shows five digits', () => {
  const outcome = (year, odometer) =>
    resultOf('sedan', { 'papers.documentedOdometer': [148_000] }, { odometer, overrides: { year } })
      .outcome;
  expect(outcome('1994', 62_000)).toBe('ungraded');
  expect(outcome('1995', 62_000)).toBe('fail');
  expect(outcome('1994', 110_000)).toBe('fail');
  expect(outcome('1994', 150_000)).toBe('pass');
});

test('a classic may run radials above its placard, and have low but even compression', () => {
  const radials = { 'wheels.coldPressure': [35, 35, 35, 35], 'wheels.placardPressure': [24, 24] };
  const lowButEven = { 'running.compression': [58, 62] };
  expect(resultOf('classic', radials).outcome).toBe('pass');
  expect(resultOf('sedan', radials).outcome).toBe('advisory');
  expect(resultOf('classic', lowButEven).outcome).toBe('pass');
  expect(resultOf('import', lowButEven).outcome).toBe('advisory');
});

test('a count and a single month read as they are spoken', () => {
  expect(inWords(resultOf('sedan', { 'papers.keys': [2] })).measured).toBe('2');
  expect(inWords(resultOf('sedan', { 'engine.batteryAge': [1] })).measured).toBe('1 month');
});
