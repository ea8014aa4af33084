import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chips } from '../../components/ui/Chips';
import { TextField } from '../../components/ui/TextField';
import { givesReason, toggleReason } from '../../domain/basics/reasons';
import { t } from '../../i18n';
import { layout } from '../../theme/layout';

interface Props {
  label: string;
  reason: string;
  onChange: (reason: string) => void;
}

export function CommonReasons({ reason, onChange }: Omit<Props, 'label'>): ReactNode {
  return (
    <Chips
      label={t('section.commonReasons')}
      phrases={Object.values(t('section.skipReasons', { returnObjects: true }))}
      isOn={(phrase) => givesReason(reason, phrase)}
      onToggle={(phrase) => onChange(toggleReason(reason, phrase))}
    />
  );
}

export function SkipReasonField({ label, reason, onChange }: Props): ReactNode {
  return (
    <View style={layout.stack}>
      <TextField label={label} value={reason} onChangeText={onChange} />
      <CommonReasons reason={reason} onChange={onChange} />
    </View>
  );
}
