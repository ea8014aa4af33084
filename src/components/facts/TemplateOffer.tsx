import type { ReactNode } from 'react';
import { betterTemplate } from '../../domain/inspection/otherTemplate';
import { startingTemplates } from '../../domain/templates/starting';
import { useInspection, useOpenInspection } from '../../hooks/useInspection';
import { useSwitchTemplate } from '../../hooks/useInspections';
import { t } from '../../i18n';
import { SwitchOffer } from './SwitchOffer';

/** Shown while the vehicle belongs on another starting template and nothing is answered. */
export function TemplateOffer(): ReactNode {
  const switching = useSwitchTemplate(useOpenInspection().inspectionId);
  const betterId = useInspection(
    (draft) => draft.status === 'draft' && betterTemplate(draft, startingTemplates)?.id,
  );
  const template = startingTemplates.find(({ id }) => id === betterId);
  if (!template) return null;
  return (
    <SwitchOffer
      title={t('facts.offer.title')}
      detail={t('facts.offer.detail')}
      label={t('facts.offer.action', { name: template.name })}
      busy={switching.isPending}
      onPress={() => switching.mutate(template)}
    />
  );
}
