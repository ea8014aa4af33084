import { SEVERITIES } from '../../../domain/basics/severity';
import { dotted } from '../../../domain/basics/text/phrases';
import type { Size } from '../../../domain/drawings/paths';
import { isPartialScore } from '../../../domain/report/coverage';
import type { Finding } from '../../../domain/report/finding';
import { beyondHeadline } from '../../../domain/report/headline';
import { measuredOf } from '../../../domain/report/itemTexts';
import type { Report, ReportItem } from '../../../domain/report/report';
import { sectionHolding } from '../../../domain/report/subjects';
import { mayLookClean } from '../../../domain/report/unrated';
import { t } from '../../../i18n';
import { measuredWithWorking, namedLimits } from '../../measureWords';
import type { Content } from '../content';
import { glyph } from '../front/glyphs';
import { shortPage } from '../front/pieces';
import { type Html, html, type Part } from '../html';
import { linkTo, pageOf } from '../navigation';
import { findingBadge, notice, numberDisc } from './badges';
import { priceOf } from './keyFigures';
import { pictureBox, pictureLayers } from './photos';
import { shorten } from './shorten';

const THUMBNAILS = {
  foremost: { width: 80, height: 60 },
  listed: { width: 54, height: 40 },
  brief: { width: 34, height: 24 },
};
/** About three lines. The finding's card has the whole note. */
const LETTERS_OF_NOTE = 260;
/** A longer headline could keep itself, and all after it, off the summary. */
const LONGEST_IN_BRIEF = 180;

/** A single figure, unless the headline has it, and whose limit it was held to. */
function figureWords(item: ReportItem, { title }: Finding): string {
  const [held] = namedLimits(item);
  const measured = measuredOf(item);
  if (!measured || !held || item.readings[0]?.label) return '';
  const figure = title.includes(measured) ? '' : `${measuredWithWorking(item)}.`;
  return `${figure} ${held.name}: ${held.limit}.`;
}

function headline({ title }: Finding, cut = false): Html {
  return html`<p class="headline ${cut && 'two-lines'}">${title}</p>`;
}

/** The headline, and what it leaves out. */
function words(finding: Finding, report: Report): Html {
  const { subject, detail, note } = finding;
  const item = sectionHolding(report, subject)?.items.find((held) => held.subject === subject);
  const reading = (item && figureWords(item, finding)) || detail;
  // Without it, a fail beside a figure inside its limit reads as a mistake.
  const call = item?.inspectorsCall ? `${t('section.inspectorsCall')}.` : '';
  const recorded = beyondHeadline(finding, `${call} ${reading}`);
  const noted = shorten(beyondHeadline(finding, note), LETTERS_OF_NOTE).text;
  return html`<div class="grow">
    ${headline(finding)}
    <p>${recorded} ${noted}</p>
  </div>`;
}

/** Once any of the listed findings has a photo, one with none shows its section's sign. */
function thumbnails(listed: Finding[], size: Size, { report, pictures }: Content): Html[] {
  if (listed.every(({ photos }) => photos.length === 0)) return [];
  return listed.map(({ photos: [photo], sectionId }) => {
    if (photo) return pictureBox(size, pictureLayers(photo, pictures, 'cover'));
    const sign = report.sections.find(({ id }) => id === sectionId)?.icon ?? 'list';
    return pictureBox(size, html`<div class="blank muted">${glyph(sign)}</div>`);
  });
}

/** Large rows, for the worst. `linked` ones lead to their cards. */
export function foremostRows(findings: Finding[], content: Content, linked: boolean): Html[] {
  const pictures = thumbnails(findings, THUMBNAILS.foremost, content);
  return findings.map((finding, index) => {
    const id = `finding-${finding.number}`;
    const where = linked && pageOf(id, (page) => t('front.pages.long', { page }));
    const row = html`<div class="entry foremost line">
      ${pictures[index]}${numberDisc(finding)}${words(finding, content.report)}
      <div class="price">
        ${findingBadge(finding)}
        <p>${priceOf([finding])}</p>
        <p class="small">${where}</p>
      </div>
    </div>`;
    return linked ? linkTo(id, row) : row;
  });
}

export function listedRows(findings: Finding[], content: Content): Html[] {
  const pictures = thumbnails(findings, THUMBNAILS.listed, content);
  return findings.map((finding, index) => {
    const id = `finding-${finding.number}`;
    return linkTo(
      id,
      html`<div class="entry line">
        ${pictures[index]}${numberDisc(finding)}${words(finding, content.report)}
        <div class="grade">${findingBadge(finding)}</div>
        <p class="price">${priceOf([finding])}</p>
        <p class="folio">${shortPage(id)}</p>
      </div>`,
    );
  });
}

/** A headline each. */
export function briefRows(findings: Finding[], content: Content): Html[] {
  const pictures = thumbnails(findings, THUMBNAILS.brief, content);
  return findings.map(
    (finding, index) =>
      html`<div class="entry brief line">
        ${pictures[index]}${numberDisc(finding)}
        <div class="grow">${headline(finding, finding.title.length > LONGEST_IN_BRIEF)}</div>
        <p class="place small two-lines">${finding.sectionTitle}</p>
        <div class="grade">${findingBadge(finding)}</div>
        <p class="price">${priceOf([finding])}</p>
      </div>`,
  );
}

/** The estimate for all findings. `paged` rows end in a column that it leaves empty. */
export function totalRow(report: Report, remark: Part, paged = false): Html {
  return html`<div class="entry closing line">
    <p class="grow">${remark}</p>
    <b>${t('front.findings.total')}</b>
    <p class="price">${priceOf(report.findings)}</p>
    ${paged && html`<p class="folio"></p>`}
  </div>`;
}

/** Counts, by severity, the findings after the worst `shown`. */
export function restInWords({ findings }: Report, shown: number): Part {
  const rest = findings.slice(shown);
  const counts = [...SEVERITIES].reverse().map((severity) => {
    const { length } = rest.filter((finding) => finding.severity === severity);
    return length > 0 && `${length} ${t(`findings.severity.${severity}`).toLowerCase()}`;
  });
  const title = t('front.findings.rest', { count: rest.length });
  return rest.length > 0 && html`<b>${title}:</b> ${dotted(...counts)}`;
}

export function noFindingsNotice(report: Report): Html {
  if (!mayLookClean(report)) return notice('na', t('report.findings.noneRated'));
  return report.score === null
    ? notice('notInspected', t('finish.nothingRecorded'))
    : notice(isPartialScore(report) ? 'notInspected' : 'pass', t('report.findings.none'));
}
