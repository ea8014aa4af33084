import type { ReactNode } from 'react';
import { TemplateRow } from '../../components/templates/TemplateRow';
import { RowCard } from '../../components/ui/Card';
import { Heading } from '../../components/ui/Heading';
import { Notice } from '../../components/ui/Notice';
import type { Template } from '../../domain/templates/template';
import { useOwnTemplates } from '../../hooks/useTemplates';
import { t } from '../../i18n';
import { describeError } from '../../i18n/describeError';

export function OwnTemplates({ onChoose }: { onChoose: (template: Template) => void }): ReactNode {
  const { data, error } = useOwnTemplates();
  const templates = data?.templates ?? [];
  if (error) {
    return (
      <Notice
        tone="fail"
        icon="alert-circle"
        title={t('templates.readFailed')}
        detail={describeError(error)}
      />
    );
  }
  if (templates.length === 0) return null;
  return (
    <>
      <Heading title={t('inspections.ownTemplates')} />
      <RowCard role="group" aria-label={t('inspections.ownTemplates')}>
        {templates.map((template) => (
          <TemplateRow key={template.id} template={template} onPress={onChoose} />
        ))}
      </RowCard>
    </>
  );
}
