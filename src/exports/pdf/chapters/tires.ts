import type { Limits } from '../../../domain/basics/limits';
import { worstOf } from '../../../domain/basics/severity';
import { dotted } from '../../../domain/basics/text/phrases';
import { type Tread, treadText } from '../../../domain/basics/tread';
import type { Report, ReportTire } from '../../../domain/report/report';
import { isWheelRecorded } from '../../../domain/report/sectionContents';
import { withoutDotPrefix } from '../../../domain/topics/tires/dot';
import { treadProfile } from '../../../domain/topics/tires/profile';
import { t } from '../../../i18n';
import { printColors } from '../../../theme/print';
import { treadLimitText } from '../../treadLimit';
import type { Content } from '../content';
import { html, type Part } from '../html';
import { badge, flagBadges } from '../parts/badges';
import { type Blocks, DASH, heading, small, whole } from '../parts/blocks';
import { unratedEvidence } from '../parts/evidence';
import { type Column, type Table, table } from '../parts/table';

const PROFILE = { width: 48, height: 20 };
const BLOCK_FILLS = { ok: printColors.muted, low: printColors.fail, blank: 'none' };
const FLAGS_ON_ONE_LINE = 2;

function profile({ points }: ReportTire, threshold: Tread): Part {
  if (points.every(({ depth }) => depth === null)) return '';
  const { blocks, casing } = treadProfile(points, threshold, PROFILE);
  const paths = blocks.map(({ path, state }) => {
    const stroke = state === 'blank' ? printColors.line : 'none';
    return html`<path d="${path}" fill="${BLOCK_FILLS[state]}" stroke="${stroke}" />`;
  });
  return html`<svg width="${PROFILE.width}" height="${PROFILE.height}" fill="${printColors.text}">
    ${paths}
    <rect y="${casing.y}" width="${casing.width}" height="${casing.height}" rx="${casing.rx}" />
  </svg>`;
}

function tiresTable(tires: ReportTire[]): Table {
  const points = (tires[0]?.points ?? []).map(({ name }): Column => [{ name }, 8]);
  return table(
    ['position', 14],
    ['profile', 8.5],
    ...points,
    ['made', 12.5],
    ['age', 7.5],
    ['result', 33.5, 'right'],
  );
}

function result(tire: ReportTire): Part {
  const ageing = tire.notice !== '' && tire.flags.length === 0;
  return [ageing && badge('info', t('report.tires.ageing')), flagBadges(tire)];
}

function tireCells(tire: ReportTire, threshold: Tread): Part[] {
  const { name, points, made, madeBefore2000 } = tire;
  const undated = madeBefore2000 ? t('report.tires.before2000') : DASH;
  return [
    html`<b style="white-space: nowrap">${name}</b>`,
    profile(tire, threshold),
    ...points.map(
      ({ depth, low }) =>
        html`<span class="${low && 'low'}">${depth ? treadText(depth) : DASH}</span>`,
    ),
    made ? t('report.tires.made', made) : undated,
    made ? t('report.tires.age', { count: made.ageMonths }) : DASH,
  ];
}

function limitText(tires: ReportTire[], { treadThreshold, wornOutTreadMm }: Limits): string {
  const readings = tires.flatMap(({ points }) => points.map(({ depth }) => depth));
  return t('report.tires.limit', {
    threshold: treadLimitText(treadThreshold, readings),
    wornOut: treadLimitText({ ...treadThreshold, mm: wornOutTreadMm }, readings, treadText),
  });
}

/** One line a tire, whatever its flags. */
export function tiresInBrief({ tires, limits }: Report): Part {
  if (tires.length === 0) return '';
  const grid = tiresTable(tires);
  const rows = tires.map((tire) => {
    const worst = tire.flags.length > FLAGS_ON_ONE_LINE && worstOf(tire.flags);
    const others = t('report.andMore', { count: tire.flags.length - 1 });
    const brief = worst ? badge(worst.severity, `${worst.title} ${others}`) : result(tire);
    return grid.row(...tireCells(tire, limits.treadThreshold), brief);
  });
  return [heading(t('report.tires.title'), limitText(tires, limits)), grid.of(rows)];
}

function footnote({ name, dot, dotDate, notice }: ReportTire): Part {
  // The table already holds all that a bare date code says.
  const number = dot === dotDate ? '' : withoutDotPrefix(dot);
  const text = dotted(number && t('report.tires.dot', { dot: number }), notice);
  return small(text && html`<b>${name}:</b> ${text}`);
}

export function treadSurvey(content: Content): Blocks {
  const { tires, limits } = content.report;
  if (!tires.some(isWheelRecorded)) return [];
  const grid = tiresTable(tires);
  const rows = tires.map((tire) =>
    grid.row(...tireCells(tire, limits.treadThreshold), result(tire)),
  );
  const head = heading(t('report.tires.survey'), limitText(tires, limits));
  return [whole(head, grid.of(rows), tires.map(footnote)), ...unratedEvidence(tires, content)];
}
