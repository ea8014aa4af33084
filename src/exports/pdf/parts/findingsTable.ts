import { isWorse, SEVERITIES } from '../../../domain/basics/severity';
import { formatDollars, formatPoints } from '../../../domain/basics/text/numbers';
import { dotted } from '../../../domain/basics/text/phrases';
import type { Finding } from '../../../domain/report/finding';
import { beyondHeadline } from '../../../domain/report/headline';
import type { Report, ReportItem } from '../../../domain/report/report';
import { sectionHolding } from '../../../domain/report/subjects';
import { mayLookClean } from '../../../domain/report/unrated';
import { t } from '../../../i18n';
import { measuredWithWorking, namedLimits } from '../../measureWords';
import type { Content } from '../content';
import { type Html, html, type Part } from '../html';
import { findingBadge, notice, numberDisc } from './badges';
import { type Blocks, chapter, heading, under } from './blocks';
import { estimateText } from './keyFigures';
import { pictureBox, pictureLayers } from './photos';
import { shorten } from './shorten';
import { type Column, table } from './table';

const COST_COLUMNS: Column[] = [
  ['severity', 13],
  ['points', 7, 'right'],
  ['estimate', 13, 'right'],
];
const FINDINGS = table(['finding', 52], ['section', 15], ...COST_COLUMNS);
const HEADLINES = table(['finding', 67], ...COST_COLUMNS);
/** How many rows of a headline alone take the room of one with a photo. */
const HEADLINES_A_ROW = 1.5;
const THUMBNAIL = { width: 56, height: 36 };
const LETTERS = { besideThumbnail: { headline: 44, more: 53 }, alone: { headline: 55, more: 66 } };

/** A single figure, unless the headline has it, and whose limit it was held to. */
function figureWords(item: ReportItem, { title }: Finding, letters: number): string {
  const [held] = namedLimits(item);
  if (!item.measured || !held || item.readings[0]?.label) return '';
  const figure = title.includes(item.measured) ? '' : `${measuredWithWorking(item)}.`;
  const withLimit = `${figure} ${held.name}: ${held.limit}.`;
  return shorten(withLimit, letters).cut ? figure : withLimit;
}

/** A line on what the headline leaves out. */
function secondLine(finding: Finding, report: Report, letters: number): string {
  const { subject, detail, note } = finding;
  const item = sectionHolding(report, subject)?.items.find((held) => held.subject === subject);
  const reading = (item && figureWords(item, finding, letters)) || detail;
  // Without it, a fail beside a figure inside its limit reads as a mistake.
  const call = item?.inspectorsCall ? `${t('section.inspectorsCall')}.` : '';
  return shorten(beyondHeadline(finding, `${call} ${reading} ${note}`), letters).text;
}

function costCells(finding: Finding): Part[] {
  const { points, estimate } = finding;
  return [
    findingBadge(finding),
    formatPoints(points),
    estimate === null
      ? html`<span class="small">${t('report.findings.notPriced')}</span>`
      : formatDollars(estimate),
  ];
}

function linkToCard(finding: Finding, words: Html, thumbnail: Part = ''): Html {
  return html`<a class="line" href="#finding-${finding.number}">
    ${thumbnail}${numberDisc(finding)}
    <div class="grow">${words}</div>
  </a>`;
}

/** A long headline takes both of the row's lines, since its end is what is wrong. */
function findingRow(finding: Finding, report: Report, thumbnail: Part = ''): Html {
  const { title, sectionTitle } = finding;
  const letters = thumbnail ? LETTERS.besideThumbnail : LETTERS.alone;
  const words = shorten(title, letters.headline).cut
    ? html`<p class="two-lines"><b>${title}</b></p>`
    : html`<p class="one-line"><b>${title}</b></p>
        <p class="small one-line">${secondLine(finding, report, letters.more)}</p>`;
  return FINDINGS.row(
    linkToCard(finding, words, thumbnail),
    html`<p class="two-lines" style="line-height: 16px">${sectionTitle}</p>`,
    ...costCells(finding),
  );
}

function headlineRows(findings: Finding[]): Blocks {
  const rows = findings.map((finding) => {
    const words = html`<p class="one-line"><b>${finding.title}</b></p>`;
    return HEADLINES.row(linkToCard(finding, words), ...costCells(finding));
  });
  return HEADLINES.of(rows);
}

function picturedRows(findings: Finding[], { report, pictures }: Content): Blocks {
  const anyPhoto = findings.some(({ photos }) => photos.length > 0);
  const rows = findings.map((finding) => {
    const [photo] = finding.photos;
    const layers = photo
      ? pictureLayers(photo, pictures, 'cover')
      : html`<p class="blank small">${t('report.photos.none')}</p>`;
    return findingRow(finding, report, anyPhoto && pictureBox(THUMBNAIL, layers));
  });
  return FINDINGS.of(rows);
}

export function totalRow(report: Report): Html {
  const points = html`<p style="white-space: nowrap">${formatPoints(report.pointsOff)}</p>`;
  return FINDINGS.total(t('report.findings.total'), '', '', points, estimateText(report));
}

/** Counts, by severity, the findings after the worst `most`. */
function restRow({ findings }: Report, most: number): Part {
  const rest = findings.slice(most);
  const counts = [...SEVERITIES].reverse().map((severity) => {
    const { length } = rest.filter((finding) => finding.severity === severity);
    return length > 0 && `${length} ${t(`findings.severity.${severity}`).toLowerCase()}`;
  });
  const title = t('report.findings.rest', { count: rest.length });
  return rest.length > 0 && html`<p class="row"><b>${title}:</b> ${dotted(...counts)}</p>`;
}

function noFindingsNotice(report: Report): Html {
  if (!mayLookClean(report)) return notice('na', t('report.findings.noneRated'));
  return report.score === null
    ? notice('notInspected', t('finish.nothingRecorded'))
    : notice('pass', t('report.findings.none'));
}

/** The worst findings, in the `room` of so many rows. Photos give way to naming the serious ones. */
export function topFindings(content: Content, room: number): Part {
  const { report } = content;
  const { findings } = report;
  if (findings.length === 0) return noFindingsNotice(report);
  const serious = findings.filter(({ severity }) => isWorse(severity, 'moderate')).length;
  const crowded = serious > room;
  const most = crowded ? Math.floor(room * HEADLINES_A_ROW) : room;
  const shown = findings.slice(0, most);
  const cut = findings.length > most;
  const aside = dotted(
    cut && t('report.findings.shown', { shown: most, total: findings.length }),
    t('report.findings.order'),
  );
  return [
    heading(t(cut ? 'report.findings.top' : 'report.findings.title'), aside),
    crowded ? headlineRows(shown) : picturedRows(shown, content),
    restRow(report, most),
  ];
}

export function allFindings(report: Report): Blocks {
  const rows = report.findings.map((finding) => findingRow(finding, report));
  return under(
    chapter(t('report.findings.all'), t('report.findings.order')),
    FINDINGS.of([...rows, totalRow(report)]),
  );
}
