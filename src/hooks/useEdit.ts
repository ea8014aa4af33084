import { useCallback } from 'react';
import type { Edit } from '../domain/inspection/edits';
import { t } from '../i18n';
import { useStorage } from '../providers/services';
import { useToast } from '../providers/toasts';
import { useOpenInspection } from './useInspection';

export function useLockedNotice(): () => void {
  const toast = useToast();
  return useCallback(
    () => toast({ icon: 'lock', title: t('common.locked'), detail: t('common.lockedDetail') }),
    [toast],
  );
}

/** Returns the edit's undo. A signed inspection answers with the notice instead. */
function useReversibleEdit(): (edit: Edit) => Edit | null {
  const { inspections } = useStorage();
  const { inspectionId } = useOpenInspection();
  const showLocked = useLockedNotice();
  return useCallback(
    (edit) => {
      const undo = inspections.edit(inspectionId, edit);
      if (!undo) showLocked();
      return undo;
    },
    [inspections, inspectionId, showLocked],
  );
}

/** The one way for a screen to change its inspection. */
export function useEdit(): (edit: Edit) => boolean {
  const apply = useReversibleEdit();
  return useCallback((edit) => apply(edit) !== null, [apply]);
}

/** Makes the edit and offers to take it back. */
export function useUndoableEdit(): (title: string, edit: Edit, undo?: Edit) => boolean {
  const apply = useReversibleEdit();
  const toast = useToast();
  return (title, edit, undo) => {
    const reversal = apply(edit);
    if (reversal) toast({ title, undo: () => apply(undo ?? reversal) });
    return reversal !== null;
  };
}
