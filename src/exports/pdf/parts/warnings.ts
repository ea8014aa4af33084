import { formatDateTime } from '../../../domain/basics/text/dates';
import { dotted } from '../../../domain/basics/text/phrases';
import { scanShowsTrouble } from '../../../domain/report/unrated';
import {
  type ReportCampaign,
  type ReportRecalls,
  VIN_CHECK_SITE,
} from '../../../domain/topics/recalls/reportRecalls';
import { t } from '../../../i18n';
import type { Content } from '../content';
import { glyph } from '../front/glyphs';
import { type Html, html, type Part } from '../html';
import { linkTo, pageOf } from '../navigation';
import { colorsOf, notice } from './badges';
import { correctionNotices } from './correction';
import { icon } from './icons';
import { shortList } from './shorten';

const ONE_LINE = 90;
const MOST_CODES_EXPLAINED = 4;
const LETTERS_OF_OTHER_CODES = 60;

interface Alert {
  status: 'fail' | 'advisory';
  sign: Html;
  title: string;
  lines: string[];
  /** Where the full report says more. */
  chapter: { id: string; name: string };
}

/** The newest answer, and where it came from. One that followed the signature says so. */
export function latestRecalls({ report, addendum }: Content): ReportRecalls & { origin: string } {
  const recalls = addendum?.recalls ?? report.recalls;
  const origin = dotted(
    addendum?.recalls && t('report.cover.seeAddendum'),
    recalls.fetchedAt &&
      t(recalls.chosenModel ? 'report.cover.byChosenModel' : 'report.cover.byModel'),
    recalls.fetchedAt && t('report.cover.source', { source: recalls.source }),
  );
  return { ...recalls, origin };
}

function warningsOf(campaigns: ReportCampaign[]): string {
  return dotted(...new Set(campaigns.flatMap(({ warnings }) => warnings)));
}

function isUrgent({ warnings }: ReportCampaign): boolean {
  return warnings.length > 0;
}

function isSameWarning(one: ReportCampaign, other: ReportCampaign): boolean {
  return one.campaign === other.campaign && warningsOf([one]) === warningsOf([other]);
}

/** The anchor of the newest recalls. */
export function recallsId({ addendum }: Content): string {
  return addendum?.recalls ? 'addendum' : 'recalls';
}

function recallAlert(content: Content): Alert | null {
  const latest = latestRecalls(content);
  const own = latest.campaigns.some(isUrgent);
  const urgent = (own ? latest.campaigns : latest.similar).filter(isUrgent);
  if (urgent.length === 0) return null;
  const signed = content.report.recalls[own ? 'campaigns' : 'similar'];
  const late = urgent.filter((found) => !signed.some((known) => isSameWarning(known, found)));
  const allLate = late.length === urgent.length;
  const what = t(allLate ? 'front.alerts.lateRecall' : 'front.alerts.recall');
  const warnings = warningsOf(urgent);
  const someLate = t('front.alerts.someLate', { count: late.length, warnings: warningsOf(late) });
  return {
    status: own ? 'fail' : 'advisory',
    sign: icon(own ? 'octagon' : 'triangle', 16),
    title: t(own ? 'front.alerts.ownModel' : 'front.alerts.similarModel', { what, warnings }),
    lines: [
      ...(late.length > 0 && !allLate ? [someLate] : []),
      t('front.alerts.checkVin', { site: VIN_CHECK_SITE }),
    ],
    chapter: { id: recallsId(content), name: t('report.recalls.title') },
  };
}

/** They may cost no points, so the findings alone would not name them. */
function codesAlert({ report }: Content): Alert | null {
  if (!scanShowsTrouble(report)) return null;
  const { codes, lampOn, title: name } = report.scan;
  const meanings = [...new Map(codes.map(({ code, title }) => [code, title]))];
  const others = meanings.slice(MOST_CODES_EXPLAINED).map(([code]) => code);
  return {
    status: lampOn ? 'fail' : 'advisory',
    sign: glyph('engine'),
    title: dotted(
      lampOn && t('report.scan.lampOn'),
      meanings.length > 0 && t('report.scan.count', { count: meanings.length }),
    ),
    lines: [
      ...meanings.slice(0, MOST_CODES_EXPLAINED).map(([code, title]) => `${code}: ${title}`),
      ...(others.length > 0 ? [shortList(others, LETTERS_OF_OTHER_CODES)] : []),
    ],
    chapter: { id: 'scan', name },
  };
}

function resetAlert({ report: { scan } }: Content): Alert | null {
  if (!scan.clearedTitle) return null;
  return {
    status: 'advisory',
    sign: icon('triangle', 16),
    title: scan.clearedTitle,
    // Its first sentence is the evidence.
    lines: [scan.clearedNotice.replace(/\. .*/, '.')],
    chapter: { id: 'scan', name: scan.title },
  };
}

export function alertsOf(content: Content): Alert[] {
  return [codesAlert, resetAlert, recallAlert].flatMap((alert) => alert(content) ?? []);
}

function alertTile({ status, sign, title, lines, chapter }: Alert, linked: boolean): Html {
  const { ground, ink } = colorsOf(status);
  const where = pageOf(chapter.id, (page) => t('front.pages.of', { name: chapter.name, page }));
  const tile = html`<div class="alert line" style="background: ${ground}; color: ${ink}">
    ${sign}
    <div class="grow">
      <b>${title}</b>${[...lines, ...(linked ? [where] : [])].map((line) => html`<p>${line}</p>`)}
    </div>
  </div>`;
  // A list of codes needs more width than one sentence.
  const share = lines.length > 1 ? 1.6 : 1;
  return html`<div style="flex-grow: ${share}">${linked ? linkTo(chapter.id, tile) : tile}</div>`;
}

/** Side by side. `linked` ones lead to their chapters. */
export function alertRow(content: Content, linked: boolean): Part {
  const tiles = alertsOf(content).map((alert) => alertTile(alert, linked));
  return tiles.length > 0 && html`<div class="alerts">${tiles}</div>`;
}

function photoWarning({ pictures: { damaged } }: Content): Part {
  const names = damaged.map(({ photo: { number }, damage }) =>
    t(`report.photos.${damage}`, { number }),
  );
  const photos = shortList(names, ONE_LINE);
  return damaged.length > 0 && notice('advisory', t('report.photos.damaged', { photos }));
}

function replacedWarning({ signed }: Content): Part {
  const date = signed?.replacedAt && formatDateTime(signed.replacedAt);
  return !!date && notice('fail', t('corrections.replacedWarning', { date }));
}

/** What the reader must know of the document itself. They stand under the masthead. */
export function recordNotices(content: Content): Part[] {
  const altered = content.signed?.altered && notice('safety', t('damage.alteredWarning'));
  return [
    altered,
    replacedWarning(content),
    ...correctionNotices(content),
    photoWarning(content),
  ].filter(Boolean);
}
