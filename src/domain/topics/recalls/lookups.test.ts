import { draftWith, VIN } from '../../../../test/drafts';
import { draftLookups, searchOf } from '../../inspection/lookupChanges';
import { identifyVehicle, overrideField } from '../../inspection/vehicleEdits';
import { reportAddendum } from '../../report/reportAddendum';
import { decodeSchema } from '../vehicle/decodeEntry';
import type { VehicleField } from '../vehicle/vehicleEntries';
import { isSameFamily } from './aliases';
import { readableMake } from './makes';
import { type Campaign, type Recalls, recallsSchema } from './recallsEntry';
import { reportRecalls } from './reportRecalls';

const ANSWERED = {
  state: 'done',
  source: 'Test source',
  fetchedAt: '2025-06-16T09:05:00-04:00',
} as const;

function campaign(number: string, reportDate: string, more: Partial<Campaign> = {}): Campaign {
  const texts = { component: '', summary: '', consequence: '', remedy: '' };
  return { campaign: number, reportDate, doNotDrive: false, parkOutside: false, ...texts, ...more };
}

function printed(recalls: Partial<Recalls>) {
  return reportRecalls(recallsSchema.parse({ searched: ['2019 Honda Civic'], ...recalls }));
}

test.each([
  ['HONDA', 'Honda'],
  ['BMW', 'BMW'],
  ['gmc', 'GMC'],
  ['KIA', 'Kia'],
  ['LAND ROVER', 'Land Rover'],
  ['mercedes benz', 'Mercedes-Benz'],
  ['chevy', 'Chevrolet'],
])('the make %s reads %s', (make, readable) => expect(readableMake(make)).toBe(readable));

describe('the names searched', () => {
  test.each([
    ['Civic Si', 'Civic', '', true],
    ['crv ex', 'CR-V', '', true],
    ['Honda Accord', 'Accord', '', true],
    ['GTI', 'Golf GTI', '', true],
    ['FLHR', 'Road King', 'FLHR', true],
    ['3 series', '328i', '', true],
    ['Sierra 2500HD', 'Sierra HD', '2500', true],
    ['Sierra 1500', 'Sierra HD', '2500', false],
    ['Ram 2500', 'Ram', '1500', false],
    ['Odyssey', 'Accord', '', false],
    ['Odyssey EX-L', 'Accord', 'EX-L', false],
    ['Grand Cherokee', 'Cherokee', '', false],
    ['Cherokee', 'Grand Cherokee', '', false],
    ['Model Y', 'Model 3', '', false],
    ['CX-50', 'CX-5', '', false],
    ['F-250', 'F-150', '', false],
  ])('%s is of the family of %s %s: %s', (typed, fetched, series, same) => {
    expect(isSameFamily(typed, fetched, series)).toBe(same);
  });

  function searchAfterTyping(vin: string, typed: Partial<Record<VehicleField, string>>) {
    const edits = Object.entries(typed).map(([field, text]) =>
      overrideField(field as VehicleField, text),
    );
    const identity = { vin, vinSource: 'typed', nonStandard: false, vinCorrection: null } as const;
    return searchOf(draftLookups(draftWith([identifyVehicle(identity), ...edits])));
  }

  test('are tidied, and take the VIN’s year when it is certain', () => {
    expect(searchAfterTyping(VIN, { make: ' hONDA ', model: 'CR–V   EX' })).toEqual({
      year: '2019',
      make: 'Honda',
      models: ['CR-V EX'],
      series: '',
    });
  });

  test('never include the VIN table’s maker, two possible years or half a year', () => {
    expect(searchAfterTyping(VIN, { model: 'Civic' })).toBeNull();
    expect(searchAfterTyping('JH2PC4000MM112345', { make: 'Honda', model: 'CBR' })).toBeNull();
    expect(searchAfterTyping(VIN, { year: '201', make: 'Honda', model: 'Civic' })).toBeNull();
  });
});

describe('what prints', () => {
  test('tells the five outcomes apart, and never says "open" or "no recalls"', () => {
    const all = [
      printed({}),
      printed({ state: 'queued' }),
      printed({ state: 'failed' }),
      printed(ANSWERED),
      printed({ ...ANSWERED, campaigns: [campaign('A', '')], similar: [campaign('B', '')] }),
    ];
    expect(all.map(({ headline }) => headline)).toEqual([
      'Not looked up',
      'Pending',
      'Lookup failed',
      'None found for the names searched',
      '1 campaign, 1 more under similar names',
    ]);
    for (const { statements } of all) {
      expect(statements.join(' ')).toContain('nhtsa.gov/recalls');
      expect(statements.join(' ')).not.toMatch(/\bopen\b|no recalls/i);
    }
    expect(printed(ANSWERED).statements.slice(0, 2)).toEqual([
      'None found for 2019 Honda Civic.',
      'Source: Test source, fetched Jun 16, 2025, 9:05 AM.',
    ]);
  });

  test('says when the model matched no name, and keeps the other names out', () => {
    const unmatched = printed({ ...ANSWERED, unmatchedAmong: ['PILOT'] });
    expect(unmatched.headline).toBe('Model name not matched');
    expect(unmatched.statements[1]).toContain('may be filed under another');
    expect(JSON.stringify(unmatched)).not.toContain('PILOT');
  });

  test('puts "do not drive" and "park outside" before the newest', () => {
    const { campaigns } = printed({
      ...ANSWERED,
      campaigns: [
        campaign('old', '2019-02-01'),
        campaign('new', '2023-12-18'),
        campaign('park', '2018-01-01', { parkOutside: true }),
        campaign('stop', '2015-01-01', { doNotDrive: true }),
      ],
    });
    expect(campaigns.map((row) => [row.campaign, ...row.warnings])).toEqual([
      ['stop', 'Do not drive'],
      ['park', 'Park outside'],
      ['new'],
      ['old'],
    ]);
  });

  test('has a dated addendum only once an answer has come', () => {
    expect(reportAddendum({ decode: decodeSchema.parse({ state: 'failed' }) })).toBeNull();
    const decode = decodeSchema.parse({ ...ANSWERED, fields: { model: 'Civic' } });
    expect(
      reportAddendum({ decode, recalls: recallsSchema.parse({ state: 'queued' }) }),
    ).toMatchObject({
      title: 'Addendum of Jun 16, 2025',
      fields: [{ label: 'Model', value: 'Civic' }],
      recalls: null,
    });
  });
});
