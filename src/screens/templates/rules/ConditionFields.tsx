import type { ReactNode } from 'react';
import { OPEN_BAND } from '../../../domain/basics/bands';
import { dotted } from '../../../domain/basics/text/phrases';
import type { Condition, Requirement } from '../../../domain/templates/measureRules';
import { conditionChoices, keyOfSource, rangeFormat } from '../../../domain/templates/ruleChoices';
import { itemsOf } from '../../../domain/templates/template';
import { readName } from '../../../domain/templates/typedFields';
import { t } from '../../../i18n';
import { CheckedField } from '../CheckedField';
import type { MeasureProps } from '../FieldRow';
import { LimitFields } from '../LimitFields';
import { FigureChoice } from './FigureChoice';
import { RuleFrame, RulePart } from './RulePart';

/** Null takes the entry out. */
function replaced<Entry>(list: Entry[], index: number, entry: Entry | null): Entry[] {
  return [...list.slice(0, index), ...(entry ? [entry] : []), ...list.slice(index + 1)];
}

function unbounded(figure: Requirement['figure']): Requirement {
  return { figure, range: OPEN_BAND };
}

export function ConditionFields({ item, template, onPatch }: MeasureProps): ReactNode {
  const { validWhen } = item;
  const picker = { item, template, choices: conditionChoices };

  const renderCondition = (condition: Condition, place: number): ReactNode => {
    const name = t('templates.conditionNumber', { number: place + 1 });
    const patch = (fields: Partial<Condition>): void => {
      const next = { ...condition, ...fields };
      onPatch({ validWhen: replaced(validWhen, place, next.anyOf.length > 0 ? next : null) });
    };
    const renderRequirement = ({ figure, range }: Requirement, index: number): ReactNode => {
      const purpose = index === 0 ? 'condition' : 'alternative';
      const set = (next: Requirement | null): void =>
        patch({ anyOf: replaced(condition.anyOf, index, next) });
      return (
        <RulePart
          key={index}
          title={t(`templates.ruleTitles.${purpose}`)}
          onRemove={() => set(null)}
        >
          <FigureChoice
            {...picker}
            purpose={purpose}
            chosen={figure}
            onChoose={(source) =>
              keyOfSource(source) !== keyOfSource(figure) && set(unbounded(source))
            }
            onPair={(source) => set({ figure: source, range })}
          />
          <LimitFields
            label={dotted(name, t('templates.rangeNumber', { number: index + 1 }))}
            names={['range']}
            saved={{ range }}
            format={rangeFormat(item, figure, itemsOf(template))}
            onSave={(bands) => set({ figure, ...bands })}
          />
        </RulePart>
      );
    };
    return (
      <RuleFrame key={place}>
        {condition.anyOf.map(renderRequirement)}
        <FigureChoice
          {...picker}
          purpose="alternative"
          onChoose={(source) => patch({ anyOf: [...condition.anyOf, unbounded(source)] })}
        />
        <CheckedField
          label={t('templates.otherwise')}
          within={name}
          saved={condition.otherwise}
          show={String}
          read={readName}
          onSave={(otherwise) => patch({ otherwise })}
        />
      </RuleFrame>
    );
  };

  return (
    <>
      {validWhen.map(renderCondition)}
      <FigureChoice
        {...picker}
        purpose="condition"
        onChoose={(source) => {
          const added = { anyOf: [unbounded(source)], otherwise: t('templates.firstOtherwise') };
          onPatch({ validWhen: [...validWhen, added] });
        }}
      />
    </>
  );
}
