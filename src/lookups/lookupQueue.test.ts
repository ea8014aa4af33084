import { readyToSign, settings, VIN } from '../../test/drafts';
import { decodeAnswer, launchQueue } from '../../test/nhtsa/queueRig';
import { startWith } from '../../test/testStorage';
import { fetchAgain } from '../domain/inspection/lookupChanges';
import { identifyVehicle, overrideField } from '../domain/inspection/vehicleEdits';
import { lookupsOf, type SignedInspection } from '../domain/record/inspection';
import { latestLookups } from '../domain/report/latestLookups';
import { deleteInspection } from '../storage/inspections/deleteInspection';
import { signInspection } from '../storage/inspections/signInspection';
import { TYPING_PAUSE_MS } from './lookupQueue';

const ACCORD = '1HGCM82633A004352';
const MINUTE = 60_000;

const enterVin = (vin = VIN, nonStandard = false) =>
  identifyVehicle({ vin, nonStandard, vinSource: 'typed', vinCorrection: null });

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(2025, 5, 15, 10, 30),
    doNotFake: ['nextTick', 'setImmediate'],
  });
});
afterEach(() => {
  jest.useRealTimers();
});

describe('waiting and retrying', () => {
  test('time offline uses no attempts, and the job survives a restart', async () => {
    const first = await launchQueue({ online: false });
    const id = await startWith(first.storage, [enterVin()]);
    await first.wait(600 * MINUTE);
    expect(first.lookup.decode).not.toHaveBeenCalled();
    expect(await first.storedJobs()).toMatchObject([{ type: 'decode', attempts: 0 }]);
    expect((await first.report(id)).recalls.outcome).toBe('pending');

    const app = await launchQueue({ services: first.services });
    await app.open(id);
    const { vehicle, recalls } = await app.report(id);
    expect([vehicle.title, recalls.headline]).toEqual(['2019 Honda Civic', '1 campaign']);
    expect(await app.storedJobs()).toEqual([]);
  });

  test('waits 1, 5, then 30 minutes, fails at the tenth attempt, and can be retried', async () => {
    const app = await launchQueue();
    const times: number[] = [];
    app.lookup.decode.mockImplementation(async () => {
      times.push(Date.now() / MINUTE);
      throw new Error('No route');
    });
    const id = await startWith(app.storage, [enterVin()]);
    await app.wait(600 * MINUTE);
    expect(times.slice(1).map((time, at) => time - times[at]!)).toEqual([
      1,
      5,
      ...Array(7).fill(30),
    ]);
    expect((await app.report(id)).recalls.outcome).toBe('failed');
    expect(await app.storedJobs()).toEqual([]);

    app.lookup.decode.mockResolvedValue(decodeAnswer(VIN));
    await app.storage.inspections.update(id, (now) => fetchAgain(lookupsOf(now)));
    expect((await app.report(id)).recalls.outcome).toBe('found');
  });

  test.each(['reconnecting', 'setting the clock back'])('%s ends a wait', async (event) => {
    const app = await launchQueue();
    app.lookup.decode.mockRejectedValueOnce(new Error('No route'));
    const id = await startWith(app.storage, [enterVin()]);
    expect(await app.storedJobs()).toMatchObject([{ attempts: 1 }]);
    if (event === 'reconnecting') [false, true].forEach(app.setOnline);
    else jest.setSystemTime(new Date(2024, 0, 1));
    app.queue.runDue();
    expect((await app.report(id)).vehicle.decode.state).toBe('done');
  });

  test('losing the signal mid-request uses no attempt', async () => {
    const app = await launchQueue();
    const held = app.holdDecode();
    await startWith(app.storage, [enterVin()]);
    app.setOnline(false);
    held.fail();
    expect(await app.storedJobs()).toMatchObject([{ attempts: 0 }]);
    expect(app.lookup.decode).toHaveBeenCalledTimes(1);
  });

  test('a VIN that the source does not know is final', async () => {
    const app = await launchQueue();
    app.lookup.decode.mockResolvedValue({ ...decodeAnswer(VIN), fields: {} });
    const id = await startWith(app.storage, [enterVin()]);
    expect((await app.report(id)).recalls.outcome).toBe('notLookedUp');
    expect(await app.storedJobs()).toEqual([]);
  });

  test('a VIN and its job are saved together or not at all, and lookups go on meanwhile', async () => {
    const app = await launchQueue();
    const id = await startWith(app.storage);
    app.services.beforeWrite = (sql) => {
      if (sql.includes('lookup_jobs')) throw new Error('The disk is full');
    };
    app.storage.inspections.edit(id, enterVin());
    await app.wait(MINUTE);
    expect(await app.storage.database.query('SELECT key FROM entries')).toEqual([
      { key: 'details' },
    ]);
    expect((await app.report(id)).recalls.outcome).toBe('found');
    expect(app.lookup.decode).toHaveBeenCalledTimes(1);
  });
});

