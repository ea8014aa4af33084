import type { Edit } from '../../domain/inspection/edits';
import { parseNumber } from '../../domain/text/numbers';
import { t } from '../../i18n';
import type { BadgeProps } from '../ui/Badge';

/** What typed text means: a refusal, or the edit that saves it. */
export type Verdict =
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
  /** The saved figure as it would be typed; empty when blank. */
  text: string;
  /** Empty text clears the figure. */
  judge(text: string): Verdict;
}

interface NumberField extends Omit<FigureField, 'text' | 'judge'> {
  value: number | null;
  decimals: number;
  /** Null is blank, which is never zero. */
  judge(value: number | null): Verdict;
}

export function numberField({ value, decimals, judge, ...names }: NumberField): FigureField {
  return {
    ...names,
    text: value === null ? '' : String(value),
    judge(text) {
      if (text.trim() === '') return judge(null);
      const typed = parseNumber(text, decimals);
      return typed === null ? { refusal: t('figures.notANumber', { text }) } : judge(typed);
    },
  };
}
