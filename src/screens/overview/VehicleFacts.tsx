import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { useOpenInspection, useReport } from '../../hooks/useInspection';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { layout, SPACE } from '../../theme/layout';

export function VehicleFacts(): ReactNode {
  const navigation = useStack();
  const { inspectionId } = useOpenInspection();
  const { fields, fromVin } = useReport((report) => report.vehicle);
  const facts = [
    { label: t('vehicle.fields.year'), value: fields.year.value },
    { label: t('vehicle.maker'), value: fields.make.value },
    { label: t('vehicle.region'), value: fromVin.region },
  ];
  return (
    <Touch
      accessibilityHint={t('vehicle.details')}
      style={layout.row}
      onPress={() => navigation.navigate('VehicleDetails', { inspectionId })}
    >
      <View style={styles.facts}>
        {facts.map(({ label, value }) => (
          <View key={label} style={layout.shrink}>
            <Text variant="meta" color="muted">
              {label}
            </Text>
            <Text variant="bodyStrong" numberOfLines={2}>
              {value || t('vehicle.unknown')}
            </Text>
          </View>
        ))}
      </View>
      <Icon name="chevron-right" color="muted" />
    </Touch>
  );
}

const styles = StyleSheet.create({
  facts: { flex: 1, flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.gap },
});
