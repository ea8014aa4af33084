import fc from 'fast-check';
import { draftWith, reportWith, settings, smallTemplate } from '../../../../test/drafts';
import { tread, type TreadUnit } from '../../basics/tread';
import type { Wheel } from '../../basics/wheels';
import { type Edit, patchEntry } from '../../inspection/edits';
import { buildReport } from '../../report/buildReport';

const motorcycle = { ...smallTemplate, vehicleClass: 'motorcycle' as const };

function measure(depths: readonly (number | null)[], unit: TreadUnit = '32nds', at: Wheel = 'lf') {
  const [outer, center, inner] = depths.map((depth) =>
    depth === null ? null : tread(depth, unit),
  );
  return patchEntry(`tire:${at}`, { outer, center, inner });
}

const firstTire = (edits: Edit[], template = smallTemplate) =>
  reportWith(edits, template).tires[0]!;
const codesOf = (edits: Edit[], template = smallTemplate) =>
  firstTire(edits, template).flags.map(({ code }) => code);

describe('tread flags', () => {
  it.each([
    [[4, 4, 4], '32nds', []],
    [[4, 3, 4], '32nds', ['low-tread']],
    [[3, 3, 2], '32nds', ['worn-out']],
    [[0, 0, 0], '32nds', ['worn-out']],
    [[4, 9, 5], '32nds', []],
    [[4, 5, 6], '32nds', ['shoulder']],
    [[3.2, 3.2, 3.2], 'mm', []],
    [[3.2, 3.2, 3.1], 'mm', ['low-tread']],
    [[1.7, 2, 2], 'mm', ['low-tread']],
    [[1.6, 2, 2], 'mm', ['worn-out']],
    [[5.6, 5, 4.1], 'mm', []],
    [[5.7, 5, 4.1], 'mm', ['shoulder']],
    [[null, 8, 4], '32nds', []],
  ] as const)('%j in %s gives %j', (depths, unit, codes) => {
    expect(codesOf([measure(depths, unit)])).toEqual(codes);
  });

  // In whole steps of the gauge, the rules need no floating point.
  it.each([
    { unit: '32nds', perUnit: 1, most: 32, wornOut: 2, shoulder: 2 },
    { unit: 'mm', perUnit: 10, most: 254, wornOut: 16, shoulder: 16 },
  ] as const)('agrees with whole-number arithmetic in $unit', (gauge) => {
    const { unit, perUnit, most, wornOut, shoulder } = gauge;
    const near = fc.integer({ min: 0, max: shoulder + 1 });
    const base = fc.integer({ min: 0, max: most - shoulder - 1 });
    fc.assert(
      fc.property(base, near, near, near, near, (floor, outer, center, inner, limit) => {
        const typed = (steps: number) => (floor + steps) / perUnit;
        const { flags } = buildReport(
          draftWith([measure([outer, center, inner].map(typed), unit)]),
          {
            ...settings,
            treadThreshold: tread(typed(limit), unit),
          },
        ).tires[0]!;
        const lowest = Math.min(outer, center, inner);
        const expected = [
          floor + lowest <= wornOut ? 'worn-out' : lowest < limit && 'low-tread',
          Math.abs(outer - inner) >= shoulder && 'shoulder',
        ];
        expect(flags.map(({ code }) => code)).toEqual(expected.filter(Boolean));
      }),
      { numRuns: 1000 },
    );
  });

  it('compares readings typed in different units', () => {
    const mixed = patchEntry('tire:lf', { outer: tread(4.8, 'mm'), inner: tread(4, '32nds') });
    expect(firstTire([mixed]).flags).toMatchObject([{ detail: 'Inner is 1.6 mm below outer' }]);
  });

  it('changes no reading when the unit is switched', () => {
    const units = fc.array(fc.constantFrom<TreadUnit>('mm', '32nds'));
    const readings = [measure([4, 5, 6]), measure([3.1, 3.2, 4.7], 'mm', 'rr')];
    fc.assert(
      fc.property(units, (switches) => {
        const edits = switches.map((treadUnit) => patchEntry('details', { treadUnit }));
        expect(reportWith([...readings, ...edits]).tires).toEqual(reportWith(readings).tires);
      }),
    );
  });
});

