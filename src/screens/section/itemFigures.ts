import {
  type FigureCheck,
  type FigureField,
  numberField,
} from '../../components/figures/figureField';
import { OUTCOME_LOOKS } from '../../components/findings/looks';
import { isInside } from '../../domain/basics/bands';
import { remembered } from '../../domain/basics/remembered';
import { recordFigure } from '../../domain/inspection/itemEdits';
import type { DraftItem } from '../../domain/report/report';
import type { TemplateItem } from '../../domain/templates/template';
import { figureText, limitText } from '../../domain/topics/items/figureWords';
import { gradeMeasure } from '../../domain/topics/items/gradeMeasure';
import { t } from '../../i18n';

export function figureId({ subject }: DraftItem, index: number): string {
  return `${subject}/${index}`;
}

/** One per figure of the item; a single figure has an empty one. */
function readingNames({ kind, readings }: TemplateItem): string[] {
  return kind === 'measure' && readings.length > 0 ? readings : [''];
}

function figureLabel({ title }: DraftItem, reading: string): string {
  return reading ? `${title}, ${reading}` : title;
}

function judgeFigure(
  { definition: item, answer, readings, others }: DraftItem,
  index: number,
  value: number | null,
): FigureCheck {
  const edit = recordFigure(item, index, value);
  if (value === null || item.kind !== 'measure') return { edit };
  const figures = readings.map(({ figure }, at) => (at === index ? value : figure));
  const grade =
    gradeMeasure(item, { ...answer, figures }, others).readings[index]?.grade ?? 'recorded';
  const question = isInside(value, item.plausible)
    ? undefined
    : t('figures.unusual', {
        figure: figureText(item, value),
        range: limitText(item, item.plausible),
      });
  return { edit, question, badge: { ...OUTCOME_LOOKS[grade], label: t(`figures.grade.${grade}`) } };
}

export const itemFigureFields = remembered((item: DraftItem): FigureField[] => {
  const { definition, answer } = item;
  return readingNames(definition).map((reading, index) =>
    numberField({
      id: figureId(item, index),
      label: figureLabel(item, reading),
      shortLabel: index > 0 ? reading : item.title,
      hint: definition.hint,
      value: answer.figures[index] ?? null,
      signed: true,
      ...(definition.kind === 'measure'
        ? { unit: definition.unit, decimals: definition.decimals }
        : { unit: answer.figureUnit.trim() }),
      judge: (value) => judgeFigure(item, index, value),
    }),
  );
});
