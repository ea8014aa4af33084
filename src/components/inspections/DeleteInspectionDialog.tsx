import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { formatDateTime } from '../../domain/basics/text/dates';
import type { Summary } from '../../domain/report/summary';
import { useChainSides } from '../../hooks/useCorrections';
import { t } from '../../i18n';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface Props {
  inspectionId: string;
  /** What tells it from a like vehicle. An inspection that cannot be read has less. */
  vehicle?: Pick<Summary, 'title' | 'vin' | 'clientName'> | null;
  createdAt?: string;
  signed: boolean;
  onDelete: () => void;
  onClose: () => void;
}

export function DeleteInspectionDialog({
  inspectionId,
  vehicle,
  createdAt,
  signed,
  onDelete,
  onClose,
}: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const sides = useChainSides(inspectionId);
  return (
    <Dialog
      title={t(signed ? 'inspections.deleteSignedTitle' : 'inspections.deleteDraftTitle')}
      detail={t('inspections.deleteDetail', {
        title: vehicle?.title ?? t('damage.thisInspection'),
      })}
      onDismiss={onClose}
      action={{
        label: t('common.delete'),
        tone: 'fail',
        disabled: signed && typed.trim().toUpperCase() !== t('inspections.deleteWord'),
        onPress() {
          onClose();
          onDelete();
        },
      }}
    >
      {!!createdAt && (
        <View>
          {!!vehicle?.clientName && (
            <Text variant="bodyStrong">
              {t('inspections.forClient', { name: vehicle.clientName })}
            </Text>
          )}
          <Text variant="bodyStrong">
            {t('inspections.startedOn', { date: formatDateTime(createdAt) })}
          </Text>
          {!!vehicle?.vin && (
            <Text color="muted" tabular>
              {vehicle.vin}
            </Text>
          )}
        </View>
      )}
      {sides.map((side) => (
        <Text key={side}>{t(`corrections.outlives.${signed ? side : 'original'}`)}</Text>
      ))}
      {signed && (
        <TextField
          label={t('inspections.typeDelete')}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    </Dialog>
  );
}
