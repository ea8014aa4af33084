import type { Subject } from '../basics/subject';
import { headline } from '../report/headline';
import { figureFault } from '../topics/items/figureFault';
import { fluidProblem } from '../topics/items/fluids';
import { type GradedReading, isFault } from '../topics/items/grade';
import { worseReading } from '../topics/items/gradeMeasure';
import { pinCause } from '../topics/pins/assessPins';
import type { Format1 } from './formats/format1';

type Stored = Format1['report'];
type GradedItem = Stored['sections'][number]['items'][number] & { readings: GradedReading[] };

function itemHeadline({ title, note, outcome, definition, answer, readings }: GradedItem): string {
  const worst = readings.reduce(worseReading, null);
  const problem =
    worst && isFault(worst.grade)
      ? figureFault(definition, worst, worst).problem
      : fluidProblem(answer);
  const cause = { problem, advisory: outcome === 'advisory', titleMayReassure: true };
  return headline({ title, quickNotes: definition.quickNotes }, cause, note);
}

/** Release 1 titled these findings by their bare labels. Those of wheels and panels said more. */
export function format1Headlines(items: GradedItem[], pins: Stored['pins']): Map<Subject, string> {
  return new Map([
    ...items.map((item) => [item.subject, itemHeadline(item)] as const),
    ...pins.map(
      (pin) => [pin.subject, headline(pin, pinCause({ ...pin, size: null }), pin.note)] as const,
    ),
  ]);
}
