import type { Assessment } from '../basics/assessment';
import { keeper } from '../basics/remembered';
import { penaltiesBy, type Severity } from '../basics/severity';
import { withWaiver } from '../basics/waiver';
import type { JudgedItem } from '../topics/items/assessItem';

/** An item that is a finding, with its section's weight. */
interface Weighed {
  item: Assessment<JudgedItem>;
  weight: number;
}

function cost({ item: { fault, result }, weight }: Weighed, severity = fault?.severity): number {
  return severity ? result.definition.penalty[severity] * weight : 0;
}

const keepCounted = keeper();

function besideTwin(own: Weighed, twin: Weighed): Assessment<JudgedItem> {
  const { item } = own;
  const {
    fault,
    result: { definition },
  } = item;
  if (!fault) return item;
  return keepCounted(item, [own.weight, cost(twin), twin.item.title], () => {
    // Where they cost the same, it is the figure that gives way.
    const isWaived = (severity: Severity): boolean =>
      definition.sameFaultAs ? cost(own, severity) <= cost(twin) : cost(own, severity) < cost(twin);
    const penalties = penaltiesBy((severity) =>
      isWaived(severity) ? 0 : definition.penalty[severity],
    );
    const detail = isWaived(fault.severity)
      ? withWaiver(fault.detail, `this fault already counts under “${twin.item.title}”`)
      : fault.detail;
    return { ...item, fault: { ...fault, detail, penalties } };
  });
}

/**
 * A check by hand and the figure that measures the same thing find one fault. Both stay findings,
 * and only the costlier counts, so that recording the other never raises the score.
 */
export function countTwinsOnce(findings: Weighed[]): Assessment<JudgedItem>[] {
  const twins = new Map<Weighed, Weighed>();
  const figures = findings.filter(({ item }) => item.result.definition.sameFaultAs);
  // Of a check's several figures, the costliest comes last and stays.
  for (const figure of figures.sort((a, b) => cost(a) - cost(b))) {
    const { sameFaultAs } = figure.item.result.definition;
    const check = findings.find(({ item }) => item.result.definition.id === sameFaultAs);
    if (check) twins.set(figure, check).set(check, figure);
  }
  return [...twins].map(([own, twin]) => besideTwin(own, twin));
}
