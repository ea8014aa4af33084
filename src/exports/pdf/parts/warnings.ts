import { dotted } from '../../../domain/basics/text/phrases';
import { scanShowsTrouble, unratedNotes } from '../../../domain/report/unrated';
import {
  type ReportCampaign,
  type ReportRecalls,
  VIN_CHECK_SITE,
} from '../../../domain/topics/recalls/reportRecalls';
import { t } from '../../../i18n';
import type { Content } from '../content';
import type { Part } from '../html';
import { notice } from './badges';
import { small } from './blocks';
import { shortList } from './shorten';

const ONE_LINE = 90;
const LETTERS_OF_NOTES = 80;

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

function recallWarning(content: Content): Part {
  const { campaigns, similar } = latestRecalls(content);
  const own = warningsOf(campaigns);
  const warnings = own || warningsOf(similar);
  const key = own ? 'report.cover.urgentRecall' : 'report.cover.urgentSimilar';
  const known = warningsOf(content.report.recalls[own ? 'campaigns' : 'similar']);
  const what = t(warnings === known ? 'report.cover.recallWarning' : 'report.cover.lateWarning');
  const title = t(key, { what, warnings, site: VIN_CHECK_SITE });
  return warnings && notice(own ? 'safety' : 'advisory', title);
}

function photoWarning({ pictures: { damaged } }: Content): Part {
  const names = damaged.map(({ photo: { number }, damage }) =>
    t(`report.photos.${damage}`, { number }),
  );
  const photos = shortList(names, ONE_LINE);
  return damaged.length > 0 && notice('advisory', t('report.photos.damaged', { photos }));
}

/** They may cost no points, so the findings alone would not name them. */
function codesWarning({ report }: Content): Part {
  if (!scanShowsTrouble(report)) return '';
  const { codes, lampOn } = report.scan;
  const named = [...new Set(codes.map(({ code, title }) => `${code}: ${title}`))];
  const title = dotted(
    named.length > 0 && t('report.scan.count', { count: named.length }),
    lampOn && t('report.scan.lampOn'),
  );
  return notice('advisory', title, small(shortList(named, 2 * ONE_LINE)));
}

/** No finding names them, yet they can say anything. */
export function notesInBrief({ report }: Content): Part {
  const notes = unratedNotes(report).map(
    ({ title, note }) => `${title}: ${note.replace(/\.$/, '')}`,
  );
  const title = t('report.findings.unratedNotes', { notes: shortList(notes, LETTERS_OF_NOTES) });
  return notes.length > 0 && notice('na', title);
}

/** What a reader of the first page alone must not miss, in a line each. */
export function frontPageWarnings(content: Content): Part[] {
  const altered = content.signed?.altered && notice('safety', t('damage.alteredWarning'));
  return [altered, recallWarning(content), codesWarning(content), photoWarning(content)].filter(
    Boolean,
  );
}
