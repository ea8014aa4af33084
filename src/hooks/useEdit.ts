import { useCallback } from 'react';
import { type Change, type Edit, reversal } from '../domain/inspection/edits';
import { dropLapsedChoices } from '../domain/inspection/severityChoices';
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

function canMoveFlags(change: Change): boolean {
  return change.kind === 'entry' && /^(tire|brake|panel):/.test(change.key);
}

/** The one way for a screen to change its inspection. A signed one answers with the notice. */
export function useEdit(): (edit: Edit) => boolean {
  const { inspections, preferences } = useStorage();
  const { inspectionId } = useOpenInspection();
  const showLocked = useLockedNotice();
  return useCallback(
    (edit) => {
      let changes: Change[] = [];
      const accepted = inspections.edit(inspectionId, (draft) => (changes = edit(draft)));
      if (!accepted) showLocked();
      if (changes.some(canMoveFlags)) {
        inspections.edit(inspectionId, dropLapsedChoices(preferences.getState().settings));
      }
      return accepted;
    },
    [inspections, preferences, inspectionId, showLocked],
  );
}

/** Makes the edit and offers to take it back. */
export function useUndoableEdit(): (title: string, edit: Edit, undo?: Edit) => boolean {
  const apply = useEdit();
  const toast = useToast();
  return (title, edit, undo) =>
    apply((draft) => {
      const changes = edit(draft);
      toast({ title, undo: () => apply(undo ?? reversal(draft, changes)) });
      return changes;
    });
}
