import type { ReactNode } from 'react';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { Button, type ButtonProps } from '../ui/Button';

export function DoneButton(look: Omit<ButtonProps, 'label' | 'onPress'>): ReactNode {
  return <Button {...look} label={t('common.done')} onPress={useStack().goBack} />;
}
