import { dotted } from '../../domain/basics/text/phrases';
import type { Report, ReportPaint } from '../../domain/report/report';
import type { ScoreLine } from '../../domain/report/scoreSheet';
import { coverPhoto } from '../../domain/report/subjects';
import { mayLookClean } from '../../domain/report/unrated';
import { outlierFlag } from '../../domain/topics/paint/assessPaint';
import { t } from '../../i18n';
import { brakesInBrief } from './chapters/brakes';
import { gapsInBrief } from './chapters/gaps';
import { paintHeadline } from './chapters/paint';
import { pinsInBrief } from './chapters/pins';
import { scanCaution } from './chapters/scan';
import { reasonInBrief } from './chapters/score';
import { tiresInBrief } from './chapters/tires';
import type { Content, PdfLayout } from './content';
import { type Html, html, type Part } from './html';
import { badge, outcomeBadge } from './parts/badges';
import { heading, inThirds, sheet, small, tile } from './parts/blocks';
import { topFindings, totalRow } from './parts/findingsTable';
import { banner, identity } from './parts/identity';
import { keyFigures } from './parts/keyFigures';
import { pictureBox, pictureLayers } from './parts/photos';
import { shortList } from './parts/shorten';
import { signatureBlock } from './parts/signature';
import { table } from './parts/table';
import { frontPageWarnings, latestRecalls, notesInBrief } from './parts/warnings';

const MOST_FINDINGS = 10;
const PHOTO = { width: 148, height: 104 };
const OTHER_CHECKS = table(['check', 19], ['result', 81, 'right']);
const LETTERS_OF_CODES = 42;

function masthead({ report, pictures }: Content): Html {
  const { vehicle, inspector } = report;
  const photo = coverPhoto(report);
  const parties = dotted(
    vehicle.clientName && t('report.summary.for', { name: vehicle.clientName }),
    inspector.name && t('report.summary.by', { name: inspector.name }),
    vehicle.location,
  );
  return html`<div class="line masthead">
    ${photo && pictureBox(PHOTO, pictureLayers(photo, pictures, 'cover'))}
    <div class="grow">
      ${identity(report)}
      <p class="one-line" style="padding-top: 4px; font-size: 12px">${parties}</p>
    </div>
  </div>`;
}

function sectionStatus({ worst, findingCount, inspected, total }: ScoreLine, clean: boolean): Html {
  if (worst) return badge(worst, t('findings.count', { count: findingCount }));
  if (inspected > 0 && !clean) return badge('na', t('report.summary.noPoints'));
  if (inspected > 0)
    return badge(inspected < total ? 'na' : 'pass', t('report.summary.noFindings'));
  return outcomeBadge(total > 0 ? 'notInspected' : 'na');
}

/** What was looked at, where few findings leave `spareRows` of the page for it. */
function sectionsInBrief(report: Report, spareRows: number): Part {
  const tiles = report.breakdown.map((line) => {
    const { title, inspected, total } = line;
    const count = total > 0 && small(t('findings.inspectedOf', { inspected, total }));
    return tile(
      [html`<p class="one-line"><b>${title}</b></p>`, count],
      sectionStatus(line, mayLookClean(report, title)),
    );
  });
  const rows = inThirds(tiles);
  return rows.length < spareRows && [heading(t('report.summary.sections')), rows];
}

function firstPage(content: Content): Html {
  const { report } = content;
  const warnings = frontPageWarnings(content);
  const notes = notesInBrief(content);
  // Each notice takes the room of one finding.
  const most = MOST_FINDINGS - [...warnings, notes].filter(Boolean).length;
  return sheet(
    banner(t('report.summaryTitle'), report),
    masthead(content),
    keyFigures(report),
    warnings,
    html`<div class="dense">
      ${topFindings(content, most)} ${report.findings.length > 0 && totalRow(report)}
      ${sectionsInBrief(report, most - report.findings.length)}
    </div>`,
    notes,
    gapsInBrief(report),
  );
}

function checkRow(name: string, result: string, ...details: string[]): Html {
  return OTHER_CHECKS.row(html`<b>${name}</b>`, [
    html`<p class="one-line">${result}</p>`,
    details.map((detail) => html`<p class="small two-lines">${detail}</p>`),
  ]);
}

function paintRow(paint: ReportPaint): Html {
  const { length: count } = paint.panels.filter(outlierFlag);
  const outliers = paint.median !== null && t('overview.outliers', { count });
  return checkRow(t('report.paint.title'), dotted(paintHeadline(paint), outliers), paint.notice);
}

function otherChecks(content: Content): Part {
  const { paint, scan } = content.report;
  const recalls = latestRecalls(content);
  const codes = shortList([...new Set(scan.codes.map(({ code }) => code))], LETTERS_OF_CODES);
  const monitors =
    scan.monitorSummary && t('report.summary.monitors', { summary: scan.monitorSummary });
  const rows = [
    ...(paint ? [paintRow(paint)] : []),
    checkRow(
      scan.title,
      scan.headline,
      dotted(codes, monitors, scan.noScanReason),
      scanCaution(scan),
    ),
    checkRow(t('report.recalls.title'), recalls.headline, recalls.origin),
  ];
  return [heading(t('report.summary.others')), OTHER_CHECKS.of(rows)];
}

function secondPage(content: Content): Html {
  const { report } = content;
  const brakes = brakesInBrief(report);
  return sheet(
    html`<div class="dense">${tiresInBrief(report)}</div>
      <div class="beside">
        ${brakes && html`<div style="width: 290px">${brakes}</div>`}
        <div class="grow dense">${otherChecks(content)}</div>
      </div>`,
    pinsInBrief(report),
    reasonInBrief(report),
    html`<div class="foot">${signatureBlock(content)}</div>`,
  );
}

/** Two sheets of a fixed height, so that no content can make it one page or three. */
export const summary: PdfLayout = {
  title: t('report.summaryTitle'),
  photos: (report) =>
    [
      coverPhoto(report) ?? [],
      ...report.findings.slice(0, MOST_FINDINGS).map(({ photos }) => photos.slice(0, 1)),
    ].flat(),
  pages: (content) => [firstPage(content), secondPage(content)],
};
