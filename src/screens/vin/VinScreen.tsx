import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/frame/Screen';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { identifyVehicle } from '../../domain/vehicle/vehicleEdits';
import { useEdit } from '../../hooks/useEdit';
import { useReport } from '../../hooks/useInspection';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';
import { layout, RADIUS, SPACE } from '../../theme/layout';
import { NonStandardVin } from './NonStandardVin';
import { TypeVin } from './TypeVin';

export function VinScreen({ navigation, route }: ScreenProps<'Vin'>): ReactNode {
  const edit = useEdit();
  const saved = useReport(({ vehicle }) => vehicle);
  const [vin, setVin] = useState(saved.nonStandard ? '' : saved.vin);
  const [nonStandard, setNonStandard] = useState(saved.nonStandard);

  const confirm = (accepted: string): void => {
    if (!edit(identifyVehicle({ vin: accepted, nonStandard, vinSource: 'typed' }))) return;
    if (saved.vin === '') navigation.replace('Overview', route.params);
    else navigation.goBack();
  };

  return (
    <Screen
      title={t('vin.title')}
      subtitle={
        nonStandard ? t('vin.nonStandardSubtitle') : t('vin.typedCount', { count: vin.length })
      }
      action={
        <Touch
          role="checkbox"
          aria-checked={nonStandard}
          ground="headerChip"
          style={[layout.row, styles.flag]}
          onPress={() => setNonStandard(!nonStandard)}
        >
          <Icon
            name={nonStandard ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={20}
            color="onHeader"
          />
          <Text variant="metaStrong" color="onHeader" style={layout.shrink}>
            {t('vin.nonStandard')}
          </Text>
        </Touch>
      }
    >
      {nonStandard ? (
        <NonStandardVin initial={vin || saved.vin} onConfirm={confirm} />
      ) : (
        <TypeVin
          vin={vin}
          onChange={setVin}
          onNonStandard={() => setNonStandard(true)}
          onConfirm={() => confirm(vin)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  flag: { width: 144, paddingHorizontal: SPACE.gutter, borderRadius: RADIUS.card },
});
