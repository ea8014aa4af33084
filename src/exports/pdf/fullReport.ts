import { isLineOfCodes } from '../../domain/report/sectionContents';
import { coverPhoto } from '../../domain/report/subjects';
import { t } from '../../i18n';
import { frontPages } from './chapters/cover';
import { gapsChapter } from './chapters/gaps';
import { addendumChapter, recallsChapter } from './chapters/recalls';
import { scanChapter } from './chapters/scan';
import { scoreChapter } from './chapters/score';
import { sectionChapters } from './chapters/sections';
import { vehicleChapter } from './chapters/vehicle';
import type { PdfLayout } from './content';
import { questionPhotos } from './front/questions';
import { newPage } from './parts/blocks';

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
    const codes = report.breakdown.filter((line) => isLineOfCodes(report, line));
    const checklist = report.breakdown.filter((line) => !codes.includes(line));
    return [
      ...frontPages(content),
      ...vehicleChapter(content),
      ...questionPhotos(content),
      ...sectionChapters(checklist, content),
      ...gapsChapter(report),
      ...sectionChapters(codes, content),
      ...scanChapter(content),
      ...recallsChapter(report.recalls, !!addendum?.recalls),
      ...scoreChapter(content),
      ...(addendum ? [newPage(addendumChapter(addendum))] : []),
    ];
  },
};
