import { onceSigned, reportWith } from '../../../../test/drafts';
import { type Edit, patchEntry } from '../../inspection/edits';
import {
  addTypedCodes,
  recordNoScan,
  recordReading,
  removeTypedCode,
} from '../../inspection/scanEdits';
import { codeTitle } from './meaning';
import { recentReset } from './memoryReset';
import { MONITOR_IDS } from './monitors';
import { type Reading, readingSchema } from './reading';

const started = readingSchema.parse({ adapterName: 'OBDII', readAt: '2025-06-15T11:00:00-04:00' });
const full: Reading = {
  ...started,
  readAt: '2025-06-15T10:12:00-04:00',
  readiness: {
    mil: true,
    count: 1,
    monitors: { misfire: 'complete', evap: 'n/a', egrVvt: 'incomplete' },
  },
  stored: { codes: ['P0420'], extent: 'whole' },
  pending: { codes: [], extent: 'whole' },
  kmWithLampOn: 0,
  warmUpsSinceReset: 255,
  kmSinceReset: 65_535,
  finished: true,
};

function scanAfter(...edits: Edit[]) {
  const report = reportWith(edits);
  expect(onceSigned(report).scan).toEqual(report.scan);
  return report.scan;
}

test('prints a full read, and charges no points for it', () => {
  const scan = scanAfter(recordReading(full));
  expect(scan).toMatchObject({
    state: 'complete',
    headline: '1 stored, 0 pending',
    monitorSummary: '1 of 2 complete',
  });
  expect(scan.monitors.map(({ name }) => name)).toEqual([
    'EGR / VVT',
    'Misfire',
    'Evaporative system',
  ]);
  expect(scan.facts.map(({ value }) => value)).toEqual([
    'On',
    '40,722 mi or more',
    '255 or more',
    'No sign',
  ]);
  expect(scan.statements.join(' ')).toContain('ABS and airbag modules are not covered');
  expect(reportWith([recordReading(full)]).pointsOff).toBe(0);
});

describe('reading again', () => {
  test('a complete read replaces the one before and keeps typed codes', () => {
    const again: Reading = { ...full, stored: { codes: ['P0300'], extent: 'whole' } };
    const { codes } = scanAfter(
      recordReading(full),
      addTypedCodes(['B1342'], 'stored'),
      recordReading(again),
    );
    expect(codes).toMatchObject([
      { code: 'B1342', source: 'manual' },
      { code: 'P0300', source: 'adapter' },
    ]);
  });

  test('silence about pending codes does not erase those read before', () => {
    const first = recordReading({ ...full, pending: { codes: ['P0171'], extent: 'whole' } });
    const again = recordReading({ ...full, pending: { codes: [], extent: 'notReported' } });
    expect(scanAfter(first, again).headline).toBe('1 stored, 1 pending');
  });

  test.each<[string, Partial<Reading>]>([
    ['the lamp', { readiness: full.readiness }],
    ['the same codes', { readiness: full.readiness, stored: full.stored, pending: full.pending }],
    ['all but the lamp', { ...full, readAt: started.readAt, readiness: null }],
  ])('a complete read stands when the next gets only %s', (_name, seen) => {
    const again = recordReading({ ...started, ...seen });
    expect(scanAfter(recordReading(full), again)).toEqual(scanAfter(recordReading(full)));
  });

  test('a read that differs and is cut short loses nothing of the one before', () => {
    const again = recordReading({ ...started, readiness: { mil: true, count: 2, monitors: {} } });
    const { codes, facts } = scanAfter(recordReading(full));
    const scan = scanAfter(recordReading(full), again, again);
    expect(scan).toMatchObject({ codes, facts, state: 'partial' });
    expect(scan.statements[1]).toContain('results from Jun 15, 2025, 10:12 AM are kept');
  });

  test('an earlier clean read does not stand once the lamp has come on', () => {
    const readiness = { mil: false, count: 0, monitors: {} };
    const scan = scanAfter(
      recordReading({ ...full, readiness, stored: { codes: [], extent: 'whole' } }),
      recordReading({ ...started, readiness: { ...readiness, mil: true } }),
    );
    expect(scan).toMatchObject({ headline: 'Partial scan', noCodes: false, lampOn: true });
    expect(scan.statements).toContain(
      'The pending codes were not read again; the earlier read found none.',
    );
  });

  test('an earlier lamp reading does not complete a read with new codes', () => {
    const again = recordReading({
      ...full,
      readAt: started.readAt,
      readiness: null,
      pending: { codes: ['P0171'], extent: 'whole' },
    });
    expect(scanAfter(recordReading(full), again)).toMatchObject({ state: 'partial', lampOn: true });
  });

  test.each<[string, Partial<Reading>, string]>([
    ['a new code', { stored: { codes: ['P0300'], extent: 'partial' } }, 'Partial scan, 2 codes'],
    ['another count', { readiness: { mil: true, count: 3, monitors: {} } }, 'Partial scan, 1 code'],
  ])('one that saw %s before it was cut short makes the scan partial', (_name, seen, headline) => {
    expect(scanAfter(recordReading(full), recordReading({ ...started, ...seen })).headline).toBe(
      headline,
    );
  });
});

