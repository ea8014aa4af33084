import { dotted } from '../../../domain/basics/text/phrases';
import { lacksScan } from '../../../domain/report/frontPage';
import { checkedInPart, type Gap, gapsBySection } from '../../../domain/report/gaps';
import type { Report } from '../../../domain/report/report';
import { t } from '../../../i18n';
import { gapReason } from '../../../i18n/describeGap';
import type { Content } from '../content';
import { glyph } from '../front/glyphs';
import { strip } from '../front/pieces';
import { type Html, html } from '../html';
import { type Blocks, bookmarked, chapter, namesUnder, under, whole } from '../parts/blocks';
import { icon } from '../parts/icons';
import { shorten, shortList } from '../parts/shorten';
import { latestRecalls } from '../parts/warnings';

/** In letters. */
const TWO_LINES = 160;
const MOST_KEPT_WHOLE = 6;

function withReason(name: string, reason: string): string {
  return reason ? `${name} (${reason})` : name;
}

export function reasonsOf(gaps: Gap[]): string[] {
  return [...new Set(gaps.map(gapReason))];
}

function titlesInPart(report: Report): string[] {
  return checkedInPart(report).map(({ title }) => title);
}

/** They count in no coverage, so a full one must not seem to vouch for them. */
function lookupGaps(content: Content): string {
  const { outcome } = latestRecalls(content);
  return dotted(
    lacksScan(content.report) && t('report.gaps.noScan'),
    outcome !== 'found' && outcome !== 'noneFound' && t('report.gaps.noRecalls'),
  );
}

/** Names each item if they all fit, and otherwise counts them by section, the largest first. */
export function gapsInBrief(content: Content): Html {
  const { report } = content;
  const unknown = lookupGaps(content);
  const sections = gapsBySection(report);
  const inPart = titlesInPart(report);
  const items = sections.flatMap(({ gaps }) =>
    gaps.map((gap) => withReason(gap.title, gapReason(gap))),
  );
  if (items.length + inPart.length === 0) {
    return unknown
      ? strip(glyph('unseen'), `${unknown} ·`, t('report.gaps.none'))
      : strip(icon('check', 16), t('report.gaps.none'));
  }

  const counts = sections
    .sort((a, b) => b.gaps.length - a.gaps.length)
    .map((section) => {
      const [reason = '', ...others] = reasonsOf(section.gaps);
      const name = t('report.gaps.inSection', {
        count: section.gaps.length,
        section: section.sectionTitle,
      });
      return withReason(name, others.length > 0 ? '' : reason);
    });
  const room = TWO_LINES - unknown.length;
  const unseen = dotted(unknown, t('finish.notInspected', { count: items.length }));
  const unseenIn = (letters: number): string =>
    shortList(shorten(items.join('; '), letters).cut ? counts : items, letters);
  if (inPart.length === 0) return strip(glyph('unseen'), `${unseen}:`, unseenIn(room));

  const partly = `${t('report.gaps.checkedInPart', { count: inPart.length })}:`;
  if (items.length === 0) {
    return strip(glyph('unseen'), dotted(unknown, partly), shortList(inPart, room));
  }
  // Each count is followed by its own list. A crowded page has one line, and keeps both counts.
  const names = shortList(inPart, room / 3);
  return strip(
    glyph('unseen'),
    html`${unseen}<span class="if-room">:</span>`,
    html`<span class="if-room">${unseenIn(room - names.length)}</span> · <b>${partly}</b> ${names}`,
  );
}

/** One list for each reason. */
export function gapLists(name: string, gaps: Gap[]): Blocks {
  return reasonsOf(gaps).flatMap((reason) => {
    const titles = gaps.filter((gap) => gapReason(gap) === reason).map(({ title }) => title);
    const why = reason ? t('report.section.reason', { reason }) : t('report.gaps.noReason');
    return namesUnder(name, why, titles);
  });
}

export function gapsChapter(report: Report): Blocks {
  const sections = gapsBySection(report);
  const inPart = titlesInPart(report);
  const blocks = [
    ...sections.flatMap(({ sectionTitle, gaps }) => gapLists(sectionTitle, gaps)),
    ...namesUnder(
      t('report.gaps.checkedInPart', { count: inPart.length }),
      t('report.gaps.counted'),
      inPart,
    ),
  ];
  const subtitle = t(blocks.length > 0 ? 'report.gaps.meaning' : 'report.gaps.none');
  const listed = under(chapter(bookmarked('gaps', t('report.gaps.title')), subtitle), blocks);
  const { inspected, total } = report.coverage;
  return total - inspected + inPart.length > MOST_KEPT_WHOLE ? listed : [whole(listed)];
}
