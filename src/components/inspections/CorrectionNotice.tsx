import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { formatDateTime } from '../../domain/basics/text/dates';
import { patchEntry } from '../../domain/inspection/edits';
import { reportOf } from '../../domain/record/inspection';
import { useEdit } from '../../hooks/useEdit';
import { useInspection, useOpenInspection, useReport } from '../../hooks/useInspection';
import { useSettings } from '../../hooks/useSettings';
import { t } from '../../i18n';
import { changeLines } from '../../i18n/describeChanges';
import { layout } from '../../theme/layout';
import { Dialog } from '../ui/Dialog';
import { Heading } from '../ui/Heading';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { ReasonField } from './ReasonField';

function Review({ onClose }: { onClose: () => void }): ReactNode {
  const { locked } = useOpenInspection();
  const edit = useEdit();
  const inspection = useInspection((open) => open);
  const settings = useSettings();
  // As it was on opening, so that typing never repeats the comparison.
  const [opened] = useState(() => reportOf(inspection, settings).correction);
  const reason = opened?.reason ?? '';
  const [typed, setTyped] = useState(reason);
  const type = (text: string): void => {
    setTyped(text);
    if (text.trim()) edit(patchEntry('correction', { reason: text }));
  };
  // Rubbing the reason out letter by letter must not leave its first letter as the reason.
  const close = (): void => {
    if (!locked && !typed.trim()) type(reason);
    onClose();
  };
  return (
    <Dialog title={t('corrections.reviewTitle')} dismissLabel={t('common.done')} onDismiss={close}>
      {locked ? (
        <Text>{reason}</Text>
      ) : (
        <ReasonField value={typed} onChangeText={type} missing={!typed.trim()} />
      )}
      <View role="group" aria-label={t('corrections.changes')} style={layout.stack}>
        <Heading flush title={t('corrections.changes')} />
        {opened && changeLines(opened).map((change, index) => <Text key={index}>{change}</Text>)}
      </View>
    </Dialog>
  );
}

/** Says that the open inspection corrects a report, and leads to its reason and changes. */
export function CorrectionNotice(): ReactNode {
  const { locked } = useOpenInspection();
  const replacesSignedAt = useReport(({ correction }) => correction?.replacesSignedAt);
  const [reviewing, setReviewing] = useState(false);
  if (!replacesSignedAt) return null;
  const date = formatDateTime(replacesSignedAt);
  return (
    <>
      <Notice
        icon="file-replace-outline"
        title={t('corrections.draftTitle')}
        detail={t(locked ? 'corrections.signedDetail' : 'corrections.draftDetail', { date })}
        action={{ label: t('corrections.review'), onPress: () => setReviewing(true) }}
      />
      {reviewing && <Review onClose={() => setReviewing(false)} />}
    </>
  );
}
