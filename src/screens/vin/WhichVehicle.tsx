import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Dialog } from '../../components/ui/Dialog';
import { ListRow } from '../../components/ui/ListRow';
import { t } from '../../i18n';

export type WhichAnswer = 'same' | 'sameAsTyped' | 'another';

interface Props {
  oldVin: string;
  /** The typed year, make, model, body and engine. */
  typed: string;
  onAnswer: (answer: WhichAnswer) => void;
  onCancel: () => void;
}

export function WhichVehicle({ oldVin, typed, onAnswer, onCancel }: Props): ReactNode {
  return (
    <Dialog
      title={t('vin.which.title')}
      detail={t('vin.which.detail', { vin: oldVin })}
      onDismiss={onCancel}
    >
      <View>
        <ListRow
          title={t('vin.which.same')}
          detail={t(typed ? 'vin.which.dropsTyped' : 'vin.which.keepsWork', { typed })}
          onPress={() => onAnswer('same')}
        />
        {typed !== '' && (
          <ListRow
            title={t('vin.which.sameAsTyped')}
            detail={t('vin.which.keepsTyped', { typed })}
            onPress={() => onAnswer('sameAsTyped')}
          />
        )}
        <ListRow
          title={t('vin.which.another')}
          detail={t('vin.which.startsAnother')}
          onPress={() => onAnswer('another')}
        />
      </View>
    </Dialog>
  );
}
