import type { ReactNode } from 'react';
import { Dialog } from '../../components/ui/Dialog';
import { Text } from '../../components/ui/Text';
import { CHECK_DIGIT_INDEX } from '../../domain/vin/checkDigit';
import { t } from '../../i18n';
import { VinCells } from './VinCells';

interface Props {
  vin: string;
  onMatch: () => void;
  onCancel: () => void;
}

/** Asked before a recomputed check digit is taken, because nothing else then guards the VIN. */
export function CompareVin({ vin, onMatch, onCancel }: Props): ReactNode {
  return (
    <Dialog
      title={t('vin.compare.title')}
      detail={t('vin.compare.detail', { digit: vin[CHECK_DIGIT_INDEX] })}
      onDismiss={onCancel}
      action={{ label: t('vin.compare.match'), onPress: onMatch }}
    >
      <VinCells vin={vin} recomputed />
      <Text variant="meta" color="muted">
        {t('vin.compare.otherwise')}
      </Text>
    </Dialog>
  );
}
