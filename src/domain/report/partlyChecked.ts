import type { ReportBrake } from '../brakes/reportBrakes';
import type { Evidence } from '../findings/finding';
import type { ReportItem } from '../items/reportItem';
import type { Report } from './report';
import type { ReportTire } from '../tires/reportTires';

function someButNotAll(taken: boolean[]): boolean {
  return taken.includes(true) && taken.includes(false);
}

export function isPartlyMeasured(wheel: ReportTire | ReportBrake): boolean {
  return someButNotAll(
    'points' in wheel
      ? wheel.points.map(({ depth }) => depth !== null)
      : [wheel.padPct !== null, wheel.rotor !== null],
  );
}

function isPartlyAnswered({ definition, answer, outcome }: ReportItem): boolean {
  const taken =
    definition.kind === 'fluid'
      ? [answer.level, answer.condition].map((state) => state !== null && state !== 'notChecked')
      : definition.readings.map((_, index) => (answer.figures[index] ?? null) !== null);
  return outcome !== 'na' && someButNotAll(taken);
}

/** What has some of its readings and lacks others, which the coverage alone does not show. */
export function partlyChecked({ sections, tires, brakes }: Report): Evidence[] {
  return [
    ...sections.flatMap(({ items }) => items.filter(isPartlyAnswered)),
    ...[...tires.tires, ...brakes].filter(isPartlyMeasured),
  ];
}
