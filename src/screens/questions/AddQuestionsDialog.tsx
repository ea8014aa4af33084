import { type ReactNode, useState } from 'react';
import { Dialog } from '../../components/ui/Dialog';
import { TextField } from '../../components/ui/TextField';
import { refuseQuestions, splitQuestions } from '../../domain/topics/questions/typedQuestions';
import { t } from '../../i18n';

interface Props {
  /** It stays mounted while shut, so that a stray tap outside it loses no text. */
  open: boolean;
  /** How many the inspection has already. */
  held: number;
  onAdd: (questions: string[]) => void;
  onClose: () => void;
}

export function AddQuestionsDialog({ open, held, onAdd, onClose }: Props): ReactNode {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  if (!open) return null;
  const questions = splitQuestions(text);
  const count = questions.length;
  const add = (): void => {
    const refusal = refuseQuestions(questions, held);
    if (refusal) return setError(t(`questions.refusals.${refusal.cause}`, refusal));
    setText('');
    onClose();
    onAdd(questions);
  };
  return (
    <Dialog
      title={t('questions.add')}
      detail={t('questions.addDetail')}
      onDismiss={onClose}
      action={{
        label: count > 1 ? t('questions.addCount', { count }) : t('questions.addOne'),
        onPress: add,
      }}
    >
      <TextField
        label={t('questions.addLabel')}
        placeholder={t('questions.example')}
        multiline
        tall
        autoFocus
        value={text}
        error={error}
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
        }}
      />
    </Dialog>
  );
}
