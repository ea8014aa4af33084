import { SEVERITIES } from '../../../domain/basics/severity';
import { formatDollars, formatPoints } from '../../../domain/basics/text/numbers';
import { dotted, midSentence } from '../../../domain/basics/text/phrases';
import type { Finding } from '../../../domain/report/finding';
import type { Report, ReportItem } from '../../../domain/report/report';
import { sectionHolding } from '../../../domain/report/subjects';
import { mayLookClean, unratedNotes } from '../../../domain/report/unrated';
import { t } from '../../../i18n';
import { measuredWithWorking, namedLimits } from '../../measureWords';
import type { Content } from '../content';
import { type Html, html, type Part } from '../html';
import { findingBadge, notice, numberDisc } from './badges';
import { type Blocks, chapter, heading, under } from './blocks';
import { estimateText } from './keyFigures';
import { pictureBox, pictureLayers } from './photos';
import { shorten, shortList } from './shorten';
import { table } from './table';

const FINDINGS = table(
  ['finding', 52],
  ['section', 15],
  ['severity', 13],
  ['points', 7, 'right'],
  ['estimate', 13, 'right'],
);
const THUMBNAIL = { width: 56, height: 36 };
const LETTERS_OF_NOTES = 90;
const EXCERPT_LETTERS = { besideThumbnail: 53, alone: 66 };

/** A limit that would be cut short gives way to the finding's own words. */
function singleFigure(item: ReportItem, detail: string, letters: number): string {
  const [held] = namedLimits(item);
  if (!item.measured || !held || item.readings[0]?.label) return '';
  const measured = measuredWithWorking(item);
  const limit = `${midSentence(held.name)}: ${held.limit}`;
  const withLimit = t('report.findings.reading', { measured, limit });
  return shorten(withLimit, letters).cut ? `${measured}. ${detail}` : withLimit;
}

/** A line on what is wrong, with a single figure beside its limit. */
function excerpt({ subject, detail, note }: Finding, report: Report, letters: number): string {
  const item = sectionHolding(report, subject)?.items.find((held) => held.subject === subject);
  const reading = (item && singleFigure(item, detail, letters)) || detail;
  // Without it, a fail beside a figure inside its limit reads as a mistake.
  const call = item?.inspectorsCall ? `${t('section.inspectorsCall')}.` : '';
  const { text } = shorten(`${call} ${reading} ${note}`, letters);
  return text === '' && item?.outcome === 'fail' ? t('report.findings.failed') : text;
}

function findingRow(finding: Finding, report: Report, thumbnail: Part = ''): Html {
  const { number, title, sectionTitle, points, estimate } = finding;
  const letters = thumbnail ? EXCERPT_LETTERS.besideThumbnail : EXCERPT_LETTERS.alone;
  return FINDINGS.row(
    html`<a class="line" href="#finding-${number}">
      ${thumbnail}${numberDisc(finding)}
      <div class="grow">
        <p class="one-line"><b>${title}</b></p>
        <p class="small one-line">${excerpt(finding, report, letters)}</p>
      </div>
    </a>`,
    html`<p class="two-lines" style="line-height: 16px">${sectionTitle}</p>`,
    findingBadge(finding),
    formatPoints(points),
    estimate === null
      ? html`<span class="small">${t('report.findings.notPriced')}</span>`
      : formatDollars(estimate),
  );
}

export function totalRow(report: Report): Html {
  const points = html`<p style="white-space: nowrap">${formatPoints(report.pointsOff)}</p>`;
  return FINDINGS.total(t('report.findings.total'), '', '', points, estimateText(report));
}

/** Counts, by severity, the findings after the worst `most`. */
export function restRow({ findings }: Report, most: number): Part {
  const rest = findings.slice(most);
  const counts = [...SEVERITIES].reverse().map((severity) => {
    const { length } = rest.filter((finding) => finding.severity === severity);
    return length > 0 && `${length} ${t(`findings.severity.${severity}`).toLowerCase()}`;
  });
  const title = t('report.findings.rest', { count: rest.length });
  return rest.length > 0 && html`<p class="row"><b>${title}:</b> ${dotted(...counts)}</p>`;
}

function noFindingsNotice(report: Report): Html {
  if (!mayLookClean(report)) {
    const notes = unratedNotes(report).map(({ title, note }) => `${title}: ${note}`);
    return notice('na', t('report.findings.noneRated'), shortList(notes, LETTERS_OF_NOTES));
  }
  return report.score === null
    ? notice('notInspected', t('finish.nothingRecorded'))
    : notice('pass', t('report.findings.none'));
}

/** The worst findings, each with its first photo, in rows of one height. */
export function topFindings({ report, pictures }: Content, most: number): Part {
  const { findings } = report;
  if (findings.length === 0) return noFindingsNotice(report);
  const shown = findings.slice(0, most);
  const anyPhoto = shown.some(({ photos }) => photos.length > 0);
  const rows = shown.map((finding) => {
    const [photo] = finding.photos;
    const layers = photo
      ? pictureLayers(photo, pictures, 'cover')
      : html`<p class="blank small">${t('report.photos.none')}</p>`;
    return findingRow(finding, report, anyPhoto && pictureBox(THUMBNAIL, layers));
  });
  const cut = findings.length > most;
  const aside = dotted(
    cut && t('report.findings.shown', { shown: most, total: findings.length }),
    t('report.findings.order'),
  );
  return [
    heading(t(cut ? 'report.findings.top' : 'report.findings.title'), aside),
    FINDINGS.of(rows),
  ];
}

export function allFindings(report: Report): Blocks {
  const rows = report.findings.map((finding) => findingRow(finding, report));
  return under(
    chapter(t('report.findings.all'), t('report.findings.order')),
    FINDINGS.of([...rows, totalRow(report)]),
  );
}
