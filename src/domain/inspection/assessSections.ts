import type { Assessment, Coverage } from '../basics/assessment';
import { joined, renewed } from '../basics/lists';
import { keeper, remembered } from '../basics/remembered';
import type { Template, TemplateItem } from '../templates/template';
import type { BrakeResult } from '../topics/brakes/assessBrake';
import { assessItem, type JudgedItem } from '../topics/items/assessItem';
import { NO_OTHER_FIGURES } from '../topics/items/otherFigures';
import { assessItems } from './assessItems';
import { countPadsOnce } from './countPadsOnce';
import { countTwinsOnce } from './countTwinsOnce';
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

const faultedAmong = remembered((items: Assessed[]) => items.filter(({ fault }) => fault));

/** A recounted item shares its result with the one that it replaces. */
function withRecounted(items: Assessed[], recounted: Assessed[]): Assessed[] {
  const counted = [...items];
  for (const item of faultedAmong(items)) {
    const again = recounted.find(({ result }) => result === item.result);
    if (again) counted[items.indexOf(item)] = again;
  }
  return counted;
}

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

/** The findings that may cost less, because another counts the same fault. */
function countedOnce(
  { sections }: Template,
  assessed: Assessed[][],
  corners: Assessment<BrakeResult>[],
): Assessed[] {
  const findings = joined(
    sections.map(({ weight }, index) =>
      faultedAmong(assessed[index] ?? []).map((item) => ({ item, weight })),
    ),
  );
  const linings = findings.filter(({ item }) => item.result.definition.padAxles.length > 0);
  return [...linings.map(({ item }) => countPadsOnce(item, corners)), ...countTwinsOnce(findings)];
}

const keepSection = keeper();

/** A section stays the same object until something that bears on it changes. */
export function assessSections(
  draft: Draft,
  corners: Assessment<BrakeResult>[],
): AssessedSection[] {
  const { template, entries } = draft;
  const assessed = assessItems(draft);
  const recounted = countedOnce(template, assessed, corners);
  const listing = listingOf(draft);
  const added = entriesOfKind(entries, 'added')
    .map(([, oneOff]) => oneOff)
    .sort((a, b) => a.item.order - b.item.order);

  return template.sections.map((section, index) => {
    const items = assessed[index] ?? [];
    const oneOffs = added
      .filter(({ sectionId }) => sectionId === section.id)
      .map(({ item }) => assessOneOff(item, entries));

    const inputs = [items, listing, ...recounted, ...oneOffs];
    return keepSection<AssessedSection>(section, inputs, (outdated) => {
      const subjects = listed(withRecounted(items, recounted), listing).concat(oneOffs);
      return {
        under: { sectionId: section.id },
        subjects: renewed(outdated?.subjects, subjects),
        coverage: itemCoverage(subjects),
        leftOut: listing.leftOut[index] ?? [],
      };
    });
  });
}
