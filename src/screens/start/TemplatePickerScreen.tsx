import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/frame/Screen';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { VEHICLE_ICONS } from '../../components/templates/icons';
import { templateSize } from '../../components/templates/templateSize';
import { UnreadableTemplates } from '../../components/templates/UnreadableTemplates';
import { cardStyles } from '../../components/ui/Card';
import { Heading } from '../../components/ui/Heading';
import { Icon } from '../../components/ui/Icon';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { startingTemplates } from '../../domain/templates/starting';
import type { Template } from '../../domain/templates/template';
import { useStartInspection } from '../../hooks/useInspections';
import { useHasPlan, usePlanGate } from '../../hooks/usePlan';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, RADIUS, SPACE } from '../../theme/layout';
import { OwnTemplates } from './OwnTemplates';

export function TemplatePickerScreen({ navigation }: ScreenProps<'TemplatePicker'>): ReactNode {
  const colors = useColors();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.gutter;
  const hasPlan = useHasPlan();
  const gate = usePlanGate();
  const starting = useStartInspection();
  const start = (template: Template): void => {
    // The tiles stay in reach while a slow disk writes the draft.
    if (starting.isPending || starting.isSuccess) return;
    gate('inspection', () =>
      starting.mutate(template, {
        onSuccess: (inspectionId) => navigation.replace('Vin', { inspectionId }),
      }),
    );
  };
  return (
    <Screen title={t('inspections.newInspection')} subtitle={t('inspections.chooseTemplate')}>
      <ScrollBody style={{ paddingBottom }}>
        {!hasPlan && <Notice icon="information-outline" title={t('inspections.needsPlan')} />}
        <Heading title={t('inspections.startingTemplates')} />
        <View style={styles.grid}>
          {startingTemplates.map((template) => (
            <Touch
              key={template.id}
              ground="surface"
              style={[cardStyles.card, layout.raised, styles.tile]}
              onPress={() => start(template)}
            >
              <View
                style={[layout.centered, styles.picture, { backgroundColor: colors.primaryTint }]}
              >
                <Icon name={VEHICLE_ICONS[template.vehicleClass]} size={48} color="primary" />
              </View>
              <View>
                <Text variant="item">{template.name}</Text>
                <Text variant="meta" color="muted">
                  {templateSize(template)}
                </Text>
              </View>
            </Touch>
          ))}
        </View>
        <OwnTemplates onChoose={start} />
        <UnreadableTemplates />
        <View style={[layout.row, styles.footnote]}>
          <Icon name="information-outline" size={20} color="muted" />
          <Text variant="meta" color="muted" style={layout.fill}>
            {t('inspections.frozen')}
          </Text>
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gap },
  tile: { flexGrow: 1, flexBasis: '40%' },
  picture: { height: 68, borderRadius: RADIUS.photo },
  footnote: { padding: SPACE.tight },
});
