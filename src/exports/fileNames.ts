import { type Inspection, isReplaced } from '../domain/record/inspection';
import type { ReportPhoto } from '../domain/report/finding';
import type { Report } from '../domain/report/report';
import { t } from '../i18n';

/** Short enough that a photo unzipped into Downloads stays under Windows' 260 characters. */
const LONGEST_PART = 40;
const SERIAL_LENGTH = 6;

/** Keeps the letters and digits of any script, with a hyphen for whatever lay between them. */
export function namePart(text: string): string {
  const words = text.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [];
  return [...words.join('-')].slice(0, LONGEST_PART).join('').replace(/-$/, '');
}

/** What a file's name starts with, unless its report is the one to rely on. */
export function nameMark(inspection: Inspection): string {
  if (inspection.status === 'draft') return t('files.csv.draft');
  return isReplaced(inspection) ? t('corrections.replacedMark') : '';
}

/** "DRAFT_2019-Honda-Civic_541938_2025-06-15_Full-report", without the extension. */
export function exportName({ vehicle, createdAt }: Report, mark: string, what: string): string {
  const serial = vehicle.vin.slice(-SERIAL_LENGTH);
  return [mark, vehicle.title, serial, createdAt.slice(0, 10), what]
    .map(namePart)
    .filter(Boolean)
    .join('_');
}

/** The number in front keeps a name unique, in order, and clear of CON, NUL and their kind. */
function numbered(number: number, digits: number, title: string): string {
  return namePart(`${String(number).padStart(digits, '0')} ${title}`);
}

/** "02-Engine-bay/014-Valve-cover-gasket.jpg". The vehicle's own photos are in folder 00. */
export function pathInZip(
  { views, breakdown, scan, questions }: Report,
  photo: ReportPhoto,
): string {
  const sections = [
    views[0]?.sectionTitle,
    ...breakdown.map(({ title }) => title),
    scan.sectionTitle,
    questions[0]?.sectionTitle,
  ];
  const folder = numbered(sections.indexOf(photo.sectionTitle), 2, photo.sectionTitle);
  return `${folder}/${numbered(photo.number, 3, photo.subjectTitle)}.jpg`;
}
