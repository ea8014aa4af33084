import type { Assessment } from '../basics/assessment';
import { joined } from '../basics/lists';
import { keeper } from '../basics/remembered';
import { outlineOf } from '../templates/outline';
import type { Template } from '../templates/template';
import type { BrakeResult } from '../topics/brakes/assessBrake';
import type { JudgedItem } from '../topics/items/assessItem';
import { countPadsOnce } from './countPadsOnce';
import { countTwinsOnce } from './countTwinsOnce';

type Assessed = Assessment<JudgedItem>;

const keepOverlapping = keeper();
const keepCounted = keeper();

/** The items by section, with less charged for each finding whose fault another counts already. */
export function countedOnce(
  template: Template,
  assessed: Assessed[][],
  corners: Assessment<BrakeResult>[],
): Assessed[][] {
  const { overlapping } = outlineOf(template);
  const findings = joined(
    assessed.map((items, index) =>
      keepOverlapping(items, [template], () =>
        items
          .filter(({ fault, result }) => fault && overlapping.has(result.definition.id))
          .map((item) => ({ item, weight: template.sections[index]!.weight })),
      ),
    ),
  );
  const linings = findings.filter(({ item }) => item.result.definition.padAxles.length > 0);
  const recounted = [
    ...linings.map(({ item }) => countPadsOnce(item, corners)),
    ...countTwinsOnce(findings),
  ];
  if (recounted.length === 0) return assessed;
  // A recounted item shares its result with the one that it replaces.
  const counted = (item: Assessed): Assessed =>
    (item.fault && recounted.find(({ result }) => result === item.result)) ?? item;
  return assessed.map((items) => keepCounted(items, recounted, () => items.map(counted)));
}
