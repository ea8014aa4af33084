import { z } from 'zod';
import { failLimitText, limitText, overshootText, readingsText } from '../figures/describe';
import { type Grade, worstReading } from '../figures/grade';
import { evidenceSchema, type Fault } from '../findings/finding';
import { type Entries, entryOrBlank } from '../inspection/entries';
import type { ItemSubject } from '../inspection/subject';
import type { Ledger, ScoreLine } from '../report/ledger';
import { type TemplateItem, templateItemSchema } from '../templates/template';
import { formatNumber, withUnit } from '../text/numbers';
import { fluidText, gradeFluid } from './fluids';
import { type ItemEntry, itemEntrySchema, RESULTS } from './itemEntry';

const outcomeSchema = z.enum([...RESULTS, 'recorded', 'notInspected']);
export type Outcome = z.infer<typeof outcomeSchema>;

export const reportItemSchema = evidenceSchema.extend({
  definition: templateItemSchema,
  answer: itemEntrySchema,
  outcome: outcomeSchema,
  /** The inspector chose a result other than the one that the figure or fluid gives. */
  inspectorsCall: z.boolean(),
  /** The figures, fluid state or text, ready to print. */
  measured: z.string(),
  limit: z.string(),
  failLimit: z.string(),
  oneOff: z.boolean(),
});
export type ReportItem = z.infer<typeof reportItemSchema>;

interface Observation {
  grade: Grade | null;
  measured: string;
  detail: string;
}

const NOTHING_OBSERVED: Observation = { grade: null, measured: '', detail: '' };

function observeMeasure(item: TemplateItem, { figures }: ItemEntry): Observation {
  const worst = worstReading(item, figures);
  if (!worst) return NOTHING_OBSERVED;
  const measured = readingsText(item, figures);
  const outside = worst.grade === 'advisory' || worst.grade === 'fail';
  return { grade: worst.grade, measured, detail: outside ? overshootText(item, worst) : '' };
}

function observeInWords({ kind }: TemplateItem, answer: ItemEntry): Observation {
  const grade = kind === 'fluid' ? gradeFluid(answer) : null;
  if (grade) return { grade, measured: fluidText(answer), detail: `${fluidText(answer)}.` };
  const text = kind === 'text' ? answer.text.trim() : '';
  return text ? { grade: 'recorded', measured: text, detail: '' } : NOTHING_OBSERVED;
}

function observe(item: TemplateItem, answer: ItemEntry): Observation {
  if (item.kind === 'measure') return observeMeasure(item, answer);
  const observed = item.kind === 'check' ? NOTHING_OBSERVED : observeInWords(item, answer);
  const optional = answer.figures[0] ?? null;
  if (optional === null) return observed;
  const figure = withUnit(formatNumber(optional), answer.figureUnit.trim());
  return { ...observed, measured: observed.measured ? `${observed.measured}; ${figure}` : figure };
}

function faultOf({ definition: item, answer, outcome }: ReportItem, detail: string): Fault {
  const advisory = outcome === 'advisory';
  const severity = advisory ? 'minor' : (answer.severity ?? item.failSeverity);
  return { severity, advisory, detail, penalties: item.penalty };
}

/** What the Report says of an item whatever its answer. */
export interface PreparedItem extends Pick<ReportItem, 'limit' | 'failLimit'> {
  item: TemplateItem;
  key: ItemSubject;
}

export function prepareItem(item: TemplateItem): PreparedItem {
  const isMeasure = item.kind === 'measure';
  return {
    item,
    key: `item:${item.id}`,
    limit: isMeasure ? limitText(item) : '',
    failLimit: isMeasure ? failLimitText(item) : '',
  };
}

export function reportItem(
  { item, key, limit, failLimit }: PreparedItem,
  entries: Entries,
  ledger: Ledger,
  line: ScoreLine,
  oneOff: boolean,
): ReportItem {
  const answer = entryOrBlank(entries, key);
  const { grade, measured, detail } = observe(item, answer);
  const outcome = answer.result ?? grade ?? 'notInspected';
  if (outcome !== 'na') ledger.cover(line, outcome !== 'notInspected');

  const gradesItself = grade !== null && (grade !== 'recorded' || item.kind === 'fluid');
  // Spelled out because a spread here doubles the Report's time on an engine with no JIT.
  const reported: ReportItem = {
    subject: key,
    title: item.label,
    sectionTitle: line.title,
    note: answer.note.trim(),
    photos: ledger.filePhotos(key, item.label, line.title),
    finding: null,
    definition: item,
    answer,
    outcome,
    inspectorsCall: gradesItself && grade !== outcome,
    measured,
    limit,
    failLimit,
    oneOff,
  };
  if (outcome === 'advisory' || outcome === 'fail') {
    reported.finding = ledger.charge(reported, line, faultOf(reported, detail), answer.estimate);
  }
  return reported;
}