describe('a reply in flight', () => {
  async function inFlight() {
    const app = await launchQueue();
    const held = app.holdDecode();
    const id = await startWith(app.storage, [enterVin(), readyToSign]);
    expect(app.lookup.decode).toHaveBeenCalledTimes(1);
    return { app, held, id };
  }

  test.each([
    [ACCORD, false, '2019 Honda Accord', ['2019 Honda Accord']],
    [VIN, true, 'Unnamed vehicle', []],
  ])(
    'is dropped when the VIN becomes %s (non-standard: %s)',
    async (vin, nonStandard, title, searched) => {
      const { app, held, id } = await inFlight();
      app.storage.inspections.edit(id, enterVin(vin, nonStandard));
      await app.wait();
      held.answer();
      expect(await app.report(id)).toMatchObject({ vehicle: { title }, recalls: { searched } });
      expect(await app.storedJobs()).toEqual([]);
    },
  );

  test('leaves nothing behind a deleted draft', async () => {
    const { app, held, id } = await inFlight();
    await deleteInspection(app.storage, id);
    held.answer();
    expect(await app.storedJobs()).toEqual([]);
    await app.storage.queue.flush();
    expect(await app.storage.database.query('SELECT * FROM entries')).toEqual([]);
    expect(app.lookup.recalls).not.toHaveBeenCalled();
  });

  test('is dropped by a stopped queue, and asked for again at the next launch', async () => {
    const { app, held, id } = await inFlight();
    app.queue.stop();
    held.answer();
    app.queue.runDue();
    expect((await app.report(id)).vehicle.decode.state).toBe('queued');

    const next = await launchQueue({ services: app.services });
    await next.open(id);
    expect((await next.report(id)).recalls.campaigns).toHaveLength(1);
  });

  test('becomes an addendum after signing, where typed values still win', async () => {
    const { app, held, id } = await inFlight();
    app.storage.inspections.edit(id, overrideField('model', 'Civic Si'));
    await signInspection(app.storage, id, settings);
    const { recordJson } = (await app.open(id)) as SignedInspection;
    app.lookup.recalls.mockRejectedValueOnce(new Error('No route'));
    held.answer();
    await app.wait(MINUTE);

    const next = await launchQueue({ services: app.services });
    const signed = (await next.open(id)) as SignedInspection;
    expect(signed.recordJson).toBe(recordJson);
    expect(latestLookups(signed.record.report, signed.addendum)).toMatchObject({
      fields: { make: { origin: 'addendum' }, model: { value: 'Civic Si', origin: 'edited' } },
      recalls: { searched: ['2019 Honda Civic Si', '2019 Honda Civic'] },
      afterSigning: { decode: true, recalls: true },
    });
    expect(await next.storedJobs()).toEqual([]);
  });
});

