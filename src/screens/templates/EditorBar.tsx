import type { ReactNode } from 'react';
import { BottomBar } from '../../components/frame/BottomBar';
import { Button } from '../../components/ui/Button';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';

interface Props {
  addLabel: string;
  onAdd: () => void;
  /** Why nothing more can be added. */
  refusal?: string;
}

export function EditorBar({ addLabel, onAdd, refusal }: Props): ReactNode {
  const navigation = useStack();
  return (
    <BottomBar reason={refusal}>
      <Button
        look="tint"
        grow={1}
        icon="plus"
        label={addLabel}
        disabled={!!refusal}
        onPress={onAdd}
      />
      <Button grow={3} label={t('common.done')} onPress={navigation.goBack} />
    </BottomBar>
  );
}
