import { isOpen } from '../basics/bands';
import { applies, type Cause, causeAgainst, type Facts } from '../basics/facts';
import { keeper, remembered } from '../basics/remembered';
import type { Subject } from '../basics/subject';
import { outlineOf } from '../templates/outline';
import { itemsOf, type Template, type TemplateItem } from '../templates/template';
import { type Draft, withoutAnswers } from './draft';
import { entriesOfKind, findEntry } from './entries';
import { factsOf } from './vehicleFacts';

/** `kept` does not apply, and is on the list only because it holds the inspector's work. */
type Standing = 'applies' | 'kept' | 'leftOut';

function comparedWith({ comparison }: TemplateItem): string | null {
  return comparison?.with.kind === 'item' ? comparison.with.itemId : null;
}

const sortedOf = remembered((template: Template) => {
  const { measures, conditional } = outlineOf(template);
  return {
    compared: measures.filter(comparedWith),
    ruledOutBy: remembered((facts: Facts) =>
      conditional.filter(({ appliesTo }) => !applies(appliesTo, facts)),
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

/** By item id. An item that is not among them applies. */
type Standings = Map<string, Standing>;

function standingsOf(draft: Draft, facts: Facts): Standings {
  const { compared, ruledOutBy } = sortedOf(draft.template);
  const beingTyped = entriesOfKind(draft.entries, 'pending').map(([fieldId]) => fieldId);
  const standings = new Map(
    ruledOutBy(facts).map(({ id }) => [id, ownStanding(draft, id, beingTyped)]),
  );
  // A listed measure brings along the figure that it is compared with, and that one its own.
  const listSource = (item: TemplateItem): void => {
    const source = comparedWith(item) ?? '';
    if (standings.get(item.id) === 'leftOut' || standings.get(source) !== 'leftOut') return;
    standings.delete(source);
    compared.filter(({ id }) => id === source).forEach(listSource);
  };
  compared.forEach(listSource);
  return standings;
}

export interface LeftOut {
  subject: Subject<'item'>;
  title: string;
  cause: Cause;
}

/** What each section leaves out. A check that is asked in other words is not left out. */
function leftOutBySection(template: Template, facts: Facts, standings: Standings): LeftOut[][] {
  if (standings.size === 0) return [];
  const checkOf = ({ id, variantOf }: TemplateItem): string => variantOf ?? id;
  const isLeftOut = ({ id }: TemplateItem): boolean => standings.get(id) === 'leftOut';
  const unlisted = template.sections.map(({ items }) => items.filter(isLeftOut));
  const dropped = new Set(unlisted.flat().map(checkOf));
  const asked = itemsOf(template)
    .filter((item) => dropped.has(checkOf(item)) && !isLeftOut(item))
    .map(checkOf);
  return unlisted.map((items, index) => {
    // An emptied section can only be reached through what it leaves out.
    const emptied = items.length === template.sections[index]?.items.length;
    return items.flatMap((item) => {
      if (!emptied && asked.includes(checkOf(item))) return [];
      const cause = causeAgainst(item.appliesTo, facts);
      return cause ? { subject: `item:${item.id}` as const, title: item.label, cause } : [];
    });
  });
}

export interface Listing {
  standings: Standings;
  /** By section. */
  leftOut: LeftOut[][];
}

const keepListing = keeper();

/** Where the template's items stand on this draft's list: the same object until one moves. */
export function listingOf(draft: Draft): Listing {
  const { template } = draft;
  const facts = factsOf(withoutAnswers(draft));
  const standings = standingsOf(draft, facts);
  return keepListing(template, [facts, ...standings.keys(), ...standings.values()], () => ({
    standings,
    leftOut: leftOutBySection(template, facts, standings),
  }));
}
