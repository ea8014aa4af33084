import type { ReactNode } from 'react';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { TabScreen } from '../../components/frame/TabScreen';
import { RowCard } from '../../components/ui/Card';
import { Heading } from '../../components/ui/Heading';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useLastBackup } from '../../hooks/useBackup';
import { useEntitlement } from '../../hooks/usePlan';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { describeLastBackup } from '../backup/describeLastBackup';
import { describePlan } from '../paywall/describePlan';
import { AppearanceRow } from './AppearanceRow';
import { BusinessRow } from './BusinessRow';
import { InspectorRow } from './InspectorRow';
import { Measuring } from './Measuring';

export function SettingsScreen(): ReactNode {
  const navigation = useStack();
  const lastBackup = useLastBackup();
  const entitlement = useEntitlement();
  return (
    <TabScreen title={t('common.tabs.Settings')}>
      <ScrollBody>
        <RowCard>
          <InspectorRow />
          <BusinessRow />
        </RowCard>
        <Measuring />
        <Heading title={t('settings.yourData')} />
        <RowCard>
          <ListRow
            leading={<Icon name="folder-upload-outline" color="primary" />}
            title={t('backup.backUp')}
            detail={describeLastBackup(lastBackup)}
            onPress={() => navigation.navigate('Backup')}
          />
          <ListRow
            leading={<Icon name="backup-restore" color="primary" />}
            title={t('backup.restore')}
            detail={t('backup.asksFirst')}
            onPress={() => navigation.navigate('Restore')}
          />
        </RowCard>
        <Heading title={t('settings.app')} />
        <RowCard>
          <ListRow
            leading={
              <Icon
                name={entitlement?.active ? 'lock-open-variant-outline' : 'lock-outline'}
                color="primary"
              />
            }
            title={t('settings.plan')}
            detail={describePlan(entitlement)}
            onPress={() => navigation.navigate('Paywall')}
          />
          <AppearanceRow />
          <ListRow
            leading={<Icon name="information-outline" color="primary" />}
            title={t('settings.about')}
            onPress={() => navigation.navigate('About')}
          />
        </RowCard>
      </ScrollBody>
    </TabScreen>
  );
}
