import { type ReactNode, useEffect, useState } from 'react';
import { dotted } from '../../domain/basics/text/phrases';
import { type Toast, ToastProvider } from '../../providers/toasts';
import { useAnnounce } from '../ui/useAnnounce';
import { ShownToast, ToastPlace } from './ToastPlace';
import { openDialogs } from './UnderDialogs';

const SHOWN_MS = { lock: 3000, 'alert-circle': 10_000, undo: 10_000, plain: 6000 };

/** Holds the one notice and its time. A `ToastPlace` draws it. */
export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const waits = openDialogs.useAny() && !!toast?.undo;

  useAnnounce(toast && dotted(toast.title, toast.detail));
  useEffect(() => toast?.hold?.(), [toast]);
  useEffect(() => {
    if (!toast || waits) return;
    const kind = toast.undo ? 'undo' : (toast.icon ?? 'plain');
    const timer = setTimeout(() => setToast(null), SHOWN_MS[kind]);
    return () => clearTimeout(timer);
  }, [toast, waits]);

  return (
    <ToastProvider value={setToast}>
      <ShownToast value={toast}>
        {children}
        <ToastPlace layer="app" atBottom />
      </ShownToast>
    </ToastProvider>
  );
}
