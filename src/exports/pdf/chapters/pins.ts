import { kindOf } from '../../../domain/basics/subject';
import { dotted } from '../../../domain/basics/text/phrases';
import { drawingOf } from '../../../domain/drawings/drawings';
import type { Finding } from '../../../domain/report/finding';
import type { Report } from '../../../domain/report/report';
import { pinsOn } from '../../../domain/report/subjects';
import { t } from '../../../i18n';
import { drawingName } from '../../../i18n/drawingName';
import { rowsThatFit } from '../front/fitting';
import { type Html, html, type Part } from '../html';
import { numberDisc } from '../parts/badges';
import { heading, small, whole } from '../parts/blocks';
import { pinnedDrawing } from '../parts/drawings';

const MOST_PINS_LISTED = 5;

function pinFindings({ findings }: Report): Finding[] {
  return findings.filter(({ subject }) => kindOf(subject) === 'pin');
}

function orientation({ drawings, pins }: Report): string {
  return dotted(
    !drawingOf(drawings[0]).fromOneSide && t('report.damage.frontUp'),
    pins.length > 0 && t('report.damage.numbered'),
  );
}

function diagrams(report: Report, pinScale = 1): Html[] {
  return report.drawings.map((id) => {
    const name = drawingName(id, report.drawings);
    return html`<div class="grow diagram">
      <div class="fitted">${pinnedDrawing(report, id, pinScale)}</div>
      ${small(t('report.damage.pins', { name, count: pinsOn(report, id).length }))}
    </div>`;
  });
}

function pinList(findings: Finding[]): Html {
  const lines = findings.slice(0, MOST_PINS_LISTED).map(
    (finding) =>
      html`<div class="line">
        ${numberDisc(finding)}
        <b class="grow two-lines">${finding.title}</b
        >${small(t(`findings.severity.${finding.severity}`))}
      </div>`,
  );
  const rest = (shown: number): Html => {
    const count = findings.length - shown;
    return html`${count > 0 && small(t('report.andMore', { count }))}`;
  };
  return html`<div class="pin-list rest-of-page">${rowsThatFit(lines, rest)}</div>`;
}

/** For a `sheet`: the drawings take whatever height the page has left. */
export function pinsInBrief(report: Report): Part {
  const findings = pinFindings(report);
  // Two drawings side by side are small, so their pins are enlarged to stay readable.
  const pinScale = report.drawings.length > 1 ? 1.4 : 1;
  return [
    heading(t('report.damage.title'), orientation(report)),
    html`<div class="beside elastic" style="max-height: 290px; gap: 0">
      ${diagrams(report, pinScale)}${findings.length > 0 && pinList(findings)}
    </div>`,
  ];
}

export function damageDiagrams(report: Report): Html {
  const height = report.pins.length > 0 ? 340 : 200;
  return whole(
    heading(t('report.damage.title'), orientation(report)),
    html`<div class="beside" style="height: ${height}px">${diagrams(report)}</div>`,
  );
}
