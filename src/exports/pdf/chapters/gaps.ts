import { gapsBySection, type SectionGaps } from '../../../domain/report/gaps';
import { partlyChecked } from '../../../domain/report/partlyChecked';
import type { Report } from '../../../domain/report/report';
import { dotted } from '../../../domain/text/phrases';
import { t } from '../../../i18n';
import { type Html, html } from '../html';
import { notice } from '../parts/badges';
import { type Blocks, chapter, textUnder, under, whole } from '../parts/blocks';
import { shorten, shortList } from '../parts/shorten';

/** In letters. */
const TWO_LINES = 185;
const MOST_KEPT_WHOLE = 6;

function withReason(name: string, reason: string): string {
  return reason ? `${name} (${reason})` : name;
}

function reasonsOf({ gaps }: SectionGaps): string[] {
  return [...new Set(gaps.map(({ reason }) => reason))];
}

interface Unseen {
  sections: SectionGaps[];
  /** The titles of what counts as inspected, though some of its readings were not taken. */
  inPart: string[];
}

function unseen(report: Report): Unseen {
  const partial = new Map(partlyChecked(report).map(({ subject, title }) => [subject, title]));
  const sections = gapsBySection(report).map((section) => ({
    ...section,
    gaps: section.gaps.map((gap) =>
      partial.has(gap.subject) ? { ...gap, reason: t('report.partlyMeasured') } : gap,
    ),
  }));
  for (const { subject } of sections.flatMap(({ gaps }) => gaps)) partial.delete(subject);
  return { sections, inPart: [...partial.values()] };
}

/** Names each item if they all fit, and otherwise counts them by section, the largest first. */
export function gapsInBrief(report: Report): Html {
  const { sections, inPart } = unseen(report);
  const items = sections.flatMap(({ gaps }) =>
    gaps.map((gap) => withReason(gap.title, gap.reason)),
  );
  if (items.length + inPart.length === 0) return notice('info', t('report.gaps.none'));

  const counts = sections
    .sort((a, b) => b.gaps.length - a.gaps.length)
    .map((section) => {
      const [reason = '', ...others] = reasonsOf(section);
      const name = t('report.gaps.inSection', {
        count: section.gaps.length,
        section: section.sectionTitle,
      });
      return withReason(name, others.length > 0 ? '' : reason);
    });
  const names = [
    ...(shorten(items.join('; '), TWO_LINES).cut ? counts : items),
    ...inPart.map((title) => withReason(title, t('report.gaps.inPart'))),
  ];
  return notice(
    'notInspected',
    dotted(
      items.length > 0 && t('finish.notInspected', { count: items.length }),
      inPart.length > 0 && t('report.gaps.checkedInPart', { count: inPart.length }),
    ),
    html`<p class="small two-lines">${shortList(names, TWO_LINES)}</p>`,
  );
}

function list(name: string, aside: string, titles: string[]): Blocks {
  const head = html`<p class="row gap"><b>${name}</b> <span class="muted">· ${aside}</span></p>`;
  return titles.length > 0 ? textUnder(head, titles.join('; ')) : [];
}

function sectionGaps(section: SectionGaps): Blocks {
  return reasonsOf(section).flatMap((reason) => {
    const titles = section.gaps.filter((gap) => gap.reason === reason).map(({ title }) => title);
    const why = reason ? t('report.section.reason', { reason }) : t('report.gaps.noReason');
    return list(section.sectionTitle, why, titles);
  });
}

export function gapsChapter(report: Report): Blocks {
  const { sections, inPart } = unseen(report);
  const blocks = [
    ...sections.flatMap(sectionGaps),
    ...list(
      t('report.gaps.checkedInPart', { count: inPart.length }),
      t('report.gaps.counted'),
      inPart,
    ),
  ];
  const subtitle = t(blocks.length > 0 ? 'report.gaps.meaning' : 'report.gaps.none');
  const listed = under(chapter(t('report.gaps.title'), subtitle), blocks);
  const { inspected, total } = report.coverage;
  return total - inspected + inPart.length > MOST_KEPT_WHOLE ? listed : [whole(listed)];
}
