import { type Fault, someButNotAll } from '../../basics/assessment';
import { OPEN_BAND } from '../../basics/bands';
import type { TemplateItem } from '../../templates/template';
import { figureFault } from './figureFault';
import { byReading, labelled, rangeText } from './figureWords';
import { fluidProblem, fluidText, gradeFluid, isChecked } from './fluids';
import { type Grade, type GradedReading, isFault, isVerdict, NO_BANDS } from './grade';
import { fixedBands, gradeMeasure } from './gradeMeasure';
import type { ItemEntry } from './itemEntry';
import type { Obstacle, OtherFigures } from './otherFigures';

/** An item's figures or words, with the limits that they were held to. */
export interface Observed {
  /** The inspector chose a result other than the one that the figure or fluid gives. */
  inspectorsCall: boolean;
  /** A single figure has one, with no label. On any item but a measure it is optional. */
  readings: GradedReading[];
  /** That of the reading which decides: "Left rear: 63% of the 65 psi placard". */
  working: string;
  /** It is compared with the odometer, so a finding on it puts the mileage in doubt. */
  checksOdometer: boolean;
  /** Why its rule could not be applied: "Needs the placard pressure". */
  whyUngraded: string;
  needs?: Obstacle['needs'];
  unit: string;
  decimals: number;
  /** A fluid's state, or the text that was typed. */
  words: string;
  /** As typed by the inspector. Empty if it was not, and null if the item takes none. */
  makersLimit: string | null;
  /** The labels of readings that this vehicle has no part for. */
  absentReadings: string[];
  /** Some of its readings were taken and others not. */
  partlyChecked: boolean;
}

/** What the figures or words say, before the inspector's own call. */
export interface Observation {
  grade: Grade | null;
  /** What is wrong with a figure or a fluid. */
  shown?: Pick<Fault, 'detail' | 'problem'> | null;
  observed: Partial<Observed>;
}

/** The blank readings of axles with drums. An item that is on the list keeps something to type in. */
function absentReadingsOf(
  item: TemplateItem,
  readings: GradedReading[],
  { drumAxles }: OtherFigures,
): string[] {
  if (!drumAxles?.length) return [];
  const ofDrums = [...item.padAxles, ...item.rotorAxles].filter(({ axle }) =>
    drumAxles.includes(axle),
  );
  const absent = readings.filter(
    ({ label, figure }) => figure === null && ofDrums.some(({ reading }) => reading === label),
  );
  return absent.length < readings.length ? absent.map(({ label }) => label) : [];
}

function isPartlyTaken(readings: GradedReading[], absent: string[]): boolean {
  const taken = readings.filter(({ figure }) => figure !== null).length;
  return taken > 0 && taken + absent.length < readings.length;
}

function overrules({ result }: ItemEntry, grade: Grade): boolean {
  return result !== null && result !== grade;
}

function observeMeasure(item: TemplateItem, answer: ItemEntry, others: OtherFigures): Observation {
  const { readings, worst, obstacle } = gradeMeasure(item, answer, others);
  const grade = worst?.grade ?? null;
  const applies = answer.result !== 'na';
  const unmet = applies ? obstacle : null;
  const absentReadings = absentReadingsOf(item, readings, others);
  const observed = {
    inspectorsCall: isVerdict(grade) && overrules(answer, grade),
    readings,
    absentReadings,
    working: worst ? labelled(worst, worst.working) : '',
    checksOdometer: item.comparison?.with.kind === 'odometer',
    whyUngraded: unmet?.reason ?? '',
    needs: unmet?.needs,
    unit: item.unit,
    decimals: item.decimals,
    makersLimit:
      item.makersRule && byReading(readings, ({ makersLimit }) => rangeText(item, makersLimit)),
    partlyChecked: applies && readings.length > 1 && isPartlyTaken(readings, absentReadings),
  };
  const shown =
    worst && isFault(grade)
      ? figureFault(item, worst, fixedBands(item, answer, readings.indexOf(worst)), answer.figures)
      : null;
  return { grade, shown, observed };
}

/** That of any item but a measure. */
export function optionalReading(figure: number | null): GradedReading {
  return {
    label: '',
    figure,
    grade: null,
    working: '',
    base: null,
    makersLimit: OPEN_BAND,
    ...NO_BANDS,
  };
}

function observeFluid(answer: ItemEntry): Observation | null {
  const grade = gradeFluid(answer);
  if (!grade) return null;
  const words = fluidText(answer);
  const observed = {
    words,
    inspectorsCall: overrules(answer, grade),
    partlyChecked:
      answer.result !== 'na' && someButNotAll([answer.level, answer.condition].map(isChecked)),
  };
  return { grade, shown: { detail: `${words}.`, problem: fluidProblem(answer) }, observed };
}

function observeText({ text }: ItemEntry): Observation | null {
  const words = text.trim();
  return words ? { grade: 'recorded', observed: { words } } : null;
}

function withFigure(inWords: Observation | null, figure: number, unit: string): Observation {
  const observed = { ...inWords?.observed, unit, readings: [optionalReading(figure)] };
  return { grade: null, ...inWords, observed };
}

/** Null where there is no figure and no word, as on most checks. */
export function observeItem(
  item: TemplateItem,
  answer: ItemEntry,
  others: OtherFigures,
): Observation | null {
  const { kind } = item;
  if (kind === 'measure') return observeMeasure(item, answer, others);
  const inWords = kind === 'check' ? null : (kind === 'fluid' ? observeFluid : observeText)(answer);
  const figure = answer.figures[0] ?? null;
  return figure === null ? inWords : withFigure(inWords, figure, answer.figureUnit.trim());
}
