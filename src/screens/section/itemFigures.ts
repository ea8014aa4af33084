import {
  type FigureCheck,
  type FigureField,
  numberField,
} from '../../components/figures/figureField';
import { OUTCOME_LOOKS } from '../../components/findings/looks';
import { isInside } from '../../domain/basics/bands';
import { remembered } from '../../domain/basics/remembered';
import { patchAnswer, recordFigure } from '../../domain/inspection/itemEdits';
import { figureId } from '../../domain/report/figureIds';
import type { DraftItem } from '../../domain/report/report';
import type { TemplateItem } from '../../domain/templates/template';
import { isUnanswered } from '../../domain/topics/items/assessItem';
import { asFineAs, bandsText, figureText, rangeText } from '../../domain/topics/items/figureWords';
import { gradeMeasure } from '../../domain/topics/items/gradeMeasure';
import { t } from '../../i18n';

/** One per figure of the item; a single figure has an empty one. */
export function readingNames({ kind, readings }: TemplateItem): string[] {
  return kind === 'measure' && readings.length > 0 ? readings : [''];
}

export function figureLabel(name: string, reading: string): string {
  return reading ? `${name}, ${reading}` : name;
}

export function slipQuestion(item: TemplateItem, value: number | null): string | undefined {
  if (value === null || isInside(value, item.plausible)) return undefined;
  const range = rangeText(item, item.plausible);
  return t('figures.unusual', { figure: figureText(item, value), range });
}

function judgeFigure(
  { definition: item, answer, readings, others }: DraftItem,
  index: number,
  value: number | null,
): FigureCheck {
  const edit = recordFigure(item, index, value);
  if (item.kind !== 'measure') return { edit };
  const figures = readings.map(({ figure }, at) => (at === index ? value : figure));
  const graded = gradeMeasure(item, { ...answer, figures }, others);
  const reading = graded.readings[index];
  const limits = reading && bandsText(asFineAs(item, figures), reading);
  if (!reading?.grade) return { edit, limits };
  const { grade, working } = reading;
  return {
    edit,
    limits,
    working: grade === 'ungraded' ? graded.obstacle?.reason : working,
    question: slipQuestion(item, value),
    badge: { ...OUTCOME_LOOKS[grade], label: t(`figures.grade.${grade}`) },
  };
}

/** Only a measure with no figure and no result can be skipped, so that nothing is ever erased. */
function noToolSkip(item: DraftItem): FigureField['skip'] {
  if (item.kind !== 'measure' || !isUnanswered(item)) return undefined;
  const skipReason = t('section.skipReasons.noTool');
  return { label: t('figures.noTool'), edit: patchAnswer(item.definition, { skipReason }) };
}

export const itemFigureFields = remembered((item: DraftItem): FigureField[] => {
  const { definition, answer } = item;
  const skip = noToolSkip(item);
  return readingNames(definition).flatMap((reading, index) =>
    item.absentReadings.includes(reading)
      ? []
      : numberField({
          id: figureId(item, index),
          label: figureLabel(item.title, reading),
          shortLabel: index > 0 ? reading : item.title,
          hint: definition.hint,
          caution: definition.caution,
          value: answer.figures[index] ?? null,
          signed: true,
          skip,
          ...(definition.kind === 'measure'
            ? { unit: definition.unit, decimals: definition.decimals }
            : { unit: answer.figureUnit.trim() }),
          judge: (value) => judgeFigure(item, index, value),
        }),
  );
});
