import { formatDate, formatDateTime, formatTime } from '../../../domain/basics/text/dates';
import { dotted } from '../../../domain/basics/text/phrases';
import type { Size } from '../../../domain/drawings/paths';
import type { ReportPhoto } from '../../../domain/report/finding';
import { markPath, markStrokes } from '../../../domain/topics/photos/marks';
import { t } from '../../../i18n';
import { MARK_COLORS, MARK_EDGE } from '../../../theme/drawing';
import { PRINT_AREA } from '../../../theme/print';
import type { Content } from '../content';
import { type Html, html, type Part } from '../html';
import type { Pictures } from '../pictures';
import { slot } from '../slots';
import { small } from './blocks';
import { icon } from './icons';

/** Four landscape photos fill the page's width, and three go in a card. */
const LARGEST = { width: 174, height: 166 };
const NARROWEST_CAPTION = 124;
const GAP = 8;
const WIDTH_IN_CARD = 688;

type Fit = 'contain' | 'cover';

function marksLayer(photo: ReportPhoto, fit: Fit): Html {
  const widths = markStrokes(photo);
  const marks = photo.marks.map((mark) => {
    const path = markPath(mark, photo);
    return html`<path d="${path}" stroke="${MARK_EDGE}" stroke-width="${widths.edge}" />
      <path d="${path}" stroke="${MARK_COLORS[mark.color]}" stroke-width="${widths.color}" />`;
  });
  return html`<svg
    viewBox="0 0 ${photo.width} ${photo.height}"
    preserveAspectRatio="xMidYMid ${fit === 'cover' ? 'slice' : 'meet'}"
  >
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">${marks}</g>
  </svg>`;
}

/** What fills a `.picture` box: the photo under its marks, or a warning sign if it is damaged. */
export function pictureLayers(photo: ReportPhoto, { jpegs }: Pictures, fit: Fit): Html {
  const jpeg = jpegs.get(photo.id);
  if (!jpeg) return html`<div class="blank muted">${icon('triangle', 22)}</div>`;
  const marks = photo.marks.length > 0 && marksLayer(photo, fit);
  return html`${slot({ kind: 'photo', ...jpeg, fit })}${marks}`;
}

export function pictureBox({ width, height }: Size, layers: Part): Html {
  return html`<div class="picture" style="width: ${width}px; height: ${height}px">${layers}</div>`;
}

/** "Photo 14 · 9:38 AM", with the date too if it is not the inspection's. */
function photoStamp(photo: ReportPhoto, { report, pictures }: Content): string {
  const sameDay = formatDate(photo.takenAt) === formatDate(report.createdAt);
  const time = (sameDay ? formatTime : formatDateTime)(photo.takenAt);
  const damage = pictures.damaged.find((damaged) => damaged.photo.id === photo.id)?.damage;
  return dotted(
    t('report.photos.number', { number: photo.number }),
    photo.imported ? t('report.photos.importedAt', { time }) : time,
    damage && t(`finish.damage.${damage}`),
  );
}

function printedSize({ width, height }: ReportPhoto): Size {
  const scale = Math.min(LARGEST.width / width, LARGEST.height / height);
  return {
    width: Math.max(NARROWEST_CAPTION, Math.round(width * scale)),
    height: Math.round(height * scale),
  };
}

export function rowWidth(photos: ReportPhoto[]): number {
  return photos.reduce((sum, photo) => sum + GAP + printedSize(photo).width, -GAP);
}

/** Uncropped photos, in rows that a page never cuts. `named` captions each with its subject. */
export function photoRows(
  photos: ReportPhoto[],
  content: Content,
  named = false,
  width = WIDTH_IN_CARD,
): Html[] {
  const rows: ReportPhoto[][] = [];
  for (const photo of photos) {
    const row = rows.at(-1);
    if (row && rowWidth([...row, photo]) <= width) row.push(photo);
    else rows.push([photo]);
  }
  const figure = (photo: ReportPhoto): Html => {
    const size = printedSize(photo);
    return html`<figure style="width: ${size.width}px">
      ${pictureBox(size, pictureLayers(photo, content.pictures, 'contain'))}
      <figcaption>
        ${named && html`<p class="small two-lines"><b>${photo.subjectTitle}</b></p>`}
        ${photo.caption && html`<p class="caption">${photo.caption}</p>`}
        ${small(photoStamp(photo, content))}
      </figcaption>
    </figure>`;
  };
  return rows.map((row) => html`<div class="whole photos">${row.map(figure)}</div>`);
}

/** Photos that stand on their own, across the page. */
export function gallery(photos: ReportPhoto[], content: Content, named = true): Html[] {
  return photoRows(photos, content, named, PRINT_AREA.width).map(
    (row) => html`<div class="whole spaced">${row}</div>`,
  );
}
