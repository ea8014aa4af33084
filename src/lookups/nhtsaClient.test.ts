import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { VIN } from '../../test/drafts';
import { SAMPLE_VEHICLES } from '../../test/nhtsa/samples';
import { nhtsaStandIn } from '../../test/nhtsa/standIn';
import { reportRecalls } from '../domain/topics/recalls/reportRecalls';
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
      facts: { body: 'sedan', power: 'gas', transmission: 'automatic', drive: 'front' },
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

  test.each([
    ['Electric', 'Gasoline', 'PHEV (Plug-in Hybrid Electric Vehicle)', 'gasoline plug-in hybrid'],
    ['Gasoline', 'Electric', 'PHEV (Plug-in Hybrid Electric Vehicle)', 'gasoline plug-in hybrid'],
    ['Electric', '', 'PHEV (Plug-in Hybrid Electric Vehicle)', 'plug-in hybrid'],
    ['Electric', 'Gasoline', 'Strong HEV (Hybrid Electric Vehicle)', 'gasoline hybrid'],
    ['Gasoline', 'Electric', 'Mild HEV (Hybrid Electric Vehicle)', 'gasoline mild hybrid'],
    ['Electric', 'Gasoline', '', 'gasoline hybrid'],
    ['Gasoline', 'Ethanol (E85)', '', 'gasoline'],
  ])('words %s, %s and %s as %s', async (FuelTypePrimary, FuelTypeSecondary, level, words) => {
    const row = { FuelTypePrimary, FuelTypeSecondary, ElectrificationLevel: level };
    alwaysReply(200, { Results: [{ Make: 'KIA', EngineCylinders: '4', ...row }] });
    expect((await client().decode(VIN)).fields.engine).toBe(`4-cylinder ${words}`);
  });

  test.each([
    ['215', '275', '215 to 275 hp'],
    ['181.03', '181', '181 hp'],
  ])('words %s to %s horsepower as %s', async (EngineHP, EngineHP_to, words) => {
    alwaysReply(200, { Results: [{ Make: 'KIA', EngineHP, EngineHP_to }] });
    expect((await client().decode(VIN)).fields.engine).toBe(words);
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
      unmatchedAmong: ['CIVIC'],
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

describe('the names that a vehicle is filed under', () => {
  /** Files one campaign under each "MAKE/MODEL", numbered with that name. */
  const filing = (names: string[]) =>
    nhtsaStandIn(new Map(names.map((name) => [`2019/${name}`, [{ NHTSACampaignNumber: name }]])));
  const numbers = (rows: { campaign: string }[]) => rows.map(({ campaign }) => campaign).sort();

  // The decoded make, model and series; then the names that are its own, similar and unrelated.
  test.each([
    ['GMC|Sierra HD|3500', 'SIERRA 3500', 'SIERRA 1500', 'CANYON'],
    ['GMC|sierra 2500hd|', 'SIERRA 2500', 'SIERRA', 'SIERRA 1500'],
    ['Ford|f250|', 'F-250 SD,F-250 SUPER DUTY,REDUNDANT  F-250', '', 'F-150'],
    ['Ford|Mustang|GT', 'MUSTANG', 'MUSTANG MACH E,GT', ''],
    ['Ford|Mustang Mach-E|', 'MUSTANG MACH E', 'MUSTANG', 'GT'],
    ['Harley-Davidson|Road King|FLHR,Shrine', 'FLHR', '', 'FLHRXS,FLHX'],
    ['BMW|328i|', '328,328I,328I XDRIVE,3 SERIES', '', 'X3,M3,335I'],
    ['MINI|Clubman|Cooper S', 'COOPER S CLUBMAN', 'COOPER S,JCW CLUBMAN', 'JCW'],
    ['Toyota|Corolla Matrix|', 'MATRIX,COROLLA MATRIX', 'COROLLA', ''],
    ['Toyota|Grand Highlander|', '', 'HIGHLANDER', ''],
    ['Toyota|Scion FR-S|', 'SCION/FR-S', '', 'SCION/TC'],
    ['Dodge|Ram|2500', 'RAM 2500,RAM/2500', 'RAM 1500', 'RAM/1500'],
    ['Ram|1500|', 'DODGE/RAM 1500', '', 'DODGE/RAM 2500'],
    ['Mercedes-Benz|C-Class|C300', 'C 300,MERCEDES BENZ/C 300 4MATIC', 'AMG C43', 'CLA 250'],
    ['Lexus|LX|URJ201L', 'LX570', '', 'LS'],
    ['Lexus|RX 350|', 'RX', 'RX HYBRID', 'RC'],
    ['Nissan|NV200|', 'NV200', 'NV', ''],
    ['Cadillac|Escalade ESV|', 'ESCALADE', '', ''],
    ['Chrysler|Town & Country|', 'TOWN AND COUNTRY', '', ''],
    ['Mazda|3|', 'MAZDA3', '', 'CX-3'],
    ['Porsche|911|', '911', [...'ABCDEFGHIJ'].map((trim) => `911 ${trim}`).join(), '918'],
  ])('%s owns %s', async (vehicle, ...lists) => {
    const [make = '', model = '', series = ''] = vehicle.split('|');
    const withMake = (name: string) =>
      name.includes('/') ? name : `${make.toUpperCase()}/${name}`;
    const names = lists.map((list) => list.split(',').filter(Boolean).map(withMake).sort());
    respond = filing(names.flat());
    const answer = await client().recalls({ ...search(make, model), series });
    expect([answer.campaigns, answer.similar].map(numbers)).toEqual(names.slice(0, 2));
    expect('unmatchedAmong' in answer).toBe(lists[0] === '');
  });

  test('a name missing from the list is still found, and a wrong guess does not print', async () => {
    const [listing, filed] = [filing([]), filing(['SUBARU/WRX', 'SUBARU/IMPREZA'])];
    respond = (request, response) =>
      (request.url?.includes('/models') ? listing : filed)(request, response);
    expect(
      await client().recalls({ ...search('Subaru', 'Impreza WRX'), series: 'Premium' }),
    ).toMatchObject({
      searched: ['2019 Subaru Impreza WRX', '2019 Subaru WRX', '2019 Subaru Impreza'],
      campaigns: [{ model: 'WRX' }],
      similar: [{ model: 'IMPREZA' }],
    });
  });
});

describe('a name that matches none', () => {
  const filed = (model: string, number: string) =>
    [`2019/MAKE/${model}`, [{ NHTSACampaignNumber: number }]] as [string, object[]];
  const report = async (model: string, chosen?: string) =>
    reportRecalls({
      ...(await client().recalls({ ...search('Make', model), chosen })),
      state: 'done',
      fetchedAt: '2025-06-15T10:00:00+00:00',
    });
  beforeEach(() => {
    respond = nhtsaStandIn(
      new Map([filed('MX-5', 'A'), filed('BOLT EV', 'B'), filed('BOLT EUV', 'C')]),
    );
  });

  test.each([
    ['MX-5 Miata', 'Model name not matched · 1 campaign under similar names'],
    ['Bolt', 'Model name not matched · 2 campaigns under similar names'],
    ['Roadster', 'Model name not matched'],
  ])('%s is no clean zero', async (model, headline) => {
    expect(await report(model)).toMatchObject({ outcome: 'unmatched', headline });
  });

  test('takes the chosen name as its own, says who chose, and keeps the related one', async () => {
    const recalls = await report('Bolt', 'BOLT EV');
    expect(recalls).toMatchObject({
      outcome: 'found',
      chosenModel: 'BOLT EV',
      campaigns: [{ campaign: 'B' }],
      similar: [{ campaign: 'C' }],
    });
    expect(recalls.statements[1]).toMatch(/^The inspector chose “BOLT EV”/);
  });

  test('drops the choice once the model matches by itself', async () => {
    expect(await report('Bolt EUV', 'BOLT EV')).toMatchObject({
      chosenModel: '',
      campaigns: [{ campaign: 'C' }],
    });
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
