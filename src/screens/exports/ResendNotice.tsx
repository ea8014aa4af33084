import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { resendReasonOf } from '../../domain/record/inspection';
import { useInspection, useOpenInspection } from '../../hooks/useInspection';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';

/** Stays until a PDF that holds the late warning has been shared. */
export function ResendNotice(): ReactNode {
  const navigation = useStack();
  const { inspectionId } = useOpenInspection();
  const reason = useInspection(resendReasonOf);
  if (!reason) return null;
  return (
    <Notice
      tone="fail"
      icon="alert-octagon"
      title={t(`recalls.resend.${reason}`)}
      detail={t('recalls.resend.detail')}
    >
      <Button
        compact
        look="plain"
        tone="fail"
        trailingIcon="chevron-right"
        label={t('recalls.resend.open')}
        style={styles.action}
        onPress={() => navigation.navigate('Recalls', { inspectionId })}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({ action: { alignSelf: 'flex-end' } });
