import { type Assessment, type Coverage, coverageOf } from '../basics/assessment';
import { keeper, remembered } from '../basics/remembered';
import type { Template } from '../templates/template';
import type { BrakeResult } from '../topics/brakes/assessBrake';
import { assessItem, type DraftItemResult, isUnanswered } from '../topics/items/assessItem';
import { NO_OTHER_FIGURES } from '../topics/items/otherFigures';
import { answerAssessor } from './assessItems';
import { countPadsOnce } from './countPadsOnce';
import type { Draft } from './draft';
import { entriesOfKind, entryOrBlank, findEntry } from './entries';
import { type LeftOut, leftOutNamer, standingsOf } from './listedItems';
import { factsOf } from './vehicleFacts';

interface AssessedSection {
  under: { sectionId: string };
  subjects: Assessment<DraftItemResult>[];
  coverage: Coverage;
  leftOut: LeftOut[];
}

const asRuledOut = remembered((assessed: Assessment<DraftItemResult>) => ({
  ...assessed,
  result: { ...assessed.result, ruledOut: true },
}));

const readBy = remembered(({ items }: Template['sections'][number]) => ({
  keys: items.map(({ id }) => `item:${id}` as const),
  brakes: items.some(({ padAxles }) => padAxles.length > 0),
}));

const keepSection = keeper();

/** A section stays the same object until something that bears on it changes. */
export function assessSections(
  draft: Draft,
  corners: Assessment<BrakeResult>[],
): AssessedSection[] {
  const { template, entries } = draft;
  const assess = answerAssessor(draft);
  const standingOf = standingsOf(draft);
  const leftOutOf = leftOutNamer(draft, standingOf);
  const brakes = corners.map(({ result }) => result);
  const added = entriesOfKind(entries, 'added')
    .map(([, oneOff]) => oneOff)
    .sort((a, b) => a.item.order - b.item.order);
  const blank = entryOrBlank({}, 'item:');

  return template.sections.map((section) => {
    const read = readBy(section);
    const answers = read.keys.map((key) => findEntry(entries, key));
    const oneOffs = added
      .filter(({ sectionId }) => sectionId === section.id)
      .map(({ item }) => [item, entryOrBlank(entries, `item:${item.id}`)] as const);
    const rules = [assess, standingOf, factsOf(draft), read.brakes && corners];

    return keepSection(section, [...rules, ...answers, ...oneOffs.flat()], () => {
      const subjects: Assessment<DraftItemResult>[] = [];
      section.items.forEach((item, index) => {
        const standing = standingOf(item);
        if (standing === 'leftOut') return;
        const assessed = countPadsOnce(assess(item, answers[index] ?? blank), brakes);
        subjects.push(standing === 'kept' ? asRuledOut(assessed) : assessed);
      });
      for (const [item, answer] of oneOffs)
        subjects.push(assessItem(item, answer, NO_OTHER_FIGURES, true));
      const counted = subjects.filter(({ result }) => result.outcome !== 'na');
      return {
        under: { sectionId: section.id },
        subjects,
        coverage: coverageOf(counted.map(({ result }) => !isUnanswered(result))),
        leftOut: leftOutOf(section.items),
      };
    });
  });
}
