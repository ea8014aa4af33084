import { keeper } from '../basics/remembered';
import { type Draft, limitsOf, vehicleOf } from '../inspection/draft';
import { shownDrawings } from '../inspection/draftDrawings';
import { entryOrBlank, findEntry } from '../inspection/entries';
import { printedFactsOf } from '../inspection/vehicleFacts';
import { businessOf } from '../settings/business';
import type { Settings } from '../settings/settings';
import { reportRecalls } from '../topics/recalls/reportRecalls';
import type { Report } from './report';

type Particulars = Pick<
  Report,
  'inspectionId' | 'createdAt' | 'templateName' | 'vehicleClass' | 'limits' | 'drawings'
> &
  Pick<Report, 'inspector' | 'business' | 'vehicle' | 'facts' | 'recalls' | 'signoff'>;

function gather(draft: Draft, settings: Settings): Particulars {
  const { template, entries } = draft;
  const correction = findEntry(entries, 'correction');
  const { name, credentials } = correction?.inspector ?? {
    name: settings.inspectorName,
    credentials: settings.inspectorCredentials,
  };
  return {
    inspectionId: draft.id,
    createdAt: draft.createdAt,
    templateName: template.name,
    vehicleClass: template.vehicleClass,
    limits: limitsOf(draft, settings),
    drawings: shownDrawings(draft),
    inspector: { name: name.trim(), credentials: credentials.trim() },
    business: correction?.business ?? businessOf(settings),
    vehicle: vehicleOf(draft),
    facts: printedFactsOf(draft),
    recalls: reportRecalls(entryOrBlank(entries, 'recalls')),
    signoff: entryOrBlank(entries, 'signoff'),
  };
}

const keepParticulars = keeper();

/** Who inspected what, when and by which limits: the part of a Report that no finding changes. */
export function particularsOf(draft: Draft, settings: Settings): Particulars {
  return keepParticulars(draft, [settings], () => gather(draft, settings));
}
