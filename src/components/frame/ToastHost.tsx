import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { dotted } from '../../domain/basics/text/phrases';
import { ShownToast, type Toast, ToastProvider } from '../../providers/toasts';
import { useAnnounce } from '../ui/useAnnounce';
import { ToastPlace } from './ToastPlace';
import { openDialogs } from './UnderDialogs';

const SHOWN_MS = { lock: 3000, 'alert-circle': 10_000, undo: 10_000, plain: 6000 };

/** Holds the one notice and its time. A `ToastPlace` draws it. */
export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const [shown] = useState(() => createStore<Toast | null>(() => null));
  const toast = useStore(shown);
  const setToast = useCallback((next: Toast | null) => shown.setState(next, true), [shown]);
  const waits = openDialogs.useAny() && !!toast?.undo;

  useAnnounce(toast && dotted(toast.title, toast.detail));
  useEffect(() => toast?.hold?.(), [toast]);
  useEffect(() => {
    if (!toast || waits) return;
    const kind = toast.undo ? 'undo' : (toast.icon ?? 'plain');
    const timer = setTimeout(() => setToast(null), SHOWN_MS[kind]);
    return () => clearTimeout(timer);
  }, [toast, waits, setToast]);

  return (
    <ToastProvider value={setToast}>
      <ShownToast value={shown}>
        {children}
        <ToastPlace layer="app" atBottom />
      </ShownToast>
    </ToastProvider>
  );
}
