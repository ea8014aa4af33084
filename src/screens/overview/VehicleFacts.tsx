import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OriginBadge } from '../../components/lookups/OriginBadge';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { dotted } from '../../domain/basics/text/phrases';
import { yearText } from '../../domain/vin/decode';
import { useOpenInspection, useReport } from '../../hooks/useInspection';
import { useLookups } from '../../hooks/useLookups';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { describeVin } from '../../i18n/describeVin';
import { layout, SPACE } from '../../theme/layout';

const SHOWN_FIELDS = ['make', 'model', 'engine'] as const;

export function VehicleFacts(): ReactNode {
  const navigation = useStack();
  const { inspectionId } = useOpenInspection();
  const vehicle = useReport((report) => report.vehicle);
  const { fromVin, nonStandard } = vehicle;
  const { verified, check } = describeVin(vehicle);
  const { fields } = useLookups();
  const facts = dotted(yearText(fromVin), fromVin.maker, fromVin.region) || t('vehicle.unknown');
  return (
    <Touch
      accessibilityHint={t('vehicle.details')}
      style={layout.stack}
      onPress={() => navigation.navigate('VehicleDetails', { inspectionId })}
    >
      <View style={styles.fields}>
        {SHOWN_FIELDS.map((field) => {
          const { value, origin } = fields[field];
          return (
            <View key={field} style={styles.field}>
              <Text variant="meta" color="muted">
                {t(`vehicle.fields.${field}`)}
              </Text>
              <Text
                variant="bodyStrong"
                color={value ? 'text' : 'muted'}
                numberOfLines={1}
                style={styles.value}
              >
                {value || t(origin === 'pending' ? 'vehicle.waiting' : 'vehicle.unknown')}
              </Text>
              <OriginBadge origin={origin} />
            </View>
          );
        })}
      </View>
      <View style={layout.spread}>
        <Text variant="meta" color="muted" style={layout.shrink}>
          {dotted(!nonStandard && t('vehicle.vinSays', { facts }), !verified && check)}
        </Text>
        <Icon name="chevron-right" size={20} color="muted" />
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACE.tight },
  field: { flexGrow: 1, flexShrink: 1, minWidth: 88, alignItems: 'flex-start' },
  value: { alignSelf: 'stretch', marginBottom: SPACE.tight },
});
