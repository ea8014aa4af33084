import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { Button, type ButtonProps } from './Button';
import { Dialog } from './Dialog';

interface Props extends Pick<ButtonProps, 'label' | 'tone' | 'busy'> {
  question: string;
  detail: string;
  onDelete: () => void;
}

/** A notice's button that deletes what the notice is about, after asking. */
export function NoticeDelete({ question, detail, onDelete, ...button }: Props): ReactNode {
  const [asking, setAsking] = useState(false);
  const confirm = (): void => {
    setAsking(false);
    onDelete();
  };
  return (
    <>
      <Button
        compact
        look="plain"
        icon="trash-can-outline"
        {...button}
        style={styles.button}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={question}
          detail={detail}
          onDismiss={() => setAsking(false)}
          action={{ label: t('common.delete'), tone: 'fail', onPress: confirm }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-end' } });
