import { type Assessment, type Fault, someButNotAll } from '../../basics/assessment';
import { formatFigure, withUnit } from '../../basics/text/numbers';
import type { TemplateItem } from '../../templates/template';
import { failLimitText, limitText, overshootText, readingsText } from './figureWords';
import { fluidText, gradeFluid, isChecked, isMarkedUnchecked } from './fluids';
import { type Grade, worstReading } from './grade';
import type { ItemEntry, Result } from './itemEntry';

export type Outcome = Result | 'recorded' | 'notInspected';

/** What prints of an item. Nothing that the inspector withdrew is in it. */
export interface ItemResult {
  kind: TemplateItem['kind'];
  outcome: Outcome;
  /** The inspector chose a result other than the one that the figure or fluid gives. */
  inspectorsCall: boolean;
  /** The figures and words together, ready to print. */
  measured: string;
  /** A single figure has one, with no label. On any item but a measure it is optional. */
  readings: { label: string; figure: number | null }[];
  unit: string;
  /** A fluid's state, or the text that was typed. */
  words: string;
  limit: string;
  failLimit: string;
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
}

interface Observation extends Pick<
  ItemResult,
  'measured' | 'readings' | 'unit' | 'words' | 'partlyChecked'
> {
  grade: Grade | null;
  detail: string;
}

function observeMeasure(item: TemplateItem, { figures }: ItemEntry): Observation {
  const worst = worstReading(item, figures);
  const labels = item.readings.length > 0 ? item.readings : [''];
  const readings = labels.map((label, index) => ({ label, figure: figures[index] ?? null }));
  return {
    grade: worst?.grade ?? null,
    detail:
      worst?.grade === 'advisory' || worst?.grade === 'fail' ? overshootText(item, worst) : '',
    measured: readingsText(item, figures),
    readings,
    unit: item.unit,
    words: '',
    partlyChecked: someButNotAll(readings.map(({ figure }) => figure !== null)),
  };
}

function observeInWords({ kind }: TemplateItem, answer: ItemEntry): Observation {
  const fluidGrade = kind === 'fluid' ? gradeFluid(answer) : null;
  const typed = kind === 'text' ? answer.text.trim() : '';
  const words = fluidGrade ? fluidText(answer) : typed;
  const figure = answer.figures[0] ?? null;
  const unit = figure === null ? '' : answer.figureUnit.trim();
  return {
    grade: fluidGrade ?? (typed ? 'recorded' : null),
    detail: fluidGrade ? `${words}.` : '',
    measured: [words, figure !== null && withUnit(formatFigure(figure), unit)]
      .filter(Boolean)
      .join('; '),
    readings: [{ label: '', figure }],
    unit,
    words,
    partlyChecked:
      kind === 'fluid' && someButNotAll([answer.level, answer.condition].map(isChecked)),
  };
}

function faultOf(
  item: TemplateItem,
  answer: ItemEntry,
  outcome: Outcome,
  detail: string,
): Fault | null {
  if (outcome !== 'advisory' && outcome !== 'fail') return null;
  const advisory = outcome === 'advisory';
  const severity = advisory ? 'minor' : (answer.severity ?? item.failSeverity);
  return { severity, advisory, detail, penalties: item.penalty };
}

/** A fluid marked as not checked has been dealt with, even before a better reason is given. */
function skipReasonOf(answer: ItemEntry): string {
  return answer.skipReason.trim() || (isMarkedUnchecked(answer) ? 'Not checked' : '');
}

export function assessItem(
  item: TemplateItem,
  answer: ItemEntry,
  oneOff: boolean,
): Assessment<DraftItemResult> {
  const isMeasure = item.kind === 'measure';
  const { grade, detail, ...observed } = (isMeasure ? observeMeasure : observeInWords)(
    item,
    answer,
  );
  const outcome = answer.result ?? grade ?? 'notInspected';
  const gradesItself = grade !== null && (grade !== 'recorded' || item.kind === 'fluid');
  return {
    subject: `item:${item.id}`,
    title: item.label,
    remarks: answer,
    quickNotes: item.quickNotes,
    fault: faultOf(item, answer, outcome, detail),
    result: {
      ...observed,
      kind: item.kind,
      outcome,
      inspectorsCall: gradesItself && grade !== outcome,
      limit: isMeasure ? limitText(item) : '',
      failLimit: isMeasure ? failLimitText(item) : '',
      partlyChecked: observed.partlyChecked && outcome !== 'na',
      skipReason: outcome === 'notInspected' ? skipReasonOf(answer) : '',
      oneOff,
      definition: item,
      answer,
      grade,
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
