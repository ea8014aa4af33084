import { readyToSign, settings, VIN } from '../../test/drafts';
import { launchQueue } from '../../test/nhtsa/queueRig';
import { startWith } from '../../test/testStorage';
import { chooseModel, fetchAgain } from '../domain/inspection/lookupChanges';
import { identifyVehicle } from '../domain/inspection/vehicleEdits';
import { lookupsOf, resendReasonOf } from '../domain/record/inspection';
import { latestLookups } from '../domain/report/latestLookups';
import { signInspection } from '../storage/inspections/signInspection';

jest.useFakeTimers({ now: new Date(2025, 5, 15), doNotFake: ['nextTick', 'setImmediate'] });

const TEXTS = { component: '', summary: '', consequence: '', remedy: '', reportDate: '' };
const WIPER = { ...TEXTS, campaign: 'wiper', doNotDrive: false, parkOutside: false };
const AIRBAG = { ...WIPER, campaign: 'airbag', doNotDrive: true };
const FIRE = { ...WIPER, campaign: 'fire', parkOutside: true };

function reply(campaigns, more = {}) {
  return { source: 'Test', searched: ['2019 Honda Civic'], campaigns, similar: [], ...more };
}

async function answered(first) {
  const app = await launchQueue();
  app.lookup.recalls.mockResolvedValue(first);
  const id = await startWith(app.storage, [
    identifyVehicle({ vin: VIN, nonStandard: false, vinSource: 'typed', vinCorrection: null }),
    readyToSign,
  ]);
  await app.wait();
  return async function askAgain(next, { sign = false, ask = fetchAgain } = {}) {
    app.setOnline(false);
    await app.storage.inspections.update(id, (now) => ask(lookupsOf(now)));
    if (sign) await signInspection(app.storage, id, settings);
    app.lookup.recalls.mockResolvedValue(next);
    app.setOnline(true);
    expect(await app.storedJobs()).toEqual([]);
    const inspection = await app.open(id);
    const { recalls } = latestLookups(await app.report(id), inspection.addendum ?? {});
    return {
      shown: recalls.campaigns.map(({ campaign }) => campaign),
      resend: resendReasonOf(inspection),
      names: lookupsOf(inspection).recalls.unmatchedAmong,
    };
  };
}

describe.each([false, true])('signed before the reply: %s', (sign) => {
  test.each([
    ['the same', reply([AIRBAG, WIPER])],
    ['empty', reply([])],
    ['empty for one name', reply([WIPER])],
    ['empty but for a similar name', reply([], { similar: [WIPER], unmatchedAmong: [] })],
  ])('a reply that is %s loses no campaign and asks for no resend', async (_, next) => {
    const askAgain = await answered(reply([AIRBAG, WIPER]));
    expect(await askAgain(next, { sign })).toEqual({ shown: ['airbag', 'wiper'], resend: null });
  });

  test('a new warning is added, and only it is news', async () => {
    const askAgain = await answered(reply([AIRBAG]));
    expect(await askAgain(reply([FIRE]), { sign })).toEqual({
      shown: ['airbag', 'fire'],
      resend: sign ? 'parkOutside' : null,
    });
  });

  test('what a chosen name found outlasts an empty reply, but not another choice', async () => {
    const unmatchedAmong = ['A', 'B'];
    const choosing = (model) => ({ ask: (lookups) => chooseModel(lookups, model) });
    const under = (model, campaigns) =>
      reply([], { unmatchedAmong, chosen: { model, found: reply(campaigns) } });
    const askAgain = await answered(reply([], { unmatchedAmong }));
    await askAgain(under('A', [AIRBAG, WIPER]), choosing('A'));
    expect((await askAgain(under('A', [WIPER]), { sign })).shown).toEqual(['airbag', 'wiper']);
    expect((await askAgain(under('B', []), choosing('B'))).shown).toEqual([]);
  });

  test('an empty list of names leaves those to choose among', async () => {
    const askAgain = await answered(reply([], { unmatchedAmong: ['A'] }));
    expect((await askAgain(reply([], { unmatchedAmong: [] }), { sign })).names).toEqual(['A']);
  });
});
