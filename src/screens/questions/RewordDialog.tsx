import { type ReactNode, useState } from 'react';
import { Dialog } from '../../components/ui/Dialog';
import { TextField } from '../../components/ui/TextField';
import { SIZE_LIMITS } from '../../domain/basics/sizeLimits';
import { t } from '../../i18n';

interface Props {
  /** It stays mounted while shut, so that a stray tap outside it loses no text. */
  open: boolean;
  question: string;
  onReword: (text: string) => void;
  onClose: () => void;
}

export function RewordDialog({ open, question, onReword, onClose }: Props): ReactNode {
  const [typed, setTyped] = useState(question);
  if (!open) return null;
  const text = typed.trim();
  const save = (): void => {
    onClose();
    if (text !== question) onReword(text);
  };
  return (
    <Dialog
      title={t('questions.reword')}
      onDismiss={onClose}
      action={{ label: t('questions.save'), disabled: !text, onPress: save }}
    >
      <TextField
        label={t('questions.question')}
        multiline
        autoFocus
        limit={SIZE_LIMITS.questionCharacters}
        value={typed}
        error={text ? undefined : t('questions.refusals.none')}
        onChangeText={setTyped}
      />
    </Dialog>
  );
}
