import fc from 'fast-check';
import { onceSigned, reportWith, smallTemplate } from '../../../../test/drafts';
import { STANDARD_LIMITS } from '../../basics/limits';
import { PANELS } from '../../drawings/panels';
import { patchEntry } from '../../inspection/edits';
import { previewReading } from './assessPaint';
import { heatBand } from './heatBands';
import { nextPanelToMeasure, readingProblem } from './readings';

type Readings = (number | null)[];

function measure(readings: Readings) {
  return readings.map((microns, index) => patchEntry(`panel:${PANELS[index]}`, { microns }));
}

function paintOf(readings: Readings) {
  return reportWith(measure(readings)).paint!;
}

function outliers(readings: Readings) {
  return paintOf(readings).panels.flatMap(({ finding, microns }) => (finding ? [microns] : []));
}

const anyReading = fc.integer({ min: 1, max: 400 });
const anySurvey = fc.array(anyReading, { minLength: 3, maxLength: PANELS.length });

describe('outliers', () => {
  test('only the panel more than 30% off is called out, under the Body weight', () => {
    const report = reportWith(measure([100, 105, 98, 140, 102]));
    expect(report.paint?.median).toBe(102);
    expect(report.findings).toMatchObject([
      {
        title: 'Left front door paint: 37% thicker than the rest',
        detail: '140 µm, 37% thicker than the median of 102 µm.',
        severity: 'minor',
        points: 4,
      },
    ]);
  });

  test.each([
    [[100, 100, 130], []],
    [[100, 100, 70], []],
    [[100, 100, 131], [131]],
    [[100, 100, 69], [69]],
    [[101, 101, 131.3], []],
    [[100, 900], []],
    [[100, null, 100, null, 900], [900]],
  ])('%j calls out %j', (readings, expected) => {
    expect(outliers(readings)).toEqual(expected);
  });

  test('an outlier never prints as 30%', () => {
    expect(paintOf([230, 230, 300]).panels[2]).toMatchObject({ percentOff: 31 });
  });

  test('they agree with whole-number arithmetic', () => {
    fc.assert(
      fc.property(anySurvey, (readings) => {
        const sorted = [...readings].sort((a, b) => a - b);
        const twiceMedian = sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1];
        expect(paintOf(readings).median).toBe(twiceMedian / 2);
        expect(outliers(readings)).toEqual(
          readings.filter((microns) => Math.abs(2 * microns - twiceMedian) * 10 > 3 * twiceMedian),
        );
      }),
    );
  });

  test('the pad shows what saving the figure will give', () => {
    fc.assert(
      fc.property(anySurvey, fc.nat(PANELS.length - 1), anyReading, (readings, index, microns) => {
        const saved = paintOf(
          PANELS.map((_, at) => (at === index ? microns : (readings[at] ?? null))),
        );
        const preview = previewReading(
          paintOf(readings).panels,
          PANELS[index],
          microns,
          STANDARD_LIMITS,
        );
        const { percentOff, flags } = saved.panels[index];
        expect(preview).toMatchObject({ percentOff, flags });
      }),
    );
  });

  test('a panel that stops being one keeps its note and loses its estimate', () => {
    const remarks = patchEntry('panel:hood', { note: 'Tape line.', estimate: 400 });
    expect(reportWith([...measure([100, 200, 100]), remarks]).estimate.total).toBe(400);
    const report = reportWith([...measure([100, 110, 100]), remarks]);
    expect(report.estimate.total).toBe(0);
    expect(report.paint?.panels[1]).toMatchObject({ note: 'Tape line.', finding: null });
  });
});

describe('the survey', () => {
  test('counts as inspected from three readings on', () => {
    expect(reportWith(measure([100, 100])).coverage.inspected).toBe(0);
    expect(reportWith(measure([100, 100, 100])).coverage.inspected).toBe(1);
  });

  test('a median over 200 µm is a notice and costs nothing', () => {
    expect(paintOf([200, 200, 200]).notice).toBe('');
    const report = reportWith(measure([200, 200, 201, 201]));
    expect(report.paint?.notice).toContain('full respray');
    expect(report.score).toBe(100);
  });

  test('a pickup has its own panel names, and a motorcycle no survey', () => {
    const { paint } = reportWith([], { ...smallTemplate, vehicleClass: 'pickup' });
    expect(paint?.panels.map(({ name }) => name)).toEqual(
      expect.arrayContaining(['Tailgate', 'Left bedside']),
    );
    expect(reportWith([], { ...smallTemplate, vehicleClass: 'motorcycle' }).paint).toBeNull();
  });

  test('is all in the signed record', () => {
    const paint = paintOf([100, null, 40, 180, 103]);
    const findings = paint.panels.flatMap(({ finding }) => finding ?? []);
    expect(onceSigned({ ...reportWith(), paint, findings }).paint).toEqual(paint);
  });

  test('bands panels by their distance from the median', () => {
    const bands = paintOf([100, 100, 100, 110, 89, 130, 131, 69]).panels.map((panel) =>
      heatBand(panel, STANDARD_LIMITS),
    );
    expect(bands.slice(3, 9)).toEqual(['near', 'apart', 'apart', 'outlier', 'outlier', null]);
    expect(heatBand(paintOf([100]).panels[0], STANDARD_LIMITS)).toBe('measured');
  });

  test.each([
    [[], 'front-bumper'],
    [[null, 100, 100], 'lf-door'],
    [[null, 100, 100, 100, 100, null, 100], 'trunk'],
    [PANELS.map(() => 100), 'front-bumper'],
  ])('after %j it goes on at the %s', (readings, panel) => {
    expect(nextPanelToMeasure(paintOf(readings).panels)).toBe(panel);
  });
});

test.each([
  [-5, 'notPositive'],
  [0, 'notPositive'],
  [5, 'thin'],
  [30, null],
  [800, null],
  [1050, 'thick'],
  [10_000, 'tooThick'],
])('a reading of %d µm has the problem %s', (microns, problem) => {
  expect(readingProblem(microns)).toBe(problem);
});
