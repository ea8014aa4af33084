import type { ReactNode } from 'react';
import { Text } from '../../components/ui/Text';
import { possibleSurveys, surveysOf } from '../../domain/templates/surveys';
import type { Survey, Template } from '../../domain/templates/template';
import { t } from '../../i18n';
import { Disclosure } from './Disclosure';
import { Tick } from './TickRow';

interface Props {
  template: Template;
  onChange: (survey: Survey, on: boolean) => void;
}

export function SurveyFields({ template, onChange }: Props): ReactNode {
  const taken = surveysOf(template);
  return (
    <Disclosure
      title={t('templates.surveys.title')}
      summary={
        taken.map((survey) => t(`templates.surveys.short.${survey}`)).join(', ') ||
        t('templates.surveys.none')
      }
    >
      {possibleSurveys(template).map((survey) => (
        <Tick
          key={survey}
          label={t(`templates.surveys.${survey}`)}
          on={taken.includes(survey)}
          onChange={(on) => onChange(survey, on)}
        />
      ))}
      <Text variant="meta" color="muted">
        {t('templates.surveys.detail')}
      </Text>
    </Disclosure>
  );
}
