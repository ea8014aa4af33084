import type { ReactNode } from 'react';
import { BottomBar } from '../../components/frame/BottomBar';
import { Screen } from '../../components/frame/Screen';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { TextField } from '../../components/ui/TextField';
import { useChangeSettings, useSettings } from '../../hooks/useSettings';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';
import { Footnote } from './Footnote';

export function InspectorScreen({ navigation }: ScreenProps<'Inspector'>): ReactNode {
  const { inspectorName, inspectorCredentials } = useSettings();
  const change = useChangeSettings();
  return (
    <Screen
      title={t('settings.inspector')}
      footer={
        <BottomBar>
          <Button grow={1} label={t('common.done')} onPress={() => navigation.popTo('Tabs')} />
        </BottomBar>
      }
    >
      <ScrollBody>
        <Card>
          <TextField
            label={t('settings.name')}
            value={inspectorName}
            autoCapitalize="words"
            autoComplete="name"
            onChangeText={(name) => change({ inspectorName: name.trim() })}
          />
          <TextField
            label={t('settings.credentials')}
            placeholder={t('settings.credentialsHint')}
            value={inspectorCredentials}
            onChangeText={(credentials) => change({ inspectorCredentials: credentials.trim() })}
          />
        </Card>
        <Footnote text={t('settings.inspectorNote')} />
      </ScrollBody>
    </Screen>
  );
}
