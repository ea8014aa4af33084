import { isOpen } from '../basics/bands';
import { applies, type Cause, causeAgainst, type Facts } from '../basics/facts';
import { keeper, remembered } from '../basics/remembered';
import type { Subject } from '../basics/subject';
import { itemsOf, type Template, type TemplateItem } from '../templates/template';
import type { Draft } from './draft';
import { entriesOfKind, findEntry } from './entries';
import { factsOf } from './vehicleFacts';

/** `kept` does not apply, and is on the list only because it holds the inspector's work. */
export type Standing = 'applies' | 'kept' | 'leftOut';

function comparedWith({ comparison }: TemplateItem): string | null {
  return comparison?.with.kind === 'item' ? comparison.with.itemId : null;
}

const sortedOf = remembered((template: Template) => {
  const items = itemsOf(template);
  const varied = new Set(items.map(({ variantOf }) => variantOf));
  return {
    variants: items.filter(({ id, variantOf }) => variantOf || varied.has(id)),
    compared: items.filter(comparedWith),
    ruledOutBy: remembered((facts: Facts) =>
      items.filter(({ appliesTo }) => !applies(appliesTo, facts)),
    ),
  };
});

function ownStanding({ entries, photos }: Draft, id: string, beingTyped: string[]): Standing {
  const subject = `item:${id}` as const;
  const answer = findEntry(entries, subject);
  if (answer?.broughtBack) return 'applies';
  const work = [
    answer?.result ?? answer?.level ?? answer?.condition,
    answer?.text.trim() || answer?.note.trim(),
    answer?.figures.some((figure) => figure !== null),
    answer?.makersLimits.some((limit) => !isOpen(limit)),
    beingTyped.some((fieldId) => fieldId.startsWith(`${subject}/`)),
    photos.some((photo) => photo.subject === subject && !photo.deleted),
  ];
  return work.some(Boolean) ? 'kept' : 'leftOut';
}

const keepStandings = keeper();

/** Where each of the template's items stands on this draft's list: the same function until one moves. */
export function standingsOf(draft: Draft): (item: TemplateItem) => Standing {
  const { compared, ruledOutBy } = sortedOf(draft.template);
  const beingTyped = entriesOfKind(draft.entries, 'pending').map(([fieldId]) => fieldId);
  const standings = new Map(
    ruledOutBy(factsOf(draft)).map(({ id }) => [id, ownStanding(draft, id, beingTyped)]),
  );
  // A listed measure brings along the figure that it is compared with, and that one its own.
  const listSource = (item: TemplateItem): void => {
    const source = comparedWith(item) ?? '';
    if (standings.get(item.id) === 'leftOut' || standings.get(source) !== 'leftOut') return;
    standings.delete(source);
    compared.filter(({ id }) => id === source).forEach(listSource);
  };
  compared.forEach(listSource);
  const standingOf = ({ id }: TemplateItem): Standing => standings.get(id) ?? 'applies';
  return keepStandings(draft.template, [...standings].flat(), () => standingOf);
}

export interface LeftOut {
  subject: Subject<'item'>;
  title: string;
  cause: Cause;
}

/** What a section leaves out. A check that is asked in other words is not left out. */
export function leftOutNamer(
  draft: Draft,
  standingOf: (item: TemplateItem) => Standing,
): (items: TemplateItem[]) => LeftOut[] {
  const checkOf = ({ id, variantOf }: TemplateItem): string => variantOf ?? id;
  const isListed = (item: TemplateItem): boolean => standingOf(item) !== 'leftOut';
  const asked = new Set(sortedOf(draft.template).variants.filter(isListed).map(checkOf));
  return (items) => {
    // An emptied section can only be reached through what it leaves out.
    const emptied = !items.some(isListed);
    return items.flatMap((item) => {
      if (isListed(item) || (!emptied && asked.has(checkOf(item)))) return [];
      const cause = causeAgainst(item.appliesTo, factsOf(draft));
      return cause ? { subject: `item:${item.id}` as const, title: item.label, cause } : [];
    });
  };
}
