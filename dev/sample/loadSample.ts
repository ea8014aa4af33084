import dayjs from 'dayjs';
import { patchPhoto } from '../../src/domain/inspection/edits';
import type { Inspection } from '../../src/domain/record/inspection';
import { hasBusiness } from '../../src/domain/settings/business';
import { settingsSchema } from '../../src/domain/settings/settings';
import { sedan } from '../../src/domain/templates/starting/sedan';
import { signInspection } from '../../src/storage/inspections/signInspection';
import { startInspection } from '../../src/storage/inspections/startInspection';
import { addPhoto } from '../../src/storage/photos/addPhoto';
import type { Storage } from '../../src/storage/storage';
import { drawLogo } from './pictures/logo';
import { photograph } from './pictures/svg';
import { sampleEdits } from './sampleEdits';
import { SHOTS } from './shots';
import { BUSINESS } from './story';

const INSPECTOR = { inspectorName: 'Sample inspector', inspectorCredentials: 'Master technician' };
const MINUTES_PER_PHOTO = 3;

/** The same storage with its clock set back, so that the job seems to have taken an hour. */
function minutesAgo(storage: Storage, minutes: number): Storage {
  const then = dayjs(storage.services.clock.now()).subtract(minutes, 'minute').toDate();
  return { ...storage, services: { ...storage.services, clock: { now: () => then } } };
}

/** Adds the sample to the running app, through the calls that its screens make. */
export async function loadSample(status: Inspection['status']): Promise<void> {
  const { storage, client } = treadmark;
  const business = { ...BUSINESS, businessLogo: drawLogo() };
  const settings = settingsSchema.parse({ ...INSPECTOR, ...business });
  // A draft's cover follows Settings.
  storage.preferences.setState(({ settings: own }) => ({
    settings: { ...own, ...(!own.inspectorName && INSPECTOR), ...(!hasBusiness(own) && business) },
  }));

  const atStart = minutesAgo(storage, (SHOTS.length + 1) * MINUTES_PER_PHOTO);
  const inspectionId = await startInspection(atStart, sedan, settings);
  for (const edit of sampleEdits(atStart.services.clock.now())) {
    storage.inspections.edit(inspectionId, edit);
  }
  for (const [index, [subject, scene, ...marks]] of SHOTS.entries()) {
    const atShutter = minutesAgo(storage, (SHOTS.length - index) * MINUTES_PER_PHOTO);
    const photoId = await addPhoto(atShutter, { inspectionId, subject }, await photograph(scene));
    storage.inspections.edit(inspectionId, patchPhoto(photoId, { marks }));
  }
  await storage.queue.flush();
  if (status === 'signed') await signInspection(storage, inspectionId, settings);
  await client.invalidateQueries({ queryKey: ['inspections'] });
}
