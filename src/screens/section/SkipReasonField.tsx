import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chips } from '../../components/ui/Chips';
import { TextField } from '../../components/ui/TextField';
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
      isOn={(phrase) => phrase === reason}
      onToggle={(phrase) => onChange(phrase === reason ? '' : phrase)}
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