describe('age, on 15 June 2025', () => {
  it.each([
    ['2519', 71, false, undefined],
    ['2419', 72, true, undefined],
    ['2615', 119, true, undefined],
    ['2515', 120, false, 'moderate'],
    ['448', undefined, false, 'moderate'],
  ])('%s is %p months old: notice %p, finding %p', (dot, months, noticed, severity) => {
    const tire = firstTire([patchEntry('tire:lf', { dot })]);
    expect([tire.made?.ageMonths, tire.notice !== '', tire.finding?.severity]).toEqual([
      months,
      noticed,
      severity,
    ]);
  });
});

describe('a tire’s finding', () => {
  const low = measure([3, 5, 6]);

  it('is one, at the worst flag, and tells of them all', () => {
    const { findings, score } = reportWith([low]);
    expect(score).toBe(95);
    expect(findings).toMatchObject([
      {
        title: 'Left front tire: tread worn to 3/32',
        detail: 'Outer is 3/32. Outer is 3/32 below inner.',
      },
    ]);
  });

  it('leaves its note behind, and takes its estimate out of the total', () => {
    const remarks = patchEntry('tire:lf', { note: 'Cupped.', estimate: 180 });
    expect(reportWith([low, remarks]).estimate.total).toBe(180);
    const report = reportWith([low, remarks, measure([6, 6, 6])]);
    expect(report.estimate.total).toBe(0);
    expect(report.tires[0]).toMatchObject({ note: 'Cupped.', finding: null });
  });

  it('needs only one low point, though the tire is inspected only with all three', () => {
    const tire = firstTire([measure([2, null, null])]);
    expect(tire).toMatchObject({ inspected: false, finding: { severity: 'safety' } });
    expect(firstTire([low]).inspected).toBe(true);
  });
});

describe('the spare', () => {
  it('is a minor finding at worst, named for its most serious flag', () => {
    const old = patchEntry('tire:spare', { dot: '1005' });
    expect(reportWith([measure([0, 1, 4], '32nds', 'spare'), old]).score).toBe(98);
    expect(reportWith([measure([5, 6, 8], '32nds', 'spare'), old]).findings).toMatchObject([
      { title: 'Spare tire: 20 years old', severity: 'minor' },
    ]);
  });

  it('counts nowhere while it is not fitted, and gets its readings back', () => {
    const edits = [
      measure([1, 1, 1], '32nds', 'spare'),
      patchEntry('tire:spare', { notFitted: true }),
    ];
    const without = reportWith(edits);
    expect(without.findings).toEqual([]);
    expect(without.coverage).toEqual({ inspected: 0, total: reportWith().coverage.total - 1 });
    expect(reportWith([...edits, patchEntry('tire:spare', { notFitted: false })]).score).toBe(98);
  });
});

describe('a motorcycle', () => {
  it('has two tires, each with a left and a right', () => {
    const { tires } = reportWith([], motorcycle);
    const unit = draftWith([], motorcycle).entries.details.treadUnit;
    expect(unit).toBe('mm');
    expect(tires.map(({ title }) => title)).toEqual(['Front tire', 'Rear tire']);
    expect(tires[0]!.points.map(({ name }) => name)).toEqual(['Left', 'Center', 'Right']);
  });

  it.each([
    [2, 'mm', []],
    [1.9, 'mm', ['low-tread']],
    [1.1, 'mm', ['low-tread']],
    [1, 'mm', ['worn-out']],
    [3, '32nds', []],
    [2, '32nds', ['low-tread']],
    [1, '32nds', ['worn-out']],
  ] as const)('at %p in %s gives %j', (depth, unit, codes) => {
    expect(codesOf([measure([depth, depth, depth], unit, 'front')], motorcycle)).toEqual(codes);
  });
});
