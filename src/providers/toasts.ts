import { requiredContext } from './requiredContext';

/** A short notice above the bottom bar. A new one takes the place of the last. */
export interface Toast {
  title: string;
  detail?: string;
  icon?: 'lock' | 'alert-circle';
  undo?: () => void;
}

export const [ToastProvider, useToast] = requiredContext<(toast: Toast | null) => void>('toast');