describe('typing', () => {
  async function fetched() {
    const app = await launchQueue();
    const id = await startWith(app.storage, [enterVin()]);
    await app.wait();
    app.lookup.recalls.mockClear();
    return { app, id };
  }

  test('a model searches once, after a pause, and keeps the campaigns meanwhile', async () => {
    const { app, id } = await fetched();
    for (const text of ['Civic ', 'Civic S', 'Civic Si']) {
      app.storage.inspections.edit(id, overrideField('model', text));
      await app.wait(TYPING_PAUSE_MS - 1);
    }
    expect((await app.report(id)).recalls).toMatchObject({ state: 'queued', outcome: 'found' });
    await app.wait(1);
    expect(app.lookup.recalls.mock.calls).toMatchObject([[{ models: ['Civic Si', 'Civic'] }]]);
  });

  test.each([
    ['year', '2018', 'pending'],
    ['make', 'Acura', 'pending'],
    ['model', 'Odyssey', 'pending'],
    ['year', '201', 'notLookedUp'],
  ] as const)('the %s %s drops the campaigns at once', async (field, text, outcome) => {
    const { app, id } = await fetched();
    app.storage.inspections.edit(id, overrideField(field, text));
    expect((await app.report(id)).recalls).toMatchObject({ outcome, campaigns: [] });
  });

  test.each([
    ['make', ['Hondax', 'Hondaxx', 'Honda']],
    ['year', ['201', '2018', '2019']],
    ['model', ['Civi', 'Civix', 'Civic']],
  ] as const)('a slip in the %s, undone with no signal, loses nothing', async (field, keys) => {
    const { app, id } = await fetched();
    const before = await app.report(id);
    app.setOnline(false);
    for (const text of keys) {
      app.storage.inspections.edit(id, overrideField(field, text));
      expect((await app.report(id)).recalls).not.toHaveProperty('setAside');
    }
    const { vehicle, recalls } = await app.report(id);
    expect(recalls.campaigns).toEqual(before.recalls.campaigns);
    expect(vehicle.fields).toEqual(before.vehicle.fields);
  });

  test('another model gets only its own campaigns', async () => {
    const { app, id } = await fetched();
    app.storage.inspections.edit(id, overrideField('model', 'Odyssey'));
    await app.wait(TYPING_PAUSE_MS);
    expect((await app.report(id)).recalls.campaigns).toMatchObject([{ campaign: 'Odyssey' }]);
  });

  test('a word that two models share does not carry campaigns from one to the other', async () => {
    const { app, id } = await fetched();
    app.storage.inspections.edit(id, overrideField('model', 'CR-V'));
    await app.wait(TYPING_PAUSE_MS);
    for (const text of ['CR-', 'CR-Z'])
      app.storage.inspections.edit(id, overrideField('model', text));
    expect((await app.report(id)).recalls).toMatchObject({ outcome: 'pending', campaigns: [] });
  });

  const nothingFor = (name: string) => ({
    source: 'Test',
    searched: [name],
    campaigns: [],
    similar: [],
  });

  test('empty replies to the same questions leave the answers as they were', async () => {
    const { app, id } = await fetched();
    const { vehicle, recalls } = await app.report(id);
    await app.wait(MINUTE);
    app.lookup.decode.mockResolvedValue({ ...decodeAnswer(VIN), fields: {} });
    app.lookup.recalls.mockClear().mockResolvedValue(nothingFor('2019 Honda Civic'));
    await app.storage.inspections.update(id, (now) => fetchAgain(lookupsOf(now)));
    expect(await app.storedJobs()).toEqual([]);
    expect(app.lookup.recalls).toHaveBeenCalledTimes(1);
    expect(await app.report(id)).toMatchObject({ vehicle, recalls });
  });

  test('an empty reply about another model is its answer', async () => {
    const { app, id } = await fetched();
    app.lookup.recalls.mockResolvedValue(nothingFor('2019 Honda Fit'));
    app.storage.inspections.edit(id, overrideField('model', 'Fit'));
    await app.wait(TYPING_PAUSE_MS);
    expect((await app.report(id)).recalls.outcome).toBe('noneFound');
  });

  test('brings back no campaigns from before a change of VIN', async () => {
    const { app, id } = await fetched();
    app.setOnline(false);
    for (const edit of [
      overrideField('year', '2018'),
      enterVin(ACCORD),
      overrideField('make', 'Honda'),
      overrideField('model', 'Accord'),
      overrideField('year', '2019'),
    ]) {
      app.storage.inspections.edit(id, edit);
    }
    expect((await app.report(id)).recalls).toMatchObject({ outcome: 'pending', campaigns: [] });
  });

  test('the same VIN, the same make or an engine asks nothing', async () => {
    const { app, id } = await fetched();
    for (const edit of [
      enterVin(),
      overrideField('make', 'HONDA '),
      overrideField('engine', 'V6'),
    ]) {
      app.storage.inspections.edit(id, edit);
    }
    await app.wait(MINUTE);
    expect(app.lookup.recalls).not.toHaveBeenCalled();
    expect((await app.report(id)).recalls.outcome).toBe('found');
  });

  test('names search recalls for a non-standard VIN, which is never decoded', async () => {
    const app = await launchQueue();
    const id = await startWith(app.storage, [
      enterVin('7R01C123456', true),
      overrideField('year', '1967'),
      overrideField('make', 'Ford'),
      overrideField('model', 'Mustang'),
    ]);
    await app.wait(TYPING_PAUSE_MS);
    expect((await app.report(id)).recalls.searched).toEqual(['1967 Ford Mustang']);
    expect(app.lookup.decode).not.toHaveBeenCalled();
  });
});
