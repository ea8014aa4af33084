import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { Button, type ButtonProps } from '../ui/Button';
import { useLeaveScreen } from './useLeaveScreen';

export function DoneButton(look: Omit<ButtonProps, 'label' | 'onPress'>): ReactNode {
  return <Button {...look} label={t('common.done')} onPress={useLeaveScreen()} />;
}
