import { type ReactNode, useState } from 'react';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { Dialog } from '../../components/ui/Dialog';
import { TextField } from '../../components/ui/TextField';
import { CODE_KINDS, type CodeKind } from '../../domain/topics/codes/scan';
import { readTypedCodes, type TypedCodes } from '../../domain/topics/codes/typedCodes';
import { t } from '../../i18n';

interface Props {
  /** It stays mounted while shut, so that a stray tap outside it loses no text. */
  open: boolean;
  onAdd: (codes: string[], kind: CodeKind) => void;
  onClose: () => void;
}

function complaint({ codes, rejected: [text], range }: TypedCodes): string | undefined {
  if (text) return t('codes.type.invalid', { text });
  if (range) return t('codes.type.range', { text: range });
  return codes.length === 0 ? t('codes.type.needed') : undefined;
}

export function TypeCodesDialog({ open, onAdd, onClose }: Props): ReactNode {
  const [text, setText] = useState('');
  const [kind, setKind] = useState<CodeKind>('stored');
  const [error, setError] = useState<string>();
  const add = (): void => {
    const typed = readTypedCodes(text);
    const problem = complaint(typed);
    setError(problem);
    if (problem) return;
    setText('');
    onClose();
    onAdd(typed.codes, kind);
  };
  if (!open) return null;
  return (
    <Dialog
      title={t('codes.type.title')}
      detail={t('codes.type.detail')}
      onDismiss={onClose}
      action={{ label: t('codes.type.add'), onPress: add }}
    >
      <TextField
        label={t('codes.type.label')}
        placeholder={t('codes.type.example')}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
        }}
        error={error}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ChoiceRow
        label={t('codes.type.kind')}
        choices={CODE_KINDS.map((value) => ({ value, label: t(`codes.type.kinds.${value}`) }))}
        chosen={kind}
        onChoose={setKind}
      />
    </Dialog>
  );
}
