import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SIZE_LIMITS } from '../../domain/basics/sizeLimits';
import { t } from '../../i18n';
import { layout } from '../../theme/layout';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface Props {
  value: string;
  onChangeText: (reason: string) => void;
  missing: boolean;
}

/** Why a report is being corrected. It is kept short enough for page 1. */
export function ReasonField({ missing, ...field }: Props): ReactNode {
  return (
    <View style={layout.stack}>
      <TextField
        {...field}
        multiline
        numberOfLines={3}
        label={t('corrections.why')}
        limit={SIZE_LIMITS.labelCharacters}
        error={missing ? t('corrections.whyMissing') : undefined}
      />
      <Text variant="meta" color="muted">
        {t('corrections.whyPrints')}
      </Text>
    </View>
  );
}
