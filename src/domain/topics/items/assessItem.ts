import { type Assessment, type Fault, someButNotAll } from '../../basics/assessment';
import { OPEN_BAND } from '../../basics/bands';
import type { Penalties } from '../../basics/severity';
import { formatFigure, withUnit } from '../../basics/text/numbers';
import type { TemplateItem } from '../../templates/template';
import { figureFault } from './figureFault';
import {
  asFineAs,
  byReading,
  failLimitText,
  labelled,
  limitText,
  rangeText,
  readingsText,
} from './figureWords';
import { fluidProblem, fluidText, gradeFluid, isChecked, isMarkedUnchecked } from './fluids';
import {
  type Bands,
  type Grade,
  type GradedReading,
  isFault,
  isVerdict,
  NO_BANDS,
  passingBand,
} from './grade';
import { fixedBands, gradeMeasure, makersLimitFor } from './gradeMeasure';
import type { ItemEntry, Result } from './itemEntry';
import type { Obstacle, OtherFigures } from './otherFigures';

export type Outcome = Result | Grade | 'notInspected';

export const OUTCOME_NAMES: Record<Outcome, string> = {
  pass: 'Pass',
  advisory: 'Advisory',
  fail: 'Fail',
  na: 'N/A',
  recorded: 'Recorded',
  reference: 'For reference',
  ungraded: 'Not graded',
  notInspected: 'Not inspected',
};

/** What prints of an item. Nothing that the inspector withdrew is in it. */
export interface ItemResult {
  kind: TemplateItem['kind'];
  outcome: Outcome;
  /** The inspector chose a result other than the one that the figure or fluid gives. */
  inspectorsCall: boolean;
  /** The figures and words together, ready to print. */
  measured: string;
  /** A single figure has one, with no label. On any item but a measure it is optional. */
  readings: GradedReading[];
  /** That of the reading which decides: "Left rear: 63% of the 65 psi placard". */
  working: string;
  /** It is compared with the odometer, so a finding on it puts the mileage in doubt. */
  checksOdometer: boolean;
  /** Why its rule could not be applied: "Needs the placard pressure". */
  whyUngraded: string;
  unit: string;
  decimals: number;
  /** A fluid's state, or the text that was typed. */
  words: string;
  limit: string;
  failLimit: string;
  /** As typed by the inspector. Empty if it was not, and null if the item takes none. */
  makersLimit: string | null;
  /** The labels of readings that this vehicle has no part for. */
  absentReadings: string[];
  /** Some of its readings were taken and others not. */
  partlyChecked: boolean;
  /** Empty unless it was not inspected. */
  skipReason: string;
  oneOff: boolean;
}

/** A draft's item also carries what its controls edit. */
export interface DraftItemResult extends ItemResult {
  definition: TemplateItem;
  answer: ItemEntry;
  /** What its figures or fluid state give by themselves. */
  grade: Grade | null;
  /** What it was judged by, so that the pad can judge a figure that is not saved yet. */
  others: OtherFigures;
  needs: Obstacle['needs'];
  /** The vehicle's facts rule it out, and it is listed only for the work that it holds. */
  ruledOut?: boolean;
  /** What each severity would cost, less anything that another finding already counts. */
  penalties: Penalties;
}

/** What the figures or words say, before the inspector's own call. */
type Observation = Omit<
  DraftItemResult,
  | 'kind'
  | 'outcome'
  | 'inspectorsCall'
  | 'skipReason'
  | 'oneOff'
  | 'definition'
  | 'answer'
  | 'others'
  | 'penalties'
> & { shown: Shown };

/** What is wrong with a figure or a fluid. */
type Shown = Pick<Fault, 'detail' | 'problem'>;

function shownByFigure(item: TemplateItem, worst: GradedReading | null, fixed: Bands): Shown {
  return worst && isFault(worst.grade) ? figureFault(item, worst, fixed) : { detail: '' };
}

/** The blank readings of axles with drums. An item that is on the list keeps something to type in. */
function absentReadingsOf(
  item: TemplateItem,
  readings: GradedReading[],
  { drumAxles = [] }: OtherFigures,
): string[] {
  const ofDrums = [...item.padAxles, ...item.rotorAxles].filter(({ axle }) =>
    drumAxles.includes(axle),
  );
  const absent = readings.filter(
    ({ label, figure }) => figure === null && ofDrums.some(({ reading }) => reading === label),
  );
  return absent.length < readings.length ? absent.map(({ label }) => label) : [];
}

export function presentReadings({
  readings,
  absentReadings,
}: Pick<ItemResult, 'readings' | 'absentReadings'>): GradedReading[] {
  return readings.filter(({ label }) => !absentReadings.includes(label));
}

