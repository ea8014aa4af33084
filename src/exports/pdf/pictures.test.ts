import { randomBytes } from 'node:crypto';
import { gasket, settings } from '../../../test/drafts';
import { startWith, takePhoto, testStorage } from '../../../test/testStorage';
import type { Subject } from '../../domain/basics/subject';
import { chooseResult } from '../../domain/inspection/itemEdits';
import { reportOf } from '../../domain/record/inspection';
import { fullReport } from './fullReport';
import { loadPictures, PHOTO_BUDGET_BYTES } from './pictures';
import { summary } from './summary';

const SUBJECTS: Subject[] = ['view:front-left', 'view:cabin', 'item:gasket', 'item:mounts'];

/** Which subjects get the large copy, when each copy takes this share of the budget. */
async function printedLarge(shares: { 480: number; 800: number }) {
  const storage = await testStorage();
  const id = await startWith(storage, [chooseResult(gasket, 'fail')]);
  for (const subject of SUBJECTS) {
    const photoId = await takePhoto(storage, id, subject);
    for (const size of [480, 800] as const) {
      const path = await storage.photoFiles.copy(id, photoId, size);
      await storage.services.files.write(path, randomBytes(PHOTO_BUDGET_BYTES * shares[size]));
    }
  }
  const report = reportOf((await storage.inspections.open(id))!, settings);
  const { jpegs } = await loadPictures(storage, report, fullReport.photos(report), async () => {});
  expect(jpegs.size).toBe(SUBJECTS.length);
  return report.photos
    .filter((photo) => jpegs.get(photo.id)!.bytes > PHOTO_BUDGET_BYTES * shares[480])
    .map(({ subject }) => subject);
}

it('prints every photo large while they fit', async () => {
  expect(await printedLarge({ 480: 0.1, 800: 0.25 })).toEqual(SUBJECTS);
});

it('spends a tight budget on the cover and the findings', async () => {
  expect(await printedLarge({ 480: 0.125, 800: 0.375 })).toEqual([
    'view:front-left',
    'item:gasket',
  ]);
});

it('still prints every photo when even the small copies pass the budget', async () => {
  expect(await printedLarge({ 480: 0.375, 800: 0.5 })).toEqual(['view:front-left']);
});

it('hashes only the originals that the summary shows', async () => {
  const storage = await testStorage();
  const id = await startWith(storage);
  for (const subject of SUBJECTS) await takePhoto(storage, id, subject);
  const report = reportOf((await storage.inspections.open(id))!, settings);
  const shown = summary.photos(report);
  const sha256 = jest.spyOn(storage.services.hashes, 'sha256');
  await loadPictures(storage, report, shown, async () => {});
  expect(shown.length).toBeLessThan(SUBJECTS.length);
  expect(sha256).toHaveBeenCalledTimes(shown.length);
});
