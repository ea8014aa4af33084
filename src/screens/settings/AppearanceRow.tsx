import { type ReactNode, useState } from 'react';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { Dialog } from '../../components/ui/Dialog';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useChangeSettings, useSettings } from '../../hooks/useSettings';
import { t } from '../../i18n';

const APPEARANCES = [
  { value: 'system', icon: 'cellphone' },
  { value: 'light', icon: 'white-balance-sunny' },
  { value: 'dark', icon: 'weather-night' },
] as const;

export function AppearanceRow(): ReactNode {
  const { appearance } = useSettings();
  const change = useChangeSettings();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <ListRow
        leading={<Icon name="theme-light-dark" color="primary" />}
        title={t('settings.appearance')}
        trailing={<Text color="muted">{t(`settings.appearances.${appearance}`)}</Text>}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Dialog
          title={t('settings.appearance')}
          dismissLabel={t('common.done')}
          onDismiss={() => setChoosing(false)}
        >
          <ChoiceRow
            label={t('settings.appearance')}
            choices={APPEARANCES.map((choice) => ({
              ...choice,
              label: t(`settings.appearances.${choice.value}`),
            }))}
            chosen={appearance}
            onChoose={(chosen) => change({ appearance: chosen })}
          />
        </Dialog>
      )}
    </>
  );
}