function observeMeasure(item: TemplateItem, answer: ItemEntry, others: OtherFigures): Observation {
  const { readings, worst, obstacle } = gradeMeasure(item, answer, others);
  const unmet = answer.result === 'na' ? null : obstacle;
  const format = asFineAs(item, answer.figures);
  const absentReadings = absentReadingsOf(item, readings, others);
  const present = presentReadings({ readings, absentReadings });
  return {
    grade: worst?.grade ?? null,
    shown: shownByFigure(
      item,
      worst,
      fixedBands(item, answer, worst ? readings.indexOf(worst) : 0),
    ),
    measured: readingsText(item, answer.figures, absentReadings),
    readings,
    absentReadings,
    working: worst ? labelled(worst, worst.working) : '',
    checksOdometer: item.comparison?.with.kind === 'odometer',
    whyUngraded: unmet?.reason ?? '',
    needs: unmet?.needs,
    unit: item.unit,
    decimals: item.decimals,
    words: '',
    limit: byReading(readings, (bands) => limitText(format, passingBand(bands))),
    failLimit: byReading(readings, (bands) => failLimitText(format, bands)),
    makersLimit:
      item.makersRule &&
      byReading(readings, (_, index) => rangeText(item, makersLimitFor(item, answer, index))),
    partlyChecked: someButNotAll(present.map(({ figure }) => figure !== null)),
  };
}

function observeInWords({ kind }: TemplateItem, answer: ItemEntry): Observation {
  const fluidGrade = kind === 'fluid' ? gradeFluid(answer) : null;
  const typed = kind === 'text' ? answer.text.trim() : '';
  const words = fluidGrade ? fluidText(answer) : typed;
  const figure = answer.figures[0] ?? null;
  const unit = figure === null ? '' : answer.figureUnit.trim();
  return {
    absentReadings: [],
    working: '',
    checksOdometer: false,
    whyUngraded: '',
    needs: undefined,
    limit: '',
    failLimit: '',
    makersLimit: null,
    grade: fluidGrade ?? (typed ? 'recorded' : null),
    shown: fluidGrade ? { detail: `${words}.`, problem: fluidProblem(answer) } : { detail: '' },
    measured: [words, figure !== null && withUnit(formatFigure(figure), unit)]
      .filter(Boolean)
      .join('; '),
    readings: [
      {
        label: '',
        figure,
        grade: null,
        working: '',
        base: null,
        makersLimit: OPEN_BAND,
        ...NO_BANDS,
      },
    ],
    unit,
    decimals: 0,
    words,
    partlyChecked:
      kind === 'fluid' && someButNotAll([answer.level, answer.condition].map(isChecked)),
  };
}

function faultOf(
  item: TemplateItem,
  answer: ItemEntry,
  outcome: Outcome,
  shown: Shown,
): Fault | null {
  if (!isFault(outcome)) return null;
  const advisory = outcome === 'advisory';
  const severity = advisory ? 'minor' : (answer.severity ?? item.failSeverity);
  return {
    ...shown,
    severity,
    advisory,
    penalties: item.penalty,
    titleMayReassure: !item.namesThing,
  };
}

/** A fluid marked as not checked has been dealt with, even before a better reason is given. */
function skipReasonOf(answer: ItemEntry): string {
  return answer.skipReason.trim() || (isMarkedUnchecked(answer) ? 'Not checked' : '');
}

export function assessItem(
  item: TemplateItem,
  answer: ItemEntry,
  others: OtherFigures,
  oneOff = false,
): Assessment<DraftItemResult> {
  const observe = item.kind === 'measure' ? observeMeasure : observeInWords;
  const observed = observe(item, answer, others);
  const { grade, shown } = observed;
  const outcome = answer.result ?? grade ?? 'notInspected';
  const gradesItself = item.kind === 'fluid' ? grade !== null : isVerdict(grade);
  return {
    subject: `item:${item.id}`,
    title: item.label,
    remarks: answer,
    quickNotes: item.quickNotes,
    fault: faultOf(item, answer, outcome, shown),
    // Spelled out: with no JIT, a spread here takes longer than all the grading.
    result: {
      measured: observed.measured,
      readings: observed.readings,
      absentReadings: observed.absentReadings,
      working: observed.working,
      checksOdometer: observed.checksOdometer,
      whyUngraded: observed.whyUngraded,
      needs: observed.needs,
      unit: observed.unit,
      decimals: observed.decimals,
      words: observed.words,
      limit: observed.limit,
      failLimit: observed.failLimit,
      makersLimit: observed.makersLimit,
      kind: item.kind,
      outcome,
      inspectorsCall: gradesItself && grade !== outcome,
      partlyChecked: observed.partlyChecked && outcome !== 'na',
      skipReason: outcome === 'notInspected' ? skipReasonOf(answer) : '',
      oneOff,
      definition: item,
      answer,
      grade,
      others,
      penalties: item.penalty,
    },
  };
}

export function isUnanswered(item: ItemResult): boolean {
  return item.outcome === 'notInspected';
}

/** Unanswered, with no reason given for it. */
export function isWaiting(item: ItemResult): boolean {
  return isUnanswered(item) && item.skipReason === '';
}
