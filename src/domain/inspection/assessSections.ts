import type { Assessment, Coverage } from '../basics/assessment';
import { renewed } from '../basics/lists';
import { keeper, remembered } from '../basics/remembered';
import type { TemplateItem } from '../templates/template';
import type { BrakeResult } from '../topics/brakes/assessBrake';
import { assessItem, type JudgedItem } from '../topics/items/assessItem';
import { NO_OTHER_FIGURES } from '../topics/items/otherFigures';
import { assessItems } from './assessItems';
import { countedOnce } from './countedOnce';
import type { Draft } from './draft';
import { type Entries, entriesOfKind, entryOrBlank } from './entries';
import { type LeftOut, type Listing, listingOf } from './listedItems';

type Assessed = Assessment<JudgedItem>;

interface AssessedSection {
  under: { sectionId: string };
  subjects: Assessed[];
  coverage: Coverage;
  leftOut: LeftOut[];
}

function marked(assessed: Assessed, mark: JudgedItem['particulars']): Assessed {
  const { result } = assessed;
  return { ...assessed, result: { ...result, particulars: { ...result.particulars, ...mark } } };
}

const asRuledOut = remembered((assessed: Assessed) => marked(assessed, { ruledOut: true }));

function listed(items: Assessed[], { standings }: Listing): Assessed[] {
  if (standings.size === 0) return items;
  return items
    .filter(({ result }) => standings.get(result.definition.id) !== 'leftOut')
    .map((item) => (standings.get(item.result.definition.id) === 'kept' ? asRuledOut(item) : item));
}

const keepOneOff = keeper();

function assessOneOff(item: TemplateItem, entries: Entries): Assessed {
  const subject = `item:${item.id}` as const;
  const answer = entryOrBlank(entries, subject);
  return keepOneOff(item, [answer], () =>
    marked(assessItem(subject, item, answer, NO_OTHER_FIGURES), { oneOff: true }),
  );
}

function itemCoverage(subjects: Assessed[]): Coverage {
  let total = subjects.length;
  let unanswered = 0;
  subjects.forEach(({ result: { outcome } }) => {
    if (outcome === 'na') total -= 1;
    else if (outcome === 'notInspected') unanswered += 1;
  });
  return { inspected: total - unanswered, total };
}

const keepSection = keeper();

/** A section stays the same object until something that bears on it changes. */
export function assessSections(
  draft: Draft,
  corners: Assessment<BrakeResult>[],
): AssessedSection[] {
  const { template, entries } = draft;
  const assessed = countedOnce(template, assessItems(draft), corners);
  const listing = listingOf(draft);
  const added = entriesOfKind(entries, 'added')
    .map(([, oneOff]) => oneOff)
    .sort((a, b) => a.item.order - b.item.order);

  return template.sections.map((section, index) => {
    const items = assessed[index] ?? [];
    const oneOffs = added
      .filter(({ sectionId }) => sectionId === section.id)
      .map(({ item }) => assessOneOff(item, entries));

    const inputs = [items, listing, ...oneOffs];
    return keepSection<AssessedSection>(section, inputs, (outdated) => {
      const subjects = listed(items, listing).concat(oneOffs);
      return {
        under: { sectionId: section.id },
        subjects: renewed(outdated?.subjects, subjects),
        coverage: itemCoverage(subjects),
        leftOut: listing.leftOut[index] ?? [],
      };
    });
  });
}
