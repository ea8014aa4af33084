import type { RequestListener } from 'node:http';
import { decodeVin } from '../../src/domain/vin/decode';
import { SAMPLE_CAMPAIGNS, SAMPLE_SOURCE, SAMPLE_VEHICLES } from './samples';

type Reply = [status: number, body: object | string];
/** Campaigns by "year/make/model". */
type Filed = ReadonlyMap<string, object[]>;

const SLOW_MS = 4000;
const ERROR_PAGE = '<html><body><h1>Sample error page</h1></body></html>';
const UNDECODED = { Make: '', Model: '', ModelYear: '', BodyClass: '', EngineModel: '' };

/** A VIN that is no sample gets the make and year that it encodes, and no invented model. */
function decodedFields(vin: string): object {
  const sample = SAMPLE_VEHICLES.find((vehicle) => vehicle.vin === vin);
  if (sample) return { ErrorCode: '0', ...sample.decoded };
  const { maker, year } = decodeVin(vin, new Date());
  if (!maker) return { ErrorCode: '7' };
  const Make = maker.replace(/ \(.*/, '').toUpperCase();
  return { ErrorCode: '8', Make, ModelYear: String(year ?? '') };
}

function decode(vin: string): Reply {
  const row = { ...UNDECODED, Series: 'Not Applicable', VIN: vin, ...decodedFields(vin) };
  return [200, { Count: 1, Message: SAMPLE_SOURCE, SearchCriteria: `VIN:${vin}`, Results: [row] }];
}

function models(filed: Filed, modelYear: string, make: string): Reply {
  const prefix = `${modelYear}/${make}/`;
  const results = [...filed.keys()]
    .filter((name) => name.startsWith(prefix))
    .map((name) => ({ modelYear, make, model: name.slice(prefix.length) }));
  return [200, { count: results.length, message: SAMPLE_SOURCE, results }];
}

function recalls(filed: Filed, ModelYear: string, Make: string, Model: string): Reply {
  const campaigns = filed.get(`${ModelYear}/${Make}/${Model}`) ?? [];
  const results = campaigns.map((row) => ({ Manufacturer: Make, ...row, ModelYear, Make, Model }));
  return [results.length ? 200 : 400, { Count: results.length, Message: SAMPLE_SOURCE, results }];
}

function answer(filed: Filed, path: string, params: URLSearchParams): Reply {
  const param = (name: string) => (params.get(name) ?? '').toUpperCase();
  const vin = /^\/api\/vehicles\/DecodeVinValues\/(\w+)$/.exec(path)?.[1];
  if (vin) return params.get('format') === 'json' ? decode(vin) : [200, '<Response />'];
  if (path === '/products/vehicle/models') return models(filed, param('modelYear'), param('make'));
  if (path === '/recalls/recallsByVehicle') {
    return recalls(filed, param('modelYear'), param('make'), param('model'));
  }
  return [403, { message: 'Missing Authentication Token' }];
}

/** Serves NHTSA's paths under /nhtsa/<manner>, where the manner is samples, slow, failing or html. */
export function nhtsaStandIn(filed: Filed = SAMPLE_CAMPAIGNS): RequestListener {
  return (request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '', 'http://localhost');
    const [, manner, path = ''] = /^\/nhtsa\/(\w+)(.*)/.exec(pathname) ?? [];
    const broken = manner === 'failing' || manner === 'html';
    const [status, body]: Reply = broken
      ? [manner === 'html' ? 200 : 504, ERROR_PAGE]
      : answer(filed, path, searchParams);
    const isJson = typeof body !== 'string';
    const send = () =>
      response
        .writeHead(status, { 'Content-Type': isJson ? 'application/json' : 'text/html' })
        .end(isJson ? JSON.stringify(body) : body);
    if (manner === 'slow') setTimeout(send, SLOW_MS).unref();
    else send();
  };
}
