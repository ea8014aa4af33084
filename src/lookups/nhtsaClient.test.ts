import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { VIN } from '../../test/drafts';
import { SAMPLE_VEHICLES } from '../../test/nhtsa/samples';
import { nhtsaStandIn } from '../../test/nhtsa/standIn';
import { hasValidCheckDigit } from '../domain/vin/checkDigit';
import { nhtsaClient } from './nhtsaClient';

let respond: RequestListener;
const server = createServer((request, response) => respond(request, response));

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());
beforeEach(() => {
  respond = nhtsaStandIn();
});

function client(manner = 'samples', timeoutMs?: number) {
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/nhtsa/${manner}`;
  return nhtsaClient({ source: 'Test source', decodeUrl: url, recallsUrl: url, timeoutMs });
}

function alwaysReply(status: number, body: object) {
  respond = (_, response) => response.writeHead(status).end(JSON.stringify(body));
}

const search = (make: string, ...models: string[]) => ({ year: '2019', make, models, series: '' });

describe('decoding', () => {
  test('gives readable fields under the name of the source', async () => {
    expect(await client().decode(VIN)).toEqual({
      source: 'Test source',
      series: '',
      yearInDoubt: false,
      fields: {
        year: '2019',
        make: 'Honda',
        model: 'Civic',
        body: 'Sedan/Saloon',
        engine: '2.0 L inline-4 gasoline, 158 hp (K20C2)',
      },
    });
  });

  test.each([
    ['1HGCM82633A004352', '3.0 L V6 gasoline, 240 hp'],
    ['1FT8W3BT7KEC12345', '6.7 L V8 turbo diesel'],
    ['5YJ3E1EB4MF912345', 'Electric, dual motor'],
    ['JH2PC400X8M112345', '599 cc 4-cylinder gasoline'],
  ])('words the engine of %s as %s', async (vin, engine) => {
    expect((await client().decode(vin)).fields.engine).toBe(engine);
  });

  test('every sample VIN can be entered', () => {
    expect(SAMPLE_VEHICLES.filter(({ vin }) => !hasValidCheckDigit(vin))).toEqual([]);
  });

  test('the stand-in invents no model for another VIN', async () => {
    const { fields } = await client().decode('2HGFC2F60KH54193B');
    expect(fields).toEqual({ year: '2019', make: 'Honda' });
  });

  test('a 200 with nothing decoded is an answer', async () => {
    expect((await client().decode('CCCFC2F61KH541938')).fields).toEqual({});
  });

  test('keeps the fields whatever the error code, and passes on a doubt about the year', async () => {
    const AdditionalErrorText = 'The Model Year decoded for this VIN may be incorrect.';
    const row = { ErrorCode: '1,14', Make: 'GMC ', Model: 'Not Applicable', Trim: null };
    alwaysReply(200, { Results: [{ ...row, AdditionalErrorText }] });
    const { fields, yearInDoubt } = await client().decode(VIN);
    expect([fields, yearInDoubt]).toEqual([{ make: 'GMC' }, true]);
  });
});

describe('recalls', () => {
  test('are verbatim, with dates read day first', async () => {
    const { campaigns } = await client().recalls(search('Honda', 'Civic'));
    expect(campaigns.map(({ reportDate }) => reportDate)).toEqual(['2021-02-01', '2023-12-18']);
    expect(campaigns[0]?.summary).toContain('recall.  On some');
  });

  test('a 400 with an empty list is an answer', async () => {
    expect(await client().recalls(search('Honda', 'Civc'))).toMatchObject({
      searched: ['2019 Honda Civc'],
      campaigns: [],
    });
  });

  test('an F-350 finds what is filed under F-350 SD, and keeps longer names apart', async () => {
    expect(await client().recalls(search('Ford', 'F-350'))).toMatchObject({
      searched: ['2019 Ford F-350', '2019 Ford F-350 SD', '2019 Ford F-350 CHASSIS CAB'],
      campaigns: [{ model: 'F-350 SD', parkOutside: true }],
      similar: [{ model: 'F-350 CHASSIS CAB' }],
    });
  });

  test('a campaign under two names is listed once, and odd values are tolerated', async () => {
    const row = { NHTSACampaignNumber: 'A', parkIt: 'True', Remedy: null };
    alwaysReply(200, { results: [{ ...row, ReportReceivedDate: '12/31/2019' }] });
    expect((await client().recalls(search('Honda', 'Civic Si', 'Civic'))).campaigns).toMatchObject([
      { campaign: 'A', doNotDrive: true, parkOutside: false, remedy: '', reportDate: '' },
    ]);
  });

  test('typed text stays one value in the address', async () => {
    expect((await client().recalls(search('Honda', 'Civic&trim=#1'))).campaigns).toEqual([]);
  });
});

describe('a failure is never taken for an answer', () => {
  async function expectBothToFail(lookup = client()) {
    await expect(lookup.decode(VIN)).rejects.toBeDefined();
    await expect(lookup.recalls(search('Honda', 'Civic'))).rejects.toBeDefined();
  }

  test('HTML in place of JSON', () => expectBothToFail(client('html')));
  test('a 504', () => expectBothToFail(client('failing')));
  test('a time-out', () => expectBothToFail(client('slow', 30)));

  test('a body that never ends', () => {
    respond = (_, response) => response.writeHead(200).write('{');
    return expectBothToFail(client('samples', 100));
  });

  test.each([
    [200, { message: 'Something else' }],
    [400, { message: 'Bad request' }],
    [500, { results: [], Results: [] }],
  ])('status %i with %j', (status, body) => {
    alwaysReply(status, body);
    return expectBothToFail();
  });
});
