import { z } from 'zod';
import { readJson } from '../domain/basics/storedJson';
import { formatDateTime } from '../domain/basics/text/dates';
import { dotted } from '../domain/basics/text/phrases';
import { reportOf } from '../domain/record/inspection';
import type { Report } from '../domain/report/report';
import { summarySchema } from '../domain/report/summary';
import { t } from '../i18n';
import type { InspectionSource } from '../storage/inspections/readDraft';
import { readInspection } from '../storage/inspections/readInspection';

/** The worst first. */
const LOSS_KINDS = [
  'inspection',
  'recordLost',
  'recordUnreadable',
  'recordAltered',
  'answers',
  'checklist',
  'date',
  'template',
  'settings',
  'unknown',
  'photoDetails',
  'missing',
  'altered',
  'lookups',
  'chain',
  'strayPhotos',
] as const;

/** Something that is gone or damaged. A backup's manifest holds these. */
export const lossSchema = z.object({
  kind: z.enum(LOSS_KINDS).catch('unknown'),
  inspectionId: z.string().optional(),
  photoId: z.string().optional(),
  count: z.number().optional(),
  vehicle: z.string().optional(),
  date: z.string().optional(),
  photo: z.object({ subjectTitle: z.string(), number: z.number() }).optional(),
});
export type Loss = z.infer<typeof lossSchema>;

export function lossKey({ kind, inspectionId, photoId }: Loss): string {
  return [kind, inspectionId, photoId].join();
}

interface Known extends Pick<Loss, 'vehicle' | 'date'> {
  photos: Report['photos'];
}

async function whatIsKnown(source: InspectionSource, id: string): Promise<Known> {
  const [row] = await source.database.query<{ date: string; summary: string | null }>(
    'SELECT created_at AS date, summary FROM inspections WHERE id = ?',
    [id],
  );
  const report = await readInspection(source, id)
    .then(
      (inspection) => inspection && reportOf(inspection, source.preferences.getState().settings),
    )
    .catch(() => null);
  const vehicle = readJson(summarySchema, row?.summary ?? '') ?? report?.vehicle;
  return {
    vehicle: vehicle?.title || vehicle?.vin || undefined,
    date: z.iso.datetime({ offset: true }).safeParse(row?.date).data,
    photos: report?.photos ?? [],
  };
}

/** Counts like losses together and names each as its report does, so the inspector can find it. */
export async function nameLosses(source: InspectionSource, losses: Loss[]): Promise<Loss[]> {
  const known = new Map<string, Known>();
  const named = new Map<string, Loss>();
  for (const loss of losses) {
    const id = loss.inspectionId ?? '';
    const inspection = known.get(id) ?? (await whatIsKnown(source, id));
    known.set(id, inspection);
    const { photos, ...label } = inspection;
    const photo = photos.find((each) => each.id === loss.photoId);
    const count = (named.get(lossKey(loss))?.count ?? 0) + (loss.count ?? 1);
    named.set(lossKey(loss), lossSchema.parse({ ...label, photo, ...loss, count }));
  }
  const rank = ({ kind }: Loss): number => LOSS_KINDS.indexOf(kind);
  return [...named.values()].sort((a, b) => rank(a) - rank(b));
}

interface LossGroup {
  inspectionId: string;
  title: string;
  details: string[];
}

/** Tells the losses of each inspection together, in the order of their worst. */
export function describeLosses(losses: Loss[]): LossGroup[] {
  const groups = new Map<string, LossGroup>();
  for (const { kind, inspectionId = '', vehicle, date, photo, photoId, count = 1 } of losses) {
    const unnamed = t(inspectionId ? 'backup.unknownVehicle' : 'backup.otherData');
    const title = dotted(vehicle ?? unnamed, date && formatDateTime(date));
    const group = groups.get(inspectionId) ?? { inspectionId, title, details: [] };
    const words = t(`backup.loss.${kind}`, { count, photo: photo?.number ?? photoId });
    group.details.push(dotted(photo?.subjectTitle, words));
    groups.set(inspectionId, group);
  }
  return [...groups.values()];
}
