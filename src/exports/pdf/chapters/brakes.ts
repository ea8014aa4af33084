import type { Limits } from '../../../domain/basics/limits';
import { dotted } from '../../../domain/basics/text/phrases';
import type { Report, ReportBrake } from '../../../domain/report/report';
import { isWheelRecorded } from '../../../domain/report/sectionContents';
import { ROTOR_NAMES } from '../../../domain/topics/brakes/brakeEntry';
import { BRAKE_TYPES, type BrakeType } from '../../../domain/topics/brakes/brakeTypes';
import {
  rotorMmText,
  rotorThicknessText,
  whyRotorUngraded,
} from '../../../domain/topics/brakes/rotorThickness';
import { t } from '../../../i18n';
import { printColors } from '../../../theme/print';
import type { Content } from '../content';
import { html, type Part } from '../html';
import { flagBadges } from '../parts/badges';
import { type Blocks, DASH, heading, small, whole } from '../parts/blocks';
import { unratedEvidence } from '../parts/evidence';
import { table } from '../parts/table';

const BAR_WIDTH = 44;

function typeOfAll(brakes: ReportBrake[]): BrakeType | 'both' {
  return BRAKE_TYPES.find((one) => brakes.every(({ type }) => type === one)) ?? 'both';
}

function partColumns(brakes: ReportBrake[]): Record<'pad' | 'rotor', { name: string }> {
  const type = typeOfAll(brakes);
  return {
    pad: { name: t(`report.brakes.${type}.pad`) },
    rotor: { name: t(`report.brakes.${type}.rotor`) },
  };
}

function padLife({ type, padPct, padLow, padNotVisible }: ReportBrake): Part {
  if (padPct === null) return padNotVisible ? t(`brakes.${type}.notVisible`) : DASH;
  const { line, fail, primary } = printColors;
  return html`<div class="line">
    <span class="${padLow && 'low'}" style="min-width: 32px">${padPct}%</span>
    <svg width="${BAR_WIDTH}" height="6" fill="${padLow ? fail : primary}">
      <rect width="${BAR_WIDTH}" height="6" rx="3" fill="${line}" />
      <rect width="${(BAR_WIDTH * padPct) / 100}" height="6" rx="3" />
    </svg>
  </div>`;
}

function thicknessInFull(brake: ReportBrake): string {
  const minimum = rotorMmText(brake.rotorMinMm);
  if (brake.rotorMm === null) return minimum && t('report.brakes.onlyMinimum', { minimum });
  return dotted(rotorThicknessText(brake), whyRotorUngraded(brake));
}

function thicknessInBrief(brake: ReportBrake): string {
  const thickness = rotorMmText(brake.rotorMm);
  return whyRotorUngraded(brake) ? `${thickness}*` : thickness;
}

function brakeCells(brake: ReportBrake, all: ReportBrake[], thickness: string): Part[] {
  const amongDiscs = brake.type === 'drum' && typeOfAll(all) === 'both';
  const rotor = brake.rotor ? ROTOR_NAMES[brake.rotor] : !thickness && DASH;
  const worn = brake.flags.some(({ code }) => code === `rotor-${brake.rotor}`);
  const thin = brake.flags.some(({ code }) => code.endsWith('minimum'));
  return [
    html`<b>${brake.name}</b>`,
    padLife(brake),
    [
      amongDiscs && `${t('brakes.drum.rotor')}: `,
      html`<span class="${worn && 'low'}">${rotor}</span>`,
      rotor && thickness && ' · ',
      html`<span class="${thin && 'low'}">${thickness}</span>`,
    ],
  ];
}

function limitText(brakes: ReportBrake[], { lowPadPct }: Limits): string {
  return t(`report.brakes.${typeOfAll(brakes)}.limit`, { percent: lowPadPct });
}

export function brakesInBrief({ brakes, limits }: Report): Part {
  if (brakes.length === 0) return '';
  const { pad, rotor } = partColumns(brakes);
  const grid = table(['position', 25], [pad, 28], [rotor, 47, 'right']);
  const rows = brakes.map((brake) =>
    grid.row(...brakeCells(brake, brakes, thicknessInBrief(brake))),
  );
  // A footnote, since four wrapped rows would cost more of the page.
  const footnote = small(brakes.some(whyRotorUngraded) && t('report.brakes.ungraded'));
  return [heading(t('report.brakes.title'), limitText(brakes, limits)), grid.of(rows), footnote];
}

export function brakesSurvey(content: Content): Blocks {
  const { brakes, limits } = content.report;
  if (!brakes.some(isWheelRecorded)) return [];
  const { pad, rotor } = partColumns(brakes);
  const grid = table(['position', 14], [pad, 16], [rotor, 37], ['result', 33, 'right']);
  const rows = brakes.map((brake) =>
    grid.row(...brakeCells(brake, brakes, thicknessInFull(brake)), flagBadges(brake)),
  );
  const rules = dotted(
    limitText(brakes, limits),
    brakes.some(({ rotorMm }) => rotorMm !== null) &&
      t('report.brakes.rotorLimit', { margin: rotorMmText(limits.rotorMarginMm) }),
  );
  return [
    whole(heading(t('report.brakes.survey'), rules), grid.of(rows)),
    ...unratedEvidence(brakes, content),
  ];
}
