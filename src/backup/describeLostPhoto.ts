import { dotted } from '../domain/basics/text/phrases';
import { reportOf } from '../domain/record/inspection';
import { t } from '../i18n';
import type { Storage } from '../storage/storage';
import type { LostPhoto } from './writeBackup';

/** Names a photo as its report does, so that the inspector can find it. */
export async function describeLostPhoto(
  { inspections, preferences }: Storage,
  { inspectionId, id, damage }: LostPhoto,
): Promise<string> {
  const inspection = await inspections.open(inspectionId).catch(() => null);
  const report = inspection && reportOf(inspection, preferences.getState().settings);
  const photo = report?.photos.find((each) => each.id === id);
  return dotted(
    report?.vehicle.title,
    photo?.subjectTitle,
    t(`backup.lostPhoto.${damage}`, { photo: photo?.number ?? id }),
  );
}
