import { worstOf } from '../../../domain/basics/severity';
import { formatScore } from '../../../domain/basics/text/numbers';
import { dotted } from '../../../domain/basics/text/phrases';
import { isPartialScore } from '../../../domain/report/coverage';
import type { Report } from '../../../domain/report/report';
import { isLineOfCodes } from '../../../domain/report/sectionContents';
import { scanShowsTrouble } from '../../../domain/report/unrated';
import type { ReportRecalls } from '../../../domain/topics/recalls/reportRecalls';
import { t } from '../../../i18n';
import { scanCaution } from '../chapters/scan';
import type { Content } from '../content';
import { type Html, html, type Part } from '../html';
import { anchor, linkTo } from '../navigation';
import { badge } from '../parts/badges';
import { type Blocks, under, whole } from '../parts/blocks';
import { sectionBadge } from '../parts/sectionBadge';
import { latestRecalls, recallsId } from '../parts/warnings';
import { glyph, type GlyphName } from './glyphs';
import { majorTopline, shortPage } from './pieces';

const TILES_A_ROW = 4;

function tile(id: string, sign: GlyphName, title: string, state: Part): Html {
  return linkTo(
    id,
    html`<div class="card">
      <div class="line">
        <span class="muted">${glyph(sign)}</span><b class="grow two-lines">${title}</b>
      </div>
      <div class="state line"><span class="muted">${state}</span>${shortPage(id)}</div>
    </div>`,
  );
}

function scanState(report: Report): Html {
  const { scan, codes } = report;
  if (scanShowsTrouble(report)) {
    const count = new Set(scan.codes.map(({ code }) => code)).size;
    const worst = worstOf(codes.flatMap(({ finding }) => finding ?? []));
    const label = count > 0 ? t('front.glance.codes', { count }) : t('front.glance.lampOn');
    return badge(worst?.severity ?? (scan.lampOn ? 'fail' : 'advisory'), label);
  }
  if (scan.clearedTitle) return badge('advisory', t('front.glance.reset'));
  if (scan.tooOld && scan.state === 'notRecorded') return badge('na', t('findings.outcome.na'));
  return scan.noCodes
    ? badge('pass', t('front.glance.noCodes'))
    : badge('notInspected', t(`front.glance.scan.${scan.state}`));
}

/** Never green: the search is by model, so it cannot clear this vehicle. */
function recallsState({ outcome, campaigns }: ReportRecalls): Html {
  if (outcome !== 'found') return badge('notInspected', t(`front.glance.recalls.${outcome}`));
  if (campaigns.length === 0) return badge('advisory', t('front.glance.similar'));
  const urgent = campaigns.some(({ warnings }) => warnings.length > 0);
  return badge(
    urgent ? 'fail' : 'advisory',
    t('front.glance.campaigns', { count: campaigns.length }),
  );
}

function tiles(content: Content): Html[] {
  const { report } = content;
  const { views, sections, scan, score, coverage } = report;
  const photos = t('front.glance.photos', { count: views.flatMap((view) => view.photos).length });
  const lines = report.breakdown.filter((line) => !isLineOfCodes(report, line));
  const unseen = coverage.total - coverage.inspected;
  const words = isPartialScore(report) ? 'front.glance.partialScore' : 'front.glance.score';
  const scored = score !== null && t(words, { score: formatScore(score) });
  const gaps = tile(
    'gaps',
    'unseen',
    t('report.gaps.title'),
    t('front.glance.items', { count: unseen }),
  );
  return [
    tile('vehicle', 'camera', t('report.vehicle.title'), photos),
    ...lines.map((line) => {
      const section = sections.find(({ id }) => id === line.id);
      // With no section for it, the body is only its diagrams.
      const unmarked = !section && line.role === 'body' && line.total + line.findingCount === 0;
      const state = unmarked ? t('front.glance.unmarked') : sectionBadge(line, report);
      return tile(`section-${line.id}`, section?.icon ?? line.role ?? 'list', line.title, state);
    }),
    tile('scan', 'engine', scan.title, scanState(report)),
    tile(
      recallsId(content),
      'recall',
      t('report.recalls.title'),
      recallsState(latestRecalls(content)),
    ),
    ...(unseen > 0 ? [gaps] : []),
    tile('signature', 'signature', t('front.glance.signature'), scored),
  ];
}

/** What the tiles of the scan and the recalls would hide. */
function cautions(content: Content): Html {
  const { scan } = content.report;
  const lines = [
    [scan.title, scanCaution(scan) && dotted(scan.headline, scanCaution(scan))],
    [t('report.recalls.title'), latestRecalls(content).origin],
  ].map(([name, text]) => text && html`<p class="small"><b>${name}:</b> ${text}</p>`);
  return html`<div class="whole" style="padding-top: 6px">${lines}</div>`;
}

export function glanceChapter(content: Content): Blocks {
  const all = tiles(content);
  const rows = Array.from({ length: Math.ceil(all.length / TILES_A_ROW) }, (_, row) =>
    whole(html`<div class="glance">${all.slice(row * TILES_A_ROW, (row + 1) * TILES_A_ROW)}</div>`),
  );
  const title = t('front.glance.title');
  const head = majorTopline([anchor('glance', title), title], t('front.glance.legend'), false);
  return under(head, [...rows, cautions(content)]);
}
