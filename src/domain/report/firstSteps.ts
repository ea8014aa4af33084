import type { Draft } from '../inspection/draft';
import { entryOrBlank } from '../inspection/entries';
import { askedFactsOf } from '../inspection/vehicleFacts';
import { isAssumed } from '../topics/vehicle/knownFacts';
import { photosComeNext } from './photoWalk';
import type { Report } from './report';

/** What Continue leads to before the checklist: the facts, asked once, and then the photos. */
export function firstStep(report: Report, draft: Draft): 'facts' | 'photos' | null {
  const { factsSeen, photosSkipped } = entryOrBlank(draft.entries, 'details');
  const begun = report.coverage.inspected > 0;
  if (!factsSeen && !begun && askedFactsOf(draft).some(isAssumed)) return 'facts';
  return photosComeNext(report, photosSkipped) ? 'photos' : null;
}
