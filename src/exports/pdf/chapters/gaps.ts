import { gapsBySection, type SectionGaps } from '../../../domain/report/gaps';
import type { Report } from '../../../domain/report/report';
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

/** Names each item if they all fit, and otherwise counts them by section, the largest first. */
export function gapsInBrief(report: Report): Html {
  const sections = gapsBySection(report);
  const items = sections.flatMap(({ gaps }) =>
    gaps.map((gap) => withReason(gap.title, gap.reason)),
  );
  if (items.length === 0) return notice('info', t('report.gaps.none'));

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
  const names = shorten(items.join('; '), TWO_LINES).cut ? counts : items;
  return notice(
    'notInspected',
    t('finish.notInspected', { count: items.length }),
    html`<p class="small two-lines">${shortList(names, TWO_LINES)}</p>`,
  );
}

function sectionGaps(section: SectionGaps): Blocks {
  return reasonsOf(section).flatMap((reason) => {
    const titles = section.gaps.filter((gap) => gap.reason === reason).map(({ title }) => title);
    const why = reason ? t('report.section.reason', { reason }) : t('report.gaps.noReason');
    const head = html`<p class="row gap">
      <b>${section.sectionTitle}</b> <span class="muted">· ${why}</span>
    </p>`;
    return textUnder(head, titles.join('; '));
  });
}

export function gapsChapter(report: Report): Blocks {
  const blocks = gapsBySection(report).flatMap(sectionGaps);
  const subtitle = t(blocks.length > 0 ? 'report.gaps.meaning' : 'report.gaps.none');
  const listed = under(chapter(t('report.gaps.title'), subtitle), blocks);
  const { inspected, total } = report.coverage;
  return total - inspected > MOST_KEPT_WHOLE ? listed : [whole(listed)];
}
