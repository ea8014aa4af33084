import { type FigureField, numberField } from '../../components/figures/figureField';
import { type Band, isBackwards } from '../../domain/basics/bands';
import { remembered } from '../../domain/basics/remembered';
import { recordMakersLimit } from '../../domain/inspection/itemEdits';
import { makersFigureId } from '../../domain/report/figureIds';
import type { DraftItem } from '../../domain/report/report';
import type { MakersRule } from '../../domain/templates/measureRules';
import { figureText } from '../../domain/topics/items/figureWords';
import { makersLimitFor } from '../../domain/topics/items/gradeMeasure';
import { t } from '../../i18n';
import { figureLabel, readingNames, slipQuestion } from './itemFigures';

type Part = Exclude<MakersRule['gives'], 'range'>;

function makersField(
  item: DraftItem,
  index: number,
  part: Part,
  id: string,
  reading: string,
): FigureField {
  const { definition, answer } = item;
  const saved = makersLimitFor(definition, answer, index);
  return numberField({
    id,
    label: figureLabel(t(`section.makers.${part}`), reading),
    hint: t('section.makers.hint'),
    run: item.subject,
    value: part === 'max' ? saved.max : saved.min,
    signed: true,
    unit: definition.unit,
    decimals: definition.decimals,
    judge(value) {
      const ends: Partial<Band> =
        part === 'target' ? { min: value, max: value } : { [part]: value };
      const limit = { ...saved, ...ends };
      if (!isBackwards(limit)) {
        const edit = recordMakersLimit(definition, index, ends);
        return { edit, question: slipQuestion(definition, value) };
      }
      const [min, max] = [limit.min, limit.max].map((end) => figureText(definition, end));
      return { refusal: t('section.makers.backwards', { min, max }) };
    },
  });
}

/** A run of their own, so that Next from figure to figure does not stop at them. */
export const makersFields = remembered((item: DraftItem): FigureField[] => {
  const rule = item.definition.makersRule;
  if (!rule) return [];
  const parts: Part[] = rule.gives === 'range' ? ['min', 'max'] : [rule.gives];
  return (rule.perReading ? readingNames(item.definition) : ['']).flatMap((reading, index) =>
    item.absentReadings.includes(reading)
      ? []
      : parts.map((part, at) =>
          makersField(item, index, part, makersFigureId(item, index, at), reading),
        ),
  );
});
