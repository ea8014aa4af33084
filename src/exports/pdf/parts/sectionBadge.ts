import { isClear } from '../../../domain/report/frontPage';
import type { Report } from '../../../domain/report/report';
import type { ScoreLine } from '../../../domain/report/scoreSheet';
import { scanShowsTrouble } from '../../../domain/report/unrated';
import { t } from '../../../i18n';
import type { Html } from '../html';
import { badge, outcomeBadge } from './badges';

/** How a section stands, on its tile and at its heading. */
export function sectionBadge(line: ScoreLine, report: Report): Html {
  const { worst, findingCount, inspected, total } = line;
  if (worst) return badge(worst, t('findings.count', { count: findingCount }));
  if (inspected === 0) return outcomeBadge(total > 0 ? 'notInspected' : 'na');
  if (inspected < total) return badge('notInspected', t('front.glance.seen', { inspected, total }));
  if (!isClear(report, line)) return badge('na', t('front.glance.noPoints'));
  // A code can point to a fault in any section, so beside one no section is called clear.
  return badge('pass', t(scanShowsTrouble(report) ? 'front.glance.passed' : 'front.glance.clear'));
}
