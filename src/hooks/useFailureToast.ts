import { useCallback } from 'react';
import { describeError } from '../i18n/describeError';
import { useToast } from '../providers/toasts';

/** Returns a handler that says what did not happen, and why. */
export function useFailureToast(title: string): (error: unknown) => void {
  const toast = useToast();
  return useCallback(
    (error) => toast({ icon: 'alert-circle', title, detail: describeError(error) }),
    [toast, title],
  );
}
