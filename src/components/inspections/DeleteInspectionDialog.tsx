import { type ReactNode, useState } from 'react';
import { t } from '../../i18n';
import { Dialog } from '../ui/Dialog';
import { TextField } from '../ui/TextField';

interface Props {
  title: string;
  signed: boolean;
  onDelete: () => void;
  onClose: () => void;
}

export function DeleteInspectionDialog({ title, signed, onDelete, onClose }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  return (
    <Dialog
      title={t(signed ? 'inspections.deleteSignedTitle' : 'inspections.deleteDraftTitle')}
      detail={t('inspections.deleteDetail', { title })}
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
