import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconDisc, ListRow } from '../../components/ui/ListRow';
import { dotted } from '../../domain/basics/text/phrases';
import { businessOf, hasBusiness } from '../../domain/settings/business';
import { useSettings } from '../../hooks/useSettings';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { LogoTile } from './LogoTile';

export function BusinessRow(): ReactNode {
  const navigation = useStack();
  const settings = useSettings();
  const { name, phone, email, logo } = businessOf(settings);
  return (
    <ListRow
      leading={
        <View aria-hidden>
          {logo ? <LogoTile logo={logo} size={44} /> : <IconDisc icon="storefront-outline" />}
        </View>
      }
      title={name || t(hasBusiness(settings) ? 'settings.business.title' : 'settings.business.add')}
      detail={dotted(phone, email) || t('settings.business.purpose')}
      onPress={() => navigation.navigate('Business')}
    />
  );
}
