import type { Evidence } from './finding';
import type { Report } from './report';

export function scanShowsTrouble({ scan }: Report): boolean {
  return scan.codes.length > 0 || scan.lampOn === true;
}

/** Notes with no result beside them. They can say anything, so nothing near them is called clean. */
export function unratedNotes({ tires, brakes, paint, codes }: Report): Evidence[] {
  return [...tires, ...brakes, ...(paint?.panels ?? []), ...codes].filter(
    ({ note, finding }) => note !== '' && !finding,
  );
}

/** Whether a lack of findings, in one section or in all, may be shown as good news. */
export function mayLookClean(report: Report, sectionTitle?: string): boolean {
  const isNear = (noted: Evidence): boolean => !sectionTitle || noted.sectionTitle === sectionTitle;
  return !scanShowsTrouble(report) && !unratedNotes(report).some(isNear);
}
