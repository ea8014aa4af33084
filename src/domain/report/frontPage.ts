import type { Severity } from '../basics/severity';
import type { Finding } from './finding';
import { checkedInPart } from './gaps';
import type { Report } from './report';
import type { ScoreLine } from './scoreSheet';
import { unratedNotes } from './unrated';

/** Each is named for its worst severity. */
const BANDS = { safety: ['safety'], major: ['major', 'moderate'], minor: ['minor'] } as const;
export type Band = keyof typeof BANDS;

/** The findings as the estimate is split: what is unsafe, what needs repair, and what can wait. */
export function findingsByBand({ findings }: Report): [Band, Finding[]][] {
  return (Object.keys(BANDS) as Band[]).map((band) => {
    const severities: readonly Severity[] = BANDS[band];
    return [band, findings.filter(({ severity }) => severities.includes(severity))];
  });
}

/** The worst finding that doubts the odometer, which the mileage must not print without. */
export function odometerFinding({ sections }: Report): Finding | undefined {
  return sections
    .flatMap(({ items }) => items)
    .flatMap(({ checksOdometer, finding }) => (checksOdometer && finding) || [])
    .sort((a, b) => a.number - b.number)[0];
}

/** Nothing is known of its codes, though it could hold some. */
export function lacksScan({ scan }: Report): boolean {
  const blank = scan.state === 'notRecorded' && scan.photos.length === 0;
  return !scan.tooOld && (blank || scan.state === 'noScan');
}

/** All of it was inspected in full, with no finding and no unrated note. */
export function isClear(report: Report, { title, inspected, total, worst }: ScoreLine): boolean {
  return (
    !worst &&
    total > 0 &&
    inspected === total &&
    ![...unratedNotes(report), ...checkedInPart(report)].some(
      ({ sectionTitle }) => sectionTitle === title,
    )
  );
}

export interface SoundSection extends ScoreLine {
  passed: number;
  clear: boolean;
}

/** The sections in which something passed, the clear ones first. */
export function soundSections(report: Report): SoundSection[] {
  return report.sections
    .map((section) => ({
      ...section,
      passed: section.items.filter(({ outcome }) => outcome === 'pass').length,
      clear: isClear(report, section),
    }))
    .filter(({ passed }) => passed > 0)
    .sort((a, b) => Number(b.clear) - Number(a.clear) || a.points - b.points);
}
