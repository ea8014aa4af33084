import { parseNumber } from '../../domain/basics/text/numbers';
import type { Edit } from '../../domain/inspection/edits';
import { t } from '../../i18n';
import type { BadgeProps } from '../ui/Badge';

/** What typed text means: a refusal, or the edit that saves it. */
export type FigureCheck =
  | { refusal: string }
  | {
      edit: Edit;
      /** Asked before saving a figure that is probably a slip. */
      question?: string;
      /** Shown on the pad while typing. */
      badge?: BadgeProps;
    };

/** Something that the number pad can type into. */
export interface FigureField {
  /** Unique within the inspection, and the same after a restart. */
  id: string;
  label: string;
  /** Its name on the Next key, where the label would not tell it from its neighbours. */
  shortLabel?: string;
  hint?: string;
  /** Next and Previous stay among the fields of one run, and the pad closes at its end. */
  run?: string;
  /** Pages of whole values that take the place of the number keys: one tap saves and moves on. */
  grid?: number[][];
  /** A code has no point or sign, so those keys become Paste and Clear. */
  isCode?: boolean;
  /** The saved figure as it would be typed; empty when blank. */
  text: string;
  /** Empty text clears the figure. */
  judge(text: string): FigureCheck;
}

/** Where Next or Previous leads. */
export function fieldBeside(
  fields: FigureField[],
  field: FigureField | undefined,
  by: 1 | -1,
): FigureField | undefined {
  const run = fields.filter((other) => other.run === field?.run);
  return field && run[run.indexOf(field) + by];
}

interface NumberField extends Omit<FigureField, 'text' | 'judge'> {
  value: number | null;
  decimals: number;
  /** May follow a typed or pasted figure, as in "45%". */
  unit?: string;
  /** Null is blank, which is never zero. */
  judge(value: number | null): FigureCheck;
}

function withoutUnit(text: string, unit: string): string {
  const follows = unit !== '' && text.toLowerCase().endsWith(unit.toLowerCase());
  return follows ? text.slice(0, -unit.length) : text;
}

export function numberField({
  value,
  decimals,
  unit = '',
  judge,
  ...names
}: NumberField): FigureField {
  return {
    ...names,
    text: value === null ? '' : String(value),
    judge(text) {
      if (text.trim() === '') return judge(null);
      const typed = parseNumber(withoutUnit(text.trim(), unit), decimals);
      return typed === null ? { refusal: t('figures.notANumber', { text }) } : judge(typed);
    },
  };
}
