import type { StoreApi } from 'zustand';
import { requiredContext } from './requiredContext';

/** A short notice with its own room above the bottom bar or the pad. A new one takes the place of the last. */
export interface Toast {
  title: string;
  detail?: string;
  icon?: 'lock' | 'alert-circle';
  undo?: () => void;
  /** Keeps what `undo` needs while the notice shows, and returns the way to release it. */
  hold?: () => () => void;
}

export const [ToastProvider, useToast] = requiredContext<(toast: Toast | null) => void>('toast');

/** A store, since a context that changes makes React search every screen for its readers. */
export const [ShownToast, useShownToast] = requiredContext<StoreApi<Toast | null>>('shown toast');
