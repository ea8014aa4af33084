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

function marked(assessed: Assessed, mark: Partial<JudgedItem>): Assessed {
  return { ...assessed, result: { ...assessed.result, ...mark } };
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
  const coverage = { inspected: 0, total: 0 };
  subjects.forEach(({ result: { outcome } }) => {
    if (outcome === 'na') return;
    coverage.total += 1;
    if (outcome !== 'notInspected') coverage.inspected += 1;
  });
  return coverage;
}

const faultedAmong = remembered((items: Assessed[]) => items.filter(({ fault }) => fault));

/** The findings that may cost less, because another counts the same fault. By their definitions. */
function countedOnce(
  { sections }: Template,
  assessed: Assessed[][],
  corners: Assessment<BrakeResult>[],
): Map<TemplateItem, Assessed> {
  const findings = joined(
    sections.map(({ weight }, index) =>
      faultedAmong(assessed[index] ?? []).map((item) => ({ item, weight })),
    ),
  );
  const linings = findings.filter(({ item }) => item.result.definition.padAxles.length > 0);
  const counted = [
    ...linings.map(({ item }) => countPadsOnce(item, corners)),
    ...countTwinsOnce(findings),
  ];
  return new Map(counted.map((item) => [item.result.definition, item]));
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

    const inputs = [items, listing, ...recounted.values(), ...oneOffs];
    return keepSection<AssessedSection>(section, inputs, (outdated) => {
      const counted = items.map(
        (item) => (item.fault && recounted.get(item.result.definition)) ?? item,
      );
      const subjects = listed(counted, listing).concat(oneOffs);
      return {
        under: { sectionId: section.id },
        subjects: renewed(outdated?.subjects, subjects),
        coverage: itemCoverage(subjects),
        leftOut: listing.leftOut[index] ?? [],
      };
    });
  });
}
