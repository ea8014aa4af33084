import { draftWith, gasket, settings, VIN } from '../../../test/drafts';
import { startWith, takePhoto, testStorage } from '../../../test/testStorage';
import { vehicleOf } from '../../domain/inspection/draft';
import { patchEntry } from '../../domain/inspection/edits';
import { identifyAfresh, mayBeAnotherVehicle } from '../../domain/inspection/otherVin';
import { identifyVehicle, overrideField } from '../../domain/inspection/vehicleEdits';
import { sedan } from '../../domain/templates/starting/sedan';
import { readInspection } from './readInspection';
import { startAnotherVehicle, startInspection } from './startInspection';

const TESLA = '5YJ3E1EB4MF912345';
const identity = (vin) => ({ vin, vinSource: 'typed', nonStandard: false, vinCorrection: null });
const first = identifyVehicle(identity(VIN));
const note = patchEntry(`item:${gasket.id}`, { note: 'Wet' });
const work = [
  first,
  note,
  overrideField('model', 'Accord'),
  patchEntry('details', { clientName: 'Dana', odometer: 81000 }),
];

it.each([
  ['a note', note, true],
  ['an odometer of zero', patchEntry('details', { odometer: 0 }), true],
  ['a typed model', overrideField('model', 'Accord'), true],
  ['a chosen fact', patchEntry('facts', { chosen: { power: 'diesel' } }), true],
  ['a code scan', patchEntry('scan', { cleanElsewhere: true }), true],
  ['a client', patchEntry('details', { clientName: 'Dana' }), false],
  ['a fetched model', patchEntry('decode', { fields: { model: 'Civic' } }), false],
  ['a note taken back', patchEntry(`item:${gasket.id}`, { note: '' }), false],
])('asks whose a new VIN is only if work could be misfiled: %s', (_, edit, asks) => {
  const draft = draftWith([first, edit]);
  expect(mayBeAnotherVehicle(draft, TESLA)).toBe(asks);
  expect(mayBeAnotherVehicle(draft, VIN)).toBe(false);
});

it('keeps the work of the same vehicle, and drops its typed names', () => {
  const draft = draftWith([...work, identifyAfresh(identity(TESLA))]);
  expect(vehicleOf(draft)).toMatchObject({ title: '2021 Tesla', odometer: 81000 });
  expect(draft.entries[`item:${gasket.id}`].note).toBe('Wet');
});

it('gives another vehicle only the client, and leaves the first as it is', async () => {
  const storage = await testStorage();
  const id = await startWith(storage, work);
  await takePhoto(storage, id, `item:${gasket.id}`);
  await storage.queue.flush();
  const beside = await readInspection(storage, id);

  const otherId = await startAnotherVehicle(
    storage,
    { beside, identity: identity(TESLA) },
    settings,
  );
  await storage.queue.flush();
  const other = await readInspection(storage, otherId);
  expect(await readInspection(storage, id)).toEqual(beside);
  expect(vehicleOf(other)).toMatchObject({
    vin: TESLA,
    title: '2021 Tesla',
    clientName: 'Dana',
    odometer: null,
    decode: { state: 'queued' },
  });
  expect(other.photos).toEqual([]);
  expect(mayBeAnotherVehicle(other, VIN)).toBe(false);
  expect(mayBeAnotherVehicle({ ...other, photos: beside.photos }, VIN)).toBe(true);
});

it('does not convert the list a second time for another vehicle', async () => {
  const storage = await testStorage();
  const metric = { ...settings, units: 'metric' };
  const beside = await storage.inspections.open(await startInspection(storage, sedan, metric));
  const id = await startAnotherVehicle(storage, { beside, identity: identity(TESLA) }, metric);
  expect((await storage.inspections.open(id)).template).toEqual(beside.template);
});
