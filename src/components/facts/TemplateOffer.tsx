import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { betterTemplate } from '../../domain/inspection/otherTemplate';
import { startingTemplates } from '../../domain/templates/starting';
import { useInspection, useOpenInspection } from '../../hooks/useInspection';
import { useSwitchTemplate } from '../../hooks/useInspections';
import { t } from '../../i18n';
import { SPACE } from '../../theme/layout';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Shown while the vehicle belongs on another starting template and nothing is answered. */
export function TemplateOffer(): ReactNode {
  const switching = useSwitchTemplate(useOpenInspection().inspectionId);
  const betterId = useInspection(
    (draft) => draft.status === 'draft' && betterTemplate(draft, startingTemplates)?.id,
  );
  const template = startingTemplates.find(({ id }) => id === betterId);
  if (!template) return null;
  return (
    <Notice
      icon="swap-horizontal"
      tone="advisory"
      title={t('facts.offer.title')}
      detail={t('facts.offer.detail')}
    >
      <Button
        compact
        label={t('facts.offer.action', { name: template.name })}
        busy={switching.isPending}
        style={styles.action}
        onPress={() => switching.mutate(template)}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({ action: { marginTop: SPACE.gap } });
