import { dotted } from '../../../domain/basics/text/phrases';
import { coverPhoto } from '../../../domain/report/subjects';
import { t } from '../../../i18n';
import type { Content } from '../content';
import { type Html, html, type Part } from '../html';
import { sheet, small } from '../parts/blocks';
import { pinnedDrawing } from '../parts/drawings';
import { topFindings } from '../parts/findingsTable';
import { banner, identity } from '../parts/identity';
import { keyFigures } from '../parts/keyFigures';
import { photoStamp, pictureLayers } from '../parts/photos';
import { shorten } from '../parts/shorten';
import { frontPageWarnings, latestRecalls, notesInBrief } from '../parts/warnings';
import { gapsInBrief } from './gaps';
import { scanCaution } from './scan';
import { reasonInBrief } from './score';

const MOST_FINDINGS = 4;
const ROWS_OF_REASON = 2;

/** Each warning takes the room of one finding. */
export function findingsOnCover(content: Content): number {
  return MOST_FINDINGS - frontPageWarnings(content).length;
}

/** The whole caption prints under Vehicle. */
const CAPTION_LETTERS = 40;

function coverPicture(content: Content): Html {
  const { report, pictures } = content;
  const photo = coverPhoto(report);
  if (!photo) {
    return html`<div class="picture">${pinnedDrawing(report, report.drawings[0])}</div>
      ${small(t('report.cover.noPhoto'))}`;
  }
  // Cropping an upright photo to this wide box would cut off most of the vehicle.
  const fit = photo.width > photo.height ? 'cover' : 'contain';
  const name = shorten(photo.caption, CAPTION_LETTERS).text || photo.subjectTitle;
  return html`<div class="picture">${pictureLayers(photo, pictures, fit)}</div>
    ${small(dotted(name, photoStamp(photo, content)))}`;
}

/** Long names are cut short here, and print in full under Vehicle. */
function coverFact(label: string, value: string, detail = '', lines = 'one-line'): Part {
  return html`<div>
    <p class="label">${label}</p>
    <p class="${lines}"><b>${value || t('report.notRecorded')}</b></p>
    <p class="small two-lines">${detail}</p>
  </div>`;
}

export function cover(content: Content): Html {
  const { report } = content;
  const { vehicle, inspector, scan } = report;
  const recalls = latestRecalls(content);
  const facts = [
    coverFact(t('report.cover.client'), vehicle.clientName),
    coverFact(t('report.cover.inspector'), inspector.name, inspector.credentials),
    coverFact(t('vehicle.location'), vehicle.location),
    coverFact(t('report.recalls.title'), recalls.headline, recalls.origin, 'two-lines'),
    coverFact(scan.title, scan.headline, scanCaution(scan), 'two-lines'),
  ];
  const most = findingsOnCover(content);
  return sheet(
    banner(t('report.fullTitle'), report),
    html`<div class="apart">${identity(report)}</div>
      <div class="beside elastic apart" style="max-height: 400px">
        <div class="grow cover-photo">${coverPicture(content)}</div>
        <div class="cover-facts">${facts}</div>
      </div>`,
    keyFigures(report),
    frontPageWarnings(content),
    // The chapters print every note, so findings have first call on the cover's room.
    content.report.findings.length === 0 && notesInBrief(content),
    topFindings(content, most),
    gapsInBrief(report),
    report.findings.length + ROWS_OF_REASON <= most && reasonInBrief(report),
  );
}
