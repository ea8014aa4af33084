import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDatabaseDamage, useSaveFailure, useSetAside } from '../../hooks/useSaveFailure';
import { t } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { useStartRescue } from '../../providers/services';
import { layout, SPACE } from '../../theme/layout';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

function wordsFor(failure: unknown, name: string): { title: string; detail: string } {
  if (failure) return { title: t('common.unsavedTitle'), detail: describeError(failure) };
  return name
    ? { title: t('damage.causes.unsaved', { name }), detail: t('damage.setAsideDetail') }
    : { title: t('damage.databaseTitle'), detail: t('damage.databaseDetail') };
}

/**
 * Says that saving is stuck, or else names the writes that were set aside, one at a time. When the
 * database is damaged, it leads to the rescue.
 */
export function UnsavedNotice(): ReactNode {
  const failure = useSaveFailure();
  const setAside = useSetAside();
  const damage = useDatabaseDamage();
  const startRescue = useStartRescue();
  if (!failure && !setAside.name && !damage.found) return null;
  return (
    <View style={[layout.page, styles.frame]}>
      <Notice tone="fail" icon="content-save-alert" {...wordsFor(failure, setAside.name)}>
        {!!failure && <Text variant="meta">{t('common.unsavedDetail')}</Text>}
        <View style={[layout.wrap, styles.actions]}>
          {!failure && (
            <Button
              compact
              look="plain"
              tone="fail"
              label={t('common.dismiss')}
              onPress={setAside.name ? setAside.dismiss : damage.dismiss}
            />
          )}
          {damage.found && (
            <Button compact icon="lifebuoy" label={t('damage.rescue')} onPress={startRescue} />
          )}
        </View>
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingBottom: SPACE.tight },
  actions: { justifyContent: 'flex-end', paddingTop: SPACE.tight },
});
