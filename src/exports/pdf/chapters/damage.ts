import { diagramsOf, drawingOf } from '../../../domain/diagrams/drawings';
import type { Finding } from '../../../domain/findings/finding';
import { worstFirst } from '../../../domain/findings/ranking';
import type { Report } from '../../../domain/report/report';
import { dotted } from '../../../domain/text/phrases';
import { t } from '../../../i18n';
import type { Content } from '../content';
import { type Html, html, type Part } from '../html';
import { numberDisc } from '../parts/badges';
import { type Blocks, chapter, heading, small, whole } from '../parts/blocks';
import { drawingSvg } from '../parts/drawings';
import { findingCard } from '../parts/evidence';

const MOST_PINS_LISTED = 5;

function pinFindings({ pins }: Report): Finding[] {
  return pins.flatMap(({ finding }) => finding ?? []);
}

function orientation({ vehicleClass, pins }: Report): string {
  return dotted(
    vehicleClass !== 'motorcycle' && t('report.damage.frontUp'),
    pins.length > 0 && t('report.damage.numbered'),
  );
}

function diagrams({ vehicleClass, pins }: Report): Html[] {
  return diagramsOf(vehicleClass).map((diagram) => {
    const own = pins.filter((pin) => pin.diagram === diagram);
    const name = t(`report.damage.diagrams.${diagram}`);
    return html`<div class="grow diagram">
      <div class="fitted">${drawingSvg(drawingOf(diagram, vehicleClass), own)}</div>
      ${small(t('report.damage.pins', { name, count: own.length }))}
    </div>`;
  });
}

function pinList(findings: Finding[]): Html {
  const lines = findings.slice(0, MOST_PINS_LISTED).map(
    (finding) =>
      html`<div class="line">
        ${numberDisc(finding)}
        <div class="grow">
          <p class="one-line" style="font-size: 12px; line-height: 16px"><b>${finding.title}</b></p>
          ${small(t(`findings.severity.${finding.severity}`))}
        </div>
      </div>`,
  );
  const count = findings.length - lines.length;
  return html`<div class="pin-list">
    ${lines}${count > 0 && small(t('report.andMore', { count }))}
  </div>`;
}

/** For a `sheet`: the drawings take whatever height the page has left. */
export function damageInBrief(report: Report): Part {
  const findings = worstFirst(pinFindings(report));
  return [
    heading(t('report.damage.title'), orientation(report)),
    html`<div class="beside elastic" style="max-height: 320px; gap: 0">
      ${diagrams(report)}${findings.length > 0 && pinList(findings)}
    </div>`,
  ];
}

export function damageChapter(content: Content): Blocks {
  const { report } = content;
  const height = report.pins.length > 0 ? 370 : 220;
  return [
    whole(
      chapter(t('report.damage.title'), orientation(report)),
      html`<div class="beside" style="height: ${height}px">${diagrams(report)}</div>`,
    ),
    ...pinFindings(report).flatMap((finding) => findingCard(finding, content)),
  ];
}
