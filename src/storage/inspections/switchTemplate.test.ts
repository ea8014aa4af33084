import { draftWith, gasket, settings, VIN } from '../../../test/drafts';
import { startWith, takePhoto, testStorage } from '../../../test/testStorage';
import { patchEntry } from '../../domain/inspection/edits';
import { chooseResult, patchAnswer } from '../../domain/inspection/itemEdits';
import { betterTemplate } from '../../domain/inspection/otherTemplate';
import { buildReport } from '../../domain/report/buildReport';
import { startingTemplates } from '../../domain/templates/starting';
import { motorcycle } from '../../domain/templates/starting/motorcycle';
import { sedan } from '../../domain/templates/starting/sedan';
import { readInspection } from './readInspection';
import { switchTemplate } from './switchTemplate';

const offered = (edits, template) =>
  betterTemplate(draftWith(edits, template), startingTemplates)?.id;
const aBike = patchEntry('decode', { kind: 'motorcycle', fields: { make: 'Honda' } });

it.each([
  ['sedan', { facts: { power: 'plugIn' } }, 'ev'],
  ['sedan', { facts: { power: 'hybrid', body: 'van' } }, undefined],
  ['sedan', { facts: { body: 'van', drive: 'rear' } }, 'pickup'],
  ['sedan', { kind: 'pickup' }, 'pickup'],
  ['sedan', { kind: 'motorcycle' }, 'motorcycle'],
  ['ev', { facts: { power: 'gas' } }, 'sedan'],
  ['ev', { facts: { body: 'pickup' } }, undefined],
  ['pickup', { facts: { power: 'electric' } }, undefined],
  ['pickup', { facts: { body: 'suv' } }, undefined],
  ['classic', { facts: { body: 'pickup' } }, undefined],
  ['motorcycle', { facts: { body: 'sedan' } }, 'sedan'],
  ...startingTemplates.map(({ id }) => [id, {}, undefined]),
])('on %s, offers for %j: %s', (from, decode, to) => {
  const template = startingTemplates.find(({ id }) => id === from);
  expect(offered([patchEntry('decode', decode)], template)).toBe(to);
});

it('offers nothing over a note or on the user’s own template, and again once an answer is cleared', () => {
  expect(offered([aBike, patchAnswer(gasket, { note: 'Damp' })], sedan)).toBeUndefined();
  expect(offered([aBike], { ...sedan, builtIn: false })).toBeUndefined();
  expect(offered([aBike, chooseResult(gasket, 'pass'), chooseResult(gasket, null)], sedan)).toBe(
    'motorcycle',
  );
});

it('keeps the VIN, lookup, details and photos', async () => {
  const storage = await testStorage();
  const edits = [
    patchEntry('identity', { vin: VIN }),
    patchEntry('details', { clientName: 'Ana', odometer: 900 }),
    aBike,
  ];
  const id = await startWith(storage, edits, sedan);
  await takePhoto(storage, id, 'view:odometer');
  await takePhoto(storage, id, 'view:cabin');
  await switchTemplate(storage, id, motorcycle, settings);

  const stored = await readInspection(storage, id);
  expect(stored).toEqual(await storage.inspections.open(id));
  expect(buildReport(stored, settings)).toMatchObject({
    templateName: 'Motorcycle',
    vehicle: { vin: VIN, clientName: 'Ana', odometer: 900, fields: { make: { value: 'Honda' } } },
    photos: [{ subject: 'view:odometer' }, { subject: 'view:cabin' }],
  });
});

it('refuses once the checklist is begun', async () => {
  const storage = await testStorage();
  const id = await startWith(storage, [chooseResult(gasket, 'fail')]);
  await expect(switchTemplate(storage, id, motorcycle, settings)).rejects.toThrow('is begun');
  expect((await readInspection(storage, id)).template.name).toBe('Small');
});
