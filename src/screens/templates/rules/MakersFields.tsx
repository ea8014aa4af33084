import type { ReactNode } from 'react';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { Text } from '../../../components/ui/Text';
import { type MakersRule, makersRuleSchema } from '../../../domain/templates/measureRules';
import {
  FIRST_MARGINS,
  firstMakersRule,
  patchMakersRule,
  relationFormat,
} from '../../../domain/templates/ruleChoices';
import { t } from '../../../i18n';
import type { ItemFieldsProps } from '../FieldRow';
import { LimitFields } from '../LimitFields';
import { Tick } from '../TickRow';
import { RelationChoice } from './RelationChoice';
import { AddRule, RuleFrame, RulePart } from './RulePart';

const GIVES = makersRuleSchema.shape.gives.options;

export function MakersFields({ item, onPatch }: ItemFieldsProps): ReactNode {
  const { makersRule: rule } = item;
  const title = t('templates.ruleTitles.maker');
  if (!rule)
    return <AddRule label={title} onPress={() => onPatch({ makersRule: firstMakersRule(item) })} />;
  const patch = (fields: Partial<MakersRule>): void =>
    onPatch({ makersRule: patchMakersRule(rule, fields) });
  return (
    <RuleFrame>
      <RulePart title={title} onRemove={() => onPatch({ makersRule: null })}>
        <Text variant="meta" color="muted">
          {t('templates.makerGives')}
        </Text>
        <ChoiceRow
          label={t('templates.makerGives')}
          choices={GIVES.map((value) => ({ value, label: t(`templates.gives.${value}`) }))}
          chosen={rule.gives}
          onChoose={(gives) => patch({ gives })}
        />
        {item.readings.length > 1 && (
          <Tick
            label={t('templates.perReading')}
            on={rule.perReading}
            onChange={(perReading) => patch({ perReading })}
          />
        )}
        <Text variant="meta" color="muted">
          {t('templates.marginsDetail')}
        </Text>
        <RelationChoice
          item={item}
          chosen={rule.as}
          onChoose={(as) => patch({ as, ...FIRST_MARGINS })}
        />
        <LimitFields
          label={title}
          names={['margins']}
          saved={{ margins: { min: rule.advisoryPast, max: rule.failPast } }}
          format={relationFormat(item, rule.as)}
          onSave={({ margins }) => patch({ advisoryPast: margins.min, failPast: margins.max })}
        />
      </RulePart>
    </RuleFrame>
  );
}
