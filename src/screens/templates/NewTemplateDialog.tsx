import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { VEHICLE_ICONS } from '../../components/templates/icons';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { Dialog } from '../../components/ui/Dialog';
import { Heading } from '../../components/ui/Heading';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import type { Template } from '../../domain/templates/template';
import { readName } from '../../domain/templates/typedFields';
import { VEHICLE_CLASSES, type VehicleClass } from '../../domain/templates/vehicleClasses';
import { t } from '../../i18n';
import { SPACE } from '../../theme/layout';
import { problemText } from './CheckedField';

interface Props {
  onCreate: (fields: Pick<Template, 'name' | 'vehicleClass'>) => void;
  onClose: () => void;
}

const CLASS_ROWS = [VEHICLE_CLASSES.slice(0, 3), VEHICLE_CLASSES.slice(3)];

export function NewTemplateDialog({ onCreate, onClose }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const [vehicleClass, setVehicleClass] = useState<VehicleClass>('sedan');
  const [tried, setTried] = useState(false);
  const name = readName(typed);
  const create = (): void => {
    setTried(true);
    if (name.problem) return;
    onClose();
    onCreate({ name: name.value, vehicleClass });
  };
  return (
    <Dialog
      title={t('templates.new')}
      onDismiss={onClose}
      action={{ label: t('templates.create'), onPress: create }}
    >
      <TextField
        label={t('templates.name')}
        value={typed}
        onChangeText={setTyped}
        autoFocus
        error={tried ? problemText(name.problem) : undefined}
      />
      <View style={styles.classes}>
        <Heading flush title={t('templates.vehicleClass')} />
        {CLASS_ROWS.map((row) => (
          <ChoiceRow
            key={row[0]}
            label={t('templates.vehicleClass')}
            choices={row.map((value) => ({
              value,
              label: t(`templates.classes.${value}`),
              icon: VEHICLE_ICONS[value],
            }))}
            chosen={vehicleClass}
            onChoose={setVehicleClass}
          />
        ))}
        <Text variant="meta" color="muted">
          {t('templates.vehicleClassDetail')}
        </Text>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ classes: { gap: SPACE.tight } });
