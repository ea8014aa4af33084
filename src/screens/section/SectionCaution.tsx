import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/ui/Notice';
import { useInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { SPACE } from '../../theme/layout';

export function SectionCaution({ sectionId }: { sectionId: string }): ReactNode {
  const caution = useInspection(
    (inspection) =>
      inspection.status !== 'signed' &&
      inspection.template.sections.find(({ id }) => id === sectionId)?.caution,
  );
  if (!caution) return null;
  return (
    <View style={styles.above}>
      <Notice
        icon="hand-back-left-outline"
        tone="advisory"
        title={t('section.caution')}
        detail={caution}
      />
    </View>
  );
}

const styles = StyleSheet.create({ above: { marginBottom: SPACE.gap } });
