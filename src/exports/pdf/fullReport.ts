import { worstFirst } from '../../domain/findings/ranking';
import { coverPhoto } from '../../domain/report/subjects';
import { t } from '../../i18n';
import { brakesChapter } from './chapters/brakes';
import { cover, findingsOnCover } from './chapters/cover';
import { damageChapter } from './chapters/damage';
import { gapsChapter } from './chapters/gaps';
import { paintChapter } from './chapters/paint';
import { addendumChapter, recallsChapter } from './chapters/recalls';
import { scanChapter } from './chapters/scan';
import { scoreChapter } from './chapters/score';
import { sectionChapters } from './chapters/sections';
import { tiresChapter } from './chapters/tires';
import { vehicleChapter } from './chapters/vehicle';
import type { Edition } from './content';
import { newPage } from './parts/blocks';
import { allFindings } from './parts/findingsTable';

export const fullReport: Edition = {
  title: t('report.fullTitle'),

  photos: (report) =>
    [
      coverPhoto(report) ?? [],
      ...worstFirst(report.findings).map(({ photos }) => photos),
      report.photos,
    ].flat(),

  pages(content) {
    const { report, addendum } = content;
    return [
      cover(content),
      // In report order, so that the numbers of the findings run upwards.
      newPage([
        ...(report.findings.length > findingsOnCover(content) ? allFindings(report) : []),
        ...vehicleChapter(content),
        ...sectionChapters(content),
        ...tiresChapter(content),
        ...brakesChapter(content),
        ...paintChapter(content),
        ...damageChapter(content),
        ...scanChapter(content),
        ...recallsChapter(report.recalls, !!addendum?.recalls),
        ...gapsChapter(report),
        ...scoreChapter(content),
      ]),
      ...(addendum ? [newPage(addendumChapter(addendum))] : []),
    ];
  },
};