describe('without an adapter', () => {
  test('typed codes claim nothing about other codes, and one can be removed', () => {
    const scan = scanAfter(
      addTypedCodes(['P0171', 'P0117'], 'pending'),
      addTypedCodes(['P0171'], 'pending'),
      removeTypedCode({ code: 'P0117', kind: 'pending' }),
    );
    expect(scan).toMatchObject({
      state: 'typed',
      headline: '1 code typed',
      facts: [],
      noCodes: false,
    });
  });

  test('"no scan" and results never print together', () => {
    expect(scanAfter(recordReading(full), recordNoScan(' Seller refused '))).toMatchObject({
      state: 'noScan',
      codes: [],
      statements: ['No code scan was done. Reason: Seller refused'],
    });
    expect(scanAfter(recordNoScan('No adapter'), recordReading(full)).noScanReason).toBe('');
    expect(
      scanAfter(recordNoScan('No adapter'), addTypedCodes(['P0171'], 'stored')).noScanReason,
    ).toBe('');
  });
});

describe('recently cleared codes', () => {
  test.each([
    [4, 1_600, 0, 'likely'],
    [4, 1_601, 0, 'noSign'],
    [9, 31_029, 1, 'noSign'],
    [4, null, 0, 'likely'],
    [200, 79, 0, 'likely'],
    [null, 0, 0, 'likely'],
    [5, 80, 0, 'noSign'],
    [14, 1_600, 1, 'possible'],
    [200, 319, 1, 'possible'],
    [15, 320, 3, 'noSign'],
    [null, null, 2, 'possible'],
    [null, null, 1, 'unknown'],
  ])(
    '%s warm-ups, %s km and %s incomplete monitors: %s',
    (warmUpsSinceReset, kmSinceReset, incomplete, verdict) => {
      const monitors = Object.fromEntries(
        MONITOR_IDS.slice(0, incomplete).map((id) => [id, 'incomplete']),
      );
      const readiness = { mil: false, count: 0, monitors };
      expect(recentReset({ ...full, readiness, warmUpsSinceReset, kmSinceReset })).toBe(verdict);
    },
  );

  test('the notice gives the evidence in the odometer’s unit', () => {
    const cleared = recordReading({ ...full, warmUpsSinceReset: 1, kmSinceReset: 19 });
    expect(scanAfter(cleared).clearedNotice).toMatch(/about 12 mi and 1 warm-up ago.*battery/);
    expect(
      scanAfter(cleared, patchEntry('details', { odometerUnit: 'km' })).clearedNotice,
    ).toContain('about 19 km');
  });
});

test.each([
  ['P0302', 'Misfire on cylinder 2'],
  ['P1456', 'Powertrain code, the maker’s own'],
  ['P3000', 'Powertrain code, the maker’s own'],
  ['P3400', 'Powertrain code, generic but not listed'],
  ['C0035', 'Chassis code, generic but not listed'],
  ['U2100', 'Network code, the maker’s own'],
  ['BA123', 'Body code, outside the standard ranges'],
])('%s is titled “%s”', (code, title) => {
  expect(codeTitle(code)).toBe(title);
});

test('typed codes are not counted into a clean read', () => {
  const clean = recordReading({ ...full, stored: { codes: [], extent: 'whole' } });
  expect(scanAfter(clean, addTypedCodes(['P0301', 'P0302', 'B1342'], 'stored'))).toMatchObject({
    headline: '3 codes typed · Adapter: 0 stored, 0 pending',
    bySource: [
      { source: 'adapter', result: '0 stored, 0 pending' },
      { source: 'manual', result: '3 codes' },
    ],
    noCodes: false,
  });
});
