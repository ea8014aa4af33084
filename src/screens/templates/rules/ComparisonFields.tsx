import type { ReactNode } from 'react';
import { Text } from '../../../components/ui/Text';
import {
  comparedAs,
  comparedWith,
  comparisonChoices,
  relationFormat,
} from '../../../domain/templates/ruleChoices';
import { t } from '../../../i18n';
import type { MeasureProps } from '../FieldRow';
import { LimitFields } from '../LimitFields';
import { FigureChoice } from './FigureChoice';
import { RelationChoice } from './RelationChoice';
import { RuleFrame, RulePart } from './RulePart';

export function ComparisonFields({ item, template, onPatch }: MeasureProps): ReactNode {
  const { comparison } = item;
  const base = (
    <FigureChoice
      item={item}
      template={template}
      purpose="comparison"
      chosen={comparison?.with}
      choices={comparisonChoices}
      onChoose={(source) => onPatch({ comparison: comparedWith(item, source) })}
      onPair={(source) => onPatch({ comparison: { ...comparedWith(item, source), with: source } })}
    />
  );
  if (!comparison) return base;
  const title = t('templates.ruleTitles.comparison');
  return (
    <RuleFrame>
      <RulePart title={title} onRemove={() => onPatch({ comparison: null })}>
        {base}
        <RelationChoice
          item={item}
          chosen={comparison.as}
          onChoose={(as) => onPatch({ comparison: comparedAs(comparison, as) })}
        />
        {comparison.as === 'difference' && (
          <Text variant="meta" color="muted">
            {t('templates.differenceDetail')}
          </Text>
        )}
        <LimitFields
          label={title}
          names={['pass', 'failOutside']}
          saved={{ pass: comparison.pass, failOutside: comparison.failOutside }}
          format={relationFormat(item, comparison.as)}
          onSave={(bands) => onPatch({ comparison: { ...comparison, ...bands } })}
        />
      </RulePart>
    </RuleFrame>
  );
}
