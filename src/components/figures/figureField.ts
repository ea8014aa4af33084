import { formatFigure } from '../../domain/basics/text/numbers';
import { type FigureFormat, readFigure } from '../../domain/basics/text/typedFigure';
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
      /** How the badge came about. It takes the place of the hint. */
      working?: string;
      limits?: string;
    };

/** Something that the number pad can type into. */
export interface FigureField {
  /** Unique within the inspection, and the same after a restart. */
  id: string;
  label: string;
  /** Its name on the Next key, where the label would not tell it from its neighbours. */
  shortLabel?: string;
  hint?: string;
  /** Shown until a figure is typed: the pad can reach an item whose row is out of sight. */
  caution?: string;
  /** Next and Previous stay among the fields of one run, and the pad closes at its end. */
  run?: string;
  /** Offered while it is blank. Fields that share one are skipped together. */
  skip?: { label: string; edit: Edit };
  /** Pages of whole values that take the place of the number keys: one tap saves and moves on. */
  grid?: number[][];
  /** It can be negative, so +/− takes the place of Paste. */
  signed?: boolean;
  /** A code has no point, so that key becomes Clear. */
  isCode?: boolean;
  /** The saved figure as its box shows it; empty when blank. */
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

interface NumberField extends Omit<FigureField, 'text' | 'judge'>, FigureFormat {
  value: number | null;
  /** Null is blank, which is never zero. */
  judge(value: number | null): FigureCheck;
}

export function numberField({
  value,
  unit,
  decimals,
  mostDecimals,
  judge,
  ...names
}: NumberField): FigureField {
  return {
    ...names,
    text: formatFigure(value, decimals),
    judge(text) {
      if (text.trim() === '') return judge(null);
      const typed = readFigure(text, { unit, decimals, mostDecimals });
      if ('value' in typed) return judge(typed.value);
      const cause = typed.cause === 'otherUnit' && !unit ? 'noUnit' : typed.cause;
      return { refusal: t(`figures.${cause}`, { ...typed, text, unit }) };
    },
  };
}
