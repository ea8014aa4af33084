import type { Assessment } from '../basics/assessment';
import { keeper, keeperOfParts, remembered } from '../basics/remembered';
import type { Subject } from '../basics/subject';
import type { Draft } from '../inspection/draft';
import { type Album, albumOf, NO_PHOTOS } from './album';
import type { Evidence, Finding, ReportPhoto } from './finding';
import { inPrintOrder } from './printOrder';
import { byRank } from './ranking';
import { type Filed, noteOf, type ScoreSheet } from './scoreSheet';

interface Numbers {
  /** From 0. */
  ranks: Map<Subject, number>;
  photosOf: Map<Subject, ReportPhoto[]>;
  photos: ReportPhoto[];
}

interface Numbered {
  /** Worst first. */
  findings: Finding[];
  photos: ReportPhoto[];
  evidenceOf<Result>(group: Filed<Result>): (Result & Evidence)[];
}

const keepNames = keeper();
const keepNumbers = keeper();
const keepFinding = keeper();
const keepGroup = keeper();
const evidenceKeeperOf = remembered(keeperOfParts);

/** The same object until a finding changes rank, or a photo its place or name. */
function numbersOf({ filed, lines }: ScoreSheet, ranked: Subject[], album: Album): Numbers {
  const photographed = ({ subjects }: Filed<unknown>): Assessment<unknown>[] =>
    subjects.filter(({ subject }) => album.has(subject));
  const places = filed.flatMap(({ line }) => [lines.indexOf(line), line.title]);
  const names = filed.map((group) =>
    keepNames(group.subjects, [album], () =>
      JSON.stringify(photographed(group).map(({ subject, title }) => [subject, title])),
    ),
  );
  return keepNumbers(album, [...places, ...names, ...ranked], () => {
    const ranks = new Map(ranked.map((subject, rank) => [subject, rank]));
    const placed = filed.flatMap((group) => {
      const { line } = group;
      const lineIndex = lines.indexOf(line);
      return photographed(group).map(({ subject, title }) => ({ subject, title, line, lineIndex }));
    });
    const numbers: Numbers = { ranks, photosOf: new Map(), photos: [] };
    for (const { subject, title, line } of inPrintOrder(placed, ranks)) {
      const photos = album.numbered(subject, numbers.photos.length + 1, title, line.title);
      numbers.photosOf.set(subject, photos);
      numbers.photos.push(...photos);
    }
    return numbers;
  });
}

/** Numbers the findings and photos of a full sheet. What an edit left alone stays the same object. */
export function numberSheet(sheet: ScoreSheet, draft: Draft): Numbered {
  const keepEvidence = evidenceKeeperOf(draft.template);
  const charges = sheet.filed.flatMap((group) => group.charges).sort(byRank);
  const ranked = charges.map(({ subject }) => subject);
  const numbers = numbersOf(sheet, ranked, albumOf(draft.photos));
  const photosOf = (subject: Subject): ReportPhoto[] => numbers.photosOf.get(subject) ?? NO_PHOTOS;
  const findings = charges.map((charge, rank) => {
    const photos = photosOf(charge.subject);
    return keepFinding(charge, [rank, photos], () => ({ number: rank + 1, ...charge, photos }));
  });

  function withEvidence<Result>(
    assessment: Assessment<Result>,
    sectionTitle: string,
  ): Result & Evidence {
    const { subject, title, result } = assessment;
    const rank = numbers.ranks.get(subject);
    const finding = (rank !== undefined && findings[rank]) || null;
    const photos = photosOf(subject);
    return keepEvidence(subject, [assessment, finding, photos, sectionTitle], () =>
      Object.assign(
        { subject, title, sectionTitle, note: noteOf(assessment), photos, finding },
        result,
      ),
    );
  }

  return {
    findings,
    photos: numbers.photos,
    evidenceOf: ({ subjects, line, charges: own }) =>
      keepGroup(subjects, [numbers, own, line.title], () =>
        subjects.map((assessment) => withEvidence(assessment, line.title)),
      ),
  };
}
