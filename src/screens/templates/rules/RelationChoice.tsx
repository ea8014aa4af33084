import type { ReactNode } from 'react';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { Heading } from '../../../components/ui/Heading';
import type { Relation } from '../../../domain/templates/measureRules';
import { relationsFor } from '../../../domain/templates/ruleChoices';
import type { TemplateItem } from '../../../domain/templates/template';
import { t } from '../../../i18n';
import { useOpenForm } from '../useEditorForm';

interface Props {
  item: TemplateItem;
  chosen: Relation;
  onChoose: (as: Relation) => void;
}

export function RelationChoice({ item, chosen, onChoose }: Props): ReactNode {
  const form = useOpenForm();
  const relations = [...new Set([...relationsFor(item), chosen])];
  if (relations.length < 2) return null;
  return (
    <>
      <Heading flush title={t('templates.relation')} />
      <ChoiceRow
        label={t('templates.relation')}
        choices={relations.map((value) => ({ value, label: t(`templates.relations.${value}`) }))}
        chosen={chosen}
        onChoose={(as) => as !== chosen && form.leave(() => onChoose(as))}
      />
    </>
  );
}
