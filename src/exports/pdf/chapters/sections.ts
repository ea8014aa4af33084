import { formatDollars, formatNumber, formatPoints } from '../../../domain/basics/text/numbers';
import { dotted } from '../../../domain/basics/text/phrases';
import { estimateOf, type Finding, hasOwnSeverity } from '../../../domain/report/finding';
import { type Gap, gapsBySection } from '../../../domain/report/gaps';
import type { Report, ReportItem } from '../../../domain/report/report';
import type { ScoreLine } from '../../../domain/report/scoreSheet';
import { isUntouched, itemsUnder } from '../../../domain/report/sectionContents';
import { findSubject } from '../../../domain/report/subjects';
import type { SectionRole } from '../../../domain/templates/template';
import { t } from '../../../i18n';
import type { Content } from '../content';
import { type Html, html, type Part } from '../html';
import { type Blocks, bookmarked, chapter, under } from '../parts/blocks';
import { findingCard, type Particulars } from '../parts/evidence';
import { sectionBadge } from '../parts/sectionBadge';
import { brakesSurvey } from './brakes';
import { gapLists, reasonsOf } from './gaps';
import { itemBlocks, itemParticulars } from './items';
import { paintSurvey } from './paint';
import { damageDiagrams } from './pins';
import { treadSurvey } from './tires';

const SURVEYS: Record<SectionRole, (content: Content) => Blocks> = {
  tires: treadSurvey,
  brakes: brakesSurvey,
  body: (content) => [damageDiagrams(content.report), ...paintSurvey(content)],
};

function titleOf({ id, title }: ScoreLine): Part {
  return bookmarked(`section-${id}`, title);
}

function totalsText({ inspected, total, weight, points }: ScoreLine, findings: Finding[]): string {
  const { total: cost, pricedCount: count } = estimateOf(findings);
  const estimate = { cost: formatDollars(cost), priced: count, total: findings.length };
  return dotted(
    total > 0 && t('findings.inspectedOf', { inspected, total }),
    t('report.section.weight', { weight: formatNumber(weight) }),
    points > 0 && t('report.section.points', { points: formatPoints(points) }),
    count > 0 && t(`report.section.${count < findings.length ? 'partCost' : 'cost'}`, estimate),
  );
}

/** Its items are named under Not inspected, each with its reason. */
function inOneLine(line: ScoreLine, gaps: Gap[], report: Report): Html {
  const [reason, ...others] = reasonsOf(gaps);
  const { length: count } = itemsUnder(report, line).filter(({ outcome }) => outcome === 'na');
  const words = dotted(
    line.total > 0 && t('findings.inspectedOf', { inspected: 0, total: line.total }),
    others.length > 0 ? t('report.section.seeGaps') : reason,
    count > 0 && t('report.section.notApplying', { count }),
    line.role === 'body' && t('report.damage.none'),
  );
  return html`<div class="whole untouched">
    <div class="line">
      <h3>${titleOf(line)}</h3>
      <p class="grow muted">${words}</p>
      ${line.total + count > 0 && sectionBadge(line, report)}
    </div>
  </div>`;
}

function particularsOf({ subject }: Finding, items: ReportItem[], report: Report): Particulars {
  const item = items.find((each) => each.subject === subject);
  if (item) return itemParticulars(item);
  const found = findSubject(report, subject);
  return found && hasOwnSeverity(found) ? { aside: t('section.inspectorsCall') } : {};
}

function wholeSection(line: ScoreLine, gaps: Gap[], content: Content): Blocks {
  const { report } = content;
  const items = itemsUnder(report, line);
  const findings = report.findings.filter(({ sectionId }) => sectionId === line.id);
  return under(chapter(titleOf(line), totalsText(line, findings), sectionBadge(line, report)), [
    ...findings.flatMap((finding) =>
      findingCard(finding, content, particularsOf(finding, items, report)),
    ),
    ...(line.role ? SURVEYS[line.role](content) : []),
    ...itemBlocks(items, content),
    ...gapLists(t('report.gaps.title'), gaps),
  ]);
}

/** One for each line of the score's breakdown, with all that counts towards it. */
export function sectionChapters(lines: ScoreLine[], content: Content): Blocks {
  const { report } = content;
  const allGaps = gapsBySection(report);
  return lines.flatMap((line) => {
    const gaps = allGaps.find(({ sectionId }) => sectionId === line.id)?.gaps ?? [];
    return isUntouched(report, line)
      ? inOneLine(line, gaps, report)
      : wholeSection(line, gaps, content);
  });
}
