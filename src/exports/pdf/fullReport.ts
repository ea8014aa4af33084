import { SUBJECT_KINDS, type SubjectKind } from '../../domain/basics/subject';
import { coverPhoto } from '../../domain/report/subjects';
import { t } from '../../i18n';
import { brakesChapter } from './chapters/brakes';
import { cover, findingsOnCover } from './chapters/cover';
import { gapsChapter } from './chapters/gaps';
import { paintChapter } from './chapters/paint';
import { pinsChapter } from './chapters/pins';
import { addendumChapter, recallsChapter } from './chapters/recalls';
import { codeCards, scanChapter } from './chapters/scan';
import { scoreChapter } from './chapters/score';
import { sectionChapters } from './chapters/sections';
import { tiresChapter } from './chapters/tires';
import { vehicleChapter } from './chapters/vehicle';
import type { Content, PdfLayout } from './content';
import { type Blocks, newPage } from './parts/blocks';
import { allFindings } from './parts/findingsTable';

const CHAPTERS: Record<SubjectKind, (content: Content) => Blocks> = {
  view: vehicleChapter,
  question: () => [],
  item: sectionChapters,
  tire: tiresChapter,
  brake: brakesChapter,
  panel: paintChapter,
  pin: pinsChapter,
  scan: scanChapter,
  code: codeCards,
};

export const fullReport: PdfLayout = {
  title: t('report.fullTitle'),

  photos: (report) =>
    [
      coverPhoto(report) ?? [],
      ...report.findings.map(({ photos }) => photos),
      report.photos,
    ].flat(),

  pages(content) {
    const { report, addendum } = content;
    return [
      cover(content),
      // In report order, so that the numbers of the findings run upwards.
      newPage([
        ...(report.findings.length > findingsOnCover(content) ? allFindings(report) : []),
        ...SUBJECT_KINDS.flatMap((kind) => CHAPTERS[kind](content)),
        ...recallsChapter(report.recalls, !!addendum?.recalls),
        ...gapsChapter(report),
        ...scoreChapter(content),
      ]),
      ...(addendum ? [newPage(addendumChapter(addendum))] : []),
    ];
  },
};
