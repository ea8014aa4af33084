import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReasonField } from '../../components/inspections/ReasonField';
import { Dialog } from '../../components/ui/Dialog';
import { Icon, type IconName } from '../../components/ui/Icon';
import { JobProgress } from '../../components/ui/JobProgress';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useStartCorrection } from '../../hooks/useCorrections';
import { t } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { layout, SPACE } from '../../theme/layout';

interface Props {
  /** When the report was signed, as it is shown. */
  date: string;
  reason: string;
  onReason: (reason: string) => void;
  onClose: () => void;
}

function Point({ icon, lead, rest }: { icon: IconName; lead: string; rest: string }): ReactNode {
  return (
    <View style={styles.point}>
      <Icon name={icon} size={20} color="primary" />
      <Text style={layout.fill}>
        <Text variant="bodyStrong">{lead}</Text> {rest}
      </Text>
    </View>
  );
}

export function CorrectDialog({ date, reason, onReason, onClose }: Props): ReactNode {
  const { state, start, cancel } = useStartCorrection(reason);
  const [tried, setTried] = useState(false);
  const blank = reason.trim() === '';
  const title = t('corrections.title');

  if (state.status === 'running' || state.status === 'done') {
    const label = t('corrections.copying');
    return (
      <Dialog title={title} detail={label} onDismiss={cancel}>
        <JobProgress label={label} fraction={state.status === 'done' ? 1 : state.fraction} />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      action={{
        label: t('corrections.start'),
        grow: 3,
        onPress: blank ? () => setTried(true) : start,
      }}
    >
      {state.status === 'failed' && (
        <Notice
          tone="fail"
          icon="alert-circle"
          title={t('corrections.failed')}
          detail={describeError(state.error)}
        />
      )}
      <Point
        icon="lock-outline"
        lead={t('corrections.staysLead')}
        rest={t('corrections.stays', { date })}
      />
      <Point icon="content-copy" lead={t('corrections.copyLead')} rest={t('corrections.copy')} />
      <ReasonField value={reason} onChangeText={onReason} missing={tried && blank} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ point: { flexDirection: 'row', gap: SPACE.gutter } });
