import type { ReportAddendum } from '../../../domain/report/reportAddendum';
import {
  CAMPAIGN_TEXTS,
  type ReportCampaign,
  type ReportRecalls,
  SIMILAR_HEADING,
} from '../../../domain/topics/recalls/reportRecalls';
import { t } from '../../../i18n';
import { html, type Part } from '../html';
import { badge, notice } from '../parts/badges';
import {
  type Blocks,
  bookmarked,
  chapter,
  fact,
  heading,
  inThirds,
  keptCard,
  small,
  textUnder,
  under,
  whole,
} from '../parts/blocks';

/** About half a page. A longer campaign runs on, so as not to leave a gap before it. */
const LONGEST_KEPT_WHOLE = 2000;

function campaignCard(campaign: ReportCampaign): Blocks {
  const head = html`<div class="line">
    ${campaign.warnings.map((warning) => badge('safety', warning))}
    <h3>${t('report.recalls.campaign', { campaign: campaign.campaign })}</h3>
    <div class="grow" style="text-align: right">${small(campaign.caption)}</div>
  </div>`;
  const texts = CAMPAIGN_TEXTS.filter(([field]) => campaign[field] !== '');
  const parts = texts.map(
    ([field, label]) =>
      html`<div class="hanging">
        <p class="label">${label}</p>
        <span class="typed">${campaign[field]}</span>
      </div>`,
  );
  const { length } = texts.map(([field]) => campaign[field]).join('');
  return keptCard([head, ...parts], length <= LONGEST_KEPT_WHOLE);
}

function recallBlocks(
  { headline, statements, campaigns, similar }: ReportRecalls,
  title: Part,
  aside?: Part,
): Blocks {
  return [
    ...textUnder(chapter(title, headline, aside), statements.join(' ')),
    ...campaigns.flatMap(campaignCard),
    ...(similar.length > 0 ? under(heading(SIMILAR_HEADING), similar.flatMap(campaignCard)) : []),
  ];
}

export function recallsChapter(recalls: ReportRecalls, superseded: boolean): Blocks {
  const title = bookmarked('recalls', t('report.recalls.title'));
  return recallBlocks(recalls, title, superseded && badge('info', t('report.laterAnswer')));
}

export function addendumChapter({ title, statements, fields, recalls }: ReportAddendum): Blocks {
  return [
    whole(
      chapter(bookmarked('addendum', title)),
      notice('info', t('report.cover.seeAddendum'), statements.join(' ')),
    ),
    ...inThirds(fields.map(({ label, value }) => fact(label, value))),
    ...(recalls ? recallBlocks(recalls, t('report.recalls.title')) : []),
  ];
}
