import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Key } from './Key';
import { usePad } from './padController';

interface Props {
  enabled: boolean;
  /** An arrow, where the word has no room. */
  narrow?: boolean;
}

export function PreviousKey({ enabled, narrow }: Props): ReactNode {
  const pad = usePad();
  const label = t('figures.previous');
  const color = enabled ? 'text' : 'outline';
  return (
    <Key label={label} ground="quietKey" disabled={!enabled} onPress={() => pad.step(-1)}>
      {narrow ? (
        <Icon name="arrow-left" color={color} />
      ) : (
        <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={1.1}>
          {label}
        </Text>
      )}
    </Key>
  );
}
