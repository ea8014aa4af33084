import { type ReactNode, useState } from 'react';
import { Button } from '../../components/ui/Button';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { Dialog } from '../../components/ui/Dialog';
import { TextField } from '../../components/ui/TextField';
import { SIZE_LIMITS } from '../../domain/basics/sizeLimits';
import type { TemplateItem } from '../../domain/templates/template';
import { t } from '../../i18n';
import { SkipReasonField } from './SkipReasonField';

interface AddItemProps {
  onAdd: (item: Pick<TemplateItem, 'label' | 'kind' | 'unit'>) => void;
  onClose: () => void;
}

const ONE_OFF_KINDS = ['check', 'measure', 'text'] as const;

export function AddItemDialog({ onAdd, onClose }: AddItemProps): ReactNode {
  const [label, setLabel] = useState('');
  const [kind, setKind] = useState<TemplateItem['kind']>('check');
  const [unit, setUnit] = useState('');
  const [tried, setTried] = useState(false);
  const unnamed = label.trim() === '';
  const add = (): void => {
    setTried(true);
    if (unnamed) return;
    onClose();
    onAdd({ label: label.trim(), kind, unit: kind === 'measure' ? unit.trim() : '' });
  };
  return (
    <Dialog
      title={t('section.addItem')}
      detail={t('section.addItemDetail')}
      onDismiss={onClose}
      action={{ label: t('section.add'), onPress: add }}
    >
      <TextField
        label={t('section.addItemLabel')}
        value={label}
        onChangeText={setLabel}
        autoFocus
        error={tried && unnamed ? t('section.addItemNeedsLabel') : undefined}
      />
      <ChoiceRow
        label={t('section.addItemKind')}
        choices={ONE_OFF_KINDS.map((value) => ({ value, label: t(`section.kinds.${value}`) }))}
        chosen={kind}
        onChoose={setKind}
      />
      {kind === 'measure' && (
        <TextField
          label={t('section.unit')}
          value={unit}
          onChangeText={setUnit}
          limit={SIZE_LIMITS.unitCharacters}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </Dialog>
  );
}

interface SkipRestProps {
  count: number;
  /** A reason, or null for not applicable. */
  onSkip: (reason: string | null) => void;
  onClose: () => void;
}

export function SkipRestDialog({ count, onSkip, onClose }: SkipRestProps): ReactNode {
  const [reason, setReason] = useState('');
  const skip = (why: string | null): void => {
    onClose();
    onSkip(why);
  };
  return (
    <Dialog
      title={t('section.skipRestTitle', { count })}
      detail={t('section.skipRestDetail')}
      onDismiss={onClose}
      action={{
        label: t('section.saveReason'),
        disabled: reason.trim() === '',
        onPress: () => skip(reason.trim()),
      }}
    >
      <SkipReasonField label={t('finish.reason')} reason={reason} onChange={setReason} />
      <Button
        compact
        look="tint"
        icon="minus"
        label={t('section.allNotApplicable')}
        onPress={() => skip(null)}
      />
    </Dialog>
  );
}
